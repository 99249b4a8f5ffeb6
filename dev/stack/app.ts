import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { LOOPBACK } from '@/dev/addresses';
import { serve } from '@/dev/stack/serve';
import { expo } from '@/scripts/expo';
import { ROOT } from '@/scripts/root';

const DEV_APP = path.join(ROOT, 'dev');

export interface Metro {
  exited: Promise<unknown>;
  /** True once the web bundle is built, and false if Metro ends before it listens. */
  ready: Promise<boolean>;
  stop(): Promise<unknown>;
}

async function buildFirstBundle(appUrl: string, exited: Promise<unknown>): Promise<boolean> {
  let page: Response | undefined;
  while (!(page = await fetch(appUrl).catch(() => undefined))) {
    if (await Promise.race([exited, sleep(200)])) return false;
  }
  const [, bundle = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  // A bundle that fails is no reason to stop: Metro prints why, and tries again once the file is mended.
  await (await fetch(new URL(bundle, appUrl))).arrayBuffer();
  return true;
}

/** Serves the development entry with fast refresh. Of what Metro prints, only errors are shown. */
export function startMetro(port: number, lanAddress?: string): Metro {
  const metro = expo(DEV_APP, ['start', '--port', String(port), '--dev-client', lanAddress ? '--lan' : '--localhost'], {
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  });
  metro.child.stderr?.pipe(process.stderr);
  const exited = Promise.allSettled([metro]);
  return {
    exited,
    ready: buildFirstBundle(`http://${LOOPBACK}:${port}`, exited),
    stop() {
      metro.child.kill();
      return exited;
    },
  };
}

/** Writes an optimised web build of the development entry, which works with any stack that serves it. */
export async function exportWebApp(folder: string): Promise<void> {
  await expo(DEV_APP, ['export', '--platform', 'web', '--output-dir', folder]);
}

export function serveWebApp(folder: string, port: number): Promise<() => Promise<void>> {
  return serve(new Hono().use(serveStatic({ root: folder })), port, LOOPBACK);
}
