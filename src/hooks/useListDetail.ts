import { useEffect } from 'react';
import { amendItem, moveItem, removeItem, restoreItem } from '@/core/lists/items';
import { liveList } from '@/core/lists/read';
import type { DeviceList, ListItem } from '@/core/lists/schema';
import type { Product } from '@/core/model';
import { syncLists } from '@/src/services/listSync';
import { editLists, useListsStore } from '@/src/stores/lists';
import { useProductsStore } from '@/src/stores/products';
import { showRemoval } from '@/src/stores/toast';

export interface ItemActions {
  tick: (item: ListItem) => void;
  recount: (item: ListItem, quantity: number) => void;
  move: (item: ListItem, index: number) => void;
  /** Moves by one place, for shoppers who cannot drag. */
  nudge: (item: ListItem, by: 1 | -1) => void;
  remove: (item: ListItem) => void;
}

interface ListDetail {
  /** Undefined once it is deleted, which another phone can do at any time. */
  list: DeviceList | undefined;
  actions: ItemActions;
}

function actionsFor(listId: string): ItemActions {
  return {
    tick: ({ id, checked }) => editLists((lists, now) => amendItem(lists, listId, id, { checked: !checked }, now)),
    recount: ({ id }, quantity) => editLists((lists, now) => amendItem(lists, listId, id, { quantity }, now)),
    move: ({ id }, index) => editLists((lists, now) => moveItem(lists, listId, id, index, now)),
    nudge: ({ id }, by) =>
      editLists((lists, now) => {
        const index = liveList(lists, listId)?.items.findIndex((item) => item.id === id) ?? 0;
        return moveItem(lists, listId, id, index + by, now);
      }),
    remove: (item) => {
      editLists((lists, now) => removeItem(lists, listId, item.id, now));
      showRemoval(item.name, () => editLists((lists, now) => restoreItem(lists, listId, item, now)));
    },
  };
}

export function useListDetail(listId: string): ListDetail {
  const list = useListsStore((lists) => liveList(lists, listId));
  useEffect(() => void syncLists(listId), [listId]);
  return { list, actions: actionsFor(listId) };
}

/** Null if the shop no longer sells it, and undefined for free text or a product not yet looked up. */
export function useListedProduct({ sku }: ListItem): Product | null | undefined {
  return useProductsStore((products) => (sku === null ? undefined : products[sku]));
}
