// Says why each result of a command ranks where it does. docs/ranking.md has the options and an example.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { lisbonDay } from '@/core/day';
import { daySchema, productSchema } from '@/core/model';
import { orderSchema, tallyOrders } from '@/core/purchases';
import { buildIndex } from '@/core/search';
import { explain } from '@/dev/explain/explain';
import { readJsonLines } from '@/dev/jsonLines';
import { readSampleCatalogue } from '@/dev/sample/catalogue';
import { habitualOrders } from '@/dev/sample/orders';

const USAGE =
  'Usage: npm run -s explain -- "COMMAND" [--catalogue FILE] [--shopper habitual|FILE] [--today YYYY-MM-DD] [--top N]';

const TEXT = { type: 'string' } as const;
const optionsSchema = z.object({
  catalogue: z.string().optional(),
  shopper: z.string().optional(),
  today: daySchema.default(lisbonDay),
  top: z.coerce.number().int().positive().default(5),
});

function run(): string[] {
  const { values, positionals } = parseArgs({
    options: { catalogue: TEXT, shopper: TEXT, today: TEXT, top: TEXT },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error('Give a command to explain.');
  const { catalogue, shopper, today, top } = optionsSchema.parse(values);

  const sample = readSampleCatalogue('');
  const products = catalogue ? readJsonLines(catalogue, productSchema) : sample.map(({ product }) => product);
  const orders =
    shopper === 'habitual' ? habitualOrders(sample, products) : shopper && readJsonLines(shopper, orderSchema);
  return explain(
    positionals.join(' '),
    { index: buildIndex(products), purchases: tallyOrders(orders || []), today },
    top,
  );
}

try {
  console.log(run().join('\n'));
} catch (error) {
  console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n${USAGE}`);
  process.exitCode = 1;
}
