import { z } from 'zod';
import { termSchema } from '@/core/command/term';
import { daySchema, productSchema, quantitySchema, skuSchema } from '@/core/model';

/** From this score up, a match may be added without a tap on its card. */
export const STRONG_SCORE = 0.9;

const dietSchema = z.enum(['lactose-free', 'gluten-free', 'organic', 'sugar-free']);
export type Diet = z.infer<typeof dietSchema>;

/** Why a card stands where it does, for this shopper. */
const noteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('usual') }),
  /** A habit that later purchases have replaced. */
  z.object({ kind: z.literal('former'), lastPurchased: daySchema }),
  z.object({ kind: z.literal('diet'), diet: dietSchema }),
  z.object({ kind: z.literal('brand'), brand: z.string() }),
  z.object({ kind: z.literal('similar') }),
]);
export type Note = z.infer<typeof noteSchema>;

const matchSchema = z.object({
  product: productSchema,
  score: z.number(),
  /** How many of the shopper's orders held the product. */
  bought: z.int(),
  /** What the first tap on "+" adds. */
  units: quantitySchema,
  /** Those units may not be what the shopper meant, so only a tap on the card adds them. */
  isAmountInDoubt: z.boolean(),
  /** What the units come to, where that is worth showing: "2 iogurtes" may be 8 pieces. */
  total: z.object({ amount: z.number(), unit: z.enum(['piece', 'g', 'ml']) }).optional(),
  /** How many the shopper usually takes, where that is several and they named no amount. */
  usualQuantity: quantitySchema.optional(),
  note: noteSchema.optional(),
});
export type Match = z.infer<typeof matchSchema>;

/** A term, as the catalogue settled its reading, and its best matches in order. */
export const sectionSchema = z.object({
  /** Which of the call's terms it came from. One term can give several sections, and mere talk gives none. */
  termIndex: z.int(),
  term: termSchema,
  matches: z.array(matchSchema),
  /** The term's one strong match, which may be added without a tap on its card. */
  usual: skuSchema.nullable(),
  /** The shopper's purchases of this kind disagree, so the first card is no safe guess. */
  isContested: z.boolean().optional(),
  /** The words that no product has, where the matches are for the rest of the term. */
  leftOut: z.string().optional(),
});
export type Section = z.infer<typeof sectionSchema>;
