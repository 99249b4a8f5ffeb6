import { termsOf } from '@/core/command/parse';
import { search } from '@/core/search';
import { updateIndex } from '@/core/search/indexing/buildIndex';
import { loadIndex, saveIndex } from '@/core/search/indexing/snapshot';
import { PRODUCTS, shop, TODAY } from '@/test/core/search/shop';

const dearer = PRODUCTS.map((product) => ({ ...product, price: 3 })).reverse();
const firstFor = (index, text) => search(index, termsOf(text), [], TODAY)[0]?.matches[0]?.product;

describe('an index that was saved as JSON', () => {
  const snapshot = JSON.parse(JSON.stringify(saveIndex(shop.index)));

  test('loads as it was', () => {
    expect(loadIndex(snapshot, PRODUCTS)).toEqual({ ...shop.index, groupAlike: expect.any(Function) });
  });

  test("takes the day's prices, in any order", () => {
    expect(firstFor(loadIndex(snapshot, dearer), 'leiet magro')).toMatchObject({
      sku: 'Leite UHT Magro Prado',
      price: 3,
    });
  });
});

describe('for a newer catalogue', () => {
  test('new prices keep the postings, and leave the old index as it was', () => {
    const updated = updateIndex(shop.index, dearer);
    expect(updated.postings).toBe(shop.index.postings);
    expect([updated, shop.index].map((index) => firstFor(index, 'pepino').price)).toEqual([3, 2]);
  });

  const cucumber = PRODUCTS.find(({ name }) => name === 'Pepino');
  const others = PRODUCTS.filter((product) => product !== cucumber);
  test.each([
    ['a new name', [...others, { ...cucumber, name: 'Nabo' }], 'nabo', 'Pepino'],
    ['a new product', [...PRODUCTS, { ...cucumber, sku: 'new', name: 'Nabo' }], 'nabo', 'new'],
    ['a new SKU', [...others, { ...cucumber, sku: 'new' }], 'pepino', 'new'],
    ['a dropped product', others, 'pepino', undefined],
  ])('%s is indexed', (_, products, text, sku) => {
    expect(firstFor(updateIndex(shop.index, products), text)?.sku).toBe(sku);
  });
});
