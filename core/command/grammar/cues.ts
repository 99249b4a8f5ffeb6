import { isConnective, isDeterminer, isRequest, tagged, type Tag, type Tagged } from '@/core/command/grammar/tags';

/**
 * What some talk makes of the goods after it.
 * - `ask`: they are wanted. "preciso de", "já não há"
 * - `refuse`: they are not. "tira o", "não quero"
 * - `tell`: they are only spoken of. "ainda há", "quanto custa o"
 * - `aside`: their first noun phrase belongs to the talk. "para fazer um", "vou comer"
 */
export type Cue = 'ask' | 'refuse' | 'tell' | 'aside';

/** The cue of each class of verb, as it is and when denied. */
const VERB_CUES: Partial<Record<Tag, [Cue | undefined, Cue | undefined]>> = {
  want: ['ask', 'refuse'],
  need: ['ask', 'refuse'],
  get: ['ask', 'refuse'],
  lack: ['ask', 'tell'],
  few: ['ask', 'tell'],
  forget: ['ask', 'ask'],
  have: ['tell', 'ask'],
  cancel: ['refuse', 'ask'],
  remove: ['refuse', 'tell'],
  state: ['aside', 'aside'],
  do: ['aside', 'aside'],
  pay: ['aside', 'aside'],
  except: ['aside', 'aside'],
  discourse: [undefined, undefined],
};

const endsSentence = tagged('stop', 'line');
const endsClause = tagged('comma', 'and', 'turn', 'rather');
export const isVerb = (word: Tagged): boolean => word.tag in VERB_CUES || tagged('auxiliary', 'be')(word);

/** The talk since the last full stop or line break. */
export const lastSentence = (talk: readonly Tagged[]): Tagged[] => talk.slice(talk.findLastIndex(endsSentence) + 1);

function cueOfClause(clause: readonly Tagged[], isQuestion: boolean): Cue | undefined {
  let cue: Cue | undefined;
  let isDenied = false;
  clause.forEach(({ tag }, at) => {
    const before = clause.slice(Math.max(0, at - 3), at);
    const cues = VERB_CUES[tag];
    if (tag === 'not') isDenied = true;
    if (!cues) return;
    // "para levar", "se houver", "que só tenho": such a verb is about the product before it.
    if (before.findLast((word) => word.tag !== 'pronoun')?.tag === 'for' && !tagged('be', 'auxiliary')(before.at(-2)))
      cue = 'aside';
    else if (tag === 'have' && before.some(({ word }) => word === 'se')) cue = isDenied ? 'aside' : cue;
    else if (tag === 'have' && !isDenied && before.some(tagged('because', 'only'))) cue = 'aside';
    else if (isQuestion && tagged('have', 'lack', 'need')(clause[at])) cue = 'tell';
    else if (tag !== 'discourse' || cue === 'aside') cue = cues[Number(isDenied)];
    // "não quero comprar" is one refusal.
    isDenied &&= cue === 'refuse' || tag === 'state';
  });
  if (clause.some(tagged('question')) && cue !== 'ask') return 'tell';
  return cue;
}

/** The cue of the talk's last clause that has one. With none, the goods are taken as those before them were. */
export function cueOf(talk: readonly Tagged[], isQuestion: boolean): Cue | undefined {
  const sentence = lastSentence(talk);
  const start = sentence.findLastIndex(endsClause) + 1;
  const cue = cueOfClause(sentence.slice(start), isQuestion);
  if (cue || start === 0) return cue;
  // A verb reaches past a comma, as in "tira, por favor, o leite", but not past an "e".
  const earlier = cueOf(sentence.slice(Math.max(0, start - 20), start - 1), isQuestion);
  return earlier === 'ask' || (earlier === 'refuse' && sentence.some(tagged('remove'))) ? earlier : undefined;
}

/** Whether the talk ends a refusal or a telling, so that the goods after it are wanted again. */
export const startsAfresh = (talk: readonly Tagged[]): boolean => talk.some(tagged('stop', 'line', 'turn', 'only'));

/** The preposition that ties the goods to the talk before them: the "para" of "para o gato". */
export function leadOf(talk: readonly Tagged[]): Tagged[] {
  const start = talk.findLastIndex((word) => !isDeterminer(word));
  return isConnective(talk[start]) && talk[start]?.tag !== 'and' ? talk.slice(start) : [];
}

const THIRD_PERSON = /(?:[aeêéá]m?|ou|[ei]u|ão|quer|vai|foi|z)(?:-\p{L}+)?$/u;

/** The verb that opens this talk, if the goods before it can be its subject: "o café | já está frio". */
export function verbOfSubject(talk: readonly Tagged[]): Tagged | undefined {
  const verb = talk.find(
    ({ tag, word }) => !['still', 'not', 'only'].includes(tag) && !/^(?:se|me|também)$/.test(word),
  );
  const hasSubject =
    verb && (tagged('want', 'need', 'have', 'be', 'state', 'do', 'auxiliary')(verb) || /^pedi| sem$/.test(verb.word));
  return hasSubject && THIRD_PERSON.test(verb.word.split(' ')[0] ?? '') && !/^(?:v|est|s|t)ou\b/.test(verb.word)
    ? verb
    : undefined;
}

/** Whether the talk takes back the product before it: "não, esquece", "afinal ainda tenho". */
export function retracts(talk: readonly Tagged[], hasGoods: boolean): boolean {
  const line = talk.slice(0, Math.max(0, talk.findIndex(tagged('line'))) || talk.length);
  if (talk[0]?.tag === 'line') return false;
  const at = line.findIndex((word) => tagged('cancel', 'remove', 'have')(word) || isRequest(word));
  const verb = line[at];
  if (!verb) return !hasGoods && line.some(tagged('not')) && !line.some(isVerb);

  const [before, after] = [line.slice(0, at), line.slice(at + 1)];
  const hasObject =
    hasGoods &&
    line.length === talk.length &&
    !after.some((word) => endsClause(word) || endsSentence(word) || isVerb(word));
  if (hasObject || before.some(({ tag, word }) => tag === 'because' || word === 'se')) return false;
  if (tagged('cancel', 'remove')(verb)) return !after.some(tagged('of')) && verb.word !== 'esquecer';
  if (verb.tag === 'have') return before.at(-1)?.tag === 'still' && !after.some(tagged('vague', 'few'));
  return (
    cueOfClause(line.slice(0, at + 1), false) === 'refuse' &&
    !after.some(({ word }) => /nada|mais/.test(word)) &&
    before.at(-1)?.tag !== 'comma'
  );
}

/** Whether the talk puts the goods after it in place of those before: "não", "aliás", "afinal quero antes". */
export function corrects(talk: readonly Tagged[]): boolean {
  if (talk.some(tagged('also', 'line', 'plus', 'forget', 'lack', 'because'))) return false;
  const isBareDenial = (word: Tagged, at: number): boolean => {
    const next = talk.slice(at + 1).find(({ tag }) => tag !== 'pronoun');
    return word.tag === 'not' && word.word !== 'nem' && (!next || !isVerb(next) || /^espera/.test(next.word));
  };
  return talk.some(isBareDenial)
    ? !tagged('and', 'turn')(talk[0])
    : talk.some(tagged('rather')) && !talk.some(tagged('and'));
}
