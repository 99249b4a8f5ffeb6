import { autoAdd, strongLead, unitsFor } from '@/core/command/choose';
import { parseCommand } from '@/core/command/parse';
import { bought, PRODUCTS, shop, TODAY } from '@/test/core/search/shop';

const MILK = 'Leite UHT Meio Gordo Prado';
const SIX_MILKS = 'Leite UHT Meio Gordo Serra Doce';
const BEER = 'Cerveja Mini Caravela';
const EGGS = 'Ovos Classe M';

const summary = (choice) => choice && [choice.quantity, choice.product.sku];
const added = (command, purchases) => summary(autoAdd(shop.ask(command, purchases)));

describe('adding with no tap', () => {
  test('takes three purchases, or two with one recent', () => {
    expect(added('leite', [bought(MILK, 3)])).toEqual([1, MILK]);
    expect(added('leite', [bought(MILK, 2, TODAY)])).toEqual([1, MILK]);
    expect(added('leite', [bought(MILK, 2)])).toBeNull();
    expect(added('leite', [bought(MILK, 1, TODAY)])).toBeNull();
    expect(added('leite', [])).toBeNull();
  });

  test('leaves two strong matches to the shopper, though the first still leads', () => {
    const sections = shop.ask('leite', [bought(MILK, 30), bought(SIX_MILKS, 3)]);
    expect(autoAdd(sections)).toBeNull();
    expect(summary(strongLead(sections[0]))).toEqual([1, MILK]);
  });

  test('is for a single term, and each of several has its own lead', () => {
    const sections = shop.ask('2 leites mais ovos mais caviar', [bought(MILK, 9)]);
    expect([autoAdd(sections), autoAdd([])]).toEqual([null, null]);
    expect(sections.map((section) => summary(strongLead(section)))).toEqual([[2, MILK], null, null]);
  });

  test.each([
    ['6 leites', 6, MILK],
    ['2 pacotes de leite', 2, MILK],
    ['um litro de leite', 1, MILK],
    ['cerveja', 1, BEER],
    ['2 grades de cerveja', 2, BEER],
    ['2 caixas de ovos', 2, EGGS],
    ['2 latas de salsichas', 2, 'Salsichas de Aves Montado'],
    ['2 sacos de batatas', 2, 'Batata Nova'],
    ['3 pepinos', 3, 'Pepino'],
    ['2 manteigas', 2, 'Manteiga com Sal Prado'],
    ['2 detergentes', 2, 'Detergente para a Roupa Alvura'],
  ])('"%s" adds %i of "%s"', (command, quantity, sku) => {
    expect(added(command, [bought(sku, 9)])).toEqual([quantity, sku]);
  });

  test.each([
    ['2 cervejas', BEER],
    ['2 garrafas de cerveja', BEER],
    ['2 pacotes de leite', SIX_MILKS],
    ['12 ovos', EGGS],
    ['dois litros de leite', MILK],
    ['6 batatas', 'Batata Nova'],
    ['20 sacos do lixo', 'Sacos do Lixo 30 L'],
    ['500 g de manteiga', 'Manteiga com Sal Prado'],
  ])('"%s" is a doubtful amount of "%s"', (command, sku) => {
    const [section] = shop.ask(command, [bought(sku, 9)]);
    expect([section.matches[0].product.sku, strongLead(section)]).toEqual([sku, null]);
  });
});

test.each([
  ['12 ovos', EGGS, 1],
  ['12 ovos', 'Ovos do Campo', 2],
  ['3 ovos', EGGS, 3],
  ['12 caixas de ovos', EGGS, 12],
  ['6 pacotes de leite', SIX_MILKS, 1],
  ['6 leites', MILK, 6],
  ['2 iogurtes', 'Iogurte de Pêssego Prado', 2],
  ['dois litros de leite', MILK, 2],
  ['Quero 2L leite.', MILK, 2],
  ['12 litros de leite', SIX_MILKS, 2],
  ['dois litros de leite', SIX_MILKS, 1],
  ['meio quilo de manteiga', 'Manteiga com Sal Prado', 2],
  ['300 g de manteiga', 'Manteiga com Sal Prado', 1],
  ['2 kg de leite', MILK, 1],
  ['500 litros de leite', MILK, 1],
  ['água de 6 litros', 'Água Mineral Fonte', 1],
])('for "%s", the first tap on "%s" adds %i', (command, sku, units) => {
  const product = PRODUCTS.find((candidate) => candidate.sku === sku);
  expect(unitsFor(parseCommand(command).terms[0], product)).toBe(units);
});
