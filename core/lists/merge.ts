import { type Edit, ITEM_FIELDS, type ItemField, type ListItem } from '@/core/lists/schema';
import { groupBy } from '@/core/search/collections';
import { compareText } from '@/core/text';

export function inOrder<Item extends ListItem>(items: Iterable<Item>): Item[] {
  return Array.from(items).sort(
    (first, second) => first.position - second.position || compareText(first.id, second.id),
  );
}

/** Null finds nothing, so the `itemId` of any edit can be looked up. */
export function indexed<Value extends { id: string }>(values: readonly Value[]): Map<string | null, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

export function editOfKind<Each extends Edit>(edits: readonly Each[], kind: Edit['kind']): Each | undefined {
  return edits.find((edit) => edit.kind === kind);
}

export function editsByItem<Each extends Edit>(edits: readonly Each[]): Map<string, Each[]> {
  const ofItems = edits.filter((edit): edit is Each & { itemId: string } => edit.itemId !== null);
  return groupBy(ofItems, ({ itemId }) => itemId);
}

/** The fields that an edit sets. An item that is added a second time stays where it is. */
export function fieldsOf({ kind }: Edit): ItemField[] {
  return ITEM_FIELDS.filter((field) => field === kind || (kind === 'addition' && field !== 'position'));
}

/** Whether an edit shows that its item is still wanted. A move does not, since it may only make room for another. */
export function isUse(edit: Edit): boolean {
  return fieldsOf(edit).some((field) => field !== 'position');
}

/**
 * `held` with these fields of a phone's `edited` item. A phone that added the item did not know of `held`, so the
 * larger quantity stands.
 */
export function mergeItem(held: ListItem, edited: ListItem, fields: readonly ItemField[], wasAdded: boolean): ListItem {
  const merged = { ...held, ...Object.fromEntries(fields.map((field) => [field, edited[field]])) };
  return wasAdded ? { ...merged, quantity: Math.max(held.quantity, edited.quantity) } : merged;
}
