import { z } from 'zod';
import { listItemSchema, listSchema, MAX_LIST_ITEMS, MAX_REMOVALS, timeSchema } from '@/core/lists/schema';
import { idSchema } from '@/core/model';

/** How many phones' last calls a list remembers. */
export const MAX_RECEIPTS = 50;

/** The last edit taken from one phone's copy, and the revision that it made. */
const receiptSchema = z.object({ copyId: idSchema, serial: z.int(), revision: timeSchema });

/** A list as the server keeps it. Its stamps are by the server's clock, and none is later than `revision`. */
export const storedListSchema = listSchema.extend({
  format: z.literal(1),
  deleted: z.boolean(),
  /** When the list was last named, or deleted. */
  updatedAt: timeSchema,
  items: z.array(listItemSchema.extend({ updatedAt: timeSchema, movedAt: timeSchema })).max(MAX_LIST_ITEMS),
  /** Latest first. */
  removals: z.array(z.object({ id: listItemSchema.shape.id, updatedAt: timeSchema })).max(MAX_REMOVALS),
  /** Latest first. */
  receipts: z.array(receiptSchema).max(MAX_RECEIPTS),
});
export type StoredList = z.infer<typeof storedListSchema>;

/** All that a sync needs to know of a list that does not travel. */
export const listHeadSchema = listSchema.pick({ id: true, name: true, revision: true });
export type ListHead = z.infer<typeof listHeadSchema>;
