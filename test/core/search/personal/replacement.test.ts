import { search } from '@/core/search';
import { weekly } from '@/test/core/search/personal/household';
import { supermarket } from '@/test/core/search/personal/supermarket';
import { TODAY } from '@/test/core/search/shop';

function replace(name, purchases = []) {
  const term = { text: name.toLowerCase(), quantity: 6, promoOnly: false, replaces: name };
  return search(supermarket.index, [term], purchases, TODAY)[0];
}
const found = (name, purchases?) => replace(name, purchases).matches.map(({ product }) => product.sku);

test('a sold-out product gives the others of its kind, the most alike first, whatever was bought', () => {
  expect(found('Leite Meio Gordo sem Lactose Prado', weekly('Leite Magro Prado'))).toEqual([
    'Leite Magro sem Lactose Serra',
    'Leite Meio Gordo Prado',
    'Leite Meio Gordo de Pastagem Fresco Ilha',
    'Leite Meio Gordo Escolar Serra',
    'Leite Magro Prado',
  ]);
});

test("none is added with no tap, and each offers the line's quantity", () => {
  const { matches, usual } = replace('Fraldas Tamanho 4 Pluma', weekly('Fraldas Noite Tamanho 4 Miminho'));
  expect(usual).toBeNull();
  expect(matches[0]).toMatchObject({ product: { sku: 'Fraldas Noite Tamanho 4 Miminho' }, units: 6, bought: 8 });
});

test('a product that has left the catalogue is known by its name', () => {
  expect(found('Café Cápsulas Forte Dolce Gusto Vale')[0]).toBe('Café Cápsulas Intenso Dolce Gusto Farol');
});

test('other fresh fish come before the same fish in a tin', () => {
  expect(found('Sardinha Fresca')).toEqual(['Carapau', 'Sardinha em Azeite Maré']);
});

test('a product with nothing like it gives no match', () => {
  expect([found('Balde Lar'), found('Caviar Imperial')]).toEqual([[], []]);
});
