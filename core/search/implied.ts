import { marksOffered, piecesIn, type Size } from '../size';
import type { Shelf } from './entry';
import { PERISHABLES } from './families';
import { PRESERVED } from './lexicon/grammar';
import type { Name } from './name';
import { setOf } from './words';

const PRESERVING = [...setOf(PRESERVED)];
const TINNED = [...setOf('conserva, calda, cozido, pelado')];
/** In millilitres. */
const SMALLEST_DEMIJOHN = 2500;

const says = ({ roles }: Name, shelf: Shelf, keys: readonly string[]): boolean =>
  keys.some((key) => shelf.words.has(key) || (roles.has(key) && roles.get(key) !== 'head'));

/** Produce, meat or fish that neither its name nor its category says is preserved. */
export function isSoldFresh(name: Name, shelf: Shelf): boolean {
  return PERISHABLES.has(name.noun) && !says(name, shelf, PRESERVING);
}

/** Labels name a vessel only where it is not the usual one. */
function vesselOf(name: Name, shelf: Shelf, sizes: readonly Size[]): string | undefined {
  if (name.roles.has('lata') || name.roles.has('frasco')) return undefined;
  const volume = sizes.find(({ isLiquid }) => isLiquid)?.amount;
  if (volume) return volume >= SMALLEST_DEMIJOHN ? 'garrafao' : 'garrafa';
  const isKept = PERISHABLES.has(name.noun) && !isSoldFresh(name, shelf);
  return (isKept || says(name, shelf, TINNED)) && !says(name, shelf, ['congelado']) ? 'lata' : undefined;
}

/** The keys that are true of a product without being words of its name. */
export function impliedKeys(name: Name, shelf: Shelf, sizes: readonly Size[]): string[] {
  const keys = [...shelf.implied, ...marksOffered(sizes)];
  if (shelf.words.has(name.noun)) keys.push(...shelf.complements);
  const vessel = vesselOf(name, shelf, sizes);
  if (vessel) keys.push(vessel);
  if (piecesIn(sizes) > 1) keys.push('pack');
  if (isSoldFresh(name, shelf)) keys.push('fresco');
  return keys;
}
