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
