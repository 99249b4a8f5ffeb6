import { parseCommand } from '@/core/command/parse';
import type { PurchaseStat } from '@/core/purchases';
import { search, type SearchIndex } from '@/core/search';
import type { TextRelevance } from '@/core/search/matching/relevance';
import { readShopper } from '@/core/search/personal';
import { judge } from '@/core/search/personal/verdict';
import type { Section } from '@/core/search/section';
import { segment } from '@/core/search/segmentation';
import { explainShopper, explainUsual } from '@/dev/explain/personal';
import { explainHit, explainQuery } from '@/dev/explain/text';

interface Context {
  index: SearchIndex;
  purchases: readonly PurchaseStat[];
  today: string;
}

/** One line for each fact that has something to say. */
function indent(depth: number, facts: Record<string, string | undefined>): string[] {
  return Object.entries(facts).flatMap(([name, fact]) => (fact ? ' '.repeat(depth) + name.padEnd(12) + fact : []));
}

function explainSection(section: Section, text: TextRelevance, context: Context, top: number): string[] {
  const { index, purchases, today } = context;
  const { term, matches, leftOut } = section;
  const verdict = judge(index, term, readShopper(index, purchases, today), text);
  const results = matches.slice(0, top).flatMap((match, position) => {
    const { name, brand, size } = match.product;
    const ranked = verdict.ranked[position];
    return [
      '',
      `  ${position + 1}. ${match.score.toFixed(3)}  ${[name, brand, size].filter(Boolean).join(' | ')}`,
      ...indent(5, { ...(ranked && explainHit(ranked.text, ranked.doc)), ...explainShopper(match, verdict, today) }),
    ];
  });
  return [
    '',
    `Term "${term.text}", quantity ${term.quantity}${term.promoOnly ? ', on promotion' : ''}`,
    ...indent(2, { 'left out': leftOut, ...explainQuery(text), ...explainUsual(section, verdict) }),
    ...results,
  ];
}

/** The results come from the app's own parser and search. The reasons are worked out apart, so a search pays nothing. */
export function explain(raw: string, context: Context, top: number): string[] {
  const { index, purchases, today } = context;
  const command = parseCommand(raw);
  const terms = command.intent === 'add' || command.intent === 'refine' ? command.terms : [];
  const parts = terms.flatMap((term) => segment(index, term));
  const sections = search(index, terms, purchases, today).flatMap((section, position) => {
    const part = parts[position];
    return part ? explainSection(section, part.relevant, context, top) : [];
  });
  return [`Intent: ${command.intent}`, ...sections];
}
