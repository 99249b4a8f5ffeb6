import { Camera } from 'expo-camera';
import type { Permissions } from '@/src/types';

export const permissions: Permissions = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  // The browser asks by itself when listening starts, and reports a denial as a recognition error.
  microphone: { check: Camera.getMicrophonePermissionsAsync, ask: async () => ({ status: 'granted' }) },
};
