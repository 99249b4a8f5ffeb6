import { groupBy, memoize, MOST_KEPT } from '@/core/search/collections';
import { stem } from '@/core/search/language/stem';
import { ABSENCES, STOP_WORDS } from '@/core/search/lexicon/grammar';
import { SPELLINGS } from '@/core/search/lexicon/spellings';
import { takeSizes } from '@/core/size';
import { fold } from '@/core/text';

/** The preposition or conjunction that joins a token to the one before it. */
export type Connective = 'none' | 'de' | 'com' | 'para' | 'e';

export interface Token {
  /** The same for every spelling and number of a word. "sem lactose" is a key of its own, and so never "lactose". */
  key: string;
  connective: Connective;
}

const WORD = /[a-z]+|\d+(?:\.\d+|h\b)?/g;
const stemsOf = (folded: string): string[] => (folded.match(WORD) ?? []).map(stem);

const CONNECTIVES = new Map<string, Connective>([
  ...['de', 'do', 'da', 'dos', 'das'].map((word): [string, Connective] => [word, 'de']),
  ...['para', 'pra'].map((word): [string, Connective] => [word, 'para']),
  ['com', 'com'],
  ['e', 'e'],
  ['and', 'e'],
]);

const WRITTEN_AS = groupBy(CONNECTIVES.keys(), (word) => CONNECTIVES.get(word));

/** The words that a connective may have been written as. */
export const spellingsOf = (connective: Connective): readonly string[] => WRITTEN_AS.get(connective) ?? [];

const EFFECTS = new Map<string, Word['effect']>([
  ...stemsOf(fold(STOP_WORDS)).map((word) => [word, 'none'] as const),
  ...CONNECTIVES,
  ...['sem', 'nao', 'isento'].map((word) => [word, 'denies'] as const),
  // These deny only what a product can be free of. A recogniser may write "cem" for "sem".
  ...['zero', '100'].map((word) => [word, 'may-deny'] as const),
]);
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
/** The shorthand and a decimal comma, which are rewritten, and what is dropped. */
const SIGNS = new RegExp(
  [
    /\b[scp]\/|\b1\/2\b|(?<![\d.,])0%|(?<=\d),(?=\d)/,
    // The marks inside one word: "Lay's", "O.B.".
    /['´’`]|(?<=\b[a-z])\.(?=[a-z]\b)/,
    // "4 a 7 anos" is no nappy size, and "200 mg" no "meio gordo".
    /\d+(?: a |-)\d+(?= anos| meses)|(?<=\d) ?mg\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Spares most names the pattern above. */
const HAS_SIGN = /[^a-z -]/;

/** A word as the tokenizer knows it. */
interface Word {
  stem: string;
  key: string;
  opensPair: boolean;
  /** What a stop word does to the next token. */
  effect: Connective | 'denies' | 'may-deny' | undefined;
}

export const readWord = memoize((written): Word => {
  const stemmed = stem(written);
  const key = USUAL_SPELLING.get(stemmed) ?? stemmed;
  return { stem: stemmed, key, opensPair: OPENS_PAIR.has(stemmed), effect: EFFECTS.get(key) };
}, MOST_KEPT);

/** The tokens of what `takeSizes` leaves of a text. */
export function tokenize(rest: string): Token[] {
  const plain = HAS_SIGN.test(rest) ? rest.replace(SIGNS, (sign) => SHORTHAND[sign] ?? '') : rest;
  const words = plain.match(WORD) ?? [];
  const tokens: Token[] = [];
  let connective: Connective = 'none';
  let isDenied = false;
  for (let position = 0; position < words.length; position++) {
    const word = readWord(words[position] as string);
    const next = word.opensPair || word.effect === 'may-deny' ? readWord(words[position + 1] ?? '').stem : '';
    const ofPair = next && USUAL_SPELLING.get(`${word.stem} ${next}`);
    if (ofPair) position++;

    const effect = ofPair || (word.effect === 'may-deny' && !ABSENT.has(next)) ? undefined : word.effect;
    if (!effect) {
      const key = ofPair || word.key;
      tokens.push({ key: isDenied ? `sem ${key}` : key, connective });
      connective = 'none';
      isDenied = false;
    } else if (effect === 'denies' || effect === 'may-deny') isDenied = true;
    else if (effect !== 'none') connective = effect;
  }
  return tokens;
}

export const isNumber = (key: string): boolean => key >= '0' && key < ':';
export const isDenial = (key: string): boolean => key.startsWith('sem ');

export const withoutDenial = (key: string): string => key.replace('sem ', '');

/** The tokens of a brand, a category or a piece of the lexicon. */
export const tokensOf = (text: string): Token[] => tokenize(takeSizes(text).rest);
export const keysOf = (text: string): string[] => tokensOf(text).map(({ key }) => key);

/** The keys of a list of single words with commas between them. */
export function setOf(list: string): Set<string> {
  return new Set(list.split(',').flatMap(keysOf));
}
