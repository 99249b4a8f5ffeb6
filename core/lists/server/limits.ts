import { freeName } from '@/core/lists/names';
import { MAX_LIST_ITEMS, MAX_LISTS, type SyncReply } from '@/core/lists/schema';
import type { ListHead, StoredList } from '@/core/lists/server/stored';

/** `heads` are the account's lists before this call, less the deleted ones. */
export function withinLimits(
  lists: readonly StoredList[],
  heads: readonly ListHead[],
): { fitting: StoredList[]; refused: SyncReply['refused'] } {
  const fitting = lists.filter(({ deleted }) => deleted);
  const refused: SyncReply['refused'] = [];
  const live = new Set(heads.map(({ id }) => id));
  for (const { id } of fitting) live.delete(id);
  for (const list of lists.filter(({ deleted }) => !deleted)) {
    if (list.items.length > MAX_LIST_ITEMS) refused.push({ id: list.id, reason: 'too-many-items' });
    else if (!live.has(list.id) && live.size >= MAX_LISTS) refused.push({ id: list.id, reason: 'too-many-lists' });
    else {
      live.add(list.id);
      fitting.push(list);
    }
  }
  return { fitting, refused };
}

/** The list that had a name first keeps it. Names given up in this call are free, so two lists can swap theirs. */
export function uniquelyNamed(lists: readonly StoredList[], heads: readonly ListHead[]): StoredList[] {
  const names = new Map(heads.map(({ id, name }) => [id, name]));
  for (const { id, name, deleted } of lists) if (deleted || names.get(id) !== name) names.delete(id);
  return lists.map((list) => {
    if (list.deleted || names.has(list.id)) return list;
    const name = freeName(list.name, [...names.values()]);
    names.set(list.id, name);
    return { ...list, name };
  });
}
