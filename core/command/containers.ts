/**
 * What a count can be a count of. A `pack` is whatever the shop sells as one. A `vessel` may be that, or one of the
 * several in a multipack. A `piece` is always one of the things inside.
 */
export type Container = 'pack' | 'vessel' | 'piece';

const NAMES: Record<Container, string> = {
  pack: 'packs?|caixas?|caixinhas?|cxs?|embalage(?:m|ns)|emb|grades?|sacos?|redes?|cuvetes?|paletes?|maços?|ramos?',
  vessel: 'latas?|latinhas?|garrafas?|garrafinhas?|garraf(?:[ãa]o|[õo]es)|frascos?|pacotes?|pacotinhos?|pcts?|potes?',
  piece: 'rolos?|fatias?|c[áa]psulas?|saquetas?|dentes?|cabeças?',
};
const OPENINGS = (['pack', 'vessel', 'piece'] as const).map((container) => ({
  container,
  pattern: new RegExp(`^(?:${NAMES[container]})\\.? `),
}));

/** The source of a pattern for the packs and vessels. */
export const PACKAGING = `(?:${NAMES.pack}|${NAMES.vessel})`;

/** In "sacos do lixo" the bags are the goods, and hold nothing yet. */
const EMPTY_BAGS = /^sacos? (?:d[eo] |para (?:o )?)?(?:lixo|congela|pl[áa]stico|aspirador)/;

/** The container that a term's text opens with, as "latas de atum" does. */
export function containerOf(text: string): Container | undefined {
  return EMPTY_BAGS.test(text) ? 'piece' : OPENINGS.find(({ pattern }) => pattern.test(text))?.container;
}
