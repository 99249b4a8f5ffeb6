import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { missingSettings } from '@/constants/settings';
import { App } from '@/src/App';
import { MissingSettings } from '@/src/components/screens/MissingSettings';
import { connectFirebase } from '@/src/firebase';

const settings: Record<string, string | undefined> = Constants.expoConfig?.extra ?? {};
const missing = missingSettings(settings);

if (missing.length > 0) {
  registerRootComponent(() => createElement(MissingSettings, { names: missing }));
} else {
  const firebase = connectFirebase({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  registerRootComponent(() => createElement(App, { firebase }));
}
