import { unitsOf } from '@/core/cart';
import { wordsOf } from '@/core/command/term';
import type { Destination } from '@/core/destination';
import { MAX_QUANTITY, type AddedVia, type Choice, type Product, type SentLine } from '@/core/model';
import type { Request, SearchedRequest } from '@/core/requests/schema';
import { answersOf, withAnswer } from '@/core/requests/states';
import type { Match } from '@/core/search/section';

/** What one action of the shopper's does, to the requests and to their destination together. It has one undo. */
export interface Step {
  destination: Destination;
  via: AddedVia;
  add?: readonly Choice[];
  take?: readonly SentLine[];
  /** Free text, for a list. */
  texts?: readonly { name: string; quantity: number }[];
  put?: readonly Request[];
  drop?: readonly Request[];
}

/** A card in a request's section. */
export interface Card {
  request: SearchedRequest;
  match: Match;
}

const stepFor = ({ destination, via }: Request, parts: Partial<Step>): Step => ({ destination, via, ...parts });

/** Several steps for one destination, as one. */
export function together([first, ...others]: readonly [Step, ...Step[]]): Step {
  const all = [first, ...others];
  return {
    ...first,
    add: all.flatMap(({ add = [] }) => add),
    take: all.flatMap(({ take = [] }) => take),
    texts: all.flatMap(({ texts = [] }) => texts),
    put: all.flatMap(({ put = [] }) => put),
    drop: all.flatMap(({ drop = [] }) => drop),
  };
}

export function unitsChange(product: Product, by: number): Pick<Step, 'add' | 'take'> {
  return by > 0 ? { add: [{ product, quantity: by }] } : { take: [{ sku: product.sku, quantity: -by }] };
}

/** Adds units of a product as the request's answer, or takes them back if `by` is negative. */
export function recount(request: SearchedRequest, product: Product, by: number): Step {
  const { sku } = product;
  return stepFor(request, {
    ...unitsChange(product, by),
    put: [withAnswer(request, sku, unitsOf(answersOf(request), sku) + by)],
  });
}

/** The first tap on a card adds the amount that was asked for, and each later one a unit. */
export function unitsPerTap({ request, match }: Card): number {
  return unitsOf(answersOf(request), match.product.sku) > 0 ? 1 : match.units;
}

/** A tap on a card. The line that the request is to replace goes at the same time. */
export function choose(card: Card): Step {
  const { replaces } = card.request.term;
  const step = recount(card.request, card.match.product, unitsPerTap(card));
  return replaces ? { ...step, take: [{ sku: replaces, quantity: MAX_QUANTITY }] } : step;
}

/** A quantity that the shopper set carries over. The amount asked for is counted afresh: 12 eggs are two boxes of 6. */
export function unitsInSwap({ request, match }: Card, old: SentLine): number {
  const wasAsAsked = request.matches.some(({ product, units }) => product.sku === old.sku && units === old.quantity);
  return wasAsAsked ? match.units : old.quantity;
}

/** Puts a card in place of one of its request's answers. */
export function swap(card: Card, old: SentLine): Step {
  return { ...recount(withAnswer(card.request, old.sku, 0), card.match.product, unitsInSwap(card, old)), take: [old] };
}

export function keepAsText(request: Request): Step {
  const { term } = request;
  const name = wordsOf({ ...term, quantity: 1, numeral: undefined });
  return stepFor(request, { texts: [{ name, quantity: term.quantity }], drop: [request] });
}

export function dismiss(request: Request): Step {
  return stepFor(request, { drop: [request] });
}

/** Takes back what the request added, and puts others in its place. */
export function askAgain(request: Request, take: readonly SentLine[], put: readonly Request[]): Step {
  return stepFor(request, { take, drop: [request], put });
}
