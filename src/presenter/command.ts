import { MAX_COMMAND_LENGTH } from '@/core/command/parse';
import { wordsOf } from '@/core/command/term';
import { MAX_REQUESTS, type Origin, type Request } from '@/core/requests/schema';
import type { Card } from '@/core/requests/steps';
import { t } from '@/src/i18n';
import { briefly, counted } from '@/src/i18n/formats';
import { goTo, screenInFront } from '@/src/navigation/navigator';
import { announceChange } from '@/src/presenter/change';
import { showUndoable } from '@/src/presenter/toasts';
import { showRequests } from '@/src/presenter/visit';
import type { NamedUnits } from '@/src/services/change';
import { answerOf, heldOf, takeUsualQuantities } from '@/src/services/requests/answer';
import type { ListAdded } from '@/src/services/requests/fromList';
import type * as Outcome from '@/src/services/requests/outcomes';
import { remember } from '@/src/stores/recall';
import { dismissToast, showToast } from '@/src/stores/toast';
import { shownVisit } from '@/src/stores/visit';
import type { Action } from '@/src/types';

const wordsIn = (requests: readonly Request[]): string => briefly(requests.map(({ term }) => wordsOf(term)));
const unitsIn = (lines: readonly NamedUnits[]): string =>
  briefly(lines.map(({ quantity, name }) => counted(quantity, name)));

function recounted({ lines, undo }: Outcome.Recounted): void {
  const names = briefly(lines.map(({ quantity, name }) => `${quantity} × ${name}`));
  showUndoable(t('added.recounted', { names }), undo);
}

function offersFor(card: Card): Action[] {
  const { request, match } = card;
  const offers: Action[] = [];
  if ((match.usualQuantity ?? 0) > heldOf(card)) {
    const take = (): void => {
      const outcome = takeUsualQuantities([card]);
      if (outcome) recounted(outcome);
    };
    offers.push({ label: t('results.takeUsual', { quantity: match.usualQuantity }), run: take });
  }
  // On Results the answer's row has "Swap".
  if (!shownVisit(request.destination) && request.matches.length > 1) {
    const swap = (): void => showRequests(request, { swapping: { id: request.id, old: answerOf(card) } });
    offers.push({ label: t('added.others'), run: swap });
  }
  return offers;
}

function answered({ changed, cards: [card, ...others], remaining }: Outcome.Answered): void {
  if (others.length > 0) announceChange(changed, { note: remaining > 0 && t('added.stillOpen', { count: remaining }) });
  else announceChange(changed, { offers: card && changed.added.length > 0 ? offersFor(card) : [] });
}

function keptAsText({ changed }: Outcome.KeptAsText): void {
  announceChange(changed, { note: changed.added.length > 0 && t('added.asText', { count: changed.added.length }) });
}

/** A shopper who went on to something else while the search ran is offered the results, and not taken to them. */
function isAwaited({ destination, via }: Origin): boolean {
  if (shownVisit(destination)) return true;
  const screen = screenInFront();
  return destination.kind === 'list'
    ? screen === 'ListDetail'
    : screen === 'Home' || (screen === 'Cart' && via === 'voice');
}

function searched({ origin, requests, keptAsText: changed, undo }: Outcome.Searched): void {
  dismissToast();
  remember('change', { description: wordsIn(requests), undo });
  if (changed) keptAsText({ kind: 'kept-as-text', changed: { ...changed, undo } });
  const [first, ...others] = requests;
  if (!first) return;
  if (!isAwaited(origin))
    showToast('done', t('results.ready'), [{ label: t('results.view'), run: () => showRequests(origin) }]);
  else showRequests(origin, { look: others.length === 0 && origin.destination.kind === 'cart' ? first.id : null });
}

export const commandPresenters = {
  answered,
  recounted,
  searched,
  'kept-as-text': keptAsText,

  reasked({ origin, requests, undo }: Outcome.Reasked): void {
    if (isAwaited(origin)) showRequests(origin);
    showUndoable(t('added.reasked', { names: wordsIn(requests) }), undo);
  },
  queued({ reason, requests, undo }: Outcome.Queued): void {
    remember('change', { description: wordsIn(requests), undo });
    showToast('problem', t(reason === 'offline' ? 'command.queuedOffline' : 'command.queued'));
  },
  removed({ lines, undo }: Outcome.Removed): void {
    showUndoable(t('product.removed', { name: unitsIn(lines) }), undo);
  },
  dismissed({ names, undo }: Outcome.Dismissed): void {
    showUndoable(t('added.dismissed', { names: briefly(names) }), undo);
  },
  undone({ description, redo }: Outcome.Undone): void {
    // Not remembered as a change, or a second "anular" would add the product again.
    const actions = redo ? [{ label: t('common.undo'), run: () => showUndoable(description, redo()) }] : [];
    showToast('done', t('added.undone', { description }), actions);
  },
  declined({ why, names = [] }: Outcome.Declined): void {
    const limits = { length: MAX_COMMAND_LENGTH, requests: MAX_REQUESTS };
    showToast('problem', t(`command.declined.${why}`, { names: briefly(names), ...limits }));
  },
  failed({ reason }: Outcome.Failed): void {
    showToast('problem', t(`reason.${reason}`));
  },
  'list-added'({ changed, origin, leftOut }: ListAdded): void {
    if (changed.added.length + changed.capped.length + changed.unfit.length > 0) announceChange(changed);
    // The list itself names what was left out.
    if (origin) showRequests(origin);
    else if (leftOut.length === 0) goTo('Tabs', { screen: 'Cart' });
  },
  overheard: (_: Outcome.ForMicrophone): void => {},
  done: (_: Outcome.ForMicrophone): void => {},
};
