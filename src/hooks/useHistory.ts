import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/core/durations';
import type { Product } from '@/core/model';
import { isOnPromotion } from '@/core/money';
import type { Purchase } from '@/core/purchases';
import { type Reason } from '@/core/refusal';
import { fold } from '@/core/text';
import { useIsLinked } from '@/src/hooks/useAccount';
import { useTask, type Task } from '@/src/hooks/useTask';
import { useToday } from '@/src/hooks/useToday';
import { diagnose } from '@/src/logger';
import { present } from '@/src/presenter';
import { call } from '@/src/services/backend';
import { changeCart } from '@/src/services/cart';
import { queryClient } from '@/src/services/connection';
import { rememberProducts } from '@/src/stores/products';

const FRESH_MS = 5 * MINUTE_MS;

type HistoryCall = 'getPurchases' | 'getPromotions';

export interface History {
  /** Undefined until they have loaded. */
  purchases: Purchase[] | undefined;
  failure: Reason | null;
  retry: () => void;
  /** Has the server ask the retailer for the latest orders. */
  refresh: Task;
  add: (product: Product) => void;
}

async function fetchHistory(name: HistoryCall, refresh: boolean): Promise<Purchase[]> {
  const { purchases } = await call(name, { refresh });
  rememberProducts(purchases.flatMap(({ product }) => product ?? []));
  return purchases;
}

async function refreshHistory(name: HistoryCall): Promise<void> {
  queryClient.setQueryData(['history', name], await fetchHistory(name, true));
  void queryClient.invalidateQueries({ queryKey: ['history'], predicate: ({ queryKey }) => queryKey[1] !== name });
}

const add = (product: Product): void => present(changeCart({ add: [{ product, quantity: 1 }] }, 'history'));

function useHistory(name: HistoryCall): History {
  const { data, error, refetch } = useQuery({
    queryKey: ['history', name],
    queryFn: () => fetchHistory(name, false),
    enabled: useIsLinked(),
    staleTime: FRESH_MS,
  });
  return {
    purchases: data,
    failure: error && diagnose(error),
    retry: () => void refetch(),
    refresh: useTask(() => refreshHistory(name)),
    add,
  };
}

/** The purchases whose name or brand holds every word of the filter, whatever its accents and case. */
export function usePurchases(filter: string): History {
  const { purchases, ...history } = useHistory('getPurchases');
  const texts = useMemo(
    () => purchases?.map(({ name, product }) => fold(product ? `${product.name} ${product.brand}` : name)),
    [purchases],
  );
  const words = fold(filter).split(/\s+/);
  return {
    ...history,
    purchases: purchases?.filter((_, index) => words.every((word) => texts?.[index]?.includes(word))),
  };
}

export function usePromotions(): History {
  const { purchases, ...history } = useHistory('getPromotions');
  const today = useToday();
  return { ...history, purchases: purchases?.filter(({ product }) => product && isOnPromotion(product, today)) };
}
