import { addEntries, undoAddition, type Entry } from '@/core/lists/add';
import { createList, renameList } from '@/core/lists/manage';
import { liveList, liveLists, nameProblem, type NameProblem } from '@/core/lists/read';
import { MAX_LIST_ITEMS, MAX_LIST_NAME, MAX_LISTS, type ListRefusal } from '@/core/lists/schema';
import type { Choice } from '@/core/model';
import { t } from '@/src/i18n';
import { namesOf, type AdditionReport } from '@/src/services/addition';
import { editLists, useListsStore } from '@/src/stores/lists';
import { rememberProducts } from '@/src/stores/products';

export function describeListProblem(problem: NameProblem | ListRefusal): string {
  return t(`lists.problem.${problem}`, { name: MAX_LIST_NAME, lists: MAX_LISTS, items: MAX_LIST_ITEMS });
}

/** Names a list, making it if it is new. Returns why not, if it cannot. */
export function nameList(listId: string, name: string): string | null {
  const held = useListsStore.getState();
  const isNew = !liveList(held, listId);
  const problem = isNew && liveLists(held).length >= MAX_LISTS ? 'too-many-lists' : nameProblem(name, held, listId);
  if (problem) return describeListProblem(problem);
  editLists((lists, now) => (isNew ? createList : renameList)(lists, listId, name, now));
  return null;
}

export function putEntries(listId: string, entries: readonly Entry[]): AdditionReport {
  const { lists, ...report } = addEntries(useListsStore.getState(), listId, entries, Date.now());
  editLists(() => lists);

  let note;
  if (!liveList(lists, listId)) note = t('list.gone');
  else if (report.unfit[0]) note = t('added.listFull', { limit: MAX_LIST_ITEMS, names: namesOf(report.unfit) });
  return { ...report, note, undo: () => editLists((held, now) => undoAddition(held, listId, report.added, now)) };
}

export function putOnList(listId: string, choices: readonly Choice[]): AdditionReport {
  const entries = choices.map(({ product: { sku, name }, quantity }) => ({ sku, name, quantity }));
  const report = putEntries(listId, entries);
  rememberProducts(choices.map(({ product }) => product));
  return report;
}
