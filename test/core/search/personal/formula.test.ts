import * as fc from 'fast-check';
import { search } from '@/core/search';
import { sectionSchema } from '@/core/search/section';
import { bought, PRODUCTS, productsOf, shop, shopOf, TODAY } from '@/test/core/search/shop';

const SKIMMED = 'Leite UHT Magro Prado';
const scoreOf = (purchases) => shop.matches('leite', purchases).find(({ product }) => product.sku === SKIMMED).score;

describe('the formula', () => {
  test('a guest gets the text relevance alone', () => {
    expect(scoreOf([])).toBe(0.7);
  });

  test.each([
    [1, '2026-06-01', 0.80536049848],
    [9, '2026-06-01', 1.05],
    [99, '2026-06-01', 1.4],
    [9, TODAY, 1.155],
    [12, '2027-01-02', 1.19886819064],
  ])('%i purchases, the last on %s, score %f', (count, day, score) => {
    expect(scoreOf([bought(SKIMMED, count, day)])).toBeCloseTo(score, 10);
  });

  test('a purchase is recent for 30 days, and not on the 31st', () => {
    expect(scoreOf([bought(SKIMMED, 9, '2026-12-08')])).toBeCloseTo(1.155, 10);
    expect(scoreOf([bought(SKIMMED, 9, '2026-12-07')])).toBeCloseTo(1.05, 10);
  });

  test('each shopper gets their own product first, with how often they bought it', () => {
    for (const sku of [SKIMMED, 'Leite UHT Meio Gordo sem Lactose Prado']) {
      expect(shop.matches('leite', [bought(sku, 2)])[0]).toMatchObject({ product: { sku }, bought: 2 });
    }
  });

  test('a guest gets the plain, typical product first', () => {
    expect(shop.found('leite')[0]).toBe('Leite UHT Meio Gordo Prado');
  });

  test('the ordinary variety leads, even where the shop stocks more of another', () => {
    const sugars = productsOf('Açúcar Mascavado Cana | Cana\nAçúcar Mascavado Ilha | Ilha\nAçúcar Branco Cana | Cana');
    expect(shopOf(sugars).found('açúcar')[0]).toBe('Açúcar Branco Cana');
  });

  test('the usual product leads the best 20 of any number', () => {
    const wines = productsOf(Array.from({ length: 200 }, (_, lot) => `Vinho Lote ${lot}`).join('\n'));
    const found = shopOf(wines).found('vinho', [bought('Vinho Lote 199', 1)]);
    expect([found.length, found[0]]).toEqual([20, 'Vinho Lote 199']);
  });
});

test('"em promoção" keeps the promotions that run today, whatever was bought', () => {
  const [today, open, expired, none] = productsOf('Café Hoje\nCafé Aberto\nCafé Ontem\nCafé Caro');
  const products = [
    { ...today, promoPrice: 1, promoEnds: TODAY },
    { ...open, promoPrice: 1 },
    { ...expired, promoPrice: 1, promoEnds: '2027-01-06' },
    none,
  ];
  const found = shopOf(products).found('café em promoção', [bought('Café Ontem', 50), bought('Café Caro', 50)]);
  expect(found.sort()).toEqual(['Café Aberto', 'Café Hoje']);
});

describe('for any input', () => {
  const skus = PRODUCTS.map(({ sku }) => sku);
  const word = fc.constantFrom(...skus.join(' ').split(' '), 'sem', '1,5', 'l', 'x', 'constructor', '__proto__');
  const text = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => words.join(' ')),
  );

  test('a search gives a valid section, best first', () => {
    const answers = fc.property(text, fc.integer({ min: 1, max: 99 }), (text, quantity) => {
      for (const section of search(shop.index, [{ text, quantity, promoOnly: false }], [], TODAY)) {
        const scores = sectionSchema.parse(section).matches.map(({ score }) => score);
        expect(scores).toEqual([...scores].sort((a, b) => b - a));
      }
    });
    fc.assert(answers, { seed: 1, numRuns: 1000 });
  });

  test('any catalogue can be indexed and searched', () => {
    const label = fc.record({ name: text, brand: text, size: text, category: text });
    const indexes = fc.property(fc.array(label), text, (labels, text) => {
      const { index } = shopOf(labels.map((fields, sku) => ({ ...PRODUCTS[0], ...fields, sku: String(sku) })));
      const sections = search(index, [{ text, quantity: 1, promoOnly: false }], [], TODAY);
      expect(sectionSchema.array().safeParse(sections).success).toBe(true);
    });
    fc.assert(indexes, { seed: 1, numRuns: 40 });
  });

  test('buying a product more never lowers its rank', () => {
    const purchase = fc.record({
      sku: fc.constantFrom(...skus),
      count: fc.integer({ min: 1, max: 200 }),
      lastPurchased: fc.constantFrom('2026-06-01', TODAY),
    });
    const history = fc.uniqueArray(purchase, { minLength: 1, selector: ({ sku }) => sku, size: 'medium' });
    const rises = fc.property(history, fc.integer({ min: 1, max: 50 }), ([first, ...others], more) => {
      const rank = (count) => shop.found(first.sku.split(' ')[0], [{ ...first, count }, ...others]).indexOf(first.sku);
      expect(rank(first.count + more)).toBeGreaterThanOrEqual(0);
      expect(rank(first.count + more)).toBeLessThanOrEqual(rank(first.count));
    });
    fc.assert(rises, { seed: 1, numRuns: 300 });
  });
});
