import { ensure, groupBy } from '@/core/search/collections';
import { ROLES, type ProductDoc, type Role } from '@/core/search/document';

/** That a document has a token: the document's id and a payload, packed into one integer. */
export type Posting = number;

/** A payload is the token's role and, for a detail, whether it is the first and of how many. This cap keeps it a byte. */
const MOST_DETAILS = 17;
const PAYLOADS = 256;

export const docIdOf = (posting: Posting): number => Math.trunc(posting / PAYLOADS);

export function postingOf({ details }: ProductDoc, docId: number, key: string, role: Role): Posting {
  const asDetail = details.includes(key) ? 2 * Math.min(details.length, MOST_DETAILS) + Number(details[0] === key) : 0;
  return docId * PAYLOADS + asDetail * ROLES.length + ROLES.indexOf(role);
}

type PostingLists = readonly (readonly Posting[])[];

/** Groups the ids of the `candidates` that have one signature, and the same payload or none in each of the `lists`. */
export type Grouper = (candidates: PostingLists, lists: PostingLists) => number[][];

/**
 * This is what makes search fast. A query is matched once for each group of documents that it cannot tell apart, so 500
 * red wines cost what one does. `signatures` has a number for each document, from 1 to its length.
 */
export function makeGrouper(signatures: readonly number[]): Grouper {
  // All zeros between calls. Allocating it for each would cost more than the rest of the search.
  const groupOf = new Int32Array(signatures.length);

  return (candidates, lists) => {
    const docIds: number[] = [];
    for (const postings of candidates) {
      for (const posting of postings) {
        const docId = docIdOf(posting);
        if (!groupOf[docId]) docIds.push(docId);
        groupOf[docId] = signatures[docId] ?? 0;
      }
    }

    let lastGroup = signatures.length;
    const newGroup = (): number => ++lastGroup;
    for (const postings of lists) {
      const subgroups = new Map<number, number>();
      for (const posting of postings) {
        const group = groupOf[docIdOf(posting)];
        if (group) groupOf[docIdOf(posting)] = ensure(subgroups, group * PAYLOADS + (posting % PAYLOADS), newGroup);
      }
    }

    const groups = groupBy(docIds, (docId) => groupOf[docId]);
    for (const docId of docIds) groupOf[docId] = 0;
    return [...groups.values()];
  };
}
