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

async function sendFromCart(app: App, outcome: string) {
  await app.open('Cart');
  await app.tap('Send to retailer cart');
  await expect(app.text(outcome)).toBeVisible();
}

test('a send that lands after a later one changes nothing', async ({ app, faults, expectBasket }) => {
  let land;
  faults.retailer(async (c, next) => {
    await c.req.json();
    await new Promise((resolve) => (land = () => next().then(resolve)));
  }, '/carts');
  await pay(app, 'Sending failed');
  faults.clear();

  await app.open('Cart');
  await app.button(`One less ${MILK}`).click({ clickCount: 4 });
  await app.tap(`Remove ${BUTTER}`);
  await sendFromCart(app, '1 accepted');
  await land();
  await expectBasket({ [MILK]: 2 });
});

test.describe('after Send and Keep', () => {
  test.beforeEach(async ({ app, expectBasket: _ }) => {
    await pay(app, '2 accepted');
    await app.tap('Keep cart');
  });

  async function emptyByHand(app: App) {
    await app.drag(app.button(`One more ${MILK}`), -200, 0);
    await app.tap(`Remove ${BUTTER}`);
    await expect(app.alert('What you already sent stays in the retailer’s basket')).toBeVisible();
  }

  test('a cart that is emptied by hand leaves its products in the basket', async ({ app, expectBasket }) => {
    await emptyByHand(app);
    await app.open('Home');
    await app.add(BREAD);
    await pay(app, '1 accepted');
    await expectBasket({ [MILK]: 6, [BUTTER]: 1, [BREAD]: 1 });
  });

  test('undoing that brings back the cart that was sent', async ({ app, expectBasket }) => {
    await emptyByHand(app);
    await app.tap('Undo');
    await expect(app.alert(`Sending again removes from the retailer’s basket: 6 × ${MILK}.`)).toBeVisible();
    await sendFromCart(app, '1 accepted');
    await expectBasket({ [BUTTER]: 1 });
  });

  test('"Pagar" first says what it would remove, if the cart has not', async ({ app, expectBasket }) => {
    await app.tap(`Remove ${BUTTER}`);
    await app.restart();
    await pay(app, `Sending again removes from the retailer’s basket: 1 × ${BUTTER}.`);
    await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
    await app.tap('Send to retailer cart');
    await expectBasket({ [MILK]: 6 });
  });

  test('Clear asks before it loses a reduction', async ({ app, expectBasket }) => {
    await app.button(`One less ${MILK}`).dblclick();
    await app.tap('See result');
    await app.tap('Clear cart');
    await expect(app.sheet).toContainText(`still in the retailer’s basket: 2 × ${MILK}`);
    await app.confirm('Cancel');
    await app.tap('Send again');
    await expectBasket({ [MILK]: 4, [BUTTER]: 1 });
  });
});

test('Clear has an undo, and the cart that comes back doubles nothing', async ({ app, expectBasket }) => {
  await pay(app, '2 accepted');
  await app.tap('Clear cart');
  await app.tap('Undo');
  await pay(app, '2 accepted');
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
});

test('a guest who says "Pagar" and signs in is offered the cart, and sends it in one tap', async ({
  guest: app,
  stack,
}) => {
  const customer = stack.newCustomer();
  await app.add(`2 ${MILK}`);
  await app.type('pagar');
  await app.tap('Sign in');
  await app.askForCode(customer.email);
  await app.enterCode(stack.inbox.codeFor(customer.email));

  await expect(app.text('Your cart is ready to send')).toBeVisible();
  expect(customer.basket()).toEqual({});
  await app.tap('Send to retailer cart');
  await expect.poll(customer.basket).toEqual({ [stack.product(MILK).sku]: 2 });
});

for (const [ending, answer] of [
  ['Sending failed', (route) => route.abort()],
  ['2 accepted, 1 rejected', (route) => route.continue()],
]) {
  test(`"${ending}" is shown after Back during "Sending…"`, async ({ app, expectBasket: _ }) => {
    await app.add(SOLD_OUT);
    await app.intercept('handoff', (route) => app.tap('Back').then(() => answer(route)));
    await app.type('pagar');
    await expect(app.alert(ending).last()).toBeVisible();
    await app.button('See result').last().click();
    await expect(app.page.getByRole('heading', { name: ending })).toBeVisible();
  });
}

test('"You\'re offline" goes once the phone is online, and the cart waits for Retry', async ({ app, expectBasket }) => {
  await app.goOffline();
  await sendFromCart(app, "You're offline. Your cart is unchanged.");
  await app.goOnline();
  await expect(app.text(/offline/)).toHaveCount(0);
  await expectBasket({});
  await app.tap('Retry');
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
});

test('a send that found the sign-in ended no longer says "Sign in" after it', async ({
  app,
  customer,
  stack,
  expectBasket,
}) => {
  const error = { status: 'UNAUTHENTICATED', details: { reason: 'sign-in-required' } };
  const mend = await app.intercept('handoff', (route) => route.fulfill({ status: 401, json: { error } }));
  await app.type('pagar');
  await app.askForCode(customer.email);
  await app.enterCode(stack.inbox.codeFor(customer.email));
  await mend();

  await expect(app.text('Your cart is unchanged.')).toBeVisible();
  await app.tap('Retry');
  await expectBasket({ [MILK]: 6, [BUTTER]: 1 });
});

test('"Pagar" asks the retailer again when it did not answer at sign-in', async ({ app, stack, faults }) => {
  const customer = stack.newCustomer();
  faults.retailer('down');
  await app.signIn(customer.email);
  await app.add(MILK);
  faults.clear();

  await app.type('pagar');
  await app.tap('Send to retailer cart');
  await expect.poll(customer.basket).toEqual({ [stack.product(MILK).sku]: 1 });
});
