import { calls } from '@/core/calls';
import { lisbonDay } from '@/core/day';
import { HOUR_MS } from '@/core/durations';
import { daysFromNow } from '@/dev/sample/daysFromNow';
import { orderOf } from '@/dev/shop/shop';
import { historyRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { bought, expect, test } from '@/test/support/stack';

const purchasesOf = async (stack, { token }, refresh = false) =>
  calls.getPurchases.reply.parse(await stack.call('getPurchases', { refresh }, token)).purchases;
const makeStale = ({ id }) => historyRef(id).update({ fetchedAt: Date.now() - 7 * HOUR_MS });

test('purchases come by count and then by date, from every page of orders', async ({ stack }) => {
  const [a, b, c] = stack.shop.products;
  const shopper = await stack.newShopper(bought(a, 20, 10), bought(b, 2, 1), bought(c, 20, 4));
  expect(await purchasesOf(stack, shopper)).toMatchObject([
    { product: c, count: 20 },
    { product: a, count: 20 },
    { product: b, count: 2 },
  ]);
});

test('3,000 products that are no longer sold keep their names', async ({ stack }) => {
  const gone = Array.from({ length: 3_000 }, (_, place) => ({ sku: `gone-${1_000 + place}`, name: `Antigo ${place}` }));
  const shopper = await stack.newShopper([orderOf(gone, daysFromNow(-1))]);
  expect(await purchasesOf(stack, shopper)).toMatchObject(gone.map((product) => ({ ...product, product: null })));
});

test('promotions are the running ones on products that were bought', async ({ stack }) => {
  const promotions = [
    { promoPrice: null, promoEnds: null },
    { promoPrice: 1, promoEnds: lisbonDay(daysFromNow(2)) },
    { promoPrice: 1, promoEnds: lisbonDay(daysFromNow(-2)) },
    { promoPrice: 1, promoEnds: null },
  ];
  const products = promotions.map((promotion, place) => ({ ...stack.shop.products[place], price: 2, ...promotion }));
  await stack.replaceCatalogue(products);

  const [plain, running, ended] = products;
  const { token } = await stack.newShopper(bought(plain, 3), bought(running, 2), bought(ended, 1));
  expect(await stack.call('getPromotions', { refresh: false }, token)).toMatchObject({
    purchases: [{ product: running }],
  });
});

test('a new order shows on a refresh, or once the copy is some hours old', async ({ stack }) => {
  const milk = stack.product('Leite Magro Vale Claro');
  const shopper = await stack.newShopper();

  shopper.orders.push(...bought(milk, 1));
  expect(await purchasesOf(stack, shopper)).toEqual([]);
  expect(await purchasesOf(stack, shopper, true)).toMatchObject([{ count: 1 }]);

  shopper.orders.push(...bought(milk, 1));
  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 1 }]);
  await makeStale(shopper);
  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 2 }]);
});

test('with the retailer down, a refresh says so and the last copy still answers', async ({ stack, faults }) => {
  const shopper = await stack.newShopper(bought(stack.product('Leite Magro Vale Claro'), 2));
  await makeStale(shopper);
  faults.retailer('down');
  expect(await outcome(purchasesOf(stack, shopper, true))).toBe('retailer-unavailable');
  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 2 }]);
});

test('orders missed on linking are fetched later, and never shown as an empty history', async ({ stack, faults }) => {
  faults.retailer('rubbish', '/orders');
  const shopper = await stack.newShopper(bought(stack.product('Leite Magro Vale Claro'), 2));
  expect(await outcome(purchasesOf(stack, shopper))).toBe('retailer-unavailable');

  faults.clear();
  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 2 }]);
});
