import { textRelevance } from '@/core/search/matching/relevance';
import { bought, productsOf, shop, shopOf } from '@/test/core/search/shop';

const USUAL = 'Leite UHT Meio Gordo Prado';
const LACTOSE_FREE = 'Leite UHT Meio Gordo sem Lactose Prado';

describe('what a product is, against what it mentions', () => {
  test('every milk is as relevant as the next, whatever the length of its name', () => {
    const milks = shop.matches('leite').filter(({ product }) => product.name.startsWith('Leite UHT'));
    expect(milks.map(({ score }) => score)).toEqual([0.7, 0.7, 0.7, 0.7, 0.7]);
  });

  test.each([
    'Doce de Leite Serra Doce',
    'Leite de Coco Raiz',
    'Leite com Chocolate Prado',
    'Leite Nutritivo Ondina',
    'Gel de Banho Leite e Mel Ondina',
  ])('"%s" comes after all milk, however often it was bought', (sku) => {
    expect(shop.found('leite', [bought(sku, 3000, '2027-01-07')]).indexOf(sku)).toBe(5);
  });

  test.each([
    ['pescada', 'Filetes de Pescada Maré'],
    ['filetes', 'Filetes de Pescada Maré'],
    ['leite de coco', 'Leite de Coco Raiz'],
    ['leite de corpo', 'Leite Nutritivo Ondina'],
    ['leite ondina', 'Leite Nutritivo Ondina'],
    ['leite gordo', 'Leite UHT Gordo Prado'],
    ['doce', 'Doce de Morango Pomar'],
    ['batata doce', 'Batata-Doce'],
    ['mozzarella', 'Queijo Mozzarella Prado'],
    ['esparguete', 'Massa Esparguete Serra Doce'],
    ['basmati', 'Arroz Basmati Serra Doce'],
    ['azeite', 'Azeite Virgem Monte'],
    ['marisco', 'Camarão Cozido'],
    ['prado manteiga', 'Manteiga com Sal Prado'],
    ['leite serra doce', 'Leite UHT Meio Gordo Serra Doce'],
    ['crocapic', 'Cereais de Chocolate Crocapic'],
    ['ervilhas congeladas', 'Ervilhas Finas Maré'],
    ['sacos do lixo', 'Sacos do Lixo 30 L'],
    ['um pacote de manteiga', 'Manteiga com Sal Prado'],
    ['latas de atum', 'Atum em Azeite Maré'],
  ])('"%s" is "%s" and nothing else', (text, sku) => {
    expect(shop.kind(text)).toEqual([sku]);
  });

  test('a family is all its members, but for their compounds', () => {
    expect(shop.kind('legumes')).toEqual([
      'Batata Nova',
      'Batata para Cozer',
      'Ervilhas Finas Maré',
      'Pepino',
      'Pimento Verde',
    ]);
  });

  test('a namesake that no lexicon lists is told by the company that it keeps', () => {
    const tools = Array.from({ length: 12 }, (_, size) => `Broca ${size}`).join('\n');
    const { kind } = shopOf(productsOf(`[A]\nMassa Penne\nArroz Agulha\n[B]\nMassa de Polir\n${tools}`));
    expect(kind('massa')).toEqual(['Massa Penne']);
    expect(kind('massa de polir')).toEqual(['Massa de Polir']);
  });

  test('only a product that is named uniquely, in full and with no guess is a strong match on text alone', () => {
    const best = (text) => shop.matches(text)[0].score;
    expect(['leite magro', 'leite meio gordo', 'manteiga', 'leite magor'].map(best)).toEqual([0.9, 0.7, 0.7, 0.7]);
  });
});

describe('words as people give them', () => {
  test.each([
    ['plurals', 'camarões', 'Camarão Cozido'],
    ['no accents', 'acucar', 'Açúcar Branco Serra Doce'],
    ['another gender', 'gambas cozidas', 'Camarão Cozido'],
    ['a typo', 'mantiega', 'Manteiga com Sal Prado'],
    ['a spelling by sound', 'salsixas', 'Salsichas de Aves Montado'],
    ['a diminutive', 'cervejinha', 'Cerveja Mini Caravela'],
    ['a split word', 'croca pique', 'Cereais de Chocolate Crocapic'],
    ['joined words', 'batatadoce', 'Batata-Doce'],
    ['an everyday phrase', 'leite de aveia', 'Bebida de Aveia Raiz'],
    ['a number in words', 'pizza quatro queijos', 'Pizza 4 Queijos Forno'],
    ['a spoken size', 'água de litro e meio', 'Água Mineral Fonte'],
    ['another unit', 'azeite 0,75 l', 'Azeite Virgem Monte'],
    ['a vessel for a size', 'garrafão de água', 'Água de Nascente Fonte'],
  ])('%s: "%s"', (_, text, sku) => {
    expect(shop.kind(text)).toEqual([sku]);
  });

  test('the size asked for comes before the usual of another size, which is still offered', () => {
    expect(shop.found('batatas de 3 kg', [bought('Batata Nova', 60)]).slice(0, 2)).toEqual([
      'Batata para Cozer',
      'Batata Nova',
    ]);
  });

  test("a name in another shop's words finds the closest product, as no strong match", () => {
    const [first] = shop.matches('manteiga prado pasteurizada c/sal 250g', [bought('Manteiga com Sal Prado', 60)]);
    expect(first.product.sku).toBe('Manteiga com Sal Prado');
    expect(first.score).toBeLessThan(0.9);
  });

  test('labels in capitals and shorthand, with the brand and size inside, read the same', () => {
    const [plain, free, fillets] = [
      'LEITE PRADO UHT M/GORDO 1L',
      'LEITE PRADO S/LACTOSE MAGRO 1L',
      'FILETES MARÉ PESCADA 400G',
    ];
    const { kind } = shopOf(
      productsOf(`${plain} | PRADO\n${free} | PRADO\nLEITE RAIZ COCO 400ML | RAIZ\n${fillets} | MARÉ`),
    );
    expect(kind('leite')).toEqual([free, plain]);
    expect(kind('um litro de leite meio gordo')).toEqual([plain]);
    expect(kind('leite sem lactose')).toEqual([free]);
    expect(kind('pescada')).toEqual([fillets]);
  });
});

describe('"sem" and "com"', () => {
  test.each([
    'leite sem lactose',
    'leite 0% lactose',
    'leite cem lactose',
    'leite meio gordo bom prado sem lactose 1 l',
  ])('"%s" never gives the usual with lactose', (text) =>
    expect(shop.found(text, [bought(USUAL, 500)])).toEqual([LACTOSE_FREE]),
  );

  test('still water need not say so', () => {
    expect(shop.kind('água sem gás')).toEqual(['Água Mineral Fonte', 'Água de Nascente Fonte']);
    expect(shop.kind('água com gás')).toEqual(['Água com Gás Fonte']);
  });
});

test.each([
  ['it is not sold', 'televisão'],
  ['it is only a flavour', 'pêssegos'],
  ['it is only what a product is for', 'sapatos'],
  ['it is a real word, a typo away from a product', 'martelo'],
  ['one word in common is chance', 'leite de burra'],
  ['the shop has it only with salt', 'manteiga sem sal'],
  ['it is two products', 'atum e azeite'],
  ['it ends in a second product', 'leite magro e pepino'],
])('nothing is found when %s: "%s"', (_, text) => {
  expect(textRelevance(shop.index, text).hits).toEqual([]);
});

test.each([
  ['7 sóis', '7 sóis', 1],
  ['sete sóis', 'sete sóis', 1],
  ['2 7 sóis', '7 sóis', 2],
  ['duas encostas', 'duas encostas', 1],
  ['4 queijos', 'queijos', 4],
])('the catalogue settles the number in "%s"', (command, text, quantity) => {
  const [{ term, matches }] = shop.ask(command);
  expect(term).toMatchObject({ text, quantity });
  expect(matches[0].score).toBeGreaterThanOrEqual(0.7);
});
