import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { Routes, TabRoutes } from '@/src/types';

export const navigationRef = createNavigationContainerRef<Routes>();

/** Goes back to the screen if it is already open, so that the stack never holds one twice. */
export function goTo<Name extends keyof Routes>(
  name: Name,
  ...[params]: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
): void {
  Keyboard.dismiss();
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
}

export function screenInFront(): keyof Routes | keyof TabRoutes | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

export function goBack(): void {
  navigationRef.goBack();
}
