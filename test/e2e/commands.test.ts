import { bought, BREAD, BUTTER, EGGS, expect, MILK, SKIMMED, test } from '@/test/e2e/shopping';

test('two shoppers and a guest say "leite" and get their own first product', async ({ anotherPhone, guest, stack }) => {
  const mention = bought(
    stack.shop.products.find(({ name }) => name.startsWith('Doce de Leite'))!,
    30,
  );
  const usuals = [SKIMMED, 'Leite Gordo Vale Claro'];
  for (const usual of usuals) {
    const app = await anotherPhone();
    await app.signIn(stack.newCustomer(bought(stack.product(usual), 12), mention).email);
    await app.say('leite');
    await expect(app.alert(`1 × ${usual} added`)).toBeVisible();
    await app.tap('See others');
    await expect(app.cards('leite').first()).toHaveText(new RegExp(`Bought 12×.*${usual}`));
  }

  await guest.say('leite');
  await expect(guest.cards('leite').first()).toContainText('Leite Meio Gordo');
  await guest.expectCart({});
});

test('one tap adds every usual product, and one undo takes back just those', async ({ app, stack }) => {
  await app.signIn(stack.newCustomer(...[MILK, BUTTER, BREAD].map((name) => bought(stack.product(name), 5))).email);
  await app.add(`3 ${MILK}`);
  await app.type('2 leites mais manteiga mais pão mais arroz');
  await app.tap('Add my 3 usual products');
  await expect(app.button(/View cart/)).toHaveAccessibleName('3 products €8.23 View cart');

  await app.tap('Undo');
  await app.expectCart({ [MILK]: 3 });
});

test('the first tap adds the amount asked for, and later taps one each', async ({ guest: app }) => {
  await app.type('24 ovos');
  await app.tap(`Add 2 × ${EGGS}`);
  await app.tap(`Add ${EGGS}`);
  await expect(app.page.getByRole('img', { name: '3 in the cart' })).toBeVisible();

  await app.tap(`One less ${EGGS}`);
  await app.expectCart({ [EGGS]: 2 });
});

test('a command that cannot be run says why, and its text is kept', async ({ guest: app }) => {
  await app.type('pagar');
  await expect(app.text('Your cart is empty')).toBeVisible();
  await app.type('quero pagar');
  await expect(app.alert('say just “Pagar”')).toBeVisible();

  for (const [command, answer] of [
    ['?!', 'Name a product'],
    ['a'.repeat(10_001), 'That is too long'],
  ]) {
    await app.type(command);
    await expect(app.alert(answer)).toBeVisible();
    await expect(app.box).toHaveValue(command);
  }
});

test('words show as they are heard, in Portuguese, and silence says so', async ({ guest: app }) => {
  await app.tap('Speak');
  await expect(app.text("Didn't catch that")).toBeVisible();

  await app.tap('Speak');
  expect(await app.speech.language()).toBe('pt-PT');
  await app.speech.begin('arroz mais atum');
  await expect(app.text('arroz mais atum')).toBeVisible();
  await app.tap('Stop listening');
  await expect(app.cards('atum').first()).toBeVisible();
});

test('a denied microphone leaves typing working', async ({ guest: app }) => {
  await app.allow('camera');
  await app.tap('Speak');
  await expect(app.alert('The microphone is not allowed')).toBeVisible();
  await expect(app.button('Microphone off')).toBeVisible();

  await app.add(MILK);
  await app.expectCart({ [MILK]: 1 });
});

test('the last five commands survive a restart, run with a tap and can be cleared', async ({ guest: app }) => {
  for (const command of ['sal', 'ovos', 'arroz', 'atum', 'leite', 'café', 'Arroz']) {
    await app.type(command);
    await app.tap('Back');
  }
  await app.restart();
  const chips = app.page.getByRole('group', { name: 'Recent' }).getByRole('button');
  await expect(chips).toHaveText(['Arroz', 'café', 'leite', 'atum', 'ovos']);
  await app.tap('atum');
  await expect(app.cards('atum').first()).toBeVisible();

  await app.openSettings();
  await app.tap('Clear search history');
  await app.open('Home');
  await expect(chips).toHaveCount(0);
});

test('a product in two sections takes the quantity of each', async ({ guest: app }) => {
  await app.type('2 leites mais 3 leites meio gordo');
  await app.tap(`Add 2 × ${MILK}`);
  await app.tap(`Add 3 × ${MILK}`);

  await app.expectCart({ [MILK]: 5 });
});

test("a browser's Back leaves the results, and not the app", async ({ guest: app }) => {
  await app.type('arroz');
  await expect(app.cards('arroz').first()).toBeVisible();
  await app.page.goBack();
  await expect(app.tab('Home')).toBeVisible();
  await expect(app.cards('arroz')).toHaveCount(0);
});
