import { BREAD, BUTTER, COFFEE_ON_PROMOTION, expect, MILK, test } from '@/test/e2e/shopping';

test('the cart adds up, in the formats of the chosen language, and survives a restart', async ({ guest: app }) => {
  await app.add(`2 ${MILK}`, COFFEE_ON_PROMOTION);
  await app.open('Cart');
  await app.tap(`One more ${COFFEE_ON_PROMOTION}`);
  await expect(app.text('Subtotal').locator('..')).toHaveText('Subtotal€7.36');
  await expect(app.text('Promo savings').locator('..')).toHaveText('Promo savings€2.40');

  await app.openSettings();
  await app.page.getByRole('radio', { name: 'Português' }).click();
  await expect(app.text('Definições')).toBeVisible();
  await app.restart();
  await app.tab('Carrinho').click();
  await expect(app.text('7,36 €')).toBeVisible();
});

test('a swipe deletes a line, and undo puts it back in its place', async ({ guest: app }) => {
  await app.add(MILK, `3 ${BUTTER}`, BREAD);
  await app.open('Cart');
  await app.drag(app.button(`One more ${BUTTER}`), -200, 0);
  await expect(app.alert(`${BUTTER} removed`)).toBeVisible();
  await expect(app.text(BUTTER)).toBeHidden();

  await app.tap('Undo');
  await expect(app.text(/^(Leite|Manteiga|Pão)/)).toHaveText([MILK, BUTTER, BREAD]);
  await app.expectCart({ [MILK]: 1, [BUTTER]: 3, [BREAD]: 1 });
});

test('a line stops at 99 and says so', async ({ guest: app }) => {
  await app.add(`98 ${MILK}`, `5 ${MILK}`);
  await expect(app.alert(/1 × .* added\s+The most is 99/)).toBeVisible();
  await app.open('Cart');
  await app.tap(`One more ${MILK}`);

  await app.expectCart({ [MILK]: 99 });
});

test('an empty cart leads back to Home', async ({ guest: app }) => {
  await app.open('Cart');
  await expect(app.text('Your cart is empty – say or type a product')).toBeVisible();
  await app.tap('Back to Home');
  await expect(app.button('Speak')).toBeVisible();
});

test('"Save as list" keeps the quantities and the cart', async ({ guest: app }) => {
  await app.add(`6 ${MILK}`, BREAD);
  await app.open('Cart');
  await app.tap('Save as list');
  await app.nameList('Semana');
  await app.expectCart({ [MILK]: 6, [BREAD]: 1 });

  await app.openList('Semana');
  await app.expectItems(`${MILK}.*6×`, `${BREAD}.*1×`);
});

test('Undo takes back what was added and is still there', async ({ guest: app }) => {
  await app.add(`2 ${MILK}`, BREAD, `3 ${MILK}`);
  await app.open('Cart');
  await app.button(`One less ${MILK}`).dblclick();
  await app.tap('Undo');

  await app.expectCart({ [MILK]: 2, [BREAD]: 1 });
});

test('an empty cart leads to what is left to choose', async ({ guest: app }) => {
  await app.type('arroz mais azeite');
  await app.tap(/View cart/);
  await app.tap(/^2 to choose/);
  await expect(app.cards('azeite').first()).toBeVisible();
});
