import { execFile, type PromiseWithChild } from 'node:child_process';
import { promisify } from 'node:util';

/** No account, no telemetry, no DevTools download and no browser tab. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Runs Expo's command line on the app in `folder`. If it fails, the error holds what it printed. */
export function expo(
  folder: string,
  args: string[],
  env: Partial<NodeJS.ProcessEnv> = {},
): PromiseWithChild<{ stdout: string }> {
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: folder,
    env: { ...process.env, ...OFFLINE, ...env },
    maxBuffer: Infinity,
  });
}
