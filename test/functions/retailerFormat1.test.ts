import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readHistory } from '@/functions/src/purchases/storedHistory';
import { bought, expect, test } from '@/test/support/stack';

/** Puts back the documents that format 1 wrote, byte for byte. The sample must never be edited. */
async function storeFormat1({ db }, shopperId) {
  const sample = readFileSync(path.join(__dirname, 'retailerFormat1.json'), 'utf8').replace('SHOPPER', shopperId);
  const documents = JSON.parse(sample, (_, value) => (value?.base64 ? Buffer.from(value.base64, 'base64') : value));
  for (const [name, fields] of Object.entries(documents)) await db.doc(name).set(fields);
}

const BUTTER = {
  sku: '200',
  ean: ['0036000291452'],
  name: 'Manteiga com Sal Serra',
  brand: 'Serra',
  size: '250 g',
  price: 2.49,
  promoPrice: 1.99,
  promoEnds: '2099-12-31',
  imageUrl: 'https://example.com/200.jpg',
  category: 'Laticínios > Manteiga',
};

test('a catalogue and a purchase history of format 1 serve every function, with no retailer', async ({
  stack,
  faults,
}) => {
  const { id, token } = await stack.newShopper();
  await storeFormat1(stack, id);
  faults.retailer('down');

  expect((await stack.call('getPurchases', { refresh: false }, token)).purchases).toMatchObject([
    { name: 'Leite Magro Serra', count: 6, lastPurchased: '2026-12-30' },
    { product: BUTTER, count: 2, lastPurchased: '2026-12-30' },
    { name: 'Pão de Ló Antigo', product: null, count: 1, lastPurchased: '2026-11-25' },
  ]);
  expect(await stack.call('getPromotions', { refresh: false }, token)).toMatchObject({ count: 1 });
  expect(await stack.call('lookupBarcode', { ean: '036000291452' })).toEqual({ product: BUTTER });
  const { sections } = await stack.call('searchProducts', { terms: [{ text: 'leite' }] }, token);
  expect(sections).toMatchObject([{ usual: '100', matches: [{ bought: 6 }, { bought: 0 }] }]);
});

test('the next fetches replace them, and give the stats their dates', async ({ stack }) => {
  const milk = stack.product('Leite Magro Vale Claro');
  const { id, token } = await stack.newShopper(bought(milk, 9));
  await storeFormat1(stack, id);
  expect((await readHistory(id)).stats[0].gaps).toBeUndefined();

  await stack.refreshCatalogue();
  await stack.call('syncPurchases', {}, token);
  expect((await stack.call('getPurchases', { refresh: false }, token)).purchases).toMatchObject([{ product: milk }]);
  expect((await readHistory(id)).stats[0].gaps).toContain(7);
});
