// A phone that runs the app. Each step returns once the app has caught up with it.
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { createElement } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { App } from '@/src/App';
import { connectFirebase } from '@/src/firebase';
import { queryClient } from '@/src/services/connection';
import { useStorageStore } from '@/src/stores/saved';
import { dismissToast } from '@/src/stores/toast';
import { system } from '@/test/app/fakes/system';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

/** Declares tests for one platform only. */
export function on(platform, declare) {
  if (Platform.OS === platform) describe(`on ${platform}`, declare);
}

export const nativeViews = (type) => screen.UNSAFE_queryAllByType(type);
export const heading = (name) => screen.queryByRole('heading', { name });
export const button = (name) => screen.queryByRole('button', { name });
export const field = (label) => screen.getByLabelText(label);
export const text = (words) => screen.queryByText(words);

/** React draws only as an `act` ends, and what it draws starts further work, so a few short ones follow. */
export async function wait(milliseconds) {
  for (const step of [milliseconds, 10, 10, 10]) await act(() => jest.advanceTimersByTimeAsync(step));
}

export async function happen(event) {
  await act(async () => void event());
  await wait(0);
}

export async function setInsets({ top, bottom }) {
  const nativeEvent = { insets: { top, bottom, left: 0, right: 0 }, frame: WINDOW };
  await happen(() => fireEvent(nativeViews('RNCSafeAreaProvider')[0], 'insetsChange', { nativeEvent }));
}

export async function openApp() {
  render(createElement(App, { firebase: connectFirebase({ projectId: 'demo-phone', apiKey: 'key' }) }));
  await setInsets({ top: 47, bottom: 34 });
}

/** Also forgets what a process holds in memory and does not read from the disk when it starts. */
export async function closeApp() {
  cleanup();
  await Promise.all(getApps().map(deleteApp));
  await wait(0);
  jest.clearAllTimers();
  queryClient.clear();
  dismissToast();
  useStorageStore.setState(useStorageStore.getInitialState());
}

export async function restartApp() {
  await closeApp();
  await openApp();
}

export async function inAnotherApp(errand) {
  await happen(() => system.setAppState('background'));
  errand();
  await happen(() => system.setAppState('active'));
}

export const tap = (name, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} }));

export const fill = (label, words) => happen(() => fireEvent.changeText(field(label), words));

/** Types into a field and presses the keyboard's return key. */
export async function enter(label, words) {
  await fill(label, words);
  await happen(() => fireEvent(field(label), 'submitEditing'));
}

export async function pressBackButton() {
  // A sheet is a window of its own, which takes the key before the app sees it.
  const [sheet] = nativeViews('Modal');
  await happen(() => (sheet ? fireEvent(sheet, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress')));
}

/** All that a screen reader has been asked to say. */
export const announcements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
