// Phones and Firestore hold this data today. Never edit format1.json: when this fails, the code needs to migrate it.
import { hasUnsynced } from '@/core/lists/device/read';
import { deviceListFromFormat1 } from '@/core/lists/device/saved';
import { Account } from '@/test/core/lists/account';
import format1 from '@/test/core/lists/format1.json';
import { syncAll } from '@/test/core/lists/phone';

const rowsOn = (phone, listId) =>
  phone.items(listId).map(({ name, quantity, checked }) => `${checked ? '✓ ' : ''}${quantity} ${name}`);

let account;

beforeEach(() => {
  account = Object.assign(new Account(), { now: format1.now, documents: new Map(Object.entries(format1.server)) });
});

test("the first release's documents open whole", async () => {
  const phone = account.phone();
  await phone.sync();
  expect(phone.listNames()).toEqual(['Semana', 'Praia']);
  phone.add(['ovo']);
  await phone.sync();
  expect(rowsOn(phone)).toEqual(['2 Leite Meio Gordo', '1 pão', '5 ovos', '1 sal', '1 arroz']);
});

test("a phone's lists open whole, and each unsynced edit then counts once", async () => {
  const [phone, other] = [account.phone(), account.phone()];
  phone.launch(
    Object.fromEntries(Object.entries(format1.phone).map(([id, list]) => [id, deviceListFromFormat1(list)])),
  );
  expect(rowsOn(phone)).toEqual(['12 ovos', '2 Leite Meio Gordo', '✓ 1 pão', '1 velas �', '1 Manteiga']);

  await syncAll(phone, other);
  expect(hasUnsynced(phone.lists)).toBe(false);
  for (const each of [phone, other]) {
    expect(each.listNames()).toEqual(['Sábado', 'Festa �']);
    // The 12 eggs had reached the server, and another phone had lowered them since.
    expect(rowsOn(each)).toEqual(['4 ovos', '2 Leite Meio Gordo', '✓ 1 pão', '1 velas �', '1 Manteiga', '1 arroz']);
    expect(rowsOn(each, 'party')).toEqual(['5 limões', '1 limão']);
  }
});
