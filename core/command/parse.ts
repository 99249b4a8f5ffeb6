import { readFollowUp, type FollowUp } from '@/core/command/followUps';
import { CANCELLING, HOME_PLACES, PAYING, REMOVING, STAINS } from '@/core/command/lexicon/followUps';
import { anyOf, bareWords } from '@/core/command/pattern';
import { unwrap, withoutPromotion } from '@/core/command/phrases';
import { takeQuantity } from '@/core/command/quantity';
import { isQualifier } from '@/core/command/refine';
import { splitCommand } from '@/core/command/split';
import { MAX_TERM_LENGTH, numeralOf, type Term } from '@/core/command/term';
import { tidy, trimPunctuation } from '@/core/command/tidy';
import { clampQuantity } from '@/core/model';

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

const MENTIONS_PAYING = new RegExp(`\\b${anyOf(PAYING)}\\b`);
const REMOVAL = new RegExp(
  `^(?:${anyOf(REMOVING, CANCELLING)}|(?:ja )?nao quero(?: mais)?) (?!de |${anyOf(STAINS)})(.+?)(?: d[oa] (?:carrinho|cesto|lista))?$`,
);
const AT_HOME = new RegExp(` [dn][oa] ${anyOf(HOME_PLACES)}$`);
const TERM_SIZED = new RegExp(`\\S.{0,${MAX_TERM_LENGTH - 1}}(?= |$)|\\S{${MAX_TERM_LENGTH}}`, 'g');

function readTerm(words: string): Term | undefined {
  const request = unwrap(tidy(words));
  // "em promoção" may come after a trailing quantity, or before it.
  const goods = withoutPromotion(request);
  const counted = takeQuantity(goods);
  const named = counted ? unwrap(counted.text) : goods;
  const text = withoutPromotion(named);
  if (!text) return undefined;

  const quantity = clampQuantity(counted?.count ?? 1);
  const term = { text, quantity, promoOnly: goods !== request || text !== named };
  return counted && counted.numeral !== numeralOf(term) ? { ...term, numeral: counted.numeral } : term;
}

function readTerms(raw: string): Term[] {
  return splitCommand(raw)
    .flatMap(({ words }) => words.match(TERM_SIZED) ?? [])
    .flatMap((words) => readTerm(words) ?? []);
}

function readCommand(raw: string): ParsedCommand {
  const phrase = bareWords(raw);
  if (phrase === 'pagar') return { intent: 'pay' };
  const followUp = readFollowUp(phrase);
  if (followUp) return followUp;
  const [, unwanted] = REMOVAL.exec(phrase) ?? [];
  if (unwanted) return AT_HOME.test(phrase) ? { intent: 'other' } : { intent: 'remove', terms: readTerms(unwanted) };

  const terms = readTerms(raw);
  if (terms.length <= 1 && MENTIONS_PAYING.test(phrase)) return { intent: 'pay-hint' };
  if (isQualifier(phrase)) return { intent: 'refine', qualifier: trimPunctuation(tidy(raw)), terms };
  return { intent: 'add', terms };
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
