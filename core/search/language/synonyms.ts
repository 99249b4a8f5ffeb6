import { ensure } from '@/core/search/collections';
import { FOODS, THINGS } from '@/core/search/language/families';
import { diminutiveBases } from '@/core/search/language/stem';
import { keysOf, setOf } from '@/core/search/language/tokens';
import { SYNONYM_RULES, STAND_INS } from '@/core/search/lexicon/synonyms';

/** Words that a product must all have, and words that it must not. */
export interface Phrase {
  keys: readonly string[];
  unless?: readonly string[];
}

function readPhrase(written: string): Phrase {
  const [keys = [], ...unless] = written.split(' -').map(keysOf);
  return { keys, unless: unless.flat() };
}

/** What names may say for each phrase, by its keys written together: people join and split words as they please. */
function readTable(lines: string): Map<string, Phrase[]> {
  const table = new Map<string, Phrase[]>();
  for (const line of lines.trim().split(/\s*\n\s*/)) {
    const [said = [], labelled = said] = line.split('>').map((side) => side.split(/[,=]/).map(readPhrase));
    for (const phrase of said) {
      ensure(table, phrase.keys.join(''), () => []).push(...labelled.filter((other) => other !== phrase));
    }
  }
  return table;
}

const SYNONYM_LINES = Object.values(SYNONYM_RULES).join('');
export const SYNONYMS = readTable(SYNONYM_LINES);
export const BRAND_STAND_INS = readTable(STAND_INS);

/** Words that are real whether or not a catalogue has them. */
export const LEXICON_WORDS = new Set([...setOf(SYNONYM_LINES + STAND_INS), ...FOODS, ...THINGS]);

/** "Tostinhas" are toasts. "Sardinha" and "toalhita" are words of their own, which the lexicon has. */
export function withoutDiminutive(key: string): string {
  return (!LEXICON_WORDS.has(key) && diminutiveBases(key).find((base) => FOODS.has(base))) || key;
}
