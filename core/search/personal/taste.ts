import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { householdOf, type Household } from '@/core/search/personal/household';
import type { Kind } from '@/core/search/personal/kind';
import { likenessTo } from '@/core/search/personal/likeness';
import { dietsOf } from '@/core/search/personal/needs';
import type { Regular, Shopper } from '@/core/search/personal/shopper';
import { LIKENESS } from '@/core/search/personal/weights';
import type { Note } from '@/core/search/section';
import { compareText } from '@/core/text';

/** What a shopper would choose among the products of one kind. */
export interface Taste extends Household {
  /** Their regular of the kind, or else of another variety of it. */
  model?: Regular;
  /** For each of the kind's documents, how well it suits: one for each diet, and less than one for all the rest. */
  fits: readonly number[];
}

const NO_HOUSEHOLD: Household = { diets: [], brands: [] };
const KEPT_BRAND_FIT = 0.5;

const latestFirst = ({ stat: a }: Regular, { stat: b }: Regular): number =>
  compareText(b.lastPurchased, a.lastPurchased) || b.count - a.count;

/** A regular of the kind says more than the household's other purchases, so only its own diets still count. */
function householdFor(index: SearchIndex, shopper: Shopper, model: Regular | undefined): Household {
  if (!model) return householdOf(index, shopper);
  if (dietsOf(model.doc).length === 0) return NO_HOUSEHOLD;
  return { diets: householdOf(index, shopper).diets.filter(({ key }) => model.doc.roles.has(key)), brands: [] };
}

export function readTaste(index: SearchIndex, shopper: Shopper, { docIds, regulars, relatives }: Kind): Taste {
  if (shopper.regulars.size === 0) return { ...NO_HOUSEHOLD, fits: [] };
  const [model] = [...(regulars.length > 0 ? regulars : relatives)].sort(latestFirst);
  const { diets, brands } = householdFor(index, shopper, model);
  const brandWeight = regulars.length > 0 ? LIKENESS.brand : LIKENESS.brandOfOtherVariety;
  const likeness = model ? likenessTo(index, model.doc, docIds, brandWeight) : [];
  if (diets.length + brands.length === 0) return { model, diets, brands, fits: likeness };

  const fits = docIds.map((docId, position) => {
    const { roles, product } = docAt(index, docId);
    const followed = diets.reduce((sum, { key }) => sum + Number(roles.has(key)), 0);
    return followed + (brands.includes(product.brand) ? KEPT_BRAND_FIT : (likeness[position] ?? 0));
  });
  return { model, diets, brands, fits };
}

/** Why taste favours a product that the shopper has not bought. Only the best of those is called alike. */
export function tasteNote(
  { model, diets, brands }: Taste,
  { roles, product: { brand } }: Regular['doc'],
  fit: number,
  isBest: boolean,
): Note | undefined {
  if (fit === 0) return undefined;
  const followed = diets.find(({ key }) => roles.has(key));
  if (followed) return { kind: 'diet', diet: followed.diet };
  if (!isBest) return undefined;
  if (brand && (brands.includes(brand) || brand === model?.doc.product.brand)) return { kind: 'brand', brand };
  return fit >= LIKENESS.worthSaying ? { kind: 'similar' } : undefined;
}
