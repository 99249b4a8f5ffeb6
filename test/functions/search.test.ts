import { calls } from '@/core/calls';
import { outcome } from '@/test/functions/outcome';
import { bought, expect, test } from '@/test/support/stack';

const matchesFor = async (stack, text, token) =>
  (await stack.call('searchProducts', { terms: [{ text }] }, token)).sections[0].matches;

test('one call answers every term, in order', async ({ stack }) => {
  const terms = [{ text: 'leite' }, { text: 'manteiga', promoOnly: true }, { text: 'xilofone' }];
  const reply = calls.searchProducts.reply.parse(await stack.call('searchProducts', { terms }));
  const [milk, butter, nothing] = reply.sections.map(({ matches }) => matches.map(({ product }) => product));
  expect(milk[0].name).toMatch(/^Leite/);
  expect(butter[0].name).toMatch(/^Manteiga/);
  expect(butter.filter(({ promoPrice }) => promoPrice === null)).toEqual([]);
  expect(nothing).toEqual([]);
});

test("a shopper's usual comes first even with the retailer hanging, and a guest gets text relevance", async ({
  stack,
  faults,
}) => {
  const usual = stack.product('Leite Magro Vale Claro');
  const { token } = await stack.newShopper(bought(usual, 9));
  faults.retailer('hanging');

  const [first] = await matchesFor(stack, 'leite', token);
  const asGuest = (await matchesFor(stack, 'leite')).find(({ product }) => product.sku === usual.sku);
  expect(first).toMatchObject({ product: usual, bought: 9 });
  expect(asGuest.bought).toBe(0);
  expect(first.score).toBeCloseTo(asGuest.score * 1.5 * 1.1);
});

test('a 10,000-character term, or an eleventh, is refused', async ({ stack }) => {
  expect(await outcome(matchesFor(stack, 'a'.repeat(10_000)))).toBe('command-too-long');
  expect(await outcome(stack.call('searchProducts', { terms: Array(11).fill({ text: 'pão' }) }))).toBe(
    'command-too-long',
  );
});

test('a barcode gives its product, nothing, or a reason', async ({ stack }) => {
  const product = { ...stack.product('Leite Magro Vale Claro'), ean: ['36000291452', '042100005264', '2675745000000'] };
  await stack.replaceCatalogue([product]);

  for (const ean of ['0036000291452', '04252614', '2675745004590']) {
    expect(await stack.call('lookupBarcode', { ean })).toEqual({ product });
  }
  expect(await stack.call('lookupBarcode', { ean: '4006381333931' })).toEqual({ product: null });
  expect(await outcome(stack.call('lookupBarcode', { ean: 'leite' }))).toBe('invalid-barcode');
});
