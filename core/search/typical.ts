import { tally } from './collections';
import type { Entry } from './entry';

/** What a product can share with others of its noun, and how much it counts when it does not. */
const TRAITS: { of: (entry: Entry) => readonly unknown[]; weight: number }[] = [
  { of: ({ details }) => details, weight: 1 },
  { of: ({ shelf }) => [shelf], weight: 0.5 },
  { of: ({ shelf }) => [shelf.department], weight: 2 },
  { of: ({ product }) => [product.size], weight: 0.5 },
  { of: ({ product }) => [product.brand], weight: 0.25 },
];

/** "ananás" is the fruit before it is a tin. */
const PRESERVED = 1;

/** Adds to the oddness of the products of one noun. The commonest trait costs next to nothing, and a unique one most. */
export function rateOddness(namesakes: readonly Entry[]): void {
  for (const entry of namesakes) entry.oddness += entry.isFresh ? 0 : PRESERVED;
  for (const { of, weight } of TRAITS) {
    const counts = tally(namesakes.flatMap(of));
    const commonest = [...counts.values()].reduce((a, b) => Math.max(a, b), 1);
    for (const entry of namesakes) {
      for (const trait of of(entry)) entry.oddness += weight * (1 - ((counts.get(trait) ?? 1) - 1) / commonest);
    }
  }
}
