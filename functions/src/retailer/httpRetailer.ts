import * as logger from 'firebase-functions/logger';
import ky, { HTTPError, type Options } from 'ky';
import { z } from 'zod';
import { MINUTE_MS } from '@/core/durations';
import { type Reason, Refusal } from '@/core/refusal';
import { cleanSku } from '@/functions/src/retailer/clean';
import {
  cartReplySchema,
  customerSchema,
  orderPageSchema,
  productPageSchema,
  type Retailer,
} from '@/functions/src/retailer/contract';
import { readOrders } from '@/functions/src/retailer/entries';

export const CATALOGUE_TIMEOUT_MS = 8 * MINUTE_MS;

interface RetailerAccess {
  url: string;
  apiKey: string;
  /** The time from now within which every request must be answered, with its retries and its further pages. */
  timeoutMs?: number;
  /** The retailer's own spelling of each SKU that cleaning changed. */
  skuSpellings?: () => Promise<ReadonlyMap<string, string>>;
}

interface Endpoint<Reply> {
  name: string;
  path: string;
  reply: z.ZodType<Reply>;
  /** What a 404 means here. */
  notFound: Reason;
  /** What a 409 means here, if the contract has one. */
  conflict?: Reason;
}

const customerPath = (customerId: string): string => `customers/${encodeURIComponent(customerId)}`;

function describe(error: unknown): string {
  if (error instanceof HTTPError) return `Status ${error.response.status}`;
  if (error instanceof z.ZodError) return z.prettifyError({ issues: error.issues.slice(0, 3) });
  // This one's message quotes the reply, and the reply can quote the shopper's address.
  if (error instanceof SyntaxError) return 'The reply is not JSON';
  return String((error instanceof Error && error.cause) || error);
}

function refusalFor(error: unknown, { name, notFound, conflict }: Endpoint<unknown>): Refusal {
  logger.warn('A request to the retailer failed', { request: name, fault: describe(error) });
  const status = error instanceof HTTPError ? error.response.status : null;
  if (status === 404) return new Refusal(notFound);
  if (status === 409 && conflict) return new Refusal(conflict);
  return new Refusal(status === 429 ? 'retailer-busy' : 'retailer-unavailable');
}

/** A connection for one job: a shopper's call, or one copy of the catalogue. */
export function httpRetailer({
  url,
  apiKey,
  timeoutMs = CATALOGUE_TIMEOUT_MS,
  skuSpellings,
}: RetailerAccess): Retailer {
  const signal = AbortSignal.timeout(timeoutMs);
  const api = ky.create({
    prefixUrl: url,
    headers: { Authorization: `Bearer ${apiKey}` },
    signal,
    timeout: 30_000,
    // All three are safe to repeat: the POST only looks up, and the PUT replaces.
    retry: { limit: 2, methods: ['get', 'post', 'put'], maxRetryAfter: timeoutMs / 4, retryOnTimeout: true },
  });

  async function ask<Reply>(endpoint: Endpoint<Reply>, options: Options): Promise<Reply> {
    try {
      return endpoint.reply.parse(await api(endpoint.path, options).json());
    } catch (error) {
      throw refusalFor(error, endpoint);
    }
  }

  async function* pages<Page extends { nextCursor: string | null }>(
    endpoint: Endpoint<Page>,
    cursor?: string,
  ): AsyncGenerator<Page> {
    const asked = new Set<string | undefined>();
    do {
      if (asked.has(cursor)) throw refusalFor(new Error('The pages run in a circle'), endpoint);
      asked.add(cursor);
      // On a later page, what is not found is the cursor.
      const notFound = cursor ? 'retailer-unavailable' : endpoint.notFound;
      const page: Page = await ask({ ...endpoint, notFound }, { searchParams: { cursor } });
      yield page;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  return {
    productPages: () =>
      pages({ name: 'products', path: 'products', reply: productPageSchema, notFound: 'retailer-unavailable' }),

    async findCustomer(email) {
      const { id } = await ask(
        { name: 'lookup', path: 'customers/lookup', reply: customerSchema, notFound: 'link-refused' },
        { method: 'post', json: { email } },
      );
      return id;
    },

    async *orderPages(customerId, cursor) {
      const path = `${customerPath(customerId)}/orders`;
      const endpoint = { name: 'orders', path, reply: orderPageSchema, notFound: 'not-linked' } as const;
      for await (const page of pages(endpoint, cursor)) {
        const { orders, skipped } = readOrders(page.orders);
        // The entries themselves say what a shopper bought, so they stay out of the log.
        if (skipped[0]) logger.warn(`Skipped ${skipped.length} orders or lines`, { first: skipped[0].fault });
        yield { ...page, orders };
      }
    },

    async replaceCart(customerId, cartId, { revision, lines }) {
      const path = `${customerPath(customerId)}/carts/${cartId}`;
      const spellings = await skuSpellings?.();
      const respelled = lines.map(({ sku, quantity }) => ({ sku: spellings?.get(sku) ?? sku, quantity }));
      const reply = await ask(
        { name: 'cart', path, reply: cartReplySchema, notFound: 'not-linked', conflict: 'interrupted' },
        { method: 'put', json: { revision, lines: respelled } },
      );
      // The reply's SKUs are clean, but a cart that was saved in format 1 may hold others.
      const asSent = (sku: string): string => lines.find((line) => cleanSku(line.sku) === sku)?.sku ?? sku;
      const rejected = reply.rejected.map(({ sku, reason }) => ({ sku: asSent(sku), reason }));
      return { ...reply, accepted: reply.accepted.map(asSent), rejected };
    },
  };
}
