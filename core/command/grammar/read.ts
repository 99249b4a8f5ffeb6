import { eachCounted, retracted } from '@/core/command/grammar/amend';
import { chunksOf, endsSentence, joinPhrases, nounPhrases, type Chunk } from '@/core/command/grammar/chunks';
import { excludes, retracts } from '@/core/command/grammar/corrections';
import { cueOf, isShopping, lastSentence, type Cue } from '@/core/command/grammar/cues';
import * as roles from '@/core/command/grammar/roles';
import { readSequel } from '@/core/command/grammar/sequels';
import { tagWords } from '@/core/command/grammar/tagger';
import { isContent, isVerb, tagged, textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
import { PETS } from '@/core/command/lexicon/talk';
import { isAnyOf } from '@/core/command/pattern';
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
  /** The talk before the last goods was of what there is at home. */
  isOfPantry: boolean;
  /** The goods that were just spoken of, and not asked for. */
  topic: Words;
}

const isOfName = tagged('noun', 'adjective', 'article', 'of', 'for', 'at', 'preposition');
const isConclusion = isAnyOf('então, portanto, por isso');
const isPet = isAnyOf(PETS);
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

/** Makes a term of the goods. False if there are none, or if they are one noun left over from a remark. */
function ask(context: Context, chunk: Chunk, goods: Words): boolean {
  const [first, ...others] = goods;
  const isLeftOver = context.isRemark && !isListing(context) && roles.isLast(chunk) && nounPhrases(goods).length === 1;
  const after = chunk.next?.talk ?? [];
  const isLacking = (context.isOfPantry && after[0]?.tag === 'not') || after.slice(0, 3).some(tagged('lack'));
  if (!first || (isLeftOver && !isLacking)) return false;
  const isUnsure = first !== chunk.goods[0] || roles.mayBeTalk(chunk);
  const pet = goods.some(tagged('for', 'and')) ? undefined : context.topic.find(({ word }) => isPet(word));
  context.asked.push([
    { ...first, mayBeTalk: isUnsure, mayBeList: roles.repeatsOf(chunk) },
    ...others,
    ...(pet ? tagWords(`para ${pet.word}`) : []),
  ]);
  context.topic = [];
  return true;
}

function askOrAmend(context: Context, chunk: Chunk): boolean {
  context.qualifier = context.asked.length === 0 ? roles.asQualifier(chunk) : undefined;
  if (context.qualifier) return context.asked.push(context.qualifier) > 0;

  const last = context.followsGoods ? context.asked.at(-1) : undefined;
  if (roles.isFronted(chunk, last)) return ask(context, chunk, afterAside(context, chunk.goods));
  const sequel = last && readSequel(last, chunk, context.request);
  if (sequel) replaceLast(context, 1, sequel);
  return sequel !== undefined || ask(context, chunk, chunk.goods);
}

function takeBack(context: Context, goods: Words): void {
  const kept = context.asked.slice(-REFUSAL_REACH).map((words) => retracted(words, goods));
  replaceLast(context, REFUSAL_REACH, kept);
}

function refuse(context: Context, goods: Words): void {
  takeBack(context, goods);
  if (!isAmount(textOf(goods))) context.refused.push(goods);
}

/** In "azeite e vinagre, o vinagre não" the product is said again to take back its first mention too. */
function retractLast(context: Context): void {
  const last = context.asked.at(-1) ?? [];
  const gone = joinPhrases(nounPhrases(last).slice(-1));
  replaceLast(context, 1, [retracted(last)]);
  if (gone.length === 1) takeBack(context, gone);
}

/** Lets the chunk's talk act on the context, and gives the cue for its goods. */
function readTalk(context: Context, chunk: Chunk): Cue {
  const { talk, goods } = chunk;
  if (context.followsGoods && retracts(chunk, context.isOfPantry)) {
    retractLast(context);
    context.followsGoods = false;
  }
  if (context.followsGoods && talk[0]?.word === 'de cada')
    replaceLast(context, 1, eachCounted(context.asked.at(-1) ?? []));
  const sentence = lastSentence(talk);
  context.isOfPantry = sentence.some(tagged('have'));
  const turnsToShopping = sentence.some(isShopping) || isConclusion(sentence.at(-1)?.word ?? '');
  const hasRemark = sentence.some(tagged('do', 'state', 'have')) && !turnsToShopping;
  context.isRemark = hasRemark || (context.isRemark && !talk.some(endsSentence));

  const cue = context.followsGoods && excludes(chunk) ? 'aside' : cueOf(chunk, context.followsGoods);
  // With no commas, "dois leites, não, quero três" reads as a refusal.
  if (cue === 'refuse' && context.followsGoods && isAmount(textOf(goods))) return 'ask';
  if (cue === 'ask') context.request = talk.findLast(isVerb);
  if (cue && cue !== 'aside') context.cue = cue;
  else if (talk.some(tagged('stop', 'line', 'turn', 'only'))) context.cue = 'ask';
  if (cue !== 'aside') return context.cue;
  return context.cue === 'ask' ? 'aside' : 'tell';
}

/** Whether the chunk's goods ended up in the last term asked for. */
function readGoods(context: Context, chunk: Chunk, cue: Cue): boolean {
  if (chunk.goods.length === 0 || roles.isErrand(chunk, cue)) return false;
  if (cue === 'refuse' || (cue === 'ask' && !isListing(context) && roles.isRefusedAfter(chunk))) {
    refuse(context, chunk.goods);
    return false;
  }
  if (cue === 'tell' || roles.isSubject(chunk, isListing(context))) {
    passOver(context, chunk.goods);
    context.isRemark = true;
    return false;
  }
  return cue === 'aside' ? ask(context, chunk, afterAside(context, chunk.goods)) : askOrAmend(context, chunk);
}

/** Finds what a command's words ask for and what they refuse, by the classes of the words around the products. */
export function readMentions(words: Words): Mentions {
  // Most commands are only a product's name.
  if (words[0]?.tag === 'noun' && isContent(words.at(-1)) && words.every(isOfName))
    return { asked: [words], refused: [] };

  const context: Context = {
    asked: [],
    refused: [],
    cue: 'ask',
    followsGoods: false,
    isRemark: false,
    isOfPantry: false,
    topic: [],
  };
  for (const chunk of chunksOf(words)) {
    const cue = readTalk(context, chunk);
    if (context.topic.length > 0 && roles.asksForMore(chunk))
      context.followsGoods = context.asked.push(context.topic) > 0;
    if (context.followsGoods || chunk.talk.some(tagged('and', 'also', 'plus', 'stop', 'line'))) context.topic = [];
    context.followsGoods = readGoods(context, roles.withoutPlace(chunk), cue);
  }
  return context;
}
