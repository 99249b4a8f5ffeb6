import { filterPurchases } from '@/core/purchaseFilter';

const NAMES = ['Iogurte Grego', 'Maçã Gala', 'Macarrão', 'Pães de Leite', 'Leite Meio Gordo', 'Sumo Laranja', 'Limão'];
const purchases = [
  ...NAMES.map((name) => ({ name, product: null })),
  { name: 'Cerveja', product: { brand: 'Farol', size: '33 cl' } },
];

test.each([
  ['iogurtes', ['Iogurte Grego']],
  ['iogurtes gregos', ['Iogurte Grego']],
  ['maçãs', ['Maçã Gala']],
  [' MACA ', ['Maçã Gala', 'Macarrão']],
  ['pão', ['Pães de Leite']],
  ['limões', ['Limão']],
  ['meio-gordo', ['Leite Meio Gordo']],
  ['leite me', ['Leite Meio Gordo']],
  ['sumos de laranja', ['Sumo Laranja']],
  ['farol 33', ['Cerveja']],
  ['iogurtes líquidos', []],
  ['', [...NAMES, 'Cerveja']],
])('the filter "%s" keeps %j', (filter, names) => {
  expect(filterPurchases(purchases, filter).map(({ name }) => name)).toEqual(names);
});
