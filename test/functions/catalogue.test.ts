import { randomBytes } from 'node:crypto';
import { buildIndex } from '@/core/search/indexing/buildIndex';
import { currentProductsBySku, currentSearchIndex } from '@/functions/src/catalogue/currentCatalogue';
import { readPointer } from '@/functions/src/catalogue/storedCatalogue';
import { outcome } from '@/test/functions/outcome';
import { expect, test } from '@/test/support/stack';

const scan = async (stack, { ean }) => (await stack.call('lookupBarcode', { ean: ean[0] })).product;
const deletePart = async ({ db }, name) =>
  db.doc(`catalogueChunks/${(await readPointer(db)).parts[name].chunkIds[0]}`).delete();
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
  'stops short, with a total of 0 on the last page': (products) => async (c) =>
    c.req.query('cursor')
      ? c.json({ products: [], total: 0, nextCursor: null })
      : c.json({ products: products.slice(0, -50), total: products.length, nextCursor: 'next' }),
  'has lost half its range': (products) => onePage(products.slice(0, products.length / 2)),
  'makes everything free': (products) => onePage(products.map((product) => ({ ...product, price: 0 }))),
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

test('one malformed product is skipped, and one with no price is not on sale', async ({ stack }) => {
  const [broken, free, ...rest] = stack.shop.products;
  await stack.replaceCatalogue([{ ...broken, price: -1 }, null, { ...free, price: 0 }, ...rest]);
  expect(await currentProductsBySku()).toEqual(new Map(rest.map((product) => [product.sku, product])));
});

test('a feed with no pictures or brands, entities for accents and each product twice is searched as well as any', async ({
  stack,
}) => {
  const apple = (await stack.call('searchProducts', { terms: [{ text: 'maçã gala' }] })).sections[0].matches[0].product;
  const { products } = stack.shop;
  const encoded = (text) => text.replace(/[^ -~]/g, (letter) => `&#${letter.codePointAt(0)};`);
  stack.shop.products = products.flatMap((product) => {
    const entry = { ...product, name: encoded(product.name), brand: null, imageUrl: null };
    return [{ ...entry, category: 'Novos', ean: [] }, entry];
  });

  expect(await stack.refreshCatalogue()).toBe(products.length);
  const { sections } = await stack.call('searchProducts', { terms: [{ text: 'maçã gala' }] });
  expect(sections[0].matches.map(({ product }) => product)).toContainEqual({ ...apple, brand: '', imageUrl: '' });
});

test('a copy larger than a document outlives one refresh, for its readers, and goes with the next', async ({
  stack,
}) => {
  const small = stack.shop.products;
  const large = small.map((product) => ({
    ...product,
    imageUrl: `https://example.com/${randomBytes(4_000).toString('hex')}`,
  }));
  await stack.replaceCatalogue(large);
  expect(await scan(stack, large[0])).toEqual(large[0]);
  const { chunkIds } = (await readPointer(stack.db)).parts.descriptions;
  const stored = async () =>
    (await stack.db.collection('catalogueChunks').listDocuments()).filter(({ id }) => chunkIds.includes(id));

  await stack.replaceCatalogue(small);
  expect(await stored()).toHaveLength(Math.max(2, chunkIds.length));
  await stack.refreshCatalogue();
  expect(await stored()).toEqual([]);
});

test('before the first copy, the catalogue is said to be unavailable', async ({ stack }) => {
  await stack.db.doc('catalogue/current').delete();
  expect(await outcome(stack.call('searchProducts', { terms: [{ text: 'leite' }] }))).toBe('catalogue-unavailable');
});

// These run in this process, to see what an instance holds and to give it two calls at once.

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

test('new prices, in whatever order, are put under the index without reading the descriptions again', async ({
  stack,
}) => {
  const before = await currentSearchIndex();
  await stack.replaceCatalogue(stack.shop.products.map((product) => ({ ...product, price: 77 })).reverse());
  await deletePart(stack, 'descriptions');

  const after = await currentSearchIndex();
  expect(after.postings).toBe(before.postings);
  expect(new Set(after.docs.map(({ product }) => product.price))).toEqual(new Set([77]));
});

test('between its looks at the pointer, an instance reads nothing', async ({ stack }) => {
  const held = await currentProductsBySku();
  await stack.db.doc('catalogue/current').delete();
  process.env.CATALOGUE_CHECK_SECONDS = '60';
  const meanwhile = await currentProductsBySku().finally(() => delete process.env.CATALOGUE_CHECK_SECONDS);

  expect(meanwhile).toBe(held);
  expect(await outcome(currentProductsBySku())).toBe('catalogue-unavailable');
});

test("an instance loads the index that its own release stored, and builds one in place of another release's", async ({
  stack,
}) => {
  await stack.replaceCatalogue(stack.shop.products.slice(1));
  const { docs } = await currentSearchIndex();
  expect(docs).toEqual(buildIndex([...(await currentProductsBySku()).values()]).docs);

  await stack.replaceCatalogue(stack.shop.products.slice(1));
  await deletePart(stack, 'index');
  expect(await outcome(currentSearchIndex())).toBe('catalogue-unavailable');
  await stack.db.doc('catalogue/current').update({ indexedBy: 'another release' });
  expect((await currentSearchIndex()).docs).toHaveLength(docs.length - 1);
});
