import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { MINUTE_MS } from '@/core/durations';
import type { Purchase } from '@/core/purchases';
import { diagnose } from '@/src/logger';
import { call } from '@/src/services/backend';
import { queryClient } from '@/src/services/connection';
import { rememberProducts } from '@/src/stores/products';

const FRESH_MS = 5 * MINUTE_MS;
const MAX_CALLS = 30;

/** Opens the key of each query that is answered from the server's copy of the purchase history. */
const FROM_COPY = ['history', 'copy'];

export type PurchasesCall = 'getPurchases' | 'getPromotions';

/** Years of orders take the server several calls to fetch. */
const callUntilLoaded: typeof call = async (name, request) => {
  for (let calls = 1; ; calls++) {
    try {
      return await call(name, request);
    } catch (error) {
      if (diagnose(error) !== 'orders-loading' || calls === MAX_CALLS) throw error;
    }
  }
};

async function fetchPurchases(name: PurchasesCall): Promise<Purchase[]> {
  const { purchases } = await callUntilLoaded(name, { refresh: false });
  rememberProducts(purchases.flatMap(({ product }) => product ?? []));
  return purchases;
}

async function rereadCopy(): Promise<void> {
  // An answer that is on its way may be from the old copy.
  await queryClient.cancelQueries({ queryKey: FROM_COPY });
  await queryClient.invalidateQueries({ queryKey: FROM_COPY });
}

export const purchasesQuery = (name: PurchasesCall): UseQueryOptions<Purchase[]> => ({
  queryKey: [...FROM_COPY, name],
  queryFn: () => fetchPurchases(name),
  staleTime: FRESH_MS,
});

export const promotionCountQuery = (today: string): UseQueryOptions<number> => ({
  queryKey: [...FROM_COPY, 'count', today],
  queryFn: async () => (await callUntilLoaded('getPromotions', { refresh: false, countOnly: true })).count,
  staleTime: FRESH_MS,
});

export const purchaseSyncQuery = queryOptions({
  queryKey: ['history', 'sync'],
  // No screen shows its state.
  notifyOnChangeProps: [],
  async queryFn() {
    const { hasChanged } = await callUntilLoaded('syncPurchases', {});
    if (hasChanged) await rereadCopy();
    return hasChanged;
  },
});

/** Has the server look for new orders, if any are likely. It never fails: the last copy then stays in use. */
export function syncPurchases(): void {
  void queryClient.prefetchQuery(purchaseSyncQuery);
}

/** Has the server fetch the orders now. */
export async function refreshPurchases(): Promise<void> {
  await callUntilLoaded('getPromotions', { refresh: true, countOnly: true });
  await rereadCopy();
}
