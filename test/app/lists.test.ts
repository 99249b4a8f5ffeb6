import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@/core/durations';
import { t } from '@/src/i18n';
import { changeList } from '@/src/services/lists';
import { currentCart } from '@/src/stores/cart';
import { listedProduct } from '@/src/stores/products';
import { disk } from '@/test/app/fakes/disk';
import { BUTTER, MILK, server } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import format1 from '@/test/app/format1.json';
import { button, enter, happen, heading, openApp, restartApp, tap, text, wait } from '@/test/app/phone';
import { createList, goBack, openAsGuest, openAsShopper, openTab } from '@/test/app/shopper';

const syncs = () => server.callsOf('syncLists');
const row = (name) => screen.queryByRole('checkbox', { name: new RegExp(name) });
const UNSYNCED = /só neste telemóvel/;

describe('with a list open, and another phone', () => {
  let other, listId;

  beforeEach(async () => {
    await openAsShopper();
    await createList('Semana');
    await enter(t('list.field'), 'leite');
    await enter(t('list.field'), 'manteiga');
    await wait(1000);
    other = server.lists.phone();
    await other.sync();
    [listId] = Object.keys(other.lists);
  });

  async function elsewhere(edit) {
    edit();
    await other.sync();
    await wait(5000);
  }

  test('its edits arrive by themselves, until the list is left or the app put away', async () => {
    await elsewhere(() => other.tick(MILK.name, true, listId));
    expect(row(MILK.name)).toBeChecked();

    for (const leave of [
      () => happen(() => system.setAppState('background')),
      () => goBack().then(() => openTab('Home')),
    ]) {
      await leave();
      const before = syncs().length;
      await wait(60_000);
      expect(syncs().length - before).toBeLessThanOrEqual(1);
      await happen(() => system.setAppState('active'));
    }
  });

  test('"Add all to cart" leaves out what it ticked a moment ago', async () => {
    other.tick(MILK.name, true, listId);
    await other.sync();
    await tap(t('list.addAll'));
    expect(currentCart().lines.map(({ sku }) => sku)).toEqual([BUTTER.sku]);
  });

  test('a product that it adds is looked up, and never in a call that carries an edit', async () => {
    await elsewhere(() => other.add([{ sku: 'rice', name: 'Arroz', quantity: 1 }], listId));
    await tap(/Arroz/, 'checkbox');
    await wait(10_000);
    const lookUps = syncs().filter(({ skus }) => skus.length > 0);
    expect(lookUps[0].skus).toEqual(['rice']);
    expect(lookUps.flatMap(({ changed }) => changed)).toEqual([]);
  });

  test("an item's sheet closes when it removes the item, and stays closed when the item is back", async () => {
    const milk = other.item(MILK.name, listId);
    await tap(t('list.reorder', MILK));
    await elsewhere(() => other.remove(MILK.name, listId));
    await elsewhere(() => other.restore(milk, listId));
    expect(row(MILK.name)).toBeOnTheScreen();
    expect(button(t('list.up'))).toBeNull();
  });

  test('its deletion ends a renaming, is told of also after a restart, and can be taken back', async () => {
    const deleted = t('lists.deletedElsewhere', { name: 'Semana' });
    await tap(t('lists.options', { name: 'Semana' }));
    await tap(t('lists.rename'));
    await elsewhere(() => other.delete(listId));
    expect(heading(deleted)).toBeOnTheScreen();
    expect(button(t('common.save'))).toBeNull();

    await restartApp();
    await openTab('Lists');
    expect(text(deleted)).toBeOnTheScreen();
    await tap(t('lists.restore'));
    await wait(1000);
    await other.sync();
    expect(other.names(listId)).toEqual([MILK.name, BUTTER.name]);
  });

  test('a list that it deleted leaves the phone once the shopper has been told', async () => {
    await goBack();
    await elsewhere(() => other.delete(listId));
    expect(button(t('lists.restore'))).toBeOnTheScreen();
    await openTab('Home');
    expect([...disk.entries.keys()].filter((key) => /\/(lists|products)\//.test(key))).toEqual([]);
  });

  test('with the server down an edit is shown as unsynced, until the server is back', async () => {
    server.isHung = true;
    await tap(new RegExp(MILK.name), 'checkbox');
    await wait(16_000);
    expect(text(UNSYNCED)).toBeOnTheScreen();

    await goBack();
    await openTab('Home');
    await wait(HOUR_MS);
    const tries = syncs().length;
    await wait(HOUR_MS);
    expect(syncs()).toHaveLength(tries);

    server.isHung = false;
    await openTab('Lists');
    expect(text(UNSYNCED)).toBeNull();
    await other.sync();
    expect(other.item(MILK.name, listId).checked).toBe(true);
  });

  test('a fault that would only happen again is logged and shown, and waits for Retry', async () => {
    console.error.mockImplementationOnce(() => {});
    const answer = jest.spyOn(server.lists, 'call').mockResolvedValue({});
    await tap(new RegExp(MILK.name), 'checkbox');
    await wait(60_000);
    expect([answer, console.error].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
    answer.mockRestore();
    await tap(t('common.retry'));
    expect(text(UNSYNCED)).toBeNull();
  });
});

test('products with any SKU survive a restart on a list, and reach the cart', async () => {
  const skus = ['__proto__', 'constructor', '41043\r'];
  await openAsGuest();
  await createList('Semana');
  const listId = [...disk.entries.keys()].find((key) => key.startsWith('guest/lists/')).split('/')[2];
  await happen(() => changeList(listId, { add: skus.map((sku) => ({ product: { ...MILK, sku }, quantity: 1 })) }));
  await restartApp();
  await openTab('Lists');
  await tap('Semana');
  await tap(t('list.addAll'));
  await restartApp();
  expect(currentCart().lines.map(({ product }) => product.sku)).toEqual(skus);
  expect(text(t('storage.damaged'))).toBeNull();
  expect(listedProduct('toString')).toBeUndefined();
});

test('a migrated list is stored in the present format, for the next launch', async () => {
  for (const [key, value] of Object.entries(format1)) disk.entries.set(key, JSON.stringify(value));
  system.isConnected = false;
  await openApp();
  const [, stored] = [...disk.entries].find(([key]) => key.startsWith('ana/lists/'));
  expect(JSON.parse(stored)).toMatchObject({ format: 2, data: { name: 'Semana', edits: [{ kind: 'addition' }] } });
});
