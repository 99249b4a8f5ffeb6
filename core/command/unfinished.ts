import { readFollowUp } from '@/core/command/followUps';
import { nounPhrases } from '@/core/command/grammar/chunks';
import { tagWords } from '@/core/command/grammar/tagger';
import { isConnective, isContent, isNumber, isTalk, tagged, textOf, type Words } from '@/core/command/grammar/tags';
import { isAmount } from '@/core/command/quantity';
import { normalise } from '@/core/command/written/normalise';

const isPunctuation = tagged('comma', 'stop', 'line');
const isLinking = tagged('plus', 'hesitation', 'grade', 'turn', 'only', 'still', 'not', 'rather', 'namely', 'because');
const needsObject = tagged('remove', 'want', 'need', 'get', 'forget', 'auxiliary', 'be');
/** These close a request after its product, as in "o leite acabou", and open one anywhere else. */
const mayClose = tagged('lack', 'have', 'also', 'filler', 'pronoun', 'discourse', 'setting');

/** "dois", "leite e meio quilo". But the number of "fraldas 4" has its product. */
function endsInLoneAmount(words: Words): boolean {
  const last = nounPhrases(words.slice(words.findLastIndex(isTalk) + 1)).at(-1) ?? [];
  const amount = last.slice(last.findIndex(isNumber));
  const before = words.slice(0, -amount.length).findLast(({ tag }) => tag !== 'of');
  return isAmount(textOf(amount)) && (!before || isTalk(before) || before.tag === 'and');
}

/** Whether the words so far need more after them: "leite e", "sem", "tira o", "dois pacotes". */
export function isUnfinished(heard: string): boolean {
  const words = tagWords(normalise(heard)).filter((word) => !isPunctuation(word));
  const last = words.at(-1);
  const intent = readFollowUp(words)?.intent;
  // "quero dois" and "mais um" may yet get their product, where "afinal são dois" will not.
  const isCount =
    intent === 'raise-quantity' || (intent === 'set-quantity' && !words.some(tagged('rather', 'not', 'do')));
  if (intent) return isCount ? endsInLoneAmount(words) : words.length === 1 && isConnective(last);
  if (endsInLoneAmount(words)) return true;
  if (isConnective(last) || isLinking(last) || needsObject(last)) return true;
  const closing = words.slice(words.findLastIndex(isContent) + 1);
  return mayClose(last) && (closing.length === words.length || closing.some(tagged('and')));
}
