import { productsOf, shopOf } from '@/test/core/search/shop';

const shopFrom = (listing) => shopOf(productsOf(listing));
const several = (name, count) => Array.from({ length: count }, (_, n) => `${name} Lote ${n}`).join('\n');

describe("what a category's other products show", () => {
  test('where names open with the brand, the noun comes later or not at all', () => {
    const { kind } = shopFrom(`
      [Garrafeira > Vinhos]
      Pera Mansa Reserva Vinho Tinto | Pera Mansa
      Quinta da Ribeira Vinho Branco | Quinta da Ribeira
      Encosta Fria Tinto | Encosta Fria
      Espumante Bruto | Encosta Fria
      Vale Fundo Vinho Branco | Vale Fundo
      [Pomar]
      Pera Rocha`);
    expect(kind('vinho tinto')).toEqual(['Encosta Fria Tinto', 'Pera Mansa Reserva Vinho Tinto']);
    expect(kind('peras')).toEqual(['Pera Rocha']);
    expect(kind('pera mansa')).toEqual(['Pera Mansa Reserva Vinho Tinto']);
    expect(kind('espumante')).toEqual(['Espumante Bruto']);
  });

  test('a misspelt noun is mended among its like, and not in a category of all sorts', () => {
    expect(shopFrom(`${several('Bolachas', 5)}\nBolacjas Maria`).kind('bolachas')).toContain('Bolacjas Maria');
    const bazaar = shopFrom(`${several('Farinha', 5)}\n${several('Velas', 25)}\nVarinha Mágica`);
    expect(bazaar.kind('farinha')).toHaveLength(5);
  });

  test('a word is of a family only in its company', () => {
    const { kind } = shopFrom('[A]\nEsparguete Fino\nBúzios de Sêmola\n[B]\nBúzios Cozidos\nCamarão Cozido');
    expect(kind('massa')).toEqual(['Búzios de Sêmola', 'Esparguete Fino']);
  });
});

describe('what a category says', () => {
  test('away from the produce, one that lists things tells how produce was processed', () => {
    const { kind } = shopFrom(`
      [Ervas e Especiarias Frescas]\nSalsa Frisada\nCoentros\nBatata Nova
      [Especiarias e Ervas]\nSalsa em Folha\nCanela\nCominhos
      [Batatas Fritas e Aperitivos]\nBatatas Lisas\nNachos\nPipocas`);
    expect(kind('salsa')).toEqual(['Salsa Frisada']);
    expect(kind('salsa em folha')).toEqual(['Salsa em Folha']);
    expect(kind('batatas')).toEqual(['Batata Nova']);
    expect(kind('batatas fritas')).toEqual(['Batatas Lisas']);
  });

  test('a list may end in what all of it is for', () => {
    const { kind } = shopFrom(`
      [Detergentes e Amaciadores de Roupa]\nAmaciador Azul
      [Champôs e Amaciadores de Cabelo]\nAmaciador Caracóis`);
    expect(kind('amaciador da roupa')).toEqual(['Amaciador Azul']);
    expect(kind('amaciador para o cabelo')).toEqual(['Amaciador Caracóis']);
  });

  test('the name overrules it', () => {
    expect(shopFrom('[Vinho Branco]\nVinho Leve\nVinho Tinto').kind('vinho branco')).toEqual(['Vinho Leve']);
  });
});

test.each([
  ['a seasoning is not what a cut is of', 'limão', 'Limão Algarve', 'Filetes Primavera Limão'],
  ['a drink is not the leaves', 'chá verde', 'Chá Verde Folhas | | 30 g', 'Chá Verde Limão | | 1,5 L'],
  ["a word's other gender makes no compound", 'vinho', 'Vinho Tinto Porta Velha', 'Vinho do Porto'],
  ['letters are not misheard', 'pilhas aaa', 'Pilhas AAA', 'Pilhas Alcalinas | AA'],
  ['a brand is what it is known for', 'nutella', 'Creme de Avelã | Nutella', 'Bolachas Recheadas | Nutella'],
  ['a bag for something is the bag', 'sacos para gelo', 'Sacos para Cubos de Gelo', 'Gelo'],
])('%s: "%s"', (_, text, right, wrong) => {
  expect(shopFrom(`${wrong}\n${right}`).kind(text)).toEqual([productsOf(right)[0].sku]);
});

test('what food is wanted for is a preference, so the food is offered though no label says it', () => {
  const { matches, kind } = shopFrom('Queijo Flamengo\nBatata Nova\nBatata para Cozer');
  expect(matches('queijo para tostas')).toMatchObject([{ product: { sku: 'Queijo Flamengo' }, score: 0.25 }]);
  expect(kind('batata para cozer')).toEqual(['Batata para Cozer']);
});

test('a guest gets the ordinary product first, even where most are organic', () => {
  expect(shopFrom('Banana Bio | Raiz\nBanana Biológica | Raiz\nBanana').found('bananas')[0]).toBe('Banana');
});

test('a first word is not corrected into a mere adjective, nor a short one into a brand', () => {
  const { found } = shopFrom('Queijo Fundido | Ambre');
  expect([...found('fundidor'), ...found('abre')]).toEqual([]);
});
