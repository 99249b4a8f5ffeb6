import { inContext } from '@/core/command/grammar/homonyms';
import { NAME_WORDS, TALK_WORDS, type Tag, type Tagged } from '@/core/command/grammar/tags';
import { NUMBER_IN_WORDS } from '@/core/command/numbers';
import { memoize, MOST_KEPT } from '@/core/search/collections';
import { fold } from '@/core/text';

/** The first list that has a spelling keeps it, and one with its accents comes before one without: "é" and "e". */
function buildDictionary(): Map<string, Tag> {
  const written = Object.entries({ ...NAME_WORDS, ...TALK_WORDS }).flatMap(([tag, words]) =>
    words.map((word) => [word, tag as Tag] as const),
  );
  const spaced = written.map(([word, tag]) => [word.replace(/-me(?= )/, '').replaceAll('-', ' '), tag] as const);
  const unaccented = spaced.filter(([word]) => /[à-ú]/.test(word)).map(([word, tag]) => [fold(word), tag] as const);
  return new Map([...spaced, ...unaccented].reverse());
}

const DICTIONARY = buildDictionary();
const PHRASE_OPENERS = new Set([...DICTIONARY.keys()].flatMap((entry) => /^\S+ \S+/.exec(entry) ?? []));
const LONGEST_PHRASE = 6;

const WORD = new RegExp(`${NUMBER_IN_WORDS}(?= |$)|[^ ]+`, 'g');
const CLITIC = /-(?:me|te|se|nos|lhes?|[lnm]?[oa]s?)$/;

/** The classes that a word's shape gives away, each in a group of `SHAPES`. "aa" and "aaa" are batteries. */
const SHAPE_TAGS: Tag[] = ['number', 'hesitation', 'filler', 'do'];
const SHAPES = new RegExp(
  [
    String.raw`^(\d[\d.,/]*x?|${NUMBER_IN_WORDS})$`,
    '^([ãéh]{2,}|e{2,}h*|a+h+[mn]*|h*[uãe]*h+m+|h[ueã]+m+|m{3,})$',
    '^([a-zà-ú]{4,}mente|k{3,}|(?:rs|h[ae]|[ae]h){2,})$',
    '^([a-zà-ú]{3,}(?:ou|iu|ceu|[aei]ram|[áí]vamos|ámos|avam|[aei]rmos|[aei]ssem))$',
  ].join('|'),
);

const tagOf = memoize((word): Tag => {
  // "olá, preciso de: leite"
  if (word.endsWith(':')) return DICTIONARY.get(word.slice(0, -1)) ?? 'noun';
  if (!word.includes('-'))
    return DICTIONARY.get(word) ?? SHAPE_TAGS[(SHAPES.exec(word)?.lastIndexOf(word) ?? 0) - 1] ?? 'noun';
  const known = DICTIONARY.get(word.replaceAll('-', ' '));
  if (known || !CLITIC.test(word)) return known ?? 'noun';
  const verb = DICTIONARY.get(word.replace(CLITIC, ''));
  return verb && verb in TALK_WORDS ? verb : 'do';
}, MOST_KEPT);

function phraseAt(words: readonly string[], start: number): Tagged | undefined {
  if (start + 1 === words.length) return undefined;
  // "dava-me jeito" is "dava jeito".
  const first = words[start]?.replace(CLITIC, '');
  for (let length = PHRASE_OPENERS.has(`${first} ${words[start + 1]}`) ? LONGEST_PHRASE : 0; length > 1; length--) {
    const rest = words.slice(start + 1, start + length).join(' ');
    const tag = DICTIONARY.get(`${first} ${rest}`.replaceAll('-', ' '));
    if (tag) return { word: `${words[start]} ${rest}`, tag };
  }
  return undefined;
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
  return found.map(inContext);
}
