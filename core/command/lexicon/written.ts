/** The words that give a written list, a table or a recipe its layout. */

/** Parts of a shop or of a recipe. On a line of their own they are headings, since nobody buys one. */
export const DEPARTMENTS = `
  laticínios, lacticínios, mercearia, padaria, pastelaria, talho, peixaria, charcutaria, frutaria, drogaria, garrafeira,
  higiene, limpeza, frescos, congelados, frios, secos, hortícolas, hortaliças, hortifruti, frutas e legumes,
  fruta e legumes, higiene pessoal, higiene e limpeza, animais, diversos, extras, preparação, recheio, cobertura`;

/** In a recipe, the lines under these are its steps. */
export const METHOD_HEADINGS =
  'preparação, preparo, confeção, confecção, modo de preparação, modo de preparo, modo de preparar, modo de fazer, instruções';

/** These too are headings, before a colon or at the top of each group of lines. Anywhere else they are products. */
export const HEADINGS = `
  fruta, frutas, legumes, vegetais, verduras, carne, carnes, peixe, peixes, carne e peixe, marisco, bebidas, conservas,
  enlatados, temperos, especiarias, doces, snacks, cozinha, casa de banho, frigorífico, congelador, sopa, salada, bolo,
  sobremesa, sobremesas, entradas, marinada, decoração, nota, notas`;

/** Kinds with many varieties. As a heading, each is the product of the items under it: "Iogurtes: morango, coco". */
export const VARIED_GOODS = `
  iogurte, queijo, leite, sumo, néctar, gelado, gelatina, chá, infusão, compota, bolacha, pizza, vinho, cerveja, água, pão,
  arroz, feijão, chocolate, café, cereais, detergente, caldo, fiambre, farinha, refrigerante`;

/** What a table's first row calls its columns. */
export const COLUMNS = {
  product:
    'produto, produtos, artigo, artigos, item, itens, nome, descrição, designação, ingrediente, ingredientes, product',
  variety: 'marca, variedade, tipo, sabor, tamanho, formato, brand',
  quantity: 'quantidade, quantidades, qtd, qtde, qt, qte, qde, quant, qty, quantity, unidades, peso',
  unit: 'unidade, un, und, unid, medida, unit',
  other: `
    preço, preço unitário, preço un, valor, custo, total, subtotal, categoria, secção, seção, corredor, loja, notas, nota,
    obs, observações, comprado, estado, feito, data, prioridade, n, no, id, código, ref, price`,
};

/** What a chat app writes in place of a message, or beside it. */
export const CHAT_NOTICES = `
  omitido, omitida, ocultado, ocultada, oculta, oculto, omitted, mensagem foi apagada, mensagem foi eliminada,
  mensagem apagada, apagou esta mensagem, ponto a ponto, ponta a ponta, ficheiro anexado, ficheiro não revelado,
  reencaminhada, encaminhada, chamada de voz, enviado do meu, enviado a partir do`;

/** A recipe's measures, in the singular and the plural. No shop sells by them. */
export const SPOONS =
  'colher, colheres, colherzinha, colherada, colheradas, col, c, chávena, chávenas, cháv, xícara, xícaras';
export const SPOON_SIZES = 'sopa, chá, café, sobremesa, almoçadeira';
export const PINCHES = `
  pitada, pitadas, fio, fiozinho, punhado, punhados, mão-cheia, mão cheia, cálice, cálices, gota, gotas, noz, haste, hastes,
  copo, copos, concha, conchas, cs, cc`;
/** What a recipe takes of a fruit or an egg: "sumo de 1 limão". */
export const PARTS = 'sumo, suco, raspa, raspas, casca, gema, gemas, clara, claras';
