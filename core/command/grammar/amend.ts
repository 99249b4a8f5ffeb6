import { nounPhrases } from '@/core/command/grammar/chunks';
import { decline } from '@/core/command/grammar/inflect';
import { isConnective, isPreposition, tagged, tagWords, textOf, type Tagged } from '@/core/command/grammar/tags';
import { CONTRASTS } from '@/core/command/lexicon/varieties';
import { isAmount, splitAmount, withAmount } from '@/core/command/quantity';
import { stem } from '@/core/search/language/stem';
import { fold } from '@/core/text';

// How later words change the goods that were said before them.

type Words = readonly Tagged[];

const CONTRAST = new Map(CONTRASTS.flatMap((list, group) => decline(list).map((word) => [fold(word), group] as const)));
const keyOf = ({ word }: Tagged): string => stem(fold(word));
const isNumber = tagged('number');

const trimEnd = (words: Words): Tagged[] => words.slice(0, words.findLastIndex((word) => !isConnective(word)) + 1);

/** Whether the words say only which variety: "sem lactose", "meio gordo", "da mimosa", "em promoção". */
export function isQualifier(words: Words): boolean {
  const [first, second] = words;
  return isPreposition(first) || (tagged('adjective', 'promotion')(first) && second?.tag !== 'of');
}

/** Where the goods have what the qualifier rules out, and how many words that is: "magro" for "gordo", "com gás" for "sem gás". */
function findContrast(goods: Words, [first, second]: Words): [start: number, length: number] | undefined {
  const group = first && CONTRAST.get(fold(first.word));
  const isRival = (word: Tagged, at: number): boolean =>
    group === undefined
      ? first?.tag === 'preposition' && word.tag === 'preposition' && goods[at + 1]?.word === second?.word
      : CONTRAST.get(fold(word.word)) === group;
  const start = goods.findLastIndex(isRival);
  return start > 0 ? [start, group === undefined ? 2 : 1] : undefined;
}

export const contrasts = (goods: Words, qualifier: Words): boolean => findContrast(goods, qualifier) !== undefined;

/** The goods with a qualifier, and without what it rules out. */
export function qualified(goods: Words, qualifier: Words): Tagged[] {
  const [start, length] = findContrast(goods, qualifier) ?? [0, 0];
  return [...goods.slice(0, start), ...goods.slice(start + length), ...qualifier];
}

/** The goods with an amount that was said after them, in place of the one that they had. */
export function recounted(goods: Words, amount: Words): Tagged[] {
  const numberAt = goods.findLastIndex((word, at) => isNumber(word) && !isConnective(goods[at - 1]));
  const isSeveral = goods.some(tagged('and'));
  const endsInAmount = numberAt > 0 && goods.length - numberAt > 1 && isAmount(textOf(goods.slice(numberAt)));
  if (endsInAmount && amount.length > 1 && keyOf(amount.at(-1)!) === keyOf(goods.at(-1)!))
    return [...goods.slice(0, numberAt), ...amount];
  // Only the catalogue can tell where the last of several products begins.
  if (isSeveral) return [...goods, ...(amount.length > 1 ? amount : tagWords(`${textOf(amount)} x`))];
  return tagWords(withAmount(textOf(goods), textOf(amount)));
}

/** The goods as the speaker corrected them: "dois leites, não, três", "frango, aliás, coxas de frango". */
export function corrected(goods: Words, correction: Words): Tagged[][] {
  const phrases = nounPhrases(goods);
  const last = phrases.at(-1) ?? [];
  if (isAmount(textOf(correction))) {
    const numberAt = goods.findLastIndex(isNumber);
    const isInside = correction.length === 1 && numberAt > 0 && !isConnective(goods[numberAt - 1]);
    return [
      isInside ? goods.flatMap((word, at) => (at === numberAt ? correction : word)) : recounted(goods, correction),
    ];
  }
  if (isQualifier(correction)) {
    const sameLead = last.findLastIndex(({ tag }) => isPreposition(correction[0]) && tag === correction[0]?.tag);
    return [qualified(sameLead > 0 ? goods.slice(0, sameLead - last.length) : goods, correction)];
  }
  // What is corrected begins where the correction's own noun was said, or else is the last noun phrase.
  const noun = tagWords(splitAmount(textOf(correction)).goods)[0];
  const repeated = phrases.findLastIndex((phrase) => noun && phrase.some((word) => keyOf(word) === keyOf(noun)));
  const start = repeated >= 0 && repeated >= phrases.length - 2 ? repeated : phrases.length - 1;
  return [trimEnd(phrases.slice(0, start).flat()), [...correction]].filter((words) => words.length > 0);
}

/** The goods without their last noun phrase, or without the one that these words name. */
export function retracted(goods: Words, named?: Words): Tagged[] {
  const phrases = nounPhrases(goods);
  const noun = named?.find(tagged('noun'));
  const gone = noun
    ? phrases.findLast(
        (phrase) =>
          keyOf(tagWords(splitAmount(textOf(phrase.filter(({ tag }) => tag !== 'and'))).goods)[0] ?? noun) ===
          keyOf(noun),
      )
    : phrases.at(-1);
  const kept = phrases.filter((phrase) => phrase !== gone).flat();
  return trimEnd(kept[0]?.tag === 'and' ? kept.slice(1) : kept);
}

/**
 * Fills in what a speaker does not say twice. After "dois iogurtes de morango", "três de banana" are three yoghurts, and
 * after "uma lata de grão", "outra de feijão" is a tin.
 */
export function completed(previous: Words, count: Words, qualifier: Words): Tagged[] {
  const phrases = nounPhrases(previous);
  const from = phrases.findLastIndex(([first]) => first?.tag === 'and' || isNumber(first));
  const last = (count.length > 0 && from >= 0 ? phrases.slice(from).flat() : (phrases.at(-1) ?? [])).filter(
    ({ tag }, at) => at > 0 || tag !== 'and',
  );
  const { unit, goods } = splitAmount(textOf(last));
  const words = tagWords(goods);
  const [contrast] = findContrast(words, qualifier) ?? [];
  const end = contrast ?? words.findIndex((word, at) => at > 0 && word.tag !== 'noun');
  const noun =
    unit && qualifier[0]?.tag === 'of' && qualifier[1]?.tag !== 'adjective'
      ? []
      : words.slice(0, end < 0 ? undefined : end);
  return [...count, ...tagWords(unit && noun.length > 0 ? `${unit} de` : unit), ...noun, ...qualifier];
}
