/** Every threshold of personal ranking but the formula's own. docs/personal.md has what each was measured to do. */

/** Which product is the usual. A day here is one on which some product of the kind was bought. */
export const HABIT = {
  /** The usual was bought on this share of the last days. Lower adds more often, and is wrong more often. */
  usualShare: 0.85,
  /** Another habit on this share of them is a second staple of the household, so neither is added. */
  rivalShare: 0.7,
  /** A new product that has had this many days to itself is the usual already. Fewer mistakes a trial for a change. */
  successorDays: 4,
  /** After missing this many days in a row, a habit's card says when it was last bought. */
  formerDays: 3,
};

/** What counts towards the household's taste. */
export const TASTE = {
  /** A product that was bought less often was only tried. */
  leastPurchases: 2,
  /** A diet or a brand is forgotten when none of it was bought for this many days. */
  memoryDays: 180,
};

/**
 * When a household keeps a diet or a brand. `kinds`: in how many kinds of product at least. `lift`: how many times more
 * often than a shopper who picked at random. Lower values take chance purchases for a taste.
 */
export const KEEPING = {
  diet: { kinds: 2, lift: 3 },
  brand: { kinds: 3, lift: 2.5 },
};
/** Only the household's most bought brands are weighed, which bounds the time for a long history. */
export const BRANDS_WEIGHED = 5;

/**
 * What makes a product like the usual. A shared word weighs up to 1: that much if it splits the kind in half, as
 * "tinto" does, and next to nothing if all have it or hardly any.
 */
export const LIKENESS = {
  /** What a product must have to be of any use: "sem glúten", or the capsules of one machine. */
  need: 4,
  /** Where the term leaves the variety open, the same variety counts for more than the same brand. */
  brand: 0.3,
  /** Where the term asks for another variety, the brand is most of what is left to match. */
  brandOfOtherVariety: 3,
  /** The same category of the retailer's, which often tells what the names leave out. */
  category: 0.5,
  /** The same size decides between products that are otherwise as alike. */
  size: 0.1,
  /** What each further word of a product's name costs, so that "com Chocolate" comes after the plain one. */
  otherWord: 0.1,
  /** From this share of the usual's weight up, the card says that it is like the usual. */
  worthSaying: 0.4,
};

export const AMOUNT = {
  /** "2 iogurtes" may mean two packs. From this many up, a count is of the pieces in packs that hold as many. */
  fewestPieces: 4,
  /** More units than this are in doubt, unless the shopper usually takes as many: "50 fiambre" means grams. */
  mostPlausible: 24,
};
