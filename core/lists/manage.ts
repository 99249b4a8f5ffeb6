import { edited, type Part } from '@/core/lists/edits';
import { tidy } from '@/core/lists/names';
import { liveList, liveLists, nameProblem } from '@/core/lists/read';
import { type DeviceList, type DeviceLists, MAX_LISTS } from '@/core/lists/schema';

function named(lists: DeviceLists, list: DeviceList, name: string, now: number): DeviceLists {
  const problem = nameProblem(name, lists, list.id);
  if (problem) throw new RangeError(`The list's name is ${problem}`);
  return { ...lists, [list.id]: edited(list, { name: tidy(name) }, [{ kind: 'name', itemId: null }], now) };
}

/** Throws if the name has a `nameProblem`, or if there are `MAX_LISTS` already. */
export function createList(lists: DeviceLists, listId: string, name: string, now: number): DeviceLists {
  if (liveLists(lists).length >= MAX_LISTS) throw new RangeError(`There are ${MAX_LISTS} lists already`);
  const list: DeviceList = {
    format: 1,
    id: listId,
    name,
    createdAt: now,
    revision: 0,
    items: [],
    copyId: listId,
    edits: [],
    lastSerial: 0,
    refusal: null,
  };
  return named(lists, list, name, now);
}

/** Throws if the name has a `nameProblem`. */
export function renameList(lists: DeviceLists, listId: string, name: string, now: number): DeviceLists {
  const list = liveList(lists, listId);
  return list && list.name !== tidy(name) ? named(lists, list, name, now) : lists;
}

export function deleteList(lists: DeviceLists, listId: string, now: number): DeviceLists {
  const list = liveList(lists, listId);
  if (!list) return lists;
  const deleted = edited({ ...list, edits: [] }, { items: [] }, [{ kind: 'deletion', itemId: null }], now);
  return { ...lists, [listId]: deleted };
}

/** `lists` with another owner's among them, each as if it had just been written. */
export function adoptLists(lists: DeviceLists, others: DeviceLists, now: number): DeviceLists {
  const adopted = liveLists(others).map((list) => {
    const parts: Part[] = [{ kind: 'name', itemId: null }];
    for (const { id } of list.items) parts.push({ kind: 'item', itemId: id });
    return [list.id, edited({ ...list, revision: 0, items: [], edits: [] }, { items: list.items }, parts, now)];
  });
  return { ...lists, ...Object.fromEntries(adopted) };
}
