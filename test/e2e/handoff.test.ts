import { BREAD, BUTTER, expect, MILK, SOLD_OUT, test as base, type App } from '@/test/e2e/shopping';

const test = base.extend<{ expectBasket: (quantities: Record<string, number>) => Promise<void> }>({
  async expectBasket({ app, customer, stack }, provide) {
    await app.add(`6 ${MILK}`, BUTTER);
    await provide((quantities) => {
      const bySku = Object.entries(quantities).map(([name, quantity]) => [stack.product(name).sku, quantity]);
      return expect.poll(customer.basket).toEqual(Object.fromEntries(bySku));
    });
  },
});

async function pay(app: App, outcome: string) {
  await app.open('Home');
  await app.type('pagar');
  await expect(app.text(outcome)).toBeVisible();
}

test('a double tap sends once', async ({ app, expectBasket }) => {
  let sent = 0;
  await app.intercept('handoff', (route) => ++sent && route.continue());
  await app.open('Cart');
  await app.button('Send to retailer cart').evaluate((send: HTMLElement) => [send.click(), send.click()]);

  await expect(app.text('2 accepted')).toBeVisible();
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
  expect(sent).toBe(1);
});

test('a retry after a lost reply doubles nothing', async ({ app, expectBasket }) => {
  const mend = await app.intercept('handoff', (route) => route.fetch().then(() => route.abort()));
  await pay(app, 'Sending failed');
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });

  await mend();
  await app.tap('Retry');
  await expect(app.text('2 accepted')).toBeVisible();
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
});

test('a cart that was being sent when the app closed offers Retry', async ({ app, expectBasket }) => {
  const mend = await app.intercept('handoff', (route) => route.fetch());
  await pay(app, 'Sending your cart to the retailer…');
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
  await app.restart();
  await mend();

  await expect(app.text('Sending failed')).toBeVisible();
  await app.tap('Retry');
  await expect(app.text('2 accepted')).toBeVisible();
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
});

test('a kept cart, edited and sent again, carries its changes and deletions', async ({ app, expectBasket }) => {
  await pay(app, '2 accepted');
  await app.tap('Keep cart');
  await app.restart();
  await app.tab('Cart').click();
  await app.tap(`One less ${MILK}`);
  await app.tap(`Remove ${BUTTER}`);
  await pay(app, '1 accepted');

  await expectBasket({ [MILK]: 5 });
});

test('a second cart after Clear adds to the basket', async ({ app, expectBasket }) => {
  await pay(app, '2 accepted');
  await app.tap('Clear cart');
  await app.add(`2 ${MILK}`);
  await pay(app, '1 accepted');

  await expectBasket({ [MILK]: 8, [BUTTER]: 1 });
});

test('rejections wait to be read, also after a restart, and Clear keeps them and later additions', async ({
  app,
  expectBasket,
  context,
}) => {
  await app.add(SOLD_OUT);
  await pay(app, '2 accepted, 1 rejected');
  await app.restart();
  await expect(app.text('Out of stock')).toBeVisible();
  expect(context.pages()).toHaveLength(1);
  await Promise.all([context.waitForEvent('page'), app.tap('Open retailer app')]);

  await app.open('Home');
  await app.add(BREAD, MILK);
  await app.open('Cart');
  await expect(app.alert('You changed the cart after sending it')).toBeVisible();
  await app.tap('See result');
  await app.tap('Clear cart');
  await app.expectCart({ [SOLD_OUT]: 1, [BREAD]: 1, [MILK]: 1 });
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
});
