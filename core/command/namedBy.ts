import { bareWords } from '@/core/command/pattern';
import type { Term } from '@/core/command/term';
import { stem } from '@/core/search/language/stem';

const keysOf = (text: string): string[] => bareWords(text).split(' ').map(stem);

/**
 * The cart lines or list items that a term means, each described by its name and perhaps its brand. Milk is meant
 * sooner than "Doce de Leite", which only mentions it.
 */
export function namedBy<Thing>(term: Term, things: readonly Thing[], describe: (thing: Thing) => string): Thing[] {
  const asked = keysOf(term.text);
  const mentions = things.filter((thing) => asked.every((key) => keysOf(describe(thing)).includes(key)));
  const ofKind = mentions.filter((thing) => keysOf(describe(thing))[0] === asked[0]);
  return ofKind.length > 0 ? ofKind : mentions;
}
