import { clampQuantity, MAX_QUANTITY } from '@/core/model';
import type { ProductDoc } from '@/core/search/document';
import { PERISHABLES } from '@/core/search/language/families';
import { setOf } from '@/core/search/language/tokens';
import type { Amount } from '@/core/search/personal/amount';
import { AMOUNT } from '@/core/search/personal/weights';
import type { Match } from '@/core/search/section';
import { contentOf, marksOf, piecesIn, sizesOf, type Size } from '@/core/size';

export type Units = Pick<Match, 'units' | 'isAmountInDoubt' | 'total' | 'usualQuantity'>;

interface Portion {
  units: number;
  isExact: boolean;
  /** What one unit holds, in the terms of the request. */
  each?: Match['total'];
}

function measureOf(content: Size | undefined): Match['total'] {
  return content?.amount ? { amount: content.amount, unit: content.isLiquid ? 'ml' : 'g' } : undefined;
}

function byWeight({ product }: ProductDoc, { amount = 0, isLiquid }: Size, times = 1): Portion {
  const content = contentOf(sizesOf(product));
  if (!content?.amount) return { units: times, isExact: false };
  const units = Math.max(1, Math.round((times * amount) / content.amount));
  const isExact = isLiquid === content.isLiquid && Math.abs(units * content.amount - times * amount) < 1;
  return { units, isExact, each: measureOf(content) };
}

/** These come several to a pack, though the label may give only its weight. */
const PIECES = setOf('ovo, salsicha, hambúrguer, almôndega, rissol, croquete, douradinho, nugget, panado, tortilha');

function isUncountedPack({ noun, isFresh, amount = 0 }: ProductDoc): boolean {
  return PIECES.has(noun) || (!isFresh && PERISHABLES.has(noun) && amount >= AMOUNT.smallestBag);
}

function byCount(doc: ProductDoc, count = 1, container?: Amount['container']): Portion {
  if (count === 1 || container === 'pack') return { units: count, isExact: true };
  const sizes = sizesOf(doc.product);
  // The "8 un" of a jar are sausages, where "6 x 33 cl" are six vessels.
  const isMultipack = sizes.some((size) => size.isLiquid || (size.count && size.amount));
  const pieces = container === 'vessel' && !isMultipack ? 1 : piecesIn(sizes);
  if (pieces > 1) {
    const each = { amount: pieces, unit: 'piece' } as const;
    const countsPieces = container === 'piece' || doc.isFresh || Math.min(count, pieces) >= AMOUNT.fewestPieces;
    if (countsPieces) return { units: Math.ceil(count / pieces), isExact: count % pieces === 0, each };
    return { units: count, isExact: false, each };
  }

  // Nobody knows how many pears a bag holds, or how many slices a pack of ham.
  const each = measureOf(contentOf(sizes));
  const holdsSeveral = doc.isFresh ? doc.byWeight && container !== 'vessel' : container === 'piece' && !!each;
  if (holdsSeveral) return { units: 1, isExact: false, each };
  if (container || !isUncountedPack(doc)) return { units: count, isExact: true };
  return { units: count >= AMOUNT.fewestPieces ? 1 : count, isExact: false, each };
}

/** How many units of a product make the amount. `lacksSize`: the term gave a size that the product does not have. */
export function unitsOf(
  doc: ProductDoc,
  { count, container, weight, sizeOrWeight }: Amount,
  lacksSize: boolean,
  usualQuantity = 0,
): Units {
  const asked = weight ?? (lacksSize ? sizeOrWeight : undefined);
  const portion = asked ? byWeight(doc, asked, count) : byCount(doc, count, container);
  const units = clampQuantity(portion.units);
  const isPlausible = portion.units <= Math.max(AMOUNT.mostPlausible, usualQuantity) && (count ?? 1) <= MAX_QUANTITY;
  const result: Units = { units, isAmountInDoubt: lacksSize || !portion.isExact || !isPlausible };

  if (portion.each && (units > 1 || !portion.isExact)) {
    result.total = { amount: Math.round(units * portion.each.amount), unit: portion.each.unit };
  }
  if (usualQuantity && !count && !asked) result.usualQuantity = usualQuantity;
  return result;
}

const hasSize = ({ roles }: ProductDoc, size: Size): boolean => marksOf(size).every((mark) => roles.has(mark));

/**
 * Among equal scores, these come first: the very weight, a box of just that many eggs, or loose pieces for a count of
 * something that `meansFresh`.
 */
export function suitsAmount(doc: ProductDoc, { count = 1, container, weight }: Amount, meansFresh: boolean): boolean {
  if (weight) {
    const portion = hasSize(doc, weight) ? byWeight(doc, weight, 1) : undefined;
    return portion?.units === 1 && portion.isExact;
  }
  if (container && container !== 'piece') return false;
  if (doc.isFresh) return meansFresh && !doc.byWeight;
  // A multipack has a weight too, and "6 leites" does not ask for six of the smallest cartons.
  return count >= AMOUNT.fewestPieces && hasSize(doc, { count }) && !contentOf(sizesOf(doc.product));
}
