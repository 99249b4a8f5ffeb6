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

/** Which documents to group, and by what. */
interface Selection {
  candidates: readonly PostingList[];
  /** The candidates of a group have one signature, and the same payload or none in each of these. */
  lists: readonly PostingList[];
  /** Any other documents among these are grouped by role alone. */
  mentions: PostingList;
}

export interface Group<Match> {
  docIds: number[];
  match: Match;
}

/** `match` is asked of one document for all that have the same payloads. Where it gives null, they are left out. */
export type Grouper = <Match>(selection: Selection, match: (docId: number) => Match | null) => Group<Match>[];

/**
 * This is what makes search fast. A query is matched once for each group of documents that it cannot tell apart, so 500
 * red wines cost what one does. `signatures` has a number for each document, from 1 to its length.
 */
export function makeGrouper(signatures: ArrayLike<number>): Grouper {
  // The documents of one class have the same payloads.
  const classOf = new DocTable(signatures.length);

  function admit(postings: PostingList, docIds: number[], firstRoleClass: number): void {
    for (const posting of postings) {
      const docId = docIdOf(posting);
      if (classOf.get(docId)) continue;
      classOf.set(docId, firstRoleClass ? firstRoleClass + roleNumberOf(posting) : 1);
      docIds.push(docId);
    }
  }

  /** Numbers the new classes from `first`, and returns how many there are. */
  function subdivide(postings: PostingList, first: number): number {
    const subclasses = new Map<number, number>();
    for (const posting of postings) {
      const parent = classOf.get(docIdOf(posting));
      if (!parent) continue;
      const key = parent * PAYLOADS + payloadOf(posting);
      let subclass = subclasses.get(key);
      if (!subclass) subclasses.set(key, (subclass = first + subclasses.size));
      classOf.set(docIdOf(posting), subclass);
    }
    return subclasses.size;
  }

  function gather<Match>(
    docIds: readonly number[],
    firstRoleClass: number,
    read: (docId: number) => Match | null,
  ): Group<Match>[] {
    const matches = new Array<Match | null>(firstRoleClass + ROLES.length);
    const groups = new Map<number, Group<Match>>();
    for (const docId of docIds) {
      const ofDoc = classOf.get(docId);
      if (matches[ofDoc] === undefined) matches[ofDoc] = read(docId);
      const match = matches[ofDoc];
      if (!match) continue;
      const key = ofDoc < firstRoleClass ? ofDoc + matches.length * (signatures[docId] as number) : ofDoc;
      const group = groups.get(key);
      if (group) group.docIds.push(docId);
      else groups.set(key, { docIds: [docId], match });
    }
    return [...groups.values()];
  }

  return ({ candidates, lists, mentions }, match) => {
    classOf.clear();
    const docIds: number[] = [];
    for (const postings of candidates) admit(postings, docIds, 0);
    let nextClass = 2;
    for (const postings of lists) nextClass += subdivide(postings, nextClass);
    admit(mentions, docIds, nextClass);
    return gather(docIds, nextClass, match);
  };
}
