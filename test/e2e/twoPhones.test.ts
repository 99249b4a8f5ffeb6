import { BREAD, BUTTER, expect, MILK, test as base, type App } from '@/test/e2e/shopping';

/** Reconnects, and waits until the phone has sent its edits and holds the server's lists. */
async function sync(...phones: App[]) {
  for (const phone of phones) {
    await phone.goOffline();
    await expect(phone.text("You're offline")).toBeVisible();
    await Promise.all([phone.page.waitForResponse('**/syncLists').then((reply) => reply.finished()), phone.goOnline()]);
    await expect.poll(phone.saved).not.toContain('edits\\":[{');
  }
}

/** Two phones on one account, both offline and showing the same list of milk, butter and bread. */
const test = base.extend<{ phones: [App, App] }>({
  async phones({ app, customer, anotherPhone }, provide) {
    await app.createList('Semana');
    await app.add(MILK, BUTTER, BREAD);
    await sync(app);
    const other = await anotherPhone();
    await other.signIn(customer.email);
    await other.openList('Semana');
    await other.expectItems(MILK, BUTTER, BREAD);
    await Promise.all([app.goOffline(), other.goOffline()]);
    await provide([app, other]);
  },
});

async function choose(phone: App, name: string, option: 'Move up' | 'Remove') {
  await phone.tap(`Move or change ${name}`);
  await phone.confirm(option);
  if (option === 'Move up') await phone.confirm('Done');
}

test('a deleted item does not come back, even if the other phone moved it', async ({ phones: [a, b] }) => {
  await choose(a, BUTTER, 'Remove');
  await choose(b, BUTTER, 'Move up');
  await sync(a, b, a);

  for (const phone of [a, b]) await phone.expectItems(MILK, BREAD);
});

test('ticks made offline on both phones survive', async ({ phones: [a, b] }) => {
  await a.item(BREAD).click();
  await b.item(MILK).click();
  await choose(b, BREAD, 'Move up');
  await sync(a, b, a);

  for (const phone of [a, b]) {
    await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveText([/Leite/, /Pão/]);
  }
});

test('a quantity raised on one phone and a tick on the other both stand, with no tap to fetch them', async ({
  phones: [a, b],
}) => {
  await a.tap(`Move or change ${MILK}`);
  await a.confirm(`One more ${MILK}`);
  await a.confirm('Done');
  await b.item(MILK).click();
  await sync(a, b);

  for (const phone of [a, b]) {
    await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveText(/Leite.*2×/, { timeout: 10_000 });
  }
});

test('a reorder does not snap back', async ({ phones: [a, b] }) => {
  await a.drag(a.button(`Move or change ${MILK}`), 0, 130);
  await a.expectItems(BUTTER, BREAD, MILK);
  await b.item(MILK).click();
  await sync(a, b, a);

  for (const phone of [a, b]) {
    await expect(phone.item(MILK)).toBeChecked();
    await phone.expectItems(BUTTER, BREAD, MILK);
  }
});

test('an edit made while a sync is under way is kept', async ({ phones: [a, b] }) => {
  await a.item(MILK).click();
  await a.page.route(
    '**/syncLists',
    async (route) => {
      const response = await route.fetch();
      await a.item(MILK).click();
      await a.item(BREAD).click();
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await sync(a, b);

  for (const phone of [a, b]) await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveText([/Pão/]);
});

test('an old deletion does not remove an item added again later', async ({ phones: [a, b] }) => {
  await choose(a, MILK, 'Remove');
  await sync(b);
  await choose(b, MILK, 'Remove');
  await b.add(`2 ${MILK}`);
  await sync(b, a, b);

  for (const phone of [a, b]) await phone.expectItems(BUTTER, BREAD, `${MILK}.*2×`);
});

test('a phone whose clock is ahead does not always win', async ({ phones: [a, b] }) => {
  await a.page.clock.setSystemTime(Date.now() + 365 * 86_400_000);
  await a.item(MILK).click();
  await choose(b, MILK, 'Remove');
  await sync(b, a, b);

  for (const phone of [a, b]) await phone.expectItems(BUTTER, BREAD);
});

test('two lists made offline under one name both survive', async ({ phones: [a, b] }) => {
  await a.createList('Festa');
  await b.createList('festa');
  await sync(a, b, a);

  for (const phone of [a, b]) {
    await phone.open('Lists');
    await expect(phone.text(/^festa/i)).toHaveText(['Festa', 'festa (2)']);
  }
});
