import type { Product } from '@/core/model';
import { readSampleCatalogue } from '@/dev/sample/catalogue';
import { LOGINS } from '@/dev/sample/logins';
import { habitualOrders } from '@/dev/sample/orders';
import { addCustomer, type Shop } from '@/dev/shop/shop';

/** A shop with the test logins as its customers, which sells `products` or else the sample catalogue. */
export function sampleShop(shopUrl: string, products?: Product[]): Shop {
  const sample = readSampleCatalogue(`${shopUrl}/pictures`);
  const shop = {
    products: products ?? sample.map(({ product }) => product),
    soldOut: new Set(products ? [] : sample.filter(({ soldOut }) => soldOut).map(({ product }) => product.sku)),
    customers: [],
  };
  addCustomer(shop, LOGINS.habitual.email, habitualOrders(sample, shop.products));
  addCustomer(shop, LOGINS.newcomer.email, []);
  return shop;
}
