import { indexListings, purchasesOf } from '@/core/relisting';

const BUTTER = 'Manteiga com Sal Prado';
const product = (sku, name = BUTTER) => ({ sku, name });
const stat = (sku, count, lastPurchased, name = BUTTER) => ({ sku, name, count, lastPurchased, gaps: [] });
const rows = (products, ...stats) =>
  purchasesOf(stats, indexListings(products)).map(({ sku, count, product }) => [sku, count, product !== null]);

test('a product that is listed again under a new SKU keeps its purchases, and takes its new name', () => {
  const old = stat('old', 20, '2026-11-01', 'MANTEIGA  COM SAL - PRADO');
  expect(purchasesOf([old], indexListings([product('new')] as never))).toEqual([
    { sku: 'new', name: BUTTER, count: 20, lastPurchased: '2026-11-01', product: product('new') },
  ]);
});

test('the purchases under each of its SKUs make one row, which takes its place by their sum', () => {
  const stats = [
    stat('milk', 12, '2026-12-01', 'Leite'),
    stat('oldest', 8, '2025-01-01'),
    stat('old', 5, '2026-06-01'),
    stat('new', 1, '2026-12-01'),
  ];
  expect(rows([product('new'), product('milk', 'Leite')], ...stats)).toEqual([
    ['new', 14, true],
    ['milk', 12, true],
  ]);
});

test('a product that is gone for good keeps its row and its last name', () => {
  const listings = indexListings([product('other', 'Manteiga sem Sal Prado')] as never);
  expect(purchasesOf([stat('old', 20, '2026-11-01')], listings)).toMatchObject([{ name: BUTTER, product: null }]);
});

test('purchases do not move where two products have the name', () => {
  expect(rows([product('small'), product('large')], stat('old', 20, '2026-11-01'))).toEqual([['old', 20, false]]);
});

test('purchases do not move to a namesake that was bought while the old product was still sold', () => {
  expect(rows([product('small')], stat('large', 20, '2026-11-01'), stat('small', 1, '2026-10-01'))).toEqual([
    ['large', 20, false],
    ['small', 1, true],
  ]);
});
