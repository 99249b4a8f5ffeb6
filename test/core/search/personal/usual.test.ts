import { usualChoice } from '@/core/search/choice';
import { added, history, weekly, weeks } from '@/test/core/search/personal/household';
import { bought, productsOf, shopOf, TODAY } from '@/test/core/search/shop';

const PRODUCTS = productsOf(`
  [Laticínios]
  Leite Meio Gordo Prado | Prado | 1 L
  Leite Meio Gordo sem Lactose Prado | Prado | 1 L
  Leite Magro Serra | Serra | 1 L
  Doce de Leite Serra | Serra | 400 g
  Manteiga com Sal Prado | Prado | 250 g
  Manteiga com Sal Serra | Serra | 250 g
  Manteiga sem Sal Serra | Serra | 250 g
  [Frescos]
  Melancia | | 4 kg`);
const [PLAIN, FREE, SKIMMED, SWEET, SALTED, OTHER_SALTED, UNSALTED] = PRODUCTS.map(({ sku }) => sku);
const shop = shopOf(PRODUCTS.map((product) => (product.sku === PLAIN ? { ...product, promoPrice: 1 } : product)));

const ask = (command, weeksByName) => shop.ask(command, history(weeksByName))[0];
const notes = ({ matches }) => matches.filter(({ bought }) => bought).map(({ product, note }) => [product.sku, note]);

describe('"leite" adds', () => {
  test.each([
    ['three purchases, however old', { [PLAIN]: weeks(100, 102) }, PLAIN],
    ['two purchases with one recent', { [PLAIN]: [1, 9] }, PLAIN],
    ['a habit with one other purchase among its last eight', { [PLAIN]: [1, ...weeks(3, 20)], [FREE]: [2] }, PLAIN],
    ['a habit, beside one of two years ago', { [PLAIN]: weeks(1, 60), [SKIMMED]: weeks(100, 102) }, PLAIN],
    ['a habit, beside another that joins it now and then', { [PLAIN]: weeks(1, 9), [FREE]: [1, 3, 5, 7] }, PLAIN],
    ['the product that has had the last four weeks to itself', { [PLAIN]: weeks(5, 40), [FREE]: weeks(1, 4) }, FREE],
    ['an old habit that is back', { [PLAIN]: [...weeks(1, 7), 30], [FREE]: weeks(8, 29) }, PLAIN],
    ['a habit, whatever else has the word', { [PLAIN]: weeks(5, 8), [SWEET]: weeks(1, 40) }, PLAIN],
  ])('%s', (_, purchases, usual) => {
    expect(ask('leite', purchases).usual).toBe(usual);
  });
});

describe('"leite" adds nothing after', () => {
  test.each([
    ['no purchase', {}, false],
    ['one purchase', { [PLAIN]: [1] }, false],
    ['two old purchases', { [PLAIN]: [8, 9] }, false],
    ['another product the last time', { [PLAIN]: weeks(2, 22), [FREE]: [1] }, true],
    ['another product the last three times', { [PLAIN]: weeks(4, 22), [FREE]: weeks(1, 3) }, true],
    ['two other purchases among the last eight', { [PLAIN]: [1, ...weeks(4, 20)], [FREE]: [2], [SKIMMED]: [3] }, true],
    ['two products each week', { [PLAIN]: weeks(1, 8), [FREE]: weeks(1, 8) }, true],
    ['two products in most weeks', { [PLAIN]: weeks(1, 8), [FREE]: weeks(3, 8) }, true],
    ['two products in turn', { [PLAIN]: [...weeks(1, 4), 9], [FREE]: weeks(5, 8) }, true],
  ])('%s', (_, purchases, isContested) => {
    expect(ask('leite', purchases)).toMatchObject({ usual: null, isContested });
  });
});

test('a replaced habit keeps its place by the formula, and each card says which it is', () => {
  const section = ask('leite', { [PLAIN]: weeks(11, 80), [FREE]: weeks(1, 10) });
  expect(notes(section)).toEqual([
    [PLAIN, { kind: 'former', lastPurchased: '2026-10-22' }],
    [FREE, { kind: 'usual' }],
  ]);
  expect(usualChoice(section).product.sku).toBe(FREE);
});

test('a habit is called former after it has missed three days, and no sooner', () => {
  const noteAfter = (missed) => notes(ask('leite', { [PLAIN]: weeks(missed + 1, 30), [FREE]: weeks(1, missed) }))[0][1];
  expect([noteAfter(2), noteAfter(3)?.kind]).toEqual([undefined, 'former']);
});

test("a replaced habit is no safe first card when the usual's amount is in doubt", () => {
  const section = ask('50 leites', { [PLAIN]: weeks(11, 80), [FREE]: weeks(1, 10) });
  expect(section).toMatchObject({ usual: null, isContested: true });
});

test('a promotion does not bring back a replaced habit', () => {
  expect(ask('leite em promoção', { [PLAIN]: weeks(11, 40), [FREE]: weeks(1, 10) }).usual).toBeNull();
  expect(ask('leite em promoção', { [PLAIN]: weeks(1, 10), [FREE]: weeks(11, 40) }).usual).toBe(PLAIN);
});

test('the usual is among the matches, however many old habits outscore it', () => {
  const wines = productsOf(Array.from({ length: 30 }, (_, lot) => `Vinho Lote ${lot}`).join('\n'));
  const purchases = Object.fromEntries(wines.map(({ sku }, lot) => [sku, lot ? weeks(10, 60) : weeks(1, 8)]));
  const sections = shopOf(wines).ask('vinho', history(purchases));
  expect([sections[0].matches.length, added(sections)]).toEqual([20, [1, 'Vinho Lote 0']]);
});

test('stats with no dates add their one strong match', () => {
  expect(added(shop.ask('leite', [bought(PLAIN, 3), bought(FREE, 1, TODAY)]))).toEqual([1, PLAIN]);
  expect(added(shop.ask('leite', [bought(PLAIN, 30), bought(FREE, 3, TODAY)]))).toBeNull();
});

test('only a command of one term adds with no tap, though each section has its usual', () => {
  const sections = shop.ask('2 leites mais manteiga', weekly(PLAIN));
  expect([added(sections), added([])]).toEqual([null, null]);
  expect(sections.map((section) => usualChoice(section)?.quantity)).toEqual([2, undefined]);
});

describe('a product that was never bought', () => {
  test('is added when the term names it and no other', () => {
    expect(added(shop.ask('leite magro'))).toEqual([1, SKIMMED]);
  });

  test.each(['melancia', 'melancia de 4 kg', '4 kg de melancia'])('is not added for "%s"', (command) => {
    expect(shop.ask(command)).toMatchObject([{ matches: [{ product: { sku: 'Melancia' } }], usual: null }]);
  });

  test('is not added for a shopper with a usual of that kind', () => {
    expect(added(shop.ask('leite magro', weekly(PLAIN)))).toBeNull();
  });
});

describe('a usual whose SKU has left the catalogue', () => {
  test('is still the usual under its new SKU, with its purchases and its quantity', () => {
    const purchases = history({ old: weeks(3, 22), [UNSALTED]: [1] }, { old: { name: UNSALTED, quantity: 2 } });
    const [{ matches, usual }] = shop.ask('manteiga', purchases);
    expect([usual, matches[0].bought, matches[0].usualQuantity]).toEqual([UNSALTED, 21, 2]);
  });

  const GONE = 'Manteiga sem Sal Ilha';

  test('gives way to the most alike, which is not added', () => {
    const { matches, usual } = ask('manteiga', { [GONE]: weeks(3, 22) });
    expect([matches[0].product.sku, matches[0].note, usual]).toEqual([UNSALTED, { kind: 'similar' }, null]);
  });

  test('is known by its brand too', () => {
    const first = (gone) => ask('manteiga', { [gone]: weeks(3, 22) }).matches[0].product.sku;
    expect(['Manteiga com Sal Cremosa Prado', 'Serra Manteiga com Sal Cremosa'].map(first)).toEqual([
      SALTED,
      OTHER_SALTED,
    ]);
  });

  test('does not bring back the habit that it replaced', () => {
    expect(ask('manteiga', { [GONE]: weeks(3, 22), [SALTED]: weeks(50, 60) }).usual).toBeNull();
  });

  test('does not contest what was bought after it, or in another kind', () => {
    expect(ask('manteiga', { [GONE]: weeks(3, 22), [SALTED]: [1, 2] }).usual).toBe(SALTED);
    expect(ask('manteiga com sal', { [GONE]: weeks(3, 22), [SALTED]: weeks(50, 60) }).usual).toBe(SALTED);
    expect(ask('leite', { 'Leite de Coco Ilha': weeks(1, 9), [PLAIN]: weeks(5, 9) }).usual).toBe(PLAIN);
  });
});
