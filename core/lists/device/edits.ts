import type { DeviceList } from '@/core/lists/device/saved';
import { indexed } from '@/core/lists/merge';
import { type Edit, type List, type ListItem, MAX_REMOVALS } from '@/core/lists/schema';

/** What one edit changes. */
export type Part = Pick<Edit, 'kind' | 'itemId'>;

/** When the shopper did something. Each action has a serial of its own. */
export type Moment = Pick<Edit, 'at' | 'launchId' | 'serial'>;

/** Returns a function that gives the present moment of one launch of the app. */
export function momentsOf(launchId: string, clock: () => number = () => Date.now()): () => Moment {
  let serial = 0;
  return () => ({ at: clock(), launchId, serial: ++serial });
}

/** `list` with new content, and a note of each part that changed. */
export function edited(
  list: DeviceList,
  content: Partial<Pick<List, 'name' | 'items'>>,
  parts: readonly Part[],
  now: Moment,
): DeviceList {
  const next = { ...list, ...content };
  const edits = [...list.edits, ...parts.map((part) => ({ ...part, ...now, after: list.revision }))];
  return { ...next, edits: compacted(edits, next.items), refusal: null };
}

/** The edits that still matter: the last of each part, and no removal of an item that has come back. */
export function compacted(edits: readonly Edit[], items: readonly ListItem[]): Edit[] {
  const held = indexed(items);
  const latest = [...new Map(edits.map((edit) => [`${edit.kind} ${edit.itemId}`, edit])).values()];
  // Items that came and went between two syncs would pile up on a guest's phone, so the oldest are forgotten.
  // They matter only if the addition reached the server and its reply was lost.
  const passing = latest.filter(({ kind, itemId }) => kind === 'addition' && !held.has(itemId));
  const forgotten = new Set(passing.slice(0, -MAX_REMOVALS).map(({ itemId }) => itemId));
  return latest.filter(({ kind, itemId }) => {
    if (itemId === null || held.has(itemId)) return kind !== 'removal';
    return (kind === 'addition' || kind === 'removal') && !forgotten.has(itemId);
  });
}
