import { markersOf, sensesOf } from '@/core/search/language/senses';
import { buildSpeller, corrections, soundOf } from '@/core/search/language/speller';
import { keysOf, tokensOf } from '@/core/search/language/tokens';
import { COMPOUNDS } from '@/core/search/lexicon/compounds';
import { FAMILIES } from '@/core/search/lexicon/families';
import { SYNONYM_RULES, STAND_INS } from '@/core/search/lexicon/synonyms';
import { marksOf, marksOffered, piecesIn, takeSizes } from '@/core/size';
import { fold } from '@/core/text';

test('folding drops case and accents, composed or not', () => {
  expect(['PÃO de Açúcar', 'pa\u0303o de ac\u0327u\u0301car'].map(fold)).toEqual(['pao de acucar', 'pao de acucar']);
});

describe('keys', () => {
  test.each([
    ['pães', 'pão'],
    ['limões', 'limão'],
    ['pastéis', 'pastel'],
    ['atuns', 'atum'],
    ['nozes', 'noz'],
    ['hambúrgueres', 'hambúrguer'],
    ['vinagres', 'vinagre'],
    ['ananases', 'ananás'],
    ['protector', 'protetor'],
    ["Lay's", 'lays'],
    ['DET. LOUÇA', 'detergente para a loiça'],
    ['M/GORDO S/LACTOSE', 'meio-gordo sem lactose'],
    ['sem adição de açúcares', 'zero açúcar'],
  ])('"%s" is "%s"', (a, b) => expect(keysOf(a)).toEqual(keysOf(b)));

  test.each([
    ['pimento', 'pimenta'],
    ['pilhas AA', 'pilhas AAA'],
    ['com gás', 'sem gás'],
  ])('"%s" is not "%s"', (a, b) => expect(keysOf(a)).not.toEqual(keysOf(b)));

  test('a word remembers how it hangs on the one before', () => {
    const links = tokensOf('Ração Seca p/ o Gato de Casa c/ Atum e Arroz').map(({ connective }) => connective);
    expect(links).toEqual(['none', 'none', 'para', 'de', 'com', 'e']);
  });
});

describe('sizes', () => {
  const sizes = (text) => takeSizes(text).sizes;

  test.each([
    ['1,5 L', ['1500g']],
    ['150cl', ['1500g']],
    ['1.500 ml', ['1500g']],
    ['um litro e meio', ['1500g']],
    ['meio quilo', ['500g']],
    ['duzentos e cinquenta gramas', ['250g']],
    ['de litro', ['1000g']],
    ['6 × 0.33l', ['6un', '330g']],
    ['pack de 24', ['24un']],
    ['15+5 UN', ['20un']],
    ['meia dúzia', ['6un']],
    ['Tamanho 4 (9-14 kg)', []],
    ['3x120(84)g', ['3un', '120g']],
    ['075l', ['750g']],
    ['6 rolos = 12 rolos', ['6un']],
  ])('"%s"', (text, marks) => expect(sizes(text).flatMap(marksOf)).toEqual(marks));

  test('a pack has its whole weight, but small bottles do not add up to a large one', () => {
    expect(marksOffered(sizes('4 x 250 g'))).toContain('1000g');
    expect(marksOffered(sizes('4 x 25 cl'))).not.toContain('1000g');
  });

  test('washes and metres are no pieces', () => {
    expect(['12 rolos', '6x1 L', '40 doses', '30 m', ''].map((text) => piecesIn(sizes(text)))).toEqual([
      12, 6, 1, 1, 1,
    ]);
  });
});

describe('the speller', () => {
  const speller = buildSpeller([
    'manteiga',
    'acucar',
    'vassoura',
    'sopa',
    'cenoura',
    'detergente',
    'cereal',
    'salsicha',
    'mola',
  ]);

  test.each([
    ['xa', 'cha'],
    ['keijo', 'queijo'],
    ['serveja', 'cerveja'],
    ['broculo', 'brocolo'],
    ['igienico', 'higienico'],
  ])('"%s" sounds like "%s"', (a, b) => expect(soundOf(a)).toBe(soundOf(b)));

  test.each([
    ['mantega', 'manteiga'],
    ['manteigga', 'manteiga'],
    ['cenoira', 'cenoura'],
    ['assucar', 'acucar'],
    ['vacoura', 'vassoura'],
    ['detrejente', 'detergente'],
    ['cereia', 'cereal'],
    ['salxixa', 'salsicha'],
    ['sofa', undefined],
    ['mula', undefined],
  ])('"%s" is corrected to %s', (typed, word) => expect(corrections(speller, typed, () => true)[0]).toBe(word));
});

describe('the lexicon', () => {
  test('every phrase has a word that counts', () => {
    const phrases = [...Object.values(SYNONYM_RULES), STAND_INS].flatMap((lines) => lines.trim().split(/[\n,=>]| -/));
    expect(phrases.filter((phrase) => keysOf(phrase).length === 0)).toEqual([]);
  });

  test('each member of a family, and each word of a compound, is one key', () => {
    const words = [...Object.values(FAMILIES), ...Object.entries(COMPOUNDS).flat()].flatMap((list) =>
      list.split(/[,|]/),
    );
    expect(words.filter((word) => keysOf(word).length !== 1)).toEqual([]);
  });

  test("a noun's compounds fit in the bits of a number, and the noun alone is none of them", () => {
    for (const noun of [...Object.keys(COMPOUNDS), ...Object.values(FAMILIES)].flatMap(keysOf)) {
      const markers = markersOf(noun) ?? new Map();
      expect([...markers.values()].filter(({ sense }) => sense > 2 ** 30)).toEqual([]);
      expect(sensesOf(markers, [noun])).toBe(0);
    }
  });
});
