// Puts the fakes where a phone has native code. The app, its libraries' JavaScript and the Firebase SDK are real.
import { NativeModules, UIManager } from 'react-native';
import { disk } from '@/test/app/fakes/disk';
import { system } from '@/test/app/fakes/system';

for (const [name, value] of Object.entries({ ...system.nativeModules, RNCAsyncStorage: disk.nativeModule })) {
  Object.defineProperty(NativeModules, name, { value });
}
UIManager.getViewManagerConfig.mockImplementation((name) => (name === 'RNSScreen' ? {} : undefined));

jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('expo-camera', () => jest.requireActual('@/test/app/fakes/camera'));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@/test/app/fakes/recogniser').recogniser,
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'pt' }] }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
