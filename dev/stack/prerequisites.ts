import { spawnSync } from 'node:child_process';
import which from 'which';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const locate = (program: string): string | null => which.sync(program, { nothrow: true });

export function requireEmulatorTools(): void {
  const missing = [];
  // macOS has a `java` command even with no Java installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) missing.push('Java is missing. Install a JDK, 17 or newer.');
  if (!locate('firebase')) missing.push('The Firebase CLI is missing. Install it: npm install -g firebase-tools@14');
  if (missing.length > 0) throw new Error(missing.join('\n'));
}

export function findChromium(): string {
  const found = process.env.CHROMIUM_PATH || CHROMIUM_NAMES.map(locate).find(Boolean);
  if (!found) throw new Error('Chromium is missing. Install it, or set CHROMIUM_PATH to Chromium or Chrome.');
  return found;
}
