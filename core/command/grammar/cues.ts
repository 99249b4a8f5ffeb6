import { endsSentence, type Chunk } from '@/core/command/grammar/chunks';
import { conjugate } from '@/core/command/grammar/inflect';
import {
  isConnective,
  isRequest,
  isWeak,
  tagged,
  type Tag,
  type Tagged,
  type Words,
} from '@/core/command/grammar/tags';
import { APP } from '@/core/command/lexicon/talk';
import { CHORES, CONSUMING, MAKING } from '@/core/command/lexicon/verbs';
import { isAnyOf } from '@/core/command/pattern';

/**
 * What some talk makes of the goods after it.
 * - `ask`: they are wanted. "preciso de", "já não há"
 * - `refuse`: they are not. "tira o", "não quero"
 * - `tell`: they are only spoken of. "ainda há", "quanto custa o"
 * - `aside`: their first noun phrase belongs to the talk. "para fazer um", "vou comer"
 */
export type Cue = 'ask' | 'refuse' | 'tell' | 'aside';

/** The cue of each class of word, as it is and when denied. */
const CUES: Partial<Record<Tag, [Cue, Cue]>> = {
  want: ['ask', 'refuse'],
  need: ['ask', 'refuse'],
  get: ['ask', 'refuse'],
  lack: ['ask', 'tell'],
  few: ['ask', 'tell'],
  forget: ['ask', 'ask'],
  have: ['tell', 'ask'],
  cancel: ['refuse', 'ask'],
  remove: ['refuse', 'tell'],
  state: ['aside', 'aside'],
  do: ['aside', 'aside'],
  pay: ['aside', 'aside'],
  except: ['aside', 'aside'],
};

/** How many words before a verb can change its cue, and how many before the goods can give them one. */
const VERB_REACH = 3;
const SENTENCE_REACH = 30;

const takesFood = isAnyOf(...conjugate(CONSUMING.regular), ...conjugate(CHORES), CONSUMING.forms);
const isMaking = isAnyOf(MAKING);
const isOfApp = isAnyOf(APP);
export const isShopping = ({ word }: Tagged): boolean => isOfApp(word);
export const isThat = ({ word }: Tagged): boolean => word === 'isso' || word === 'isto';
export const endsClause = tagged('comma', 'and', 'turn', 'rather', 'also');

/** The talk since the last full stop or line break. */
export const lastSentence = (talk: Words): Words =>
  talk.slice(talk.findLastIndex(endsSentence) + 1).slice(-SENTENCE_REACH);

function cueOfVerb(verb: Tagged, before: Words, isDenied: boolean, isQuestion: boolean): Cue | undefined {
  // "natas para pôr no bolo" gives a purpose, but "é para pôr natas" asks.
  if (before[0]?.tag === 'for' && before.slice(1).every(tagged('pronoun')) && before.length < VERB_REACH)
    return 'aside';
  if (isQuestion && tagged('have', 'lack', 'need')(verb)) return 'tell';
  if (before.at(-1)?.tag === 'question' && verb.tag !== 'get') return 'tell';
  if (verb.tag !== 'have') return CUES[verb.tag]?.[Number(isDenied)];

  // "se houver", "se não houver", "que só tenho"
  if (before.some(({ word }) => word === 'se' || word === 'caso')) return isDenied ? 'aside' : undefined;
  if (isDenied) return 'ask';
  return before.some(tagged('because', 'only')) ? 'aside' : 'tell';
}

/** Whether the clause's last verb is complete without the goods: "tenho visitas", "para levar para a escola". */
function isComplete(clause: Words, [first]: Words, opensSentence: boolean): boolean {
  const last = clause.at(-1);
  if (isConnective(last) || clause.some(tagged('still', 'question'))) return false;
  // "e para acompanhar vinho"
  if ((opensSentence || last?.tag === 'get') && clause[0]?.tag === 'for' && clause.length === 2)
    return !isMaking(last?.word ?? '');
  // "depois vem arroz"
  const verb = clause.findLast(({ tag }) => tag in CUES);
  if (tagged('do', 'state')(verb) && !takesFood(verb?.word ?? '') && first?.tag !== 'adjective') return true;
  return isWeak(last) || tagged('setting', 'hesitation', 'plus')(last);
}

export function cueOfClause(clause: Words, isQuestion = false): Cue | undefined {
  let cue: Cue | undefined;
  let isDenied = false;
  clause.forEach((word, at) => {
    if (word.tag === 'not') isDenied = true;
    else if (word.tag === 'vague' || word.tag === 'question') isDenied = false;
    // "risca isso" and "fazer o pedido de" have their object.
    else if (cue === 'refuse' ? isThat(word) : cue === 'aside' && isShopping(word)) cue = undefined;
    else if (word.tag === 'discourse') {
      isDenied = false;
      if (cue === 'aside') cue = undefined;
      // "para ver o jogo"
      if (at === 1 && clause[0]?.tag === 'for') cue = 'aside';
    } else if (word.tag in CUES) {
      cue = cueOfVerb(word, clause.slice(Math.max(0, at - VERB_REACH), at), isDenied, isQuestion) ?? cue;
      // "não quero comprar" is one refusal.
      isDenied &&= cue === 'refuse' || word.tag === 'state';
    }
  });
  return clause.some(tagged('question')) && cue !== 'ask' ? 'tell' : cue;
}

/** The cue of the talk's last clause that has one. With none, the goods are taken as those before them were. */
export function cueOf({ talk, goods, isQuestion }: Chunk, followsGoods = false): Cue | undefined {
  const sentence = lastSentence(talk);
  const start = sentence.findLastIndex(endsClause) + 1;
  const clause = sentence.slice(start);
  const cue = cueOfClause(clause, isQuestion);
  if ((cue === 'aside' || cue === 'tell') && isComplete(clause, goods, !followsGoods || clause.length < talk.length))
    return undefined;
  // "há café em promoção?" is asked of the shop, and not about the pantry.
  if (cue === 'tell' && goods.slice(1).some(tagged('promotion')) && !clause.some(tagged('still'))) return 'ask';
  if (cue || start === 0) return cue;

  // A verb reaches past a comma, as in "tira, por favor, o leite".
  const earlier = cueOf({ talk: sentence.slice(0, start - 1), goods, isQuestion });
  const reaches =
    earlier === 'ask' ||
    sentence.some(tagged('remove')) ||
    (sentence[start - 1]?.word === 'afinal' && isRequest(sentence[start - 2])) ||
    (sentence[start - 1]?.word === 'também' && sentence[start - 2]?.tag !== 'and');
  return reaches ? earlier : undefined;
}
