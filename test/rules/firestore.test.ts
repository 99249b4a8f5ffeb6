import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { DAY_MS } from '@/core/durations';
import { MAX_LIST_ITEMS, MAX_LIST_NAME, MAX_REMOVALS } from '@/core/lists/schema';
import { MAX_WATERMARKS, storedListSchema } from '@/core/lists/server/stored';
import { LOOPBACK, PROJECT_ID } from '@/dev/addresses';
import { test as base, expect } from '@/test/support/stack';

// The client logs each denial, and denials are what these tests are after.
setLogLevel('silent');

const list = storedListSchema.parse({
  format: 2,
  id: 'semana',
  name: 'Semana',
  deleted: false,
  createdAt: 1,
  updatedAt: 1,
  revision: 1,
  trackedSince: 1,
  items: [],
  removals: [],
  watermarks: [],
});

const test = base.extend({
  /** The path of a shopper's user document, and Firestore as that shopper, another and a guest see it. */
  async clients({ workerStack: { db, ports } }, provide) {
    const [ownerId, otherId] = [randomUUID(), randomUUID()];
    for (const id of [ownerId, otherId]) await db.doc(`users/${id}`).set({ retailerCustomerId: null });
    const emulator = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { host: LOOPBACK, port: ports.firestore },
    });
    await provide({
      user: `users/${ownerId}`,
      owner: emulator.authenticatedContext(ownerId).firestore(),
      other: emulator.authenticatedContext(otherId).firestore(),
      guest: emulator.unauthenticatedContext().firestore(),
    });
    await emulator.cleanup();
  },
});

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Which operations a client may do in a collection. Each write is of a valid list, so only the path can refuse it. */
async function rightsIn(collection, client, db) {
  await db.doc(`${collection}/${list.id}`).set(list);
  const document = client.doc(`${collection}/${list.id}`);
  const rights = {
    get: await isAllowed(document.get()),
    list: await isAllowed(client.collection(collection).get()),
    create: await isAllowed(client.doc(`${collection}/nova`).set({ ...list, id: 'nova' })),
    update: await isAllowed(document.update({ name: 'Festa' })),
    delete: await isAllowed(document.delete()),
  };
  await db.doc(document.path).delete();
  return Object.keys(rights).filter((right) => rights[right]);
}

for (const [collection, ownerRights] of Object.entries({
  'USER/lists': ['get', 'list', 'create', 'update', 'delete'],
  'USER/history': ['get', 'list'],
  'USER/handoffs': ['get', 'list'],
  'USER/roles': [],
  'USER/lists/semana/items': [],
  users: [],
  emails: [],
  signInCodes: [],
  callers: [],
  catalogue: [],
  catalogueChunks: [],
  anythingElse: [],
})) {
  test(`${collection}: the owner may ${ownerRights.join(', ') || 'do nothing'}, and others nothing`, async ({
    clients,
    workerStack: { db },
  }) => {
    const path = collection.replace('USER', clients.user);
    expect(await rightsIn(path, clients.owner, db)).toEqual(ownerRights);
    expect(await rightsIn(path, clients.other, db)).toEqual([]);
    expect(await rightsIn(path, clients.guest, db)).toEqual([]);
  });
}

test('only its owner reads a user document, and nobody deletes it', async ({
  clients: { user, owner, other, guest },
}) => {
  for (const client of [owner, other, guest]) {
    expect(await isAllowed(client.doc(user).get())).toBe(client === owner);
    expect(await isAllowed(client.doc(user).delete())).toBe(false);
  }
});

test('nobody writes a customer id, an address, a role or a paid feature', async ({
  clients: { user, owner, other, guest },
}) => {
  for (const field of [
    { retailerCustomerId: 'c1' },
    { email: 'a@example.com' },
    { role: 'admin' },
    { premium: true },
  ]) {
    for (const client of [owner, other, guest]) {
      expect(await isAllowed(client.doc(user).update(field))).toBe(false);
      expect(await isAllowed(client.doc(`${user}/lists/${list.id}`).set({ ...list, ...field }))).toBe(false);
    }
  }
});

for (const [path, fields] of Object.entries({
  'USER/history/purchases': ['lastOrderAt', 'shrunkSince'],
  'USER/history/unfinished': ['startedAt', 'cursor', 'orders'],
  'catalogue/current': ['parts'],
  'signInCodes/hash': ['codes'],
})) {
  test(`${path}: only the server writes ${fields.join(', ')}`, async ({ clients: { user, owner, other, guest } }) => {
    for (const client of [owner, other, guest]) {
      const document = client.doc(path.replace('USER', user));
      for (const field of fields) expect(await isAllowed(document.set({ [field]: 1 }, { merge: true }))).toBe(false);
    }
  });
}

test("no query reaches across shoppers' data", async ({ clients: { owner } }) => {
  for (const group of ['lists', 'history', 'handoffs']) {
    expect(await isAllowed(owner.collectionGroup(group).get()), group).toBe(false);
  }
});

test("a list's fields are checked, up to the same limits as in the app", async ({ clients: { user, owner } }) => {
  const mayWrite = (data) => isAllowed(owner.doc(`${user}/lists/${list.id}`).set(data));
  const fullest = {
    name: '🥕'.repeat(MAX_LIST_NAME),
    items: Array(MAX_LIST_ITEMS).fill({}),
    removals: Array(MAX_REMOVALS).fill({}),
    watermarks: Array(MAX_WATERMARKS).fill({}),
  };
  expect(await mayWrite({ ...list, ...fullest })).toBe(true);

  for (const [field, value] of Object.entries(fullest)) {
    expect(await mayWrite({ ...list, [field]: value.concat('x') }), `${field} too long`).toBe(false);
  }
  for (const field of Object.keys(list)) {
    const { [field]: value, ...rest } = list;
    expect(await mayWrite(rest), `${field} missing`).toBe(false);
    expect(await mayWrite({ ...rest, [field]: { value } }), `${field} of another type`).toBe(false);
  }
  for (const change of [
    { name: '' },
    { name: '  ' },
    { id: 'outra' },
    { format: 1 },
    { revision: 0 },
    { revision: Date.now() + DAY_MS },
  ]) {
    expect(await mayWrite({ ...list, ...change }), JSON.stringify(change)).toBe(false);
  }
});

test('a token outliving its account reads and writes nothing', async ({
  clients: { user, owner },
  workerStack: { db },
}) => {
  await db.doc(user).delete();
  expect(await isAllowed(owner.doc(user).set({}))).toBe(false);
  expect(await rightsIn(`${user}/lists`, owner, db)).toEqual([]);
});
