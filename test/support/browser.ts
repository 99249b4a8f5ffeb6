import path from 'node:path';
import type { BrowserContext, BrowserContextOptions } from '@playwright/test';
import { LOOPBACK } from '@/dev/addresses';
import { serveWebApp } from '@/dev/stack/app';
import { findChromium } from '@/dev/stack/prerequisites';
import { fakeCamera } from '@/test/support/camera';
import { openPhone, type Phone } from '@/test/support/phone';
import { test as base } from '@/test/support/stack';
import { webExportFolder } from '@/test/support/webExport';

export { bought, expect, freshEmail } from '@/test/support/stack';

interface Phones {
  phone: Phone;
  newPhone(options?: BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Phones, { camera: Awaited<ReturnType<typeof fakeCamera>>; appUrl: string }>({
  camera: [
    async ({ workerStack }, provide) => provide(await fakeCamera(path.join(workerStack.folder, 'camera.y4m'))),
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [...camera.chromiumArgs, `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK}`],
      }),
    { scope: 'worker' },
  ],

  appUrl: [
    async ({ workerStack: { ports } }, provide) => {
      const stop = await serveWebApp(webExportFolder(), ports.app);
      await provide(`http://${LOOPBACK}:${ports.app}`);
      await stop();
    },
    { scope: 'worker' },
  ],

  // Every test needs this, so every test starts with nothing in view and ends with the stack put back.
  async baseURL({ appUrl, camera, stack: _ }, provide) {
    await camera.clear();
    await provide(appUrl);
  },

  phone: async ({ page }, provide) => provide(await openPhone(page)),

  async newPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return openPhone(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
