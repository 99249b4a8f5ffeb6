import * as fc from 'fast-check';
import { productSchema } from '@/core/model';
import { cleanSku } from '@/functions/src/retailer/clean';
import { readOrders, readProducts } from '@/functions/src/retailer/entries';
import { bought, expect, test } from '@/test/support/stack';

const BREAD = {
  sku: '41043',
  ean: ['5601234567892'],
  name: 'Pão de Ló',
  brand: 'Serra',
  size: '500 g',
  price: 2,
  promoPrice: 1.5,
  promoEnds: '2027-07-10',
  imageUrl: 'https://example.com/a.jpg',
  category: 'Padaria > Bolos',
};
const NO_PROMOTION = { promoPrice: null, promoEnds: null };

for (const [sent, read] of [
  [{ name: 'P&atilde;o de L&#243;', category: 'Padaria &gt; Bolos' }, {}],
  [{ name: 'P&amp;atilde;o de L&#xF3;' }, {}],
  [{ name: ' Pa\u0303o\u00a0 de\tL\u00adó \ud83c\r\n' }, {}],
  [{ name: 'Sal&copos 🍞' }, { name: 'Sal&copos 🍞' }],
  [{ sku: '41043\r' }, {}],
  [{ sku: 41043, ean: 5601234567892 }, {}],
  [{ ean: [null, ' 5601234567892'] }, {}],
  [
    { ean: null, brand: null, size: undefined, category: null },
    { ean: [], brand: '', size: '', category: '' },
  ],
  [{ promoPrice: 0 }, NO_PROMOTION],
  [
    { promoPrice: undefined, ean: undefined },
    { ...NO_PROMOTION, ean: [] },
  ],
  [{ promoEnds: 'amanhã' }, NO_PROMOTION],
  [{ promoEnds: '' }, { promoEnds: null }],
  [{ promoEnds: '2027-07-10T23:59:59Z' }, {}],
  [{ imageUrl: 'http://example.com/a.jpg' }, {}],
  [{ imageUrl: '//example.com/a.jpg' }, {}],
  [{ imageUrl: 'http://192.168.1.20:8090/a.svg' }, { imageUrl: 'http://192.168.1.20:8090/a.svg' }],
  [{ imageUrl: 'file:///a.jpg' }, { imageUrl: '' }],
  [{ imageUrl: null }, { imageUrl: '' }],
]) {
  test(`a product with ${JSON.stringify(sent)} is read`, () => {
    expect(readProducts([{ ...BREAD, ...sent }]).listed[0].product).toEqual({ ...BREAD, ...read });
  });
}

test('whatever one field holds, the product is skipped, or is one that the app and Firestore accept', () => {
  const brokenText = fc.string({
    unit: fc.constantFrom('a', ' ', '\r', '\0', '\ud83c', '\udf5e', '&#xd83c;', '__proto__'),
  });
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(BREAD)), fc.oneof(fc.jsonValue(), brokenText), (field, value) => {
      const { listed, skipped } = readProducts([{ ...BREAD, [field]: value }]);
      if (skipped.length > 0) expect(['sku', 'name', 'price']).toContain(field);
      for (const { product } of listed) {
        expect(productSchema.parse(product)).toEqual(product);
        expect(Object.values(product).join()).not.toMatch(/[\p{Surrogate}\p{Control}]/u);
        expect([product.sku in {}, cleanSku(product.sku)]).toEqual([false, product.sku]);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an order is read as other systems write one', () => {
  const lines = [
    { sku: 41043, name: 'P&atilde;o' },
    { sku: '7 ', name: null, quantity: '2' },
  ];
  expect(readOrders([{ id: 1, placedAt: '2027-01-02 10:00:00Z', lines }]).orders).toEqual([
    {
      id: '1',
      placedAt: '2027-01-02T10:00:00.000Z',
      lines: [
        { sku: '41043', name: 'Pão', quantity: 1 },
        { sku: '7', name: '', quantity: 2 },
      ],
    },
  ]);
});

const send = (stack, { token }, sku) =>
  stack.call('handoff', { cartId: 'cart', revision: Date.now(), cartSnapshot: [{ sku, quantity: 2 }] }, token);

for (const [spelling, sku] of [
  ['41043\r', '41043'],
  ['__proto__', 'sku:__proto__'],
]) {
  test(`the app knows ${JSON.stringify(spelling)} as ${sku}, and the retailer gets its own spelling`, async ({
    stack,
  }) => {
    const listed = { ...BREAD, sku: spelling };
    await stack.replaceCatalogue([listed]);
    const shopper = await stack.newShopper(bought(listed, 2));
    const { purchases } = await stack.call('getPurchases', { refresh: false }, shopper.token);
    expect(purchases).toMatchObject([{ sku, count: 2, product: { sku } }]);

    expect(await send(stack, shopper, sku)).toMatchObject({ accepted: [sku] });
    expect(Object.entries(shopper.basket())).toEqual([[spelling, 2]]);
    // As a cart of format 1 holds it.
    expect(await send(stack, shopper, spelling)).toMatchObject({ accepted: [spelling] });

    stack.shop.soldOut.add(spelling);
    expect(await send(stack, shopper, sku)).toMatchObject({ rejected: [{ sku, reason: 'out-of-stock' }] });
  });
}

for (const oddity of [{ rejected: null, appUrl: null }, {}, { rejected: [], appUrl: 'javascript:void(0)' }]) {
  test(`a hand-off whose reply has ${JSON.stringify(oddity)} succeeds, and opens the website`, async ({
    stack,
    faults,
  }) => {
    const shopper = await stack.newShopper();
    const webUrl = 'https://example.com/basket';
    faults.retailer(async (c) => c.json({ accepted: [41043], webUrl, ...oddity }), '/carts');
    expect(await send(stack, shopper, '41043')).toMatchObject({ status: 'ok', rejected: [], appUrl: webUrl, webUrl });
  });
}
