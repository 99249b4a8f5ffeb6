import { liveLists } from '@/core/lists/device/read';
import { Account, sharedList } from '@/test/core/lists/account';
import { syncAll, text } from '@/test/core/lists/phone';

let ana, rui;

beforeEach(async () => {
  ({ ana, rui } = await sharedList());
});

describe.each(['Ana', 'Rui'])('when %s reconnects first', (first) => {
  const reconnect = async () => {
    await (first === 'Ana' ? syncAll(ana, rui) : syncAll(rui, ana));
    expect(rui.listNames()).toEqual(ana.listNames());
    expect(rui.items()).toEqual(ana.items());
  };

  test('a deleted item does not come back with an edit to another', async () => {
    ana.remove('leite');
    rui.tick('pão');
    await reconnect();
    expect(ana.names()).toEqual(['pão', 'ovos']);
    expect(ana.ticked()).toEqual(['pão']);
  });

  test('a deleted item does not come back with a later reorder', async () => {
    ana.remove('leite');
    rui.move('leite', 2);
    await reconnect();
    expect(ana.names()).toEqual(['pão', 'ovos']);
  });

  test('of a deletion and a tick of one item, the later stands', async () => {
    rui.tick('leite');
    ana.remove('leite');
    ana.remove('pão');
    rui.tick('pão');
    await reconnect();
    expect(ana.names()).toEqual(['pão', 'ovos']);
    expect(ana.ticked()).toEqual(['pão']);
  });

  test('ticks made offline outlive later moves of those items and their neighbours', async () => {
    ana.tick('leite');
    ana.tick('pão');
    rui.move('leite', 2);
    rui.move('ovos', 0);
    await reconnect();
    expect(ana.names()).toEqual(['ovos', 'pão', 'leite']);
    expect(ana.ticked()).toEqual(['pão', 'leite']);
  });

  test('a reorder does not snap back under later edits to the moved item', async () => {
    ana.move('ovos', 0);
    rui.add(['ovos']);
    rui.rename('Sábado');
    await reconnect();
    expect(ana.items()[0]).toMatchObject(text('ovos', 2));
    expect(ana.listNames()).toEqual(['Sábado']);
  });

  test('an old deletion leaves an item that was added again later', async () => {
    ana.remove('leite');
    rui.remove('leite');
    rui.add([text('leite', 4)]);
    await reconnect();
    expect(ana.items()).toMatchObject([text('pão'), text('ovos'), text('leite', 4)]);
  });

  test('a quantity, a tick and the words of one item each stand', async () => {
    ana.recount('leite', 6);
    rui.tick('leite');
    ana.reword('leite', 'leite magro');
    await reconnect();
    expect(ana.items()[0]).toMatchObject({ name: 'leite magro', quantity: 6, checked: true });
  });

  test('of two quantities set for one item, the later stands though it is smaller', async () => {
    ana.recount('leite', 6);
    rui.recount('leite', 2);
    await reconnect();
    expect(ana.item('leite').quantity).toBe(2);
  });

  test('the same words added on both phones keep the larger quantity', async () => {
    ana.add([text('cenouras', 6)]);
    rui.add(['cenouras']);
    rui.add(['cenoura']);
    await reconnect();
    expect(ana.items().slice(3)).toMatchObject([text('cenouras', 6)]);
  });

  test('an addition does not overwrite a row that was corrected to other words', async () => {
    ana.add(['sal']);
    await ana.sync();
    ana.reword('sal', 'salsa');
    await ana.sync();
    rui.add(['sal', text('salsa', 2)]);
    await reconnect();
    expect(ana.items().slice(3)).toMatchObject([text('salsa', 2), text('sal')]);
  });

  test('one product added on both phones is one row', async () => {
    ana.add([{ sku: '7', name: 'Arroz', quantity: 1 }]);
    rui.add([{ sku: '7', name: 'Arroz Agulha', quantity: 3 }]);
    await reconnect();
    expect(ana.items().slice(3)).toMatchObject([{ sku: '7', quantity: 3 }]);
  });

  test("undoing an addition leaves the other phone's", async () => {
    ana.add(['sal']);
    rui.undo(rui.add(['sal']));
    await reconnect();
    expect(ana.names()).toContain('sal');
  });

  test('items added in one place order by id, and another can be moved between them', async () => {
    ana.add(['sal']);
    rui.add(['mel']);
    await reconnect();
    expect(ana.item('sal').position).toBe(ana.item('mel').position);
    rui.move('leite', 3);
    await reconnect();
    expect(ana.names()).toEqual(['pão', 'ovos', 'mel', 'leite', 'sal']);
  });

  test('a deleted list does not come back with earlier edits, or later moves and removals', async () => {
    rui.add(['sal']);
    ana.delete();
    rui.move('ovos', 0);
    rui.remove('pão');
    await reconnect();
    expect(ana.lists).toEqual({});
    expect(rui.lists.week.isDeletedElsewhere).toBe(true);
  });

  test('an old deletion leaves a list that was added to later', async () => {
    ana.remove('pão');
    await ana.sync();
    ana.delete();
    rui.add(['sal']);
    await reconnect();
    expect(ana.names()).toEqual(['leite', 'ovos', 'sal']);
  });
});

describe('an edit made while a sync is under way', () => {
  test('survives the reply, and goes with the next call', async () => {
    rui.add(['mel']);
    await rui.sync();
    ana.tick('leite');
    ana.add(['sal']);
    const { receive } = await ana.send();
    ana.tick('leite', false);
    ana.remove('sal');
    ana.move('ovos', 0);
    ana.rename('Sábado');
    receive();
    const shown = ana.items();
    expect(ana.names()).toEqual(['ovos', 'leite', 'pão', 'mel']);
    expect(ana.ticked()).toEqual([]);

    await syncAll(ana, rui);
    expect(rui.items()).toEqual(shown);
    expect(rui.listNames()).toEqual(['Sábado']);
  });

  test('can be an addition that meets the same one in the reply, and is then edited like any item', async () => {
    rui.add([text('sal', 6)]);
    await rui.sync();
    const { receive } = await ana.send();
    ana.add(['sal']);
    receive();
    expect(ana.item('sal').quantity).toBe(6);
    ana.recount('sal', 3);
    await syncAll(ana, rui);
    expect(rui.item('sal').quantity).toBe(3);
  });

  test('can be the deletion of the list being created', async () => {
    ana.create('Festa', 'party');
    const { receive } = await ana.send();
    ana.delete('party');
    receive();
    expect(ana.listNames()).toEqual(['Semana']);
    await syncAll(ana, rui);
    expect(rui.listNames()).toEqual(['Semana']);
  });

  test('survives the news that its list was deleted earlier', async () => {
    rui.delete();
    await rui.sync();
    const { receive } = await ana.send();
    ana.add(['sal']);
    receive();
    await syncAll(ana, rui);
    expect(rui.names()).toContain('sal');
  });
});

describe('names', () => {
  test.each([
    ['Festa', 'FESTA', 'FESTA (2)'],
    ['🍎'.repeat(40), '🍎'.repeat(40), `${'🍎'.repeat(36)} (2)`],
  ])('two lists made offline as %s both survive', async (first, second, renamed) => {
    ana.create(first, 'hers');
    rui.create(second, 'his');
    rui.add(['bolo'], 'his');
    await syncAll(ana, rui);
    expect(ana.listNames()).toEqual(['Semana', first, renamed]);
    expect(rui.listNames()).toEqual(ana.listNames());
    expect(ana.names('his')).toEqual(['bolo']);
  });

  test('can be swapped, or taken from a deleted list, offline', async () => {
    ana.create('Festa', 'party');
    await ana.sync();
    ana.rename('Outra');
    ana.rename('Semana', 'party');
    ana.rename('Festa');
    await ana.sync();
    expect(ana.listNames()).toEqual(['Festa', 'Semana']);

    ana.delete();
    ana.create('Festa', 'again');
    await ana.sync();
    expect(ana.listNames()).toEqual(['Semana', 'Festa']);
  });
});

test("a guest's lists join an account", async () => {
  const guest = new Account().phone(60_000);
  guest.create('Semana', 'guest');
  guest.add(['sal', 'mel'], 'guest');
  guest.move('mel', 0, 'guest');
  guest.create('Apagada', 'gone');
  guest.delete('gone');
  liveLists(guest.lists).forEach(ana.adopt);
  await syncAll(ana, rui);
  expect(rui.listNames()).toEqual(['Semana', 'Semana (2)']);
  expect(rui.names('guest')).toEqual(['mel', 'sal']);
});

test('a synced list can be taken whole to another account', async () => {
  const other = new Account();
  const [phone, tablet] = [other.phone(), other.phone()];
  phone.adopt(ana.lists.week);
  await syncAll(phone, tablet);
  expect(tablet.items()).toEqual(ana.items());
});

test('a list deleted on another phone can be brought back', async () => {
  const items = rui.items();
  ana.delete();
  await syncAll(ana, rui);
  rui.rename('Outra');
  expect(rui.listNames()).toEqual([]);
  rui.adopt(rui.lists.week);
  await syncAll(rui, ana);
  expect(ana.items()).toEqual(items);
});
