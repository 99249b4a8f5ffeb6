import {
  completed,
  contrasts,
  corrected,
  isQualifier,
  qualified,
  recounted,
  retracted,
} from '@/core/command/grammar/amend';
import { chunksOf, nounPhrases, type Chunk } from '@/core/command/grammar/chunks';
import {
  corrects,
  cueOf,
  isVerb,
  lastSentence,
  leadOf,
  retracts,
  startsAfresh,
  verbOfSubject,
  type Cue,
} from '@/core/command/grammar/cues';
import { isDeterminer, isRequest, tagged, tagWords, textOf, type Tagged } from '@/core/command/grammar/tags';
import { HOME_PLACES } from '@/core/command/lexicon/followUps';
import { PETS } from '@/core/command/lexicon/talk';
import { anyOf, isAnyOf } from '@/core/command/pattern';
import { isAmount } from '@/core/command/quantity';

/** What a command says of products. Each entry is the words of one term. */
export interface Reading {
  asked: Tagged[][];
  refused: Tagged[][];
  /** It tells, refuses or asks about something, where a mere "olá" does not. */
  hasOtherTalk: boolean;
}

/** What the chunks so far pass on to the next. */
interface Context extends Reading {
  cue: Exclude<Cue, 'aside'>;
  /** The last verb that asked. */
  request?: Tagged;
  /** The chunk before this one gave the last of `asked`, so this one may change it. */
  followsGoods: boolean;
  /** "para o gato", where that came before the product. */
  pet: Tagged[];
}

const isPet = isAnyOf(PETS);
const AT_HOME = new RegExp(` (?:em cima |dentro )?[dn][oa] ${anyOf(HOME_PLACES)}$`);
const isCount = tagged('number');
const isAnother = ({ word }: Tagged): boolean => /^outr[oa]s?$/.test(word);

function replaceLast({ asked }: Context, ...terms: Tagged[][]): void {
  asked.splice(-1, 1, ...terms.filter((words) => words.length > 0));
}

function passOver(context: Context, words: readonly Tagged[]): void {
  const pet = words.find(({ word }) => isPet(word));
  if (pet) context.pet = tagWords(`para ${pet.word}`);
  context.hasOtherTalk = true;
}

/** "o café" in "o café está frio", and "a Rita" in "a Rita quer cereais". */
function isSubject({ request, asked }: Context, { talk, goods }: Chunk, next: Chunk | undefined): boolean {
  const verb = next && verbOfSubject(next.talk);
  if (!verb || lastSentence(talk).slice(-3).some(isRequest) || nounPhrases(goods).length > 2) return false;
  if (isRequest(verb)) return isDeterminer(talk.at(-1)) && next.goods.length > 0 && !isAmount(textOf(next.goods));
  if (next.talk.slice(0, 5).some(({ tag, word }) => tag === 'lack' && !word.endsWith(' sem'))) return false;
  const isListing = request !== undefined || asked.length > 0;
  return isDeterminer(talk.at(-1)) && !(isListing && tagged('be', 'auxiliary')(verb));
}

/** The goods after the noun phrase that belongs to the talk. Outside a request, "e" goes on with that phrase. */
function afterAside(context: Context, goods: readonly Tagged[]): Tagged[] {
  const phrases = nounPhrases(goods);
  const isListing = context.request !== undefined || context.asked.length > 0;
  const end = phrases.findIndex(([first], at) => at > 0 && (isListing || first?.tag !== 'and'));
  passOver(context, phrases[0] ?? []);
  return end < 0
    ? []
    : phrases
        .slice(end)
        .flat()
        .filter(({ tag }, at) => at > 0 || tag !== 'and');
}

/** Takes goods that only amend or continue the term before them. False if they are a term of their own. */
function continuesLast(context: Context, { talk, goods }: Chunk): boolean {
  const last = context.asked.at(-1);
  if (!last || !context.followsGoods) return false;
  const lead = leadOf(talk);
  const isAdded = talk.some((word) => tagged('and', 'plus', 'also', 'line')(word) || word.word === 'nem');
  // The "de" of "preciso de leite e de ovos" belongs to the verb.
  const isOfVerb =
    lead[0]?.tag === 'of'
      ? tagged('need', 'forget')(context.request)
      : context.request?.word.endsWith(` ${lead[0]?.word}`);
  const isGoverned =
    isOfVerb && (talk.some(isRequest) || ((isAdded || lead[0]?.word === 'de') && !sharesLead(last, lead)));
  const words = isGoverned ? goods : [...lead, ...goods];
  const count = isCount(words[0]) ? words.slice(0, 1) : talk.some(isAnother) ? tagWords('1') : [];
  const qualifier = isCount(words[0]) ? words.slice(1) : words;

  if (corrects(talk)) replaceLast(context, ...corrected(last, words));
  else if (isAmount(textOf(goods)) && (!isAdded || goods.length === 1)) replaceLast(context, recounted(last, goods));
  else if (talk.some(tagged('namely')) && !isAdded && !talk.some(isRequest) && count.length === 0)
    replaceLast(context, qualified(last, words));
  else if (!isQualifier(qualifier) || (lead.length > 0 && goods.length > 0 && talk.some(tagged('line')))) return false;
  else if (
    count.length > 0 ||
    (isAdded && (tagged('of', 'for')(qualifier[0]) || contrasts(last, qualifier) || !talk.some(tagged('and'))))
  ) {
    context.asked.push(completed(last, count, qualifier));
  } else replaceLast(context, isAdded ? [...last, ...talk.filter(tagged('and')), ...words] : qualified(last, words));
  return true;
}

const sharesLead = (last: readonly Tagged[], [lead]: readonly Tagged[]): boolean =>
  lead?.word !== 'de' && last.some(({ word }) => word === lead?.word);

function ask(context: Context, chunk: Chunk, next: Chunk | undefined): boolean {
  const lead = leadOf(chunk.talk);
  // "para a sopa preciso de cenouras", "vou ao talho"
  const isSeveral = nounPhrases(chunk.goods).length > 1;
  const opensClause = chunk.talk.some(tagged('and')) && isSeveral && !context.asked.at(-1)?.some(tagged('for'));
  const isFronted =
    tagged('for', 'at')(lead[0]) &&
    (!context.followsGoods || opensClause || isRequest(next?.talk.find(({ tag }) => tag !== 'pronoun')));
  if (!isFronted && continuesLast(context, chunk)) return true;

  const isAlone =
    context.asked.length === 0 &&
    next?.goods.length === 0 &&
    !chunk.talk.some(tagged('and', 'need', 'forget', 'auxiliary'));
  const isRefinement = isAlone && isQualifier([...lead, ...chunk.goods]) && !(isFronted && isSeveral);
  const goods = isRefinement ? [...lead, ...chunk.goods] : isFronted ? afterAside(context, chunk.goods) : chunk.goods;
  if (goods.length === 0) return false;
  context.asked.push(goods.some(tagged('for', 'and')) ? goods : [...goods, ...context.pet]);
  context.pet = [];
  return true;
}

function refuse(context: Context, goods: Tagged[]): void {
  context.asked = context.asked.map((words) => retracted(words, goods)).filter((words) => words.length > 0);
  if (isAmount(textOf(goods))) passOver(context, goods);
  else context.refused.push(goods);
}

/** Whether the chunk's goods ended up as the last term asked for. */
function readChunk(context: Context, chunk: Chunk, next: Chunk | undefined, isQuestion: boolean): boolean {
  const { talk } = chunk;
  if (context.followsGoods && retracts(talk, chunk.goods.length > 0)) {
    replaceLast(context, retracted(context.asked.at(-1) ?? []));
    context.followsGoods = false;
    context.hasOtherTalk = true;
  }
  const cue = cueOf(talk, isQuestion);
  if (cue && cue !== 'aside') context.cue = cue;
  else if (startsAfresh(talk)) context.cue = 'ask';
  if (cue === 'ask') context.request = talk.findLast(isVerb);
  if (chunk.goods.length === 0) return false;

  const [place] = talk.some(isVerb) ? (AT_HOME.exec(textOf(chunk.goods)) ?? []) : [];
  const isAtHome = place !== undefined && (cue === 'refuse' || !place.startsWith(' d'));
  const goods = isAtHome ? chunk.goods.slice(0, -tagWords(place).length) : chunk.goods;
  const isRecount = context.followsGoods && cue !== 'aside' && cue !== 'tell' && isAmount(textOf(goods));
  if (isRecount) context.cue = 'ask';

  // "o leite já não quero"
  const isTopic = !cue && talk.at(-1)?.tag === 'article' && context.asked.length === 0 && next?.goods.length === 0;
  if (
    isTopic &&
    cueOf(
      next.talk.filter(({ tag }) => tag !== 'stop'),
      false,
    ) === 'refuse'
  )
    refuse(context, goods);
  else if (isSubject(context, chunk, next)) {
    passOver(context, goods);
    if (!context.request && context.asked.length === 0) context.cue = 'tell';
  } else if (context.cue === 'tell' || (isAtHome && (cue === 'refuse' || talk.some(tagged('get')))))
    passOver(context, goods);
  else if (cue === 'aside') {
    const rest = afterAside(context, goods);
    return context.cue === 'ask' && rest.length > 0 && context.asked.push(rest) > 0;
  } else if (context.cue === 'refuse') refuse(context, goods);
  else return ask(context, { talk, goods }, next);
  return false;
}

/** Finds what a command's words ask for and what they refuse, by the classes of the words around the products. */
export function readWords(words: readonly Tagged[]): Reading {
  const context: Context = { asked: [], refused: [], hasOtherTalk: false, cue: 'ask', followsGoods: false, pet: [] };
  const chunks = chunksOf(words);
  const questions: boolean[] = [];
  for (let at = chunks.length - 2; at >= 0; at--) {
    const end = chunks[at + 1]?.talk.find(tagged('stop', 'line'));
    questions[at] = end ? end.word === '?' : (questions[at + 1] ?? false);
  }
  chunks.forEach((chunk, at) => {
    context.followsGoods = readChunk(context, chunk, chunks[at + 1], questions[at] ?? false);
  });

  const { asked, refused, request } = context;
  // One noun left over from a sentence about something else is no request.
  const isLeftOver =
    context.hasOtherTalk &&
    !request &&
    asked.flatMap(nounPhrases).length === 1 &&
    asked[0]?.[0] !== chunks[0]?.goods[0];
  return {
    asked: isLeftOver ? [] : asked,
    refused,
    hasOtherTalk:
      context.hasOtherTalk ||
      words.some(
        (word) => (isVerb(word) && !isRequest(word)) || tagged('app', 'occasion', 'vague', 'not', 'question')(word),
      ),
  };
}
