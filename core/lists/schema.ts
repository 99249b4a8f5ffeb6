import { z } from 'zod';
import { MAX_TERM_LENGTH } from '@/core/command/term';
import { idSchema, productSchema, quantitySchema, skuSchema } from '@/core/model';

export const MAX_LISTS = 100;
export const MAX_LIST_ITEMS = 500;
export const MAX_LIST_NAME = 40;
export const MAX_ITEM_NAME = MAX_TERM_LENGTH;
export const MAX_ITEM_ID = 80;
/** How many removals a list remembers. They count against no other limit. */
export const MAX_REMOVALS = 500;
/** How many changed lists one call sends, and how many more it fetches. */
export const LISTS_PER_CALL = 5;
/** The name, two edits for each item on the phone or on the server, and those of items that are on neither. */
const MAX_EDITS = 1 + 4 * MAX_LIST_ITEMS + MAX_REMOVALS;

const textSchema = (most: number): z.ZodString => z.string().regex(new RegExp(`^.{1,${most}}$`, 'u'));
/** Milliseconds since 1970. */
export const timeSchema = z.int();

/** `name` is the free text when there is no `sku`, and otherwise the product's last known name. */
export const listItemSchema = z.object({
  id: textSchema(MAX_ITEM_ID),
  sku: skuSchema.nullable(),
  name: textSchema(MAX_ITEM_NAME),
  quantity: quantitySchema,
  checked: z.boolean(),
  position: z.int(),
});
export type ListItem = z.infer<typeof listItemSchema>;

/** `revision` is the server's time of its last change to the list, and 0 for a list that it has not confirmed. */
export const listSchema = z.object({
  id: idSchema,
  name: textSchema(MAX_LIST_NAME).regex(/\S/),
  createdAt: timeSchema,
  revision: timeSchema,
  items: z.array(listItemSchema).max(MAX_LIST_ITEMS),
});
export type List = z.infer<typeof listSchema>;

/** Says which part of a list a phone changed, and when. The new value is in the phone's copy of the list. */
const editSchema = z.object({
  kind: z.enum(['name', 'deletion', 'item', 'move']),
  itemId: listItemSchema.shape.id.nullable(),
  /** The item was not in the last version that the phone received. */
  isNew: z.boolean(),
  /** By the phone's clock, however wrong. */
  at: timeSchema,
  /** The revision that the shopper was looking at. */
  after: timeSchema,
  /** Rises with each edit of this copy, whatever its clock does. */
  serial: z.int(),
});
export type Edit = z.infer<typeof editSchema>;

/** One phone's copy of a list, with the edits that the server has yet to confirm. */
const copySchema = listSchema.extend({ copyId: idSchema, edits: z.array(editSchema).max(MAX_EDITS) });
export type Copy = z.infer<typeof copySchema>;

const listRefusalSchema = z.enum(['too-many-lists', 'too-many-items']);
export type ListRefusal = z.infer<typeof listRefusalSchema>;

export const deviceListSchema = copySchema.extend({
  format: z.literal(1),
  /** In order. Past the limit when two phones' additions meet, until the shopper removes some. */
  items: z.array(listItemSchema),
  lastSerial: z.int(),
  refusal: listRefusalSchema.nullable(),
});
export type DeviceList = z.infer<typeof deviceListSchema>;
export type DeviceLists = Record<string, DeviceList>;

export const syncRequestSchema = z.object({
  sentAt: timeSchema,
  changed: z
    .array(copySchema)
    .max(LISTS_PER_CALL)
    .refine((copies) => new Set(copies.map(({ id }) => id)).size === copies.length),
  /** Roomy, since a phone also holds lists that were deleted elsewhere. */
  known: z.array(listSchema.pick({ id: true, revision: true })).max(10 * MAX_LISTS),
  /** Products wanted besides those of the lists in the reply. */
  skus: z.array(skuSchema).max(MAX_LIST_ITEMS),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  lists: z.array(listSchema),
  deleted: z.array(idSchema),
  refused: z.array(z.object({ id: idSchema, reason: listRefusalSchema })),
  /** The server has further lists for this phone. */
  more: z.boolean(),
  /** Names this phone's copies of the lists that are new to it. */
  copyId: idSchema,
  products: z.array(productSchema),
  droppedSkus: z.array(skuSchema),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
