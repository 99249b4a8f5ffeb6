import type { Moment } from '@/core/lists/device/edits';
import { changeItems, POSITION_GAP } from '@/core/lists/device/items';
import { liveList } from '@/core/lists/device/read';
import type { DeviceLists } from '@/core/lists/device/saved';
import { asName, cut, idFinder } from '@/core/lists/names';
import { type ItemUnits, type ListItem, MAX_ITEM_NAME, MAX_LIST_ITEMS } from '@/core/lists/schema';
import { clampQuantity, MAX_QUANTITY } from '@/core/model';

export interface UnitsChange {
  add?: readonly ItemUnits[];
  take?: readonly ItemUnits[];
}

/** The units that one item gained or lost. */
interface Step extends ItemUnits {
  itemId: string;
  before: ListItem | undefined;
}

export interface UnitsChanged {
  added: Step[];
  taken: Step[];
  /** What stopped at the largest quantity. */
  capped: ItemUnits[];
  /** What was left out because the list is full, or is gone. */
  unfit: ItemUnits[];
}

/**
 * An item that is already there gains the quantity. A ticked one is unticked and takes the quantity instead.
 * A new item takes the position of one that was wholly taken.
 */
export function changeUnits(
  lists: DeviceLists,
  listId: string,
  { add = [], take = [] }: UnitsChange,
  now: Moment,
): UnitsChanged & { lists: DeviceLists } {
  const report: UnitsChanged = { added: [], taken: [], capped: [], unfit: [] };
  if (!liveList(lists, listId)) return { ...report, lists, unfit: [...add] };

  const next = changeItems(lists, listId, now, (items) => {
    let end = [...items.values()].at(-1)?.position ?? 0;
    const freed: number[] = [];
    const idFor = idFinder(items);
    for (const units of take) {
      const before = items.get(idFor(units));
      if (!before) continue;
      const quantity = Math.min(units.quantity, before.quantity);
      if (quantity < before.quantity) items.set(before.id, { ...before, quantity: before.quantity - quantity });
      else if (items.delete(before.id)) freed.push(before.position);
      report.taken.push({ itemId: before.id, sku: before.sku, name: before.name, quantity, before });
    }
    for (const units of add) {
      const { sku } = units;
      const name = cut(asName(units.name), MAX_ITEM_NAME) || sku;
      if (!name) continue;
      const id = idFor({ sku, name });
      const before = items.get(id);
      if (!before && items.size >= MAX_LIST_ITEMS) {
        report.unfit.push(units);
        continue;
      }
      const wanted = before && !before.checked ? before.quantity : 0;
      const quantity = Math.min(units.quantity, MAX_QUANTITY - wanted);
      if (quantity < units.quantity) report.capped.push(units);
      if (quantity < 1) continue;
      const position = before?.position ?? freed.shift() ?? (end += POSITION_GAP);
      // A product takes today's name. Free text keeps its words, so that one more "ovo" leaves "ovos".
      const words = before && sku === null ? before.name : name;
      items.set(id, { id, sku, name: words, quantity: wanted + quantity, checked: false, position });
      report.added.push({ itemId: id, sku, name, quantity, before });
    }
  });
  return { ...report, lists: next };
}

/** Takes back what `changeUnits` added and puts back what it took, and leaves whatever was done since. */
export function undoUnits(lists: DeviceLists, listId: string, changed: UnitsChanged, now: Moment): DeviceLists {
  return changeItems(lists, listId, now, (items) => {
    for (const { itemId, quantity, before } of [...changed.added].reverse()) {
      const item = items.get(itemId);
      if (!item) continue;
      if (item.quantity > quantity) items.set(itemId, { ...item, quantity: item.quantity - quantity });
      else if (before?.checked) items.set(itemId, { ...item, quantity: before.quantity, checked: true });
      else items.delete(itemId);
    }
    for (const { itemId, quantity, before } of changed.taken) {
      const item = items.get(itemId);
      if (item) items.set(itemId, { ...item, quantity: clampQuantity(item.quantity + quantity) });
      else if (before && items.size < MAX_LIST_ITEMS) items.set(itemId, { ...before, quantity });
    }
  });
}
