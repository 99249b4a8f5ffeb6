import { z } from 'zod';
import { idSchema, productSchema, quantitySchema, skuSchema } from '@/core/model';

export const MAX_LISTS = 100;
export const MAX_LIST_ITEMS = 500;
export const MAX_LIST_NAME = 40;
export const MAX_ITEM_NAME = 200;
export const MAX_ITEM_ID = 80;
/** How many removals a list remembers. They count against no other limit. */
export const MAX_REMOVALS = 500;
/** How many changed lists one call sends, and how many more it fetches. */
export const LISTS_PER_CALL = 5;
/** Room for every part of every item, and for the removals. */
const MAX_EDITS = 10 * MAX_LIST_ITEMS;

/** Half of an emoji. Firestore refuses a text that holds one. */
export const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const wellFormed = (text: string): string => text.replace(LONE_SURROGATES, '\ufffd');

const textSchema = (most: number): z.ZodString =>
  z
    .string()
    .overwrite(wellFormed)
    .regex(new RegExp(`^.{1,${most}}$`, 'su'));

/** Milliseconds since 1970. */
export const timeSchema = z.int();

/** `name` is the free text when there is no `sku`, and otherwise the product's last known name. */
export const listItemSchema = z.object({
  id: textSchema(MAX_ITEM_ID),
  sku: skuSchema.overwrite(wellFormed).nullable(),
  name: textSchema(MAX_ITEM_NAME),
  quantity: quantitySchema,
  checked: z.boolean(),
  position: z.int(),
});
export type ListItem = z.infer<typeof listItemSchema>;

/** So many of a product, or of free text. */
export type ItemUnits = Pick<ListItem, 'sku' | 'name' | 'quantity'>;

/** The parts of an item that merge apart from each other. */
export const ITEM_FIELDS = ['name', 'quantity', 'checked', 'position'] as const;
export type ItemField = (typeof ITEM_FIELDS)[number];

/**
 * `revision` is the server's time of its last change to the list, and 0 for a list that the server does not hold.
 * Each is later than every revision before it in the whole account.
 */
export const listSchema = z.object({
  id: idSchema,
  name: textSchema(MAX_LIST_NAME).regex(/\S/),
  createdAt: timeSchema,
  revision: timeSchema,
  items: z.array(listItemSchema).max(MAX_LIST_ITEMS),
});
export type List = z.infer<typeof listSchema>;

/** Says which part of a list a phone changed, and when. The new value is in the phone's copy of the list. */
export const editSchema = z.object({
  kind: z.enum(['rename', 'deletion', 'addition', 'removal', ...ITEM_FIELDS]),
  /** Null for the list's rename or deletion. */
  itemId: listItemSchema.shape.id.nullable(),
  /** By the phone's clock, however wrong. */
  at: timeSchema,
  /** The revision that the shopper was looking at. */
  after: timeSchema,
  /** New at each launch of the app. A stored id would be shared by a phone and its copy. */
  launchId: idSchema,
  /** Rises with each edit of a launch, whatever the clock does. */
  serial: z.int(),
});
export type Edit = z.infer<typeof editSchema>;

/** A list's unconfirmed edits. `items` has only those that they name, or all for a list at revision 0. */
const uploadSchema = listSchema.extend({ edits: z.array(editSchema).max(MAX_EDITS) });
export type Upload = z.infer<typeof uploadSchema>;

/** Brings a phone's list up to date. `items` has only those that changed, or all when `removed` is null. */
export const updateSchema = listSchema.extend({ removed: z.array(listItemSchema.shape.id).nullable() });
export type Update = z.infer<typeof updateSchema>;

export const listRefusalSchema = z.enum(['too-many-lists', 'too-many-items']);
export type ListRefusal = z.infer<typeof listRefusalSchema>;

export const syncRequestSchema = z.object({
  sentAt: timeSchema,
  /** The phone has heard of every change up to this revision. */
  cursor: timeSchema.min(0),
  /** The lists that it holds at a later revision than that. Roomy, since some may have been deleted elsewhere. */
  known: z.array(listSchema.pick({ id: true, revision: true })).max(10 * MAX_LISTS),
  changed: z
    .array(uploadSchema)
    .max(LISTS_PER_CALL)
    .refine((uploads) => new Set(uploads.map(({ id }) => id)).size === uploads.length),
  /** The products to look up. */
  skus: z.array(skuSchema).max(MAX_LIST_ITEMS),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  lists: z.array(updateSchema),
  deleted: z.array(idSchema),
  /** Lists whose items the server does not hold. The phone sends them again, whole. */
  missing: z.array(idSchema),
  refused: z.array(z.object({ id: idSchema, reason: listRefusalSchema })),
  /** The server has further lists for this phone. */
  more: z.boolean(),
  /** For the next request. */
  cursor: timeSchema,
  products: z.array(productSchema),
  droppedSkus: z.array(skuSchema),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
