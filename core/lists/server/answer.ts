import { editOfKind, editsByItem, indexed } from '@/core/lists/merge';
import {
  type Edit,
  LISTS_PER_CALL,
  type SyncReply,
  type SyncRequest,
  type Update,
  updateSchema,
} from '@/core/lists/schema';
import { acceptUpload, type Arrival } from '@/core/lists/server/accept';
import { uniquelyNamed, withinLimits } from '@/core/lists/server/limits';
import type { ListHead, StoredList } from '@/core/lists/server/stored';

/** One shopper's lists on the server. Each list that a method gives costs a read. */
export interface ListStore {
  /** Of every list, deleted or not, that changed after `revision`. */
  headsAfter(revision: number): Promise<ListHead[]>;
  /** Leaves out what is missing or malformed. */
  read(ids: readonly string[]): Promise<StoredList[]>;
}

export interface Answer extends Omit<SyncReply, 'products' | 'droppedSkus'> {
  writes: StoredList[];
}

/** The server's half of a sync: what to store, and what to tell the phone. */
export async function answerSync(request: SyncRequest, store: ListStore, now: number): Promise<Answer> {
  const { cursor, sentAt } = request;
  const heads = await store.headsAfter(cursor);
  const latest = Math.max(cursor, ...heads.map(({ revision }) => revision));
  const revision = Math.max(now, latest + 1);
  const { accepted, ...outcome } = await acceptAll(request.changed, store, { sentAt, now, revision });

  const [uploads, known, answered] = [indexed(request.changed), indexed(request.known), indexed(accepted)];
  const revisionOnPhone = (id: string): number => (uploads.get(id) ?? known.get(id))?.revision ?? cursor;
  const others = heads.filter((head) => !answered.has(head.id) && head.revision > revisionOnPhone(head.id));
  const stale = others.filter(({ deleted }) => !deleted).map(({ id }) => id);
  // Reads on past malformed lists, which would otherwise fill every call's places.
  const fetched: StoredList[] = [];
  while (stale.length > 0 && fetched.length < LISTS_PER_CALL) {
    fetched.push(...(await store.read(stale.splice(0, LISTS_PER_CALL - fetched.length))));
  }

  const more = stale.length > 0;
  const newest = outcome.writes.length > 0 ? revision : latest;
  return {
    ...outcome,
    lists: [...accepted, ...fetched]
      .filter(({ deleted }) => !deleted)
      .map((list) => updateOf(list, revisionOnPhone(list.id), uploads.get(list.id)?.edits ?? [])),
    deleted: [...accepted, ...others].filter(({ deleted }) => deleted).map(({ id }) => id),
    more,
    cursor: more ? cursor : newest,
  };
}

async function acceptAll(
  uploads: SyncRequest['changed'],
  store: ListStore,
  arrival: Arrival,
): Promise<Pick<Answer, 'writes' | 'missing' | 'refused'> & { accepted: StoredList[] }> {
  const stored = indexed(await store.read(uploads.map(({ id }) => id)));
  const merged = uploads.flatMap((upload) => acceptUpload(stored.get(upload.id), upload, arrival) ?? []);

  // The account's other lists are read only when one of these needs a place or a name among them.
  const needsNeither = ({ id, name, deleted }: StoredList): boolean =>
    deleted || (stored.get(id)?.deleted === false && stored.get(id)?.name === name);
  const heads = merged.every(needsNeither) ? [...stored.values()] : await store.headsAfter(0);
  const live = heads.filter(({ deleted }) => !deleted);
  const { fitting, refused } = withinLimits(merged, live);
  const accepted = uniquelyNamed(fitting, live);
  return {
    accepted,
    refused,
    writes: accepted.filter((list) => list !== stored.get(list.id)),
    missing: uploads.map(({ id }) => id).filter((id) => !merged.some((list) => list.id === id)),
  };
}

/** What a phone at revision `since` lacks. That includes each item that it edited, since its edit may have lost. */
function updateOf(list: StoredList, since: number, edits: readonly Edit[]): Update {
  // A phone that deleted the list has let go of its items.
  if (since < list.trackedSince || editOfKind(edits, 'deletion')) return updateSchema.parse({ ...list, removed: null });
  const changed = [...list.items, ...list.removals].filter(({ revision }) => revision > since);
  const ids = new Set([...changed.map(({ id }) => id), ...editsByItem(edits).keys()]);
  const items = list.items.filter(({ id }) => ids.has(id));
  for (const { id } of items) ids.delete(id);
  return updateSchema.parse({ ...list, items, removed: [...ids] });
}
