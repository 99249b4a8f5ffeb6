import type { Entry, Role } from '../entry';
import { FORM } from '../indexing/name';
import { sensesOf } from '../language/senses';
import type { Wish, Wording } from './wishes';

/** How one product answers the wishes of a term. */
export interface Fit {
  entry: Entry;
  /** The wishes that it does not grant. */
  missed: Wish[];
  /** What the term's first word is to the product, brand aside. The product is what was asked for only if `head`. */
  opening: Role | undefined;
  /** The compounds of its noun that the term makes, as in `Entry.senses`. */
  senses: number;
  isBrand: boolean;
  /** How many of its details the term leaves out. */
  unsaid: number;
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

/** "Costeleta do Lombo" is a chop, and so no loin. */
const hasFormAsHead = ({ details: [first = ''], roles }: Entry): boolean =>
  FORM.has(first) && roles.get(first) === 'head';

export function fitOf(entry: Entry, wishes: readonly Wish[]): Fit {
  const { markers, details } = entry;
  const fit: Fit = {
    entry,
    missed: [],
    opening: undefined,
    senses: 0,
    isBrand: false,
    unsaid: details.length,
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
    for (const key of wording.keys) if (fit.unsaid > 0 && details.includes(key)) fit.unsaid--;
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

/** The products that may have any of these wordings. */
export function candidatesFor([first, ...others]: readonly Wording[]): readonly Entry[] {
  const entries = first?.candidates ?? [];
  return others.length === 0 ? entries : [...new Set(entries.concat(...others.map(({ candidates }) => candidates)))];
}
