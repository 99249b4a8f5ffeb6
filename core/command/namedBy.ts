import type { Term } from '@/core/command/term';

/**
 * The cart lines or list items that a term means, each described by its name and perhaps its brand. "leite" means plain
 * milk sooner than coconut milk, and never "Doce de Leite".
 */
export function namedBy<Thing>(term: Term, things: readonly Thing[], describe: (thing: Thing) => string): Thing[] {
  // An inline require, as React Native advises: the module builds the search's word tables, which start-up does not need.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { fitsOf } = require('@/core/command/fit') as typeof import('@/core/command/fit');
  const fits = fitsOf(term, things.map(describe));
  const best = Math.max(...fits);
  return things.filter((_, at) => best > 0 && fits[at] === best);
}
