import { create } from 'zustand';
import type { AddedVia } from '@/core/model';
import type { Section } from '@/core/search/section';

export interface Results {
  /** Tells one set of results from the next. Trying a section again keeps it. */
  id: string;
  sections: Section[];
  via: AddedVia;
  /** What the destination held when the shopper asked, by sku. Any more than that was added from these results. */
  heldBefore: ReadonlyMap<string, number>;
  /** Terms that wait for their turn, since ten are searched at a time. */
  waiting?: { message: string; search: () => Promise<void> };
}

export const useResultsStore = create<Results>(() => ({ id: '', sections: [], via: 'text', heldBefore: new Map() }));
