import { addEntries, undoAddition, type Entry } from '@/core/lists/add';
import { changeUnits, undoUnits, type ItemUnits, type UnitsChange } from '@/core/lists/change';
import { adoptLists, createList, renameList } from '@/core/lists/manage';
import { liveList, liveLists, nameProblem, type NameProblem } from '@/core/lists/read';
import { MAX_LIST_ITEMS, MAX_LIST_NAME, MAX_LISTS, type DeviceLists, type ListRefusal } from '@/core/lists/schema';
import type { Choice } from '@/core/model';
import { t } from '@/src/i18n';
import { namesOf, type AdditionReport } from '@/src/services/addition';
import type { Change, Changed, NamedUnits } from '@/src/services/change';
import { newId } from '@/src/services/ids';
import { editLists, useListsStore } from '@/src/stores/lists';
import { rememberProducts, useProductsStore } from '@/src/stores/products';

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

export type ListProblem = NameProblem | ListRefusal;

export interface ListMade {
  kind: 'list-made';
  listId: string;
}

/** Its form shows the problem beside the name. */
export interface NameRefused {
  kind: 'name-refused';
  problem: ListProblem;
}

export function makeList(name: string): ListMade | NameRefused {
  const held = useListsStore.getState();
  const problem = liveLists(held).length >= MAX_LISTS ? 'too-many-lists' : nameProblem(name, held);
  if (problem) return { kind: 'name-refused', problem };
  const listId = newId();
  editLists((lists, now) => createList(lists, listId, name, now));
  return { kind: 'list-made', listId };
}

function applyChange(listId: string, change: UnitsChange): Changed {
  const { lists, ...changed } = changeUnits(useListsStore.getState(), listId, change, Date.now());
  editLists(() => lists);
  const fullness = changed.unfit.length > 0 ? 'list-full' : undefined;
  return {
    kind: 'changed',
    ...changed,
    limit: liveList(lists, listId) ? fullness : 'list-gone',
    undo: () => editLists((held, now) => undoUnits(held, listId, changed, now)),
  };
}

export function changeList(listId: string, { add = [], take = [] }: Change): Changed {
  const changed = applyChange(listId, {
    add: add.map(({ product: { sku, name }, quantity }) => ({ sku, name, quantity })),
    take: take.map((line) => ({ ...line, name: '' })),
  });
  rememberProducts(add.map(({ product }) => product));
  return changed;
}

export function putTextOnList(listId: string, texts: readonly NamedUnits[]): Changed {
  return applyChange(listId, { add: texts.map(({ name, quantity }) => ({ sku: null, name, quantity })) });
}

/** Takes units of items that `untickedItems` gave, free text too. */
export function takeOffList(listId: string, items: readonly ItemUnits[]): Changed {
  return applyChange(listId, { take: items });
}

/** Undefined for a list that is gone. */
export function untickedItems(lists: DeviceLists, listId: string): ItemUnits[] | undefined {
  return liveList(lists, listId)?.items.filter(({ checked }) => !checked);
}

/** Picks up the open owner's lists and their products. The function that it returns adds them to the next owner's. */
export function carryLists(): () => void {
  const carried = useListsStore.getState();
  const products = useProductsStore.getState();
  return () => {
    editLists((lists, now) => adoptLists(lists, carried, now));
    useProductsStore.setState(products);
  };
}
