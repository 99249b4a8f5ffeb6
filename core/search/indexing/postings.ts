import { groupBy } from '@/core/search/collections';
import { ROLES, type ProductDoc, type Role } from '@/core/search/document';

/** That a document has a token: the document's id and a payload, packed into one integer. */
export type Posting = number;

/** A payload is the token's role and, for a detail, whether it is the first and of how many. It fits in a byte. */
const MOST_DETAILS = 17;
const PAYLOADS = 256;

export const docIdOf = (posting: Posting): number => Math.trunc(posting / PAYLOADS);

export function postingOf({ details }: ProductDoc, docId: number, key: string, role: Role): Posting {
  const asDetail = details.includes(key) ? 2 * Math.min(details.length, MOST_DETAILS) + Number(details[0] === key) : 0;
  return docId * PAYLOADS + asDetail * ROLES.length + ROLES.indexOf(role);
}

const roleOf = (posting: Posting): number => (posting % PAYLOADS) % ROLES.length;

type PostingList = readonly Posting[];

/**
 * Groups the ids of the `candidates` that have one signature, and the same payload or none in each of the `lists`. Any
 * other documents among `mentions` are grouped by role alone.
 */
export type Grouper = (
  candidates: readonly PostingList[],
  lists: readonly PostingList[],
  mentions?: PostingList,
) => number[][];

/**
 * This is what makes search fast. A query is matched once for each group of documents that it cannot tell apart, so 500
 * red wines cost what one does. `signatures` has a number for each document, from 1 to its length.
 */
export function makeGrouper(signatures: readonly number[]): Grouper {
  // All zeros between calls. Allocating it for each would cost more than the rest of the search.
  const groupOf = new Int32Array(signatures.length);

  function admit(postings: PostingList, docIds: number[], firstRoleGroup?: number): void {
    for (const posting of postings) {
      const docId = docIdOf(posting);
      if (groupOf[docId]) continue;
      groupOf[docId] = firstRoleGroup ? firstRoleGroup + roleOf(posting) : (signatures[docId] as number);
      docIds.push(docId);
    }
  }

  /** Numbers the new groups from `first`, and returns how many there are. */
  function subdivide(postings: PostingList, first: number): number {
    const subgroups = new Map<number, number>();
    for (const posting of postings) {
      const group = groupOf[docIdOf(posting)];
      if (!group) continue;
      const key = group * PAYLOADS + (posting % PAYLOADS);
      let subgroup = subgroups.get(key);
      if (!subgroup) subgroups.set(key, (subgroup = first + subgroups.size));
      groupOf[docIdOf(posting)] = subgroup;
    }
    return subgroups.size;
  }

  function release(docId: number): number | undefined {
    const group = groupOf[docId];
    groupOf[docId] = 0;
    return group;
  }

  return (candidates, lists, mentions = []) => {
    const docIds: number[] = [];
    for (const postings of candidates) admit(postings, docIds);
    let nextGroup = signatures.length + 1;
    for (const postings of lists) nextGroup += subdivide(postings, nextGroup);
    admit(mentions, docIds, nextGroup);
    return [...groupBy(docIds, release).values()];
  };
}
