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
  await app.expectItems(BREAD, 'parafusos', `${MILK}2×`, BUTTER);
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
  await app.expectItems(`${MILK}2×`);
});

test('"Add all to cart" takes free text to Results, ten at a time', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.goOffline();
  await app.type('leite, manteiga, ovos, arroz, atum, sal, açúcar, café, azeite, bananas, 2 mel, chá');
  await expect(app.box).toHaveValue(/^2 mel/);
  await app.tap('Search');
  await expect(app.alert('2 products added')).toBeVisible();

  await app.goOnline();
  await expect(app.alert("You're offline")).toBeHidden();
  await app.tap('Add all to cart');
  await expect(app.cards('leite').first()).toBeVisible();
  await app.tap('Search the next ones');
  await expect(app.page.getByRole('region').getByRole('heading')).toHaveText(['2 × mel', 'chá']);
});

test('an item that the shop dropped keeps its name, and is named as left out', async ({ app, customer: _, stack }) => {
  await app.createList('Semana');
  await app.add(MILK, BREAD);
  await stack.replaceCatalogue(stack.shop.products.filter(({ name }) => name !== BREAD));
  await app.openList('Semana');
  await expect(app.item(BREAD)).toContainText('No longer sold');

  await app.tap('Add all to cart');
  await expect(app.alert(`Not added: ${BREAD}`)).toBeVisible();
  await app.expectCart({ [MILK]: 1 });
});

test('a scrolled list takes a drag, and a tick from the keyboard', async ({ guest: app }) => {
  await app.createList('Semana');
  await app.goOffline();
  for (const letter of 'abc') {
    await app.type([...'0123456789'].map((digit) => `artigo ${letter}${digit}`).join('\n'));
    await expect(app.item(`artigo ${letter}0`)).toBeAttached();
  }
  await app.item('artigo c0').evaluate((row) => row.scrollIntoView());
  await app.item('artigo c9').press('Enter');
  await app.drag(app.button('Move or change artigo c3'), 0, 125);

  await expect(app.item('artigo c9')).toBeChecked();
  await expect(app.text(/^artigo c[2-6]/)).toHaveText([...'24536'].map((digit) => `artigo c${digit}`));
});
