import { majority, tally } from '@/core/search/collections';
import type { BareName } from '@/core/search/indexing/brands';
import type { NounFirst } from '@/core/search/indexing/nouns';
import { firstWord, type Usage } from '@/core/search/indexing/usage';
import { familyOf, PLANTS } from '@/core/search/language/families';
import { differsByALetter } from '@/core/search/language/speller';
import { LEXICON_WORDS } from '@/core/search/language/synonyms';
import { LEARNING } from '@/core/search/weights';

/** What the products of one category are, going by the words that open their names. */
export interface Neighbours {
  /** The families of which it holds more than one member. */
  families: Set<string>;
  areProduce: boolean;
}

/** Shorter words are a letter apart by chance: "salsa" and "salva". */
const SHORTEST_MENDED = 6;
const MOST_TYPO_USES = 3;

/** Mends the retailer's own typos in the names of one category: one "Bolacjas" among the "Bolachas". */
export function mendTypos(names: readonly BareName[], inCategory: Usage, inCatalogue: Usage): void {
  const usesOf = (key: string): number => inCatalogue.get(key)?.uses ?? 0;
  const common: string[] = [];
  const rare: string[] = [];
  inCategory.forEach(({ uses }, key) => {
    if (key.length < SHORTEST_MENDED) return;
    if (uses >= LEARNING.typoRatio) common.push(key);
    else if (usesOf(key) <= MOST_TYPO_USES && !LEXICON_WORDS.has(key)) rare.push(key);
  });
  for (const typo of rare) {
    const enough = LEARNING.typoRatio * usesOf(typo);
    const meant = common.find((key) => differsByALetter(key, typo) && (inCategory.get(key)?.uses ?? 0) >= enough);
    if (!meant) continue;
    for (const { tokens } of names) for (const token of tokens) if (token.key === typo) token.key = meant;
  }
}

export function neighboursIn(names: readonly NounFirst[]): Neighbours {
  const nouns = names.map(({ tokens }) => firstWord(tokens));
  const members = tally([...new Set(nouns)].map((key) => familyOf(key) ?? key));
  return {
    families: new Set([...members].filter(([, count]) => count > 1).map(([family]) => family)),
    areProduce: majority(nouns.map((key) => PLANTS.has(key))) ?? false,
  };
}
