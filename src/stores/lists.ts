import { z } from 'zod';
import { deviceListSchema, type DeviceLists } from '@/core/lists/schema';
import { idSchema } from '@/core/model';
import { createSavedStore } from '@/src/stores/saved';

export const useListsStore = createSavedStore('lists', z.record(idSchema, deviceListSchema));

export function editLists(edit: (lists: DeviceLists, now: number) => DeviceLists): void {
  useListsStore.setState(edit(useListsStore.getState(), Date.now()), true);
}
