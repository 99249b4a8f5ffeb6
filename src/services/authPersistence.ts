import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// Firebase exports this from its React Native build, but publishes only the browser's typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence({
  ...AsyncStorage,
  // Firebase rewrites its user at every start, and signs them out if it cannot. On a full phone the old copy will do.
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => {}),
});
