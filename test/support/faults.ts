import { setTimeout as sleep } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';
import type { MailMiddleware } from '@/dev/stack/inbox';

const hangUp: MiddlewareHandler = async (c) => {
  c.env.incoming.socket.destroy();
  c.res = c.body(null);
};

const RETAILER_FAULTS = {
  slow: (_, next) => sleep(2_000).then(next),
  hanging: () => new Promise(() => {}),
  down: hangUp,
  429: async (c) => c.text('Too many requests', 429, { 'Retry-After': '1' }),
  500: async (c) => c.text('Internal server error', 500),
  rubbish: async (c) => c.html('<h1>Voltamos já</h1>'),
  'half-catalogue': async (c, next) => {
    await next();
    if (!c.req.path.endsWith('/products')) return;
    const { products, total } = await c.res.json();
    c.res = c.json({ products: products.slice(0, total / 2), total, nextCursor: null });
  },
  /** The retailer does what was asked, and then the connection drops. */
  'lost-reply': (c, next) => next().then(() => hangUp(c, next)),
} satisfies Record<string, MiddlewareHandler>;

export type RetailerFault = keyof typeof RETAILER_FAULTS;

/** Switches that make the stand-ins misbehave. Each lasts until `clear`, so the functions' own retries meet it too. */
export class Faults {
  private atRetailer?: { fault: MiddlewareHandler; path: string };
  private atMail?: MailMiddleware;

  /** Applies a named fault, or any middleware, to the requests whose path contains `path`. */
  retailer(fault: RetailerFault | MiddlewareHandler, path = '') {
    this.atRetailer = { fault: typeof fault === 'function' ? fault : RETAILER_FAULTS[fault], path };
  }

  mail(fault: MailMiddleware) {
    this.atMail = fault;
  }

  mailDown() {
    this.mail(() => Promise.reject(new Error('Mail is down')));
  }

  clear() {
    this.atRetailer = undefined;
    this.atMail = undefined;
  }

  readonly retailerMiddleware: MiddlewareHandler = (c, next) =>
    this.atRetailer && c.req.path.includes(this.atRetailer.path) ? this.atRetailer.fault(c, next) : next();

  readonly mailMiddleware: MailMiddleware = (keep) => (this.atMail ? this.atMail(keep) : keep());
}
