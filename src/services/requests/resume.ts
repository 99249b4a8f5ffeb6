import { lisbonDay } from '@/core/day';
import { isTransient } from '@/core/refusal';
import type { Request } from '@/core/requests/schema';
import { isScan } from '@/core/requests/states';
import type { Changed } from '@/src/services/change';
import { addScans } from '@/src/services/requests/scans';
import { searchRequests } from '@/src/services/requests/search';
import { currentRequests, usePendingStore } from '@/src/stores/requests';

/** A phone can think that it is online while the server is out of reach, and is then told of no change. */
export const RESUME_EVERY_MS = 15_000;

/** Searches the terms among these requests, and adds the codes. */
export async function resume(requests: readonly Request[]): Promise<Changed[]> {
  const terms = requests.filter((request) => !isScan(request));
  const [changes] = await Promise.all([addScans(requests.filter(isScan)), terms.length > 0 && searchRequests(terms)]);
  return changes;
}

/** Terms past the tenth wait for a tap. Cards of an earlier day are fetched again, for today's prices. */
function isDue(request: Request, today: string): boolean {
  if (request.state !== 'waiting') return request.state === 'open' && !isScan(request) && request.searchedOn !== today;
  return request.reason !== 'overflow' && request.reason !== 'no-room' && isTransient(request.reason);
}

export function resumeDue(): Promise<Changed[]> {
  const { ids: pending } = usePendingStore.getState();
  const today = lisbonDay();
  return resume(Object.values(currentRequests()).filter((each) => !pending.includes(each.id) && isDue(each, today)));
}
