import type { ProductDoc } from '@/core/search/document';
import { namesBrand, takeBrands, type Brands } from '@/core/search/indexing/brands';
import { rivalsOf } from '@/core/search/indexing/categories';
import { readName, type Name } from '@/core/search/indexing/name';
import type { FieldsInCategory } from '@/core/search/indexing/neighbours';
import { familyOf, PERISHABLES, PLANTS } from '@/core/search/language/families';
import { markersOf, sensesOf } from '@/core/search/language/senses';
import { setOf } from '@/core/search/language/tokens';
import { IMPLIED, PRESERVED, TINNED } from '@/core/search/lexicon/grammar';
import { marksOffered, piecesIn } from '@/core/size';

const PRESERVING = [...setOf(PRESERVED)];
const TINNING = [...setOf(TINNED)];
/** In millilitres. */
const SMALLEST_DEMIJOHN = 2500;

/** Whether the category, or the name apart from its noun, has any of these words. */
function says({ roles, noun }: Name, { category }: FieldsInCategory, keys: readonly string[]): boolean {
  return keys.some((key) => category.keys.has(key) || (roles.has(key) && key !== noun));
}

/** Labels name a vessel only where it is not the usual one. */
function vesselOf(name: Name, fields: FieldsInCategory, isFresh: boolean): string | undefined {
  if (isFresh || name.roles.has(IMPLIED.tin) || name.roles.has(IMPLIED.jar)) return undefined;
  const volume = fields.sizes.find(({ isLiquid }) => isLiquid)?.amount;
  if (volume) return volume >= SMALLEST_DEMIJOHN ? IMPLIED.demijohn : IMPLIED.bottle;
  const keeps = PERISHABLES.has(name.noun) || says(name, fields, TINNING);
  return keeps && !says(name, fields, [IMPLIED.frozen]) ? IMPLIED.tin : undefined;
}

/** "Búzios" are pasta only among pasta, and "Broas" no bread among biscuits. */
function isOfFamily({ noun, roles }: Name, { category, neighbours }: FieldsInCategory, family: string): boolean {
  return PERISHABLES.has(noun) || roles.has(family) || category.keys.has(family) || neighbours.families.has(family);
}

/** Away from the produce, even a category that lists things tells: the "Salsa" under "Especiarias e Ervas" is dried. */
function listedMarkers({ noun }: Name, { category, neighbours }: FieldsInCategory): string[] {
  if (!PLANTS.has(noun) || neighbours.areProduce || category.keys.has(IMPLIED.vegetable)) return [];
  const markers = markersOf(noun);
  if (sensesOf(markers, category.implied)) return [];
  return [...category.keys].filter((key) => markers?.get(key)?.countsAsExtra === false);
}

/** The words that are true of a product without being in its name. */
function impliedKeys(name: Name, fields: FieldsInCategory, isFresh: boolean): string[] {
  const { category, sizes } = fields;
  const keys = category.implied.concat(marksOffered(sizes), listedMarkers(name, fields));
  const vessel = vesselOf(name, fields, isFresh);
  if (vessel) keys.push(vessel);
  if (piecesIn(sizes) > 1) keys.push(IMPLIED.multipack);
  if (isFresh) keys.push(IMPLIED.fresh);
  return keys;
}

/** Gives each word of a product its role. */
export function describe(fields: FieldsInCategory, known: Brands): ProductDoc {
  const { product, tokens, sizes, category } = fields;
  const { own, brands } = takeBrands(known, fields);
  // After an opening brand may come a mere flavour: "Sumol Laranja" is no orange.
  const hasNoun = own[0] === tokens[0] || category.keys.has(own[0]?.key ?? '');
  const name = readName(own, known.openings, hasNoun);
  const { noun, details, roles } = name;

  const family = familyOf(noun);
  if (family && isOfFamily(name, fields, family)) roles.set(family, 'head');
  const isFresh = PERISHABLES.has(noun) && !says(name, fields, PRESERVING);
  const byWeight = isFresh && !roles.has(IMPLIED.piece) && !sizes.some(({ count }) => count);

  const markers = markersOf(noun);
  const implied = impliedKeys(name, fields, isFresh);
  // The category speaks only where the name does not: an "Óleo" under "Cabelo" is a hair oil.
  const senses = sensesOf(markers, roles.keys(), roles) || sensesOf(markers, implied);

  for (const key of category.keys.has(noun) ? implied.concat(category.complements) : implied) {
    // A "Vinho Tinto" may be filed under "Vinho Branco".
    if (!roles.has(key) && !rivalsOf(key)?.some((rival) => roles.has(rival))) roles.set(key, 'implied');
  }
  for (const brand of brands) {
    for (const key of brand) {
      if (roles.get(key) !== 'head' && namesBrand(known, brand, key)) roles.set(key, 'brand');
      else if (!roles.has(key)) roles.set(key, 'brandPart');
    }
  }
  return {
    product,
    category,
    noun,
    roles,
    details,
    markers,
    senses,
    isFresh,
    byWeight,
    isOutlier: false,
    atypicality: 0,
  };
}
