import * as fc from 'fast-check';
import { termsOf } from '@/core/command/parse';
import { buildIndex, search } from '@/core/search';
import { sectionSchema } from '@/core/search/section';
import { segment } from '@/core/search/segmentation';
import { readSampleCatalogue } from '@/dev/sample/catalogue';
import { brief, casesOf, written } from '@/test/core/command/read';

const TODAY = '2027-01-07';
const products = readSampleCatalogue('').map(({ product }) => product);
const index = buildIndex(products);
const sectionsOf = (command, purchases = []) => search(index, termsOf(command), purchases, TODAY);

/** Each section's term, with a "?" if nothing was found. */
const parts = (command) =>
  brief(sectionsOf(command).map(({ term, matches }) => written(term) + (matches.length ? '' : '?')));
const divides = (table) =>
  test.each(casesOf(table))('"%s" is %j', (command, terms) => expect(parts(command)).toEqual(terms));

describe('several products in one breath', () =>
  divides(`
    leite e ovos => leite | ovos
    queijo e fiambre => queijo | fiambre
    2 leites pão manteiga => 2 leites | pão | manteiga
    pão leite ovos => pão | leite | ovos
    arroz massa atum azeite => arroz | massa | atum | azeite
    iogurtes 4 bananas => iogurtes | 4 bananas
    pão de forma manteiga queijo fatiado fiambre de peru => pão de forma | manteiga | queijo fatiado | fiambre de peru
    bolachas de água e sal e chá de cidreira => bolachas de água e sal | chá de cidreira
    feijão manteiga tomate cereja sumo laranja => feijão manteiga | tomate cereja | sumo laranja
    água de litro e meio pizza quatro queijos => água de litro e meio | pizza quatro queijos
    azeite 3 litros leite 2 quilos de batatas => azeite 3 litros | leite | 2 quilos de batatas
    ovos uma dúzia leite seis pacotes => 12 ovos | 6 pacotes de leite
    pão e leite, 6 pacotes => pão | 6 pacotes de leite
    leite magro dois pacotes não três pacotes => 3 pacotes de leite magro
    preciso de leite de ovos de cebolas e de pão => leite | ovos | cebolas | pão
    preciso de pão de forma e de ovos => pão de forma | ovos
    leiet mantiega e ovos => leiet | mantiega | ovos`));

describe('a bare number after a product', () =>
  divides(`
    iogurtes naturais quatro => 4 iogurtes naturais
    leite seis manteiga duas => 6 leite | 2 manteiga
    cebolas 3 e alho => 3 cebolas | alho
    atum três latas e grão duas => 3 latas de atum | 2 grão
    fraldas 4 => fraldas 4
    cerveja 33 => cerveja 33`));

describe('a diminutive or a typo is a product like any other', () =>
  divides(`
    açúcar chocolatinho => açúcar | chocolatinho
    seis gelados três iogurtinhos => 6 gelados | 3 iogurtinhos
    leites e arros => leites | arros`));

test.each(['bolachas de água e sal', 'pizza de queijo e fiambre', 'pizza 4 queijos', 'iogurte morango', 'arroz doce'])(
  '"%s" stays one product',
  (command) => expect(parts(command)).toEqual([command]),
);

test('"em promoção" belongs to the part that it ends', () => {
  expect(sectionsOf('leite e café em promoção pão').map(({ term }) => term.promoOnly)).toEqual([false, true, false]);
});

describe('a thing that is not sold keeps its section', () =>
  divides(`
    ovos e pneus => ovos | pneus?
    leite aspirina ovos => leite | aspirina? | ovos
    leite e um astrolábio e pão => leite | astrolábio? | pão
    azeite 3 litros e pneus => azeite 3 litros | pneus?
    sal saca-rolhas => sal | saca-rolhas?`));

describe('talk gets none', () =>
  divides(`
    leite pronto ovos querida => leite | ovos
    segue a lista arroz => arroz
    arroz não interessa a marca => arroz
    azeite para entregar em casa => azeite
    mel e acho que zarpo => mel
    leite que eu sou lambareiro => leite
    desconfio que já não há cebolas => cebolas
    Sofia põe aí ovos => ovos
    Rita: não, é só
    Ana: leite e ovos => leite | ovos
    sintoniza a telefonia`));

describe('a word that no product has', () => {
  test.each([
    ['bananas supimpas', 'supimpas', /^Banana/],
    ['leite de burra', 'de burra', /^Leite/],
    ['2 caixas de ovos jurássicos', 'jurássicos', /^Ovos/],
    ['iogurte grego supimpa', 'supimpa', /^Iogurte Grego/],
    ['réstia de cebolas', 'réstia de', /^Cebola/],
    ['catrapus batatas', 'catrapus', /^Batata/],
    ['cerveja bem gelada', 'bem gelada', /^Cerveja/],
    ['iogurtes: kiwi', 'kiwi', /^Iogurte/],
  ])('"%s" leaves out "%s"', (command, words, name) => {
    const [section, ...others] = sectionsOf(command);
    expect([section.leftOut, others]).toEqual([words, []]);
    expect(section.matches[0].product.name).toMatch(name);
  });

  test('keeps the usual from being added', () => {
    const { sku } = products.find(({ name }) => name === 'Banana da Madeira');
    const purchases = [{ sku, count: 9, lastPurchased: TODAY }];
    expect(['bananas', 'bananas supimpas'].map((command) => sectionsOf(command, purchases)[0].usual)).toEqual([
      sku,
      null,
    ]);
  });

  test('stays with its product in a list', () => {
    expect(parts('bananas supimpas leite')).toEqual(['bananas supimpas', 'leite']);
  });
});

test('each section tells which term it came from', () => {
  expect(sectionsOf('leite e ovos mais pão').map(({ termIndex }) => termIndex)).toEqual([0, 0, 1]);
});

test('a term that replaces a product is never divided', () => {
  const term = { text: 'leite e ovos', quantity: 1, promoOnly: false, replaces: products[0].sku };
  expect(search(index, [term], [], TODAY).map((section) => section.term)).toEqual([term]);
});

test('products are still found after a page of unknown words', () => {
  const found = sectionsOf(`${'lorem ipsum dolor consectetur '.repeat(20)} e leite`).at(-1);
  expect(found.matches[0].product.name).toMatch(/^Leite/);
});

test('any list of counted products comes back whole, past ten too', () => {
  const names =
    'leite magro|ovos|pão de forma|atum em azeite|bananas|café moído|papel higiénico|sal grosso|vinho tinto|pneus';
  const item = fc.tuple(
    fc.constantFrom('', 'e', 'mais', 'hum', 'e também'),
    fc.integer({ min: 2, max: 9 }),
    fc.constantFrom(...names.split('|')),
  );
  const comesBack = fc.property(fc.array(item, { minLength: 1, maxLength: 14, size: 'max' }), (items) => {
    const sections = sectionsOf(items.flat().join(' ')).map((section) => sectionSchema.parse(section));
    expect(sections.map(({ term }) => written(term))).toEqual(items.map(([, count, name]) => `${count} ${name}`));
  });
  fc.assert(comesBack, { seed: 1, numRuns: 100 });
});

test('past its budget a call joins no words, and still loses none', () => {
  const [term] = termsOf('feijão manteiga tomate cereja');
  const texts = (postings) => segment(index, term, { letters: Infinity, postings }).map((part) => part.term.text);
  expect(texts(Infinity)).toEqual(['feijão manteiga', 'tomate cereja']);
  expect(texts(-1)).toEqual(['feijão', 'manteiga', 'tomate', 'cereja']);
});
