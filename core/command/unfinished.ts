import { readFollowUp } from '@/core/command/followUps';
import { tagWords } from '@/core/command/grammar/tagger';
import { isConnective, tagged, textOf } from '@/core/command/grammar/tags';
import { isAmount } from '@/core/command/quantity';
import { normalise } from '@/core/command/written/normalise';

const isPunctuation = tagged('comma', 'stop', 'line');
const needsMore = tagged(
  'plus',
  'hesitation',
  'number',
  'turn',
  'only',
  'still',
  'not',
  'rather',
  'namely',
  'because',
  'remove',
  'want',
  'need',
  'get',
  'forget',
  'have',
  'auxiliary',
  'be',
);
/** "acabou" and "também" may close a request, as in "o leite acabou", or open one. */
const mayClose = tagged('lack', 'also', 'filler', 'pronoun', 'discourse');

/** Whether the words so far need more after them: "leite e", "sem", "tira o", "dois pacotes". */
export function isUnfinished(heard: string): boolean {
  const words = tagWords(normalise(heard)).filter((word) => !isPunctuation(word));
  if (isAmount(textOf(words))) return true;
  const last = words.at(-1);
  if (last?.tag !== 'number' && readFollowUp(words)) return false;
  if (isConnective(last) || needsMore(last)) return true;
  const before = words.findLast((word) => !mayClose(word));
  return mayClose(last) && (!before || isConnective(before) || needsMore(before));
}
