import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { adoptList, deleteList } from '@/core/lists/device/manage';
import { liveLists, syncProblem } from '@/core/lists/device/read';
import type { DeviceList } from '@/core/lists/device/saved';
import { isTransient } from '@/core/refusal';
import { useIsShortPhone } from '@/src/hooks/useDeviceState';
import { goTo } from '@/src/navigation/navigator';
import { present } from '@/src/presenter';
import { describeListProblem } from '@/src/presenter/lists';
import { changeListName, editLists, forgetWhatIsGone, makeList, untickAll } from '@/src/services/lists';
import { syncLists, watchLists } from '@/src/services/listSync';
import { useListsStore, useSyncStore } from '@/src/stores/lists';
import type { Action } from '@/src/types';

/** Those that take a name return why not, if they cannot. */
const listActions = {
  create(name: string): string | null {
    const outcome = makeList(name);
    if (outcome.kind === 'name-refused') return describeListProblem(outcome.problem);
    goTo('ListDetail', { listId: outcome.listId });
    return null;
  },
  rename(listId: string, name: string): string | null {
    const refused = changeListName(listId, name);
    return refused && describeListProblem(refused.problem);
  },
  remove(listId: string): void {
    editLists((lists, now) => deleteList(lists, listId, now));
    goTo('Tabs', { screen: 'Lists' });
  },
  restore: (list: DeviceList): void => editLists((lists, now) => adoptList(lists, list, now)),
  untickAll: (listId: string): void => present(untickAll(listId)),
};

export function useListActions(): typeof listActions {
  return listActions;
}

function watchUntilLeft(): () => void {
  const stop = watchLists();
  return () => {
    stop();
    forgetWhatIsGone();
  };
}

/** A list that another phone deleted is told of for one visit to the screen. */
export function useLists(): { lists: DeviceList[]; deletedElsewhere: DeviceList[] } {
  const held = useListsStore();
  useFocusEffect(watchUntilLeft);
  return { lists: liveLists(held), deletedElsewhere: Object.values(held).filter((list) => list.isDeletedElsewhere) };
}

/** Why a list, or with no `listId` any list, may differ from what the shopper's other phones show. */
export function useSyncWarning(listId?: string): { message: string; action?: Action } | null {
  const { t } = useTranslation();
  const isShortPhone = useIsShortPhone();
  const failure = useSyncStore((state) => state.failure);
  const lists = Object.values(useListsStore()).filter(({ id }) => id === (listId ?? id));
  const problem = lists.map(syncProblem).find(Boolean);
  if (problem) return { message: `${t('lists.unsynced')} ${describeListProblem(problem)}` };
  if (!failure) return null;

  const isUnsynced = lists.some(({ edits }) => edits.length > 0);
  // The page itself says that the phone is offline, and a short phone has no room to say more.
  if (failure === 'offline') return isUnsynced && !isShortPhone ? { message: t('lists.unsynced') } : null;
  const effect = t(isUnsynced ? 'lists.unsynced' : 'lists.behind');
  if (isTransient(failure)) return { message: `${effect} ${t('lists.noAnswer')}` };
  const action = { label: t('common.retry'), run: () => void syncLists() };
  return { message: `${effect} ${t(`reason.${failure}`)}`, action };
}
