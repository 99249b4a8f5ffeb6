import { rejectionOf, unitsOf } from '@/core/cart';
import { answersOf } from '@/core/requests/states';
import { unitsInSwap, unitsPerTap, type Card } from '@/core/requests/steps';
import { goBack } from '@/src/navigation/navigator';
import { present } from '@/src/presenter';
import { contentsOf, unitsHeld } from '@/src/services/destination';
import { addCards, answerOf, stepRow, swapFor, takeOneBack, takeUsualQuantities } from '@/src/services/requests/answer';
import { useCartStore } from '@/src/stores/cart';
import { useListsStore } from '@/src/stores/lists';
import { dismissToast } from '@/src/stores/toast';
import { moveOn, useVisitStore } from '@/src/stores/visit';

/** Selects the number alone, so that a tap draws only its own card again. */
function useHeld({ request: { destination }, match: { product } }: Card): number {
  const inCart = useCartStore(({ cart }) => (destination.kind === 'cart' ? unitsOf(cart.lines, product.sku) : 0));
  const onList = useListsStore((lists) =>
    destination.kind === 'list' ? unitsHeld(contentsOf(destination, undefined, lists), product.sku) : 0,
  );
  return inCart + onList;
}

function keepUnfolded({ request: { id } }: Card): void {
  useVisitStore.setState(({ unfolded, swapping }) => ({
    unfolded: [...unfolded.filter((other) => other !== id), id],
    swapping: swapping?.id === id ? null : swapping,
    look: null,
  }));
}

interface CardView {
  held: number;
  /** What a tap adds. */
  units: number;
  /** A tap puts it in the place of another product. */
  isSwap: boolean;
  rejection: ReturnType<typeof rejectionOf>;
  add: () => void;
  takeOne: (() => void) | null;
}

/** A card in an open section. */
export function useCard(card: Card): CardView {
  const { request, match } = card;
  const old = useVisitStore(({ swapping }) => (swapping?.id === request.id ? swapping.old : null));
  const swapped = old && old.sku !== match.product.sku ? old : null;
  const held = useHeld(card);

  function add(): void {
    // "Choose another" leads back to where the line was, which offers to send again.
    const leadsBack = request.term.replaces && useVisitStore.getState().look === request.id;
    if (swapped) useVisitStore.setState({ swapping: null });
    else keepUnfolded(card);
    present(swapped ? swapFor(card, swapped) : addCards([card]));
    if (leadsBack) goBack();
  }

  function takeOne(): void {
    dismissToast();
    keepUnfolded(card);
    takeOneBack(card);
  }

  return {
    held,
    units: swapped ? unitsInSwap(card, swapped) : unitsPerTap(card),
    isSwap: swapped !== null || (request.state === 'open' && request.term.replaces !== undefined),
    rejection: useCartStore(({ cart }) => rejectionOf(cart, match.product.sku)),
    add,
    takeOne: held > 0 && unitsOf(answersOf(request), match.product.sku) > 0 ? takeOne : null,
  };
}

interface AnswerView extends Record<'raise' | 'lower' | 'swap', () => void> {
  held: number;
  takeUsual: (() => void) | null;
}

/** A card that was added, as its row. */
export function useAnswer(card: Card): AnswerView {
  const held = useHeld(card);
  return {
    held,
    raise: () => present(stepRow(card, 1)),
    lower: () => present(stepRow(card, -1)),
    swap: () => moveOn({ id: card.request.id, old: answerOf(card) }),
    takeUsual: (card.match.usualQuantity ?? 0) > held ? () => present(takeUsualQuantities([card])) : null,
  };
}
