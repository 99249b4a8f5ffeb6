import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Product } from '@/core/model';
import { isOnPromotion } from '@/core/money';
import { filterPurchases } from '@/core/purchaseFilter';
import type { Purchase } from '@/core/purchases';
import { type Reason, reasonOf } from '@/core/refusal';
import { useIsLinked } from '@/src/hooks/useAccount';
import { useTask, type Task } from '@/src/hooks/useTask';
import { useToday } from '@/src/hooks/useToday';
import { present } from '@/src/presenter';
import { changeCart } from '@/src/services/cart';
import {
  promotionCountQuery,
  type PurchasesCall,
  purchasesQuery,
  purchaseSyncQuery,
  refreshPurchases,
} from '@/src/services/purchases';

export interface PurchasesView {
  /** Undefined until they have loaded. */
  purchases: Purchase[] | undefined;
  failure: Reason | null;
  retry: () => void;
  /** Has the server ask the retailer for the latest orders. */
  refresh: Task;
  add: (product: Product) => void;
}

const add = (product: Product): void => present(changeCart({ add: [{ product, quantity: 1 }] }, 'history'));

/** Shows the server's copy at once, and looks for new orders whenever the screen or the app comes to the front. */
function usePurchasesView(name: PurchasesCall): PurchasesView {
  const [isLinked, isFocused] = [useIsLinked(), useIsFocused()];
  const enabled = isLinked && isFocused;
  const { data, error, refetch } = useQuery({ ...purchasesQuery(name), enabled });
  useQuery({ ...purchaseSyncQuery, enabled });
  return {
    purchases: isLinked ? data : undefined,
    failure: error && reasonOf(error),
    retry: () => void refetch(),
    refresh: useTask(refreshPurchases),
    add,
  };
}

export function usePurchases(filter: string): PurchasesView {
  const { purchases, ...view } = usePurchasesView('getPurchases');
  return { ...view, purchases: purchases && filterPurchases(purchases, filter) };
}

export function usePromotions(): PurchasesView {
  const { purchases, ...view } = usePurchasesView('getPromotions');
  const today = useToday();
  return { ...view, purchases: purchases?.filter(({ product }) => product && isOnPromotion(product, today)) };
}

/** Undefined until it is known. It also keeps the purchases fresh for search, whenever the app opens or returns. */
export function usePromotionCount(): number | undefined {
  const enabled = useIsLinked();
  const { data } = useQuery({ ...promotionCountQuery(useToday()), enabled });
  useQuery({ ...purchaseSyncQuery, enabled });
  return enabled ? data : undefined;
}
