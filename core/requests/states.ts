import { termOfText, type Term } from '@/core/command/term';
import { clampQuantity, type Product, type SentLine } from '@/core/model';
import type { Origin, Request, SearchedRequest, WaitingRequest } from '@/core/requests/schema';
import type { Section } from '@/core/search/section';

export const isScan = ({ via }: Request): boolean => via === 'barcode';

export const answersOf = (request: Request): SentLine[] => (request.state === 'answered' ? request.answers : []);

/** A request is saved before it is searched. Until an answer comes, it reads as one that the app's closing cut off. */
export function waiting(term: Term, origin: Origin, position: number, id: string): WaitingRequest {
  const { destination, via, askedAt } = origin;
  return { id, destination, via, askedAt, position, term, state: 'waiting', reason: 'interrupted' };
}

/** One open request for each section that the term gave. They take its place in the command, and the first its id. */
export function opened(
  { id, destination, via, askedAt, position }: Request,
  sections: readonly Section[],
  searchedOn: string,
  newId: () => string,
): SearchedRequest[] {
  return sections.map(({ termIndex: _, ...section }, part) => ({
    ...{ id: part === 0 ? id : newId(), destination, via, askedAt, searchedOn, state: 'open' },
    ...section,
    position: position + part / sections.length,
  }));
}

/** The term that asks for something in place of a product that is sold out or dropped. */
export function replacementOf({ sku, name }: Pick<Product, 'sku' | 'name'>, quantity: number): Term {
  return { ...termOfText(name, quantity), replaces: sku };
}

export const notFound = (term: Term): Section => ({ termIndex: 0, term, matches: [], usual: null });

/** The request with so many units of one product among its answers. With no answer left, it is open again. */
export function withAnswer(request: SearchedRequest, sku: string, quantity: number): SearchedRequest {
  const others = answersOf(request).filter((answer) => answer.sku !== sku);
  const answers = quantity > 0 ? [...others, { sku, quantity: clampQuantity(quantity) }] : others;
  return answers.length > 0 ? { ...request, state: 'answered', answers } : { ...request, state: 'open' };
}
