import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { portsFrom, PROJECT_ID } from '@/dev/addresses';
import { App } from '@/src/App';
import { connectFirebase } from '@/src/firebase';
import { setPolicyPages } from '@/src/services/policyPages';

// The emulators run beside whatever served this bundle.
const { hostname, port } = new URL(Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`);
const ports = portsFrom(Number(port));

const firebase = connectFirebase({ projectId: PROJECT_ID, apiKey: 'emulator' });
connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
connectFunctionsEmulator(firebase.functions, hostname, ports.functions);

const shopUrl = `http://${hostname}:${ports.shop}`;
setPolicyPages({ privacy: `${shopUrl}/privacy`, deletion: `${shopUrl}/delete-account` });

registerRootComponent(() => createElement(App, { firebase }));
