import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { Routes } from '@/src/types';

export const navigationRef = createNavigationContainerRef<Routes>();

/** Goes back to the screen if it is already open, so that the stack never holds one twice. */
export function goTo<Name extends keyof Routes>(
  name: Name,
  ...[params]: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
): void {
  Keyboard.dismiss();
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
}

/** Changes whenever another screen comes to the front. */
export function screenInFront(): string | undefined {
  return navigationRef.getCurrentRoute()?.key;
}

export function isInFront(name: keyof Routes): boolean {
  return navigationRef.getCurrentRoute()?.name === name;
}

export function goBack(): void {
  navigationRef.goBack();
}
