// Answers a file of commands with the parser, the search and the automatic-add rule that the app uses.
// docs/ranking.md has the formats.
import { autoAdd } from '@/core/command/choose';
import { parseCommand } from '@/core/command/parse';
import { lisbonDay } from '@/core/day';
import { daySchema, productSchema } from '@/core/model';
import { purchaseStatSchema } from '@/core/purchases';
import { buildIndex, search, type SearchIndex } from '@/core/search';
import { z } from 'zod';
import { readJsonLines } from '@/dev/jsonLines';

const requestSchema = z.object({
  input: z.string(),
  today: daySchema.default(lisbonDay),
  purchases: z.array(purchaseStatSchema).default([]),
});

function answer(index: SearchIndex, { input, today, purchases }: z.output<typeof requestSchema>): object {
  const started = performance.now();
  const { intent, terms } = parseCommand(input);
  const sections = search(index, terms, purchases, today);
  const added = autoAdd(sections);
  const ms = performance.now() - started;
  return {
    intent,
    terms: sections.map(({ term: { text, quantity, promoOnly }, matches }) => ({
      text,
      quantity,
      promoOnly,
      skus: matches.map(({ product }) => product.sku),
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
  for (const request of requests) console.log(JSON.stringify(answer(index, request)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
