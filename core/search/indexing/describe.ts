import type { Entry } from '@/core/search/entry';
import { namesBrand, takeBrands, type Brands } from '@/core/search/indexing/brands';
import type { Label } from '@/core/search/indexing/label';
import { readName, type Name } from '@/core/search/indexing/name';
import { rivalsOf } from '@/core/search/indexing/shelves';
import { familyOf, PERISHABLES, PLANTS } from '@/core/search/language/families';
import { markersOf, sensesOf } from '@/core/search/language/senses';
import { setOf } from '@/core/search/language/words';
import { PRESERVED, TINNED } from '@/core/search/lexicon/grammar';
import { marksOffered, piecesIn } from '@/core/size';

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

/** "Búzios" are pasta only among pasta, and "Broas" no bread among biscuits. */
function isOfFamily({ noun, roles }: Name, { shelf, neighbours }: Label, family: string): boolean {
  return PERISHABLES.has(noun) || roles.has(family) || shelf.words.has(family) || !!neighbours?.families.has(family);
}

/** Away from the produce, even a category that lists things tells: the "Salsa" under "Especiarias e Ervas" is dried. */
function listedMarkers({ noun }: Name, { shelf, neighbours }: Label): string[] {
  if (!PLANTS.has(noun) || neighbours?.areProduce || shelf.words.has('legume')) return [];
  const markers = markersOf(noun);
  if (sensesOf(markers, shelf.implied)) return [];
  return [...shelf.words].filter((key) => markers?.get(key)?.countsAsExtra === false);
}

/** The words that are true of a product without being in its name. */
function impliedKeys(name: Name, label: Label, isFresh: boolean): string[] {
  const { shelf, sizes } = label;
  const keys = shelf.implied.concat(marksOffered(sizes), listedMarkers(name, label));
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

  const family = familyOf(noun);
  if (family && isOfFamily(name, label, family)) roles.set(family, 'head');
  const isFresh = PERISHABLES.has(noun) && !says(name, label, PRESERVING);
  const byWeight = isFresh && !roles.has('unidade') && !sizes.some(({ count }) => count);

  const markers = markersOf(noun);
  const implied = impliedKeys(name, label, isFresh);
  // The category speaks only where the name does not: an "Óleo" under "Cabelo" is a hair oil.
  const senses = sensesOf(markers, roles.keys(), roles) || sensesOf(markers, implied);

  for (const key of shelf.words.has(noun) ? implied.concat(shelf.complements) : implied) {
    // A "Vinho Tinto" may be filed under "Vinho Branco".
    if (!roles.has(key) && !rivalsOf(key)?.some((rival) => roles.has(rival))) roles.set(key, 'implied');
  }
  for (const brand of brands) {
    for (const key of brand) {
      if (roles.get(key) !== 'head' && namesBrand(known, brand, key)) roles.set(key, 'brand');
      else if (!roles.has(key)) roles.set(key, 'brandPart');
    }
  }
  return { product, shelf, noun, roles, details, markers, senses, isFresh, byWeight, isStray: false, oddness: 0 };
}
