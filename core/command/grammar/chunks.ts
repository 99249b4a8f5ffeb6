import {
  isConnective,
  isContent,
  isDeterminer,
  isNumber,
  isPreposition,
  isTalk,
  isWeak,
  tagged,
  textOf,
  wordAt,
  type Tagged,
  type Words,
} from '@/core/command/grammar/tags';
import { DEPARTMENTS } from '@/core/command/lexicon/written';
import { isAnyOf } from '@/core/command/pattern';
import { isAmount } from '@/core/command/quantity';

/** Some talk, and the words after it that may name products. Only a command's last chunk has no such words. */
export interface Chunk {
  talk: Words;
  goods: Words;
  /** Its sentence ends in a question mark. */
  isQuestion: boolean;
  next?: Chunk;
}

const isDepartment = isAnyOf(DEPARTMENTS);
const isDay = isAnyOf('hoje, amanhã, ontem, esta semana');
const isModifier = tagged('adjective', 'grade', 'promotion');
export const isAdverbial = tagged('for', 'at');
export const endsSentence = tagged('stop', 'line');

/** Makes talk of the phrases that say when or where: "para o jantar de sábado", "na minha lista da semana". */
function withSettings(words: Words): Tagged[] {
  let lead: Tagged | undefined;
  let isInSetting = false;
  return words.map((word) => {
    const opens =
      word.tag === 'app' ||
      (word.tag === 'occasion' && (!lead || isTalk(lead) || isAdverbial(lead) || isDay(word.word)));
    // "da Inês" goes on with a setting, where "de leite" may be what is needed.
    const goesOn = isInSetting && lead?.tag === 'of' && (lead.word !== 'de' || isWeak(word) || isDepartment(word.word));
    if (!isConnective(word)) isInSetting = !isTalk(word) && (opens || goesOn);
    const read: Tagged = isInSetting && !isConnective(word) ? { ...word, tag: 'setting' } : word;
    if (!isDeterminer(word)) lead = read;
    return read;
  });
}

/** A hesitation parts nothing in the middle of a product's words: "dois hum leites", "pão de hum forma". */
function isStumble({ tag }: Tagged, at: number, words: Words): boolean {
  const isCount = isNumber(words[at - 1]) && !tagged('of', 'grade')(words[at - 2]);
  return tag === 'hesitation' && (isCount || isPreposition(words[at - 1]));
}

/** Where the products begin in words that hold no talk. The number of "sete horas" begins none. */
function startOfGoods(words: Words): number {
  const countsNothing = (at: number): boolean => isWeak(words[at + 1]) && !isPreposition(words[at + 2]);
  return words.findIndex((word, at) => !isWeak(word) && !isConnective(word) && !(isNumber(word) && countsNothing(at)));
}

/** Whether the product before this word surely ends here, with no talk between them. */
function followsProduct(word: Tagged, at: number, words: Words): boolean {
  const [before, after, later] = [words[at - 1], words[at + 1], words[at + 2]];
  if (before?.tag === 'promotion') return true;
  // "dois naturais três de morango"
  if (isNumber(word)) return isContent(before) && after?.word === 'de';
  // "café o resto pode esperar"
  if (isDeterminer(word)) return isContent(before) && isWeak(isDeterminer(after) ? later : after);
  if (word.word !== 'e') return false;
  return isNumber(after)
    ? later !== undefined && !isTalk(later)
    : isConnective(after) || isWeak(after) || after?.tag === 'adjective';
}

/** Parts a command's words into talk and goods. The connectives at the edges of the goods count as talk. */
export function chunksOf(command: Words): Chunk[] {
  const words = withSettings(command.filter((word, at) => !isStumble(word, at, command)));
  const chunks: Chunk[] = [];
  let talk: Tagged[] = [];
  let pending: Tagged[] = [];
  const close = (): void => {
    const start = startOfGoods(pending);
    const end = pending.findLastIndex((word) => !isConnective(word)) + 1;
    talk.push(...pending.slice(0, start < 0 ? undefined : start));
    if (start >= 0) {
      chunks.push({ talk, goods: pending.slice(start, end), isQuestion: false });
      talk = pending.slice(end);
    }
    pending = [];
  };
  words.forEach((word, at) => {
    // "não, dois e pão"
    const followsAmount = word.word === 'e' && isNumber(pending[0]) && isAmount(textOf(pending.slice(0, 3)));
    if (isTalk(word) || followsAmount || followsProduct(word, at, words)) close();
    (isTalk(word) ? talk : pending).push(word);
  });
  close();
  chunks.push({ talk, goods: [], isQuestion: false });

  chunks.reduceRight((next, chunk) => {
    const end = next.talk.find(endsSentence);
    return Object.assign(chunk, { next, isQuestion: end ? end.word === '?' : next.isQuestion });
  });
  return chunks;
}

/** The preposition that ties the goods to the talk before them, with its determiners: the "para o" of "para o gato". */
export function leadOf({ talk }: Chunk): Words {
  const start = talk.findLastIndex((word) => !isDeterminer(word));
  return isPreposition(talk[start]) ? talk.slice(start) : [];
}

function continuesPhrase(word: Tagged, at: number, goods: Words): boolean {
  const before = wordAt(goods, at - 1);
  const earlier = wordAt(goods, at - 2);
  const isCounted = isNumber(before) && earlier?.tag !== 'grade' && !(earlier && word.tag === 'and');
  // "vinho para temperar a carne"
  const isObject = earlier?.tag === 'for' && isDeterminer(word) && /[aei]r$/.test(before?.word ?? '');
  const isAwaited = isConnective(before) || isObject || isCounted || before?.tag === 'grade';
  return isAwaited || isPreposition(word) || isModifier(word);
}

/**
 * Parts goods into noun phrases: a noun with its number, its adjectives and what prepositions tie to it. A product is
 * one or more of them, since only the catalogue can tell "leite mimosa" from "leite pão".
 */
export function nounPhrases(goods: Words): Words[] {
  const phrases: Tagged[][] = [];
  goods.forEach((word, at) => {
    if (at > 0 && continuesPhrase(word, at, goods)) phrases.at(-1)?.push(word);
    else phrases.push([word]);
  });
  return phrases;
}

/** The words of some noun phrases, without an "e" or an article at either end. */
export function joinPhrases(phrases: readonly Words[]): Words {
  const words = phrases.flat();
  const isKept = (word: Tagged): boolean => !isConnective(word);
  return words.slice(Math.max(0, words.findIndex(isKept)), words.findLastIndex(isKept) + 1);
}

/** Whether a noun phrase counts or measures, and names nothing: "3 litros", "6 pacotes sem lactose". */
export function isMeasure(phrase: Words): boolean {
  const end = phrase.findIndex((word) => isPreposition(word) && word.tag !== 'of');
  return isAmount(textOf(end < 0 ? phrase : phrase.slice(0, end)));
}
