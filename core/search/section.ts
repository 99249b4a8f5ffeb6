import { z } from 'zod';
import { termSchema } from '../command/term';
import { productSchema } from '../model';

/** From this score up, a match may be added without a tap on its card. */
export const STRONG_SCORE = 0.9;

const matchSchema = z.object({
  product: productSchema,
  score: z.number(),
  /** How many of the shopper's orders held the product. */
  bought: z.int(),
  /** Fresh food packed by weight, so that nobody knows how many pieces one unit holds. */
  byWeight: z.boolean().optional(),
});
export type Match = z.infer<typeof matchSchema>;

/** A term, as the catalogue settled its reading, and its best matches in order. */
export const sectionSchema = z.object({ term: termSchema, matches: z.array(matchSchema) });
export type Section = z.infer<typeof sectionSchema>;
