import { handoffSchema } from '@/core/handoff/schema';
import { checkOut } from '@/dev/shop/shop';
import { handoffsRef } from '@/functions/src/firestore';
import { outcome } from '@/test/functions/outcome';
import { test as base, bought, expect } from '@/test/support/stack';

const test = base.extend({
  milk: ({ stack }, provide) => provide(stack.product('Leite Magro Vale Claro').sku),
  butter: ({ stack }, provide) => provide(stack.product('Manteiga com Sal Vale Claro').sku),
  shopper: async ({ stack }, provide) => provide(sender(stack, await stack.newShopper())),
});

/** A shopper who can send a cart, given as SKU → quantity. */
const sender = (stack, shopper) => ({
  ...shopper,
  async send(quantities, cartId = 'first', revision = 1) {
    const cartSnapshot = Object.entries(quantities).map(([sku, quantity]) => ({ sku, quantity }));
    return handoffSchema.parse(await stack.call('handoff', { cartId, revision, cartSnapshot }, shopper.token));
  },
});

const replying = (changes) => async (c) =>
  c.json({ accepted: [], rejected: [], appUrl: 'shop://basket', webUrl: 'https://example.com/basket', ...changes });
const inStock = ({ shop }) => shop.products.filter(({ sku }) => !shop.soldOut.has(sku));

test('a cart reaches the basket, and is recorded', async ({ shopper, milk, butter }) => {
  const { id, status, accepted } = await shopper.send({ [milk]: 6, [butter]: 1 });
  expect([status, new Set(accepted)]).toEqual(['ok', new Set([milk, butter])]);
  expect(shopper.basket()).toEqual({ [milk]: 6, [butter]: 1 });
  expect((await handoffsRef(shopper.id).doc(id).get()).data()).toMatchObject({ cartId: 'first', status, accepted });
});

test('rejected lines come with their reasons', async ({ stack, shopper, milk, butter }) => {
  stack.shop.soldOut.add(butter);
  expect(await shopper.send({ [milk]: 1, [butter]: 1 })).toMatchObject({
    status: 'partial',
    accepted: [milk],
    rejected: [{ sku: butter, reason: 'out-of-stock' }],
  });
  expect(await shopper.send({ gone: 1 })).toMatchObject({
    status: 'error',
    accepted: [],
    rejected: [{ sku: 'gone', reason: 'not-sold' }],
  });
});

test('a line that the retailer leaves in doubt is rejected', async ({ shopper, faults }) => {
  faults.retailer(
    replying({ accepted: ['taken', 'both', 'stray'], rejected: [{ sku: 'both', reason: 'recalled' }] }),
    '/carts',
  );
  expect(await shopper.send({ taken: 1, both: 1, omitted: 1 })).toMatchObject({
    accepted: ['taken'],
    rejected: [
      { sku: 'both', reason: 'other' },
      { sku: 'omitted', reason: 'other' },
    ],
  });
});

test('a lost reply, a retry and a double tap double nothing', async ({ shopper, faults, milk }) => {
  const cart = { [milk]: 6 };
  faults.retailer('lost-reply', '/carts');
  expect(await outcome(shopper.send(cart))).toBe('retailer-unavailable');
  faults.clear();
  await Promise.all([shopper.send(cart), shopper.send(cart)]);
  expect(shopper.basket()).toEqual(cart);
});

test('a kept cart carries its deletions, and a new cart adds to it', async ({ shopper, milk, butter }) => {
  await shopper.send({ [milk]: 4, [butter]: 1 });
  await shopper.send({ [milk]: 6 });
  await shopper.send({ [milk]: 2 }, 'second');
  expect(shopper.basket()).toEqual({ [milk]: 8 });
});

test('a request with a lower revision changes nothing, also after checkout', async ({
  stack,
  shopper,
  milk,
  butter,
}) => {
  const sendLate = () => outcome(shopper.send({ [milk]: 6, [butter]: 1 }, 'first', 1));
  await shopper.send({ [milk]: 2 }, 'first', Date.now());
  expect(await sendLate()).toBe('interrupted');
  expect(shopper.basket()).toEqual({ [milk]: 2 });

  checkOut(stack.shop.customers.find(({ id }) => id === shopper.customerId));
  expect(await sendLate()).toBe('interrupted');
  await shopper.send({ [butter]: 1 }, 'second', 1);
  expect(shopper.basket()).toEqual({ [butter]: 1 });
});

test('a cart beyond the limits never reaches the retailer, and one at the limit does', async ({
  stack,
  shopper,
  milk,
}) => {
  const cartOf = (lines) =>
    Object.fromEntries(
      inStock(stack)
        .slice(0, lines)
        .map(({ sku }) => [sku, 99]),
    );
  const twice = { cartId: 'first', revision: 1, cartSnapshot: Array(2).fill({ sku: milk, quantity: 1 }) };

  expect(await outcome(shopper.send(cartOf(151)))).toBe('cart-too-large');
  expect(await outcome(shopper.send({}))).toBe('cart-empty');
  expect(await outcome(shopper.send({ [milk]: 100 }))).toBe('invalid-request');
  expect(await outcome(shopper.send({ [milk]: 1 }, '../orders'))).toBe('invalid-request');
  expect(await outcome(stack.call('handoff', twice, shopper.token))).toBe('invalid-request');
  expect(shopper.basket()).toEqual({});

  await shopper.send(cartOf(150));
  expect(shopper.basket()).toEqual(cartOf(150));
});

for (const [name, fault, expected] of [
  ['is slow', 'slow', 'ok'],
  ['hangs', 'hanging', 'retailer-unavailable'],
  ['is down', 'down', 'retailer-unavailable'],
  ['answers 429', 429, 'retailer-busy'],
  ['answers 500', 500, 'retailer-unavailable'],
  ['answers rubbish', 'rubbish', 'retailer-unavailable'],
  ['no longer knows the customer', async (c) => c.notFound(), 'not-linked'],
]) {
  test(`when the retailer ${name}, the answer is ${expected} and a retry works`, async ({ shopper, faults, milk }) => {
    faults.retailer(fault, '/carts');
    expect(await outcome(shopper.send({ [milk]: 2 }))).toBe(expected);
    faults.clear();
    await shopper.send({ [milk]: 2 });
    expect(shopper.basket()).toEqual({ [milk]: 2 });
  });
}

test('a passing fault is retried without the shopper knowing', async ({ shopper, faults, milk }) => {
  faults.retailer(async (c) => {
    faults.clear();
    return c.text('Restarting', 503);
  }, '/carts');
  expect(await shopper.send({ [milk]: 2 })).toMatchObject({ status: 'ok' });
});

test('50 shoppers at once each sign in, find their own usual and hand it off', async ({ stack }) => {
  test.slow();
  async function shop(usual) {
    const shopper = sender(stack, await stack.newShopper(bought(usual, 4)));
    const { sections } = await stack.call(
      'searchProducts',
      { terms: [{ text: usual.name.toLowerCase() }] },
      shopper.token,
    );
    const theirs = sections[0].matches.filter((match) => match.bought > 0);
    await shopper.send(Object.fromEntries(theirs.map(({ product }) => [product.sku, 1])));
    return shopper.basket();
  }

  const usuals = inStock(stack).slice(0, 50);
  expect(await Promise.all(usuals.map(shop))).toEqual(usuals.map(({ sku }) => ({ [sku]: 1 })));
});
