// Answers a file of commands with the parser, the search and the automatic-add rule that the app uses.
// docs/ranking.md has the formats.
import { z } from 'zod';
import { parseCommand, type ParsedCommand } from '@/core/command/parse';
import { MAX_TERMS } from '@/core/command/term';
import { lisbonDay } from '@/core/day';
import { daySchema, productSchema } from '@/core/model';
import { orderSchema, purchaseStatSchema, tallyOrders } from '@/core/purchases';
import { buildIndex, search, type SearchIndex } from '@/core/search';
import { autoAdd } from '@/core/search/choice';
import { rehearse } from '@/core/search/rehearsal';
import { readJsonLines } from '@/dev/jsonLines';

const requestSchema = z.object({
  input: z.string(),
  today: daySchema.default(lisbonDay),
  purchases: z.array(purchaseStatSchema).default([]),
  orders: z.array(orderSchema).optional(),
});

/** The protocol's name for an intent, where that is not `other`. A qualifier has no term before it here. */
const INTENTS: Partial<Record<ParsedCommand['intent'], string>> = {
  add: 'add',
  refine: 'add',
  pay: 'pay',
  remove: 'remove',
  undo: 'undo',
};

function answer(index: SearchIndex, { input, today, purchases, orders }: z.output<typeof requestSchema>): object {
  const stats = orders ? tallyOrders(orders) : purchases;
  const started = performance.now();
  const command = parseCommand(input);
  const intent = INTENTS[command.intent] ?? 'other';
  const terms = intent === 'add' && 'terms' in command ? command.terms.slice(0, MAX_TERMS) : [];
  const sections = search(index, terms, stats, today);
  const added = autoAdd(sections);
  const ms = performance.now() - started;
  return {
    intent,
    terms: sections.map(({ term: { text, quantity, promoOnly }, matches, leftOut }) => ({
      text,
      quantity,
      promoOnly,
      skus: matches.map(({ product }) => product.sku),
      units: matches[0]?.units,
      leftOut,
    })),
    autoAdd: added?.product.sku ?? null,
    ms,
  };
}

try {
  const [catalogueFile, requestsFile] = process.argv.slice(2);
  if (!catalogueFile || !requestsFile) throw new Error('Usage: npm run -s ask -- CATALOGUE.jsonl REQUESTS.jsonl');
  const requests = readJsonLines(requestsFile, requestSchema);
  const index = buildIndex(readJsonLines(catalogueFile, productSchema));
  rehearse(index, [], lisbonDay());
  for (const request of requests) console.log(JSON.stringify(answer(index, request)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
