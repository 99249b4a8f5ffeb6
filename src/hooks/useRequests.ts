import { useShallow } from 'zustand/react/shallow';
import { CART, type Destination } from '@/core/destination';
import type { Choice } from '@/core/model';
import { isUnanswered, requestsFor } from '@/core/requests/collection';
import type { Request } from '@/core/requests/schema';
import { replacementOf } from '@/core/requests/states';
import { useDeferredBehind } from '@/src/hooks/useDeferredBehind';
import { present } from '@/src/presenter';
import { showRequests } from '@/src/presenter/visit';
import { declined } from '@/src/services/requests/outcomes';
import { recordAndSearch } from '@/src/services/requests/search';
import { usePendingStore, useRequestsStore } from '@/src/stores/requests';

export function useIsPending({ id }: Request): boolean {
  return usePendingStore(({ ids }) => ids.includes(id));
}

/** What is left to choose. A request that is being searched for the first time is not left yet. */
export function useLeftToChoose(destination: Destination): { requests: Request[]; show: () => void } {
  const pending = usePendingStore(({ ids }) => ids);
  const isLeft = (request: Request): boolean => isUnanswered(request) && !pending.includes(request.id);
  const requests = useRequestsStore(useShallow((all) => requestsFor(all, destination).filter(isLeft)));
  return {
    requests: useDeferredBehind(requests),
    show: () => showRequests({ destination, askedAt: 0 }),
  };
}

function chooseAnother({ product, quantity }: Choice): void {
  const recorded = recordAndSearch([replacementOf(product, quantity)], CART, 'text');
  if (recorded) showRequests(recorded.origin, { look: recorded.requests[0]?.id });
  else present(declined('too-many'));
}

/** Shows the products that are most like a cart line's, for one tap to replace it. */
export function useChooseAnother(): (line: Choice) => void {
  return chooseAnother;
}
