import { cut, isNameTaken, tidy } from '@/core/lists/names';
import {
  type DeviceList,
  type DeviceLists,
  type List,
  type ListRefusal,
  MAX_LIST_ITEMS,
  MAX_LIST_NAME,
} from '@/core/lists/schema';
import { compareText } from '@/core/text';

export type NameProblem = 'empty' | 'too-long' | 'taken';

/** A deleted list stays on the phone, empty and hidden, until the server confirms. */
export function isDeleted(list: DeviceList): boolean {
  return list.edits.some(({ kind }) => kind === 'deletion');
}

/** Oldest first. */
export function liveLists(lists: DeviceLists): DeviceList[] {
  return Object.values(lists)
    .filter((list) => !isDeleted(list))
    .sort((first, second) => first.createdAt - second.createdAt || compareText(first.id, second.id));
}

export function liveList(lists: DeviceLists, listId: string): DeviceList | undefined {
  return Object.values(lists).find((list) => list.id === listId && !isDeleted(list));
}

export function skusOf(list: List): string[] {
  return list.items.flatMap(({ sku }) => sku ?? []);
}

export function nameProblem(name: string, lists: DeviceLists, ownId?: string): NameProblem | null {
  const tidied = tidy(name);
  if (tidied === '') return 'empty';
  if (cut(tidied, MAX_LIST_NAME) !== tidied) return 'too-long';
  const names = liveLists(lists).flatMap((list) => (list.id === ownId ? [] : list.name));
  return isNameTaken(tidied, names) ? 'taken' : null;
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
