import * as fc from 'fast-check';
import { hasUnsynced, liveLists, nameProblem } from '@/core/lists/read';
import { deviceListSchema, listSchema } from '@/core/lists/schema';
import { Account, YEAR } from '@/test/core/lists/account';
import { syncAll, text } from '@/test/core/lists/phone';

const skews = fc.constantFrom(0, 5000, -5000, YEAR, -YEAR);

/** A phone has at most one call under way, and starting another loses its reply. */
const actions = {
  create: (phone, { name, newId }) => nameProblem(name, phone.lists) ?? phone.create(name, newId),
  rename: (phone, { name, listId }) => nameProblem(name, phone.lists, listId) ?? phone.rename(name, listId),
  delete: (phone, { listId }) => phone.delete(listId),
  add: (phone, { item, number, listId }) => phone.add([text(item, number + 1)], listId),
  addAndUndo: (phone, { item, listId }) => phone.undo(phone.add([item], listId), listId),
  tick: (phone, { item, number, listId }) => phone.tick(item, number > 0, listId),
  recount: (phone, { item, number, listId }) => phone.recount(item, number, listId),
  move: (phone, { item, number, listId }) => phone.move(item, number, listId),
  remove: (phone, { item, listId }) => phone.remove(item, listId),
  setClock: (phone, { skew }) => (phone.skew = skew),
  send: async (phone) => (phone.underWay = await phone.send()),
  receive: (phone) => {
    phone.underWay?.receive();
    phone.underWay = null;
  },
  sync: (phone) => {
    phone.underWay = null;
    return phone.sync();
  },
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(actions)),
  phone: fc.nat(2),
  list: fc.nat(1),
  name: fc.constantFrom('Semana', 'SEMANA', 'Semana (2)', 'Festa'),
  item: fc.constantFrom('leite', 'pão', 'ovos', 'sal'),
  number: fc.nat(3),
  skew: skews,
  delay: fc.constantFrom(0, 50, 10_000),
});

test('any edits on three phones, synced in any order and any number of times, end in the same lists', async () => {
  const steps = fc.array(step, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(fc.tuple(skews, skews, skews), steps, async (clocks, story) => {
    const account = new Account();
    const phones = clocks.map((skew) => account.phone(skew));
    phones[0].create('Semana');
    phones[0].add(['leite', 'pão', 'ovos']);
    await syncAll(...phones);

    for (const [index, each] of story.entries()) {
      const phone = phones[each.phone];
      const listId = liveLists(phone.lists)[each.list]?.id ?? 'week';
      account.delay = each.delay;
      await actions[each.action](phone, { ...each, listId, newId: `list${index}` });
      for (const list of Object.values(phone.lists)) deviceListSchema.parse(list);
    }

    const newcomer = account.phone();
    await syncAll(...phones, newcomer);
    const shown = (phone) => liveLists(phone.lists).map((list) => listSchema.parse(list));
    for (const phone of phones) {
      expect(shown(phone)).toEqual(shown(newcomer));
      expect(hasUnsynced(phone.lists)).toBe(false);
    }
    for (const { id, name } of shown(newcomer)) expect(nameProblem(name, newcomer.lists, id)).toBeNull();
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});

test('whatever the clocks, the order of syncs and the replies lost, the last edit to each item stands', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('add', 'tick', 'recount', 'remove', 'move', 'send', 'sync'), step), {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.asyncProperty(fc.tuple(skews, skews, skews), steps, async (clocks, story) => {
    const account = new Account();
    const phones = clocks.map((skew) => account.phone(skew));
    phones[0].create('Semana');
    await syncAll(...phones);
    const stateOf = (phone, name) => `${phone.item(name)?.quantity} ${phone.item(name)?.checked}`;

    const last = new Map();
    for (const [action, each] of story) {
      const phone = phones[each.phone];
      // Removing an item that the server never confirmed only takes back this phone's addition.
      if (action === 'remove' && phone.lists.week.edits.some(({ isNew }) => isNew)) await phone.sync();
      const before = stateOf(phone, each.item);
      await actions[action](phone, each);
      const after = stateOf(phone, each.item);
      if (action !== 'sync' && after !== before) last.set(each.item, after);
    }

    await syncAll(...phones);
    for (const [name, state] of last) expect(stateOf(phones[0], name)).toBe(state);
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});
