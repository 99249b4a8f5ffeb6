import { STRONG_SCORE } from '@/core/search/section';

// The numbers that tune text relevance. test/core/search/weights.test.ts shows each one's effect. Those of habit and
// taste are in personal/weights.ts.

/**
 * Relevance has a few levels and is flat within each, so that habit, and not the length of a name, orders the products
 * of one kind. Habit multiplies a score by 1.3 at three purchases, and by about 2 after a year of weekly ones.
 */
export const RELEVANCE = {
  /** The term names this product and no other. */
  named: STRONG_SCORE,
  /** It is what was asked for. Three purchases, or two with one recent, make it a strong match. */
  kind: 0.7,
  /** It is that, in another size or without an optional word. No habit makes this or a lower level strong. */
  near: 0.25,
  /** It lacks a word of a term that no product has in full. This is multiplied by its closeness. */
  partial: 0.25,
  /** It has the same noun, and is another thing: "Leite de Coco" for "leite". */
  namesake: 0.15,
  /** It only mentions what was asked for: "Doce de Leite". */
  mention: 0.1,
};

/** The closeness of a partial hit is the share of the query's weight that it matches, less its costs. */
export const CLOSENESS = {
  /** A product that matches a smaller share is not shown. */
  leastCoverage: 0.5,
  /** A word weighs its inverse document frequency up to this, which one product in 150 gives. */
  rareWord: 5,
  brand: 10,
  /** Less than any word, so that a size never outweighs one. */
  size: 1.5,
  /** A word that no product has is more often another shop's flourish than the point of the request. */
  unknownWord: 3,
  /** The cost of each detail of a name that the query does not give. */
  extraDetail: 0.03,
  /** The cost of being of the brand, but not plainly of the kind. */
  otherKind: 0.1,
};

/** Penalties that order equal scores, the lowest sum first. */
export const TIE_BREAK = {
  /** For each clause that is matched by a synonym, a flavour or the category, or is not matched at all. */
  inexact: 10,
  /** On top of that, for each size that is not matched. */
  otherSize: 10,
  /** Where a term finds several nouns, as a brand or a family does, for the rarest of them. */
  rareNoun: 5,
  /** Not fresh: "ananás" is the fruit before the tin. */
  preserved: 2,
  /** A variety that people ask for by name, such as organic or lactose-free. */
  special: 1.5,
  /** The variety that the bare noun means. It outweighs that variety's own words, which count as details. */
  ordinary: -1.5,
  /** Several times the size of most of its noun: a whole salmon, a barrel of beer. */
  bulk: 2,
  // Each of these is paid in full for a trait that no other product of the noun has, and not at all for the commonest.
  rareDetail: 1,
  rareDepartment: 2,
  rareCategory: 0.5,
  rareSize: 0.5,
  rareBrand: 0.25,
};

export const TYPOS = {
  /** A word that a smaller share of the products have may be a typo: three in a supermarket, none in a small shop. */
  rareShare: 1 / 5000,
  /** Such a word is corrected to one that is this many times commoner. */
  commonerBy: 30,
  /** How much likelier a spelling by sound is than any one wrong key. */
  soundOdds: 4,
  // The shortest word in which each fault is looked for. A shorter one is that fault away from too many real words.
  missedOrSwapped: 4,
  nearLetter: 5,
  anyAdded: 6,
  twoFaults: 7,
  anyWrong: 8,
  inBrand: 6,
  inLoanword: 5,
};

/** How much evidence indexing needs to learn something from a catalogue. */
export const LEARNING = {
  /** A noun opens at least this share of the names that have it. */
  nounShare: 1 / 4,
  /** A word stands for a kind, as "basmati" does for rice, when this share of its products are of that kind. */
  implyingShare: 2 / 3,
  /** A brand's word with no more ordinary uses than this names the brand alone. Untidy data accounts for a few. */
  untidyUses: 3,
  /** A word of a name is the retailer's typo when one a letter away is this many times commoner in its category. */
  typoRatio: 5,
  /** A department sells food when at least this share of its products are foods that the lexicon has. */
  foodShare: 0.45,
  /** It sells none at this share or less, since toiletries have their milks and oils. */
  nonFoodShare: 0.1,
};
