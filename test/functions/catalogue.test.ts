import { randomBytes } from 'node:crypto';
import { currentProductsBySku } from '@/functions/src/catalogue/currentCatalogue';
import { readPointer, readProducts } from '@/functions/src/catalogue/storedCatalogue';
import { outcome } from '@/test/functions/outcome';
import { expect, test } from '@/test/support/stack';

const scan = async (stack, { ean }) => (await stack.call('lookupBarcode', { ean: ean[0] })).product;
const onePage =
  (products, nextCursor = null) =>
  async (c) =>
    c.json({ products, total: products.length, nextCursor });

test('a warm function follows a refresh', async ({ stack }) => {
  const [milk, butter] = [stack.product('Leite Magro Vale Claro'), stack.product('Manteiga com Sal Vale Claro')];
  expect(await scan(stack, milk)).toEqual(milk);

  await stack.replaceCatalogue([{ ...milk, price: 9.99 }]);
  expect(await scan(stack, milk)).toMatchObject({ price: 9.99 });
  expect(await scan(stack, butter)).toBeNull();
});

for (const [name, faultFor] of Object.entries({
  hangs: () => 'hanging',
  'is down': () => 'down',
  'answers 429': () => 429,
  'answers 500': () => 500,
  'answers rubbish': () => 'rubbish',
  'sends half the catalogue': () => 'half-catalogue',
  'sends no products': () => onePage([]),
  'sends one product over and over': (products) => onePage(products.map(() => products[0])),
  'spoils a tenth of the prices': (products) =>
    onePage(products.map((product, place) => (place % 10 ? product : { ...product, price: '1,99' }))),
  'pages in a circle': (products) => onePage(products, 'again'),
})) {
  test(`the last copy stays when the retailer ${name}`, async ({ stack, faults }) => {
    const before = await readPointer(stack.db);
    faults.retailer(faultFor(stack.shop.products));
    await expect(stack.refreshCatalogue(1_000)).rejects.toThrow(/retailer/);

    const last = stack.shop.products.at(-1);
    expect(await readPointer(stack.db)).toEqual(before);
    expect(await scan(stack, last)).toEqual(last);
  });
}

test('one malformed product is skipped', async ({ stack }) => {
  const [broken, ...rest] = stack.shop.products;
  expect(await stack.replaceCatalogue([{ ...broken, price: -1 }, ...rest])).toBe(rest.length);
  expect(await readProducts(stack.db, await readPointer(stack.db))).toEqual(rest);
});

test('a copy larger than a document outlives one refresh, for its readers, and goes with the next', async ({
  stack,
}) => {
  const small = stack.shop.products;
  const large = small.map((product) => ({ ...product, imageUrl: randomBytes(4_000).toString('base64') }));
  await stack.replaceCatalogue(large);
  const pointer = await readPointer(stack.db);
  expect(pointer.chunks).toBeGreaterThan(1);

  await stack.replaceCatalogue(small);
  expect(await readProducts(stack.db, pointer)).toEqual(large);
  await stack.refreshCatalogue();
  expect(await stack.db.collection('catalogueChunks').listDocuments()).toHaveLength(2);
});

test('before the first copy, the catalogue is said to be unavailable', async ({ stack }) => {
  await stack.db.doc('catalogue/current').delete();
  expect(await outcome(stack.call('searchProducts', { terms: [{ text: 'leite' }] }))).toBe('catalogue-unavailable');
});

// Run in this process, because the emulator never gives one instance two calls at once.
test('an instance forgets a failed load, shares a good one, and keeps it while the products are the same', async ({
  stack,
}) => {
  await stack.replaceCatalogue([{ ...stack.product('Leite Magro Vale Claro'), sku: randomBytes(8).toString('hex') }]);
  await stack.db.recursiveDelete(stack.db.collection('catalogueChunks'));
  expect(await outcome(currentProductsBySku())).toBe('catalogue-unavailable');

  await stack.refreshCatalogue();
  const [first, second] = await Promise.all([currentProductsBySku(), currentProductsBySku()]);
  expect(second).toBe(first);

  await stack.refreshCatalogue();
  expect(await currentProductsBySku()).toBe(first);
});
