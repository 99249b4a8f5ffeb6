import { setTimeout as sleep } from 'node:timers/promises';
import { calls } from '@/core/calls';
import { lisbonDay } from '@/core/day';
import { DAY_MS, HOUR_MS } from '@/core/durations';
import { daysFromNow } from '@/dev/sample/daysFromNow';
import { orderOf } from '@/dev/shop/shop';
import { historyRef, unfinishedFetchRef, userRef } from '@/functions/src/firestore';
import { readHistory } from '@/functions/src/purchases/storedHistory';
import { outcome } from '@/test/functions/outcome';
import { bought, expect, test } from '@/test/support/stack';

const MILK = 'Leite Magro Vale Claro';

const purchasesOf = async (stack, { token }, refresh = false) =>
  calls.getPurchases.reply.parse(await stack.call('getPurchases', { refresh }, token)).purchases;
const sync = async (stack, { token }) => (await stack.call('syncPurchases', {}, token)).hasChanged;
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
  expect(await stack.call('getPromotions', { refresh: false, countOnly: true }, token)).toEqual({
    count: 1,
    purchases: [],
  });
});

test('a product that is listed again under a new SKU keeps its purchases and its promotions', async ({ stack }) => {
  const relisted = { ...stack.product(MILK), promoPrice: 0.1, promoEnds: null };
  await stack.replaceCatalogue([relisted]);
  const { token } = await stack.newShopper(bought({ sku: 'old', name: MILK }, 4));
  for (const name of ['getPurchases', 'getPromotions']) {
    expect((await stack.call(name, { refresh: false }, token)).purchases).toMatchObject([
      { product: relisted, count: 4 },
    ]);
  }
});

test('a new order shows on a refresh, or on a sync once the copy is some hours old', async ({ stack }) => {
  const milk = stack.product(MILK);
  const shopper = await stack.newShopper(bought(milk, 1));

  shopper.orders.push(...bought(milk, 1));
  expect(await sync(stack, shopper)).toBe(false);
  expect(await purchasesOf(stack, shopper, true)).toMatchObject([{ count: 2 }]);

  shopper.orders.push(...bought(milk, 1));
  await makeStale(shopper);
  expect(await sync(stack, shopper)).toBe(true);
  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 3 }]);
});

test('after a hand-off, each sync looks for the order until it has come', async ({ stack, faults }) => {
  const milk = stack.product(MILK);
  const shopper = await stack.newShopper(bought(milk, 1));
  await stack.call(
    'handoff',
    { cartId: 'cart', revision: 1, cartSnapshot: [{ sku: milk.sku, quantity: 1 }] },
    shopper.token,
  );
  expect(await sync(stack, shopper)).toBe(false);

  shopper.orders.push(orderOf([milk], new Date()));
  expect(await sync(stack, shopper)).toBe(true);
  faults.retailer('down');
  expect(await sync(stack, shopper)).toBe(false);
});

test('an old copy answers without waiting for the retailer, and a refresh says that it is down', async ({
  stack,
  faults,
}) => {
  const shopper = await stack.newShopper(bought(stack.product(MILK), 2));
  await makeStale(shopper);
  let requests = 0;
  faults.retailer(async (c) => c.text(`Fault ${++requests}`, 400));

  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 2 }]);
  expect(requests).toBe(0);
  expect(await outcome(purchasesOf(stack, shopper, true))).toBe('retailer-unavailable');
  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 2 }]);
});

test('a malformed line or order costs only itself, and the log does not say what was bought', async ({ stack }) => {
  const orders = bought(stack.product(MILK), 3);
  orders[0].lines.push({ sku: '', name: 'Teste de Gravidez', quantity: 1 }, { sku: 'gone', name: null, quantity: 1 });
  orders[1].placedAt = 'ontem';
  const shopper = await stack.newShopper(orders);

  expect(await purchasesOf(stack, shopper)).toMatchObject([{ name: MILK, count: 2 }, { sku: 'gone' }]);
  await expect.poll(stack.log).toContain('Skipped 2 orders or lines');
  expect(stack.log()).not.toContain('Gravidez');
});

test('260 orders at 800 ms a page load, each call going on where the last one stopped', async ({ stack, faults }) => {
  faults.retailer((_, next) => sleep(800).then(next), '/orders');
  const shopper = await stack.newShopper(bought(stack.product(MILK), 260));
  expect((await readHistory(shopper.id)).stats).toEqual([]);

  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 260 }]);
  expect((await unfinishedFetchRef(shopper.id).get()).exists).toBe(false);
});

for (const [name, fault] of Object.entries({
  'a later page is not found': (c, next) => (c.req.query('cursor') ? c.notFound() : next()),
  'the pages run in a circle': async (c, next) => {
    await next();
    c.res = c.json({ ...(await c.res.json()), nextCursor: '0' });
  },
})) {
  test(`when ${name}, loading ends in a fault, and half a history is never shown`, async ({ stack, faults }) => {
    const shopper = await stack.newShopper(bought(stack.product(MILK), 30));
    faults.retailer(fault, '/orders');
    expect(await outcome(purchasesOf(stack, shopper, true))).toBe('orders-loading');
    expect(await outcome(purchasesOf(stack, shopper, true))).toBe('retailer-unavailable');
    expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 30 }]);
  });
}

for (const left of [0, 2]) {
  test(`a reply with ${left} of 10 orders neither replaces the copy nor makes it fresh, unless it lasts a day`, async ({
    stack,
  }) => {
    const shopper = await stack.newShopper(bought(stack.product(MILK), 10));
    await makeStale(shopper);
    shopper.orders.length = left;
    expect(await outcome(sync(stack, shopper))).toBe('retailer-unavailable');
    expect(await outcome(sync(stack, shopper))).toBe('retailer-unavailable');
    expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 10 }]);

    await historyRef(shopper.id).update({ shrunkSince: Date.now() - DAY_MS });
    await sync(stack, shopper);
    expect(await purchasesOf(stack, shopper)).toMatchObject(left ? [{ count: left }] : []);
  });
}

test('an empty first reply is not taken as fresh', async ({ stack, faults }) => {
  faults.retailer(async (c) => c.json({ orders: null, nextCursor: null }), '/orders');
  const shopper = await stack.newShopper(bought(stack.product(MILK), 2));
  expect(await purchasesOf(stack, shopper)).toEqual([]);

  faults.clear();
  expect(await sync(stack, shopper)).toBe(true);
});

test('orders that arrive after the link has ended are not stored', async ({ stack, faults }) => {
  const shopper = await stack.newShopper();
  shopper.orders.push(...bought(stack.product(MILK), 2));
  faults.retailer((_, next) => userRef(shopper.id).update({ retailerCustomerId: null }).then(next), '/orders');

  expect(await outcome(sync(stack, shopper))).toBe('interrupted');
  expect((await readHistory(shopper.id)).stats).toEqual([]);
});

test('orders missed on linking are fetched later, and never shown as an empty history', async ({ stack, faults }) => {
  faults.retailer('rubbish', '/orders');
  const shopper = await stack.newShopper(bought(stack.product(MILK), 2));
  expect(await outcome(purchasesOf(stack, shopper))).toBe('retailer-unavailable');

  faults.clear();
  expect(await purchasesOf(stack, shopper)).toMatchObject([{ count: 2 }]);
});
