import type { Edit, List, ListItem } from '@/core/lists/schema';
import { compareText } from '@/core/text';

export function inOrder(items: Iterable<ListItem>): ListItem[] {
  return Array.from(items).sort(
    (first, second) => first.position - second.position || compareText(first.id, second.id),
  );
}

/** Null finds nothing, so the `itemId` of any edit can be looked up. */
export function indexed<Value extends { id: string }>(values: readonly Value[]): Map<string | null, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

/**
 * Takes from `copy` the parts that `edits` name, and all else from `base`. The server passes the edits that are later
 * than what it holds. A phone passes those that the server has yet to confirm.
 */
export function merge(base: List, copy: List, edits: readonly Edit[]): Pick<List, 'name' | 'items'> {
  const items = indexed(base.items);
  const copied = indexed(copy.items);
  for (const { kind, itemId } of edits) {
    const held = items.get(itemId);
    const edited = copied.get(itemId);
    if (kind === 'move' && held && edited) items.set(itemId, { ...held, position: edited.position });
    if (kind === 'item' && edited) items.set(itemId, { ...edited, position: (held ?? edited).position });
    if (kind === 'item' && !edited) items.delete(itemId);
  }
  return { name: edits.some(({ kind }) => kind === 'name') ? copy.name : base.name, items: inOrder(items.values()) };
}
