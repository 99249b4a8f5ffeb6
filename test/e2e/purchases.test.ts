import { orderOf } from '@/dev/shop/shop';
import { bought, BREAD, expect, MILK, test } from '@/test/e2e/shopping';

test('the filter is blind to accents and case, and a dropped product cannot be added', async ({ app, stack }) => {
  const dropped = { sku: 'gone', name: 'Pão de Ló Antigo' };
  await app.signIn(
    stack.newCustomer(...[stack.product(MILK), stack.product(BREAD), dropped].map((it) => bought(it, 2))).email,
  );
  await app.open('Purchases');
  await app.page.getByRole('textbox', { name: 'Filter' }).fill(' PAO ');

  await expect(app.text(MILK)).toBeHidden();
  await expect(app.text(dropped.name).locator('..')).toContainText('No longer sold');
  await app.tap(/^Add /);
  await app.expectCart({ [BREAD]: 1 });
});

test('empty screens say so, and a refresh brings a new order', async ({ app, customer, stack }) => {
  await app.tap(/^My Promotions/);
  await expect(app.text('No current discounts on your usual products')).toBeVisible();
  await app.open('Purchases');
  await expect(app.text('Your purchases will appear here after your first order')).toBeVisible();

  customer.orders.push(...bought(stack.product(MILK), 1));
  await app.tap('Refresh');
  await expect(app.text(MILK)).toBeVisible();
});

test('a guest is asked to sign in', async ({ guest: app }) => {
  await app.tap(/^My Promotions/);
  await expect(app.text('Sign in to see your promotions')).toBeVisible();
  await app.open('Purchases');
  await expect(app.text('Sign in to see your purchases')).toBeVisible();
});

test('an order placed after a hand-off shows with no refresh', async ({ app, stack }) => {
  const { email, customerId } = stack.newCustomer(bought(stack.product(MILK), 1));
  await app.signIn(email);
  await app.open('Purchases');
  await app.tap(`Add ${MILK}`);
  await app.open('Cart');
  await app.tap(/^Send to retailer/);
  await expect(app.button('Clear cart')).toBeVisible();

  await fetch(`${stack.shopUrl}/checkout/${customerId}`, { method: 'POST' });
  await app.tap('Clear cart');
  await app.open('Purchases');
  await expect(app.text('Bought 2×')).toBeVisible();
});

test('orders that take several calls to fetch load with no tap', async ({ app, stack, faults }) => {
  const refused = new Set();
  faults.retailer(async (c, next) => {
    if (refused.has(c.req.url)) return next();
    refused.add(c.req.url);
    return c.text('Not yet', 400);
  }, '/orders');
  await app.signIn(stack.newCustomer(bought(stack.product(MILK), 200)).email);
  await app.open('Purchases');
  await expect(app.text('Bought 200×')).toBeVisible();
});

test('a promotion goes at midnight in Lisbon, and an end in another year shows that year', async ({ app, stack }) => {
  const milk = { ...stack.product(MILK), promoPrice: 0.1, promoEnds: '2098-07-10' };
  const bread = { ...stack.product(BREAD), promoPrice: 0.1, promoEnds: '2099-07-10' };
  await stack.replaceCatalogue([milk, bread]);
  await app.page.clock.install({ time: '2098-07-10T22:55:00Z' });
  await app.page.reload();
  await app.signIn(stack.newCustomer(bought(milk, 2), bought(bread, 1)).email);
  await app.tap(/^My Promotions.*2/);
  await expect(app.text(/until 10 July$/)).toBeVisible();

  await app.page.clock.fastForward('05:00');
  await expect(app.text(MILK)).toBeHidden();
  await expect(app.text(/until 10 July 2099$/)).toBeVisible();
});

test('a long history draws only the rows in sight, keeps its place, and is filtered from the top', async ({
  app,
  stack,
}) => {
  await app.signIn(stack.newCustomer([orderOf(stack.shop.products, new Date())], bought(stack.product(MILK), 1)).email);
  await app.open('Purchases');
  await app.text(MILK).hover();
  await app.page.mouse.wheel(0, 9_000);
  await expect(app.text(MILK)).toBeHidden();

  await app.tap('Settings');
  await app.open('Cart');
  await app.open('Purchases');
  await expect(app.text(/^Bought/).first()).toBeVisible();
  expect(await app.text(/^Bought/).count()).toBeLessThan(50);
  await expect(app.text(MILK)).toBeHidden();

  await app.page.getByRole('textbox', { name: 'Filter' }).fill('vale claro');
  await expect(app.text(MILK)).toBeInViewport();
});
