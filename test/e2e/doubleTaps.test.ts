import type { Locator } from '@playwright/test';
import {
  bought,
  BREAD,
  BUTTER,
  COFFEE_ON_PROMOTION,
  EGGS,
  expect,
  inSixes,
  MILK,
  SOLD_OUT,
  test,
  type App,
} from '@/test/e2e/shopping';

/** Taps where a control is, at a finger's pace and never twice on the same point, whatever is there by then. */
async function tapQuickly(control: Locator, times: number) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  for (let tap = 0; tap < times; tap++) {
    await control.page().mouse.click(x + width / 2 + tap, y + height / 2 - tap, { delay: 60 });
  }
}

/** Also checks that the second tap reached no control, whatever that one would have done. */
async function doubleTap(control: Locator) {
  const reached = await control.page().evaluateHandle(() => {
    const controls: string[] = [];
    const note = ({ target }) =>
      controls.push(target.closest('button, input, textarea, [role=tab], [role=checkbox]')?.outerHTML);
    addEventListener('click', note, true);
    return controls;
  });
  // A busy machine may be slow to send the second tap, so the app's wait for one is held until it has come.
  const release = await control.page().evaluateHandle(() => {
    const plain = setTimeout;
    const held = [];
    window.setTimeout = (run, ms, ...rest) => (ms === 400 ? void held.push(run) : plain(run, ms, ...rest));
    return () => {
      window.setTimeout = plain;
      for (const run of held) plain(run, 400);
    };
  });
  await tapQuickly(control, 2);
  await release.evaluate((run) => run());
  expect(await reached.jsonValue()).toEqual([expect.any(String), undefined]);
}

const inSheet = (app: App, name: string) => app.sheet.getByRole('button', { name, exact: true });

async function countCalls(app: App, name: string) {
  const calls = { count: 0 };
  await app.intercept(name, (route) => ++calls.count && route.continue());
  return calls;
}

async function signInWithUsuals(app: App, stack, ...names: string[]) {
  await app.signIn(stack.newCustomer(...names.map((name) => bought(stack.product(name), 8))).email);
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('a double tap runs a command once, and undoes once', async ({ app, stack }) => {
      await signInWithUsuals(app, stack, MILK);
      const searches = await countCalls(app, 'searchProducts');
      await app.box.fill('leite');
      await doubleTap(app.button('Search'));
      await app.expectCart({ [MILK]: 1 });
      await app.open('Home');
      await doubleTap(app.button('leite'));
      await app.expectCart({ [MILK]: 2 });
      expect(searches.count).toBe(2);

      await doubleTap(app.button('Undo'));
      await app.expectCart({ [MILK]: 1 });
    });

    test('a double tap on Results adds, swaps and dismisses once', async ({ app, stack }) => {
      await signInWithUsuals(app, stack, MILK, EGGS);
      await app.type('parafusos mais buchas mais leite mais ovos mais arroz mais azeite mais pregos');
      await doubleTap(app.button('Dismiss parafusos'));
      await expect(app.text('6 to choose')).toBeVisible();
      await doubleTap(app.button('Add my 2 usual products'));
      await expect(app.text('4 to choose')).toBeVisible();
      await doubleTap(app.button('Add the 2 first matches'));
      await expect(app.text('2 to choose')).toBeVisible();
      await doubleTap(app.button('Dismiss all'));

      await doubleTap(app.button(/^Remove Arroz/));
      await doubleTap(app.button(/^Remove Azeite/));
      await doubleTap(app.button(`Swap ${MILK}`));
      await doubleTap(app.button(/^Swap for /).first());
      await app.tap('Undo');
      await app.expectCart({ [MILK]: 1, [EGGS]: 1 });
    });

    test('a double tap searches the terms that wait, and adds none of them', async ({ guest: app }) => {
      await app.type('arroz, azeite, massa, leite, pão, queijo, atum, café, sal, água, ovos, iogurte');
      await doubleTap(app.button('Search the 2 that are waiting'));
      await expect(app.button(/^Add the \d+ first matches/)).toBeVisible();
      await expect(app.text('12 to choose')).toBeVisible();
    });

    test('a double tap in the cart deletes one line, and saves one list', async ({ guest: app }) => {
      await app.add(BUTTER, BREAD);
      await app.open('Cart');
      await doubleTap(app.button(`Remove ${BUTTER}`));
      await doubleTap(app.button('Save as list'));
      await app.sheet.getByRole('textbox').fill('Semana');
      await doubleTap(inSheet(app, 'Save'));

      await expect(app.sheet).toBeHidden();
      await app.expectCart({ [BREAD]: 1 });
    });

    test('a double tap sends once, opens the retailer once, and keeps or clears once', async ({
      app,
      customer: _,
      context,
    }) => {
      await app.add(MILK, SOLD_OUT);
      await app.open('Cart');
      const mend = await app.intercept('handoff', (route) => route.abort());
      await doubleTap(app.button('Send to retailer cart'));
      await expect(app.text('Sending failed')).toBeVisible();
      await mend();

      const sends = await countCalls(app, 'handoff');
      await doubleTap(app.button('Retry'));
      await doubleTap(app.button('Keep cart'));
      await app.tap(`One more ${MILK}`);
      await doubleTap(app.button('See result'));
      await doubleTap(app.button('Send again'));
      await doubleTap(app.button('Open retailer app'));
      await doubleTap(app.button('Clear cart'));

      await doubleTap(app.button('Choose another'));
      await app.expectCart({ [SOLD_OUT]: 1 });
      expect([sends.count, context.pages().length]).toEqual([2, 2]);
    });

    test('a double tap takes the usual quantity once, and keeps words as text once', async ({ app, stack }) => {
      await app.signIn(
        stack.newCustomer(...[MILK, BUTTER, EGGS].map((name) => inSixes(bought(stack.product(name), 8)))).email,
      );
      await app.type('leite mais manteiga mais ovos');
      await app.tap('Add my 3 usual products');
      await doubleTap(app.button('Take 6, as usual').first());
      await doubleTap(app.button('Take the usual quantities'));
      await app.expectCart({ [MILK]: 6, [BUTTER]: 6, [EGGS]: 6 });

      await app.createList('Semana');
      await app.type('arroz mais atum');
      await doubleTap(app.button('Keep as text').first());
      await app.tap('Back to the list');
      await app.expectItems('arroz.*1×');
    });

    test('a double tap on a list adds it once, removes one item, and confirms no deletion', async ({ guest: app }) => {
      await app.createList('Festa');
      await app.createList('Semana');
      await app.add(MILK, BUTTER, BREAD);
      await doubleTap(app.button(`Move or change ${BUTTER}`));
      await doubleTap(inSheet(app, 'Remove'));
      await doubleTap(app.button('Add all to cart'));
      await app.expectCart({ [MILK]: 1, [BREAD]: 1 });

      await app.open('Lists');
      await doubleTap(app.button('Options for Semana'));
      await doubleTap(inSheet(app, 'Delete list'));
      await expect(app.text('Delete “Semana”?')).toBeVisible();
      await doubleTap(inSheet(app, 'Delete list'));
      await expect(app.sheet).toBeHidden();
      await expect(app.button(/^Options for/)).toHaveAccessibleName('Options for Festa');
    });

    test('a double tap asks for one code, and confirms neither a sign-out nor a deletion', async ({ app, stack }) => {
      const { email } = stack.newCustomer();
      const [codes, deletions] = [await countCalls(app, 'requestCode'), await countCalls(app, 'deleteAccount')];
      await app.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
      await doubleTap(app.button('Send code'));
      await expect(app.button('Confirm')).toBeVisible();
      await app.enterCode(stack.inbox.codeFor(email));
      await app.open('Home');
      await app.add(MILK);

      await app.openSettings();
      await doubleTap(app.button('Clear search history'));
      await doubleTap(app.button('Sign out'));
      await doubleTap(inSheet(app, 'Cancel'));
      await doubleTap(app.button('Delete account'));
      expect(deletions.count).toBe(0);
      await doubleTap(inSheet(app, 'Delete account'));
      await expect(app.button('Send code')).toBeVisible();
      expect([codes.count, deletions.count]).toEqual([1, 1]);
    });

    test('quick taps on "+" and on a stepper all count', async ({ app, stack }) => {
      await signInWithUsuals(app, stack, COFFEE_ON_PROMOTION);
      await app.tap(/^My Promotions/);
      await tapQuickly(app.button(`Add ${COFFEE_ON_PROMOTION}`), 3);
      await app.open('Home');
      await app.type(`${MILK} mais arroz`);
      await tapQuickly(app.button(`Add ${MILK}`), 5);
      await tapQuickly(app.button(`One less ${MILK}`), 2);
      await app.open('Cart');
      await tapQuickly(app.button(`One more ${MILK}`), 4);
      await tapQuickly(app.button(`One less ${COFFEE_ON_PROMOTION}`), 2);
      await app.expectCart({ [COFFEE_ON_PROMOTION]: 1, [MILK]: 7 });
    });

    test('quick taps on a "+" count when its toast comes up over it', async ({ app, stack }) => {
      await signInWithUsuals(app, stack, ...stack.shop.products.slice(0, 20).map(({ name }) => name));
      await app.open('Purchases');
      const plus = app.button(/^Add /).nth(9);
      const name = (await plus.getAttribute('aria-label'))!.replace('Add ', '');
      await plus.evaluate((button) => {
        button.style.scrollMarginBottom = '20px';
        button.scrollIntoView({ block: 'end' });
      });
      await tapQuickly(plus, 4);

      const [button, undo] = [await plus.boundingBox(), await app.button('Undo').boundingBox()];
      expect(Math.abs(button.y - undo.y)).toBeLessThan(undo.height / 2);
      await app.expectCart({ [name]: 4 });
    });

    test('quick ticks down a list all count, and a double tap unticks them without adding them', async ({
      guest: app,
    }) => {
      await app.createList('Semana');
      await app.add(MILK, BUTTER);
      await expect(app.items).toHaveCount(2);
      const rows = await Promise.all((await app.items.all()).map((item) => item.boundingBox()));
      for (const { x, y } of rows) await app.page.mouse.click(x + 20, y + 20);
      await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(2);

      await doubleTap(app.button('Untick all'));
      await app.expectCart({});
    });
  });
}
