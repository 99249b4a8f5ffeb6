import { marksOffered, piecesIn } from '../../size';
import type { Entry } from '../entry';
import { PERISHABLES } from '../language/families';
import { markersOf, sensesOf } from '../language/senses';
import { setOf } from '../language/words';
import { PRESERVED, TINNED } from '../lexicon/grammar';
import { namesBrand, takeBrands, type Brands } from './brands';
import type { Label } from './label';
import { readName, type Name } from './name';

const PRESERVING = [...setOf(PRESERVED)];
const TINNING = [...setOf(TINNED)];
/** In millilitres. */
const SMALLEST_DEMIJOHN = 2500;

/** Whether the category, or the name apart from its noun, has any of these words. */
function says({ roles, noun }: Name, { shelf }: Label, keys: readonly string[]): boolean {
  return keys.some((key) => shelf.words.has(key) || (roles.has(key) && key !== noun));
}

/** Labels name a vessel only where it is not the usual one. */
function vesselOf(name: Name, label: Label, isFresh: boolean): string | undefined {
  if (isFresh || name.roles.has('lata') || name.roles.has('frasco')) return undefined;
  const volume = label.sizes.find(({ isLiquid }) => isLiquid)?.amount;
  if (volume) return volume >= SMALLEST_DEMIJOHN ? 'garrafao' : 'garrafa';
  const keeps = PERISHABLES.has(name.noun) || says(name, label, TINNING);
  return keeps && !says(name, label, ['congelado']) ? 'lata' : undefined;
}

/** The words that are true of a product without being in its name. */
function impliedKeys(name: Name, label: Label, isFresh: boolean): string[] {
  const { shelf, sizes } = label;
  const keys = shelf.implied.concat(marksOffered(sizes), shelf.words.has(name.noun) ? shelf.complements : []);
  const vessel = vesselOf(name, label, isFresh);
  if (vessel) keys.push(vessel);
  if (piecesIn(sizes) > 1) keys.push('pack');
  if (isFresh) keys.push('fresco');
  return keys;
}

/** Gives each word of a label its role. */
export function describe(label: Label, known: Brands): Entry {
  const { product, words, sizes, shelf } = label;
  const { own, brands } = takeBrands(known, label);
  // After an opening brand may come a mere flavour: "Sumol Laranja" is no orange.
  const hasNoun = own[0] === words[0] || shelf.words.has(own[0]?.key ?? '');
  const name = readName(own, known.openings, hasNoun);
  const { noun, details, roles } = name;

  const markers = markersOf(noun);
  // The category speaks only where the name does not: an "Óleo" under "Cabelo" is a hair oil.
  const senses = sensesOf(markers, roles.keys(), roles) || sensesOf(markers, shelf.implied);
  const isFresh = PERISHABLES.has(noun) && !says(name, label, PRESERVING);
  const byWeight = isFresh && !roles.has('unidade') && !sizes.some(({ count }) => count);

  for (const key of impliedKeys(name, label, isFresh)) if (!roles.has(key)) roles.set(key, 'implied');
  for (const brand of brands) {
    for (const key of brand) {
      if (roles.get(key) !== 'head' && namesBrand(known, brand, key)) roles.set(key, 'brand');
      else if (!roles.has(key)) roles.set(key, 'brandPart');
    }
  }
  return { product, shelf, noun, roles, details, markers, senses, isFresh, byWeight, isStray: false, oddness: 0 };
}
