import { expect, MILK, SOLD_OUT, test, type App } from '@/test/e2e/shopping';

/** Takes the first product that is offered, and returns its name. */
async function chooseAnother(app: App) {
  await app.tap('Choose another');
  const first = app.button(/^Swap for /).first();
  const name = (await first.getAttribute('aria-label'))!.replace(/^Swap for (\d+ × )?/, '');
  await first.click();
  return name;
}

test('"Pagar" over open sections names each, leads back to them, and does not open the retailer', async ({
  app,
  customer: _,
  context,
}) => {
  await app.add(MILK);
  await app.type('arroz mais azeite mais massa mais parafusos');
  await expect(app.cards('arroz').first()).toBeVisible();
  await app.say('Pagar');

  await expect(app.text('1 accepted')).toBeVisible();
  await expect(app.page.getByRole('region', { name: 'Did not go' })).toContainText('arroz, azeite, massa, parafusos');
  expect(context.pages()).toHaveLength(1);
  await app.tap(/^4 to choose/);
  await expect(app.cards('arroz').first()).toBeVisible();
});

test('a cart of one sold-out line offers another product', async ({ app, customer, stack }) => {
  await app.add(`2 ${SOLD_OUT}`);
  await app.type('pagar');
  await expect(app.text('1 rejected')).toBeVisible();
  const other = await chooseAnother(app);
  await app.tap('Send to retailer cart');

  await expect.poll(customer.basket).toEqual({ [stack.product(other).sku]: 2 });
});

test('a rejected line is marked in the cart, and another takes its place', async ({ app, customer, stack }) => {
  await app.add(SOLD_OUT, MILK);
  await app.type('pagar');
  await app.tap('Keep cart');
  await app.restart();
  await app.open('Cart');
  await expect(app.text('Out of stock')).toBeVisible();
  const other = await chooseAnother(app);

  await expect(app.text('Out of stock')).toBeHidden();
  await expect(app.button(/^One more /).first()).toHaveAccessibleName(`One more ${other}`);
  await app.tap('Send to retailer cart');
  await expect.poll(customer.basket).toEqual({ [stack.product(other).sku]: 1, [stack.product(MILK).sku]: 1 });
});
