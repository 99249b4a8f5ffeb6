import { isMeasure } from '@/core/command/grammar/chunks';
import { isDeterminer, tagged, textOf } from '@/core/command/grammar/tags';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { docIdOf } from '@/core/search/indexing/postings';
import { familyOf } from '@/core/search/language/families';
import { countNouns } from '@/core/search/matching/hits';
import { isGoods, nounKeyOf } from '@/core/search/segmentation/nouns';
import { isAnswered, type Span } from '@/core/search/segmentation/spans';
import { isTalk } from '@/core/search/segmentation/talk';

/** The span of one thing that is asked for, and the stray ones after it. */
export type Item = [Span, ...Span[]];

const ADJECTIVE_ENDING = /(?:inh|it|ad|id|os|ic|iv|an|eir)[oa]s?$|(?:nte|vel|veis|ense|ês)s?$/;
const DESCRIBING = /^(?:bem|mal|e sem) /;
/** A brand names a product by itself when this share of what it makes is one thing: "nutella", but not "nestlé". */
const ONE_PRODUCT_SHARE = 1 / 2;

export const opensItem = tagged('and', 'number', 'article', 'determiner');

function isBroadBrand({ answers }: Span): boolean {
  const hits = answers.map(({ hit }) => hit);
  if (!hits.every(({ isBrand, opening }) => isBrand && !opening)) return false;
  const { counts, total } = countNouns(hits);
  return Math.max(...counts.values()) < ONE_PRODUCT_SHARE * total;
}

/** Whether a span names no kind, and finds the kind of the one before it: "ovos | matinados do campo". */
function isVarietyOf(index: SearchIndex, { words }: Span, { answers: [kind] }: Span): boolean {
  const key = nounKeyOf(words);
  const postings = isGoods(key) || index.heads.has(key) ? [] : (index.postings.get(key) ?? []);
  const ofKind = postings.filter((posting) => docAt(index, docIdOf(posting)).noun === kind?.hit.doc.noun);
  return ofKind.length > ONE_PRODUCT_SHARE * postings.length;
}

/** Whether a span only says more about the product before it, as "verdinhas" does after "bananas". */
function isStray(index: SearchIndex, span: Span, previous: Span): boolean {
  const [before, words] = [previous.words, span.words];
  const text = textOf(words);
  const key = nounKeyOf(words);
  // "bem geladas", "e sem sementes"
  if (isMeasure(words) || DESCRIBING.test(text)) return true;
  if (opensItem(words[0])) return false;
  // "queijo cheddar ralado"
  if (familyOf(key) === nounKeyOf(before.slice(-1)) || isVarietyOf(index, span, previous)) return true;
  if (isGoods(key) || words.some(tagged('of', 'for'))) return false;
  // An adjective agrees with its noun, so a plural after a singular is another thing.
  const agrees = !words[0]?.word.endsWith('s') || before.some(({ word }) => word.endsWith('s'));
  const mayDescribe = agrees && !index.heads.has(key) && !text.includes('-');
  if (!isAnswered(span)) return mayDescribe;
  return isBroadBrand(span) || (mayDescribe && !index.brands.has(key) && ADJECTIVE_ENDING.test(words[0]?.word ?? ''));
}

/** An unknown word with no count, and no "e" after it: "desenrasca uns ovos". */
function leadsUpTo({ words, term, answers }: Span, next: Span): boolean {
  const isUnknown = words.length === 1 && answers.length === 0 && !isGoods(nounKeyOf(words));
  return isUnknown && term.quantity === 1 && next.words[0]?.tag !== 'and';
}

/** Sorts the spans of a division into the things that are asked for. Talk is in none of them. */
export function itemsOf(index: SearchIndex, spans: readonly Span[]): Item[] {
  const items: Item[] = [];
  spans.forEach((span, at) => {
    const [before, last] = [spans[at - 1], items.at(-1)];
    if (isTalk(index, span)) return;
    if (last && before && ((last.length === 1 && leadsUpTo(last[0], span)) || isStray(index, span, before)))
      last.push(span);
    else items.push([span]);
  });
  // "sintoniza a telefonia"
  const isClause = ([first, second]: Item): boolean =>
    !!second && isDeterminer(second.words[0]) && leadsUpTo(first, second) && !isAnswered(second);
  return items.filter((item) => !isClause(item));
}
