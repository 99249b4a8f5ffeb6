import { indexed } from '@/core/lists/merge';
import { type DeviceList, type Edit, type List, type ListItem, MAX_REMOVALS } from '@/core/lists/schema';

/** What one edit changes. */
export type Part = Pick<Edit, 'kind' | 'itemId'>;

export function partKey({ kind, itemId }: Part): string {
  return `${kind} ${itemId}`;
}

/** `list` with new content, and a note of each part that changed. Only a part's latest edit is kept. */
export function edited(
  list: DeviceList,
  content: Partial<Pick<List, 'name' | 'items'>>,
  parts: readonly Part[],
  now: number,
): DeviceList {
  // Following the clock keeps a serial from being used twice if the app dies between sending an edit and saving it.
  const serial = Math.max(list.lastSerial + 1, now);
  const held = indexed(list.items);
  const edits = new Map(list.edits.map((edit) => [partKey(edit), edit]));
  for (const part of parts) {
    const { itemId } = part;
    const isNew = edits.get(partKey({ kind: 'item', itemId }))?.isNew ?? (itemId !== null && !held.has(itemId));
    edits.set(partKey(part), { ...part, isNew, at: now, after: list.revision, serial });
  }
  const next = { ...list, ...content };
  return { ...next, edits: bounded([...edits.values()], next.items), lastSerial: serial, refusal: null };
}

/**
 * Forgets the oldest edits of items that came and went between two syncs, which would otherwise pile up on a guest's
 * phone. They matter only if the addition reached the server and its reply was lost.
 */
export function bounded(edits: readonly Edit[], items: readonly ListItem[]): Edit[] {
  const held = indexed(items);
  const passing = edits.filter(({ isNew, itemId }) => isNew && !held.has(itemId));
  const forgotten = new Set(passing.sort((first, second) => second.serial - first.serial).slice(MAX_REMOVALS));
  return edits.filter((edit) => !forgotten.has(edit));
}
