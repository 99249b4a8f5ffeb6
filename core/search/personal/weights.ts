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

/** What orders equal scores, beside a likeness to the usual of up to 1. */
export const FIT = {
  /** Each diet of the household's that the product follows. It outweighs all the rest. */
  diet: 2,
  /** The very size or the loose pieces that were asked for. It outweighs likeness and brand. */
  amount: 1,
  /** A brand that the household keeps to in other kinds. */
  brand: 0.5,
};

/** When a household keeps a diet. Lower values take chance purchases for one. */
export const DIET = {
  /** Its regulars follow it in this many kinds of product. */
  leastKinds: 2,
  /** And they follow it this many times more often than the shop's products do. */
  lift: 3,
  /** This share of its regulars is enough in any shop, even one that is largely organic. */
  sureShare: 0.25,
};

/** When a household keeps to a brand. */
export const BRAND = {
  /** Its regulars are of the brand in this many kinds of product. */
  leastKinds: 3,
  /** And this many times more often than if it picked at random in those kinds, so the only brand on offer is none. */
  lift: 2.5,
  /** Only so many of its commonest brands are weighed, which bounds the time for a long history. */
  mostWeighed: 5,
};

/**
 * What makes a product like the usual. A shared word weighs up to 1: that much if it splits the kind in half, as
 * "tinto" does, and next to nothing if all have it or hardly any.
 */
export const LIKENESS = {
  /** What a product must have to be of any use: "sem glúten", or the capsules of one machine. */
  need: 6,
  /** Added to the first telling word, which names the variety however rare that is: "Vinho Rosé", "Feijão Frade". */
  firstWord: 1,
  /** Where the term leaves the variety open, the same variety counts for more than the same brand. */
  brand: 0.3,
  /** Where the term asks for another variety, the brand is most of what is left to match. */
  brandOfOtherVariety: 4,
  /** The same size decides between products that are otherwise as alike. */
  size: 0.1,
  /** What a diet that the usual does not follow costs, so that plain milk of any brand comes before lactose-free. */
  otherDiet: 0.5,
  /** From this share of the usual's weight up, the card says that it is like the usual. */
  worthSaying: 0.4,
};

export const AMOUNT = {
  /** "2 iogurtes" may mean two packs. From this many up, a count is of the pieces in packs that hold as many. */
  fewestPieces: 4,
  /** From this many grams up, preserved produce, meat or fish is a bag of pieces, and not one tin. */
  smallestBag: 400,
  /** More units than this are in doubt, unless the shopper usually takes as many: "50 fiambre" means grams. */
  mostPlausible: 24,
};
