import { editOfKind, editsByItem, fieldsOf, indexed, inOrder, isUse, mergeItem } from '@/core/lists/merge';
import { idFinder } from '@/core/lists/names';
import { type Edit, ITEM_FIELDS, type ListItem, MAX_REMOVALS } from '@/core/lists/schema';
import type { StoredItem, StoredList } from '@/core/lists/server/stored';

export type StampedEdit = Edit & { stamp: number };

export function unstamped(item: ListItem, revision: number): StoredItem {
  return { ...item, stamps: { name: 0, quantity: 0, checked: 0, position: 0 }, revision };
}

export function usedAt({ stamps }: StoredItem): number {
  return Math.max(stamps.name, stamps.quantity, stamps.checked);
}

/** A list's items after a phone's edits. Of an item's removal and its use, the later stands. */
export function acceptItems(
  held: StoredList,
  uploaded: readonly ListItem[],
  allEdits: readonly StampedEdit[],
  revision: number,
): Pick<StoredList, 'items' | 'removals' | 'trackedSince'> {
  const items = indexed(held.items);
  const removals = indexed(held.removals);
  const onPhone = indexed(uploaded);

  const newcomers: [ListItem, StampedEdit[]][] = [];
  for (const [id, edits] of editsByItem(allEdits)) {
    const [item, edited] = [items.get(id), onPhone.get(id)];
    const [addition, removal] = [editOfKind(edits, 'addition'), editOfKind(edits, 'removal')];
    if (edited && item && !addition) items.set(id, withLatest(item, edited, edits, revision));
    else if (edited) newcomers.push([edited, edits]);
    // An item that came and went on the phone alone must not take with it the same item, added on another phone.
    else if (removal && !addition && removal.stamp > (item ? usedAt(item) : (removals.get(id)?.updatedAt ?? 0))) {
      items.delete(id);
      removals.set(id, { id, updatedAt: removal.stamp, revision });
    }
  }

  // An item that the phone received, and of which no trace is left, went no later than the oldest removal remembered.
  const forgottenAt = held.removals[MAX_REMOVALS - 1]?.updatedAt ?? 0;
  const idFor = idFinder(items);
  for (const [edited, edits] of newcomers) {
    const removedAt = removals.get(edited.id)?.updatedAt ?? (editOfKind(edits, 'addition') ? 0 : forgottenAt);
    if (!edits.some((edit) => isUse(edit) && edit.stamp > removedAt)) continue;
    const id = idFor(edited, edited.id);
    items.set(id, withLatest(items.get(id) ?? unstamped({ ...edited, id }, revision), edited, edits, revision));
    removals.delete(id);
  }

  const latestFirst = [...removals.values()].sort((first, second) => second.updatedAt - first.updatedAt);
  return {
    items: inOrder(items.values()),
    removals: latestFirst.slice(0, MAX_REMOVALS),
    trackedSince: Math.max(held.trackedSince, ...latestFirst.slice(MAX_REMOVALS).map((removal) => removal.revision)),
  };
}

function withLatest(item: StoredItem, edited: ListItem, edits: readonly StampedEdit[], revision: number): StoredItem {
  const stamps = { ...item.stamps };
  for (const edit of edits) for (const field of fieldsOf(edit)) stamps[field] = Math.max(stamps[field], edit.stamp);
  const won = ITEM_FIELDS.filter((field) => stamps[field] > item.stamps[field]);
  return { ...mergeItem(item, edited, won, Boolean(editOfKind(edits, 'addition'))), stamps, revision };
}
