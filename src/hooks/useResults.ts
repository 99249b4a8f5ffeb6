import { strongLead, unitsFor } from '@/core/command/choose';
import type { Choice, Product } from '@/core/model';
import type { Match, Section } from '@/core/search/section';
import { addTo, heldIn, takeOneFrom } from '../services/destination';
import { useCartStore } from '../stores/cart';
import { useListsStore } from '../stores/lists';
import { useResultsStore } from '../stores/results';
import type { Destination } from '../types';
import { useTask, type Task } from './useTask';

export interface Card extends Match {
  /** How many the destination holds. */
  held: number;
  /** What a tap on "+" adds. */
  step: number;
  /** Whether the one button for all the sections adds this card. */
  isLead: boolean;
}

export interface CardActions {
  destination: Destination;
  add: (choice: Choice) => void;
  takeOne: (product: Product) => void;
}

export interface Shelf {
  section: Section;
  cards: Card[];
  /** Whether something was added from it. */
  isDone: boolean;
}

interface ResultsView {
  id: string;
  shelves: Shelf[];
  leads: { count: number; areUsual: boolean; add: () => void } | null;
  waiting: (Task & { message: string }) | null;
  actions: CardActions;
}

export function useResults(destination: Destination): ResultsView {
  const { id, sections, via, heldBefore, waiting } = useResultsStore();
  const held = heldIn(destination, useCartStore().cart, useListsStore());
  const searchWaiting = useTask(async () => waiting?.search());

  const wasAdded = ({ product: { sku } }: Match): boolean => (held.get(sku) ?? 0) > (heldBefore.get(sku) ?? 0);
  const leading = sections.filter((section) => strongLead(section) && !section.matches.some(wasAdded));
  const hasLeads = leading.length > 1;

  const shelves = sections.map((section) => ({
    section,
    isDone: section.matches.some(wasAdded),
    cards: section.matches.map((match, index) => ({
      ...match,
      held: held.get(match.product.sku) ?? 0,
      step: wasAdded(match) ? 1 : unitsFor(section.term, match.product),
      isLead: hasLeads && index === 0 && leading.includes(section),
    })),
  }));
  const leads = {
    count: leading.length,
    areUsual: leading.every(({ matches }) => matches[0]?.bought),
    add: () =>
      addTo(
        destination,
        leading.flatMap((section) => strongLead(section) ?? []),
        via,
      ),
  };

  return {
    id,
    shelves,
    leads: hasLeads ? leads : null,
    waiting: waiting ? { ...searchWaiting, message: waiting.message } : null,
    actions: {
      destination,
      add: (choice) => addTo(destination, [choice], via),
      takeOne: (product) => takeOneFrom(destination, product),
    },
  };
}
