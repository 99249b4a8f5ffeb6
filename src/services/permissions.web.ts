import { Camera } from 'expo-camera';
import { t } from '@/src/i18n';
import { showToast } from '@/src/stores/toast';
import type { Permissions } from '@/src/types';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  showToast('problem', t('common.browserSettings'));
}

export const permissions: Permissions = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  // The browser asks by itself when listening starts, and reports a denial as a recognition error.
  microphone: { check: Camera.getMicrophonePermissionsAsync, ask: async () => ({ status: 'granted' }) },
};
