import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { missingSettings } from '@/constants/settings';
import { bundleFunctions, lockFunctions } from '@/scripts/bundleFunctions';
import { DIST, PLATFORMS } from '@/scripts/dist';
import { expo } from '@/scripts/expo';
import { ROOT } from '@/scripts/root';
import { run } from '@/scripts/run';

/** Hermes has no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

async function exportApp(platform: string): Promise<void> {
  // Metro's cache, kept in TMPDIR, would hand back code with an earlier build's settings written into it.
  const TMPDIR = await mkdtemp(path.join(tmpdir(), 'cesto-'));
  const args = [
    'export',
    '--platform',
    platform,
    '--output-dir',
    path.join(DIST, platform),
    '--source-maps',
    'external',
  ];
  await expo(ROOT, [...args, ...BYTECODE], { TMPDIR }).finally(() => rm(TMPDIR, { recursive: true }));
}

run(async () => {
  await rm(DIST, { recursive: true, force: true });
  console.log('Building dist/functions');
  await bundleFunctions(path.join(DIST, 'functions'));
  await lockFunctions(path.join(DIST, 'functions'));
  for (const platform of PLATFORMS) {
    console.log(`Building dist/${platform}`);
    await exportApp(platform);
  }

  // Expo is asked, since it also reads the .env files.
  const { stdout } = await expo(ROOT, ['config', '--json'], { NODE_ENV: 'production' });
  const missing = missingSettings(JSON.parse(stdout).extra);
  if (missing.length > 0) {
    console.warn(`Built without ${missing.join(', ')}, so the app cannot start. Set them in .env and build again.`);
  }
});
