import { readFileSync } from 'node:fs';
import path from 'node:path';
import { keysOf } from '@/core/search/language/tokens';
import { readSampleCatalogue } from '@/dev/sample/catalogue';
import { bought, shopOf } from '@/test/core/search/shop';

const products = readSampleCatalogue('').map(({ product }) => product);
const { ask } = shopOf(products);
const keys = new Map(products.map(({ sku, name }) => [sku, keysOf(name)]));

const labels = readFileSync(path.join(__dirname, 'queries.txt'), 'utf8')
  .split('\n')
  .filter((line) => /^[^#]/.test(line))
  .flatMap((line) => {
    const [queries, pattern] = line.split(' = ');
    const right = products.filter(({ name }) => new RegExp(`^${pattern}`).test(name)).map(({ sku }) => sku);
    const [word] = keysOf(queries);
    const decoys = [...keys].filter(([sku, its]) => its.includes(word) && !right.includes(sku)).map(([sku]) => sku);
    return queries.split('; ').map((query) => ({ query, isSold: pattern !== '-', right, decoys }));
  });
const sold = labels.filter(({ isSold }) => isSold);

/** For each right product, a shopper who buys it now and then, and all else that has the word every week. */
const shoppers = sold.flatMap(({ query, right, decoys }) =>
  right.map((usual) => {
    const [section] = ask(query, [bought(usual, 3), ...decoys.map((sku) => bought(sku, 50))]);
    return { query, usual, section };
  }),
);

/** Fails with the queries that missed. */
function expectFloor(share, cases, holds) {
  const missed = cases.filter((one) => !holds(one)).map(({ query }) => query);
  expect(missed.length > (1 - share) * cases.length ? missed : []).toEqual([]);
}

test('every label has its products', () => expectFloor(1, sold, ({ right }) => right.length > 0));

test("a guest's first product is of the right kind", () => {
  expectFloor(0.99, sold, ({ query, right }) => right.includes(ask(query)[0]?.matches[0]?.product.sku));
});

test('what the shop does not sell finds nothing', () => {
  const unsold = labels.filter(({ isSold }) => !isSold);
  expectFloor(1, unsold, ({ query }) => ask(query).every(({ matches }) => matches.length === 0));
});

test("a shopper's usual product is first", () => {
  expectFloor(0.99, shoppers, ({ usual, section }) => section?.matches[0]?.product.sku === usual);
});

test('a clear habit is added with no tap', () => {
  expectFloor(0.97, shoppers, ({ usual, section }) => section?.usual === usual);
});

test('nothing else is added with no tap', () => {
  expectFloor(0.995, shoppers, ({ usual, section }) => !section?.usual || section.usual === usual);
});
