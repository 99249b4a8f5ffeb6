import { stem } from '@/core/search/language/stem';
import { ABSENCES, FILLERS } from '@/core/search/lexicon/grammar';
import { SPELLINGS } from '@/core/search/lexicon/spellings';
import { takeSizes } from '@/core/size';
import { fold } from '@/core/text';

/** How a word hangs on the one before it. */
export type Link = 'none' | 'de' | 'com' | 'para' | 'e';

export interface Word {
  /** The same for every spelling and number of a word. "sem lactose" is a key of its own, and so never "lactose". */
  key: string;
  link: Link;
}

const stemsOf = (folded: string): string[] => (folded.match(/[a-z]+|\d+(?:\.\d+|h\b)?/g) ?? []).map(stem);

const LINKS = new Map<string, Link>([
  ...['de', 'do', 'da', 'dos', 'das'].map((word): [string, Link] => [word, 'de']),
  ...['para', 'pra'].map((word): [string, Link] => [word, 'para']),
  ['com', 'com'],
  ['e', 'e'],
  ['and', 'e'],
]);
const FILLER = new Set(stemsOf(fold(FILLERS)));
const NEGATIONS = new Set(['sem', 'nao', 'isento']);
/** These deny only what a product can be free of. A recogniser may write "cem" for "sem". */
const NOUGHTS = new Set(['zero', '100']);
const ABSENT = new Set(stemsOf(fold(ABSENCES)));

const USUAL_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([usual, others]) =>
    others.split(',').map((other) => [stemsOf(fold(other)).join(' '), stemsOf(fold(usual)).join('')] as const),
  ),
);

const OPENS_PAIR = new Set([...USUAL_SPELLING.keys()].flatMap((spelling) => spelling.split(' ').slice(0, -1)));

const SHORTHAND: Record<string, string> = {
  's/': 'sem ',
  'c/': 'com ',
  'p/': 'para ',
  '0%': 'zero ',
  '1/2': 'meio',
  ',': '.',
};
/** The shorthand, a decimal comma, and the marks inside one word: "Lay's", "O.B.". */
const SIGNS = /\b[scp]\/|\b1\/2\b|(?<![\d.,])0%|(?<=\d),(?=\d)|['´’`]|(?<=\b[a-z])\.(?=[a-z]\b)/g;

function keysIn(folded: string): string[] {
  const stems = stemsOf(folded.replace(SIGNS, (sign) => SHORTHAND[sign] ?? ''));
  const keys: string[] = [];
  for (let word = stems.shift(); word; word = stems.shift()) {
    const ofPair = OPENS_PAIR.has(word) ? USUAL_SPELLING.get(`${word} ${stems[0]}`) : undefined;
    if (ofPair) stems.shift();
    keys.push(ofPair ?? USUAL_SPELLING.get(word) ?? word);
  }
  return keys;
}

/** The words that mean something in what `takeSizes` leaves of a text. */
export function readWords(rest: string): Word[] {
  const keys = keysIn(rest);
  const words: Word[] = [];
  let link: Link = 'none';
  let isDenied = false;
  keys.forEach((key, place) => {
    if (NEGATIONS.has(key) || (NOUGHTS.has(key) && ABSENT.has(keys[place + 1] ?? ''))) isDenied = true;
    else if (LINKS.has(key) || FILLER.has(key)) link = LINKS.get(key) ?? link;
    else {
      words.push({ key: isDenied ? `sem ${key}` : key, link });
      link = 'none';
      isDenied = false;
    }
  });
  return words;
}

export const isNumber = (key: string): boolean => /^\d/.test(key);
export const isDenial = (key: string): boolean => key.startsWith('sem ');

export const withoutDenial = (key: string): string => key.replace('sem ', '');

/** The words of a brand, a category or a piece of the lexicon. */
export const wordsIn = (text: string): Word[] => readWords(takeSizes(text).rest);
export const keysOf = (text: string): string[] => wordsIn(text).map(({ key }) => key);

/** The keys of a list of single words with commas between them. */
export function setOf(list: string): Set<string> {
  return new Set(list.split(',').flatMap(keysOf));
}
