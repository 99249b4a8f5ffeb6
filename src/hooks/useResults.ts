import { useDeferredValue } from 'react';
import { wordsOf } from '@/core/command/term';
import type { Destination } from '@/core/destination';
import { isUnanswered } from '@/core/requests/collection';
import type { WaitingRequest } from '@/core/requests/schema';
import { isScan } from '@/core/requests/states';
import { bulkChoice, cardCount, checklistOf, topSection, type BulkChoice, type Checklist } from '@/core/requests/visit';
import { useTask, type Task } from '@/src/hooks/useTask';
import { present } from '@/src/presenter';
import { contentsOf, unitsHeld } from '@/src/services/destination';
import { addCards, dismissRequests, takeUsualQuantities } from '@/src/services/requests/answer';
import type { CommandOutcome } from '@/src/services/requests/outcomes';
import { resume } from '@/src/services/requests/resume';
import { whilePending } from '@/src/services/requests/search';
import { useCartStore } from '@/src/stores/cart';
import { useListsStore } from '@/src/stores/lists';
import { usePendingStore, useRequestsStore } from '@/src/stores/requests';
import { moveOn, useVisitStore } from '@/src/stores/visit';

export interface ResultsView extends Omit<Checklist, 'sections'> {
  sections: { request: Checklist['sections'][number]; cardCount: number; isTop: boolean }[];
  /** With those of earlier visits. */
  toChoose: number;
  waiting: (Task & { count: number; reason: WaitingRequest['reason'] }) | null;
  bulk: { of: BulkChoice['of']; count: number; add: () => void } | null;
  showEarlier: () => void;
  /** Each of these two is there once it would act on several. */
  dismissAll: (() => void) | null;
  takeUsuals: (() => void) | null;
  /** The text box, if it is open, with the words of the request that is being tried again. */
  box: { key: string; text: string } | null;
  toggleBox: () => void;
}

function finish(outcome: CommandOutcome | null): void {
  moveOn();
  present(outcome);
}

const showEarlier = (): void => useVisitStore.setState({ since: 0, look: null });
const toggleBox = (): void => useVisitStore.setState(({ box }) => ({ box: box ? null : { retrying: null } }));

export function useResults(destination: Destination): ResultsView {
  // A tap's own card and its toast are drawn first, and the rest of the checklist just after.
  const requests = useDeferredValue(useRequestsStore());
  const visit = { ...useDeferredValue(useVisitStore()), destination };
  const pending = useDeferredValue(usePendingStore(({ ids }) => ids));
  const contents = contentsOf(destination, useDeferredValue(useCartStore().cart), useDeferredValue(useListsStore()));

  const checklist = checklistOf(requests, visit);
  const top = topSection(checklist, visit);
  const bulk = bulkChoice(checklist);
  const unanswered = checklist.sections.filter(isUnanswered);
  const waiting = unanswered.filter((each) => each.state === 'waiting').filter(({ id }) => !pending.includes(id));
  const answers = checklist.answers.filter(({ match }) => unitsHeld(contents, match.product.sku) > 0);
  const short = answers.filter(({ match }) => (match.usualQuantity ?? 0) > unitsHeld(contents, match.product.sku));
  const retried = requests[visit.box?.retrying ?? ''];
  const search = useTask(async () => (await whilePending(waiting, resume(waiting))).forEach(present));

  return {
    sections: checklist.sections.map((request) => ({
      request,
      cardCount: cardCount(request, checklist, visit),
      isTop: request === top,
    })),
    earlier: checklist.earlier,
    answers,
    toChoose: unanswered.length + checklist.earlier.length,
    waiting: waiting[0] ? { ...search, count: waiting.length, reason: waiting[0].reason } : null,
    bulk: bulk && { of: bulk.of, count: bulk.cards.length, add: () => finish(addCards(bulk.cards)) },
    showEarlier,
    dismissAll: unanswered.length > 1 ? () => finish(dismissRequests(unanswered)) : null,
    takeUsuals: short.length > 1 ? () => finish(takeUsualQuantities(short)) : null,
    box: visit.box && { key: retried?.id ?? '', text: retried && !isScan(retried) ? wordsOf(retried.term) : '' },
    toggleBox,
  };
}
