import { REMOVING } from '@/core/command/lexicon/followUps';
import { NUMBER_IN_WORDS } from '@/core/command/numbers';
import { anyOf, bareWords } from '@/core/command/pattern';

const OPEN =
  'e, mais, mas, ou, sem, com, de, do, da, dos, das, para, em, o, a, os, as, uns, umas, quero, queria, preciso, hum';
const OPEN_END = new RegExp(`(?:^| )(?:${anyOf(OPEN, REMOVING)}|${NUMBER_IN_WORDS})$`);

/** Whether the words so far end in one that needs another after it: "leite e", "sem", "tira o". */
export function isUnfinished(words: string): boolean {
  return OPEN_END.test(bareWords(words));
}
