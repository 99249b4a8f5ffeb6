import { added, history, weekly, weeks } from '@/test/core/search/personal/household';
import { productsOf, shopOf } from '@/test/core/search/shop';

const shop = shopOf(
  productsOf(`
  [Laticínios]
  Leite Magro Prado | Prado | 1 L
  Leite Magro Serra | Serra | 6 x 1 L
  Ovos Classe M | | 12 un
  Ovos do Campo Grandes | | 6 un
  Ovos de Solo Frescos Duas Dúzias
  Iogurte Natural Prado | Prado | 4 x 125 g
  Queijo Fresco Prado | Prado | 2 x 60 g
  Manteiga Prado | Prado | 250 g
  Natas Prado | Prado | 200 ml
  Fiambre Fatias Montado | Montado | 200 g
  Presunto Montado | Montado
  [Frescos]
  Pera Rocha | | 1 kg
  Pera Williams Doce - Unidade 0.2 Kg
  Maçã Gala - Unidade 0.18 Kg
  Batata Nova | | 1 kg
  Batata Roxa Miúda | | 3 kg
  Alho | | 250 g
  Cebola | | 540 gr (3 un)
  Sardinha - Unidade 0.12 Kg
  [Congelados]
  Sardinha Congelada Maré | Maré | 1 kg
  Hambúrgueres Montado | Montado | 320 g
  [Mercearia > Conservas]
  Salsichas Montado - 8 un | Montado | 200 g
  Atum em Azeite Maré | Maré | 120 g
  [Mercearia > Temperos]
  Louro Folhas Horta | Horta | 10 g
  [Bebidas]
  Cerveja Mini Caravela | Caravela | 24 x 20 cl
  Água Fonte | Fonte | 1,5 L
  Água Nascente | Nascente | 6 L
  [Casa]
  Papel Higiénico Pluma | Pluma | 12 rolos
  Detergente Alvura | Alvura | 40 doses
  Sacos do Lixo 30 L | | 20 un`),
);

describe('an amount of the usual', () => {
  test.each([
    ['leite', 1, 'Leite Magro Prado'],
    ['6 leites', 6, 'Leite Magro Prado'],
    ['24 leites', 24, 'Leite Magro Prado'],
    ['2 pacotes de leite', 2, 'Leite Magro Prado'],
    ['6 pacotes de leite', 1, 'Leite Magro Serra'],
    ['um litro de leite', 1, 'Leite Magro Prado'],
    ['Quero 2L leite.', 2, 'Leite Magro Prado'],
    ['12 litros de leite', 2, 'Leite Magro Serra'],
    ['2 caixas de ovos', 2, 'Ovos Classe M'],
    ['12 cx de ovos', 12, 'Ovos Classe M'],
    ['12 ovos', 1, 'Ovos Classe M'],
    ['duas dúzias de ovos', 2, 'Ovos Classe M'],
    ['48 ovos', 2, 'Ovos de Solo Frescos Duas Dúzias'],
    ['4 atuns', 4, 'Atum em Azeite Maré'],
    ['4 caixas de hambúrgueres', 4, 'Hambúrgueres Montado'],
    ['4 iogurtes', 1, 'Iogurte Natural Prado'],
    ['meio quilo de manteiga', 2, 'Manteiga Prado'],
    ['duzentos e cinquenta gramas de manteiga', 1, 'Manteiga Prado'],
    ['quatro maçãs', 4, 'Maçã Gala - Unidade 0.18 Kg'],
    ['6 cebolas', 2, 'Cebola'],
    ['2 sacos de batatas', 2, 'Batata Nova'],
    ['3 kg de batatas', 3, 'Batata Nova'],
    ['batatas 3 kg', 3, 'Batata Nova'],
    ['2 latas de salsichas', 2, 'Salsichas Montado - 8 un'],
    ['uma cerveja', 1, 'Cerveja Mini Caravela'],
    ['2 grades de cerveja', 2, 'Cerveja Mini Caravela'],
    ['2 garrafões de água', 2, 'Água Nascente'],
    ['2 detergentes', 2, 'Detergente Alvura'],
    ['20 sacos do lixo', 1, 'Sacos do Lixo 30 L'],
    ['sacos do lixo 30 litros', 1, 'Sacos do Lixo 30 L'],
  ])('"%s" adds %i of "%s"', (command, units, usual) => {
    expect(added(shop.ask(command, weekly(usual)))).toEqual([units, usual]);
  });

  test.each([
    ['meia dúzia de ovos', 1, 'Ovos Classe M', [12, 'piece']],
    ['3 ovos', 3, 'Ovos Classe M', [36, 'piece']],
    ['120 ovos', 10, 'Ovos Classe M', [120, 'piece']],
    ['2 iogurtes', 2, 'Iogurte Natural Prado', [8, 'piece']],
    ['6 iogurtes', 2, 'Iogurte Natural Prado', [8, 'piece']],
    ['4 queijos frescos', 4, 'Queijo Fresco Prado', [8, 'piece']],
    ['2 garrafas de cerveja', 2, 'Cerveja Mini Caravela', [48, 'piece']],
    ['6 rolos de papel higiénico', 1, 'Papel Higiénico Pluma', [12, 'piece']],
    ['2 rolos de papel higiénico', 1, 'Papel Higiénico Pluma', [12, 'piece']],
    ['6 fatias de fiambre', 1, 'Fiambre Fatias Montado', [200, 'g']],
    ['2 hambúrgueres', 2, 'Hambúrgueres Montado', [640, 'g']],
    ['4 hambúrgueres', 1, 'Hambúrgueres Montado', [320, 'g']],
    ['6 sardinhas', 1, 'Sardinha Congelada Maré', [1000, 'g']],
    ['três peras', 1, 'Pera Rocha', [1000, 'g']],
    ['2 kg de maçãs', 11, 'Maçã Gala - Unidade 0.18 Kg', [1980, 'g']],
    ['1 kg de sardinhas', 8, 'Sardinha - Unidade 0.12 Kg', [960, 'g']],
    ['sardinhas 1 kg', 8, 'Sardinha - Unidade 0.12 Kg', [960, 'g']],
    ['80 g de manteiga', 1, 'Manteiga Prado', [250, 'g']],
    ['400 g de natas', 2, 'Natas Prado', [400, 'ml']],
    ['dois litros de leite', 1, 'Leite Magro Serra', [6000, 'ml']],
    ['500 litros de leite', 99, 'Leite Magro Prado', [99_000, 'ml']],
    ['500 g de presunto', 1, 'Presunto Montado', undefined],
    ['25 fiambre', 25, 'Fiambre Fatias Montado', undefined],
    ['200 fiambre', 99, 'Fiambre Fatias Montado', undefined],
    ['manteiga 500 g', 2, 'Manteiga Prado', [500, 'g']],
    ['manteiga de 500 g', 1, 'Manteiga Prado', undefined],
  ])('"%s" offers %i of "%s", in doubt', (command, units, sku, total) => {
    const [{ matches, usual }] = shop.ask(command, weekly(sku));
    expect(matches[0]).toMatchObject({ product: { sku }, units, isAmountInDoubt: true });
    expect(matches[0].total).toEqual(total && { amount: total[0], unit: total[1] });
    expect(usual).toBeNull();
  });

  test.each(['3 dentes de alho', '4 rodelas de maçã', '3 folhas de louro'])('"%s" offers one', (command) => {
    expect(shop.matches(command)[0].units).toBe(1);
  });
});

describe('among equal scores', () => {
  test('the very weight comes first', () => {
    expect([shop.found('batatas')[0], shop.found('3 kg de batatas')[0]]).toEqual(['Batata Nova', 'Batata Roxa Miúda']);
  });

  test('a box of just that many comes first, but no multipack', () => {
    expect(['12 ovos', 'meia dúzia de ovos', '6 leites'].map((command) => shop.found(command)[0])).toEqual([
      'Ovos Classe M',
      'Ovos do Campo Grandes',
      'Leite Magro Prado',
    ]);
  });

  test('loose pieces come first for a count of them', () => {
    expect(['peras', '3 peras', '3 sacos de peras'].map((command) => shop.found(command)[0])).toEqual([
      'Pera Rocha',
      'Pera Williams Doce - Unidade 0.2 Kg',
      'Pera Rocha',
    ]);
  });

  test('a count does not turn what is usually tinned into the fresh fish', () => {
    const { found } = shopOf(
      productsOf(`
      [Mercearia > Conservas]
      Atum em Azeite Maré | Maré | 120 g
      Atum em Azeite Farol | Farol | 120 g
      Atum em Azeite Bóia | Bóia | 120 g
      Atum em Azeite Vaga | Vaga | 120 g
      [Peixaria]
      Lombo de Atum - Unidade 0.33 Kg`),
    );
    for (const command of ['atum', '3 atuns', 'atum x3']) expect(found(command)[0]).toBe('Atum em Azeite Maré');
  });
});

test('a size after the name asks for that product, and not for more of the usual', () => {
  for (const command of ['água de 6 litros', 'água 6 l']) {
    expect(shop.found(command, weekly('Água Fonte'))).toEqual(['Água Nascente', 'Água Fonte']);
  }
});

describe('a usual quantity', () => {
  const taking = (quantity) => history({ 'Leite Magro Prado': weeks(1, 8) }, { 'Leite Magro Prado': { quantity } });

  test('is offered beside the one unit that is added', () => {
    expect(shop.matches('leite', taking(6))[0]).toMatchObject({ units: 1, usualQuantity: 6 });
  });

  test.each(['um leite', '2 leites', '2 litros de leite'])('is not offered after "%s"', (command) => {
    expect(shop.matches(command, taking(6))[0].usualQuantity).toBeUndefined();
  });

  test('makes as many plausible', () => {
    expect(added(shop.ask('36 leites', taking(36)))).toEqual([36, 'Leite Magro Prado']);
    expect(added(shop.ask('36 leites', taking(6)))).toBeNull();
  });
});
