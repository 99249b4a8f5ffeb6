import { hasUnsynced, syncProblem } from '@/core/lists/read';
import { LISTS_PER_CALL, MAX_LIST_ITEMS, MAX_LISTS, syncReplySchema } from '@/core/lists/schema';
import { syncRequest } from '@/core/lists/sync';
import { listsRef, userRef } from '@/functions/src/firestore';
import { numbered, Phone, syncAll } from '@/test/core/lists/phone';
import { expect, freshEmail, test as base } from '@/test/support/stack';

const test = base.extend({
  async shopper({ stack }, provide) {
    const { id, token } = await stack.signIn(freshEmail());
    const call = async (request) => syncReplySchema.parse(await stack.call('syncLists', request, token));
    const [ana, rui] = [new Phone(call, Date.now), new Phone(call, Date.now)];
    ana.create('Semana');
    await provide({ id, call, ana, rui });
  },
});

const entryOf = ({ sku, name }) => ({ sku, name, quantity: 1 });

test('a second phone gets the list and its products, and another shopper gets nothing', async ({ stack, shopper }) => {
  const { id, ana, rui } = shopper;
  const [product] = stack.shop.products;
  ana.add([entryOf(product), 'velas 1/2 🎂', '__proto__']);
  await ana.sync();
  const [{ reply }] = await rui.sync();
  expect(rui.items()).toEqual(ana.items());
  expect(reply.products).toEqual([product]);
  expect((await listsRef(id).doc('week').get()).data()).toMatchObject({ format: 1, name: 'Semana' });
  expect((await rui.send()).reply).toMatchObject({ lists: [], products: [], more: false });

  const { token } = await stack.signIn(freshEmail());
  expect((await stack.call('syncLists', syncRequest(ana.lists, Date.now()), token)).lists).toEqual([]);
});

test("opening an unchanged list brings today's prices and what the shop dropped", async ({ stack, shopper }) => {
  const { ana } = shopper;
  const [repriced, dropped, ...others] = stack.shop.products;
  ana.add([repriced, dropped].map(entryOf));
  await ana.sync();
  await stack.replaceCatalogue([{ ...repriced, price: 77.7 }, ...others]);
  const { reply } = await ana.send('week');
  expect(reply).toMatchObject({ lists: [], products: [{ price: 77.7 }], droppedSkus: [dropped.sku] });
});

test('with no catalogue, lists sync and no product is reported dropped', async ({ stack, shopper: { ana } }) => {
  await stack.db.doc('catalogue/current').delete();
  ana.add([entryOf(stack.shop.products[0])]);
  const [{ reply }] = await ana.sync();
  expect(reply).toMatchObject({ lists: [{ name: 'Semana' }], products: [], droppedSkus: [] });
});

test('two phones that sync at the same moment lose no item and share no name', async ({ shopper: { ana, rui } }) => {
  await syncAll(ana, rui);
  ana.add(['sal']);
  rui.add(['mel']);
  ana.create('Festa', 'hers');
  rui.create('Festa', 'his');
  await Promise.all([ana.sync(), rui.sync()]);
  await ana.sync();
  expect(ana.names()).toEqual(['mel', 'sal']);
  expect(ana.listNames().sort()).toEqual(['Festa', 'Festa (2)', 'Semana']);
});

test('a deleted list keeps no items, and a retry of its creation does not bring it back', async ({ shopper }) => {
  const { id, ana, rui } = shopper;
  ana.add(['sal']);
  await ana.send();
  await rui.sync();
  rui.delete();
  await syncAll(rui, ana);
  expect([ana.lists, rui.lists]).toEqual([{}, {}]);
  expect((await listsRef(id).doc('week').get()).data()).toMatchObject({ deleted: true, items: [] });
});

test('malformed documents block no other list, and an edit mends one', async ({ shopper: { id, ana, rui } }) => {
  const broken = numbered('broken', LISTS_PER_CALL + 1);
  for (const listId of broken) ana.create(listId, listId);
  ana.add(['sal'], 'broken0');
  await ana.sync();
  const lists = listsRef(id);
  for (const listId of broken) await lists.doc(listId).update({ items: [7, { name: null }], revision: 1 });
  await lists.doc('bare').set({ deleted: false });

  await syncAll(ana, rui);
  expect(rui.listNames()).toEqual(['Semana']);
  ana.add(['mel'], 'broken0');
  await syncAll(ana, rui);
  expect(rui.names('broken0')).toEqual(['sal', 'mel']);
});

test('one list too many is refused with its reason, and the rest of the call stands', async ({ shopper }) => {
  const { id, ana, rui } = shopper;
  for (const listId of numbered('list', MAX_LISTS - 2)) ana.create(listId, listId);
  await ana.sync();
  rui.create('Cabe', 'fits');
  rui.create('Não cabe', 'over');
  await rui.sync();
  expect([rui.lists.fits, rui.lists.over].map(syncProblem)).toEqual([null, 'too-many-lists']);
  expect(await listsRef(id).listDocuments()).toHaveLength(MAX_LISTS);
});

test('a whole batch of full lists with the longest names is stored', async ({ shopper: { ana, rui } }) => {
  const names = numbered('', MAX_LIST_ITEMS).map((number) => number + '🍎'.repeat(200));
  await ana.sync();
  for (const listId of numbered('list', LISTS_PER_CALL)) {
    ana.create(listId, listId);
    ana.add(names, listId);
  }
  await syncAll(ana, rui);
  expect(hasUnsynced(ana.lists)).toBe(false);
  expect(rui.items('list4')).toHaveLength(MAX_LIST_ITEMS);
});

test('a guest, a bad request and a deleted account are refused, and store nothing', async ({ stack, shopper }) => {
  const { id, call, ana } = shopper;
  ana.add(['sal']);
  const request = syncRequest(ana.lists, Date.now());
  await expect(stack.call('syncLists', request)).rejects.toThrow('sign-in-required');

  const [copy] = request.changed;
  for (const changed of [
    [copy, copy],
    [{ ...copy, id: 'a/b' }],
    [{ ...copy, name: ' ' }],
    [{ ...copy, name: 'a'.repeat(41) }],
    [{ ...copy, items: [{ ...copy.items[0], quantity: 100 }] }],
  ]) {
    await expect(call({ ...request, changed })).rejects.toThrow('invalid-request');
  }

  await userRef(id).delete();
  await expect(call(request)).rejects.toThrow('account-deleted');
  expect(await listsRef(id).listDocuments()).toEqual([]);
});
