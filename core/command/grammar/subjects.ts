import { nounPhrases, type Chunk } from '@/core/command/grammar/chunks';
import { lastSentence } from '@/core/command/grammar/cues';
import {
  isConnective,
  isDeterminer,
  isNumber,
  isRequest,
  isVerb,
  tagged,
  textOf,
  type Tagged,
  type Words,
} from '@/core/command/grammar/tags';
import { isAmount } from '@/core/command/quantity';

// Words that no list knows are taken for goods. Their place in the sentence can show that they are not.

const THIRD_PERSON = /^(?!(?:v|est|s|t)ou\b)\p{L}*(?:[aeêéá]m?|ou|[ei]u|ão|quer|vai|foi|z)(?:$|[- ])/u;
const canHaveSubject = tagged('want', 'need', 'have', 'be', 'state', 'do', 'auxiliary', 'discourse');
const standsBeforeVerb = ({ tag, word }: Tagged): boolean =>
  ['still', 'not', 'only'].includes(tag) || word === 'também';

/** The verb that opens this talk, if the goods before it can be its subject: "o café | já está frio". */
function verbAfterSubject(talk: Words): Tagged | undefined {
  const verb = talk.find((word) => !standsBeforeVerb(word));
  if (!verb || !THIRD_PERSON.test(verb.word) || (verb.tag === 'discourse' && !verb.word.startsWith('di')))
    return undefined;
  return canHaveSubject(verb) || /^pedi| sem$/.test(verb.word) ? verb : undefined;
}

/** "o café" in "o café está frio", and "a Rita" in "a Rita quer cereais". But not what has run out: "o café está no fim". */
export function isSubject({ talk, goods, next }: Chunk, isListing: boolean): boolean {
  const verb = next && verbAfterSubject(next.talk);
  const isObject = isRequest(lastSentence(talk).findLast((word) => !isConnective(word) && word.tag !== 'pronoun'));
  if (!verb || isObject || !isDeterminer(talk.at(-1)) || nounPhrases(goods).length > 2) return false;
  if (isRequest(verb)) return next.goods.length > 0 && !isAmount(textOf(next.goods));
  const hasRunOut = next.talk.slice(0, 5).some(({ tag, word }) => tag === 'lack' && !word.endsWith(' sem'));
  return !hasRunOut && !(isListing && tagged('be', 'auxiliary')(verb));
}

/** Whether the goods stand where a word of the talk could as well: "acho que chega", "francamente preciso de". */
export function mayBeTalk({ talk, goods, next }: Chunk): boolean {
  const before = lastSentence(talk).findLast((word) => word.tag === 'and' || !isConnective(word));
  if (isNumber(goods[0]) || isRequest(before) || tagged('and', 'also', 'plus')(before)) return false;
  const isInClause = tagged('pronoun', 'because', 'not', 'discourse', 'auxiliary', 'vague')(before);
  const after = next?.talk.find(({ tag }) => tag !== 'comma');
  const opensClause = !before && (isVerb(after) || tagged('pronoun', 'not', 'still')(after));
  return (isInClause && !lastSentence(talk).slice(-4).some(isRequest)) || opensClause;
}
