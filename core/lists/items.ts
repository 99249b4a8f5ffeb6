import { edited, type Part } from '@/core/lists/edits';
import { indexed, inOrder } from '@/core/lists/merge';
import { liveList } from '@/core/lists/read';
import { type DeviceLists, type ListItem, MAX_LIST_ITEMS } from '@/core/lists/schema';
import { clampQuantity } from '@/core/model';

/** Leaves room between neighbours, so that a move nearly always changes one item alone. */
export const POSITION_GAP = 2 ** 20;

/** Lets `change` set and delete a list's items, held in order by id, and records the difference as edits. */
export function changeItems(
  lists: DeviceLists,
  listId: string,
  now: number,
  change: (items: Map<string | null, ListItem>) => void,
): DeviceLists {
  const list = liveList(lists, listId);
  if (!list) return lists;
  const before = indexed(list.items);
  const after = new Map(before);
  change(after);

  const parts: Part[] = [];
  for (const itemId of new Set([...before.keys(), ...after.keys()])) {
    const [was, is] = [before.get(itemId), after.get(itemId)];
    if (was?.quantity !== is?.quantity || was?.checked !== is?.checked) parts.push({ kind: 'item', itemId });
    if (!is) continue;
    // An item that returns before its removal is confirmed would otherwise jump to its old place on the server.
    const moved = was ? was.position !== is.position : list.edits.some((edit) => edit.itemId === itemId);
    if (moved) parts.push({ kind: 'move', itemId });
  }
  if (parts.length === 0) return lists;
  return { ...lists, [listId]: edited(list, { items: inOrder(after.values()) }, parts, now) };
}

/** Ticks, unticks or recounts an item. */
export function amendItem(
  lists: DeviceLists,
  listId: string,
  itemId: string,
  changes: Partial<Pick<ListItem, 'checked' | 'quantity'>>,
  now: number,
): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    const item = items.get(itemId);
    if (item) items.set(itemId, { ...item, ...changes, quantity: clampQuantity(changes.quantity ?? item.quantity) });
  });
}

export function removeItem(lists: DeviceLists, listId: string, itemId: string, now: number): DeviceLists {
  return changeItems(lists, listId, now, (items) => items.delete(itemId));
}

/** Undoes a removal. Does nothing if the item was added again, or the list filled up, in the meantime. */
export function restoreItem(lists: DeviceLists, listId: string, item: ListItem, now: number): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    if (!items.has(item.id) && items.size < MAX_LIST_ITEMS) items.set(item.id, item);
  });
}

/** `index` is where the item ends up. */
export function moveItem(lists: DeviceLists, listId: string, itemId: string, index: number, now: number): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    const item = items.get(itemId);
    const order = [...items.values()];
    const target = Math.max(0, Math.min(index, order.length - 1));
    if (!item || order[target] === item) return;
    const others = order.filter((other) => other !== item);
    for (const moved of placed(item, others[target - 1], others.slice(target))) items.set(moved.id, moved);
  });
}

/** `item` positioned after `previous`, along with as few of the `following` as must shift to make room. */
function placed(item: ListItem, previous: ListItem | undefined, following: readonly ListItem[]): ListItem[] {
  if (!previous) return [{ ...item, position: (following[0]?.position ?? 0) - POSITION_GAP }];
  const run = [item];
  const spread = (step: number): ListItem[] =>
    run.map((each, index) => ({ ...each, position: previous.position + step * (index + 1) }));
  for (const next of following) {
    const step = Math.floor((next.position - previous.position) / (run.length + 1));
    if (step > 0) return spread(step);
    run.push(next);
  }
  return spread(POSITION_GAP);
}
