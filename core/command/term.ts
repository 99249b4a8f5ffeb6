import { z } from 'zod';
import { quantitySchema } from '../model';

export const MAX_TERMS = 10;
export const MAX_TERM_LENGTH = 200;

/** One thing that the shopper asked for. */
export const termSchema = z.object({
  /** The product's words, lower-cased and with their accents, without the quantity or "em promoção". */
  text: z.string().min(1).max(MAX_TERM_LENGTH, 'command-too-long'),
  quantity: quantitySchema.default(1),
  promoOnly: z.boolean().default(false),
});
export type Term = z.infer<typeof termSchema>;

/** The term written back as a command that parses to the same term. */
export function wordsOf({ text, quantity, promoOnly }: Term): string {
  return [quantity > 1 && quantity, text, promoOnly && 'em promoção'].filter(Boolean).join(' ');
}
