import { z } from 'zod';
import { create } from 'zustand';
import { hasUnsynced } from '@/core/lists/device/read';
import { deviceListFromFormat1, deviceListSchema } from '@/core/lists/device/saved';
import { idSchema } from '@/core/model';
import type { Reason } from '@/core/refusal';
import { createSavedStore } from '@/src/stores/saved';

export const useListsStore = createSavedStore('lists', z.record(idSchema, deviceListSchema), [deviceListFromFormat1]);

/** Why the last sync failed, if it did. */
export const useSyncStore = create<{ failure: Reason | null }>(() => ({ failure: null }));

/** The item that its list has yet to scroll to. */
export const useLastAddedStore = create<{ lastAdded: { listId: string; itemId: string } | null }>(() => ({
  lastAdded: null,
}));

/** Whether any edit has yet to reach the server. */
export function hasUnsyncedLists(): boolean {
  return hasUnsynced(useListsStore.getState());
}
