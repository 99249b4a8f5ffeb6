import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { keepsDiet, keptBrands } from '@/core/search/personal/household';
import type { Kind } from '@/core/search/personal/kind';
import { likenessTo } from '@/core/search/personal/likeness';
import { DIETS } from '@/core/search/personal/needs';
import type { Regular, Shopper } from '@/core/search/personal/shopper';
import { FIT, LIKENESS } from '@/core/search/personal/weights';
import type { Note } from '@/core/search/section';

/** What a shopper would choose among the products of one kind. */
export interface Taste {
  model: Regular | undefined;
  diets: typeof DIETS;
  brands: readonly string[];
  /** How well each of the kind's documents suits it. */
  fits: Float64Array;
}

const NO_TASTE: Taste = { model: undefined, diets: [], brands: [], fits: new Float64Array() };

export function readTaste(index: SearchIndex, shopper: Shopper, { docIds, model, isOtherVariety }: Kind): Taste {
  if (docIds.length < 2 || (!model && shopper.stats.size === 0)) return NO_TASTE;
  // What they buy of the kind says more than what they buy of others.
  const diets = DIETS.filter(({ key }) => (model?.doc.roles.has(key) ?? true) && keepsDiet(index, shopper, key));
  const brands = model ? [] : keptBrands(index, shopper);
  const brandWeight = isOtherVariety ? LIKENESS.brandOfOtherVariety : LIKENESS.brand;
  const likeness = model ? likenessTo(index, model.doc, docIds, brandWeight) : new Float64Array(docIds.length);
  if (diets.length + brands.length === 0) return { model, diets, brands, fits: likeness };

  const fits = likeness.map((alike, position) => {
    const { roles, product } = docAt(index, docIds[position]);
    const followed = diets.reduce((sum, { key }) => sum + (roles.has(key) ? FIT.diet : 0), 0);
    return followed + (brands.includes(product.brand) ? FIT.brand : alike);
  });
  return { model, diets, brands, fits };
}

/** Why taste favours a product that the shopper has not bought. Only the best of those is called alike. */
export function tasteNote(
  { model, diets, brands }: Taste,
  doc: Regular['doc'],
  fit: number,
  isBest: boolean,
): Note | undefined {
  if (fit === 0 || (!isBest && diets.length === 0)) return undefined;
  const followed = diets.find(({ key }) => doc.roles.has(key));
  if (followed) return { kind: 'diet', diet: followed.diet };
  if (!isBest) return undefined;
  const { brand } = doc.product;
  if (brand && (brands.includes(brand) || brand === model?.doc.product.brand)) return { kind: 'brand', brand };
  return fit >= LIKENESS.worthSaying ? { kind: 'similar' } : undefined;
}
