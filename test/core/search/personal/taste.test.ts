import * as fc from 'fast-check';
import { sectionSchema } from '@/core/search/section';
import { history, weekly, weeks } from '@/test/core/search/personal/household';
import { CANDLES, PRODUCTS, promoting, supermarket } from '@/test/core/search/personal/supermarket';
import { productsOf, shopOf, TODAY } from '@/test/core/search/shop';

const FREE_MILK = 'Leite Meio Gordo sem Lactose Prado';
const FREE_YOGHURT = 'Iogurte Natural sem Lactose Prado';
const FREE_CREAM = ['Natas Leves sem Lactose Ilha', { kind: 'diet', diet: 'lactose-free' }];

/** The first card that was never bought, and what it says. */
function suggestion(command, purchases, shop = supermarket) {
  const { product, note } = shop.matches(command, purchases).find(({ bought }) => !bought);
  return [product.sku, note];
}

describe('a diet', () => {
  test('that is kept in two kinds comes first in a third, and is not added', () => {
    expect(suggestion('natas', weekly(FREE_MILK, FREE_YOGHURT))).toEqual(FREE_CREAM);
    expect(supermarket.ask('natas', weekly(FREE_MILK, FREE_YOGHURT))[0].usual).toBeNull();
  });

  test('shows among twenty other regulars', () => {
    expect(suggestion('natas', weekly(FREE_MILK, FREE_YOGHURT, ...CANDLES.slice(0, 20)))).toEqual(FREE_CREAM);
  });

  test('comes before the very amount asked for', () => {
    expect(suggestion('500 ml de natas', weekly(FREE_MILK, FREE_YOGHURT))).toEqual(FREE_CREAM);
  });

  test('shows even in a shop that is full of it', () => {
    const shop = shopOf(PRODUCTS.filter(({ name }) => /^(Arroz|Farinha|Mel|Vinagre)/.test(name)));
    const purchases = weekly('Arroz Biológico Raiz', 'Mel Biológico Raiz', 'Vinagre Seara', 'Vinagre Monte');
    expect(suggestion('farinha', purchases, shop)).toEqual([
      'Farinha Biológico Raiz',
      { kind: 'diet', diet: 'organic' },
    ]);
  });

  test.each([
    ['single purchases', history({ [FREE_MILK]: [1], [FREE_YOGHURT]: [1] })],
    ['one kind', weekly(FREE_MILK, 'Leite Magro sem Lactose Serra')],
    ['a year ago', history({ [FREE_MILK]: weeks(52, 60), [FREE_YOGHURT]: weeks(52, 60) })],
    ['two regulars in a hundred', weekly(FREE_MILK, FREE_YOGHURT, ...CANDLES.slice(0, 98))],
  ])('is not read from %s', (_, purchases) => {
    expect(suggestion('natas', purchases)).toEqual(suggestion('natas', []));
  });

  test('gives way to what the household buys of that very kind', () => {
    expect(suggestion('natas', weekly(FREE_MILK, FREE_YOGHURT, 'Natas Prado'))[0]).toBe('Natas Serra');
  });
});

describe('a brand', () => {
  test('that is kept in three kinds comes first in a fourth', () => {
    const purchases = weekly('Arroz Especial Poupa', 'Mel Especial Poupa', 'Vinagre Especial Poupa');
    expect(suggestion('farinha', purchases)).toEqual(['Farinha Especial Poupa', { kind: 'brand', brand: 'Poupa' }]);
  });

  test('is not read from two kinds, or from kinds in which the shop has no other', () => {
    expect(suggestion('farinha', weekly('Arroz Especial Poupa', 'Mel Especial Poupa'))[1]).toBeUndefined();
    expect(suggestion('pano', weekly('Esfregão Lar', 'Vassoura Lar', 'Balde Lar'))).toEqual(['Pano Brilho', undefined]);
  });
});

describe('what is like the usual', () => {
  test('is of its brand, where the term asks for another variety', () => {
    expect(suggestion('fraldas tamanho 5', [])[0]).toBe('Fraldas Tamanho 5 Pluma');
    expect(suggestion('fraldas tamanho 5', weekly('Fraldas Noite Tamanho 4 Miminho'))).toEqual([
      'Fraldas Noite Tamanho 5 Miminho',
      { kind: 'brand', brand: 'Miminho' },
    ]);
    expect(suggestion('café moído', weekly('Café Cápsulas Suave Farol'))[0]).toBe('Café Moído Intenso Farol');
  });

  test('has its diet before its brand', () => {
    expect(suggestion('iogurte grego', weekly(FREE_YOGHURT))).toEqual([
      'Iogurte Grego sem Lactose Serra',
      { kind: 'similar' },
    ]);
  });

  test.each([
    ['the variety', 'leite', 'Leite Meio Gordo Prado', 'Leite Meio Gordo Escolar Serra', 'Leite Magro Prado'],
    ['no other diet', 'leite', 'Leite Meio Gordo Prado', 'Leite Meio Gordo de Pastagem Fresco Ilha', FREE_MILK],
    [
      'the nappy size',
      'fraldas',
      'Fraldas Noite Tamanho 4 Miminho',
      'Fraldas Tamanho 4 Pluma',
      'Fraldas Noite Tamanho 5 Miminho',
    ],
    [
      'the machine',
      'café',
      'Café Cápsulas Intenso Nespresso Farol',
      'Café Cápsulas Suave Nespresso Roça',
      'Café Cápsulas Intenso Dolce Gusto Farol',
    ],
  ])('has %s before the brand, among promotions', (_, kind, usual, alike, ofBrand) => {
    expect(promoting(alike, ofBrand).found(`${kind} em promoção`, weekly(usual))).toEqual([alike, ofBrand]);
  });

  test('is of its variety, however rare, before its region and brand', () => {
    const reds = ['Douro', 'Douro', 'Dão', 'Dão', 'Tejo'].map((region, lot) => `Vinho Tinto ${region} Lote ${lot}`);
    const shop = shopOf(productsOf([...reds, 'Vinho Tinto Douro Encosta | Encosta', 'Vinho Rosé Tejo'].join('\n')));
    expect(suggestion('vinho', weekly('Vinho Rosé Douro Encosta'), shop)[0]).toBe('Vinho Rosé Tejo');
  });

  test('is of its size, all else being equal', () => {
    expect(suggestion('leite', weekly('Leite Meio Gordo Prado'))[0]).toBe('Leite Meio Gordo de Pastagem Fresco Ilha');
    expect(suggestion('leite', weekly('Leite Meio Gordo Vale 200 ml'))[0]).toBe('Leite Meio Gordo Escolar Serra');
  });

  test('follows the present habit, and not the most bought', () => {
    const shop = promoting('Fraldas Tamanho 4 Pluma', 'Fraldas Tamanho 5 Pluma');
    const purchases = history({
      'Fraldas Noite Tamanho 4 Miminho': weeks(3, 30),
      'Fraldas Noite Tamanho 5 Miminho': [1, 2],
    });
    expect(shop.found('fraldas em promoção', purchases)[0]).toBe('Fraldas Tamanho 5 Pluma');
  });

  test('is not called alike for a size alone', () => {
    const shop = promoting('Iogurte Natural Serra');
    expect(suggestion('iogurte em promoção', weekly('Iogurte Grego Prado'), shop)[1]).toBeUndefined();
  });
});

describe('for any history and command', () => {
  const names = PRODUCTS.map(({ sku }) => sku).filter((name) => !CANDLES.includes(name));
  const nouns = [...new Set(names.map((name) => name.split(' ')[0]))];
  const command = fc
    .tuple(fc.constantFrom('', '', '2 ', '6 ', '1 kg de '), fc.constantFrom(...nouns, 'leite magro', 'prado'))
    .map((parts) => parts.join(''));
  const purchases = fc
    .dictionary(
      fc.constantFrom(...names, 'Leite Magro Vale', 'Natas sem Lactose Vale'),
      fc.uniqueArray(fc.integer({ min: 0, max: 12 }), { minLength: 1 }),
      { maxKeys: 20 },
    )
    .map((bought) => history(bought));
  const holds = (predicate) => fc.assert(fc.property(command, purchases, predicate), { seed: 1, numRuns: 200 });

  test('taste changes no score, and never reorders unequal ones', () => {
    holds((input, stats) => {
      const relevance = new Map(supermarket.matches(input).map(({ product, score }) => [product.sku, score]));
      const matches = supermarket.matches(input, stats);
      const byFormula = matches.map(({ product: { sku } }) => {
        const { count = 0, lastPurchased = '2000-01-01' } = stats.find((stat) => stat.sku === sku) ?? {};
        const isRecent = Date.parse(TODAY) - Date.parse(lastPurchased) <= 30 * 86_400_000;
        return relevance.get(sku) * ((1 + 0.5 * Math.log10(1 + count)) * (isRecent ? 1.1 : 1));
      });
      expect(matches.map(({ score }) => score)).toEqual(byFormula);
      expect(byFormula).toEqual([...byFormula].sort((a, b) => b - a));
    });
  });

  test("a guest's results depend on the text alone, whoever searched before", () => {
    const untouched = shopOf(PRODUCTS);
    holds((input, stats) => {
      supermarket.ask(input, stats);
      expect(supermarket.ask(input)).toEqual(untouched.ask(input));
    });
  });

  test('the usual is a strong match among those shown, and the reply has no undefined field', () => {
    holds((input, stats) => {
      const [section] = supermarket.ask(input, stats);
      const asSent = JSON.parse(JSON.stringify(section.matches, (_, value) => value ?? null));
      const { matches, usual } = sectionSchema.parse({ ...section, matches: asSent });
      const strong = matches.filter(({ score, isAmountInDoubt }) => score >= 0.9 && !isAmountInDoubt);
      expect([null, ...strong.map(({ product }) => product.sku)]).toContain(usual);
    });
  });
});
