import { readFollowUp, type FollowUp } from '@/core/command/followUps';
import { nounPhrases } from '@/core/command/grammar/chunks';
import { readMentions } from '@/core/command/grammar/read';
import { tagWords } from '@/core/command/grammar/tagger';
import {
  isNumber,
  isRequest,
  isVerb,
  isWeak,
  tagged,
  textOf,
  type Tagged,
  type Words,
} from '@/core/command/grammar/tags';
import { withCountFirst } from '@/core/command/quantity';
import { cutToLength } from '@/core/command/runOns';
import { readTerm, type Term } from '@/core/command/term';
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

const isOtherTalk = (word: Tagged): boolean =>
  (isVerb(word) && !isRequest(word)) || isWeak(word) || tagged('not', 'question', 'noun')(word);

function termsIn(mentions: readonly Words[]): Term[] {
  const terms: Term[] = [];
  for (const words of mentions) {
    // In anything longer than "atum 3 latas", only the catalogue can tell what the count is of.
    const mayEndInCount = words.some(isNumber) && nounPhrases(words).length === 2;
    cutToLength(words).forEach((text, at) => {
      const term = readTerm(mayEndInCount ? withCountFirst(text) : text);
      if (!term) return;
      if (at === 0 && words[0]?.mayBeTalk) term.mayBeTalk = true;
      if (at === 0 && words[0]?.mayBeList) term.mayBeList = true;
      terms.push(term);
    });
  }
  return terms;
}

/** Reads what was said, typed or pasted. It needs no catalogue, and never throws. */
export function parseCommand(raw: string): ParsedCommand {
  if (PAY.test(raw)) return { intent: 'pay' };
  const words = tagWords(normalise(raw));
  const followUp = readFollowUp(words);
  if (followUp) return followUp;

  const { asked, refused, qualifier } = readMentions(words);
  // "são seis e não dois"
  const recount = asked.length + refused.length === 1 && asked[0]?.every(isNumber) && readFollowUp(asked[0]);
  if (recount) return recount;

  const terms = termsIn(asked);
  if (qualifier) return { intent: 'refine', qualifier: textOf(qualifier), terms };
  if (terms.length > 0) return { intent: 'add', terms };
  if (words.some(tagged('pay'))) return { intent: 'pay-hint' };

  const unwanted = termsIn(refused);
  if (unwanted.length > 0) return { intent: 'remove', terms: unwanted };
  return words.some(isOtherTalk) ? { intent: 'other' } : { intent: 'add', terms };
}

/** The terms that a command asks for when nothing came before it. */
export function termsOf(raw: string): Term[] {
  const command = parseCommand(raw);
  return command.intent === 'add' || command.intent === 'refine' ? command.terms : [];
}
