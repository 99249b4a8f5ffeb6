import type { DeviceList, DeviceLists } from '@/core/lists/device/saved';
import { editOfKind } from '@/core/lists/merge';
import { asName, cut, isNameTaken } from '@/core/lists/names';
import { type List, type ListRefusal, MAX_LIST_ITEMS, MAX_LIST_NAME } from '@/core/lists/schema';
import { compareText } from '@/core/text';

export type NameProblem = 'empty' | 'too-long' | 'taken';

/** A deleted list stays on the phone, empty and hidden, until the server confirms. */
export function isDeletedHere({ edits }: Pick<DeviceList, 'edits'>): boolean {
  return Boolean(editOfKind(edits, 'deletion'));
}

const isLive = (list: DeviceList): boolean => !list.isDeletedElsewhere && !isDeletedHere(list);

/** Oldest first. */
export function liveLists(lists: DeviceLists): DeviceList[] {
  return Object.values(lists)
    .filter(isLive)
    .sort((first, second) => first.createdAt - second.createdAt || compareText(first.id, second.id));
}

export function liveList(lists: DeviceLists, listId: string): DeviceList | undefined {
  return Object.values(lists).find((list) => list.id === listId && isLive(list));
}

export function skusOf(list: List): string[] {
  return list.items.flatMap(({ sku }) => sku ?? []);
}

export function nameProblem(name: string, lists: DeviceLists, ownId?: string): NameProblem | null {
  const kept = asName(name);
  if (kept === '') return 'empty';
  if (cut(kept, MAX_LIST_NAME) !== kept) return 'too-long';
  const names = liveLists(lists).flatMap((list) => (list.id === ownId ? [] : list.name));
  return isNameTaken(kept, names) ? 'taken' : null;
}

export function hasUnsynced(lists: DeviceLists): boolean {
  return Object.values(lists).some(({ edits }) => edits.length > 0);
}

export function isOverfull(list: List): boolean {
  return list.items.length > MAX_LIST_ITEMS;
}

/** Why this list's edits stay on the phone. */
export function syncProblem(list: DeviceList): ListRefusal | null {
  return isOverfull(list) ? 'too-many-items' : list.refusal;
}
