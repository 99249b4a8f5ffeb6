import { containerOf } from '@/core/command/containers';
import type { Term } from '@/core/command/term';
import { MAX_QUANTITY, type Choice, type Product } from '@/core/model';
import { STRONG_SCORE, type Section } from '@/core/search/section';
import { marksOf, marksOffered, openingSize, piecesIn, sizesOf, takeSizes } from '@/core/size';

/** "2 queijos frescos" may well mean two packs of two, but "12 ovos" never means twelve boxes. */
const SMALLEST_COUNTED_PACK = 4;

/** How many of the things that the term counts are in one orderable unit of the product. */
function countedIn(product: Product, { text }: Term): number {
  const sizes = sizesOf(product);
  const container = containerOf(text);
  // The "8 un" of a jar are sausages, where "6 x 33 cl" are six vessels.
  const isMultipack = sizes.some(({ count, amount }) => count && amount);
  return container === 'pack' || (container === 'vessel' && !isMultipack) ? 1 : piecesIn(sizes);
}

function lacksSize(product: Product, { text }: Term): boolean {
  const asked = takeSizes(text).sizes.flatMap(marksOf);
  return asked.some((mark) => !marksOffered(sizesOf(product)).includes(mark));
}

/** How many of the product make the amount that opens a term: "2 litros de leite", where "leite de 2 litros" is a size. */
function unitsInAmount({ text }: Term, product: Product): number {
  const asked = openingSize(text);
  const size = sizesOf(product).find(({ amount }) => amount);
  if (!asked?.amount || !size?.amount || asked.isLiquid !== size.isLiquid) return 1;
  const units = Math.round((asked.count ?? 1) * asked.amount) / Math.round((size.count ?? 1) * size.amount);
  return Number.isInteger(units) && units >= 1 && units <= MAX_QUANTITY ? units : 1;
}

/** What the first tap on "+" adds: the term's quantity, or the whole packs that hold just so many, or just so much. */
export function unitsFor(term: Term, product: Product): number {
  if (term.quantity === 1) return lacksSize(product, term) ? unitsInAmount(term, product) : 1;
  const pieces = countedIn(product, term);
  return pieces >= SMALLEST_COUNTED_PACK && term.quantity % pieces === 0 ? term.quantity / pieces : term.quantity;
}

/** The section's first card, if it is a strong match and there is no doubt about the amount. */
export function strongLead({ matches: [first] }: Section): Choice | null {
  if (!first || first.score < STRONG_SCORE || first.isAmountInDoubt) return null;
  return { product: first.product, quantity: first.units };
}

export { autoAdd, usualChoice } from '@/core/search/choice';
