import { changeUnits, undoUnits, type UnitsChange } from '@/core/lists/device/change';
import { momentsOf, type Moment } from '@/core/lists/device/edits';
import { removeItem, restoreItem, setTicks } from '@/core/lists/device/items';
import { adoptList, createList, forgetDeletedElsewhere, renameList } from '@/core/lists/device/manage';
import { liveList, liveLists, nameProblem, type NameProblem } from '@/core/lists/device/read';
import type { DeviceLists } from '@/core/lists/device/saved';
import { MAX_LISTS, type ItemUnits, type ListItem, type ListRefusal } from '@/core/lists/schema';
import type { Change, Changed, NamedUnits } from '@/src/services/change';
import { newId } from '@/src/services/ids';
import { useLastAddedStore, useListsStore } from '@/src/stores/lists';
import { forgetUnlistedProducts, keepListedProducts, useProductsStore } from '@/src/stores/products';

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

export interface Unticked {
  kind: 'unticked';
  count: number;
  undo: () => void;
}

const nextMoment = momentsOf(newId());

export function editLists(edit: (lists: DeviceLists, now: Moment) => DeviceLists): void {
  useListsStore.setState((lists) => edit(lists, nextMoment()), true);
}

export function makeList(name: string): ListMade | NameRefused {
  const held = useListsStore.getState();
  const problem = liveLists(held).length >= MAX_LISTS ? 'too-many-lists' : nameProblem(name, held);
  if (problem) return { kind: 'name-refused', problem };
  const listId = newId();
  editLists((lists, now) => createList(lists, listId, name, now));
  return { kind: 'list-made', listId };
}

export function changeListName(listId: string, name: string): NameRefused | null {
  const problem = nameProblem(name, useListsStore.getState(), listId);
  if (problem) return { kind: 'name-refused', problem };
  editLists((lists, now) => renameList(lists, listId, name, now));
  return null;
}

function applyChange(listId: string, change: UnitsChange): Changed {
  const { lists, ...changed } = changeUnits(useListsStore.getState(), listId, change, nextMoment());
  useListsStore.setState(lists, true);
  const [first] = changed.added;
  if (first) useLastAddedStore.setState({ lastAdded: { listId, itemId: first.itemId } });
  const fullness = changed.unfit.length > 0 ? 'list-full' : undefined;
  return {
    kind: 'changed',
    ...changed,
    limit: liveList(lists, listId) ? fullness : 'list-gone',
    undo: () => editLists((held, now) => undoUnits(held, listId, changed, now)),
  };
}

export function changeList(listId: string, { add = [], take = [] }: Change): Changed {
  keepListedProducts(add.map(({ product }) => [product.sku, product]));
  return applyChange(listId, {
    add: add.map(({ product: { sku, name }, quantity }) => ({ sku, name, quantity })),
    take: take.map((line) => ({ ...line, name: '' })),
  });
}

export function putTextOnList(listId: string, texts: readonly NamedUnits[]): Changed {
  return applyChange(listId, { add: texts.map(({ name, quantity }) => ({ sku: null, name, quantity })) });
}

/** Takes units of items that `untickedItems` gave, free text too. */
export function takeOffList(listId: string, items: readonly ItemUnits[]): Changed {
  return applyChange(listId, { take: items });
}

export function removeFromList(listId: string, item: ListItem): Changed {
  editLists((lists, now) => removeItem(lists, listId, item.id, now));
  const undo = (): void => editLists((lists, now) => restoreItem(lists, listId, item, now));
  return { kind: 'changed', added: [], taken: [item], capped: [], unfit: [], undo };
}

export function untickAll(listId: string): Unticked {
  const items = liveList(useListsStore.getState(), listId)?.items ?? [];
  const ticked = items.flatMap(({ id, checked }) => (checked ? id : []));
  const setAll = (checked: boolean): void => editLists((lists, now) => setTicks(lists, listId, ticked, checked, now));
  setAll(false);
  return { kind: 'unticked', count: ticked.length, undo: () => setAll(true) };
}

/** Undefined for a list that is gone. */
export function untickedItems(lists: DeviceLists, listId: string): ItemUnits[] | undefined {
  return liveList(lists, listId)?.items.filter(({ checked }) => !checked);
}

/** Picks up the open owner's lists and their products. The function that it returns adds them to the next owner's. */
export function carryLists(): () => void {
  const carried = liveLists(useListsStore.getState());
  const products = Object.entries(useProductsStore.getState());
  return () => {
    editLists((lists, now) => carried.reduce((held, list) => adoptList(held, list, now), lists));
    keepListedProducts(products);
  };
}

/** Lets go of the lists that other phones deleted, and of the products that no list holds any more. */
export function forgetWhatIsGone(): void {
  editLists(forgetDeletedElsewhere);
  forgetUnlistedProducts();
}
