/** Adjectives that say which variety, and name no product by themselves. Each is in the masculine singular. */

/** A product has one word of each list, so a second one corrects the first or asks for another: "tinto e branco". */
export const CONTRASTS = [
  'tinto, branco, rosé, verde, preto, negro, vermelho, encarnado, amarelo, roxo, castanho, mascavado',
  'gordo, meio gordo, meio-gordo, magro, desnatado',
  'fresco, congelado, ultracongelado, seco',
  'grande, médio, pequeno, familiar',
  'grosso, fino, fininho',
  'inteiro, fatiado, ralado, moído, picado, laminado, desfiado',
  'líquido, sólido, grego',
  'agulha, carolino, basmati, vaporizado',
  'normal, simples, natural, light, zero, integral',
];

export const OTHER_VARIETIES = `
  biológico, bio, maduro, fumado, cozido, assado, frito, cru, curado, amanteigado, açucarado, vegan, nacional, virgem, extra,
  suave, intenso, forte, solúvel, cremoso, proteico, infantil, caseiro, barato, higiénico, alcoólico, condensado, quente,
  frio, morno`;

/** What a recipe has the cook do, which no label says: "manteiga amolecida". */
export const PREPARATIONS = `
  amolecido, derretido, peneirado, escorrido, esmagado, espremido, esfarelado, dissolvido, diluído, separado, arranjado,
  picadinho, à temperatura ambiente, em temperatura ambiente,
  para polvilhar, para untar, para decorar, para pincelar, para enfeitar, para regar, a ferver, em castelo,
  cortado em, cortada em, cortados em, cortadas em, cortado aos, cortada aos, cortados aos, cortadas aos, cortado às,
  cortada às, cortados às, cortadas às, cortado ao, cortada ao, cortados ao, cortadas ao, moída na hora, moída no momento`;
