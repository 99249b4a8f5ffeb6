import { productsOf, shop, shopOf } from '@/test/core/search/shop';

const shopFrom = (listing) => shopOf(productsOf(listing));

describe('where names open with the brand in capitals, and the other fields are empty', () => {
  const { kind, index } = shopFrom(`
    [Frescos]
    HORTA DO VALE Alface Frisada Embalada 125 g
    Maçã Gala (1 un = 200 g aprox)
    Banana Embalada (1 un = 1680 g aprox)
    MONTADO Fiambre da Perna 200 g
    MONTADO Suculento Fiambre Fatias Finas 100 g
    MONTADO Tiras de Entrecosto de Porco 500 g
    HORTA DO VALE Salsa Embalada 40 g
    [Mercearia]
    CROCA Maçã Vermelha 20 g
    TEMPERA Salsa 8 g
    FORNO Tostinhas com Sal 100 g
    DOCINHA Ovinhos de Chocolate 100 g
    [Congelados]
    MAGNUM Amêndoas 4x100 ml
    [Bebidas]
    FRUTAL Maçã 1,5 L`);

  test.each([
    ['the noun follows the brand', 'alface', ['HORTA DO VALE Alface Frisada Embalada 125 g']],
    ['the brand is known', 'croca', ['CROCA Maçã Vermelha 20 g']],
    [
      'the noun may follow a line',
      'fiambre',
      ['MONTADO Fiambre da Perna 200 g', 'MONTADO Suculento Fiambre Fatias Finas 100 g'],
    ],
    ['the size is in the name', 'fiambre 200 g', ['MONTADO Fiambre da Perna 200 g']],
    ['a brand may be the only noun', 'gelado', ['MAGNUM Amêndoas 4x100 ml']],
    ['a drink and a snack are no fruit', 'maçãs', ['Maçã Gala (1 un = 200 g aprox)']],
    ['a herb among the groceries is dried', 'salsa', ['HORTA DO VALE Salsa Embalada 40 g']],
    ['a cut of a cut is both', 'entrecosto', ['MONTADO Tiras de Entrecosto de Porco 500 g']],
    ['a diminutive is its noun', 'tostas', ['FORNO Tostinhas com Sal 100 g']],
    ['and so makes the same compounds', 'ovos', []],
  ])('%s: "%s"', (_, text, names) => expect(kind(text)).toEqual(names));

  test('"1 un" counts a loose fruit, or else its bag', () => {
    const byWeight = (noun) => index.docs.find((doc) => doc.isFresh && doc.noun === noun).byWeight;
    expect(['maca', 'banana'].map(byWeight)).toEqual([false, true]);
  });
});

test("a name with no known noun is its category's, unless it only mentions that", () => {
  const { kind } = shopFrom('[Mercearia > Biscoitos]\nBiscoitos de Limão\nEsses de Azeitão\nCortador de Biscoitos');
  expect(kind('biscoitos')).toEqual(['Biscoitos de Limão', 'Esses de Azeitão']);
  expect(kind('cortador')).toEqual(['Cortador de Biscoitos']);
});

test('a word of the brand is not also a word of the name', () => {
  const { kind } = shopFrom(
    'Arroz Doce Serra Doce | Serra Doce\nArroz Agulha Serra Doce | Serra Doce\n' + 'Doce de Figo\n'.repeat(4),
  );
  expect(kind('arroz serra doce')).toEqual(['Arroz Agulha Serra Doce']);
  expect(kind('arroz doce serra doce')).toEqual(['Arroz Doce Serra Doce']);
});

test('a size never outweighs a word', () => {
  const { found } = shopFrom('Salada Americana Horta | Horta | 200 g\nSalada Grega Horta | Horta | 225 g');
  expect(found('salada grega horta 200g')[0]).toBe('Salada Grega Horta');
});

test('an age is no size', () => {
  expect(shopFrom('Fraldas 4 a 7 anos\nFraldas Tamanho 4').kind('fraldas 4')).toEqual(['Fraldas Tamanho 4']);
});

describe('a foreign brand, as a Portuguese recogniser writes it', () => {
  const { found } = shopFrom(`
    Fraldas Dodot | Dodot
    Fraldas Pluma | Pluma
    Detergente Skip | Skip
    Chocolate Kit Kat | Kit Kat
    Ketchup Heinz | Heinz
    Ketchup Horta | Horta
    Cerveja Heineken | Heineken
    Refrigerante Sprite | Sprite
    Néctar Compal | Compal
    Champô Skino | Skino`);

  test.each([
    ['fraldas do dote', 'Fraldas Dodot'],
    ['do dote', 'Fraldas Dodot'],
    ['quero do dote', 'Fraldas Dodot'],
    ['esquipe', 'Detergente Skip'],
    ['quite cate', 'Chocolate Kit Kat'],
    ['ketchup ainz', 'Ketchup Heinz'],
    ['ainequen', 'Cerveja Heineken'],
    ['espraite', 'Refrigerante Sprite'],
    ['néctar com pal', 'Néctar Compal'],
  ])('"%s" is %s', (text, name) => expect(found(text)).toEqual([name]));

  test.each(['esquina', 'espirro'])('"%s" is a real word, and no brand', (text) => expect(found(text)).toEqual([]));
});

test.each([
  ['manteiguinha', 'manteiga'],
  ['atunzinho', 'atum'],
  ['camarõezinhos', 'camarão'],
  ['pepinito', 'pepino'],
  ['geldebanho', 'gel de banho'],
  ['leitesemlactose', 'leite sem lactose'],
  ['arrozbasmatti', 'arroz basmati'],
  ['leitemagor', 'leite magro'],
])('"%s" finds what "%s" does', (said, plain) => {
  expect(shop.kind(plain)).not.toEqual([]);
  expect(shop.kind(said)).toEqual(shop.kind(plain));
});

test('a kind that is the noun of one name and a detail of another finds both', () => {
  const { kind } = shopFrom('Espumante Bruto\nSangria Espumante\nVinho Espumante Seco');
  expect(kind('espumante')).toEqual(['Espumante Bruto', 'Vinho Espumante Seco']);
});
