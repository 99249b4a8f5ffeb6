import { icons } from '@iconify-json/fluent-emoji-flat';
import { Hono, type MiddlewareHandler } from 'hono';
import { customerWith, retailerApi } from '@/dev/shop/api';
import { barcodesPage } from '@/dev/shop/pages/barcodes';
import { basketPage } from '@/dev/shop/pages/basket';
import { frontPage } from '@/dev/shop/pages/front';
import { inboxPage } from '@/dev/shop/pages/inbox';
import { deletionPage, privacyPage } from '@/dev/shop/pages/policies';
import { checkOut, type Shop } from '@/dev/shop/shop';
import type { Mail } from '@/dev/stack/inbox';

/** The stand-in retailer: its API for the functions, its pictures for the app, and its pages for the developer. */
export function shopSite(shop: Shop, shopUrl: string, mails: Mail[], apiMiddleware?: MiddlewareHandler): Hono {
  const site = new Hono();
  if (apiMiddleware) site.use('/api/*', apiMiddleware);
  return site
    .route('/api', retailerApi(shop, shopUrl))
    .get('/', (c) => c.html(frontPage(shop)))
    .get('/inbox', (c) => c.html(inboxPage(mails)))
    .get('/privacy', (c) => c.html(privacyPage()))
    .get('/delete-account', (c) => c.html(deletionPage()))
    .get('/barcodes', (c) => c.html(barcodesPage(shop.products)))
    .get('/basket', (c) => {
      const id = c.req.query('customer');
      return c.html(basketPage(id ? [customerWith(shop, 'id', id)] : shop.customers));
    })
    .post('/checkout/:id', (c) => {
      const customer = customerWith(shop, 'id', c.req.param('id'));
      checkOut(customer);
      return c.redirect(`/basket?customer=${customer.id}`, 303);
    })
    .get('/pictures/:file', (c) => {
      const drawing = icons.icons[c.req.param('file').replace(/\.svg$/, '')]?.body;
      if (!drawing) return c.notFound();
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="-4 -4 40 40">${drawing}</svg>`;
      return c.body(svg, 200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': 'max-age=86400' });
    });
}
