import { bought, BUTTER, EGGS, expect, MILK, test } from '@/test/e2e/shopping';

const LACTOSE_FREE = 'Leite Meio Gordo sem Lactose Vale Claro';
/** Longer than the quiet that ends a finished phrase. */
const HESITATION_MS = 2_000;

test('a whole shop from one tap reaches the retailer’s basket', async ({ app, stack }) => {
  const usuals = [MILK, EGGS, BUTTER].flatMap((name) => bought(stack.product(name), 6));
  const customer = stack.newCustomer(usuals);
  const { dictate } = app.speech;
  await app.signIn(customer.email);
  await app.tap('Speak');

  await dictate('quero seis');
  await app.page.waitForTimeout(HESITATION_MS);
  await dictate('leites');
  await expect(app.alert(`6 × ${MILK}`)).toBeVisible();
  await dictate('afinal são quatro');
  await expect(app.alert(`4 × ${MILK}`)).toBeVisible();

  await dictate('ovos manteiga e');
  await app.page.waitForTimeout(HESITATION_MS);
  await dictate('arroz');
  await expect(app.cards('arroz').nth(1)).toBeVisible();
  const rice = await app.cards('arroz').nth(1).getByRole('button', { name: /^Add / }).getAttribute('aria-label');
  await dictate('os habituais');
  await expect(app.alert('2 products')).toBeVisible();
  await dictate('o segundo');
  await expect(app.alert(/Arroz/)).toBeVisible();

  await dictate('o teu irmão já chegou a casa');
  await expect(app.text('Not taken as a request')).toBeVisible();
  await dictate('tira a');
  await app.page.waitForTimeout(HESITATION_MS);
  await dictate('manteiga');
  await expect(app.alert(BUTTER)).toBeVisible();
  await dictate('pagar');

  const sku = (name) => stack.product(name).sku;
  await expect.poll(customer.basket).toEqual({ [sku(MILK)]: 4, [sku(EGGS)]: 1, [sku(rice.replace('Add ', ''))]: 1 });
  expect(await app.page.evaluate(() => window.recogniser)).toBeUndefined();
});

test('a qualifier after a pause takes the place of what was added', async ({ app, stack }) => {
  await app.signIn(stack.newCustomer(bought(stack.product(MILK), 6)).email);
  await app.tap('Speak');
  await app.speech.dictate('leite');
  await expect(app.alert(`${MILK} added`)).toBeVisible();
  await app.speech.dictate('sem lactose');
  await app.tap(`Add ${LACTOSE_FREE}`);
  await app.expectCart({ [LACTOSE_FREE]: 1 });
  await expect(app.button('Stop listening')).toBeVisible();
});

test('words that a fault cuts short become a request, and outlast a restart', async ({ app, stack }) => {
  await app.signIn(stack.newCustomer(bought(stack.product(MILK), 6)).email);
  await app.tap('Speak');
  await app.speech.begin('leite');
  await app.speech.fail('network');
  await expect(app.alert("the speech service can't be reached")).toBeVisible();
  await expect(app.cards('leite').first()).toBeVisible();

  await app.restart();
  await expect(app.button(/^1 to choose/)).toBeVisible();
  await app.expectCart({});
});

test('a double tap opens the microphone, and another closes it', async ({ guest: app }) => {
  await app.button('Speak').dblclick();
  await app.speech.begin('eh');
  await app.button('Close the microphone').dblclick();
  await expect(app.button('Speak')).toBeVisible();
  expect(await app.page.evaluate(() => window.recogniser)).toBeUndefined();
});
