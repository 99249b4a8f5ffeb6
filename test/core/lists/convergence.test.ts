import * as fc from 'fast-check';
import { hasUnsynced, liveLists, nameProblem } from '@/core/lists/device/read';
import { ITEM_FIELDS, listSchema } from '@/core/lists/schema';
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
  reword: (phone, { item, words, listId }) => phone.reword(item, words, listId),
  move: (phone, { item, number, listId }) => phone.move(item, number, listId),
  remove: (phone, { item, listId }) => phone.remove(item, listId),
  bringBack: (phone) =>
    Object.values(phone.lists)
      .filter((list) => list.isDeletedElsewhere)
      .forEach(phone.adopt),
  /** A restart, or with another phone's data and clock a copy of that phone. */
  launch: (phone, { source }) => {
    phone.underWay = null;
    phone.skew = source.skew;
    phone.launch(source.lists);
  },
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
  words: fc.constantFrom('leite', 'ovo', 'mel'),
  source: fc.nat(2),
  number: fc.nat(3),
  skew: skews,
  delay: fc.constantFrom(0, 50, 10_000),
});

async function phonesWith(account, clocks) {
  const phones = clocks.map((skew) => account.phone(skew));
  phones[0].create('Semana');
  phones[0].add(['leite', 'pão', 'ovos']);
  await syncAll(...phones);
  return phones;
}

test('any edits on three phones and their copies, synced in any order, end in the same lists', async () => {
  const steps = fc.array(step, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(fc.tuple(skews, skews, skews), steps, async (clocks, story) => {
    const account = new Account();
    const phones = await phonesWith(account, clocks);

    for (const [index, each] of story.entries()) {
      const phone = phones[each.phone];
      const listId = liveLists(phone.lists)[each.list]?.id ?? 'week';
      account.delay = each.delay;
      await actions[each.action](phone, { ...each, listId, newId: `list${index}`, source: phones[each.source] });
      for (const list of Object.values(phone.lists)) listSchema.parse(list);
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

test('whatever the clocks, the syncs, the lost replies and the copies, the last edit to each field stands', async () => {
  const kinds = fc.constantFrom('tick', 'recount', 'reword', 'move', 'send', 'sync', 'launch');
  const steps = fc.array(fc.tuple(kinds, step), { maxLength: 40, size: 'max' });
  const fieldsOn = (phone) =>
    new Map(phone.items().flatMap((item) => ITEM_FIELDS.map((field) => [`${item.id} ${field}`, item[field]])));
  const property = fc.asyncProperty(fc.tuple(skews, skews, skews), steps, async (clocks, story) => {
    const phones = await phonesWith(new Account(), clocks);
    const last = fieldsOn(phones[0]);
    for (const [index, [action, each]] of story.entries()) {
      const phone = phones[each.phone];
      // Copying another phone over this one would lose the edits that only this one holds.
      if (action === 'launch' && each.source !== each.phone) await phone.sync();
      const before = fieldsOn(phone);
      const item = phone.items()[each.source].name;
      await actions[action](phone, { ...each, item, words: `artigo ${index}`, source: phones[each.source] });
      if (action === 'sync' || action === 'launch') continue;
      for (const [field, value] of fieldsOn(phone)) if (value !== before.get(field)) last.set(field, value);
    }

    await syncAll(...phones);
    expect(fieldsOn(phones[0])).toEqual(last);
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});

test('an item is on the list if it was used after it was last removed', async () => {
  const kinds = fc.constantFrom('add', 'tick', 'recount', 'remove', 'move', 'send', 'sync');
  const steps = fc.array(fc.tuple(kinds, step), { maxLength: 40, size: 'max' });
  const stateOf = (phone, name) => `${phone.item(name)?.quantity} ${phone.item(name)?.checked}`;
  const property = fc.asyncProperty(fc.tuple(skews, skews, skews), steps, async (clocks, story) => {
    const phones = await phonesWith(new Account(), clocks);
    const isListed = new Map();
    for (const [action, each] of story) {
      const phone = phones[each.phone];
      // Removing an item that the server never confirmed only takes back this phone's addition.
      if (action === 'remove' && phone.lists.week.edits.some(({ kind }) => kind === 'addition')) await phone.sync();
      const before = stateOf(phone, each.item);
      await actions[action](phone, each);
      if (action === 'sync' || stateOf(phone, each.item) === before) continue;
      isListed.set(each.item, phone.names().includes(each.item));
    }

    await syncAll(...phones);
    for (const [name, expected] of isListed) expect(phones[0].names().includes(name)).toBe(expected);
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});
