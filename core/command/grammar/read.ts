import { isQualifier, retracted } from '@/core/command/grammar/amend';
import {
  chunksOf,
  endsSentence,
  isAdverbial,
  joinPhrases,
  leadOf,
  nounPhrases,
  type Chunk,
} from '@/core/command/grammar/chunks';
import { excludes, retracts } from '@/core/command/grammar/corrections';
import { cueOf, cueOfClause, lastSentence, type Cue } from '@/core/command/grammar/cues';
import { readSequel } from '@/core/command/grammar/sequels';
import { isSubject, mayBeTalk } from '@/core/command/grammar/subjects';
import { tagWords } from '@/core/command/grammar/tagger';
import { isRequest, isVerb, tagged, textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
import { HOME_PLACES } from '@/core/command/lexicon/followUps';
import { APP, PETS } from '@/core/command/lexicon/talk';
import { DEPARTMENTS, HEADINGS } from '@/core/command/lexicon/written';
import { anyOf, isAnyOf } from '@/core/command/pattern';
import { isAmount } from '@/core/command/quantity';

/** What a command says of products. Each entry is the words of one term. */
export interface Mentions {
  asked: Words[];
  refused: Words[];
  /** The one term asked for only says which variety, or how much. */
  qualifier?: Words;
}

/** What the chunks so far pass on to the next. */
interface Context extends Mentions {
  /** It holds for a list of goods until other talk changes it. */
  cue: Exclude<Cue, 'aside'>;
  /** The last verb that asked. */
  request?: Tagged;
  /** The chunk before gave the last of `asked`, so the next may amend it. */
  followsGoods: boolean;
  /** The sentence has a verb that is about something else. */
  isRemark: boolean;
  /** The goods that were just spoken of, and not asked for. */
  topic: Words;
}

const isPet = isAnyOf(PETS);
const isShopping = isAnyOf(APP);
const isHeading = isAnyOf(DEPARTMENTS, HEADINGS);
const isHomePlace = isAnyOf(HOME_PLACES);
const AT_HOME = new RegExp(` (?:em cima |dentro )?[dn][oa] ${anyOf(HOME_PLACES)}$`);
/** A refusal looks for its product among this many of the terms before it. */
const REFUSAL_REACH = 5;

const isListing = ({ request, asked }: Context): boolean => request !== undefined || asked.length > 0;

function replaceLast({ asked }: Context, count: number, terms: readonly Words[]): void {
  asked.splice(-count, count, ...terms.filter((words) => words.length > 0));
}

function passOver(context: Context, words: Words): void {
  if (context.topic.length === 0) context.topic = words;
}

/** The goods after the noun phrase that belongs to the talk. Outside a list, "e" goes on with that phrase. */
function afterAside(context: Context, goods: Words): Words {
  const phrases = nounPhrases(goods);
  const end = phrases.findIndex(([first], at) => at > 0 && (isListing(context) || first?.tag !== 'and'));
  passOver(context, phrases[0] ?? []);
  return end < 0 ? [] : joinPhrases(phrases.slice(end));
}

/** Whether the goods open with what the others are for, or where: "para a sopa, cenouras", "vou ao talho". */
function isFronted({ followsGoods, asked }: Context, chunk: Chunk): boolean {
  const [lead] = leadOf(chunk);
  const [first = [], second] = nounPhrases(chunk.goods);
  const precedesRequest = isRequest(chunk.next?.talk.find(({ tag }) => tag !== 'pronoun'));
  // "do talho, bifes"
  if (lead?.tag === 'of' && isHeading(textOf(first)))
    return !chunk.talk.some(isRequest) && (!!second || precedesRequest);
  if (!isAdverbial(lead) || (lead?.word === 'em' && chunk.talk.some(isVerb))) return false;
  const opensClause = chunk.talk.some(tagged('and')) && !!second && !asked.at(-1)?.some(tagged('for'));
  return !followsGoods || opensClause || chunk.talk.some(endsSentence) || precedesRequest;
}

/** A qualifier that is the whole command keeps its preposition: "afinal sem lactose". */
function loneQualifier({ asked }: Context, chunk: Chunk): Words | undefined {
  const words = [...leadOf(chunk), ...chunk.goods];
  const isAlone =
    asked.length === 0 &&
    !chunk.next?.next &&
    !chunk.talk.some(tagged('and', 'need', 'forget', 'auxiliary', 'discourse', 'setting'));
  const isShort = nounPhrases(words).length <= (isAdverbial(words[0]) ? 1 : 2) && !words.some(tagged('and'));
  return isAlone && ((isQualifier(words) && isShort) || isAmount(textOf(words))) ? words : undefined;
}

/** Makes a term of the goods. False if there are none, or if they are one noun left over from a remark. */
function ask(context: Context, chunk: Chunk, goods: Words): boolean {
  const [first, ...others] = goods;
  const isLeftOver = context.isRemark && !isListing(context) && !chunk.next?.next && nounPhrases(goods).length === 1;
  if (!first || isLeftOver) return false;
  const isUnsure = first !== chunk.goods[0] || mayBeTalk(chunk);
  if (!chunk.talk.some(isRequest) && chunk.talk.at(-1)?.tag === 'article' && isHomePlace(textOf(goods))) return false;
  const pet = goods.some(tagged('for', 'and')) ? undefined : context.topic.find(({ word }) => isPet(word));
  context.asked.push([{ ...first, mayBeTalk: isUnsure }, ...others, ...(pet ? tagWords(`para ${pet.word}`) : [])]);
  context.topic = [];
  return true;
}

function askOrAmend(context: Context, chunk: Chunk): boolean {
  context.qualifier = loneQualifier(context, chunk);
  if (context.qualifier) return context.asked.push(context.qualifier) > 0;
  if (isFronted(context, chunk)) return ask(context, chunk, afterAside(context, chunk.goods));

  const last = context.followsGoods ? context.asked.at(-1) : undefined;
  const sequel = last && readSequel(last, chunk, context.request);
  if (sequel) replaceLast(context, 1, sequel);
  return sequel !== undefined || ask(context, chunk, chunk.goods);
}

function refuse(context: Context, goods: Words): void {
  replaceLast(
    context,
    REFUSAL_REACH,
    context.asked.slice(-REFUSAL_REACH).map((words) => retracted(words, goods)),
  );
  if (!isAmount(textOf(goods))) context.refused.push(goods);
}

/** "o leite já não quero" */
function isRefusedAfter(context: Context, { talk, next }: Chunk): boolean {
  return (
    !isListing(context) && talk.at(-1)?.tag === 'article' && !next?.next && cueOfClause(next?.talk ?? []) === 'refuse'
  );
}

/** "comeram as bolachas todas, compra mais" */
function asksForTopic(chunk: Chunk): boolean {
  const last = chunk.talk.findLast((word) => !tagged('filler', 'stop')(word));
  const namesNothing = chunk.next ? isAmount(textOf(chunk.goods)) : /^(?:mais|outr[oa]s?)$/.test(last?.word ?? '');
  return namesNothing && chunk.talk.some(tagged('get', 'need')) && cueOf(chunk) === 'ask';
}

/** Lets the chunk's talk act on the context, and gives the cue for its goods. */
function readTalk(context: Context, chunk: Chunk): Cue {
  const { talk, goods } = chunk;
  if (context.followsGoods && retracts(chunk)) {
    replaceLast(context, 1, [retracted(context.asked.at(-1) ?? [])]);
    context.followsGoods = false;
  }
  const sentence = lastSentence(talk);
  const hasRemark = sentence.some(tagged('do', 'state', 'have')) && !sentence.some(({ word }) => isShopping(word));
  context.isRemark = hasRemark || (context.isRemark && !talk.some(endsSentence));

  const cue = context.followsGoods && excludes(chunk) ? 'aside' : cueOf(chunk, context.followsGoods);
  // With no commas, "dois leites, não, quero três" reads as a refusal.
  if (cue === 'refuse' && context.followsGoods && isAmount(textOf(goods))) return 'ask';
  if (cue === 'ask') context.request = talk.findLast(isVerb);
  if (cue && cue !== 'aside') context.cue = cue;
  else if (talk.some(tagged('stop', 'line', 'turn', 'only'))) context.cue = 'ask';
  return cue === 'aside' && context.cue === 'ask' ? cue : cue === 'aside' ? 'tell' : context.cue;
}

/** Whether the chunk's goods ended up in the last term asked for. */
function readGoods(context: Context, chunk: Chunk, cue: Cue): boolean {
  const [place = ''] = chunk.talk.some(isVerb) ? (AT_HOME.exec(textOf(chunk.goods)) ?? []) : [];
  // "tira o leite do frigorífico" and "põe o leite na mesa" are said to someone in the kitchen.
  const isErrand =
    cue === 'refuse'
      ? place !== ''
      : /^ [ne]/.test(place) && chunk.talk.some(tagged('get')) && chunk.talk.at(-1)?.tag === 'article';
  const goods =
    place.startsWith(' n') && chunk.talk.some(tagged('have', 'lack'))
      ? chunk.goods.slice(0, -tagWords(place).length)
      : chunk.goods;

  if (isErrand) return false;
  if (cue === 'refuse' || (cue === 'ask' && isRefusedAfter(context, chunk))) refuse(context, goods);
  else if (cue === 'tell' || isSubject(chunk, isListing(context))) {
    passOver(context, goods);
    context.isRemark = true;
  } else
    return cue === 'aside' ? ask(context, chunk, afterAside(context, goods)) : askOrAmend(context, { ...chunk, goods });
  return false;
}

/** Finds what a command's words ask for and what they refuse, by the classes of the words around the products. */
export function readMentions(words: Words): Mentions {
  const context: Context = { asked: [], refused: [], cue: 'ask', followsGoods: false, isRemark: false, topic: [] };
  for (const chunk of chunksOf(words)) {
    const cue = readTalk(context, chunk);
    if (context.topic.length > 0 && asksForTopic(chunk)) context.followsGoods = context.asked.push(context.topic) > 0;
    if (context.followsGoods || chunk.talk.some(tagged('and', 'also', 'plus', 'stop', 'line'))) context.topic = [];
    context.followsGoods = chunk.goods.length > 0 && readGoods(context, chunk, cue);
  }
  return context;
}
