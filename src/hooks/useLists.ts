import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { deleteList } from '@/core/lists/manage';
import { liveLists, syncProblem } from '@/core/lists/read';
import type { DeviceList } from '@/core/lists/schema';
import { t } from '@/src/i18n';
import { goTo } from '@/src/navigation/navigator';
import { newId } from '@/src/services/ids';
import { describeListProblem, nameList } from '@/src/services/lists';
import { syncLists } from '@/src/services/listSync';
import { editLists, useListsStore } from '@/src/stores/lists';

/** Those that take a name return why not, if they cannot. */
export const listActions = {
  create(name: string): string | null {
    const listId = newId();
    const problem = nameList(listId, name);
    if (!problem) goTo('ListDetail', { listId });
    return problem;
  },
  rename: nameList,
  remove(listId: string): void {
    editLists((lists, now) => deleteList(lists, listId, now));
    goTo('Tabs', { screen: 'Lists' });
  },
};

/** Why the list's changes do not reach the shopper's other phones, if so. */
export function syncWarning(list: DeviceList): string | null {
  const problem = syncProblem(list);
  return problem && `${t('lists.unsynced')} ${describeListProblem(problem)}`;
}

export function useLists(): DeviceList[] {
  useFocusEffect(useCallback(() => void syncLists(), []));
  return liveLists(useListsStore());
}
