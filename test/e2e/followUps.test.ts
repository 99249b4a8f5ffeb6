import { bought, BREAD, BUTTER, EGGS, expect, inSixes, MILK, SKIMMED, test as base } from '@/test/e2e/shopping';

const test = base.extend({
  async app({ app, stack }, provide) {
    await app.signIn(stack.newCustomer(...[MILK, BUTTER, EGGS].map((name) => bought(stack.product(name), 8))).email);
    await provide(app);
  },
});

test('"afinal são 3" and "mais um" recount the last line, and "anular" can itself be undone', async ({ app }) => {
  await app.add(BREAD, MILK);
  await app.type('afinal são 3');
  await expect(app.alert(`Now 3 × ${MILK}`)).toBeVisible();
  await app.type('mais um');
  await expect(app.alert(`Now 4 × ${MILK}`)).toBeVisible();
  await app.type('anular');
  await expect(app.alert('Undone')).toBeVisible();
  await app.expectCart({ [BREAD]: 1, [MILK]: 3 });

  await app.tap('Undo');
  await app.expectCart({ [BREAD]: 1, [MILK]: 4 });
});

test('after a count of eggs, a correction counts eggs and not boxes', async ({ app }) => {
  await app.type('12 ovos');
  await expect(app.alert(`1 × ${EGGS} added`)).toBeVisible();
  await app.type('afinal são 24');
  await expect(app.alert(`2 × ${EGGS} added`)).toBeVisible();
  await app.expectCart({ [EGGS]: 2 });
});

test('"tira o leite" removes the one line that matches, and otherwise says why not', async ({ app }) => {
  await app.add(MILK, SKIMMED, BUTTER);
  await app.type('tira o leite');
  await expect(app.alert('Several in the cart match')).toBeVisible();
  await app.type('tira o milho');
  await expect(app.alert('Nothing in the cart matches “milho”')).toBeVisible();
  await app.type('já não quero o leite magro');
  await expect(app.alert(`${SKIMMED} removed`)).toBeVisible();

  await app.expectCart({ [MILK]: 1, [BUTTER]: 1 });
});

test('a removal and a request in one breath both happen, with one undo', async ({ app }) => {
  await app.add(MILK);
  await app.type('tira o leite e põe ovos');
  await expect(app.alert(`${EGGS} added`)).toContainText(`${MILK} removed`);
  await app.expectCart({ [EGGS]: 1 });

  await app.tap('Undo');
  await app.expectCart({ [MILK]: 1 });
});

test('a qualifier asks the last term again in place of its answer, and a position picks a card', async ({ app }) => {
  await app.type('2 leites');
  await expect(app.alert(`2 × ${MILK} added`)).toBeVisible();
  await app.type('sem lactose');
  const second = await app
    .cards('2 × leites sem lactose')
    .nth(1)
    .getByText(/^Leite/)
    .innerText();
  await app.tap('Type a product');
  await app.type('o segundo');

  await expect(app.button(`Swap ${second}`)).toBeVisible();
  await app.expectCart({ [second]: 2 });
});

test('"cancela" after a term takes back that term, and not the product added before it', async ({ app }) => {
  await app.add(BREAD);
  await app.type('leite mais manteiga');
  await app.tap('Type a product');
  await app.type('arroz');
  await expect(app.text('3 to choose')).toBeVisible();
  await app.type('cancela');
  await expect(app.text('2 to choose')).toBeVisible();
  await app.type('os habituais');

  await expect(app.alert('2 products added')).toBeVisible();
  await app.expectCart({ [BREAD]: 1, [MILK]: 1, [BUTTER]: 1 });
});

test('follow-ups work offline, reach back a minute, and need their cards on screen', async ({ app }) => {
  await app.add(MILK);
  await app.goOffline();
  await app.type('mais um');
  await expect(app.alert(`Now 2 × ${MILK}`)).toBeVisible();
  await app.type('sem lactose');
  await expect(app.alert("You're offline.")).toBeVisible();
  await app.type('o primeiro');
  await expect(app.alert('No card on screen')).toBeVisible();
  await app.page.clock.setFixedTime(Date.now() + 61_000);
  await app.type('anular');
  await expect(app.alert('nothing from the last minute')).toBeVisible();

  await expect(app.button(/to choose/)).toBeHidden();
  await app.expectCart({ [MILK]: 2 });
});

base('the usual quantity is offered on the toast, on the row and for all rows', async ({ app, stack }) => {
  await app.signIn(
    stack.newCustomer(...[MILK, BUTTER, EGGS, BREAD].map((name) => inSixes(bought(stack.product(name), 8)))).email,
  );
  await app.type('leite');
  await app.tap('Take 6, as usual');
  await app.type('manteiga mais ovos mais pão');
  await app.tap('Add my 3 usual products');
  await app.button('Take 6, as usual').first().click();
  await app.tap('Take the usual quantities');

  await app.expectCart({ [MILK]: 6, [BUTTER]: 6, [EGGS]: 6, [BREAD]: 6 });
});
