import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@/core/durations';
import { call } from '@/src/services/backend';

/**
 * Searches for nothing when the app opens or returns, so that a server starts and indexes the catalogue while the
 * shopper is still speaking. If it fails, the first real search does that work.
 */
export function useWarmSearch(): void {
  useQuery({
    queryKey: ['warm-search'],
    queryFn: () => call('searchProducts', { terms: [] }),
    staleTime: MINUTE_MS,
    notifyOnChangeProps: [],
  });
}
