import { acceptCopy } from '@/core/lists/accept';
import { indexed } from '@/core/lists/merge';
import { freeName } from '@/core/lists/names';
import { isOverfull } from '@/core/lists/read';
import { listSchema, LISTS_PER_CALL, MAX_LISTS, type SyncReply, type SyncRequest } from '@/core/lists/schema';
import type { ListHead, StoredList } from '@/core/lists/stored';

/** One shopper's lists on the server. */
export interface ListStore {
  /** Of every list that is not deleted. */
  heads: readonly ListHead[];
  /** Leaves out what is missing or malformed. */
  read(ids: readonly string[]): Promise<StoredList[]>;
}

export interface Answer extends Pick<SyncReply, 'lists' | 'deleted' | 'refused' | 'more'> {
  writes: StoredList[];
}

/** The server's half of a sync: what to store, and what to tell the phone. */
export async function answerSync(request: SyncRequest, store: ListStore, now: number): Promise<Answer> {
  const { changed, known, sentAt } = request;
  const stored = indexed(await store.read(changed.map(({ id }) => id)));
  const merged = changed.map((copy) => acceptCopy(stored.get(copy.id), copy, { sentAt, now }));
  const { fitting, refused } = withinLimits(merged, store.heads);
  const accepted = uniquelyNamed(fitting, store.heads);

  const answered = indexed(accepted);
  const heads = indexed(store.heads);
  const onPhone = indexed(known);
  const absent = await store.read(known.map(({ id }) => id).filter((id) => !heads.has(id) && !answered.has(id)));
  const stale = store.heads
    .filter(({ id, revision }) => !answered.has(id) && onPhone.get(id)?.revision !== revision)
    .map(({ id }) => id);
  // Reads on past malformed lists, which would otherwise fill every call's places.
  const fetched: StoredList[] = [];
  while (stale.length > 0 && fetched.length < LISTS_PER_CALL) {
    fetched.push(...(await store.read(stale.splice(0, LISTS_PER_CALL - fetched.length))));
  }

  const told = [...accepted, ...absent, ...fetched];
  return {
    writes: accepted.filter((list) => list !== stored.get(list.id)),
    lists: told.filter(({ deleted }) => !deleted).map((list) => listSchema.parse(list)),
    deleted: told.filter(({ deleted }) => deleted).map(({ id }) => id),
    refused,
    more: stale.length > 0,
  };
}

function withinLimits(
  lists: readonly StoredList[],
  heads: readonly ListHead[],
): { fitting: StoredList[]; refused: SyncReply['refused'] } {
  const fitting = lists.filter(({ deleted }) => deleted);
  const refused: SyncReply['refused'] = [];
  const live = new Set(heads.map(({ id }) => id));
  for (const { id } of fitting) live.delete(id);
  for (const list of lists.filter(({ deleted }) => !deleted)) {
    if (isOverfull(list)) refused.push({ id: list.id, reason: 'too-many-items' });
    else if (!live.has(list.id) && live.size >= MAX_LISTS) refused.push({ id: list.id, reason: 'too-many-lists' });
    else {
      live.add(list.id);
      fitting.push(list);
    }
  }
  return { fitting, refused };
}

/** The list that had a name first keeps it. Names given up in this call are free, so two lists can swap theirs. */
function uniquelyNamed(lists: readonly StoredList[], heads: readonly ListHead[]): StoredList[] {
  const names = new Map(heads.map(({ id, name }) => [id, name]));
  for (const { id, name, deleted } of lists) if (deleted || names.get(id) !== name) names.delete(id);
  return lists.map((list) => {
    if (list.deleted || names.has(list.id)) return list;
    const name = freeName(list.name, [...names.values()]);
    names.set(list.id, name);
    return { ...list, name };
  });
}
