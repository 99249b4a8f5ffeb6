import { refinedTerm } from '@/core/command/refine';
import type { Term } from '@/core/command/term';
import { isSameDestination, type Destination } from '@/core/destination';
import { clampQuantity, type AddedVia, type Product } from '@/core/model';
import type { Request } from '@/core/requests/schema';
import { notFound } from '@/core/requests/states';
import { askAgain, recount, unitsChange } from '@/core/requests/steps';
import { chosenMatches, usualCard } from '@/core/requests/visit';
import { diagnose } from '@/src/logger';
import { contentsOf, unitsHeld } from '@/src/services/destination';
import { addCards, answerOf } from '@/src/services/requests/answer';
import { commit, undoAll } from '@/src/services/requests/commit';
import { declined, type CommandOutcome } from '@/src/services/requests/outcomes';
import { openedNow, searchTerms } from '@/src/services/requests/search';
import { recall, remember } from '@/src/stores/recall';
import { currentRequests } from '@/src/stores/requests';
import { moveOn } from '@/src/stores/visit';

function lastIn(destination: Destination): { request?: Request; product?: Product } {
  const subject = recall('subject');
  if (!subject || !isSameDestination(subject.destination, destination)) return {};
  return { request: currentRequests()[subject.requestId ?? ''], product: subject.product };
}

/** Searches first, so that a failure leaves the old answer where it is. */
async function askInstead({ id, destination }: Request, term: Term): Promise<CommandOutcome> {
  try {
    const [sections = []] = await searchTerms([term]);
    const request = currentRequests()[id];
    if (!request) return declined('nothing-recent');

    const requests = openedNow(request, sections.length > 0 ? sections : [notFound(term)]);
    const answers =
      request.state === 'answered' ? chosenMatches(request).map((match) => answerOf({ request, match })) : [];
    const changed = commit(askAgain(request, answers, requests));
    remember('subject', { destination, requestId: id });
    moveOn();
    const added = requests.length === 1 && addCards(requests.flatMap((each) => usualCard(each) ?? []));
    if (added) return { ...added, changed: { ...added.changed, undo: undoAll([changed.undo, added.changed.undo]) } };
    return { kind: 'reasked', origin: request, requests, undo: changed.undo };
  } catch (error) {
    return { kind: 'failed', reason: diagnose(error) };
  }
}

/** "sem lactose", right after "leite". Null if no term came just before. */
export function refineLast(destination: Destination, qualifier: string): Promise<CommandOutcome> | null {
  const { request } = lastIn(destination);
  return request ? askInstead(request, refinedTerm(request.term, qualifier)) : null;
}

/** After "12 ovos" gave one box, "afinal são 6" counts eggs and not boxes. */
function countsPieces(request: Request): boolean {
  return request.state === 'answered' && chosenMatches(request).some(({ units }) => units < request.term.quantity);
}

/** "afinal são 3" or "mais um". A term that is not answered yet is asked again with the new quantity. */
export async function recountLast(
  destination: Destination,
  via: AddedVia,
  change: { to: number } | { by: number },
): Promise<CommandOutcome> {
  const { request, product } = lastIn(destination);
  const from = (quantity: number): number => clampQuantity('to' in change ? change.to : quantity + change.by);
  if (request && (request.state !== 'answered' || ('to' in change && countsPieces(request)))) {
    const { numeral: _, ...term } = request.term;
    return askInstead(request, { ...term, quantity: from(term.quantity) });
  }

  const held = product ? unitsHeld(contentsOf(destination), product.sku) : 0;
  if (!product || held === 0) return declined('nothing-recent');
  const quantity = from(held);
  const by = quantity - held;
  const step =
    request?.state === 'answered' ? recount(request, product, by) : { destination, via, ...unitsChange(product, by) };
  return { kind: 'recounted', lines: [{ name: product.name, quantity }], undo: commit(step).undo };
}
