import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { z } from 'zod';
import palette from './constants/palette.json';
import { version } from './package.json';
import { ios as purposes } from './src/i18n/permissions.pt.json';

const page = z.url({ protocol: /^https$/, error: 'Expected an https:// address' }).optional();
const { data: settings, error } = z
  .object({
    // Each upload to a store needs a higher one. Google Play takes none above this maximum.
    BUILD_NUMBER: z.coerce.number().int().min(1).max(2_100_000_000).default(1),
    PRIVACY_POLICY_URL: page,
    ACCOUNT_DELETION_URL: page,
  })
  .safeParse(process.env);
if (error) throw new Error(z.prettifyError(error));

const microphonePermission = purposes.NSMicrophoneUsageDescription;

const config: ExpoConfig = {
  name: 'Dito e Cesto',
  slug: 'dito-e-cesto',
  scheme: 'ditoecesto',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { 'pt-PT': './src/i18n/permissions.pt.json', en: './src/i18n/permissions.en.json' },
  ios: {
    bundleIdentifier: 'pt.ditoecesto.app',
    buildNumber: String(settings.BUILD_NUMBER),
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'pt.ditoecesto.app',
    versionCode: settings.BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: palette.amber },
  },
  web: { favicon: './assets/favicon.png', lang: 'pt-PT', themeColor: palette.primary },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 120, backgroundColor: palette.primary }],
    ['expo-camera', { cameraPermission: purposes.NSCameraUsageDescription, microphonePermission }],
    [
      'expo-speech-recognition',
      { speechRecognitionPermission: purposes.NSSpeechRecognitionUsageDescription, microphonePermission },
    ],
    'expo-localization',
    // Built with Xcode 27, an app without the scene life cycle does not launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
  experiments: { reactCompiler: true },
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    PRIVACY_POLICY_URL: settings.PRIVACY_POLICY_URL,
    ACCOUNT_DELETION_URL: settings.ACCOUNT_DELETION_URL,
  },
};

// Android's AsyncStorage stops at 6 MB by default, which is less than a shopper's lists may hold.
export default withGradleProperties(config, (android) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(android.modResults, 'AsyncStorage_db_size_in_MB', '64');
  return android;
});
