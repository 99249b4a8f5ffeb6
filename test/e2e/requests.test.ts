import { bought, BREAD, BUTTER, EGGS, expect, MILK, SKIMMED, SOLD_OUT, test, type App } from '@/test/e2e/shopping';

const WEEKLY = `leite, iogurtes, manteiga, queijo fatiado, ovos, pão de forma, bananas, maçãs, laranjas, tomate, alface,
  cebolas, batatas, cenouras, peito de frango, carne picada, pescada, bacalhau, fiambre, arroz, esparguete, atum, azeite,
  feijão, grão, farinha, açúcar, café, cereais, bolachas, água, sumo de laranja, cerveja, vinho tinto, mel, chá,
  detergente da loiça, papel higiénico, champô, pasta de dentes, sacos do lixo, chocolate`.split(/,\s+/);
const NOT_SOLD = ['wasabi', 'parafusos', 'balões'];

const sections = (app: App) => app.page.getByRole('region');
const toChoose = (app: App, count: number) => app.button(new RegExp(`^${count} to choose`));

test('what two commands left unanswered is named when the cart is sent', async ({ app, customer: _ }) => {
  await app.add(BREAD);
  await app.type('arroz mais esparguete');
  await app.tap('Back');
  await app.type('azeite mais ovos');
  await expect(sections(app)).toHaveCount(2);
  await expect(app.button('2 to choose arroz, esparguete')).toBeVisible();
  await app.tap('Back');

  await app.type('Pagar');
  await expect(app.text('1 accepted')).toBeVisible();
  await app.tap('4 to choose azeite, ovos, arroz, esparguete');
  await expect(sections(app).getByRole('heading')).toHaveText(['azeite', 'ovos', 'arroz', 'esparguete']);
});

test('a pasted list of 45 reaches the basket in six taps, and the result names what was not found', async ({
  app,
  customer,
}) => {
  await app.box.click();
  await app.box.fill([NOT_SOLD[0], ...WEEKLY, ...NOT_SOLD.slice(1)].join('\n'));
  await app.tap('Search');
  await expect(app.alert('Only 10 products are searched at a time')).toBeVisible();
  await app.tap('Search the 35 that are waiting');
  await app.tap('Add the 42 first matches');
  await app.tap(/View cart/);
  await app.tap('Send to retailer cart');

  await expect(app.text('42 accepted')).toBeVisible();
  await expect(app.button(`3 to choose ${NOT_SOLD.join(', ')}`)).toBeVisible();
  expect(Object.keys(customer.basket())).toHaveLength(42);
});

test('25 pasted lines keep their place through the cart, a restart, "Try again" and the microphone', async ({
  guest: app,
}) => {
  await app.type(['wasabi', ...WEEKLY.slice(0, 24)].join('\n'));
  await app.tap(`Add ${MILK}`);
  await app.tap(/View cart/);
  await expect(toChoose(app, 24)).toBeVisible();
  await app.restart();
  await toChoose(app, 24).click();

  await app.tap('Try again');
  await expect(app.box).toHaveValue('wasabi');
  await app.type('café');
  await expect(sections(app).first()).toHaveAccessibleName('café');
  await expect(app.text('24 to choose')).toBeVisible();

  await app.say('chá');
  await expect(sections(app).first()).toHaveAccessibleName('chá');
  await app.tap('Search the 15 that are waiting');
  await app.tap('Add the 25 first matches');
  await expect(app.button(/^26 products/)).toBeVisible();
});

test('adding the usuals says how many are left, and shows those first', async ({ app, stack }) => {
  await app.signIn(stack.newCustomer(...[MILK, BUTTER, EGGS].map((name) => bought(stack.product(name), 5))).email);
  await app.type('leite mais manteiga mais ovos mais arroz mais wasabi');
  await app.tap('Add my 3 usual products');

  await expect(app.alert('2 still to choose')).toBeVisible();
  await expect(sections(app)).toHaveCount(2);
  await expect(app.cards('arroz').first()).toBeInViewport();
  await expect(app.button(`Swap ${MILK}`)).toBeVisible();
});

test('"See others" and "Swap" put another product in the same quantity', async ({ app, stack }) => {
  await app.signIn(stack.newCustomer(bought(stack.product(MILK), 5)).email);
  await app.type('6 leites');
  await app.tap('See others');
  await app.tap(`Swap for 6 × ${SKIMMED}`);
  await app.tap(`One more ${SKIMMED}`);
  await app.tap(`Swap ${SKIMMED}`);
  await app.tap(`Swap for 7 × ${MILK}`);
  await app.tap('Undo');

  await app.expectCart({ [SKIMMED]: 7 });
});

test('a section stays open for more taps, and folds once the shopper has moved on', async ({ guest: app }) => {
  await app.type('leite mais manteiga');
  await app.button(`Add ${MILK}`).dblclick();
  await app.tap(`Add ${BUTTER}`);

  await expect(app.button(`Swap ${MILK}`)).toBeVisible();
  await expect(sections(app)).toHaveAccessibleName('manteiga');
  await app.expectCart({ [MILK]: 2, [BUTTER]: 1 });
});

test('only a look at one term is dropped by going back, and dismissing has an undo', async ({ guest: app }) => {
  await app.type('arroz');
  await app.tap('Back');
  await app.type('atum mais café mais chá');
  await app.tap('Dismiss atum');
  await expect(app.text('2 to choose')).toBeVisible();
  await app.tap('Dismiss all');
  await expect(app.text('Nothing left to choose')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Back');

  await expect(app.button('2 to choose café, chá')).toBeVisible();
});

test('a command that cannot reach the server waits over a restart, and is not doubled by saying it again', async ({
  guest: app,
}) => {
  const reconnect = await app.intercept('searchProducts', (route) => route.abort());
  for (let time = 0; time < 2; time++) {
    await app.type('2 leites');
    await expect(app.button('1 to choose leites')).toBeVisible();
  }
  await reconnect();
  await app.restart();

  await app.tap('1 to choose leites');
  await app.tap(`Add 2 × ${MILK}`);
  await app.expectCart({ [MILK]: 2 });
});

test('three codes scanned offline are added once back online, and an unknown one stays in sight', async ({
  guest: app,
  camera,
  stack,
}) => {
  await app.tap('Scan a barcode');
  await camera.show('4006381333931');
  await expect(app.text('Product not found')).toBeVisible();
  await app.goOffline();
  for (const name of [MILK, BUTTER, BREAD]) {
    await camera.show(stack.product(name).ean[0]);
    await expect(app.text(stack.product(name).ean[0])).toBeVisible();
  }
  await camera.clear();
  await app.goOnline();

  await expect(app.alert('3 products added')).toBeVisible();
  await expect(app.text('Product not found')).toBeInViewport();
  await app.expectCart({ [MILK]: 1, [BUTTER]: 1, [BREAD]: 1 });
  await expect(app.button('1 to choose 4006381333931')).toBeVisible();
});

test('offline, "Add all to cart" says what it added, and free text waits as it was written', async ({ guest: app }) => {
  await app.createList('Festa');
  await app.add(BREAD);
  await app.goOffline();
  await app.type('pack de cerveja x4\n2 7 up');
  await app.tap('Add all to cart');
  await expect(app.alert(`${BREAD} added`)).toBeVisible();

  await app.goOnline();
  await expect(app.cards('4 × pack de cerveja').first()).toContainText('+4');
  await expect(sections(app).last()).toHaveAccessibleName('2 × 7 up');
  await app.expectCart({ [BREAD]: 1 });
});

test('in a list two terms add no product by themselves, and one undo takes back both', async ({ app, stack }) => {
  const lettuce = stack.shop.products.find(({ name }) => name.startsWith('Alface'))!;
  await app.signIn(stack.newCustomer(bought(lettuce, 9)).email);
  await app.createList('Semana');
  await app.type('alface mais balões');
  await expect(app.cards('alface').first()).toBeVisible();
  await app.tap('Undo');
  await app.tap('Back');

  await expect(app.text(/^This list is empty/)).toBeVisible();
  await expect(toChoose(app, 1)).toBeHidden();
});

test('in a list, words with matches wait to be chosen, or are kept as text', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.type('3 iogurtes');
  await expect(app.cards('3 × iogurtes').first()).toBeVisible();
  await app.tap('Back');
  await app.tap('1 to choose iogurtes');
  await app.tap('Keep as text');
  await app.tap('Back to the list');

  await app.expectItems('iogurtes.*3×');
});

test('a product that the retailer rejected is not added again by its name alone', async ({ app, customer: _ }) => {
  await app.add(BREAD, SOLD_OUT);
  await app.type('pagar');
  await app.tap('Keep cart');
  await app.open('Home');
  await app.type(SOLD_OUT);

  await expect(app.cards(SOLD_OUT.toLowerCase()).first()).toContainText('Out of stock');
  await app.expectCart({ [BREAD]: 1, [SOLD_OUT]: 1 });
});

test('past the limit a command is refused whole, and its words stay in the box', async ({ guest: app }) => {
  const pasted = Array(301).fill('sal').join('\n');
  await app.type(pasted);

  await expect(app.alert('Up to 300 products can wait')).toBeVisible();
  await expect(app.box).toHaveValue(pasted);
});
