import { keysOf } from '@/core/search/language/tokens';
import { PRODUCTS, productsOf, shopOf } from '@/test/core/search/shop';

/** The role of each of these words in one more product of the shop. */
function rolesOf(listing, words) {
  const [product] = productsOf(listing);
  const { index } = shopOf([...PRODUCTS, product]);
  const { roles } = index.docs.find((doc) => doc.product === product);
  return Object.fromEntries(words.map((word) => [word, roles.get(keysOf(word)[0])]));
}

test.each([
  [
    'every part of a label has its role',
    '[Congelados]\nMini Filetes de Pescada Panados com Limão e Salsa para Forno Maré | Maré',
    {
      mini: 'detail',
      filetes: 'head',
      pescada: 'head',
      peixe: 'head',
      panados: 'detail',
      limão: 'extra',
      salsa: 'extra',
      forno: 'purpose',
      maré: 'brand',
      congelado: 'implied',
    },
  ],
  [
    'only a cut passes on what it is of',
    'Fiambre de Peito de Peru',
    { fiambre: 'head', peito: 'detail', peru: 'detail' },
  ],
  [
    'a flavour after an opening brand is no noun',
    'Frutal Laranja | Frutal | 1 L',
    { frutal: 'head', laranja: 'detail' },
  ],
  ['a noun of the category is one', '[Leite]\nPrado Leite Magro | Prado', { prado: 'brand', leite: 'head' }],
  ['a brand is known under another label', 'Frango Duas Encostas | Talho', { frango: 'head', encostas: 'brand' }],
  [
    'a category that lists things implies none',
    '[Café Moído e Grão]\nCafé Lote',
    { moído: undefined, grão: undefined },
  ],
  ['nor does what a category is "de"', '[Utensílios de Cozinha]\nRolo da Massa', { cozinha: undefined }],
  ['unless the product is what it names', '[Rolos de Cozinha]\nRolo Gigante', { cozinha: 'implied' }],
  ['fish that is not preserved is fresh', '[Peixaria]\nDourada', { fresco: 'implied', lata: undefined }],
  ['fish in oil is tinned', 'Cavala em Óleo | | 120 g', { fresco: undefined, lata: 'implied' }],
])('%s', (_, listing, roles) => {
  expect(rolesOf(listing, Object.keys(roles))).toEqual(roles);
});

test('an ordinary word of a brand names it only with the rest', () => {
  const jams = ['Figo', 'Pera', 'Amora', 'Ginja'].map((fruit) => `Doce de ${fruit}`).join('\n');
  const { found } = shopOf(productsOf(`Milho Serra Doce | Serra Doce\n${jams}`));
  expect(found('doce')).not.toContain('Milho Serra Doce');
  expect(found('serra doce')).toEqual(['Milho Serra Doce']);
});
