import type { Line } from '@/core/cart';
import { costOf, type Cost } from '@/core/money';
import { useToday } from '@/src/hooks/useToday';
import { t } from '@/src/i18n';
import { deleteLine, lowerLine, raiseLine } from '@/src/services/cart';
import { newId } from '@/src/services/ids';
import { nameList, putOnList } from '@/src/services/lists';
import { currentCart, useCartStore } from '@/src/stores/cart';
import { showToast } from '@/src/stores/toast';

export type LineActions = Record<'raise' | 'lower' | 'remove', (line: Line) => void>;

interface CartView {
  lines: Line[];
  cost: Cost;
  actions: LineActions;
  /** Returns why not, if it cannot. */
  saveAsList: (name: string) => string | null;
}

const actions: LineActions = { raise: raiseLine, lower: lowerLine, remove: deleteLine };

function saveAsList(name: string): string | null {
  const listId = newId();
  const problem = nameList(listId, name);
  if (problem) return problem;
  putOnList(listId, currentCart().lines);
  showToast('done', t('cart.savedAsList', { name: name.trim() }));
  return null;
}

export function useCart(): CartView {
  const lines = useCartStore(({ cart }) => cart.lines);
  return { lines, cost: costOf(lines, useToday()), actions, saveAsList };
}

export function useLineCount(): number {
  return useCartStore(({ cart }) => cart.lines.length);
}

export function useUnitsInCart(sku: string): number {
  return useCartStore(({ cart }) => cart.lines.find((line) => line.sku === sku)?.quantity ?? 0);
}
