import { hasUnsynced, syncProblem } from '@/core/lists/device/read';
import { syncRequest } from '@/core/lists/device/sync';
import { LISTS_PER_CALL, MAX_LIST_ITEMS, MAX_LISTS, syncReplySchema } from '@/core/lists/schema';
import { listsRef, userRef } from '@/functions/src/firestore';
import format1 from '@/test/core/lists/format1.json';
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

const unitOf = ({ sku, name }) => ({ sku, name, quantity: 1 });

test('a second phone gets the list and its products, and another shopper gets nothing', async ({ stack, shopper }) => {
  const { id, ana, rui } = shopper;
  const [product] = stack.shop.products;
  ana.add([unitOf(product), 'velas 1/2 🎂', '__proto__']);
  await ana.sync();
  await rui.sync();
  expect(rui.items()).toEqual(ana.items());
  expect((await rui.send([product.sku])).reply.products).toEqual([product]);
  expect((await listsRef(id).doc('week').get()).data()).toMatchObject({ format: 2, name: 'Semana' });
  expect((await rui.send()).reply).toMatchObject({ lists: [], products: [], more: false });

  const { token } = await stack.signIn(freshEmail());
  expect((await stack.call('syncLists', syncRequest(ana.lists, 0, Date.now()), token)).lists).toEqual([]);
});

test("opening an unchanged list brings today's prices and what the shop dropped", async ({ stack, shopper }) => {
  const { ana } = shopper;
  const [repriced, dropped, ...others] = stack.shop.products;
  ana.add([repriced, dropped].map(unitOf));
  await ana.sync();
  await stack.replaceCatalogue([{ ...repriced, price: 77.7 }, ...others]);
  const { reply } = await ana.send([repriced.sku, dropped.sku]);
  expect(reply).toMatchObject({ lists: [], products: [{ price: 77.7 }], droppedSkus: [dropped.sku] });
});

test('with no catalogue, lists sync and no product is reported dropped', async ({ stack, shopper: { ana } }) => {
  await stack.db.doc('catalogue/current').delete();
  const { reply } = await ana.send([stack.shop.products[0].sku]);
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

test('phones that edit different lists at the same moment each hear of the other', async ({ shopper }) => {
  const { ana, rui } = shopper;
  ana.create('Festa', 'party');
  await syncAll(ana, rui);
  for (const name of numbered('artigo', 3)) {
    ana.add([name]);
    rui.add([name], 'party');
    await Promise.all([ana.sync(), rui.sync()]);
    await syncAll(ana, rui);
    expect([ana.names('party'), rui.names()]).toEqual([rui.names('party'), ana.names()]);
  }
});

test('half an emoji and odd SKUs are stored, and block no list', async ({ shopper: { call, ana, rui } }) => {
  const skus = ['__proto__', '41043\r'];
  ana.add(skus.map((sku) => unitOf({ sku, name: 'Manteiga' })));
  const request = syncRequest(ana.lists, 0, Date.now());
  const reply = await call({ ...request, skus, changed: [{ ...request.changed[0], name: 'Festa \ud83c' }] });
  expect(reply.droppedSkus).toEqual(skus);
  await rui.sync();
  expect(rui.listNames()).toEqual(['Festa �']);
  expect(rui.items().map(({ sku }) => sku)).toEqual(skus);
});

test("the first release's documents open, and an edit stores one in the present format", async ({ shopper }) => {
  const { id, rui } = shopper;
  for (const list of Object.values(format1.server)) await listsRef(id).doc(list.id).set(list);
  await rui.sync();
  expect(rui.listNames()).toEqual(['Semana', 'Praia']);
  rui.tick('pão');
  await rui.sync();
  const items = format1.server.week.items.map(({ name, quantity }) => ({ name, quantity, checked: name === 'pão' }));
  expect((await listsRef(id).doc('week').get()).data()).toMatchObject({ format: 2, items });
});

test('a deleted list keeps no items, and a retry of its creation does not bring it back', async ({ shopper }) => {
  const { id, ana, rui } = shopper;
  ana.add(['sal']);
  await ana.send();
  await rui.sync();
  rui.delete();
  await syncAll(rui, ana);
  expect([ana.listNames(), rui.listNames()]).toEqual([[], []]);
  expect((await listsRef(id).doc('week').get()).data()).toMatchObject({ deleted: true, items: [] });
});

test('malformed documents block no other list, and an edit mends one', async ({ shopper: { id, ana, rui } }) => {
  const broken = numbered('broken', LISTS_PER_CALL + 1);
  for (const listId of broken) ana.create(listId, listId);
  ana.add(['sal'], 'broken0');
  await ana.sync();
  const lists = listsRef(id);
  for (const listId of broken) await lists.doc(listId).update({ items: [7, { name: null }], revision: 1 });
  await lists.doc('bare').set({ revision: 1 });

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
  const request = syncRequest(ana.lists, 0, Date.now());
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
