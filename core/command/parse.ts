import { readFollowUp, type FollowUp } from '@/core/command/followUps';
import { isQualifier } from '@/core/command/grammar/amend';
import { nounPhrases } from '@/core/command/grammar/chunks';
import { readWords } from '@/core/command/grammar/read';
import { tagged, tagWords, textOf, type Tagged } from '@/core/command/grammar/tags';
import { withCountFirst } from '@/core/command/quantity';
import { MAX_TERM_LENGTH, readTerm, type Term } from '@/core/command/term';
import { normalise } from '@/core/command/written/normalise';

/** Room for a pasted chat of 150 lines, each with its time and sender. */
export const MAX_COMMAND_LENGTH = 10_000;

export type ParsedCommand =
  | FollowUp
  /** Every term, those past the tenth too. None if no product is named. */
  | { intent: 'add'; terms: Term[] }
  | { intent: 'remove'; terms: Term[] }
  /** `terms` is its reading as an ordinary command, for when no term came just before. */
  | { intent: 'refine'; qualifier: string; terms: Term[] }
  | { intent: 'pay' }
  /** Paying came up among other words, which does not pay. */
  | { intent: 'pay-hint' }
  /** A question, a refusal, a word about the app or other talk. */
  | { intent: 'other' };

const PAY = /^[^\p{L}\p{N}]*pagar[^\p{L}\p{N}]*$/iu;

/** Cuts a run-on that is too long for one term: before a count where there is one, or else between noun phrases. */
function withinLimit(words: readonly Tagged[]): string[] {
  const whole = textOf(words);
  if (whole.length <= MAX_TERM_LENGTH) return [nounPhrases(words).length === 2 ? withCountFirst(whole) : whole];
  const pieces: string[] = [];
  for (const phrase of nounPhrases(words)) {
    const last = pieces.at(-1);
    const room = tagged('number', 'article')(phrase[0])
      ? MAX_TERM_LENGTH / 2
      : phrase[0]?.tag === 'and'
        ? MAX_TERM_LENGTH * 0.75
        : MAX_TERM_LENGTH;
    const text = textOf(phrase);
    if (last && last.length + text.length < room) pieces[pieces.length - 1] = `${last} ${text}`;
    else pieces.push(...(text.replace(/^e /, '').match(TERM_SIZED) ?? []));
  }
  return pieces;
}
const TERM_SIZED = new RegExp(`\\S.{0,${MAX_TERM_LENGTH - 1}}(?= |$)|\\S{${MAX_TERM_LENGTH}}`, 'g');

const toTerms = (goods: readonly Tagged[][]): Term[] =>
  goods.flatMap(withinLimit).flatMap((words) => readTerm(words) ?? []);

function readCommand(raw: string): ParsedCommand {
  if (PAY.test(raw)) return { intent: 'pay' };
  const words = tagWords(normalise(raw));
  const followUp = readFollowUp(words);
  if (followUp) return followUp;

  const { asked, refused, hasOtherTalk } = readWords(words);
  const terms = toTerms(asked);
  const [first, second] = asked;
  if (first && !second && isQualifier(first) && (first[0]?.tag !== 'promotion' || first.length === 1))
    return { intent: 'refine', qualifier: textOf(first), terms };
  if (terms.length > 0) return { intent: 'add', terms };
  if (words.some(tagged('pay'))) return { intent: 'pay-hint' };
  const unwanted = toTerms(refused);
  if (unwanted.length > 0) return { intent: 'remove', terms: unwanted };
  return hasOtherTalk ? { intent: 'other' } : { intent: 'add', terms };
}

/** Reads what was said, typed or pasted. It needs no catalogue, and never throws. */
export function parseCommand(raw: string): ParsedCommand & { terms: Term[] } {
  return { terms: [], ...readCommand(raw) };
}

/** The terms that a command asks for when nothing came before it. */
export function termsOf(raw: string): Term[] {
  const command = parseCommand(raw);
  return command.intent === 'add' || command.intent === 'refine' ? command.terms : [];
}
