import { z } from 'zod';
import { ITEM_FIELDS, listItemSchema, listSchema, MAX_LIST_ITEMS, MAX_REMOVALS, timeSchema } from '@/core/lists/schema';
import { idSchema } from '@/core/model';

/** How many launches of the app a list remembers. */
export const MAX_WATERMARKS = 50;

/** The last edit taken from one launch. */
const watermarkSchema = z.object({ launchId: idSchema, serial: z.int(), stamp: timeSchema });
export type Watermark = z.infer<typeof watermarkSchema>;

// A stamp says when the shopper made an edit, and decides which edit wins. A revision says when the server took it,
// and decides which phones have yet to hear of it. Both are by the server's clock.
const storedItemSchema = listItemSchema.extend({
  stamps: z.record(z.enum(ITEM_FIELDS), timeSchema),
  revision: timeSchema,
});
export type StoredItem = z.infer<typeof storedItemSchema>;

const removalSchema = z.object({ id: listItemSchema.shape.id, updatedAt: timeSchema, revision: timeSchema });

/** A list as the server keeps it. */
export const storedListSchema = listSchema.extend({
  format: z.literal(2),
  deleted: z.boolean(),
  /** When the list was last named, or deleted. */
  updatedAt: timeSchema,
  /** What changed before this revision is no longer known, so a phone with an older one gets the whole list. */
  trackedSince: timeSchema,
  items: z.array(storedItemSchema).max(MAX_LIST_ITEMS),
  /** Latest first. */
  removals: z.array(removalSchema).max(MAX_REMOVALS),
  /** Latest first. */
  watermarks: z.array(watermarkSchema).max(MAX_WATERMARKS),
});
export type StoredList = z.infer<typeof storedListSchema>;

/** Format 1 had one stamp for all of an item but its position, and no revision but the list's. */
const fromFormat1 = storedListSchema
  .omit({ trackedSince: true, watermarks: true })
  .extend({
    format: z.literal(1),
    items: z.array(listItemSchema.extend({ updatedAt: timeSchema, movedAt: timeSchema })).max(MAX_LIST_ITEMS),
    removals: z.array(removalSchema.omit({ revision: true })),
    receipts: z.array(z.object({ copyId: idSchema, serial: z.int(), revision: timeSchema })),
  })
  .transform(({ items, removals, receipts, ...list }): StoredList => ({
    ...list,
    format: 2,
    trackedSince: list.revision,
    items: items.map(({ updatedAt, movedAt, ...item }) => ({
      ...item,
      stamps: { name: updatedAt, quantity: updatedAt, checked: updatedAt, position: movedAt },
      revision: list.revision,
    })),
    removals: removals.map((removal) => ({ ...removal, revision: list.revision })),
    watermarks: receipts.map(({ copyId, serial, revision }) => ({ launchId: copyId, serial, stamp: revision })),
  }));

/** Opens a document of any format. It is stored in the present one at its next change. */
export const listDocumentSchema = z.discriminatedUnion('format', [storedListSchema, fromFormat1]);

/** All that a sync needs to know of a list that does not travel. */
export const listHeadSchema = storedListSchema.pick({ id: true, name: true, revision: true, deleted: true });
export type ListHead = z.infer<typeof listHeadSchema>;
