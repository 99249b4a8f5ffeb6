import type { Request } from '@/core/requests/schema';
import { isScan } from '@/core/requests/states';
import { present } from '@/src/presenter';
import { showRequests } from '@/src/presenter/visit';
import { dismissRequests, keepWordsAsText } from '@/src/services/requests/answer';
import { resume } from '@/src/services/requests/resume';
import { whilePending } from '@/src/services/requests/search';
import { useVisitStore } from '@/src/stores/visit';

interface RequestActions extends Record<'close' | 'reword' | 'retry' | 'toggleMore', () => void> {
  /** Only words on their way to a list have it. */
  keepAsText: (() => void) | null;
}

export function useRequestActions(request: Request): RequestActions {
  const { id, state, destination } = request;
  const mayBeText = destination.kind === 'list' && state !== 'answered' && !isScan(request);
  return {
    close: () =>
      state === 'answered'
        ? useVisitStore.setState({ unfolded: [], swapping: null })
        : present(dismissRequests([request])),
    reword: () => showRequests(request, { box: { retrying: id } }),
    retry: () => void whilePending([request], resume([request])).then((changes) => changes.forEach(present)),
    toggleMore: () =>
      useVisitStore.setState(({ expanded }) => ({
        expanded: expanded.includes(id) ? expanded.filter((other) => other !== id) : [...expanded, id],
      })),
    keepAsText: mayBeText ? () => present(keepWordsAsText([request])) : null,
  };
}
