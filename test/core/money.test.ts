import { lisbonDay } from '@/core/day';
import { costOf, isOnPromotion, percentOff } from '@/core/money';

const coffee = { price: 3.99, promoPrice: 2.79, promoEnds: '2027-07-10' };

test('sums are in whole cents', () => {
  const choices = [
    { product: coffee, quantity: 3 },
    { product: { price: 1.15, promoPrice: null, promoEnds: null }, quantity: 99 },
  ];
  expect(costOf(choices, '2027-07-01')).toEqual({ due: 837 + 11_385, regular: 1_197 + 11_385 });
  expect(percentOff(costOf(choices.slice(0, 1), '2027-07-01'))).toBe(30);
});

test('a promotion counts through its end date in Lisbon', () => {
  expect(isOnPromotion(coffee, lisbonDay(new Date('2027-07-10T22:59:59Z')))).toBe(true);
  expect(isOnPromotion(coffee, lisbonDay(new Date('2027-07-10T23:00:00Z')))).toBe(false);
});

test('a promotion with no end date counts, and one that lowers nothing does not', () => {
  expect(isOnPromotion({ ...coffee, promoEnds: null }, '2030-01-01')).toBe(true);
  expect(isOnPromotion({ ...coffee, promoPrice: 4.5 }, '2027-07-01')).toBe(false);
});

test('a promotional price of nothing is no promotion', () => {
  expect(costOf([{ product: { ...coffee, promoPrice: 0 }, quantity: 1 }], '2027-07-01')).toEqual({
    due: 399,
    regular: 399,
  });
});
