import { majority, tally } from '@/core/search/collections';
import type { BareName } from '@/core/search/indexing/brands';
import type { NounFirst } from '@/core/search/indexing/nouns';
import { countUsage, firstWord, type Usage } from '@/core/search/indexing/usage';
import { familyOf, PLANTS } from '@/core/search/language/families';
import { differsByALetter } from '@/core/search/language/speller';
import { LEXICON_WORDS } from '@/core/search/language/synonyms';
import type { Token } from '@/core/search/language/tokens';
import { LEARNING } from '@/core/search/weights';

/** What the products of one category are, going by the words that open their names. */
export interface Neighbours {
  /** The families of which it holds more than one member. */
  families: Set<string>;
  areProduce: boolean;
}

/** Shorter words are a letter apart by chance: "salsa" and "salva". */
const SHORTEST_MENDED = 6;

/** The names of one category, without the retailer's own typos: one "Bolacjas" among the "Bolachas". */
export function mendTypos(names: readonly BareName[], inCatalogue: Usage): readonly BareName[] {
  const words = [...countUsage(names)].filter(([key]) => key.length >= SHORTEST_MENDED);
  const common = words.filter(([, { uses }]) => uses >= LEARNING.typoRatio);
  const mended = new Map<string, string>();
  for (const [key] of words) {
    const enough = LEARNING.typoRatio * (inCatalogue.get(key)?.uses ?? 0);
    const meant = common.find(([other, { uses }]) => uses >= enough && differsByALetter(other, key));
    if (meant && !LEXICON_WORDS.has(key)) mended.set(key, meant[0]);
  }
  const mend = (token: Token): Token => ({ ...token, key: mended.get(token.key) ?? token.key });
  return names.map((name) =>
    name.tokens.some(({ key }) => mended.has(key)) ? { ...name, tokens: name.tokens.map(mend) } : name,
  );
}

export function neighboursIn(names: readonly NounFirst[]): Neighbours {
  const nouns = names.map(({ tokens }) => firstWord(tokens));
  const members = tally([...new Set(nouns)].map((key) => familyOf(key) ?? key));
  return {
    families: new Set([...members].filter(([, count]) => count > 1).map(([family]) => family)),
    areProduce: majority(nouns.map((key) => PLANTS.has(key))) ?? false,
  };
}
