import { edited, type Moment, type Part } from '@/core/lists/device/edits';
import { liveList } from '@/core/lists/device/read';
import type { DeviceLists } from '@/core/lists/device/saved';
import { indexed, inOrder } from '@/core/lists/merge';
import { asName, cut, idFinder } from '@/core/lists/names';
import { ITEM_FIELDS, type ListItem, MAX_ITEM_NAME, MAX_LIST_ITEMS } from '@/core/lists/schema';
import { clampQuantity } from '@/core/model';

/** Leaves room between neighbours, so that a move nearly always changes one item alone. */
export const POSITION_GAP = 2 ** 20;

/** Lets `change` set and delete a list's items, held in order by id, and records the difference as edits. */
export function changeItems(
  lists: DeviceLists,
  listId: string,
  now: Moment,
  change: (items: Map<string | null, ListItem>) => void,
): DeviceLists {
  const list = liveList(lists, listId);
  if (!list) return lists;
  const before = indexed(list.items);
  const after = new Map(before);
  change(after);

  const removed = new Set(list.edits.flatMap(({ kind, itemId }) => (kind === 'removal' ? itemId : [])));
  const kindsOf = (itemId: string | null): readonly Part['kind'][] => {
    const [was, is] = [before.get(itemId), after.get(itemId)];
    if (!is) return ['removal'];
    // An item that returns before its removal is confirmed is not new: it replaces all of the one on the server.
    if (!was) return removed.has(itemId) ? ITEM_FIELDS : ['addition'];
    return was === is ? [] : ITEM_FIELDS.filter((field) => was[field] !== is[field]);
  };
  const ids = [...new Set([...before.keys(), ...after.keys()])];
  const parts = ids.flatMap((itemId) => kindsOf(itemId).map((kind) => ({ kind, itemId })));
  if (parts.length === 0) return lists;
  return { ...lists, [listId]: edited(list, { items: inOrder(after.values()) }, parts, now) };
}

export function recountItem(
  lists: DeviceLists,
  listId: string,
  itemId: string,
  count: number,
  now: Moment,
): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    const item = items.get(itemId);
    if (item) items.set(itemId, { ...item, quantity: clampQuantity(count) });
  });
}

export function setTicks(
  lists: DeviceLists,
  listId: string,
  itemIds: readonly string[],
  checked: boolean,
  now: Moment,
): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    for (const item of itemIds.flatMap((id) => items.get(id) ?? [])) items.set(item.id, { ...item, checked });
  });
}

/** Corrects free text. With another item's words it becomes one with that item, and what was still wanted adds up. */
export function rewordItem(
  lists: DeviceLists,
  listId: string,
  itemId: string,
  words: string,
  now: Moment,
): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    const item = items.get(itemId);
    const name = cut(asName(words), MAX_ITEM_NAME);
    if (!item || item.sku !== null || !name) return;
    items.delete(itemId);
    const twin = items.get(idFinder(items)({ sku: null, name }));
    if (!twin) items.set(itemId, { ...item, name });
    else if (twin.checked === item.checked)
      items.set(twin.id, { ...twin, quantity: clampQuantity(twin.quantity + item.quantity) });
    else if (twin.checked) items.set(twin.id, { ...twin, quantity: item.quantity, checked: false });
  });
}

export function removeItem(lists: DeviceLists, listId: string, itemId: string, now: Moment): DeviceLists {
  return changeItems(lists, listId, now, (items) => items.delete(itemId));
}

/** Undoes a removal. Does nothing if the item was added again, or the list filled up, in the meantime. */
export function restoreItem(lists: DeviceLists, listId: string, item: ListItem, now: Moment): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    if (!items.has(item.id) && items.size < MAX_LIST_ITEMS) items.set(item.id, item);
  });
}

/** `index` is where the item ends up. */
export function moveItem(lists: DeviceLists, listId: string, itemId: string, index: number, now: Moment): DeviceLists {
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
