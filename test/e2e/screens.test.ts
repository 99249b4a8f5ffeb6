import { AxeBuilder } from '@axe-core/playwright';
import { en, pt } from '@/src/i18n/wording';
import { bought, COFFEE_ON_PROMOTION, expect, MILK, SOLD_OUT, test } from '@/test/e2e/shopping';

/** Runs in the page: text that is clipped by its own box, or that runs off the side. Chips shorten on purpose. */
function cutOffText() {
  return [...document.querySelectorAll<HTMLElement>('[dir]:not(textarea, [role=group] *, [data-testid*=label])')]
    .filter((text) => text.checkVisibility({ opacityProperty: true }) && text.innerText)
    .filter((text) => text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth)
    .map((text) => text.innerText);
}

for (const [locale, words] of Object.entries({ 'pt-PT': pt, 'en-GB': en })) {
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ]) {
    test.describe(() => {
      test.use({ locale, viewport });

      test(`every screen is accessible and uncut in ${locale} at ${viewport.width}`, async ({
        app,
        camera,
        stack,
      }, info) => {
        test.slow();
        const { page, tap, tab } = app;
        const back = () => tap(words.common.back);
        async function check(screen: string, showing: string | RegExp) {
          await expect(app.text(showing).first()).toBeVisible();
          // Colours are judged once a toast or a sheet has faded in.
          await expect(async () => {
            const { violations } = await new AxeBuilder({ page }).analyze();
            const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            expect(
              serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
              screen,
            ).toEqual([]);
          }).toPass({ timeout: 15_000 });
          expect.soft(await page.evaluate(cutOffText), screen).toEqual([]);
          await page.screenshot({ path: info.outputPath(`${screen}.png`) });
        }

        const longest = stack.shop.products.reduce((a, b) => (b.name.length > a.name.length ? b : a));
        const usuals = [longest, ...[MILK, COFFEE_ON_PROMOTION, SOLD_OUT].map(stack.product)];
        const { email } = stack.newCustomer(...usuals.map((product) => bought(product, 12)));

        await tap(words.signIn.guest);
        await tab(words.tabs.Cart).click();
        await check('cart-empty', words.cart.empty);
        await tab(words.tabs.Lists).click();
        await check('lists-empty', words.lists.empty);
        await tab(words.tabs.Purchases).click();
        await check('purchases-guest', words.account.purchases);
        await tap(words.common.signIn);
        await app.askForCode(email);
        await check('sign-in', words.signIn.confirm);
        await app.enterCode(stack.inbox.codeFor(email));

        await expect(page.getByRole('tablist')).toBeVisible();
        await app.type('leite');
        await check('home', words.common.undo);
        await tap(words.scanner.title);
        await camera.show('4006381333931');
        await check('scanner', words.scanner.notFound);
        await camera.clear();
        await tap(words.scanner.search);
        await app.type('parafusos');
        await check('results-none', words.results.tryAgain);
        await tap(words.results.type);
        await app.type('bananas verdinhas');
        await tap(words.results.stopTyping);
        await check('results-stray-word', /verdinhas»?$/);
        await tap(words.results.type);
        await app.type(`café em promoção mais ${longest.name.replaceAll(',', '')} mais baguete`);
        await tap(words.results.stopTyping);
        await check('results', words.results.promoOnly);
        await tap(words.voice.start);
        await app.speech.begin('e também');
        await page.screenshot({ path: info.outputPath('results-listening.png') });
        await tap(words.voice.stop);
        await tap(words.results.add.usuals_other.replace('{{count}}', '3'));
        await app.text(words.results.swap).last().scrollIntoViewIfNeeded();
        await check('results-answers', words.results.answers.cart);
        await tap(new RegExp(words.results.viewCart));
        await check('cart', words.cart.savings);
        await tap(words.cart.saveAsList);
        await app.nameList('');
        await check('list-name', words.lists.problem.empty);
        await app.nameList('Compras da semana para a casa da aldeia');

        await app.goOffline();
        await tap(words.cart.send);
        await check('handoff-failed', words.handoff.failed);
        await app.goOnline();
        await expect(app.text(words.common.offline)).toBeHidden();
        await tap(words.common.retry);
        await check('handoff', words.handoff.rejection['out-of-stock']);
        await tap(words.handoff.keep);

        await tab(words.tabs.Purchases).click();
        await check('purchases', MILK);
        await tab(words.tabs.Lists).click();
        await check('lists', /^Compras da semana/);
        await tap(/^Compras da semana/);
        await app.item(MILK).click();
        await check('list', words.list.addAll);
        await app.allow('microphone');
        await tap(words.scanner.title);
        await check('scanner-denied', words.scanner.denied);
        await back();
        await back();
        await tab(words.tabs.Home).click();
        await check('home-to-choose', words.results.toChoose.replace('{{count}}', '2'));
        await tap(new RegExp(words.promotions.title));
        await check('promotions', COFFEE_ON_PROMOTION);
        await back();
        await tap(words.settings.title);
        await check('settings', words.settings.signOut);
      });
    });
  }
}
