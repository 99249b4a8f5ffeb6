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

const basketLineSchema = sentLineSchema.extend({ name: z.string() });
export type BasketLine = z.infer<typeof basketLineSchema>;

/** The retailer's answer, beside the lines as they were sent. A kept one lets the shopper still clear them later. */
export const handoffResultSchema = z.object({
  handoff: handoffSchema,
  lines: z.array(lineSchema),
  isKept: z.boolean().optional(),
});
export type HandoffResult = z.infer<typeof handoffResultSchema>;

export const cartSchema = z.object({
  /** The retailer replaces the lines that were sent under this id, so sending again doubles nothing. */
  id: idSchema,
  /** That of the last send under this id, or 0. */
  revision: z.int().nonnegative(),
  lines: z.array(lineSchema),
  /** The most that the retailer's basket may hold under this id. A send with no answer may have arrived. */
  basket: z.array(basketLineSchema),
  /** An `offered` cart is one that the shopper asked to send, and that waits for a sign-in or for their tap. */
  state: z.enum(['building', 'offered', 'sending', 'sent', 'failed']),
  result: handoffResultSchema.nullable(),
  /** Why a failed cart got no answer from the retailer. */
  failure: reasonSchema.nullable(),
  /** These outlast their lines, so that a sold-out product is not added again unasked. */
  rejections: z.array(rejectionSchema),
});
export type Cart = z.infer<typeof cartSchema>;

/** The cart after a change, and the lines that `Changed` reports. */
export interface ChangedCart extends Record<'added' | 'taken' | 'capped' | 'unfit', Line[]> {
  cart: Cart;
}

export function emptyCart(id: string): Cart {
  return { id, revision: 0, lines: [], basket: [], state: 'building', result: null, failure: null, rejections: [] };
}

/** Why the retailer last rejected a product, if it did since the cart was last cleared. */
export function rejectionOf(cart: Cart, sku: string): Rejection['reason'] | undefined {
  return cart.rejections.find((rejection) => rejection.sku === sku)?.reason;
}

export function unitsOf(lines: readonly SentLine[], sku: string): number {
  return lines.reduce((units, line) => (line.sku === sku ? units + line.quantity : units), 0);
}

/** An unchanged line stays the same object, so its row is not drawn again. */
function withQuantity<Held extends SentLine>(line: Held, quantity: number): Held {
  return quantity === line.quantity ? line : { ...line, quantity };
}

const hasUnits = ({ quantity }: SentLine): boolean => quantity > 0;

/** The units that `lines` hold beyond those of `others`. */
export function surplus<Held extends SentLine>(lines: readonly Held[], others: readonly SentLine[]): Held[] {
  return lines.map((line) => withQuantity(line, line.quantity - unitsOf(others, line.sku))).filter(hasUnits);
}

export function haveSameUnits(some: readonly SentLine[], others: readonly SentLine[]): boolean {
  return some.length === others.length && some.every(({ sku, quantity }) => unitsOf(others, sku) === quantity);
}

/** An emptied cart starts again as `newId`, so that the next hand-off leaves what was sent in the retailer's basket. */
function withLines(cart: Cart, lines: Line[], newId: string): Cart {
  const rejections = cart.rejections.filter(
    ({ sku, reason }) => reason !== 'quantity-limit' || unitsOf(lines, sku) >= unitsOf(cart.lines, sku),
  );
  if (lines.length === 0) return { ...emptyCart(newId), rejections };
  if (cart.state === 'sending') return { ...cart, lines, rejections };
  const result = cart.state === 'failed' ? null : cart.result;
  const state = result && haveSameUnits(result.lines, lines) ? 'sent' : 'building';
  return { ...cart, lines, state, result, failure: null, rejections };
}

/** A product that is already there gains the quantity. Any other takes the place of a line that went, or goes last. */
export function withChange(
  cart: Cart,
  { add = [], take = [] }: { add?: readonly Line[]; take?: readonly SentLine[] },
  newId: string,
): ChangedCart {
  const rest = cart.lines.map((line) => withQuantity(line, Math.max(0, line.quantity - unitsOf(take, line.sku))));
  const lines = [...rest];
  const capped: Line[] = [];
  const unfit: Line[] = [];
  for (const line of add) {
    const held = lines.find(({ sku }) => sku === line.sku);
    const replaced = held ?? lines.find((each) => !hasUnits(each) && unitsOf(add, each.sku) === 0);
    const position = replaced ? lines.indexOf(replaced) : lines.length;
    const quantity = line.quantity + (held?.quantity ?? 0);
    if (position >= MAX_CART_LINES) unfit.push(line);
    else lines[position] = withQuantity(held ?? line, Math.min(quantity, MAX_QUANTITY));
    if (quantity > MAX_QUANTITY) capped.push(line);
  }

  const added = surplus(lines, rest);
  const taken = surplus(cart.lines, rest);
  // A swap that can add nothing takes nothing.
  if ((add.length > 0 ? added : taken).length === 0) return { cart, added, taken: [], capped, unfit };
  return { cart: withLines(cart, lines.filter(hasUnits), newId), added, taken, capped, unfit };
}

const median = (a: number, b: number, c: number): number => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

/**
 * Undoes the step from `before` to `after`. Each line moves back by as much as it moved then, but never past where it
 * started, since the shopper may have undone part of the step by hand.
 */
export function undone(cart: Cart, before: Cart, after: Cart, newId: string): Cart {
  const restored = (line: Line): Line => {
    const [now, start] = [unitsOf(cart.lines, line.sku), unitsOf(before.lines, line.sku)];
    return withQuantity(line, median(now, start, now + start - unitsOf(after.lines, line.sku)));
  };
  const lines = cart.lines.map(restored).filter(hasUnits);
  before.lines.map(restored).forEach((line, position) => {
    if (hasUnits(line) && unitsOf(lines, line.sku) === 0 && lines.length < MAX_CART_LINES)
      lines.splice(position, 0, line);
  });

  const regainsId = after.id !== before.id && cart.id === after.id && cart.revision === after.revision;
  if (!regainsId) return haveSameUnits(lines, cart.lines) ? cart : withLines(cart, lines, newId);
  // An answer that came while the id was gone will not come again.
  return withLines(before.state === 'sending' ? { ...before, state: 'building' } : before, lines, newId);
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
