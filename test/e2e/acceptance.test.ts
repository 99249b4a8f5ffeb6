import { bought, BREAD, BUTTER, COFFEE_ON_PROMOTION, expect, MILK, test } from '@/test/e2e/shopping';

test('acceptance 1: a typed command with "mais" shows a section for each term', async ({ app, customer: _ }) => {
  await app.type('leite mais manteiga');

  await expect(app.page.getByRole('region')).toHaveCount(2);
  await expect(app.cards('leite').first()).toContainText('Leite');
  await expect(app.cards('manteiga').first()).toContainText('Manteiga');
});

test('acceptance 2: a spoken quantity is what "+" adds', async ({ guest: app }) => {
  await app.say('2 iogurtes mais pão');
  await expect(app.cards('pão').first()).toContainText('Pão');
  const card = app.cards('2 × iogurtes').first();
  const name = await card.getByText(/^Iogurte/).innerText();
  await expect(card.getByRole('button')).toHaveText('+2');
  await card.getByRole('button').click();

  await app.expectCart({ [name]: 2 });
});

test('acceptance 3: "em promoção" shows only cards with a promo price and a badge', async ({ guest: app }) => {
  await app.type('detergente para a roupa em promoção');

  const cards = app.cards('detergente para a roupa');
  await expect(cards.first()).toBeVisible();
  await expect(app.text('on promotion')).toBeVisible();
  for (const card of await cards.all()) await expect(card).toHaveText(/−\d+%.*Detergente.*€[\d.]+ €[\d.]+/);
});

test('acceptance 4: a known barcode is added, with a toast', async ({ guest: app, camera, stack }) => {
  await app.add(BUTTER);
  await app.tap('Scan a barcode');
  await camera.show(stack.product(MILK).ean[0]);

  await expect(app.alert(`1 × ${MILK} added`)).toBeVisible();
  await app.expectCart({ [BUTTER]: 1, [MILK]: 1 });
  await expect(app.tab('Cart')).toHaveAccessibleName('Cart 2 products');
});

test('acceptance 5: an unknown barcode offers a text search', async ({ guest: app, camera }) => {
  await app.tap('Scan a barcode');
  await camera.show('4006381333931');
  await expect(app.text('Product not found')).toBeVisible();

  await app.tap('Search by name');
  await app.type('leite');
  await expect(app.cards('leite').first()).toBeVisible();
});

test('acceptance 6: with the camera denied, voice and text still work', async ({ guest: app }) => {
  await app.allow('microphone');
  await app.tap('Scan a barcode');
  await expect(app.text('The camera is needed to scan')).toBeVisible();
  await expect(app.button('Open Settings')).toBeVisible();

  await app.tap('Back');
  await app.say(BREAD);
  await expect(app.alert(`${BREAD} added`)).toBeVisible();
  await app.add(MILK);
  await app.expectCart({ [BREAD]: 1, [MILK]: 1 });
});

test('acceptance 7: My Purchases orders by count, then by the latest purchase', async ({ app, stack }) => {
  const [a, b, c] = [MILK, BUTTER, BREAD].map(stack.product);
  await app.signIn(stack.newCustomer(bought(a, 5, 10), bought(b, 2, 1), bought(c, 5, 4)).email);
  await app.open('Purchases');

  await expect(app.text(/^(Leite|Manteiga|Pão)/)).toHaveText([c.name, a.name, b.name]);
  await expect(app.text(/^Bought/)).toHaveText(['Bought 5×', 'Bought 5×', 'Bought 2×']);
});

test('acceptance 8: My Promotions lists only promoted products that were bought', async ({ app, stack }) => {
  const [a, b] = [MILK, COFFEE_ON_PROMOTION].map(stack.product);
  await app.signIn(stack.newCustomer(bought(a, 5), bought(b, 2)).email);
  await app.tap('My Promotions 1 usual product on discount');

  await expect(app.button(/^Add /)).toHaveAccessibleName(`Add ${b.name}`);
  await expect(app.text(/^−30% until \d+ \w+$/)).toBeVisible();
});

test('acceptance 9: "Add all to cart" copies the items that are not ticked', async ({ app, customer: _ }) => {
  await app.createList('Semana');
  await app.add(MILK, BUTTER, BREAD);
  await app.item(BUTTER).click();
  await app.tap('Add all to cart');

  await app.expectCart({ [MILK]: 1, [BREAD]: 1 });
});

test('acceptance 10: saying "Pagar" sends the cart and opens the retailer', async ({
  app,
  customer,
  camera,
  stack,
  context,
}) => {
  await app.add(`6 ${MILK}`);
  await app.say(BUTTER);
  await expect(app.alert(`${BUTTER} added`)).toBeVisible();
  await app.tap('Scan a barcode');
  await camera.show(stack.product(BREAD).ean[0]);
  await expect(app.alert(`${BREAD} added`)).toBeVisible();
  await app.tap('Close');

  const opening = context.waitForEvent('page');
  await app.say('Pagar');
  await expect(app.text('3 accepted')).toBeVisible();
  const basket = await opening;
  await expect(basket.getByText(customer.email)).toBeVisible();
  await expect(basket.locator('tbody tr')).toHaveText([/Leite.*6×/s, /Manteiga.*1×/s, /Pão.*1×/s]);
});

test('acceptance 11: an unreachable retailer fails the hand-off, keeps the cart and offers Retry', async ({
  app,
  customer,
  faults,
  stack,
}) => {
  await app.add(`2 ${MILK}`);
  await app.open('Cart');
  faults.retailer('down');
  await app.tap('Send to retailer cart');
  await expect(app.text('Sending failed')).toBeVisible();
  await expect(app.text(/The retailer is not responding/)).toBeVisible();
  await app.expectCart({ [MILK]: 2 });

  faults.clear();
  await app.tap('See result');
  await app.tap('Retry');
  await expect(app.text('1 accepted')).toBeVisible();
  expect(customer.basket()).toEqual({ [stack.product(MILK).sku]: 2 });
});

test('acceptance 12: a guest is asked to sign in, and nothing is sent', async ({ guest: app }) => {
  let sent = 0;
  await app.intercept('handoff', () => sent++);
  await app.add(MILK);
  await app.open('Cart');
  await app.tap('Send to retailer cart');

  await expect(app.text('Sign in to send your cart to the retailer')).toBeVisible();
  await app.tap('Sign in');
  await expect(app.button('Send code')).toBeVisible();
  expect(sent).toBe(0);
});
