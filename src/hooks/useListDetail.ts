import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { moveItem, recountItem, rewordItem, setTicks } from '@/core/lists/device/items';
import { liveList } from '@/core/lists/device/read';
import type { DeviceList } from '@/core/lists/device/saved';
import { asName } from '@/core/lists/names';
import type { ListItem } from '@/core/lists/schema';
import type { Product } from '@/core/model';
import { t } from '@/src/i18n';
import { present } from '@/src/presenter';
import { editLists, removeFromList } from '@/src/services/lists';
import { watchLists } from '@/src/services/listSync';
import { useListsStore } from '@/src/stores/lists';
import { listedProduct, useProductsStore } from '@/src/stores/products';

export interface ItemActions {
  tick: (item: ListItem) => void;
  recount: (item: ListItem, quantity: number) => void;
  /** Returns why not, if it cannot. */
  reword: (item: ListItem, words: string) => string | null;
  move: (item: ListItem, index: number) => void;
  /** Moves by one place, for shoppers who cannot drag. */
  nudge: (item: ListItem, by: 1 | -1) => void;
  remove: (item: ListItem) => void;
}

interface ListDetail {
  /** Undefined once it is deleted, which another phone can do at any time. */
  list: DeviceList | undefined;
  /** The list as it was, if another phone did. */
  deletedElsewhere: DeviceList | undefined;
  actions: ItemActions;
}

function actionsFor(listId: string): ItemActions {
  return {
    tick: ({ id, checked }) => editLists((lists, now) => setTicks(lists, listId, [id], !checked, now)),
    recount: ({ id }, quantity) => editLists((lists, now) => recountItem(lists, listId, id, quantity, now)),
    reword: ({ id }, words) => {
      editLists((lists, now) => rewordItem(lists, listId, id, words, now));
      return asName(words) ? null : t('list.noWords');
    },
    move: ({ id }, index) => editLists((lists, now) => moveItem(lists, listId, id, index, now)),
    nudge: ({ id }, by) =>
      editLists((lists, now) => {
        const index = liveList(lists, listId)?.items.findIndex((item) => item.id === id) ?? 0;
        return moveItem(lists, listId, id, index + by, now);
      }),
    remove: (item) => present(removeFromList(listId, item)),
  };
}

export function useListDetail(listId: string): ListDetail {
  const list = useListsStore((lists) => liveList(lists, listId));
  const deletedElsewhere = useListsStore((lists) => (lists[listId]?.isDeletedElsewhere ? lists[listId] : undefined));
  useFocusEffect(useCallback(() => watchLists(listId), [listId]));
  return { list, deletedElsewhere, actions: actionsFor(listId) };
}

/** Null if the shop no longer sells it, and undefined for free text or a product not yet looked up. */
export function useListedProduct({ sku }: ListItem): Product | null | undefined {
  return useProductsStore(() => (sku === null ? undefined : listedProduct(sku)));
}
