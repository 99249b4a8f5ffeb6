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

const stemsOf = (folded: string): string[] => (folded.match(/[a-z]+|\d+(?:\.\d+|h\b)?/g) ?? []).map(stem);

const CONNECTIVES = new Map<string, Connective>([
  ...['de', 'do', 'da', 'dos', 'das'].map((word): [string, Connective] => [word, 'de']),
  ...['para', 'pra'].map((word): [string, Connective] => [word, 'para']),
  ['com', 'com'],
  ['e', 'e'],
  ['and', 'e'],
]);

/** The words that a connective may have been written as. */
export const spellingsOf = (connective: Connective): string[] =>
  [...CONNECTIVES].filter(([, other]) => other === connective).map(([word]) => word);

const STOP_WORD = new Set(stemsOf(fold(STOP_WORDS)));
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

/** The tokens of what `takeSizes` leaves of a text, without its stop words. */
export function tokenize(rest: string): Token[] {
  const keys = keysIn(rest);
  const tokens: Token[] = [];
  let connective: Connective = 'none';
  let isDenied = false;
  keys.forEach((key, position) => {
    if (NEGATIONS.has(key) || (NOUGHTS.has(key) && ABSENT.has(keys[position + 1] ?? ''))) isDenied = true;
    else if (CONNECTIVES.has(key) || STOP_WORD.has(key)) connective = CONNECTIVES.get(key) ?? connective;
    else {
      tokens.push({ key: isDenied ? `sem ${key}` : key, connective });
      connective = 'none';
      isDenied = false;
    }
  });
  return tokens;
}

export const isNumber = (key: string): boolean => /^\d/.test(key);
export const isDenial = (key: string): boolean => key.startsWith('sem ');

export const withoutDenial = (key: string): string => key.replace('sem ', '');

/** The tokens of a brand, a category or a piece of the lexicon. */
export const tokensOf = (text: string): Token[] => tokenize(takeSizes(text).rest);
export const keysOf = (text: string): string[] => tokensOf(text).map(({ key }) => key);

/** The keys of a list of single words with commas between them. */
export function setOf(list: string): Set<string> {
  return new Set(list.split(',').flatMap(keysOf));
}
