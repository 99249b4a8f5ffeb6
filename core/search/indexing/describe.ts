import type { ProductDoc } from '@/core/search/document';
import { namesBrand, type Brands } from '@/core/search/indexing/brands';
import { rivalsOf } from '@/core/search/indexing/categories';
import type { Fields } from '@/core/search/indexing/fields';
import { readName, type Name } from '@/core/search/indexing/name';
import type { Neighbours } from '@/core/search/indexing/neighbours';
import type { NounFirst } from '@/core/search/indexing/nouns';
import { familyOf, PERISHABLES, PLANTS } from '@/core/search/language/families';
import { markersOf, sensesOf } from '@/core/search/language/senses';
import { setOf } from '@/core/search/language/tokens';
import { IMPLIED, PACKED, PRESERVED, TINNED } from '@/core/search/lexicon/grammar';
import { piecesIn } from '@/core/size';

/** What the whole catalogue, and the product's category, have shown. */
interface Learnt {
  brands: Brands;
  /** The words that open some name. */
  nouns: ReadonlySet<string>;
  neighbours: Neighbours;
}

const PACKING = [...setOf(PACKED)];
const PRESERVING = [...setOf(PRESERVED)];
const TINNING = [...setOf(TINNED)];
/** In millilitres. */
const SMALLEST_DEMIJOHN = 2500;
/** In grams. */
const LIGHTEST_PRODUCE = 50;

/** Whether the category, or the name apart from its noun, has any of these words. */
function says({ roles, noun }: Name, { category }: Fields, keys: readonly string[]): boolean {
  return keys.some((key) => category.keys.has(key) || (roles.has(key) && key !== noun));
}

/** A name gives its vessel only where it is not the usual one. */
function vesselOf(name: Name, fields: Fields, isFresh: boolean): string | undefined {
  if (isFresh || name.roles.has(IMPLIED.tin) || name.roles.has(IMPLIED.jar)) return undefined;
  const volume = fields.sizes.find(({ isLiquid }) => isLiquid)?.amount;
  if (volume) return volume >= SMALLEST_DEMIJOHN ? IMPLIED.demijohn : IMPLIED.bottle;
  const keeps = PERISHABLES.has(name.noun) || says(name, fields, TINNING);
  return keeps && !says(name, fields, [IMPLIED.frozen]) ? IMPLIED.tin : undefined;
}

/** "Búzios" are pasta only among pasta, and "Broas" no bread among biscuits. */
function isOfFamily({ noun, roles }: Name, { category }: Fields, neighbours: Neighbours, family: string): boolean {
  return PERISHABLES.has(noun) || roles.has(family) || category.keys.has(family) || neighbours.families.has(family);
}

/** How produce was processed, where its name does not say: "Salsa" under "Especiarias e Ervas", or 20 g of apple. */
function processingOf(name: Name, fields: Fields, { areProduce }: Neighbours, amount = Infinity): string[] {
  const { category } = fields;
  if (!PLANTS.has(name.noun) || says(name, fields, [IMPLIED.frozen])) return [];
  const isHerb = familyOf(name.noun) === IMPLIED.herb;
  if (!isHerb && amount < LIGHTEST_PRODUCE && !isCounted(name, fields)) return [IMPLIED.dried];

  const markers = markersOf(name.noun);
  if (areProduce || category.keys.has(IMPLIED.vegetable) || sensesOf(markers, category.implied)) return [];
  if (isHerb && says(name, fields, PRESERVING)) return [IMPLIED.dried];
  return [...category.keys].filter((key) => markers?.get(key)?.countsAsExtra === false);
}

/** The words that are true of a product without being in its name. */
function impliedKeys(name: Name, fields: Fields, processing: readonly string[], isFresh: boolean): string[] {
  const { category, sizes } = fields;
  const keys = [...category.implied, ...fields.marks, ...processing];
  const vessel = vesselOf(name, fields, isFresh);
  if (vessel) keys.push(vessel);
  if (piecesIn(sizes) > 1) keys.push(IMPLIED.multipack);
  if (isFresh) keys.push(IMPLIED.fresh);
  return keys;
}

/** Whether the size says how many pieces one unit is. In "Banana Embalada (1 un = 1680 g)" it counts the bag. */
function isCounted({ roles }: Name, { sizes }: Fields): boolean {
  if (PACKING.some((key) => roles.has(key))) return piecesIn(sizes) > 1;
  return roles.has(IMPLIED.piece) || sizes.some(({ count }) => count);
}

/** Gives each word of a product its role. */
export function describe({ name: { fields, brands }, tokens, kind }: NounFirst, learnt: Learnt): ProductDoc {
  const { product, category } = fields;
  const { neighbours } = learnt;
  const name = readName(tokens, learnt.nouns);
  const { noun, details, roles } = name;

  const family = familyOf(noun);
  if (family && isOfFamily(name, fields, neighbours, family)) roles.set(family, 'head');
  if (kind) roles.set(kind, 'head');
  const { amount, isLiquid } = fields.sizes.find((size) => size.amount) ?? {};
  const processing = processingOf(name, fields, neighbours, amount);
  const isFresh = PERISHABLES.has(noun) && processing.length === 0 && !isLiquid && !says(name, fields, PRESERVING);
  const byWeight = isFresh && !isCounted(name, fields);

  const markers = markersOf(noun);
  const implied = impliedKeys(name, fields, processing, isFresh);
  // The category speaks only where the name does not: an "Óleo" under "Cabelo" is a hair oil.
  const senses = sensesOf(markers, roles.keys(), roles) || sensesOf(markers, implied);

  for (const key of category.keys.has(noun) ? implied.concat(category.complements) : implied) {
    // A "Vinho Tinto" may be filed under "Vinho Branco".
    if (!roles.has(key) && !rivalsOf(key)?.some((rival) => roles.has(rival))) roles.set(key, 'implied');
  }
  for (const brand of brands) {
    for (const key of brand) {
      if (roles.get(key) !== 'head' && namesBrand(learnt.brands, brand, key)) roles.set(key, 'brand');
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
    amount,
    isOutlier: false,
    // Not yet rated. With 0 here, V8 would lay every document out again for the first fraction.
    atypicality: NaN,
  };
}
