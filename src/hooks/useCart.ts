import { rejectionOf, unitsOf, type Line } from '@/core/cart';
import type { Rejection } from '@/core/handoff/schema';
import { costOf, type Cost } from '@/core/money';
import { useDeferredBehind } from '@/src/hooks/useDeferredBehind';
import { useToday } from '@/src/hooks/useToday';
import { present } from '@/src/presenter';
import { describeListProblem } from '@/src/presenter/lists';
import { deleteLine, lowerLine, raiseLine, saveCartAsList } from '@/src/services/cart';
import { useCartStore } from '@/src/stores/cart';

export type LineActions = Record<'raise' | 'lower' | 'remove', (line: Line) => void>;

interface CartView {
  lines: Line[];
  cost: Cost;
  actions: LineActions;
  /** Returns why not, if it cannot. */
  saveAsList: (name: string) => string | null;
}

const actions: LineActions = {
  raise: (line) => present(raiseLine(line)),
  lower: (line) => present(lowerLine(line)),
  remove: (line) => present(deleteLine(line)),
};

function saveAsList(name: string): string | null {
  const outcome = saveCartAsList(name);
  if (outcome.kind === 'name-refused') return describeListProblem(outcome.problem);
  present(outcome);
  return null;
}

export function useCart(): CartView {
  const lines = useDeferredBehind(useCartStore(({ cart }) => cart.lines));
  return { lines, cost: costOf(lines, useToday()), actions, saveAsList };
}

export function useLineCount(): number {
  return useCartStore(({ cart }) => cart.lines.length);
}

export function useUnitsInCart(sku: string): number {
  return useCartStore(({ cart }) => unitsOf(cart.lines, sku));
}

export function useRejection(sku: string): Rejection['reason'] | undefined {
  return useCartStore(({ cart }) => rejectionOf(cart, sku));
}
