import { conjugate, decline } from '@/core/command/grammar/inflect';
import { CANCELLING, PAYING, REMOVING, STAINS } from '@/core/command/lexicon/followUps';
import * as talk from '@/core/command/lexicon/talk';
import { CONTRASTS, OTHER_VARIETIES, PREPARATIONS } from '@/core/command/lexicon/varieties';
import * as verbs from '@/core/command/lexicon/verbs';
import { NUMBER_IN_WORDS } from '@/core/command/numbers';
import { entriesOf, isAnyOf } from '@/core/command/pattern';
import { PROMOTION_WORDS } from '@/core/command/promotion';
import { fold } from '@/core/text';

const STATES = [...conjugate(verbs.STATES.regular), ...entriesOf(verbs.STATES.forms)];

/** The words that a product's name may hold. Any word that no list has is a `noun`. */
const NAME_WORDS = {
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
const TALK_WORDS = {
  comma: [','],
  stop: ['.', '?'],
  line: ['\n'],
  plus: ['mais', '+'],
  hesitation: entriesOf(talk.HESITATIONS),
  filler: entriesOf(talk.COURTESIES, talk.INTERJECTIONS),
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
  forget: conjugate(verbs.FORGETTING),
  want: entriesOf(verbs.WANTING),
  need: [...conjugate(verbs.NEEDING.regular), ...entriesOf(verbs.NEEDING.forms)],
  get: [...conjugate(verbs.GETTING.regular, 'present'), ...entriesOf(verbs.GETTING.present)],
  lack: [
    ...conjugate(verbs.RUNNING_OUT.regular),
    ...entriesOf(verbs.RUNNING_OUT.forms),
    ...[...STATES, 'quase', 'mesmo'].map((state) => `${state} sem`),
  ],
  few: entriesOf(talk.FEW),
  have: [
    ...conjugate(verbs.HAVING.regular),
    ...conjugate(verbs.GETTING.regular, 'past'),
    ...entriesOf(verbs.HAVING.forms, verbs.GETTING.past),
  ],
  auxiliary: [...conjugate(verbs.AUXILIARIES.regular), ...entriesOf(verbs.AUXILIARIES.forms)],
  be: entriesOf(verbs.BEING),
  discourse: [...conjugate(verbs.DISCOURSE.regular), ...entriesOf(verbs.DISCOURSE.forms)],
  state: STATES,
  do: [...conjugate(verbs.DOING.regular), ...conjugate(verbs.CHORES, 'past'), ...entriesOf(verbs.DOING.forms)],
};

/** A word's class, as in part-of-speech tagging. */
export type Tag = keyof typeof NAME_WORDS | keyof typeof TALK_WORDS;

/** One word, or the several of a set phrase. */
export interface Tagged {
  word: string;
  tag: Tag;
}

/** The first list that has a spelling keeps it, and one with its accents comes before one without: "é" and "e". */
function buildDictionary(): Map<string, Tag> {
  const written = Object.entries({ ...NAME_WORDS, ...TALK_WORDS }).flatMap(([tag, words]) =>
    words.map((word) => [word, tag as Tag] as const),
  );
  const spaced = written.map(([word, tag]) => [word.replaceAll('-', ' '), tag] as const);
  const unaccented = spaced.filter(([word]) => /[à-ú]/.test(word)).map(([word, tag]) => [fold(word), tag] as const);
  return new Map([...spaced, ...unaccented].reverse());
}

const DICTIONARY = buildDictionary();
const PHRASE_OPENERS = new Set([...DICTIONARY.keys()].flatMap((entry) => /^\S+ \S+/.exec(entry) ?? []));
const LONGEST_PHRASE = 6;

/** Makes a test for these tags. */
export function tagged(...tags: Tag[]): (word: Tagged | undefined) => boolean {
  return (word) => word !== undefined && tags.includes(word.tag);
}

export const isTalk = ({ tag }: Tagged): boolean => tag in TALK_WORDS;
export const isPreposition = tagged('of', 'for', 'at', 'preposition');
export const isDeterminer = tagged('article', 'determiner');
/** It only joins other words, so no product's words end with it. */
export const isConnective = tagged('of', 'for', 'at', 'preposition', 'article', 'determiner', 'and');
export const isContent = tagged('noun', 'adjective');
export const isRequest = tagged('want', 'need', 'get', 'lack', 'forget');
export const textOf = (words: readonly Tagged[]): string => words.map(({ word }) => word).join(' ');

const WORD = new RegExp(`${NUMBER_IN_WORDS}(?= |$)|[^ ]+`, 'g');
const NUMBER = new RegExp(`^(?:\\d[\\d.,/]*x?|${NUMBER_IN_WORDS})$`);
const CLITIC = /-(?:me|te|se|nos|lhes?|[lnm]?[oa]s?)$/;
/** Endings that only verbs have. */
const VERB_ENDING = /^\p{L}{3,}(?:ou|[aei]ram|[áí]vamos|ámos|avam|[aei]rmos|[aei]ssem)$/u;

function tagOf(word: string): Tag {
  if (NUMBER.test(word)) return 'number';
  const known = DICTIONARY.get(word.replaceAll('-', ' '));
  if (known) return known;
  if (!CLITIC.test(word)) return VERB_ENDING.test(word) ? 'do' : 'noun';
  const verb = DICTIONARY.get(word.replace(CLITIC, ''));
  return verb && verb in TALK_WORDS ? verb : 'do';
}

function phraseAt(words: readonly string[], start: number): Tagged | undefined {
  const opener = `${words[start]} ${words[start + 1]}`.split(/[- ]/, 2).join(' ');
  for (let length = PHRASE_OPENERS.has(opener) ? LONGEST_PHRASE : 0; length > 1; length--) {
    const word = words.slice(start, start + length).join(' ');
    const tag = DICTIONARY.get(word.replaceAll('-', ' '));
    if (tag) return { word, tag };
  }
  return undefined;
}

const isStain = isAnyOf(STAINS);
const CHORES = new Set(entriesOf(verbs.CHORES));
const HOMONYMS = new Set(entriesOf(talk.HOMONYMS));
const DENIED_QUALITY = /^(?:muito|t[ãa]o|demasiado|a[çc]ucarad|alco[óo]lic|refinad|perfumad)/;
const leadsToVerb = tagged('auxiliary', 'state', 'want', 'need');

/** Settles the words that their neighbours give another class. */
function inContext({ word, tag }: Tagged, at: number, words: readonly Tagged[]): Tag {
  const [before, after] = [words[at - 1], words[at + 1]];
  const followsVerb = leadsToVerb(before) || (isConnective(before) && leadsToVerb(words[at - 2]));
  // "tira nódoas", "uma tira de entrecosto".
  if (tag === 'remove' && after && (isStain(after.word) || (word === 'tira' && after.word === 'de'))) return 'noun';
  if (HOMONYMS.has(word) && !(after && (isTalk(after) || isDeterminer(after) || after.tag === 'number'))) {
    const followsNoun = isContent(before) || (isPreposition(before) && isContent(words[at - 2]));
    if (followsNoun || (tag === 'do' && isContent(after)) || before?.tag === 'number') return 'noun';
  }
  if (tag === 'not' && DENIED_QUALITY.test(after?.word ?? '')) return 'preposition';
  if (/^u(?:ns|mas)$/.test(word) && after?.tag === 'number') return 'filler';
  if (word === 'pá' && (words.length === 1 || before?.tag === 'number' || after?.tag === 'of')) return 'noun';
  if (word === 'por' && followsVerb) return 'get';
  if (tag === 'noun' && followsVerb && CHORES.has(word)) return 'do';
  // A recogniser writes "é" for "e".
  if (word === 'é' && isContent(before) && after?.tag === 'noun' && !isDeterminer(words[0])) return 'and';
  if (tag === 'few' && (isContent(before) || isPreposition(before)) && !followsVerb) return 'adjective';
  return tag;
}

/** The words of a normalised text, each with its class. Punctuation stands between spaces. */
export function tagWords(text: string): Tagged[] {
  const words = text.match(WORD) ?? [];
  const found: Tagged[] = [];
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? '';
    const phrase = phraseAt(words, at);
    found.push(phrase ?? { word, tag: tagOf(word) });
    at += phrase ? phrase.word.split(' ').length : 1;
  }
  return found.map((each, at) => ({ word: each.word, tag: inContext(each, at, found) }));
}
