import { textRelevance } from '@/core/search/matching/relevance';
import { STRONG_SCORE } from '@/core/search/section';
import * as weights from '@/core/search/weights';
import { bought, productsOf, shopOf } from '@/test/core/search/shop';

/** A listing here has its lines parted by semicolons. */
const shopFrom = (listing) => shopOf(productsOf(listing.replaceAll(';', '\n')));
const several = (count, line) =>
  Array.from({ length: count }, (_, n) => line.replace(/ \||$/, ` ${n + 101}$&`)).join(';');

const isFirst =
  (name, text, listing, purchases = []) =>
  () =>
    shopFrom(listing).found(text, purchases)[0] === name;
const isAdded =
  (name, text, listing, purchases = []) =>
  () =>
    shopFrom(listing).ask(text, purchases)[0].usual === name;
const isOfKind = (name, text, listing) => () => {
  const { index } = shopFrom(listing);
  const docId = index.docIdOfSku.get(name);
  return textRelevance(index, text).hits.some(({ hit, relevance }) => relevance >= 0.7 && hit.docIds.includes(docId));
};
const isClosest = (name, text, listing) => () => {
  const [first, second] = textRelevance(shopFrom(listing).index, text).hits;
  return first?.hit.doc.product.name === name && first.relevance !== second?.relevance;
};
const reads = (typed, meant, listing) => () =>
  textRelevance(shopFrom(listing).index, typed).query.clauses[0].key === meant;
const not = (holds) => () => !holds();

const WEEKLY = 50;
const FOOD = `[Mercearia]; ${several(3, 'Arroz')}; Massa Penne; Filtros`;
const TOOLS = `[Bazar]; ${several(10, 'Martelo')}; Massa de Polir`;

/** For each weight: what it is for, a check of that, and a value that wrecks it. */
const EFFECTS = {
  RELEVANCE: {
    named: [
      'a whole name is a strong match',
      () => shopFrom('Arroz Basmati; Arroz Agulha').matches('arroz basmati')[0].score >= STRONG_SCORE,
      0.8,
    ],
    kind: [
      'three purchases make a usual',
      isAdded('Leite Magro', 'leite', 'Leite Magro', [bought('Leite Magro', 3)]),
      0.65,
    ],
    near: [
      'no habit lifts another size over the right one',
      isFirst('Água Fonte', 'água de 6 l', 'Água Fonte || 6 L; Água Serra || 1 L', [bought('Água Serra', WEEKLY)]),
      0.4,
    ],
    partial: [
      'no habit lifts a partial hit to a kind',
      () =>
        shopFrom('Leite Magro Prado | Prado')
          .matches('leite magro prado uht', [bought('Leite Magro Prado', WEEKLY)])
          .every(({ score }) => score < 0.7),
      0.7,
    ],
    namesake: [
      'a namesake comes before a mention',
      isFirst('Leite de Coco', 'leite', 'Doce de Leite; Leite de Coco'),
      0.09,
    ],
    mention: ['a mention comes last', isFirst('Leite de Coco', 'leite', 'Doce de Leite; Leite de Coco'), 0.16],
  },
  CLOSENESS: {
    leastCoverage: [
      'too little of a name finds nothing',
      not(isClosest('Leite Magro', 'leite magro vitaminado extra', 'Leite Magro')),
      0.1,
    ],
    rareWord: [
      'a rare word outweighs a common one',
      isClosest(
        'Sumo Bom Goiaba',
        'sumo tropical goiaba laranja',
        `Sumo Bom Goiaba | Tropical; ${several(9, 'Sumo Laranja | Tropical')}`,
      ),
      0.5,
    ],
    brand: [
      'a brand outweighs a word',
      isClosest('Champô Suave', 'champô suave coco ondina', 'Champô Suave | Ondina; Champô Suave Coco | Alvura'),
      0.5,
    ],
    size: [
      'a size never outweighs a word',
      isClosest(
        'Sumo Manga',
        'sumo manga vitaminado pomar 1 l',
        `Sumo Manga | Pomar | 2 L; Sumo Pera | Pomar | 1 L; ${several(9, 'Arroz')}`,
      ),
      5,
    ],
    unknownWord: [
      'a flourish hides no product',
      isClosest('Sumo Manga', 'sumo manga vitaminado pomar', 'Sumo Manga | Pomar'),
      20,
    ],
    extraDetail: [
      'the shorter name is closer',
      isClosest('Sumo Manga', 'sumo manga vitaminado pomar', 'Sumo Manga Laranja | Pomar; Sumo Manga | Pomar'),
      0,
    ],
    otherKind: [
      'the same kind is closer',
      isClosest(
        'Leite Magro Açores',
        'leite magro vitaminado prado',
        'Leite Magro Açores | Prado; Leite Magro Condensado | Prado',
      ),
      0,
    ],
  },
  TIE_BREAK: {
    inexact: ['own words come before a synonym', isFirst('Sumo Pera', 'sumo', `${several(3, 'Néctar')}; Sumo Pera`), 0],
    otherSize: [
      'a size counts more than a preference',
      isFirst('Água Fonte', 'água pequena barata 33 cl', 'Água Pequena || 1 L; Água Fonte || 33 cl'),
      -1,
    ],
    rareNoun: [
      'a brand shows what it mostly makes',
      not(isFirst('Manteiga', 'prado', `Manteiga | Prado; ${several(4, 'Kefir | Prado')}`)),
      -5,
    ],
    preserved: ['fresh comes before frozen', isFirst('Morangos', 'morangos', 'Morangos Congelados; Morangos'), 0],
    special: ['plain comes before organic', isFirst('Mel', 'mel', 'Mel Biológico; Mel'), 0],
    ordinary: [
      'the ordinary variety comes first',
      isFirst('Açúcar Branco', 'açúcar', 'Açúcar Amarelo; Açúcar Branco'),
      0,
    ],
    bulk: ['a whole fish comes last', isFirst('Corvina B', 'corvina', 'Corvina Z || 4 kg; Corvina B || 300 g'), 0],
    rareDetail: [
      'a common variety comes first',
      not(isFirst('Mel Urze', 'mel', 'Mel Urze; Mel Flores; Mel de Flores')),
      0,
    ],
    rareDepartment: [
      'the usual department comes first',
      not(isFirst('Mel 1', 'mel', '[A > A]; Mel 1; [B > B]; Mel 2; [B > C]; Mel 3')),
      0,
    ],
    rareCategory: [
      'the usual category comes first',
      not(isFirst('Mel 1', 'mel', '[A > A]; Mel 1; [A > B]; Mel 2; Mel 3')),
      0,
    ],
    rareSize: [
      'the usual size comes first',
      not(isFirst('Mel 1', 'mel', 'Mel 1 || 30 g; Mel 2 || 500 g; Mel 3 || 500 g')),
      0,
    ],
    rareBrand: [
      'the usual brand comes first',
      not(isFirst('Mel 1', 'mel', 'Mel 1 | Raiz; Mel 2 | Monte; Mel 3 | Monte')),
      0,
    ],
  },
  TYPOS: {
    rareShare: ['in a small shop every word is real', reads('bolaxa', 'bolaxa', 'Bolaxa; Bolacha'), 1],
    commonerBy: [
      'a rare word is kept beside a commoner one',
      reads('chapa', 'chapa', `Chapa; ${several(9, 'Chupa')}; ${several(5000, 'Arroz')}`),
      5,
    ],
    soundOdds: ['a sound beats a wrong key', reads('xita', 'chita', `Chita; ${several(2, 'Xista')}`), 1],
    missedOrSwapped: ['four letters may lack one', reads('arrz', 'arroz', 'Arroz'), 6],
    nearLetter: ['five letters may have a neighbouring key', reads('leire', 'leite', 'Leite'), 6],
    anyAdded: ['six letters may have one too many', reads('leimte', 'leite', 'Leite'), 7],
    twoFaults: [
      'a long word may be misheard and mistyped',
      reads('dezodoriznte', 'desodorizante', 'Desodorizante'),
      20,
    ],
    anyWrong: ['eight letters may have any one wrong', reads('manteiba', 'manteiga', 'Manteiga'), 9],
    inBrand: ['a short word is not corrected to a brand', reads('vaco', 'vaco', 'Mel | Vasco'), 4],
    inLoanword: ['a short word is not taken for a foreign brand', reads('teri', 'teri', 'Mel | Tairy'), 4],
  },
  LEARNING: {
    nounShare: [
      'a word that seldom opens a name is no noun',
      isOfKind('Dry Gin', 'gin', `[Gin e Rum]; Dry Gin; ${several(4, 'Gin Dry')}`),
      0.1,
    ],
    implyingShare: [
      'a variety stands for its kind',
      isOfKind('Arroz Basmati 101', 'basmati', `${several(3, 'Arroz Basmati')}; Salada Basmati`),
      0.9,
    ],
    untidyUses: [
      'a brand survives an empty field',
      isOfKind('Mel Serra Brava', 'mel serra', 'Mel Serra Brava | Serra Brava; Chá Serra'),
      0,
    ],
    typoRatio: [
      "a retailer's typo is mended",
      isOfKind('Bolacjas Maria', 'bolachas', `${several(5, 'Bolachas')}; Bolacjas Maria`),
      6,
    ],
    foodShare: [
      'a department of mostly food sells food',
      not(isOfKind('Massa de Polir', 'massa', `${FOOD}; ${TOOLS}`)),
      0.9,
    ],
    nonFoodShare: [
      'a department of little food sells none',
      not(isOfKind('Massa de Polir', 'massa', `${FOOD}; ${TOOLS}`)),
      0,
    ],
  },
};

describe.each(Object.entries(weights))('%s', (table, values) => {
  afterEach(() => jest.restoreAllMocks());

  test('each weight has its effect shown here', () => {
    expect(Object.keys(EFFECTS[table])).toEqual(Object.keys(values));
  });

  test.each(Object.entries(EFFECTS[table]).map((entry) => entry.flat()))('%s: %s', (name, _, holds, wrecked) => {
    expect(holds()).toBe(true);
    jest.replaceProperty(values, name, wrecked);
    expect(holds()).toBe(false);
  });
});
