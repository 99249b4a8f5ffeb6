import * as fc from 'fast-check';
import { tallyOrders } from '@/core/purchases';

const line = (sku, changes = {}) => ({ sku, name: sku, quantity: 1, ...changes });
const order = (placedAt, ...lines) => ({ id: placedAt, placedAt, lines });
/** One order a day from 1 March, each given as the letters of its SKUs. */
const daily = (...baskets) =>
  baskets.map((skus, day) => order(`2026-03-0${day + 1}T12:00:00Z`, ...[...skus].map((sku) => line(sku))));

test('the most often bought come first, and then the most recent', () => {
  expect(tallyOrders(daily('A', 'AC', 'AC', 'AC', 'ABC', 'C', 'B'))).toMatchObject([
    { sku: 'C', name: 'C', count: 5, lastPurchased: '2026-03-06' },
    { sku: 'A', name: 'A', count: 5, lastPurchased: '2026-03-05' },
    { sku: 'B', name: 'B', count: 2, lastPurchased: '2026-03-07' },
  ]);
});

test('an order counts once, whatever its quantities, repeated lines or repeats across pages', () => {
  const weekly = order('2026-03-01T12:00:00Z', line('A', { quantity: 6 }), line('A', { quantity: 0.4 }));
  expect(tallyOrders([weekly, weekly])).toMatchObject([{ sku: 'A', count: 1 }]);
});

test('a cancelled or refunded line is no purchase', () => {
  const lines = [line('A', { quantity: 0 }), line('B', { quantity: -1 })];
  expect(tallyOrders([order('2026-03-01T12:00:00Z', ...lines)])).toEqual([]);
});

test("the name and the Lisbon day are the last order's, whatever its time zone", () => {
  const orders = [
    order('2026-07-01T23:30:00Z', line('A', { name: 'New name' })),
    order('2026-07-02T00:30:00+02:00', line('A', { name: 'Old name' })),
  ];
  expect(tallyOrders(orders)).toMatchObject([{ sku: 'A', name: 'New name', count: 2, lastPurchased: '2026-07-02' }]);
});

test('a line with no name leaves the last name that was given', () => {
  const orders = [...daily('A'), order('2026-03-02T12:00:00Z', line('A', { name: '' }))];
  expect(tallyOrders(orders)).toMatchObject([{ name: 'A', count: 2 }]);
});

test('a stat keeps the gaps between its last eight days of purchase, the latest first', () => {
  const gaps = (orders) => tallyOrders(orders).find(({ sku }) => sku === 'A').gaps;
  expect(gaps(daily('A'))).toEqual([]);
  expect(gaps(daily('A', 'A', 'B', 'B', 'A'))).toEqual([3, 1]);
  expect(gaps(daily(...'AAAAAAAAA'))).toEqual([1, 1, 1, 1, 1, 1, 1]);
  expect(gaps([...daily('A', 'A'), order('2026-03-02T18:00:00Z', line('A'))])).toEqual([1]);
});

test.each([
  ['the same each time', [6, 6], 6],
  ['one order', [6], undefined],
  ['one of two orders', [1, 6], undefined],
  ['one party', [1, 1, 1, 12], undefined],
  ['two small orders', [6, 6, 6, 1, 1], 6],
  ['quantities that vary', [4, 6, 5, 7, 4], 5],
  ['a household that grew', [2, 2, 2, 2, 2, 2, 6, 6, 6], 6],
  ['weighed goods', [1.9, 2.2, 2.1], 2],
  ['more than a cart line holds', [150, 150], 99],
])('the usual quantity after %s', (_, quantities, usual) => {
  const orders = quantities.map((quantity, day) => order(`2026-03-0${day + 1}T12:00:00Z`, line('A', { quantity })));
  expect(tallyOrders(orders)[0].usualQuantity).toBe(usual);
});

test("an order's repeated lines add up to its quantity", () => {
  expect(tallyOrders(daily('AAA', 'AAA'))[0].usualQuantity).toBe(3);
});

test('the order in which the retailer lists orders makes no difference', () => {
  const orders = daily('AB', 'BCD', 'A', 'DE', 'FE', 'GH');
  fc.assert(
    fc.property(fc.shuffledSubarray(orders, { minLength: orders.length }), (shuffled) => {
      expect(tallyOrders(shuffled)).toEqual(tallyOrders(orders));
    }),
    { seed: 1 },
  );
});
