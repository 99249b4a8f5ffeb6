import { conjugate, decline } from '@/core/command/grammar/inflect';
import { CANCELLING, PAYING, REMOVING } from '@/core/command/lexicon/followUps';
import * as talk from '@/core/command/lexicon/talk';
import { CONTRASTS, OTHER_VARIETIES, PREPARATIONS } from '@/core/command/lexicon/varieties';
import * as verbs from '@/core/command/lexicon/verbs';
import { entriesOf } from '@/core/command/pattern';
import { PROMOTION_WORDS } from '@/core/command/promotion';

/** The words that a product's name may hold. Any word that no list has is a `noun`. */
export const NAME_WORDS = {
  noun: entriesOf(talk.NAMES),
  adjective: decline([...CONTRASTS, OTHER_VARIETIES].join()),
  number: ['meio', 'meia'],
  promotion: [PROMOTION_WORDS],
  article: entriesOf(talk.ARTICLES),
  determiner: entriesOf(talk.DETERMINERS),
  of: entriesOf(talk.OF),
  for: entriesOf(talk.FOR),
  at: entriesOf(talk.AT),
  preposition: entriesOf(talk.OTHER_PREPOSITIONS),
  and: ['e', 'ou'],
  grade: entriesOf(talk.GRADES),
  app: entriesOf(talk.APP),
  occasion: entriesOf(talk.OCCASIONS),
  vague: entriesOf(talk.VAGUE),
};

/** The words of the talk around products. */
export const TALK_WORDS = {
  comma: [','],
  stop: ['.', '?'],
  line: ['\n'],
  plus: ['mais', '+'],
  hesitation: entriesOf(talk.HESITATIONS),
  filler: entriesOf(talk.COURTESIES, talk.INTERJECTIONS, talk.EXCLAMATIONS, talk.VAGUE_AMOUNTS),
  /** A whole phrase of time or place, once it is found. */
  setting: [],
  pronoun: entriesOf(talk.PRONOUNS),
  still: ['já', 'ainda'],
  also: entriesOf(talk.ADDITIONS),
  turn: entriesOf(talk.TURNS),
  only: entriesOf(talk.ONLY),
  not: entriesOf(talk.DENIALS),
  rather: entriesOf(talk.CORRECTIONS),
  except: [...entriesOf(talk.EXCLUSIONS), ...decline(PREPARATIONS)],
  namely: entriesOf(talk.SPECIFIERS),
  because: entriesOf(talk.SUBORDINATORS),
  question: entriesOf(talk.QUESTIONS),
  pay: entriesOf(PAYING),
  cancel: entriesOf(CANCELLING),
  remove: entriesOf(REMOVING),
  forget: [...conjugate(verbs.FORGETTING.regular), ...entriesOf(verbs.FORGETTING.forms)],
  want: entriesOf(verbs.WANTING),
  need: [...conjugate(verbs.NEEDING.regular), ...entriesOf(verbs.NEEDING.forms)],
  get: [
    ...conjugate(verbs.GETTING.regular, 'present'),
    ...entriesOf(verbs.GETTING.present),
    ...decline(verbs.GETTING.passive),
  ],
  lack: [...conjugate(verbs.RUNNING_OUT.regular), ...entriesOf(verbs.RUNNING_OUT.forms)],
  few: entriesOf(talk.FEW),
  have: [
    ...conjugate(verbs.HAVING.regular),
    ...conjugate(verbs.GETTING.regular, 'past'),
    ...entriesOf(verbs.HAVING.forms, verbs.GETTING.past),
  ],
  auxiliary: [...conjugate(verbs.AUXILIARIES.regular), ...entriesOf(verbs.AUXILIARIES.forms)],
  be: entriesOf(verbs.BEING),
  discourse: [...conjugate(verbs.DISCOURSE.regular), ...entriesOf(verbs.DISCOURSE.forms)],
  state: [...conjugate(verbs.STATES.regular), ...entriesOf(verbs.STATES.forms)],
  do: [
    ...conjugate(verbs.CONSUMING.regular),
    ...conjugate(verbs.DOING.regular),
    ...conjugate(verbs.CHORES, 'past'),
    ...entriesOf(verbs.CONSUMING.forms, verbs.DOING.forms),
  ],
};

/** A word's class, as in part-of-speech tagging. */
export type Tag = keyof typeof NAME_WORDS | keyof typeof TALK_WORDS;

/** One word, or the several of a set phrase. */
export interface Tagged {
  word: string;
  tag: Tag;
  /** It opens a term, but stands where a word of the talk could: "acho que chega". */
  mayBeTalk?: boolean;
  /** It opens a term in which "de" may begin another product. */
  mayBeList?: boolean;
}
export type Words = readonly Tagged[];

/** Reading an array before its start takes V8's slowest path. */
export const wordAt = (words: Words, at: number): Tagged | undefined => (at < 0 ? undefined : words[at]);

/** Makes a test for these tags. */
export function tagged(...tags: Tag[]): (word: Tagged | undefined) => boolean {
  return (word) => word !== undefined && tags.includes(word.tag);
}

export const isTalk = (word: Tagged | undefined): boolean => word !== undefined && word.tag in TALK_WORDS;
export const isNumber = tagged('number');
/** It names no product by itself. */
export const isWeak = tagged('app', 'occasion', 'vague');
export const isPreposition = tagged('of', 'for', 'at', 'preposition');
export const isDeterminer = tagged('article', 'determiner');
/** It only joins other words, so no product's words end with it. */
export const isConnective = tagged('of', 'for', 'at', 'preposition', 'article', 'determiner', 'and');
export const isContent = tagged('noun', 'adjective');
export const isRequest = tagged('want', 'need', 'get', 'lack', 'forget');
export const isVerb = tagged(
  'want',
  'need',
  'get',
  'lack',
  'forget',
  'have',
  'cancel',
  'remove',
  'pay',
  'auxiliary',
  'be',
  'discourse',
  'state',
  'do',
);

export const textOf = (words: Words): string => words.map(({ word }) => word).join(' ');
