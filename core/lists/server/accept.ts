import { editOfKind, indexed, isUse } from '@/core/lists/merge';
import type { Edit, Upload } from '@/core/lists/schema';
import { acceptItems, type StampedEdit, unstamped, usedAt } from '@/core/lists/server/acceptItems';
import { MAX_WATERMARKS, type StoredList, type Watermark } from '@/core/lists/server/stored';

export interface Arrival {
  /** One moment, by the phone's clock and by the server's. */
  sentAt: number;
  now: number;
  /** Of whatever the call changes. */
  revision: number;
}

type Past = Pick<StoredList, 'updatedAt' | 'removals' | 'watermarks'>;

const NO_PAST: Past = { updatedAt: 0, removals: [], watermarks: [] };

/**
 * The stored list after a phone's edits, each of which counts only if it is later than the part that it changes.
 * Null if that needs items which the server does not hold, and the phone did not send.
 */
export function acceptUpload(stored: StoredList | undefined, upload: Upload, arrival: Arrival): StoredList | null {
  const { revision } = arrival;
  const { watermarks } = stored ?? NO_PAST;
  const edits = unseenEdits(upload.edits, watermarks, arrival);
  if (stored && edits.length === 0) return stored;
  const list = withEdits(stored, upload, edits, revision);
  return list && { ...list, revision, watermarks: raised(watermarks, edits) };
}

/** Edits sent again after a lost reply were weighed the first time, and get no newer stamp. */
function unseenEdits(edits: readonly Edit[], watermarks: readonly Watermark[], arrival: Arrival): StampedEdit[] {
  return edits.flatMap((edit) => {
    const watermark = watermarks.find(({ launchId }) => launchId === edit.launchId);
    if (watermark && edit.serial <= watermark.serial) return [];
    // An edit is later than the version that it changed, and than the earlier edits of its launch.
    const earliest = Math.min(Math.max(edit.after, watermark?.stamp ?? 0) + 1, arrival.revision);
    return { ...edit, stamp: Math.max(serverTime(edit.at, arrival), earliest) };
  });
}

/** Trusts a phone's clock only for how long ago something happened, and never for a time to come. */
function serverTime(at: number, { sentAt, now }: Arrival): number {
  return now - Math.max(0, sentAt - at);
}

function raised(watermarks: readonly Watermark[], edits: readonly StampedEdit[]): Watermark[] {
  const inTurn = [...edits].sort((first, second) => first.serial - second.serial);
  const latest = new Map(inTurn.map(({ launchId, serial, stamp }) => [launchId, { launchId, serial, stamp }]));
  return [...latest.values(), ...watermarks.filter(({ launchId }) => !latest.has(launchId))].slice(0, MAX_WATERMARKS);
}

/** A list's deletion stands unless the list was renamed, or an item of it used, later. */
function withEdits(
  stored: StoredList | undefined,
  upload: Upload,
  edits: readonly StampedEdit[],
  revision: number,
): StoredList | null {
  const deletion = editOfKind(edits, 'deletion');
  if (deletion) {
    const held = stored ?? filledFrom(upload, NO_PAST, revision);
    const isUsedLater = Math.max(held.updatedAt, ...held.items.map(usedAt)) > deletion.stamp;
    return isUsedLater ? held : { ...held, deleted: true, updatedAt: deletion.stamp, items: [] };
  }
  if (stored?.deleted) {
    const kept = indexed(upload.items);
    const uses = edits.filter((edit) => edit.kind === 'rename' || (isUse(edit) && kept.has(edit.itemId)));
    if (uses.every(({ stamp }) => stamp <= stored.updatedAt)) return stored;
  }

  const isHeld = stored && !stored.deleted;
  if (!isHeld && upload.revision !== 0) return null;
  const held = isHeld ? stored : filledFrom(upload, stored ?? NO_PAST, revision);
  const rename = editOfKind(edits, 'rename');
  const naming = rename && rename.stamp > held.updatedAt && { name: upload.name, updatedAt: rename.stamp };
  return { ...held, ...naming, ...acceptItems(held, upload.items, edits, revision) };
}

/** The phone's copy stands in for a list that the server does not hold, less the items known to be removed. */
function filledFrom({ id, name, createdAt, ...upload }: Upload, past: Past, revision: number): StoredList {
  const removed = indexed(past.removals);
  const items = upload.items.filter((item) => !removed.has(item.id)).map((item) => unstamped(item, revision));
  return { ...past, format: 2, id, name, createdAt, revision, deleted: false, trackedSince: revision, items };
}
