/** What goods come in, or are counted by: "um pacote de leite" is milk. */
export const PACKAGING = {
  /** Whatever the shop sells as one. */
  pack: 'pack, caixa, embalagem, grade, saco, rede, cuvete, palete, maço, ramo, cacho',
  /** That, or one of the several in a multipack. */
  vessel: 'lata, garrafa, garrafão, frasco, pacote, pote, copo, tubo',
  /** One of the things inside. */
  piece: 'rolo, cabeça, dente, par, peça, unidade',
};

/** The packaging that also tells products apart: "uma lata de cerveja" asks for no bottle. */
export const TELLING_PACKAGING = 'lata, garrafa, garrafão, pack, grade';

/** These count pieces too, and a product must have them: "cápsulas de café" are no ground coffee. */
export const COUNTED_FORMS = 'fatia, cápsula, saqueta';

/** Before these greens the word is a bunch, and before anything else a sauce. */
export const BUNCH = { key: 'molho', of: 'coentros, salsa, hortelã, grelos, nabiças, agrião, espinafres, espargos' };
