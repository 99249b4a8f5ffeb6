import { BREAD, EGGS, expect, MILK, test } from '@/test/e2e/shopping';

test('offline, the cart and lists work, also after a restart, and the hand-off says why not', async ({
  app,
  customer,
}) => {
  await app.createList('Semana');
  await app.add(MILK, BREAD);
  await app.goOffline();
  await app.item(BREAD).click();
  await app.restart();

  await app.openList('Semana');
  await app.tap('Add all to cart');
  await app.open('Cart');
  await app.tap(`One more ${MILK}`);
  await app.tap('Send to retailer cart');
  await expect(app.text("You're offline. Your cart is unchanged.")).toBeVisible();
  await app.restart();
  await app.expectCart({ [MILK]: 2 });
  expect(customer.basket()).toEqual({});
});

test('commands typed offline are searched once back online, and "pagar" never sends by itself', async ({
  app,
  customer,
}) => {
  await app.add(BREAD);
  await app.goOffline();
  await app.type('ovos');
  await expect(app.alert("You're offline. Your text is saved for later.")).toBeVisible();
  await app.type('pagar');
  await expect(app.button('Retry')).toBeVisible();
  await app.restart();
  await app.goOnline();

  await app.open('Home');
  await app.tap('1 to choose ovos');
  await app.tap(`Add ${EGGS}`);
  await app.expectCart({ [BREAD]: 1, [EGGS]: 1 });
  expect(customer.basket()).toEqual({});
});

test('sign-in says when mail or the network is down, and a guest can still enter', async ({ app, faults }) => {
  faults.mailDown();
  await app.page.getByRole('textbox', { name: 'E-mail' }).fill('alguem@example.com');
  await app.tap('Send code');
  await expect(app.alert('We could not send the e-mail')).toBeVisible();

  await app.goOffline();
  await app.tap('Send code');
  await expect(app.alert("You're offline")).toBeVisible();
  await app.tap('Continue as guest');
  await expect(app.button('Speak')).toBeVisible();
});

test('a server that hangs freezes no screen, and the words wait', async ({ guest: app }) => {
  await app.add(MILK);
  await app.intercept('searchProducts', () => {});
  await app.type('arroz');
  await expect(app.page.getByRole('progressbar', { name: 'Searching…' })).toBeVisible();
  await app.open('Cart');
  await app.tap(`One more ${MILK}`);
  await app.expectCart({ [MILK]: 2 });

  await app.open('Home');
  await expect(app.alert('The search did not answer')).toBeVisible({ timeout: 30_000 });
  await expect(app.button('1 to choose arroz')).toBeVisible();
});

test('results that come after the shopper has moved on wait for a tap', async ({ guest: app }) => {
  await app.intercept('searchProducts', async (route) => {
    await app.open('Lists');
    await expect(app.button('New list')).toBeVisible();
    await route.continue();
  });
  await app.type('arroz');

  await expect(app.alert('Your results are ready')).toBeVisible();
  await expect(app.button('New list')).toBeVisible();
  await app.tap('View');
  await expect(app.cards('arroz').first()).toBeVisible();
});
