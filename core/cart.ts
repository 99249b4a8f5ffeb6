import { z } from 'zod';
import { handoffSchema, rejectionSchema, type Rejection } from '@/core/handoff/schema';
import {
  addedViaSchema,
  idSchema,
  instantSchema,
  MAX_CART_LINES,
  MAX_QUANTITY,
  productSchema,
  sentLineSchema,
  type Product,
  type SentLine,
} from '@/core/model';
import { reasonSchema } from '@/core/refusal';

/** A line carries its product as last looked up, so the cart shows and adds up with no connection. */
const lineSchema = sentLineSchema.extend({
  id: idSchema,
  addedVia: addedViaSchema,
  addedAt: instantSchema,
  product: productSchema,
});
export type Line = z.infer<typeof lineSchema>;

/** The retailer's answer, beside the lines as they were sent. A kept one lets the shopper still clear them later. */
const receiptSchema = z.object({ handoff: handoffSchema, lines: z.array(lineSchema), isKept: z.boolean().optional() });
export type Receipt = z.infer<typeof receiptSchema>;

export const cartSchema = z.object({
  /** The retailer replaces the lines that were sent under this id, so sending again doubles nothing. */
  id: idSchema,
  lines: z.array(lineSchema),
  state: z.enum(['building', 'sending', 'sent', 'failed']),
  receipt: receiptSchema.nullable(),
  /** Why a failed cart got no answer from the retailer. */
  failure: reasonSchema.nullable(),
  /** These outlast their lines, so that a sold-out product is not added again unasked. */
  rejections: z.array(rejectionSchema).default([]),
});
export type Cart = z.infer<typeof cartSchema>;

/** So many units of one line. */
export type Units = Pick<Line, 'id' | 'quantity'>;

export interface Addition {
  cart: Cart;
  /** Each line that grew, with the quantity that it gained. */
  added: Line[];
  /** Lines that stopped at the largest quantity. */
  capped: Line[];
  /** Lines for which a full cart had no room. */
  unfit: Line[];
}

export function emptyCart(id: string): Cart {
  return { id, lines: [], state: 'building', receipt: null, failure: null, rejections: [] };
}

/** Why the retailer last rejected a product, if it did since the cart was last cleared. */
export function rejectionOf(cart: Cart, sku: string): Rejection['reason'] | undefined {
  return cart.rejections.find((rejection) => rejection.sku === sku)?.reason;
}

export function unitsOf(lines: readonly SentLine[], sku: string): number {
  return lines.find((line) => line.sku === sku)?.quantity ?? 0;
}

function edited(cart: Cart, lines: Line[]): Cart {
  if (cart.state === 'sending') return { ...cart, lines };
  const isReceiptSpent = cart.state === 'failed' || (cart.receipt?.isKept && lines.length === 0);
  return { ...cart, lines, state: 'building', failure: null, receipt: isReceiptSpent ? null : cart.receipt };
}

/** A product that is already there gains the quantity. Any other becomes a line at `position`, by default the end. */
export function withLines(cart: Cart, incoming: readonly Line[], position: number = Infinity): Addition {
  const lines = [...cart.lines];
  const report: Omit<Addition, 'cart'> = { added: [], capped: [], unfit: [] };
  for (const line of incoming) {
    const index = lines.findIndex(({ sku }) => sku === line.sku);
    const held = lines[index];
    if (held) {
      const gained = Math.min(line.quantity, MAX_QUANTITY - held.quantity);
      lines[index] = { ...held, quantity: held.quantity + gained };
      if (gained > 0) report.added.push({ ...held, quantity: gained });
      if (gained < line.quantity) report.capped.push(line);
    } else if (lines.length < MAX_CART_LINES) {
      lines.splice(position, 0, line);
      report.added.push(line);
    } else {
      report.unfit.push(line);
    }
  }
  return { ...report, cart: report.added.length > 0 ? edited(cart, lines) : cart };
}

/** A line that is left with no units goes. */
export function withoutUnits(cart: Cart, taken: readonly Units[]): Cart {
  const lines = cart.lines.map((line) => {
    const quantity = taken.reduce(
      (left, units) => (units.id === line.id ? left - units.quantity : left),
      line.quantity,
    );
    return quantity === line.quantity ? line : { ...line, quantity };
  });
  return edited(
    cart,
    lines.filter(({ quantity }) => quantity > 0),
  );
}

/** Takes names and prices from a later look-up. That is no edit, so the state stays. */
export function withProducts(cart: Cart, products: readonly Product[]): Cart {
  const latest = new Map(products.map((product) => [product.sku, product]));
  if (!cart.lines.some(({ sku }) => latest.has(sku))) return cart;
  const lines = cart.lines.map((line) => {
    const product = latest.get(line.sku);
    return product ? { ...line, product } : line;
  });
  return { ...cart, lines };
}
