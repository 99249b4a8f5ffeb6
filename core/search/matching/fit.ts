import type { Entry, Role } from '@/core/search/entry';
import { entryAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { FORM, hasFormAsHead } from '@/core/search/indexing/name';
import type { Lot } from '@/core/search/indexing/postings';
import { sensesOf } from '@/core/search/language/senses';
import type { Wish, Wording } from '@/core/search/matching/wishes';

/** How the products of one lot answer the wishes of a term. */
export interface Fit {
  lot: Lot;
  /** The first of them, which stands for all. */
  entry: Entry;
  /** The wishes that it does not grant. */
  missed: Wish[];
  /** What the term's first word is to the product, brand aside. The product is what was asked for only if `head`. */
  opening: Role | undefined;
  /** The compounds of its noun that the term makes, as in `Entry.senses`. */
  senses: number;
  isBrand: boolean;
  /** How many of its details the term gives. */
  said: number;
  /** How many words it grants otherwise than as the shopper put them. */
  detours: number;
}

/** The role of the wording's first word, if the product has that wording. */
function roleIn({ roles }: Entry, { keys, unless }: Wording): Role | undefined {
  let first: Role | undefined;
  for (const key of keys) {
    const role = roles.get(key);
    // "Milho Pingo Doce" is no "milho doce".
    if (!role || (first === 'head' && role === 'brandPart' && keys.length === 2)) return undefined;
    first ??= role === 'brandPart' && keys.length > 1 ? 'brand' : role;
  }
  for (const key of unless) if (roles.has(key)) return undefined;
  return first;
}

/** The wording by which the product grants the wish: one that says what it is or names its brand, or else the first. */
function grantOf(entry: Entry, { wordings }: Wish): { wording: Wording; role: Role } | undefined {
  let grant;
  for (const wording of wordings) {
    const role = roleIn(entry, wording);
    if (role === 'head' || role === 'brand') return { wording, role };
    if (role) grant ??= { wording, role };
  }
  return grant;
}

function isDetour({ sort, link }: Wish, { isSynonym }: Wording, role: Role): boolean {
  return isSynonym || (role === 'extra' && link !== 'com') || (role === 'implied' && sort !== 'size');
}

function fitOf(lot: Lot, entry: Entry, wishes: readonly Wish[]): Fit {
  const { markers, details } = entry;
  const fit: Fit = {
    lot,
    entry,
    missed: [],
    opening: undefined,
    senses: 0,
    isBrand: false,
    said: 0,
    detours: 0,
  };
  let opensWithForm = false;
  let brandPart: Wish | undefined;

  for (const wish of wishes) {
    const grant = grantOf(entry, wish);
    if (!grant) {
      fit.missed.push(wish);
      // A product that lacks the first word cannot be what the term opens with.
      if (wish.sort === 'word') fit.opening ??= 'extra';
      continue;
    }
    const { wording, role } = grant;
    if (role === 'brand' || (role === 'brandPart' && brandPart)) fit.isBrand = true;
    else if (role === 'brandPart') brandPart = wish;
    else if (wish.sort === 'word' && (!fit.opening || opensWithForm)) {
      // In "cápsulas de café", the next word opens the term for "Café em Cápsulas".
      opensWithForm = role !== 'head' && FORM.has(wish.key) && !hasFormAsHead(entry);
      fit.opening = role;
    }
    fit.senses |= sensesOf(markers, wording.keys);
    for (const key of wording.keys) if (details.includes(key)) fit.said++;
    if (isDetour(wish, wording, role)) fit.detours++;
  }

  if (brandPart && !fit.isBrand) fit.missed.push(brandPart);
  // "cápsulas dolce gusto" are whatever that brand has in capsules.
  if (opensWithForm && fit.isBrand) Object.assign(fit, { opening: 'head', senses: entry.senses });
  return fit;
}

/** The term opens with the product's noun, and makes the same compound of it, or none. */
export const isOfKind = ({ opening, senses, entry }: Fit): boolean => opening === 'head' && senses === entry.senses;

/** At most how many products grant the wish. */
export function reachOf({ wordings }: Wish): number {
  return wordings.reduce((sum, { candidates }) => sum + candidates.length, 0);
}

/** How the products that may grant any wish of `among` answer all the `wishes`. */
export function fitsOf(index: SearchIndex, among: readonly Wish[], wishes: readonly Wish[]): Fit[] {
  const candidates = [];
  const words = new Set<string>();
  for (const wish of wishes) {
    for (const wording of wish.wordings) {
      if (among.includes(wish)) candidates.push(wording.candidates);
      for (const key of wording.keys.concat(wording.unless)) words.add(key);
    }
  }
  const lots = index.sortIntoLots(
    candidates,
    [...words].map((key) => index.postings.get(key) ?? []),
  );
  return lots.map((lot) => fitOf(lot, entryAt(index, lot[0]), wishes));
}

/** How many products of each noun these are. */
export function countNouns(fits: readonly Fit[]): { counts: Map<string, number>; total: number } {
  const counts = new Map<string, number>();
  let total = 0;
  for (const { entry, lot } of fits) {
    counts.set(entry.noun, (counts.get(entry.noun) ?? 0) + lot.length);
    total += lot.length;
  }
  return { counts, total };
}
