import { joinPhrases, nounPhrases } from '@/core/command/grammar/chunks';
import { decline } from '@/core/command/grammar/inflect';
import { tagWords } from '@/core/command/grammar/tagger';
import { isNumber, isPreposition, tagged, textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
import { CONTRASTS } from '@/core/command/lexicon/varieties';
import { valueOf } from '@/core/command/numbers';
import { isAmount, splitAmount, withAmount } from '@/core/command/quantity';
import { stem } from '@/core/search/language/stem';
import { fold } from '@/core/text';

// How later words change the goods that were said before them.

const CONTRAST = new Map(CONTRASTS.flatMap((list, group) => decline(list).map((word) => [fold(word), group] as const)));

/** The stem of what a noun phrase counts: "atum" for "e duas latas de atum". */
const nounOf = (phrase: Words): string =>
  stem(fold(splitAmount(textOf(joinPhrases([phrase]))).goods.split(' ')[0] ?? ''));

/** Whether the words say only which variety: "sem lactose", "meio gordo", "da mimosa", "em promoção". */
export function isQualifier([first, second]: Words): boolean {
  return isPreposition(first) || (tagged('adjective', 'promotion', 'grade')(first) && second?.tag !== 'of');
}

/** The words of the goods that a qualifier rules out: "gordo" for "magro", "com gás" for "sem gás". */
export function ruledOut(goods: Words, [first, second]: Words): Words {
  const group = first && CONTRAST.get(fold(first.word));
  const isRival = ({ word, tag }: Tagged, at: number): boolean => {
    if (group !== undefined) return CONTRAST.get(fold(word)) === group;
    return tag === first?.tag && (tag === 'grade' || (tag === 'preposition' && goods[at + 1]?.word === second?.word));
  };
  const start = goods.findLastIndex(isRival);
  return start > 0 ? goods.slice(start, start + (group === undefined ? 2 : 1)) : [];
}

/** The goods with a qualifier, and without what it rules out. */
export function qualified(goods: Words, qualifier: Words): Words {
  const gone = ruledOut(goods, qualifier);
  return [...goods.filter((word) => !gone.includes(word)), ...qualifier];
}

/** The goods with an amount that was said after them, in place of the one that they had. */
export function recounted(goods: Words, amount: Words): Words {
  const phrases = nounPhrases(goods);
  const last = phrases.at(-1) ?? [];
  const endsInSameUnit =
    phrases.length > 1 && isAmount(textOf(last)) && stem(last[1]?.word ?? '') === stem(amount[1]?.word ?? ' ');
  if (endsInSameUnit) return [...goods.slice(0, -last.length), ...amount];
  // Only the catalogue can tell where the last of several products begins, so the amount stays behind it.
  if (goods.some(tagged('and'))) return [...goods, ...amount, ...tagWords(amount.length > 1 ? '' : 'x')];
  return tagWords(withAmount(textOf(goods), textOf(amount)));
}

/** The terms for "arroz e massa, dois" when "de cada" follows. */
export function eachCounted(goods: Words): Words[] {
  const amount = nounPhrases(goods).at(-1) ?? [];
  if (amount.length === goods.length || !isAmount(textOf(amount))) return [goods];
  return textOf(goods.slice(0, -amount.length))
    .split(' e ')
    .map((one) => tagWords(withAmount(one, textOf(amount))));
}

/** The terms that are left when a speaker corrects these goods: "dois leites, não, três", "frango, aliás, peru". */
export function corrected(goods: Words, correction: Words): Words[] {
  const phrases = nounPhrases(goods);
  if (isAmount(textOf(correction))) {
    const at = goods.findLastIndex(isNumber);
    // After "uma dúzia", "duas" are dozens and "seis" are pieces.
    const countsPieces = /^d[úu]zia/.test(goods[at + 1]?.word ?? '') && valueOf(textOf(correction)) > 3;
    const isSwap = correction.length === 1 && at >= 0 && !isPreposition(goods[at - 1]) && !countsPieces;
    return [isSwap ? [...goods.slice(0, at), ...correction, ...goods.slice(at + 1)] : recounted(goods, correction)];
  }
  if (isQualifier(correction)) {
    // "de morango, não, de banana"
    const replaced = phrases.at(-1)?.findLast((word) => isPreposition(word) && word.tag === correction[0]?.tag);
    return [qualified(replaced ? goods.slice(0, goods.indexOf(replaced)) : goods, correction)];
  }
  // In "leite mimosa, não, leite agros" the correction goes back two noun phrases.
  const isRepeated = nounOf(phrases.at(-2) ?? []) === nounOf(correction);
  const kept = joinPhrases(phrases.slice(0, isRepeated ? -2 : -1));
  // Only the catalogue can tell that "cerveja sagres, não, super bock" corrects a brand.
  const mayGoOn = !isRepeated && phrases.at(-1)?.[0]?.tag === 'noun' && !isNumber(correction[0]);
  return mayGoOn ? [[...kept, ...correction]] : [kept, correction];
}

/** The goods without the noun phrase that some words name, or else without their last. */
export function retracted(goods: Words, named?: Words): Words {
  const phrases = nounPhrases(goods);
  const gone = named
    ? phrases.findLast((phrase) => nounOf(phrase) === nounOf(named) && phrase.length >= named.length)
    : phrases.at(-1);
  return gone ? joinPhrases(phrases.filter((phrase) => phrase !== gone)) : goods;
}

/**
 * Fills in what a speaker does not say twice. After "dois iogurtes de morango", "três de banana" are three yoghurts, and
 * after "uma lata de grão", "outra de feijão" is a tin.
 */
export function completed(previous: Words, count: Words, qualifier: Words): Words {
  const phrases = nounPhrases(previous);
  const counted = count.length > 0 ? phrases.findLastIndex(([first]) => tagged('and', 'number')(first)) : -1;
  const { unit, goods } = splitAmount(textOf(joinPhrases(phrases.slice(counted))));
  // "dois de leite" has no noun to say again.
  const isMeasured = unit !== '' || (isNumber(previous[0]) && previous[1]?.tag === 'of');
  if (isMeasured && qualifier[0]?.tag === 'of' && qualifier[1]?.tag !== 'adjective')
    return [...count, ...tagWords(unit), ...qualifier];

  const words = tagWords(goods);
  const variety = ruledOut(words, qualifier)[0] ?? words.slice(1).find(({ tag }) => tag !== 'noun');
  return [
    ...count,
    ...tagWords(unit && `${unit} de`),
    ...words.slice(0, variety && words.indexOf(variety)),
    ...qualifier,
  ];
}
