import { create } from 'zustand';
import { CART, isSameDestination, type Destination } from '@/core/destination';
import type { Visit } from '@/core/requests/visit';

export interface VisitState extends Visit {
  /** Whether Results is the screen in front. */
  isShown: boolean;
  /** The one term that the visit began with, until the shopper does anything. Going back then drops it. */
  look: string | null;
  /** Rises whenever the top of the list has something new to show. */
  turn: number;
  /** The text box, and the request that its words will replace. */
  box: { retrying: string | null } | null;
}

export const useVisitStore = create<VisitState>(() => ({
  destination: CART,
  since: 0,
  unfolded: [],
  expanded: [],
  swapping: null,
  isShown: false,
  look: null,
  turn: 0,
  box: null,
}));

/** The visit, if Results is in front and showing that destination's requests. */
export function shownVisit(destination: Destination): VisitState | null {
  const visit = useVisitStore.getState();
  return visit.isShown && isSameDestination(visit.destination, destination) ? visit : null;
}

export function beginVisit(visit: Partial<VisitState>): void {
  useVisitStore.setState({ ...useVisitStore.getInitialState(), isShown: true, ...visit });
}

/** The shopper has moved on: answered sections fold into rows. */
export function moveOn(swapping: Visit['swapping'] = null): void {
  useVisitStore.setState(({ turn }) => ({ unfolded: [], swapping, look: null, turn: turn + 1 }));
}
