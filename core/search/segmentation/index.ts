import { nounPhrases } from '@/core/command/grammar/chunks';
import { tagWords } from '@/core/command/grammar/tagger';
import { isPreposition, textOf, type Words } from '@/core/command/grammar/tags';
import { readTerm, type Term } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { familyOf } from '@/core/search/language/families';
import { budgetFor, type Budget } from '@/core/search/segmentation/budget';
import { withClosingCounts } from '@/core/search/segmentation/closingCounts';
import { divide } from '@/core/search/segmentation/divide';
import { itemsOf } from '@/core/search/segmentation/items';
import { beginsProduct, joinsIn } from '@/core/search/segmentation/joins';
import { nounKeyOf } from '@/core/search/segmentation/nouns';
import { answered, nearest, partOf, type Part } from '@/core/search/segmentation/parts';
import { asOneName, isSurelyOneName, mayBeOneName } from '@/core/search/segmentation/productNames';
import { endsInSize, isAnswered, makeSpanReader, type SpanReader } from '@/core/search/segmentation/spans';
import { isSurelyGoods, withoutTalk } from '@/core/search/segmentation/talk';

/** The words as one part, if some product answers them all and not by chance. */
function asWhole(index: SearchIndex, words: Words, phrases: readonly Words[], read: SpanReader): Part | undefined {
  if (phrases.length > 1 && endsInSize(textOf(words))) {
    const name = read(words);
    const [best] = name.answers;
    if (best?.hit.isBrand || best?.level === 'named') return answered(name);
    if (isSurelyOneName(index, name)) return nearest(name);
  }
  if (phrases.some((phrase, at) => at > 0 && beginsProduct(index, phrases[at - 1] ?? [], phrase))) return undefined;
  const whole = read(words);
  if (!isAnswered(whole)) return undefined;
  if (phrases.length === 1) return answered(whole);
  const joins = joinsIn(index, whole, phrases);
  // Whoever says one preposition does not leave out another: "atum em lata tomates".
  const isDoubted = joins.includes('doubtful') && words.some(isPreposition) && !whole.answers[0]?.hit.isBrand;
  return joins.includes('never') || isDoubted ? undefined : answered(whole);
}

/** "iogurtes: kiwi" asks for a yoghurt even where none is of kiwi, and "ana: leite" asks for milk. */
function partsUnderLabel(index: SearchIndex, words: Words, rest: Words, read: SpanReader): Part[] {
  const label = read(words);
  const isProduct = !label.relevant.query.isCorrected && label.answers.some(({ hit }) => hit.opening === 'head');
  if (!isProduct) return partsOf(index, rest, read);
  const { term } = read([...words, ...rest]);
  const variety = read(rest);
  return isAnswered(variety) && familyOf(nounKeyOf(rest)) !== 'fruta'
    ? [{ term, relevant: variety.relevant, leftOut: textOf(words).slice(0, -1) }]
    : [{ term, relevant: label.relevant, leftOut: textOf(rest) }];
}

function partsOf(index: SearchIndex, words: Words, read: SpanReader): Part[] {
  const phrases = nounPhrases(words);
  const whole = asWhole(index, words, phrases, read);
  if (whole) return [whole];

  const afterLabel = words.slice(0, -1).findIndex(({ word }) => word.endsWith(':')) + 1;
  if (afterLabel > 0) return partsUnderLabel(index, words.slice(0, afterLabel), words.slice(afterLabel), read);

  const items = itemsOf(index, divide(index, phrases, read));
  const name = mayBeOneName(index, textOf(words), items) && asOneName(index, read(words), items);
  return name ? [name] : items.map((item) => partOf(index, item, read));
}

/** Where no product has the words from a "de" on, they are the next things of the list: "leite de ovos de pão". */
function segmentList(index: SearchIndex, { mayBeList, ...whole }: Term, budget: Budget): Part[] {
  return segment(index, whole, budget).flatMap((part) => {
    const { term, leftOut = '' } = part;
    const rest =
      leftOut.startsWith('de ') && term.text.endsWith(` ${leftOut}`) && readTerm(leftOut.slice('de '.length));
    if (!rest) return part;
    const first = { ...term, text: term.text.slice(0, -leftOut.length - 1) };
    return [first, { ...rest, mayBeList }].flatMap((each) => segment(index, each, budget));
  });
}

/** The things that a term asks for: itself if some product answers all of it, and else its best division. */
export function segment(index: SearchIndex, whole: Term, budget: Budget = budgetFor([whole])): Part[] {
  if (whole.mayBeList) return segmentList(index, whole, budget);

  const words = withClosingCounts(index, whole, tagWords(whole.text));
  const goods = withoutTalk(index, words);
  const parts = partsOf(index, goods, makeSpanReader(index, whole, words, budget));
  if (!whole.promoOnly && !whole.mayBeTalk) return parts;
  return parts.flatMap(({ term: { mayBeTalk, ...term }, ...part }, at) => {
    if (mayBeTalk && !isSurelyGoods(index, part.relevant)) return [];
    // "em promoção" ends a term, so it was said of the last part.
    return { ...part, term: { ...term, promoOnly: whole.promoOnly && at === parts.length - 1 } };
  });
}
