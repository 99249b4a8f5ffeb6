import { type Part, partKey } from '@/core/lists/edits';
import { indexed, merge } from '@/core/lists/merge';
import { type Copy, type Edit, MAX_REMOVALS } from '@/core/lists/schema';
import { MAX_RECEIPTS, type StoredList } from '@/core/lists/stored';

/** One moment, by the phone's clock and by the server's. */
export interface Clocks {
  sentAt: number;
  now: number;
}

type StampedEdit = Edit & { stamp: number };

/** The stored list after a phone's edits, each of which counts only if it is later than the part that it changes. */
export function acceptCopy(stored: StoredList | undefined, copy: Copy, clocks: Clocks): StoredList {
  const held = stored ?? filledFrom(copy, { updatedAt: 0, revision: 0, removals: [], receipts: [] });
  const receipt = held.receipts.find(({ copyId }) => copyId === copy.copyId) ?? { serial: 0, revision: 0 };
  // Edits sent again after a lost reply were weighed the first time, and get no newer stamp.
  const unseen = copy.edits.filter(({ serial }) => serial > receipt.serial);
  if (stored && unseen.length === 0) return stored;

  // An item that came and went on the phone alone must not take with it the same item, added on another phone.
  const kept = indexed(copy.items);
  const missedReply = receipt.revision > copy.revision;
  const edits = unseen
    .filter(({ isNew, itemId }) => !isNew || kept.has(itemId) || missedReply)
    .map((edit) => {
      // An edit is later than the version that it changed, and than this phone's earlier edits.
      const version = Math.max(Math.min(edit.after, held.revision), receipt.revision);
      return { ...edit, stamp: Math.max(serverTime(edit.at, clocks), version + 1) };
    });

  const revision = Math.max(clocks.now, held.revision + 1);
  const serial = Math.max(receipt.serial, ...unseen.map((edit) => edit.serial));
  const receipts = [{ copyId: copy.copyId, serial, revision }, ...held.receipts.filter((other) => other !== receipt)];
  return { ...settled(held, copy, edits), revision, receipts: receipts.slice(0, MAX_RECEIPTS) };
}

/** Trusts a phone's clock only for how long ago something happened, and never for a time to come. */
function serverTime(at: number, { sentAt, now }: Clocks): number {
  return now - Math.max(0, sentAt - at);
}

/** The phone's copy stands in for a list that the server does not hold, less the items known to be removed. */
function filledFrom(
  { id, name, createdAt, items }: Copy,
  past: Pick<StoredList, 'updatedAt' | 'revision' | 'removals' | 'receipts'>,
): StoredList {
  const removed = indexed(past.removals);
  const unstamped = items
    .filter((item) => !removed.has(item.id))
    .map((item) => ({ ...item, updatedAt: 0, movedAt: 0 }));
  return { ...past, format: 1, id, name, createdAt, deleted: false, items: unstamped };
}

/** A list's deletion stands unless the list was renamed, added to or ticked later. */
function settled(held: StoredList, copy: Copy, edits: readonly StampedEdit[]): StoredList {
  const deletion = edits.find(({ kind }) => kind === 'deletion');
  if (deletion) {
    const usedLater = [held, ...held.items].some(({ updatedAt }) => updatedAt > deletion.stamp);
    return usedLater ? held : { ...held, deleted: true, updatedAt: deletion.stamp, items: [] };
  }
  if (!held.deleted) return withLatest(held, copy, edits);

  const kept = indexed(copy.items);
  const uses = edits.filter(({ kind, itemId }) => kind === 'name' || (kind === 'item' && kept.has(itemId)));
  return uses.some(({ stamp }) => stamp > held.updatedAt) ? withLatest(filledFrom(copy, held), copy, edits) : held;
}

function withLatest(held: StoredList, copy: Copy, edits: readonly StampedEdit[]): StoredList {
  const items = indexed(held.items);
  const removals = indexed(held.removals);
  const heldStamp = ({ kind, itemId }: Part): number | undefined => {
    if (kind === 'item') return (items.get(itemId) ?? removals.get(itemId))?.updatedAt;
    return kind === 'move' ? items.get(itemId)?.movedAt : held.updatedAt;
  };
  // An item that the phone received, and of which no trace is left, went no later than the oldest removal remembered.
  const forgottenAt = held.removals[MAX_REMOVALS - 1]?.updatedAt ?? 0;
  const winners = edits.filter((edit) => edit.stamp > (heldStamp(edit) ?? (edit.isNew ? 0 : forgottenAt)));

  const won = new Map(winners.map((edit) => [partKey(edit), edit.stamp]));
  const stampOf = (kind: Part['kind'], itemId: string | null): number =>
    won.get(partKey({ kind, itemId })) ?? heldStamp({ kind, itemId }) ?? 0;
  const merged = merge(held, copy, winners);
  const gone = new Set([
    ...held.removals.map(({ id }) => id),
    ...winners.flatMap(({ kind, itemId }) => (kind === 'item' && itemId) || []),
  ]);
  for (const { id } of merged.items) gone.delete(id);

  return {
    ...held,
    name: merged.name,
    updatedAt: stampOf('name', null),
    items: merged.items.map((item) => ({
      ...item,
      updatedAt: stampOf('item', item.id),
      movedAt: stampOf('move', item.id),
    })),
    removals: [...gone]
      .map((id) => ({ id, updatedAt: stampOf('item', id) }))
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(0, MAX_REMOVALS),
  };
}
