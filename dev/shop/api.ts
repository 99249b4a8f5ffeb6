import { Hono, type HonoRequest } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { admitRevision, replaceCart, type Customer, type Shop } from '@/dev/shop/shop';
import {
  cartRequestSchema,
  lookupRequestSchema,
  type CartReply,
  type OrderPage,
  type ProductPage,
} from '@/functions/src/retailer/contract';

export const API_KEY = 'stand-in-key';

// Small enough that the sample catalogue and the habitual shopper's orders take more than one page.
const PRODUCTS_A_PAGE = 400;
const ORDERS_A_PAGE = 25;

function pageOf<Item>(items: Item[], size: number, request: HonoRequest): [Item[], string | null] {
  const start = Number(request.query('cursor') ?? 0);
  const end = start + size;
  return [items.slice(start, end), end < items.length ? String(end) : null];
}

async function bodyOf<Body>(request: HonoRequest, schema: z.ZodType<Body>): Promise<Body> {
  const { data, error } = schema.safeParse(await request.json().catch(() => undefined));
  if (error) throw new HTTPException(400, { message: z.prettifyError(error) });
  return data;
}

export function customerWith(shop: Shop, key: 'id' | 'email', value: string): Customer {
  const customer = shop.customers.find((candidate) => candidate[key] === value);
  if (!customer) throw new HTTPException(404, { message: 'No such customer' });
  return customer;
}

/** Implements docs/retailer.openapi.yaml. */
export function retailerApi(shop: Shop, shopUrl: string): Hono {
  return new Hono()
    .use(bearerAuth({ token: API_KEY }))
    .get('/products', (c) => {
      const [products, nextCursor] = pageOf(shop.products, PRODUCTS_A_PAGE, c.req);
      return c.json({ products, total: shop.products.length, nextCursor } satisfies ProductPage);
    })
    .post('/customers/lookup', async (c) => {
      const { email } = await bodyOf(c.req, lookupRequestSchema);
      return c.json({ id: customerWith(shop, 'email', email).id });
    })
    .get('/customers/:id/orders', (c) => {
      const [orders, nextCursor] = pageOf(customerWith(shop, 'id', c.req.param('id')).orders, ORDERS_A_PAGE, c.req);
      return c.json({ orders, nextCursor } satisfies OrderPage);
    })
    .put('/customers/:id/carts/:cartId', async (c) => {
      const { id, cartId } = c.req.param();
      const { revision, lines } = await bodyOf(c.req, cartRequestSchema);
      const customer = customerWith(shop, 'id', id);
      if (!admitRevision(customer, cartId, revision))
        throw new HTTPException(409, { message: 'A later one came first' });
      return c.json({
        ...replaceCart(shop, customer, cartId, lines),
        // No app has this scheme, so a phone falls back to the website.
        appUrl: 'standinshop://basket',
        webUrl: `${shopUrl}/basket?customer=${id}`,
      } satisfies CartReply);
    });
}
