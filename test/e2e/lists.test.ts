import { BREAD, BUTTER, expect, MILK, test } from '@/test/e2e/shopping';

test('a name is required, short and unique, and a deletion is confirmed', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.createList('Festa');
  await app.tap('Options for Festa');
  await app.confirm('Rename');
  for (const [name, problem] of [
    ['  ', 'Give the list a name'],
    ['x'.repeat(41), 'up to 40 characters'],
    [' SEMANA', 'already have a list with that name'],
  ]) {
    await app.nameList(name);
    await expect(app.alert(problem)).toBeVisible();
  }
  await app.nameList('<b>{{name}}</b>');

  await app.tap('Options for <b>{{name}}</b>');
  await app.confirm('Delete list');
  await expect(app.sheet).toContainText('Delete “<b>{{name}}</b>”?');
  await app.confirm('Delete list');
  await expect(app.button(/\d+ items$/)).toHaveAccessibleName('Semana 0 items');
});

test('voice, text, barcode and results all add to the list, and nothing pays', async ({
  guest: app,
  camera,
  stack,
}) => {
  await app.createList('Semana');
  await app.say(BREAD);
  await app.expectItems(BREAD);
  await app.type('2 leites mais parafusos');
  await app.tap(`Add 2 × ${MILK}`);
  await app.tap('Back to the list');
  await app.tap('Scan a barcode');
  await camera.show(stack.product(BUTTER).ean[0]);
  await expect(app.alert(`${BUTTER} added`)).toBeVisible();
  await app.tap('Close');
  await app.type('Pagar');

  await expect(app.alert('does not work in a list')).toBeVisible();
  await app.expectItems(BREAD, 'parafusos', `${MILK}.*2×`, BUTTER);
  await app.expectCart({});
});

test('items move and go by gesture and by button', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.add(MILK, BUTTER, BREAD);

  await app.tap(`Move or change ${BREAD}`);
  await app.confirm('Move up');
  await app.confirm('Done');
  await app.expectItems(MILK, BREAD, BUTTER);
  await app.drag(app.button(`Move or change ${MILK}`), 0, 130);
  await app.expectItems(BREAD, BUTTER, MILK);

  await app.drag(app.item(BUTTER), -140, 0);
  await app.expectItems(BREAD, MILK);
  await app.tap('Undo');
  await expect(app.item(BUTTER)).not.toBeChecked();
  await app.tap(`Move or change ${BREAD}`);
  await app.confirm('Remove');
  await app.expectItems(BUTTER, MILK);
});

test('an item is recounted from its options, and its last unit removes it', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.add(`3 ${MILK}`, BREAD);

  await app.tap(`Move or change ${MILK}`);
  for (const step of ['less', 'less', 'more']) await app.confirm(`One ${step} ${MILK}`);
  await app.confirm('Done');
  await app.tap(`Move or change ${BREAD}`);
  await app.confirm(`Remove ${BREAD}`);
  await app.expectItems(`${MILK}.*2×`);
});

test('a row shows its size, or that it is free text, which can be corrected', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.add(MILK);
  await app.goOffline();
  await app.type('5 ovos, coentos, 1 ovo');
  await app.tap('Move or change coentos');
  await app.confirm('Correct the text');
  await app.nameList(' ');
  await expect(app.alert('Write what you need')).toBeVisible();
  await app.nameList('coentros');
  await app.expectItems(`${MILK}1\\sL1×`, 'ovosFree text6×', 'coentrosFree text1×');
});

test('"Untick all" readies a list for another shop, with an undo', async ({ guest: app }) => {
  const ticked = app.page.getByRole('checkbox', { checked: true });
  await app.createList('Semana');
  await app.add(MILK, BREAD);
  await app.item(MILK).click();
  await app.tap('Options for Semana');
  await app.confirm('Untick all');
  await expect(ticked).toHaveCount(0);
  await app.tap('Undo');
  await expect(ticked).toHaveText([/Leite/]);

  await app.item(BREAD).click();
  await app.tap('Untick all');
  await expect(app.alert('2 items unticked')).toBeVisible();
  await expect(ticked).toHaveCount(0);
});

test('"Add all to cart" takes free text to Results', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.goOffline();
  await app.type('leite, 2 mel');
  await expect(app.alert('2 products added')).toBeVisible();

  await app.goOnline();
  await expect(app.text("You're offline")).toBeHidden();
  await app.tap('Add all to cart');
  await expect(app.page.getByRole('region').getByRole('heading')).toHaveText(['leite', '2 × mel']);
});

test('an item that the shop dropped keeps its name, and is asked for again', async ({ app, customer: _, stack }) => {
  await app.createList('Semana');
  await app.add(MILK, BREAD);
  await stack.replaceCatalogue(stack.shop.products.filter(({ name }) => name !== BREAD));
  await app.openList('Semana');
  await expect(app.item(BREAD)).toContainText('No longer sold');

  await app.tap('Add all to cart');
  await expect(app.page.getByRole('region', { name: /centeio/i })).toBeVisible();
  await app.expectCart({ [MILK]: 1 });
});

test('a long list scrolls to what is added, and takes a drag and ticks from the keyboard', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.goOffline();
  for (const letter of 'abc') {
    await app.type([...'0123456789'].map((digit) => `vela ${letter}${digit}`).join('\n'));
    await expect(app.item(`vela ${letter}0`)).toBeInViewport();
  }
  await app.item('vela c0').evaluate((row) => row.scrollIntoView());
  await app.item('vela c9').press('Enter');
  await app.item('vela c8').press('Space');
  await app.drag(app.button('Move or change vela c3'), 0, 125);

  for (const name of ['vela c8', 'vela c9']) await expect(app.item(name)).toBeChecked();
  await expect(app.text(/^vela c[2-6]/)).toHaveText([...'24536'].map((digit) => `vela c${digit}`));
});
