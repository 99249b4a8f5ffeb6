import { numeralOf } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { FOODS, THINGS } from '@/core/search/language/families';
import { namesKind } from '@/core/search/matching/query';
import { opensItem, type Item } from '@/core/search/segmentation/items';
import { isGoods, nounKeyOf, standsAlone } from '@/core/search/segmentation/nouns';
import { nearest, type Part } from '@/core/search/segmentation/parts';
import { endsInSize, type Span } from '@/core/search/segmentation/spans';

// A product's full name, as another shop writes it, has words that could each be a product: "sumo innocent maçã lima 330ml".

const isThing = (index: SearchIndex, { words }: Span): boolean =>
  THINGS.has(nounKeyOf(words)) || standsAlone(index, nounKeyOf(words));

/** Whether the best product has the size, and lacks no word that could be another product. No division is then needed. */
export function isSurelyOneName(index: SearchIndex, { withPartial }: Span): boolean {
  const best = withPartial().hits[0];
  if (best?.level !== 'partial' || !best.hit.matched.some(({ clause }) => clause.type === 'size')) return false;
  return !best.hit.missed.some(
    (clause) =>
      isGoods(clause.key) || namesKind(index, clause) || index.brands.has(clause.key) || clause.connective === 'e',
  );
}

/** Whether the items are worth trying as one name. That takes long, so a plain list is not. */
export function mayBeOneName(index: SearchIndex, text: string, [, ...others]: readonly Item[]): boolean {
  if (others.length === 0) return false;
  if (endsInSize(text))
    return !others.some(([{ term, relevant }]) => numeralOf(term) && FOODS.has(relevant.query.clauses[0]?.key ?? ''));
  return !others.some(([span]) => isThing(index, span) || opensItem(span.words[0]));
}

/** The products for the whole, if the best of them accounts for enough of the items. */
export function asOneName(index: SearchIndex, whole: Span, items: readonly Item[]): Part | undefined {
  const near = nearest(whole);
  const best = near.relevant.hits[0]?.hit;
  if (!best) return undefined;
  const dropped = items.filter(([{ relevant }]) =>
    best.missed.some(({ key }) => key === relevant.query.clauses[0]?.key),
  );
  const hasSize = best.matched.some(({ clause }) => clause.type === 'size');
  if (dropped.length === 0 && (hasSize || best.isBrand)) return near;
  if (!hasSize) return undefined;

  // A size that the last thing does not come in belongs to the whole.
  const lastLacksSize = items.at(-1)?.some(({ answers: [first] }) => !first || first.level === 'near');
  const isShortList = items.length <= 3 && items.flat().every((span) => isThing(index, span));
  const droppedThings = dropped.filter(([span]) => isThing(index, span));
  return lastLacksSize || (!isShortList && droppedThings.length <= 1) ? near : undefined;
}
