import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DIST, PLATFORMS } from '@/scripts/dist';
import { ROOT } from '@/scripts/root';
import { run } from '@/scripts/run';

/** The files that went into the bundles in `folder`, from the checkout's root, as their source maps list them. */
async function sourcesIn(folder: string): Promise<string[]> {
  const bundles = (await readdir(folder, { recursive: true })).filter((file) => /\.(js|hbc)$/.test(file));
  const maps = await Promise.all(bundles.map((file) => readFile(path.join(folder, `${file}.map`), 'utf8')));
  // Metro writes "/core/cart.ts" where esbuild writes "../../core/cart.ts".
  return maps.flatMap((map): string[] => JSON.parse(map).sources).map((file) => file.replace(/^(\.\.\/|\/)+/, ''));
}

async function lockedIn(folder: string): Promise<Record<string, { version?: string; resolved?: string }>> {
  return JSON.parse(await readFile(path.join(folder, 'package-lock.json'), 'utf8')).packages;
}

async function checkLockfile(): Promise<void> {
  const tested = await lockedIn(ROOT);
  const shipped = Object.entries(await lockedIn(path.join(DIST, 'functions'))).filter(([place]) => place !== '');
  for (const [place, { version, resolved }] of shipped) {
    if (resolved) throw new Error(`dist/functions names a registry for ${place}.`);
    if (version !== tested[place]?.version) throw new Error(`dist/functions locks an untested ${place}@${version}.`);
  }
  console.log(`dist/functions: ${shipped.length} packages locked at their tested versions`);
}

run(async () => {
  await checkLockfile();
  for (const target of ['functions', ...PLATFORMS]) {
    const sources = await sourcesIn(path.join(DIST, target));
    if (!sources.some((file) => file.startsWith('core/'))) {
      throw new Error(`dist/${target} lists no source from core/, so its list of sources cannot be trusted.`);
    }
    const strays = sources.filter((file) => /^(dev|test)\//.test(file));
    if (strays.length > 0) throw new Error(`dist/${target} holds development code:\n${strays.join('\n')}`);
    console.log(`dist/${target}: ${sources.length} sources, none from dev/ or test/`);
  }
});
