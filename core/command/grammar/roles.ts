import { isQualifier } from '@/core/command/grammar/amend';
import { endsSentence, isAdverbial, leadOf, nounPhrases, type Chunk } from '@/core/command/grammar/chunks';
import { cueOf, cueOfClause, lastSentence, type Cue } from '@/core/command/grammar/cues';
import {
  isConnective,
  isContent,
  isDeterminer,
  isNumber,
  isRequest,
  isVerb,
  tagged,
  textOf,
  type Tagged,
  type Words,
} from '@/core/command/grammar/tags';
import { HOME_PLACES } from '@/core/command/lexicon/talk';
import { DEPARTMENTS, HEADINGS } from '@/core/command/lexicon/written';
import { isAnyOf } from '@/core/command/pattern';
import { isAmount } from '@/core/command/quantity';

// Words that no list knows are taken for goods. Their place in the sentence can show that they are something else.

const isHeading = isAnyOf(DEPARTMENTS, HEADINGS);
const isHomePlace = isAnyOf(HOME_PLACES);

export const isLast = ({ next }: Chunk): boolean => !next?.next;
const isDefinite = ({ talk }: Chunk): boolean => talk.at(-1)?.tag === 'article';

const THIRD_PERSON = /^(?!(?:v|est|s|t)ou\b)\p{L}*(?:[aeêéá]m?|ou|[ei]u|ão|quer|vai|foi|z)(?:$|[- ])/u;
const canHaveSubject = tagged('want', 'need', 'have', 'be', 'state', 'do', 'auxiliary', 'discourse');
const standsBeforeVerb = ({ tag, word }: Tagged): boolean =>
  ['still', 'not', 'only', 'of', 'setting'].includes(tag) || ['também', 'lá', 'cá'].includes(word);

/** The verb that opens this talk, if the goods before it can be its subject: "o café | já está frio". */
function verbAfterSubject(talk: Words): Tagged | undefined {
  const verb = talk.find((word) => !standsBeforeVerb(word));
  if (!verb || !THIRD_PERSON.test(verb.word) || (verb.tag === 'discourse' && !verb.word.startsWith('di')))
    return undefined;
  return canHaveSubject(verb) || /^pedi|^leva$| sem$/.test(verb.word) ? verb : undefined;
}

/** "o café" in "o café está frio", and "a Rita" in "a Rita quer cereais". But not what has run out: "o café está no fim". */
export function isSubject({ talk, goods, next }: Chunk, isListing: boolean): boolean {
  const verb = next && verbAfterSubject(next.talk);
  const isObject = isRequest(lastSentence(talk).findLast((word) => !isConnective(word) && word.tag !== 'pronoun'));
  if (!verb || isObject || nounPhrases(goods).length > 2) return false;
  // With no article it must be all of a short sentence: "leite tem muito cálcio".
  const isShortRemark =
    talk.length === 0 && tagged('have', 'state', 'do')(verb) && isLast(next) && !next.talk.some(tagged('and'));
  // "o preço do azeite"
  const isKnown = isDeterminer(talk.at(-1)) || (talk.at(-1)?.tag === 'of' && talk.at(-3)?.tag === 'article');
  if (!isKnown && !(isShortRemark && goods.length === 1)) return false;
  if (isRequest(verb)) return next.goods.length > 0 && !isAmount(textOf(next.goods));
  const hasRunOut = next.talk.slice(0, 5).some(({ tag, word }) => tag === 'lack' && !word.endsWith('sem'));
  // "os ovos devem ser adicionados"
  const isAskedFor = next.goods.length === 0 && next.talk.slice(0, 3).some(tagged('get'));
  return !hasRunOut && !isAskedFor && !(isListing && tagged('be', 'auxiliary')(verb));
}

const saysNothing = tagged('filler', 'vague', 'hesitation', 'setting');
/** What a list has before each of its products. */
const announces = tagged('have', 'discourse', 'still', 'comma', 'only', 'be', 'turn', 'rather');

/** Whether nothing announces the goods, so that they could as well be talk: "acho que zarpo", "bolas preciso de". */
export function mayBeTalk({ talk, goods, next }: Chunk): boolean {
  const sentence = lastSentence(talk);
  const before = sentence.findLast((word) => word.tag === 'and' || !(isConnective(word) || saysNothing(word)));
  if (before && !goods.some(isContent)) return true;
  if (tagged('and', 'also', 'plus')(before) || sentence.slice(-4).some(isRequest)) return false;
  // "que eu sou intolerante"
  if (sentence.slice(sentence.findLastIndex(tagged('comma', 'and')) + 1).some(tagged('because'))) return true;
  if (isNumber(goods[0])) return false;
  if (before && !announces(before)) return true;
  const after = next?.talk.find(({ tag }) => tag !== 'comma');
  return (
    !before &&
    (isVerb(after) || tagged('pronoun', 'not', 'still', 'because')(after) || /^a[íi]$/.test(after?.word ?? ''))
  );
}

/** Whether a list says its verb's "de" before each product, as "preciso de leite de ovos e de pão" does. */
export const repeatsOf = ({ talk, goods, next }: Chunk): boolean =>
  talk.some(tagged('need')) && goods.some(tagged('of')) && textOf(next?.talk.slice(0, 2) ?? []) === 'e de';

/** Whether the goods open with what the others are for, or where: "para a sopa, cenouras", "do talho, bifes". */
export function isFronted(chunk: Chunk, goodsBefore: Words | undefined): boolean {
  const { talk, goods, next } = chunk;
  const [lead] = leadOf(chunk);
  const [first = [], second] = nounPhrases(goods);
  const precedesRequest = isRequest(next?.talk.find(({ tag }) => tag !== 'pronoun'));
  if (lead?.tag === 'of') return isHeading(textOf(first)) && !talk.some(isRequest) && (!!second || !isLast(chunk));
  if (!isAdverbial(lead) || (lead?.word === 'em' && talk.some(isVerb))) return false;
  // "comida para o cão e para o gato" goes on with the same product.
  const opensClause = !!second && talk.some(tagged('and')) && !goodsBefore?.some(tagged('for'));
  return !goodsBefore || opensClause || talk.some(endsSentence) || precedesRequest;
}

/** The goods with their preposition, if they end the command and only say which variety or how much. */
export function asQualifier(chunk: Chunk): Words | undefined {
  if (!isLast(chunk) || chunk.talk.some(tagged('and', 'need', 'forget', 'auxiliary', 'discourse', 'setting')))
    return undefined;
  const words = [...leadOf(chunk), ...chunk.goods];
  const isShort = nounPhrases(words).length <= (isAdverbial(words[0]) ? 1 : 2) && !words.some(tagged('and'));
  return (isQualifier(words) && isShort) || isAmount(textOf(words)) ? words : undefined;
}

/** The preposition of a place in the home that ends the goods: the "no" of "leite no frigorífico". */
function homeLead({ goods }: Chunk): Tagged | undefined {
  return isHomePlace(goods.at(-1)?.word ?? '') && /^[dn][oa]$/.test(goods.at(-2)?.word ?? '')
    ? goods.at(-2)
    : undefined;
}

/** "tira o leite do frigorífico", "põe o leite na mesa" and "vê a despensa" are said to someone in the kitchen. */
export function isErrand(chunk: Chunk, cue: Cue): boolean {
  if (cue === 'refuse') return homeLead(chunk) !== undefined;
  if (!isDefinite(chunk)) return false;
  return chunk.talk.some(tagged('get')) ? homeLead(chunk)?.tag === 'at' : isHomePlace(textOf(chunk.goods));
}

/** The chunk without where its goods ran out: "já não há leite no frigorífico". */
export function withoutPlace(chunk: Chunk): Chunk {
  const saysWhere = homeLead(chunk)?.tag === 'at' && chunk.talk.some(tagged('have', 'lack'));
  return saysWhere ? { ...chunk, goods: chunk.goods.slice(0, -2) } : chunk;
}

/** "o leite já não quero" */
export const isRefusedAfter = (chunk: Chunk): boolean =>
  isDefinite(chunk) && isLast(chunk) && cueOfClause(chunk.next?.talk ?? []) === 'refuse';

/** Whether the chunk asks for more of what was just spoken of: "comeram as bolachas todas, | compra mais". */
export function asksForMore(chunk: Chunk): boolean {
  const last = chunk.talk.findLast((word) => !tagged('filler', 'stop')(word));
  const namesNothing = chunk.next ? isAmount(textOf(chunk.goods)) : /^(?:mais|outr[oa]s?)$/.test(last?.word ?? '');
  return namesNothing && (last?.tag === 'turn' || (chunk.talk.some(tagged('get', 'need')) && cueOf(chunk) === 'ask'));
}
