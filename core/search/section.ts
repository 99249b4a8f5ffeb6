import { z } from 'zod';
import { termSchema } from '../command/term';
import { productSchema } from '../model';

/** `bought` is how many of the shopper's orders held the product. */
const matchSchema = z.object({ product: productSchema, score: z.number(), bought: z.int() });
export type Match = z.infer<typeof matchSchema>;

/** A term, as the catalogue settled its reading, and its best matches in order. */
export const sectionSchema = z.object({ term: termSchema, matches: z.array(matchSchema) });
export type Section = z.infer<typeof sectionSchema>;
