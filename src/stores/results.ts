import { create } from 'zustand';
import type { AddedVia } from '@/core/model';
import type { Section } from '@/core/search/section';

/** A card that was added from. It counts while the destination holds more than before, so an undo ends it. */
export interface Picked {
  section: Section;
  sku: string;
  heldBefore: number;
}

export interface Results {
  /** Tells one set of results from the next. Trying a section again keeps it. */
  id: string;
  sections: Section[];
  via: AddedVia;
  picks: Picked[];
  /** Terms that wait for their turn, since ten are searched at a time. */
  waiting?: { message: string; search: () => Promise<void> };
}

export const useResultsStore = create<Results>(() => ({ id: '', sections: [], via: 'text', picks: [] }));
