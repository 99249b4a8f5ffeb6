import { z } from 'zod';
import { hasUnsynced } from '@/core/lists/read';
import { deviceListSchema, type DeviceLists } from '@/core/lists/schema';
import { idSchema } from '@/core/model';
import { createSavedStore } from '@/src/stores/saved';

export const useListsStore = createSavedStore('lists', z.record(idSchema, deviceListSchema));

export function editLists(edit: (lists: DeviceLists, now: number) => DeviceLists): void {
  useListsStore.setState(edit(useListsStore.getState(), Date.now()), true);
}

/** Whether any edit has yet to reach the server. */
export function hasUnsyncedLists(): boolean {
  return hasUnsynced(useListsStore.getState());
}
