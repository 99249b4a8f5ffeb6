import type { Origin } from '@/core/requests/schema';
import { goTo } from '@/src/navigation/navigator';
import { beginVisit, shownVisit, useVisitStore, type VisitState } from '@/src/stores/visit';

/** Opens Results on what was asked from that command on. If it is in front already, the command joins its visit. */
export function showRequests(
  { destination, askedAt }: Pick<Origin, 'destination' | 'askedAt'>,
  { look = null, ...state }: Partial<VisitState> = {},
): void {
  const shown = shownVisit(destination);
  if (shown) return useVisitStore.setState({ since: Math.min(shown.since, askedAt), ...state });
  beginVisit({ destination, since: askedAt, look, ...state });
  goTo('Results', { destination });
}
