import { strongLead } from '@/core/command/choose';
import type { Choice, Product } from '@/core/model';
import type { Match, Section } from '@/core/search/section';
import { useTask, type Task } from '@/src/hooks/useTask';
import { addTo, heldIn, takeOneFrom } from '@/src/services/destination';
import { notePicks, pickOf } from '@/src/services/search';
import { useCartStore } from '@/src/stores/cart';
import { useListsStore } from '@/src/stores/lists';
import { useResultsStore } from '@/src/stores/results';
import type { Destination } from '@/src/types';

export interface Card extends Match {
  section: Section;
  /** How many the destination holds. */
  held: number;
  /** Whether it was added from its section already. */
  wasAdded: boolean;
  /** Whether the one button for all the sections adds this card. */
  isLead: boolean;
}

export interface CardActions {
  destination: Destination;
  add: (section: Section, choice: Choice) => void;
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
  const { id, sections, via, picks, waiting } = useResultsStore();
  const held = heldIn(destination, useCartStore().cart, useListsStore());
  const searchWaiting = useTask(async () => waiting?.search());

  const wasAdded = (section: Section, { product: { sku } }: Match): boolean =>
    picks.some((pick) => pick.section === section && pick.sku === sku && (held.get(sku) ?? 0) > pick.heldBefore);
  const isDone = (section: Section): boolean => section.matches.some((match) => wasAdded(section, match));
  const leading = sections.flatMap((section) => {
    const choice = strongLead(section);
    return choice && !isDone(section) ? { ...choice, section } : [];
  });
  const hasLeads = leading.length > 1;

  function add(choices: (Choice & { section: Section })[]): void {
    notePicks(choices.map(({ section, product }) => pickOf(destination, section, product)));
    addTo(destination, choices, via);
  }

  const shelves = sections.map((section) => ({
    section,
    isDone: isDone(section),
    cards: section.matches.map((match, index) => ({
      ...match,
      section,
      held: held.get(match.product.sku) ?? 0,
      wasAdded: wasAdded(section, match),
      isLead: hasLeads && index === 0 && leading.some((lead) => lead.section === section),
    })),
  }));
  const leads = {
    count: leading.length,
    areUsual: leading.every(({ section }) => section.matches[0]?.bought),
    add: () => add(leading),
  };

  return {
    id,
    shelves,
    leads: hasLeads ? leads : null,
    waiting: waiting ? { ...searchWaiting, message: waiting.message } : null,
    actions: {
      destination,
      add: (section, choice) => add([{ ...choice, section }]),
      takeOne: (product) => takeOneFrom(destination, product),
    },
  };
}
