import type { Page } from '@playwright/test';
import { scriptSpeech } from '@/test/support/speech';

/** A page that loaded while offline came from no address, and Chromium lets it call loopback only with this. */
const LOOPBACK_ACCESS = 'local-network-access';

/** Opens the app in a page whose browser context stands for one phone, with its own storage and connection. */
export async function openPhone(page: Page) {
  const context = page.context();
  const speech = await scriptSpeech(page);
  await page.goto('/');
  const appFiles = new URL('/**', page.url()).href;

  return {
    page,
    speech,
    /** Grants these permissions and denies the rest. */
    async allow(...permissions: ('camera' | 'microphone')[]) {
      await context.clearPermissions();
      await context.grantPermissions([...permissions, LOOPBACK_ACCESS]);
    },
    /** The app's own files still load, as they do on a phone, so it can restart while offline. */
    async goOffline() {
      await context.grantPermissions([LOOPBACK_ACCESS]);
      await context.route(appFiles, async (route) => route.fulfill({ response: await route.fetch() }));
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),
    restart: () => page.reload(),
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
