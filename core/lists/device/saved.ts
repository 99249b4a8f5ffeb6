import { z } from 'zod';
import { indexed } from '@/core/lists/merge';
import {
  type Edit,
  editSchema,
  type ListItem,
  listItemSchema,
  listRefusalSchema,
  listSchema,
} from '@/core/lists/schema';
import { idSchema } from '@/core/model';

/** Checks one field of each value. Checking them all takes longer than everything else that a launch reads. */
const roughArray = <Value>(field: keyof Value): z.ZodType<Value[]> =>
  z.custom<Value[]>((values) => Array.isArray(values) && values.every((value) => typeof value?.[field] === 'string'));

/** A list as a phone keeps it: the server's last version, with the unconfirmed `edits` made to it. */
export const deviceListSchema = listSchema.extend({
  /** In order. Past the limit when two phones' additions meet, until the shopper removes some. */
  items: roughArray<ListItem>('name'),
  edits: roughArray<Edit>('kind'),
  refusal: listRefusalSchema.nullable(),
  /** Another phone deleted it. It stays, hidden, until the shopper has been told. */
  isDeletedElsewhere: z.boolean(),
});
export type DeviceList = z.infer<typeof deviceListSchema>;
export type DeviceLists = Record<string, DeviceList>;

const format1EditSchema = editSchema
  .omit({ launchId: true })
  .extend({ kind: z.enum(['name', 'deletion', 'item', 'move']), isNew: z.boolean() });

const format1Schema = deviceListSchema
  .omit({ isDeletedElsewhere: true })
  .extend({ items: z.array(listItemSchema), edits: z.array(format1EditSchema), copyId: idSchema });

/** Format 1 had one edit for all of an item but its position, and numbered a list's edits under its `copyId`. */
export function deviceListFromFormat1(data: unknown): DeviceList {
  const { copyId, ...list } = format1Schema.parse(data);
  const items = indexed(list.items);
  const kindsOf = ({ kind, itemId, isNew }: z.infer<typeof format1EditSchema>): Edit['kind'][] => {
    if (kind !== 'item') return [({ name: 'rename', deletion: 'deletion', move: 'position' } as const)[kind]];
    if (items.has(itemId)) return isNew ? ['addition'] : ['quantity', 'checked'];
    return isNew ? [] : ['removal'];
  };
  const edits = list.edits.flatMap((edit) =>
    kindsOf(edit).map((kind) => editSchema.parse({ ...edit, kind, launchId: copyId })),
  );
  return { ...list, edits, isDeletedElsewhere: false };
}
