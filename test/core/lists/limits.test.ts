import { hasUnsynced, syncProblem } from '@/core/lists/device/read';
import { deviceListSchema } from '@/core/lists/device/saved';
import {
  LISTS_PER_CALL,
  MAX_ITEM_ID,
  MAX_ITEM_NAME,
  MAX_LIST_ITEMS,
  MAX_LISTS,
  MAX_REMOVALS,
} from '@/core/lists/schema';
import { MAX_WATERMARKS, storedListSchema } from '@/core/lists/server/stored';
import { sharedList } from '@/test/core/lists/account';
import { numbered, syncAll } from '@/test/core/lists/phone';

const idsOf = (lists) => lists.map(({ id }) => id);
let account, ana, rui;

beforeEach(async () => {
  ({ account, ana, rui } = await sharedList());
});

describe('what travels', () => {
  test('is only the changed lists, each way', async () => {
    ana.create('Festa', 'party');
    const [sent] = await ana.sync();
    const [fetched] = await rui.sync();
    const [idle] = await rui.sync();
    expect([sent, fetched, idle].map(({ request }) => idsOf(request.changed))).toEqual([['party'], [], []]);
    expect([sent, fetched, idle].map(({ reply }) => idsOf(reply.lists))).toEqual([['party'], ['party'], []]);
  });

  test('is under 2 kB for a tick on a full list among 50, and no other list is read', async () => {
    ana.add(numbered('artigo ', MAX_LIST_ITEMS));
    for (const id of numbered('list', 49)) ana.create(id, id);
    await syncAll(ana, rui);
    ana.tick('leite');
    for (const [phone, reads] of [
      [ana, 1],
      [rui, 2],
      [rui, 0],
    ]) {
      account.reads = 0;
      const [{ request, reply }, ...further] = await phone.sync();
      expect([account.reads, further]).toEqual([reads, []]);
      for (const message of [request, reply]) expect(JSON.stringify(message).length).toBeLessThan(2000);
    }
    expect(rui.items()).toEqual(ana.items());
  });

  test('includes, at the next launch, a list that the phone has lost', async () => {
    ana.launch({});
    await ana.sync();
    expect(ana.items()).toEqual(rui.items());
  });

  test('goes in batches until all has arrived', async () => {
    for (const id of numbered('list', 2 * LISTS_PER_CALL + 1)) ana.create(id, id);
    const batches = [LISTS_PER_CALL, LISTS_PER_CALL, 1];
    expect((await ana.sync()).map(({ request }) => request.changed.length)).toEqual(batches);
    expect((await rui.sync()).map(({ reply }) => reply.lists.length)).toEqual(batches);
    expect(rui.listNames()).toEqual(ana.listNames());
  });

  test('starts with deletions, whose names other lists may need', async () => {
    const ids = numbered('list', LISTS_PER_CALL);
    for (const id of ids) ana.create(id, id);
    ana.create('Festa', 'last');
    await ana.sync();
    for (const id of ids) ana.add(['sal'], id);
    ana.delete('last');
    ana.rename('Festa', 'list0');
    await ana.sync();
    expect(ana.lists.list0.name).toBe('Festa');
  });
});

describe('a refused list', () => {
  test('past the last place stays on its phone, blocks nothing, and syncs once there is room', async () => {
    for (const id of numbered('hers', MAX_LISTS - 1)) ana.create(id, id);
    for (const id of numbered('his', LISTS_PER_CALL + 1)) rui.create(id, id);
    rui.add(['sal'], 'his0');
    await syncAll(ana, rui);
    expect(syncProblem(rui.lists.his0)).toBe('too-many-lists');

    rui.tick('leite');
    await syncAll(rui, ana);
    expect(ana.ticked()).toEqual(['leite']);
    expect(hasUnsynced(rui.lists)).toBe(true);

    rui.delete();
    await syncAll(rui, ana);
    expect(syncProblem(rui.lists.his0)).toBeNull();
    expect(ana.names('his0')).toEqual(['sal']);
    expect(ana.listNames()).toHaveLength(MAX_LISTS);
  });

  test("with too many items shows both phones' items until some are removed", async () => {
    ana.add(numbered('item', MAX_LIST_ITEMS - 3));
    rui.add(['sal', 'mel']);
    rui.create('Festa', 'party');
    await syncAll(ana, rui);
    expect(ana.listNames()).toEqual(['Semana', 'Festa']);
    expect(deviceListSchema.parse(rui.lists.week).items).toHaveLength(MAX_LIST_ITEMS + 2);

    rui.remove('item0');
    await rui.sync();
    expect(syncProblem(rui.lists.week)).toBe('too-many-items');
    ana.remove('item1');
    await syncAll(ana, rui);
    expect(syncProblem(rui.lists.week)).toBeNull();
    expect(ana.names()).toEqual(expect.arrayContaining(['sal', 'mel']));
    expect(ana.items()).toHaveLength(MAX_LIST_ITEMS);
  });

  test('shows no reason if an edit made during the call has cured it', async () => {
    ana.add(numbered('item', MAX_LIST_ITEMS - 3));
    await ana.sync();
    rui.add(['sal']);
    const { reply, receive } = await rui.send();
    rui.remove('leite');
    receive();
    expect(reply.refused).toEqual([{ id: 'week', reason: 'too-many-items' }]);
    expect(syncProblem(rui.lists.week)).toBeNull();
  });
});

describe('remembered removals', () => {
  test('are bounded and take no room from items, and a forgotten one still holds', async () => {
    rui.tick('leite');
    rui.add(['sal']);
    ana.remove('leite');
    ana.remove('pão');
    for (const round of ['a', 'b']) {
      const addition = ana.add(numbered(round, MAX_LIST_ITEMS - 1));
      await ana.sync();
      expect(account.documents.get('week').items).toHaveLength(MAX_LIST_ITEMS);
      ana.undo(addition);
      await ana.sync();
    }
    const { removals } = account.documents.get('week');
    expect(removals).toHaveLength(MAX_REMOVALS);
    expect(idsOf(removals)).not.toContain('text:leite');
    await syncAll(rui, ana);
    expect(ana.names()).toEqual(['ovos', 'sal']);
  });

  test('are bounded on a phone that stays offline, which still removes what the server holds', async () => {
    ana.remove('leite');
    for (const round of ['a', 'b', 'c']) ana.undo(ana.add(numbered(round, 400)));
    const [{ request }] = await ana.sync();
    expect(request.changed[0].edits).toHaveLength(2 * MAX_REMOVALS + 1);
    expect(ana.names()).toEqual(['pão', 'ovos']);
  });
});

test('the largest list that can be stored is under 1 MiB', () => {
  const widest = (length) => '🍎'.repeat(length);
  const stored = account.documents.get('week');
  const [id, updatedAt] = [widest(MAX_ITEM_ID), account.now];
  const item = {
    ...stored.items[0],
    id,
    sku: '€'.repeat(64),
    name: widest(MAX_ITEM_NAME),
    stamps: { ...stored.items[0].stamps, position: updatedAt },
  };
  const largest = storedListSchema.parse({
    ...stored,
    items: Array(MAX_LIST_ITEMS).fill(item),
    removals: Array(MAX_REMOVALS).fill({ id, updatedAt, revision: updatedAt }),
    watermarks: Array(MAX_WATERMARKS).fill({ ...stored.watermarks[0], launchId: 'a'.repeat(64) }),
  });
  expect(Buffer.byteLength(JSON.stringify(largest))).toBeLessThan(1_000_000);
});
