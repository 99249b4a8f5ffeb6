import { ROLES, type ProductDoc, type Role } from '@/core/search/document';
import { DocTable } from '@/core/search/indexing/docTable';

/** That a document has a token: the document's id and a payload, packed into one integer. */
export type Posting = number;

/** A payload is the token's role and, for a detail, whether it is the first and of how many. It fits in a byte. */
const MOST_DETAILS = 17;
const PAYLOAD_BITS = 8;
const PAYLOADS = 1 << PAYLOAD_BITS;

export const docIdOf = (posting: Posting): number => posting >> PAYLOAD_BITS;
const payloadOf = (posting: Posting): number => posting & (PAYLOADS - 1);

export function postingOf({ details }: ProductDoc, docId: number, key: string, role: Role): Posting {
  const asDetail = details.includes(key) ? 2 * Math.min(details.length, MOST_DETAILS) + Number(details[0] === key) : 0;
  return docId * PAYLOADS + asDetail * ROLES.length + ROLES.indexOf(role);
}

const roleNumberOf = (posting: Posting): number => payloadOf(posting) % ROLES.length;
export const roleOf = (posting: Posting): Role => ROLES[roleNumberOf(posting)] as Role;
export const isOfDetail = (posting: Posting): boolean => payloadOf(posting) >= ROLES.length;

/** In the order of their documents. */
export type PostingList = Int32Array;
export const NO_POSTINGS: PostingList = new Int32Array();

/** Every document that is in all the lists is in this one. */
export const shortestOf = (lists: readonly PostingList[]): PostingList =>
  lists.reduce((shortest, list) => (list.length < shortest.length ? list : shortest), lists[0] ?? NO_POSTINGS);

/** A document's posting in the list, by binary search. */
export function findPosting(postings: PostingList, docId: number): Posting | undefined {
  let low = 0;
  let high = postings.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const found = docIdOf(postings[middle] as Posting);
    if (found === docId) return postings[middle];
    if (found < docId) low = middle + 1;
    else high = middle;
  }
  return undefined;
}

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
export function makeGrouper(signatures: ArrayLike<number>): Grouper {
  const groupOf = new DocTable(signatures.length);

  function admit(postings: PostingList, docIds: number[], firstRoleGroup?: number): void {
    for (const posting of postings) {
      const docId = docIdOf(posting);
      if (groupOf.get(docId)) continue;
      groupOf.set(docId, firstRoleGroup ? firstRoleGroup + roleNumberOf(posting) : (signatures[docId] as number));
      docIds.push(docId);
    }
  }

  /** Numbers the new groups from `first`, and returns how many there are. */
  function subdivide(postings: PostingList, first: number): number {
    const subgroups = new Map<number, number>();
    for (const posting of postings) {
      const group = groupOf.get(docIdOf(posting));
      if (!group) continue;
      const key = group * PAYLOADS + payloadOf(posting);
      let subgroup = subgroups.get(key);
      if (!subgroup) subgroups.set(key, (subgroup = first + subgroups.size));
      groupOf.set(docIdOf(posting), subgroup);
    }
    return subgroups.size;
  }

  function gather(docIds: readonly number[]): number[][] {
    const groups = new Map<number, number[]>();
    for (const docId of docIds) {
      const group = groups.get(groupOf.get(docId));
      if (group) group.push(docId);
      else groups.set(groupOf.get(docId), [docId]);
    }
    return [...groups.values()];
  }

  return (candidates, lists, mentions = NO_POSTINGS) => {
    groupOf.clear();
    const docIds: number[] = [];
    for (const postings of candidates) admit(postings, docIds);
    let nextGroup = signatures.length + 1;
    for (const postings of lists) nextGroup += subdivide(postings, nextGroup);
    admit(mentions, docIds, nextGroup);
    return gather(docIds);
  };
}
