import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '@/scripts/root';

/** Writes a folder that the Firebase CLI can deploy or emulate: the functions in one file, and their manifest. */
export async function bundleFunctions(folder: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['functions/src/index.ts'],
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The Functions runtime loads these two itself, so the bundle has to share its copies.
    external: ['firebase-admin', 'firebase-functions'],
    sourcemap: true,
  });
  await copyFile(path.join(ROOT, 'functions/package.json'), path.join(folder, 'package.json'));
}
