import * as fc from 'fast-check';
import { hasUnsynced, nameProblem } from '@/core/lists/device/read';
import { listSchema, MAX_LIST_ITEMS, MAX_LISTS } from '@/core/lists/schema';
import { Account } from '@/test/core/lists/account';
import { numbered, text } from '@/test/core/lists/phone';

const milk = (quantity) => ({ sku: '100', name: 'Leite Meio Gordo', quantity });
let phone;

beforeEach(() => {
  phone = new Account().phone();
  phone.create('Verão');
});

describe('lists', () => {
  test.each([
    ['', 'empty'],
    [' \n\u00a0\u200b', 'empty'],
    ['a'.repeat(41), 'too-long'],
    [` ${'a'.repeat(40)} `, null],
    ['ã'.normalize('NFD').repeat(40), null],
    ['🍎'.repeat(40), null],
    [' VERÃO ', 'taken'],
    ['verão'.normalize('NFD'), 'taken'],
    ['Ｖerão', 'taken'],
    ['constructor', null],
    ['\ud83c', 'empty'],
    ['Verão \ud83c', 'taken'],
  ])('the name %j has the problem %s', (name, problem) => {
    expect(nameProblem(name, phone.lists)).toBe(problem);
  });

  test('a list may change the case of its own name, and keeps its place', () => {
    phone.create('  Festa \n de anos', 'party');
    phone.rename('VERÃO');
    expect(phone.listNames()).toEqual(['VERÃO', 'Festa de anos']);
  });

  test('a bad name or one list too many is never recorded', () => {
    expect(() => phone.create('verão', 'other')).toThrow('taken');
    expect(() => phone.rename(' ')).toThrow('empty');
    for (const id of numbered('list', MAX_LISTS - 1)) phone.create(id, id);
    expect(() => phone.create('Mais uma', 'other')).toThrow('100 lists');
  });

  test('a deleted list frees its name, holds no items and takes no edits', () => {
    phone.add(['leite']);
    phone.delete();
    const { lists } = phone;
    expect(nameProblem('Verão', lists)).toBeNull();
    expect(lists.week.items).toEqual([]);
    phone.rename('Outra');
    expect(phone.add(['pão']).unfit).toEqual([text('pão')]);
    expect(phone.lists).toBe(lists);
  });
});

describe('adding', () => {
  test('raises the quantity of a product, or of the same words, already there', () => {
    phone.add([milk(2), 'pão', milk(3), ' PAO ', '__proto__', ' ']);
    expect(phone.items().map(({ quantity }) => quantity)).toEqual([5, 2, 1]);
  });

  test.each([
    ['ovos', 'ovo', 1],
    ['Limões', 'limao', 1],
    ['pães de leite', 'pão de leite', 1],
    ['pimento', 'pimenta', 2],
    ['🍎', '🍐', 2],
  ])('%s and %s make %i rows', (first, second, rows) => {
    phone.add([text(first, 5)]);
    phone.add([second]);
    expect(phone.items().map(({ quantity }) => quantity)).toEqual(rows === 1 ? [6] : [5, 1]);
    expect(phone.names()[0]).toBe(first);
  });

  test('a swap keeps the place of the item that it takes, and undoes as one', () => {
    phone.add([milk(6), 'pão']);
    const before = phone.items();
    const swap = phone.change({ take: [milk(6)], add: [{ sku: '101', name: 'Leite Magro', quantity: 6 }] });
    expect(phone.names()).toEqual(['Leite Magro', 'pão']);
    phone.undo(swap);
    expect(phone.items()).toEqual(before);
  });

  test('any name and any SKU can be synced', async () => {
    phone.rename('Festa \ud83c');
    phone.add(['velas \udf82', ...['__proto__', '41043\r'].map((sku) => ({ sku, name: '', quantity: 1 }))]);
    await phone.sync();
    expect(hasUnsynced(phone.lists)).toBe(false);
    expect([...phone.listNames(), ...phone.names()]).toEqual(['Festa', 'velas', '__proto__', '41043\r']);
  });

  test('unticks a ticked item, which takes the new quantity in its old place', () => {
    phone.add([text('leite', 6), 'pão']);
    phone.tick('leite');
    phone.add([text('leite', 2)]);
    expect(phone.items()[0]).toMatchObject({ name: 'leite', quantity: 2, checked: false });
  });

  test('says what stopped at 99', () => {
    phone.add([milk(97)]);
    expect(phone.add([milk(5)])).toMatchObject({ added: [milk(2)], capped: [milk(5)] });
    expect(phone.add([milk(1)])).toMatchObject({ added: [], capped: [milk(1)] });
    expect(phone.items()[0].quantity).toBe(99);
  });

  test('says what did not fit, and still raises what is there', () => {
    phone.add(numbered('item', MAX_LIST_ITEMS - 1));
    const { added, unfit } = phone.add(['leite', 'pão', 'item0']);
    expect(added).toMatchObject([text('leite'), text('item0')]);
    expect(unfit).toEqual([text('pão')]);
  });

  test('keeps long texts apart, and within what can be stored', () => {
    phone.add([`${'a'.repeat(150)} x`, `${'a'.repeat(150)} y`, '🍎'.repeat(300), 'duas\nlinhas']);
    expect(listSchema.parse(phone.lists.week).items).toHaveLength(4);
  });
});

describe('correcting free text', () => {
  beforeEach(() => phone.add([text('leit', 2), 'pão']));

  test('keeps the row, which then answers to its new words alone', () => {
    phone.reword('leit', ' leite ');
    phone.add(['leite', 'leit']);
    expect(phone.items()).toMatchObject([text('leite', 3), text('pão'), text('leit')]);
  });

  test.each([
    [[], 3],
    [['pão'], 2],
    [['leit'], 1],
  ])("to another row's words joins the two (ticked: %j)", (ticked, quantity) => {
    for (const name of ticked) phone.tick(name);
    phone.reword('leit', 'pães');
    expect(phone.items()).toMatchObject([{ name: 'pão', quantity, checked: false }]);
  });

  test('changes neither a product nor a row to nothing', () => {
    const { lists } = phone.add([milk(1)]);
    phone.reword('leit', ' ');
    phone.reword(milk(1).name, 'natas');
    expect(phone.lists).toBe(lists);
  });
});

describe('undoing', () => {
  test('an addition leaves the list as it was', () => {
    phone.add([milk(97), text('pão', 4), 'ovos']);
    phone.tick('pão');
    const before = phone.items();
    phone.undo(phone.add([milk(5), text('pão', 2), 'pão', 'sal', 'sal']));
    expect(phone.items()).toEqual(before);
  });

  test('an addition leaves what was added since', () => {
    const first = phone.add([milk(2)]);
    phone.add([milk(3)]);
    phone.undo(first);
    expect(phone.items()).toMatchObject([milk(3)]);
  });

  test('a removal brings the item back as it was, also after a sync', async () => {
    phone.add(['leite', text('pão', 3), 'ovos']);
    phone.tick('pão');
    await phone.sync();
    const before = phone.items();
    phone.remove('pão');
    await phone.sync();
    phone.restore(before[1]);
    await phone.sync();
    expect(phone.items()).toEqual(before);
  });

  test('a removal leaves an item that was added again', () => {
    phone.add([text('pão', 3)]);
    const removed = phone.item('pão');
    phone.remove('pão');
    phone.add(['pão']);
    phone.restore(removed);
    expect(phone.items()).toMatchObject([text('pão')]);
  });
});

describe('moving', () => {
  const expectMove = (from, to) => {
    const expected = phone.names();
    const [name] = expected.splice(from, 1);
    expected.splice(to, 0, name);
    phone.move(name, to);
    expect(phone.names()).toEqual(expected);
  };

  test('any item goes to any index', () => {
    phone.add(numbered('item', 6));
    fc.assert(fc.property(fc.nat(5), fc.nat(7), expectMove), { seed: 1 });
  });

  test('one gap takes any number of moves', () => {
    phone.add(numbered('item', 6));
    for (let round = 0; round < 200; round++) expectMove(4, 1);
  });
});

test('edits and syncs keep the very objects that they do not change', async () => {
  phone.add(['leite', 'pão', 'ovos']);
  phone.create('Festa', 'party');
  await phone.sync();
  const [{ party }, bread] = [phone.lists, phone.item('pão')];
  phone.tick('leite');
  phone.move('ovos', 0);
  expect(hasUnsynced(phone.lists)).toBe(true);
  await phone.sync();
  expect(phone.lists.party).toBe(party);
  expect(phone.item('pão')).toBe(bread);

  const { lists } = phone;
  phone.tick('leite');
  phone.move('ovos', 0);
  phone.remove('sal');
  phone.rename('Verão ');
  await phone.sync();
  expect(phone.lists).toBe(lists);
  expect(hasUnsynced(lists)).toBe(false);
});

test.each([
  [2, 2],
  [0, 1],
  [100, 99],
])('an item recounted to %i has %i, and keeps its tick', (asked, quantity) => {
  phone.add([text('leite', 6)]);
  phone.tick('leite');
  phone.recount('leite', asked);
  expect(phone.item('leite')).toMatchObject({ quantity, checked: true });
});
