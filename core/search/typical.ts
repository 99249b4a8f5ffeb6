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

/** Sets the oddness of the products of one noun: each trait adds to it, by the share of the others that lack it. */
export function rateOddness(namesakes: readonly Entry[]): void {
  for (const { of, weight } of TRAITS) {
    const counts = tally(namesakes.flatMap(of));
    for (const entry of namesakes) {
      for (const trait of of(entry)) entry.oddness += weight * (1 - ((counts.get(trait) ?? 1) - 1) / namesakes.length);
    }
  }
}
