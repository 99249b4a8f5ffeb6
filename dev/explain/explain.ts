import { parseCommand } from '@/core/command/parse';
import { search } from '@/core/search';
import { docAt } from '@/core/search/indexing/buildIndex';
import { textRelevance } from '@/core/search/matching/relevance';
import type { Section } from '@/core/search/section';
import { explainShopper, explainUsual, matchedText, type Context } from '@/dev/explain/personal';
import { explainHit, explainQuery } from '@/dev/explain/text';

/** One line for each fact that has something to say. */
function indent(depth: number, facts: Record<string, string | undefined>): string[] {
  return Object.entries(facts).flatMap(([name, fact]) => (fact ? ' '.repeat(depth) + name.padEnd(12) + fact : []));
}

function explainSection(section: Section, context: Context, top: number): string[] {
  const { index } = context;
  const { term, matches, leftOut } = section;
  const text = textRelevance(index, matchedText(section));
  const results = matches.slice(0, top).flatMap((match, position) => {
    const { sku, name, brand, size } = match.product;
    const docId = index.docIdOfSku.get(sku) ?? 0;
    const scored = text.hits.find(({ hit }) => hit.docIds.includes(docId));
    return [
      '',
      `  ${position + 1}. ${match.score.toFixed(3)}  ${[name, brand, size].filter(Boolean).join(' | ')}`,
      ...indent(5, { ...(scored && explainHit(scored, docAt(index, docId))), ...explainShopper(match, context) }),
    ];
  });
  return [
    '',
    `Term "${term.text}", quantity ${term.quantity}${term.promoOnly ? ', on promotion' : ''}`,
    ...indent(2, { 'left out': leftOut, ...explainQuery(text), ...explainUsual(section) }),
    ...results,
  ];
}

/** The results come from the app's own parser and search. The reasons are worked out apart, so a search pays nothing. */
export function explain(raw: string, context: Context, top: number): string[] {
  const { index, purchases, today } = context;
  const command = parseCommand(raw);
  const terms = command.intent === 'add' || command.intent === 'refine' ? command.terms : [];
  const sections = search(index, terms, purchases, today);
  return [`Intent: ${command.intent}`, ...sections.flatMap((section) => explainSection(section, context, top))];
}
