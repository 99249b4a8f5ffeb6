import { changeItems, POSITION_GAP } from '@/core/lists/items';
import { cut, itemIdOf, tidy } from '@/core/lists/names';
import { liveList } from '@/core/lists/read';
import { type DeviceLists, type ListItem, MAX_ITEM_NAME, MAX_LIST_ITEMS } from '@/core/lists/schema';
import { MAX_QUANTITY } from '@/core/model';

/** A product with its name, or free text with a null `sku`. */
export type Entry = Pick<ListItem, 'sku' | 'name' | 'quantity'>;

/** What one item gained. */
export interface Gain extends Entry {
  itemId: string;
  /** The quantity that the item had, if it was ticked. */
  tickedQuantity: number | null;
}

export interface ListAddition {
  lists: DeviceLists;
  added: Gain[];
  /** Entries that stopped at the largest quantity. */
  capped: Entry[];
  /** Entries left out because the list is full, or is gone. */
  unfit: Entry[];
}

/** An item that is already there gains the quantity. A ticked one is unticked and takes the quantity instead. */
export function addEntries(lists: DeviceLists, listId: string, entries: readonly Entry[], now: number): ListAddition {
  const report: Omit<ListAddition, 'lists'> = { added: [], capped: [], unfit: [] };
  if (!liveList(lists, listId)) return { ...report, lists, unfit: [...entries] };

  const next = changeItems(lists, listId, now, (items) => {
    let end = [...items.values()].at(-1)?.position ?? 0;
    for (const entry of entries) {
      const { sku } = entry;
      const name = cut(tidy(entry.name), MAX_ITEM_NAME) || sku;
      if (!name) continue;
      const id = itemIdOf({ sku, name });
      const held = items.get(id);
      if (!held && items.size >= MAX_LIST_ITEMS) {
        report.unfit.push(entry);
        continue;
      }
      const wanted = held && !held.checked ? held.quantity : 0;
      const gained = Math.min(entry.quantity, MAX_QUANTITY - wanted);
      if (gained < entry.quantity) report.capped.push(entry);
      if (gained < 1) continue;
      if (!held) end += POSITION_GAP;
      items.set(id, { id, sku, name, quantity: wanted + gained, checked: false, position: held?.position ?? end });
      const tickedQuantity = held?.checked ? held.quantity : null;
      report.added.push({ itemId: id, sku, name, quantity: gained, tickedQuantity });
    }
  });
  return { ...report, lists: next };
}

/** Takes back what `addEntries` added, and leaves whatever was added since. */
export function undoAddition(lists: DeviceLists, listId: string, added: readonly Gain[], now: number): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    for (const { itemId, quantity, tickedQuantity } of [...added].reverse()) {
      const item = items.get(itemId);
      if (!item) continue;
      if (item.quantity > quantity) items.set(itemId, { ...item, quantity: item.quantity - quantity });
      else if (tickedQuantity !== null) items.set(itemId, { ...item, quantity: tickedQuantity, checked: true });
      else items.delete(itemId);
    }
  });
}
