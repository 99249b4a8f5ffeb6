import type { Page } from '@playwright/test';

/** Installs the scripted recogniser. Each action waits for the app to listen, and with none the shopper is silent. */
export async function scriptSpeech(page: Page) {
  await page.addInitScript({ path: require.resolve('./recogniser.js') });
  const listening = () => page.waitForFunction(() => window.recogniser);

  /** The words arrive one by one as interim results, and the recogniser goes on listening. */
  async function begin(sentence: string) {
    const recogniser = await listening();
    const words = sentence.split(' ');
    for (let count = 1; count <= words.length; count++) {
      await recogniser.evaluate((it, heard) => it.hear(heard), words.slice(0, count).join(' '));
    }
  }

  return {
    begin,
    /** The words and then a pause, at which the recogniser makes them final. */
    async dictate(words: string) {
      await begin(words);
      await (await listening()).evaluate((it) => it.hear(it.words, true));
    },
    /** The words, after which the recogniser ends by itself. */
    async say(sentence: string) {
      await begin(sentence);
      await (await listening()).evaluate((it) => it.stop());
    },
    fail: async (error: string) => (await listening()).evaluate((it, code) => it.fail(code), error),
    language: async () => (await listening()).evaluate((it) => it.lang),
  };
}
