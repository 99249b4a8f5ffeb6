import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { missingSettings, type BuildSettings } from '@/constants/settings';
import { App } from '@/src/App';
import { MissingSettings } from '@/src/components/screens/MissingSettings';
import { connectFirebase } from '@/src/firebase';
import { setPolicyPages } from '@/src/services/policyPages';

const settings = (Constants.expoConfig?.extra ?? {}) as BuildSettings;
const missing = missingSettings(settings);

if (missing.length > 0) {
  registerRootComponent(() => createElement(MissingSettings, { names: missing }));
} else {
  setPolicyPages({ privacy: settings.PRIVACY_POLICY_URL, deletion: settings.ACCOUNT_DELETION_URL });
  const firebase = connectFirebase({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  registerRootComponent(() => createElement(App, { firebase }));
}
