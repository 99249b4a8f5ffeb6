import { ensure } from './collections';
import { EVERYDAY_WORDS } from './lexicon/everyday';
import { keysOf } from './words';

/** Words that a product must all have, and words that it must not. */
export interface Phrase {
  keys: readonly string[];
  unless?: readonly string[];
}

function readPhrase(written: string): Phrase {
  const [keys = [], ...unless] = written.split(' -').map(keysOf);
  return { keys, unless: unless.flat() };
}

/** What labels may say for an everyday phrase, by that phrase's keys with spaces between them. */
export const SYNONYMS = new Map<string, Phrase[]>();

for (const line of Object.values(EVERYDAY_WORDS).flatMap((aisle) => aisle.trim().split('\n'))) {
  const [said = [], labelled = said] = line.split('>').map((side) => side.split(/[,=]/).map(readPhrase));
  for (const phrase of said) {
    ensure(SYNONYMS, phrase.keys.join(' '), () => []).push(...labelled.filter((other) => other !== phrase));
  }
}
