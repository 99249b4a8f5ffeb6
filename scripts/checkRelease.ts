import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DIST, PLATFORMS } from '@/scripts/dist';
import { run } from '@/scripts/run';

/** The files that went into the bundles in `folder`, from the checkout's root, as their source maps list them. */
async function sourcesIn(folder: string): Promise<string[]> {
  const bundles = (await readdir(folder, { recursive: true })).filter((file) => /\.(js|hbc)$/.test(file));
  const maps = await Promise.all(bundles.map((file) => readFile(path.join(folder, `${file}.map`), 'utf8')));
  // Metro writes "/core/cart.ts" where esbuild writes "../../core/cart.ts".
  return maps.flatMap((map): string[] => JSON.parse(map).sources).map((file) => file.replace(/^(\.\.\/|\/)+/, ''));
}

run(async () => {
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
