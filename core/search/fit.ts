import type { Entry, Postings, Role } from './entry';
import { FORM } from './name';
import { sensesOf } from './senses';
import type { Wish, Wording } from './wishes';

/** How one product answers the wishes of a term. */
export interface Fit {
  entry: Entry;
  /** The wishes that it does not grant. */
  missed: readonly Wish[];
  /** The term opens with what the product is, brand aside. */
  isHead: boolean;
  isDetail: boolean;
  /** The term and the product make the same compound of that noun, or none. */
  isSense: boolean;
  isBrand: boolean;
  /** How many of the product's details the term leaves out. */
  unsaid: number;
  /** How many wishes it grants by other words than the shopper's. */
  detours: number;
}

/** The role of the wording's first word, if the product has that wording. */
function roleIn(entry: Entry, { all, none }: Wording): Role | undefined {
  for (const postings of none) if (postings.has(entry)) return undefined;
  let first: Role | undefined;
  for (const postings of all) {
    const role = postings.get(entry);
    if (!role || (first === 'head' && role === 'brandPart' && all.length === 2)) return undefined;
    first ??= role;
  }
  return first;
}

const NOTHING: readonly Wish[] = [];

export function fitOf(entry: Entry, wishes: readonly Wish[]): Fit {
  const fit = {
    entry,
    missed: NOTHING,
    isHead: false,
    isDetail: false,
    isSense: true,
    isBrand: false,
    unsaid: entry.details.length,
    detours: 0,
  };
  let isOpening = true;
  let isForm = false;
  let sensesSaid = 0;
  let brandPart: Wish | undefined;

  for (const wish of wishes) {
    let role: Role | undefined;
    let granted: Wording | undefined;
    for (const wording of wish.wordings) {
      const found = roleIn(entry, wording);
      if (found && (!role || found === 'head')) [role, granted] = [found, wording];
      if (role === 'head') break;
    }
    if (!granted) {
      fit.missed = [...fit.missed, wish];
      isOpening &&= wish.sort !== 'word';
      continue;
    }

    if (role === 'brand' || (role === 'brandPart' && (brandPart || granted.keys.length > 1))) fit.isBrand = true;
    else if (role === 'brandPart') brandPart = wish;
    else if (isOpening && wish.sort === 'word') {
      fit.isHead = role === 'head';
      fit.isDetail = role === 'detail';
      isOpening = isForm = !fit.isHead && FORM.has(wish.key);
    }

    const senses = sensesOf(entry.noun, granted.keys);
    sensesSaid |= senses;
    if (role === 'extra' && senses & ~entry.senses) fit.isSense = false;
    for (const key of granted.keys) if (fit.unsaid > 0 && entry.details.includes(key)) fit.unsaid--;
    if (granted.isSynonym || role === 'extra' || (role === 'implied' && wish.sort === 'word')) fit.detours++;
  }

  if (brandPart && !fit.isBrand) fit.missed = [...fit.missed, brandPart];
  if (entry.senses & ~sensesSaid) fit.isSense = false;
  if (isForm && fit.isBrand) fit.isHead = fit.isSense = true;
  return fit;
}

const rarest = ({ all }: Wording): Postings => all.reduce((a, b) => (b.size < a.size ? b : a));

/** At most how many products grant the wish. */
export function reachOf({ wordings }: Wish): number {
  return wordings.reduce((sum, wording) => sum + rarest(wording).size, 0);
}

/** The products that may grant any of these wishes. */
export function candidatesFor(wishes: readonly Wish[]): Iterable<Entry> {
  const lists = wishes.flatMap(({ wordings }) => wordings.map(rarest));
  if (lists.length === 1 && lists[0]) return lists[0].keys();
  const entries = new Set<Entry>();
  for (const list of lists) for (const entry of list.keys()) entries.add(entry);
  return entries;
}
