import { edited, type Moment, type Part } from '@/core/lists/device/edits';
import { liveList, liveLists, nameProblem } from '@/core/lists/device/read';
import type { DeviceList, DeviceLists } from '@/core/lists/device/saved';
import { asName, freeName } from '@/core/lists/names';
import { type List, MAX_LISTS } from '@/core/lists/schema';

const RENAME: Part = { kind: 'rename', itemId: null };

function checkedName(name: string, lists: DeviceLists, listId: string): string {
  const problem = nameProblem(name, lists, listId);
  if (problem) throw new RangeError(`The list's name is ${problem}`);
  return asName(name);
}

/** A list as if all of it had just been written. */
function written({ id, name, createdAt, items }: Omit<List, 'revision'>, now: Moment): DeviceList {
  const list = { id, name, createdAt, revision: 0, items, edits: [], refusal: null, isDeletedElsewhere: false };
  return edited(list, {}, [RENAME, ...items.map((item): Part => ({ kind: 'addition', itemId: item.id }))], now);
}

/** Throws if the name has a `nameProblem`, or if there are `MAX_LISTS` already. */
export function createList(lists: DeviceLists, listId: string, name: string, now: Moment): DeviceLists {
  if (liveLists(lists).length >= MAX_LISTS) throw new RangeError(`There are ${MAX_LISTS} lists already`);
  const list = { id: listId, name: checkedName(name, lists, listId), createdAt: now.at, items: [] };
  return { ...lists, [listId]: written(list, now) };
}

/** Throws if the name has a `nameProblem`. */
export function renameList(lists: DeviceLists, listId: string, name: string, now: Moment): DeviceLists {
  const list = liveList(lists, listId);
  if (!list || list.name === asName(name)) return lists;
  return { ...lists, [listId]: edited(list, { name: checkedName(name, lists, listId) }, [RENAME], now) };
}

export function deleteList(lists: DeviceLists, listId: string, now: Moment): DeviceLists {
  const list = liveList(lists, listId);
  if (!list) return lists;
  const deleted = edited({ ...list, edits: [] }, { items: [] }, [{ kind: 'deletion', itemId: null }], now);
  return { ...lists, [listId]: deleted };
}

/** Takes in a list that the account does not hold: another owner's, or one that was deleted elsewhere. */
export function adoptList(lists: DeviceLists, list: List, now: Moment): DeviceLists {
  const names = liveLists(lists).flatMap(({ id, name }) => (id === list.id ? [] : name));
  return { ...lists, [list.id]: written({ ...list, name: freeName(list.name, names) }, now) };
}

export function forgetDeletedElsewhere(lists: DeviceLists): DeviceLists {
  const kept = Object.entries(lists).filter(([, list]) => !list.isDeletedElsewhere);
  return kept.length === Object.keys(lists).length ? lists : Object.fromEntries(kept);
}
