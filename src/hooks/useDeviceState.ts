import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useStorageStore, type StorageFault } from '@/src/stores/saved';

const SHORT_PHONE = 660;
const NARROW_PHONE = 360;

/** Large text makes any phone short. */
export function useIsShortPhone(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_PHONE;
}

export function useIsNarrowPhone(): boolean {
  return useWindowDimensions().width < NARROW_PHONE;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

const dismiss = (): void => useStorageStore.setState({ fault: null });

export function useStorageFault(): { fault: StorageFault | null; dismiss: () => void } {
  return { fault: useStorageStore(({ fault }) => fault), dismiss };
}

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether the on-screen keyboard is up. A screen then puts away what stands above its fields. */
export function useIsTyping(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
