import { z } from 'zod';
import { PROMOTION_WORDS, withoutPromotion } from '@/core/command/promotion';
import { takeQuantity } from '@/core/command/quantity';
import { clampQuantity, quantitySchema, skuSchema } from '@/core/model';

export const MAX_TERMS = 10;
export const MAX_TERM_LENGTH = 200;

const wordsSchema = z.string().min(1).max(MAX_TERM_LENGTH, 'command-too-long');

/** One thing that the shopper asked for. */
export const termSchema = z.object({
  /** The product's words, lower-cased and with their accents, without the quantity or "em promoção". */
  text: wordsSchema,
  quantity: quantitySchema.default(1),
  promoOnly: z.boolean().default(false),
  /** The quantity as written, where not as its digits. Only the catalogue can tell that "duas quintas" is a name. */
  numeral: wordsSchema.optional(),
  /** Its first words stood where talk could, so they count only if the shop has such a thing. */
  mayBeTalk: z.boolean().optional(),
  /** The speaker said "de" before each product, so one among its words may begin another. */
  mayBeList: z.boolean().optional(),
  /** Asks for the products most like this one, without it. `text` is then its name. */
  replaces: skuSchema.optional(),
});
export type Term = z.infer<typeof termSchema>;

/** The term's quantity in writing, or '' where none was given. */
export function numeralOf({ quantity, numeral }: Term): string {
  return numeral ?? (quantity > 1 ? String(quantity) : '');
}

/** The term for lower-case words with no talk in them, or none if they are only "em promoção". */
export function readTerm(words: string): Term | undefined {
  const goods = withoutPromotion(words);
  const counted = takeQuantity(goods);
  const text = counted?.text ?? goods.replace(/^(?:d[eoa]s?|em) /, '');
  if (!text) return undefined;
  const term = {
    text: text.slice(0, MAX_TERM_LENGTH),
    quantity: clampQuantity(counted?.count ?? 1),
    promoOnly: goods !== words,
  };
  return counted && counted.numeral !== numeralOf(term) ? { ...term, numeral: counted.numeral } : term;
}

/** The term written back as a command that parses to the same term. */
export function wordsOf(term: Term): string {
  const { text, promoOnly } = term;
  const count = numeralOf(term);
  // "2 litro de leite" would read as a size.
  const times = count && takeQuantity(`${count} ${text}`)?.text !== text ? 'x' : '';
  return [count, times, text, promoOnly ? PROMOTION_WORDS : ''].filter(Boolean).join(' ');
}

/** The term for a list's free text, which has its quantity apart. So a number in the text stays there: "7 up". */
export function termOfText(text: string, quantity: number): Term {
  const words = text.toLowerCase().slice(0, MAX_TERM_LENGTH);
  const goods = withoutPromotion(words) || words;
  return { text: goods, quantity, promoOnly: goods !== words };
}
