import { namedBy } from '@/core/command/namedBy';
import { numeralOf, type Term } from '@/core/command/term';
import type { Destination } from '@/core/destination';
import type { AddedVia } from '@/core/model';
import type { Request } from '@/core/requests/schema';
import { bulkChoice, cardCount, checklistOf, shownMatches, topSection, type Checklist } from '@/core/requests/visit';
import { contentsOf, takeOut, type Held } from '@/src/services/destination';
import { addCards, dismissRequests, swapFor } from '@/src/services/requests/answer';
import { declined, type CommandOutcome } from '@/src/services/requests/outcomes';
import { unansweredIn } from '@/src/services/requests/record';
import { forgetLast, recall } from '@/src/stores/recall';
import { currentRequests } from '@/src/stores/requests';
import { moveOn, shownVisit, useVisitStore } from '@/src/stores/visit';

/** What Results shows, if it is in front. */
export function shownChecklist(destination: Destination): Checklist | null {
  const visit = shownVisit(destination);
  return visit && checklistOf(currentRequests(), visit);
}

export function undoLast(): CommandOutcome {
  const change = recall('change');
  if (!change) return declined('nothing-recent');
  forgetLast();
  return { kind: 'undone', description: change.description, redo: change.undo() };
}

/** Removes the one line that each term names, or else its unanswered request. If any term names none or several, nothing. */
export function removeNamed(destination: Destination, via: AddedVia, terms: readonly Term[]): CommandOutcome {
  const contents = contentsOf(destination) ?? [];
  const lines: Held[] = [];
  const requests: Request[] = [];
  for (const term of terms) {
    const [line, ...others] = namedBy(term, contents, ({ name, product }) => `${name} ${product?.brand ?? ''}`);
    const [request] = namedBy(term, unansweredIn(destination), (each) => each.term.text);
    if (line && others.length > 0)
      return declined(
        `several-in-${destination.kind}`,
        [line, ...others].map(({ name }) => name),
      );
    // "tira 2 leites" takes just two.
    if (line) lines.push(numeralOf(term) ? { ...line, quantity: term.quantity } : line);
    else if (request) requests.push(request);
    else return declined(`none-in-${destination.kind}`, [term.text]);
  }

  const dismissed = dismissRequests(requests);
  if (lines.length === 0) return dismissed ?? declined('no-product');
  const changed = takeOut(destination, lines, via);
  const undo = (): void => {
    changed.undo();
    dismissed?.undo();
  };
  return {
    kind: 'removed',
    lines: [...changed.taken, ...requests.map(({ term }) => ({ ...term, name: term.text }))],
    undo,
  };
}

export function pickCard(destination: Destination, position: number): CommandOutcome {
  const visit = useVisitStore.getState();
  const checklist = shownChecklist(destination);
  const request = checklist && topSection(checklist, visit);
  const match = request && shownMatches(request, cardCount(request, checklist, visit))[position - 1];
  if (!match) return declined('no-such-card');
  moveOn();
  if (visit.swapping?.id === request.id) return swapFor({ request, match }, visit.swapping.old);
  return addCards([{ request, match }]) ?? declined('no-such-card');
}

export function addUsuals(destination: Destination): CommandOutcome {
  const checklist = shownChecklist(destination);
  const bulk = checklist && bulkChoice(checklist);
  if (bulk?.of !== 'usuals') return declined('no-usuals');
  moveOn();
  return addCards(bulk.cards) ?? declined('no-usuals');
}
