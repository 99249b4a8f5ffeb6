import { Camera } from 'expo-camera';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { Permissions } from '@/src/types';

export const permissions: Permissions = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  microphone: {
    check: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
    ask: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
  },
};
