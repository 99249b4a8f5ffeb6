import { isMeasure } from '@/core/command/grammar/chunks';
import { textOf, type Words } from '@/core/command/grammar/tags';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { beginsProduct, joinsIn, type Join } from '@/core/search/segmentation/joins';
import { isGoods, nounKeyOf } from '@/core/search/segmentation/nouns';
import { isAnswered, type Span, type SpanReader } from '@/core/search/segmentation/spans';

/** A division costs the sum of its spans. */
const COSTS = {
  /** So the fewest spans win. */
  answered: 1,
  /** A thing that the shop does not sell. */
  unsold: 1.2,
  /** A word is left alone only if no neighbour's products have it. */
  unknown: 3,
  /** These only settle ties: a word was corrected, a size is missed, or a brand or an amount opens the span. */
  blemish: 0.1,
};
/** A doubtful join costs more than a further thing, and less than an unknown word. */
const JOIN_COSTS: Record<Join, number> = { sure: 0, doubtful: 1.5, never: Infinity };

const MOST_PHRASES = 6;

function costOf(index: SearchIndex, span: Span, phrases: readonly Words[]): number {
  const [first = [], second] = phrases;
  const opensWithAmount = isMeasure(first);
  // The lexicon may know several words as one thing: "ice tea".
  const [clause, another] = span.relevant.query.clauses;
  const isOneThing = clause && !another && clause.key !== nounKeyOf(first) && isGoods(clause.key.replaceAll(' ', ''));
  if (second && !isAnswered(span)) return isOneThing && !opensWithAmount ? COSTS.unsold : Infinity;
  if (!second && opensWithAmount) return COSTS.unknown;
  if (!isAnswered(span)) return isGoods(nounKeyOf(first)) ? COSTS.unsold : COSTS.unknown;

  const blemishes = [
    span.relevant.query.isCorrected,
    span.answers[0]?.level === 'near',
    second && (opensWithAmount || index.brands.has(nounKeyOf(first))),
  ];
  const joins = joinsIn(index, span, phrases).reduce((sum, join) => sum + JOIN_COSTS[join], 0);
  return COSTS.answered + COSTS.blemish * blemishes.filter(Boolean).length + joins;
}

/** The cheapest way to cover the noun phrases with spans, as in Viterbi word segmentation. No word is left out. */
export function divide(index: SearchIndex, phrases: readonly Words[], read: SpanReader): Span[] {
  const isBoundary = phrases.map((phrase, at) => at > 0 && beginsProduct(index, phrases[at - 1] ?? [], phrase));
  const continuesBrand = (at: number): boolean =>
    index.brandPairs.has(
      phrases
        .slice(at - 1, at + 1)
        .map(nounKeyOf)
        .join(' '),
    );
  const best = [{ cost: 0, spans: [] as Span[] }];
  for (let start = 0; start < phrases.length; start++) {
    const { cost: soFar = 0, spans = [] } = best[start] ?? {};
    for (let end = start + 1; end <= Math.min(phrases.length, start + MOST_PHRASES); end++) {
      if (soFar + COSTS.answered >= (best[end]?.cost ?? Infinity)) continue;
      const covered = phrases.slice(start, end);
      const span = read(([] as Words).concat(...covered));
      const cost = costOf(index, span, covered);
      if (soFar + cost < (best[end]?.cost ?? Infinity)) best[end] = { cost: soFar + cost, spans: [...spans, span] };

      // More words find no more products, unless they complete a name: "choca pic", "cápsulas dolce gusto".
      const mayMatch = span.relevant.hits.length > 0 || covered.length === 1 || continuesBrand(end);
      const isChance = isAnswered(span) && cost >= COSTS.answered + JOIN_COSTS.doubtful;
      const hasRepeat = new Set(covered.map(textOf)).size < covered.length;
      if (!mayMatch || isChance || hasRepeat || isBoundary[end]) break;
    }
  }
  return best.at(-1)?.spans ?? [];
}
