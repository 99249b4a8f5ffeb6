import { DAY_MS, HOUR_MS } from '@/core/durations';
import type { ShopperHandler } from '@/functions/src/callable';
import { handoffsRef } from '@/functions/src/firestore';
import { refetchHistory } from '@/functions/src/purchases/fetchHistory';
import { type History, readHistory } from '@/functions/src/purchases/storedHistory';

const FRESH_FOR_MS = 6 * HOUR_MS;
/** How long after a hand-off its order is looked for at every return to the app. */
const CHECKOUT_WITHIN_MS = DAY_MS;

async function isOrderExpected(shopperId: string, { lastOrderAt }: History): Promise<boolean> {
  const since = new Date(Math.max(lastOrderAt ?? 0, Date.now() - CHECKOUT_WITHIN_MS)).toISOString();
  return !(await handoffsRef(shopperId).where('createdAt', '>', since).limit(1).select().get()).empty;
}

export const syncPurchases: ShopperHandler<'syncPurchases'> = async (_, shopperId) => {
  const copy = await readHistory(shopperId);
  // An empty copy is never fresh: it may have come of a fault, and asking again costs one empty page.
  const isFresh = copy.stats.length > 0 && Date.now() - (copy.fetchedAt ?? 0) < FRESH_FOR_MS;
  if (isFresh && !(await isOrderExpected(shopperId, copy))) return { hasChanged: false };
  const { hasChanged } = await refetchHistory(shopperId);
  return { hasChanged };
};
