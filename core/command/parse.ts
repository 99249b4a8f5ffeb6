import { unwrap, withoutPromotion } from '@/core/command/phrases';
import { takeQuantity } from '@/core/command/quantity';
import { splitCommand } from '@/core/command/split';
import { MAX_TERMS, numeralOf, type Term } from '@/core/command/term';
import { tidy } from '@/core/command/tidy';
import { clampQuantity } from '@/core/model';

/** Room for a pasted list of a hundred lines. */
export const MAX_COMMAND_LENGTH = 4000;

export interface ParsedCommand {
  intent: 'add' | 'pay';
  terms: Term[];
  /** The terms past the tenth as the shopper wrote them, ready to be given again. */
  rest: string;
  /** Paying came up among other words, which does not pay. */
  mentionsPay: boolean;
}

const PAY = /^[^\p{L}\p{N}]*pagar[^\p{L}\p{N}]*$/iu;
const PAYING = /\b(?:pagar|pagamento|checkout|finalizar)\b/i;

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

/** Reads what was said, typed or pasted. It needs no catalogue, and never throws. */
export function parseCommand(raw: string): ParsedCommand {
  if (PAY.test(raw)) return { intent: 'pay', terms: [], rest: '', mentionsPay: false };

  const items = splitCommand(raw).flatMap(({ words, start }) => {
    const term = readTerm(words);
    return term ? [{ term, start }] : [];
  });
  return {
    intent: 'add',
    terms: items.slice(0, MAX_TERMS).map(({ term }) => term),
    rest: raw.slice(items[MAX_TERMS]?.start ?? raw.length).trim(),
    mentionsPay: PAYING.test(raw),
  };
}
