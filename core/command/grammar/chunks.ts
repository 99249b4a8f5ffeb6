import {
  isConnective,
  isContent,
  isDeterminer,
  isPreposition,
  isTalk,
  tagged,
  type Tagged,
} from '@/core/command/grammar/tags';
import { DEPARTMENTS } from '@/core/command/lexicon/written';
import { isAnyOf } from '@/core/command/pattern';

/** Some talk, and the words after it that may name products. Only a command's last chunk has none. */
export interface Chunk {
  talk: Tagged[];
  goods: Tagged[];
}

const isDepartment = isAnyOf(DEPARTMENTS);
const isNumber = tagged('number');
const isModifier = tagged('adjective', 'grade', 'promotion');
const isWeak = tagged('app', 'occasion', 'vague');

/** Where the determiners that stand before this position begin. */
function beforeDeterminers(words: readonly Tagged[], at: number): number {
  return isDeterminer(words[at - 1]) ? beforeDeterminers(words, at - 1) : at;
}

/** Makes talk of the phrases that say when or where: "para o jantar de sábado", "na minha lista da semana". */
function withoutSettings(words: readonly Tagged[]): Tagged[] {
  let lastOfSetting = -2;
  return words.map((each, at) => {
    const leadAt = beforeDeterminers(words, at) - 1;
    const lead = words[leadAt];
    const isAdverbial = !lead || isTalk(lead) || tagged('for', 'at')(lead);
    const opens = each.tag === 'app' || (each.tag === 'occasion' && isAdverbial);
    // "da Inês" goes on with the setting, where "de leite" may be what is needed.
    const goesOn =
      lead?.tag === 'of' &&
      leadAt === lastOfSetting + 1 &&
      (lead.word !== 'de' || isWeak(each) || isDepartment(each.word));
    if (isConnective(each) || isTalk(each) || !(opens || goesOn)) return each;
    lastOfSetting = at;
    return { word: each.word, tag: 'filler' };
  });
}

/** A hesitation parts nothing in the middle of a product's words: "dois hum leites", "pão de hum forma". */
function withoutStumbles(words: readonly Tagged[]): Tagged[] {
  return words.filter(
    ({ tag }, at) => tag !== 'hesitation' || !(isNumber(words[at - 1]) || isPreposition(words[at - 1])),
  );
}

/** Where the products begin in words that hold no talk. The number of "sete horas" begins none. */
function startOfGoods(words: readonly Tagged[]): number {
  const countsNothing = (at: number): boolean => isWeak(words[at + 1]) && !words.slice(at).some(isContent);
  return words.findIndex((word, at) => !isWeak(word) && !isConnective(word) && !(isNumber(word) && countsNothing(at)));
}

/** Whether a new product surely begins here, with no talk before it. */
function opensProduct(words: readonly Tagged[], at: number): boolean {
  const [before, word, next, third] = [words[at - 1], words[at], words[at + 1], words[at + 2]];
  if (before?.tag === 'promotion') return true;
  // "dois naturais três de morango"
  if (isNumber(word)) return isContent(before) && next?.word === 'de' && !/^\d/.test(word?.word ?? '');
  if (word?.word !== 'e') return false;
  if (isNumber(next)) return third !== undefined && !isTalk(third);
  return isConnective(next) || isWeak(next) || next?.tag === 'adjective';
}

/** Parts a command's words into talk and goods. The connectives at the edges of the goods count as talk. */
export function chunksOf(command: readonly Tagged[]): Chunk[] {
  const words = withoutSettings(withoutStumbles(command));
  const chunks: Chunk[] = [];
  let talk: Tagged[] = [];
  let pending: Tagged[] = [];
  const close = (): void => {
    const start = startOfGoods(pending);
    if (start < 0) talk.push(...pending);
    else {
      const end = pending.findLastIndex((word) => !isConnective(word)) + 1;
      chunks.push({ talk: [...talk, ...pending.slice(0, start)], goods: pending.slice(start, end) });
      talk = pending.slice(end);
    }
    pending = [];
  };
  words.forEach((word, at) => {
    if (isTalk(word) || opensProduct(words, at)) close();
    (isTalk(word) ? talk : pending).push(word);
  });
  close();
  return [...chunks, { talk, goods: [] }];
}

/**
 * Parts goods into noun phrases: a noun with its number, its adjectives and what prepositions tie to it. A product is
 * one or more of them, since only the catalogue can tell "leite mimosa" from "leite pão".
 */
export function nounPhrases(goods: readonly Tagged[]): Tagged[][] {
  const phrases: Tagged[][] = [];
  goods.forEach((word, at) => {
    const before = goods[at - 1];
    const isCounted = isNumber(before) && goods[at - 2]?.tag !== 'grade';
    const isTied =
      isConnective(before) || isCounted || before?.tag === 'grade' || isPreposition(word) || isModifier(word);
    if (before && isTied) phrases.at(-1)?.push(word);
    else phrases.push([word]);
  });
  return phrases;
}
