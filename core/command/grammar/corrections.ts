import { endsSentence, type Chunk } from '@/core/command/grammar/chunks';
import { cueOfClause, endsClause, isThat } from '@/core/command/grammar/cues';
import { isRequest, isVerb, isWeak, tagged, type Tagged, type Words } from '@/core/command/grammar/tags';
import { PLENTY } from '@/core/command/lexicon/talk';
import { isAnyOf } from '@/core/command/pattern';

// What some talk makes of the goods before it.

const isPlenty = isAnyOf(PLENTY);
const goesOn = (word: Tagged | undefined): boolean => word?.word === 'e' || word?.tag === 'turn';
const decides = (word: Tagged): boolean => isRequest(word) || tagged('cancel', 'remove', 'have')(word);

function isLoneDenial(talk: Words): boolean {
  const said = talk.filter(
    (word) => !tagged('comma', 'rather', 'filler', 'hesitation', 'setting')(word) && word.word !== '.',
  );
  return said.length > 0 && said.every(tagged('not'));
}

/** Whether the talk takes back the product before it: "não, esquece", "afinal ainda tenho", a closing "não". */
export function retracts({ talk, goods }: Chunk, isOfPantry: boolean): boolean {
  const lineEnd = talk.findIndex(tagged('line'));
  const line = lineEnd < 0 ? talk : talk.slice(0, lineEnd);
  const hasGoods = goods.length > 0 && lineEnd < 0;
  const at = line.findIndex(decides);
  const verb = line[at];
  // "bolachas não, que ainda há"
  const reason = line.findIndex(tagged('because'));
  if (reason > 0 && !isOfPantry && isLoneDenial(line.slice(0, reason))) return true;
  // "ovos há, mas leite não" asks for milk.
  if (!verb) return !hasGoods && !isOfPantry && isLoneDenial(line);

  const [before, after] = [line.slice(0, at), line.slice(at + 1)];
  const isAboutNext =
    hasGoods &&
    !after.some(
      (word) =>
        endsClause(word) ||
        endsSentence(word) ||
        isThat(word) ||
        (tagged('want', 'need', 'get')(word) && !word.word.endsWith('r')),
    );
  const isAboutOther = after.some(
    (word) => (isWeak(word) && !isPlenty(word.word)) || tagged('of', 'few', 'plus')(word) || word.word.includes('nada'),
  );
  const isOwnClause = before.some((word) => tagged('because', 'and', 'except')(word) || word.word === 'se');
  if (isAboutNext || isAboutOther || isOwnClause) return false;
  if (verb.tag === 'have')
    return (before.length === 0 && !after.some(tagged('setting'))) || before.at(-1)?.tag === 'still';
  const isDenied = before.some(tagged('not')) && cueOfClause([...before, verb]) !== 'ask';
  return tagged('cancel', 'remove')(verb) || (isDenied && before.at(-1)?.tag !== 'comma');
}

/** A "não" that denies no verb. */
function isBareDenial({ tag, word }: Tagged, at: number, talk: Words): boolean {
  if (tag !== 'not' || word === 'nem') return false;
  const next = talk.slice(at + 1, at + 4).find((each) => each.tag !== 'pronoun');
  return !isVerb(next) || next?.word.startsWith('esper') === true;
}

/** Whether the talk puts the goods after it in place of those before: "não", "aliás", "afinal quero antes". */
export function corrects({ talk }: Chunk): boolean {
  if (talk.some(tagged('also', 'line', 'plus', 'forget', 'lack', 'because'))) return false;
  // "leite e não ovos" keeps the milk.
  if (talk.some(isBareDenial)) return !goesOn(talk[0]);
  return talk.some(tagged('rather')) && !talk.some(({ word }) => word === 'e');
}

/** "leite, mas não o magro" */
export const excludes = ({ talk }: Chunk): boolean =>
  talk.some(goesOn) && talk.findLast(({ tag }) => !['article', 'of'].includes(tag))?.word === 'não';
