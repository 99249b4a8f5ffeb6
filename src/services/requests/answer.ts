import { unitsOf } from '@/core/cart';
import { MAX_QUANTITY, type SentLine } from '@/core/model';
import type { Request } from '@/core/requests/schema';
import { answersOf } from '@/core/requests/states';
import { choose, dismiss, keepAsText, recount, swap, together, type Card, type Step } from '@/core/requests/steps';
import type { Changed } from '@/src/services/change';
import { contentsOf, unitsHeld } from '@/src/services/destination';
import { commit, type Committed } from '@/src/services/requests/commit';
import type { Answered, Dismissed, KeptAsText, Recounted } from '@/src/services/requests/outcomes';
import { unansweredIn } from '@/src/services/requests/record';
import { currentRequests } from '@/src/stores/requests';

/** How many of the card's product its destination holds, from this request or not. */
export function heldOf({ request, match }: Card): number {
  return unitsHeld(contentsOf(request.destination), match.product.sku);
}

/** The units that the card's request added and that are still there. */
export function answerOf(card: Card): SentLine {
  const { sku } = card.match.product;
  return { sku, quantity: Math.min(unitsOf(answersOf(latest(card).request), sku), heldOf(card)) };
}

/** A toast or a quick second tap may hold the request as it was a step ago. */
function latest(card: Card): Card {
  const request = currentRequests()[card.request.id];
  return request && request.state !== 'waiting' ? { ...card, request } : card;
}

function commitAll([first, ...others]: readonly Step[]): Committed | null {
  return first ? commit(together([first, ...others])) : null;
}

function answered(changed: Committed, cards: readonly Card[]): Answered & { changed: Committed } {
  const remaining = cards[0] ? unansweredIn(cards[0].request.destination).length : 0;
  return { kind: 'answered', changed, cards, remaining };
}

export function addCards(cards: readonly Card[]): ReturnType<typeof answered> | null {
  const changed = commitAll(cards.map(latest).map(choose));
  return changed && answered(changed, cards);
}

export function swapFor(card: Card, old: SentLine): Answered {
  return answered(commit(swap(latest(card), old)), [card]);
}

/** "−" on a card. With the last unit that the request added, the request is open again. */
export function takeOneBack(card: Card): void {
  commit(recount(latest(card).request, card.match.product, -1));
}

/** The stepper of an answer's row. It has nothing to say, short of the line going or reaching its limit. */
export function stepRow(card: Card, by: 1 | -1): Changed | null {
  const held = heldOf(card);
  const { request, match } = latest(card);
  const { put = [], ...step } = recount(request, match.product, by);
  // Removing the line ends the request. Lowering units that were there before it leaves it answered.
  const isSpent = put.some(({ state }) => state === 'open');
  const changed = commit(isSpent ? { ...step, drop: held === 1 ? put : [] } : { ...step, put });
  return held + by === 0 || held + by > MAX_QUANTITY ? changed : null;
}

export function takeUsualQuantities(cards: readonly Card[]): Recounted | null {
  const distinct = [...new Map(cards.map((card) => [card.match.product.sku, latest(card)])).values()];
  const short = distinct.flatMap((card) => {
    const quantity = card.match.usualQuantity ?? 0;
    return quantity > heldOf(card) ? { card, name: card.match.product.name, quantity } : [];
  });
  const changed = commitAll(
    short.map(({ card, quantity }) => recount(card.request, card.match.product, quantity - heldOf(card))),
  );
  return changed && { kind: 'recounted', lines: short, undo: changed.undo };
}

export function keepWordsAsText(requests: readonly Request[]): (KeptAsText & { changed: Committed }) | null {
  const changed = commitAll(requests.map(keepAsText));
  return changed && { kind: 'kept-as-text', changed };
}

export function dismissRequests(requests: readonly Request[]): Dismissed | null {
  const changed = commitAll(requests.map(dismiss));
  return changed && { kind: 'dismissed', names: requests.map(({ term }) => term.text), undo: changed.undo };
}
