/** The small classes of words that give a product's name its structure. Each list is of single words. */

/** Parts of an animal or a plant. "Filetes de Pescada" are fillets, and they are also hake. */
export const CUTS = `
  filete, posta, lombo, lombinho, medalhão, mimo, tranche, rodela, tira, tentáculo, argola, migas, barriga, supremo,
  cabeça, porção, ventresca, desfiado, lascas, bife, bifinho, bifana, febra, escalope, costeleta, costela, peito, perna,
  perninha, coxa, coxinha, sobrecoxa, asa, asinha, pá, cachaço, entremeada, entrecosto, rojões, secretos, plumas,
  lagartos, bochecha, espetada, mãozinha, pernil, chispe, naco, jardineira, strogonoff, picanha, alcatra, vazia, acém,
  chambão, metade, quarto, dente`;

/** Ways to present anything. "Flocos de Aveia" are flakes, and they are also oats. */
export const FORMS = `
  miolo, pedaço, cubo, fatia, folha, ramo, flor, pau, vagem, baga, semente, floco, mistura, mix, sortido, seleção,
  tablete, cápsula, saqueta, spray, recarga, garrafão, barril, resma, conjunto, pack`;

/** Words that may stand before the noun: "Mini Tostas" are toasts. */
export const PREFIXES = 'mini, maxi, mega, super, ultra, extra, meio, meia, novo, nova, multipack, biológico, uht';

/** Words that make no difference to what a product is: "Pescada Fresca" is plain hake. */
export const PLAIN = `
  fresco, fresca, congelado, descongelado, descongelada, refrigerado, refrigerada, uht, biológico, nacional, importado,
  importada, embalado, embalada, granel, inteiro, inteira, alimentar, clássico, clássica, original, tradicional,
  embalagem, unidade, pack, formato, poupança, familiar, cal, calibre, aprox, sabor, cat, categoria, dop, igp, iqf, atm, ls, pet, tp, tr, multipack`;

/** What a shopper may ask for and a name seldom says. A product without it is still offered, lower down. */
export const PREFERENCES = `
  fresco, fresca, fresquinho, fresquinha, maduro, madura, grande, pequeno, pequena, médio, média, normal, simples, bom,
  boa, barato, barata, económico, económica, caseiro, caseira, nacional, tenro, tenra, fininho, fininha, bem, muito,
  pouco, meio, meia, metade, granel, avulso`;

/** What food may be wanted for. After "para" these and any food are preferences too: "queijo para tostas". */
export const COOKING = `
  cozinhar, temperar, fritar, assar, cozer, grelhar, estufar, guisar, gratinar, forno, churrasco, sandes, lanche`;

/** What follows one of these is what a product tastes of, and not what it is. */
export const FLAVOURINGS = 'sabor, aroma, recheio';
/** In a term this one adds nothing: "sabor a morango" asks only for "morango". */
export const TASTE = 'sabor';

/** In a category these say nothing of a product: not every cheese under "Frescos" is a fresh cheese. */
export const VAGUE_CATEGORIES = 'frescos, produtos, outros, outras';

/** What indexing works out from a product's size and category. These are keys, so they have no accents. */
export const IMPLIED = {
  tin: 'lata',
  jar: 'frasco',
  bottle: 'garrafa',
  demijohn: 'garrafao',
  multipack: 'pack',
  piece: 'unidade',
  fresh: 'fresco',
  frozen: 'congelado',
  dried: 'desidratado',
  vegetable: 'legume',
  herb: 'erva',
};

/** What a product can be free of, so that "0% Lactose" and "Zero Açúcar" read as "sem". */
export const ABSENCES = 'lactose, açúcar, glúten, gordura, álcool, cafeína, sal, gás, alumínio, calorias, adição';

/** Words that say nothing about a product. */
export const STOP_WORDS = `
  a, o, as, os, ao, aos, em, na, no, nas, nos, por, que, ou, uns, umas, the, of, for, in, adição, adicionado, adicionados,
  tamanho, tam, t, número, num, nr, n, classe, tipo, marca, costume, habitual, habituais, sempre, meu, minha, meus,
  minhas, qualquer`;

/** In a name or a category, these say that produce, meat or fish is not sold fresh. */
export const PRESERVED = `
  congelado, conserva, lata, frasco, calda, azeite, óleo, escabeche, mercearia, despensa, tempero, especiaria,
  leguminosa, aperitivo, snack, charcutaria, refeição`;

/** These say that fresh food comes in a bag or a tray. */
export const PACKED = 'embalado, embalada, embalagem';

/** These say that anything else comes in a tin or a jar. */
export const TINNED = 'conserva, calda, cozido';

/** Each list's words rule each other out, so a name that has one overrules a category that has another. */
export const RIVALS = [
  'tinto, branco, rosé',
  'gordo, meio gordo, magro',
  'cão, gato',
  'manual, máquina',
  'roupa, loiça, cabelo, calçado',
];
