import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { docIdOf } from '@/core/search/indexing/postings';
import { keysOf } from '@/core/search/language/tokens';
import { NEEDS } from '@/core/search/personal/needs';
import type { Described } from '@/core/search/personal/range';
import { LIKENESS } from '@/core/search/personal/weights';

/** 1 for a word that half the products have, and 0 for one that all or none have. */
const splitting = (share: number): number => 2 * Math.sqrt(share * (1 - share));

/** The words of the model's name that say which variety it is. */
function varietyOf({ roles, product }: Described): string[] {
  const brand = keysOf(product.brand);
  return [...roles.keys()].filter((key) => NEEDS.has(key) || (roles.get(key) !== 'implied' && !brand.includes(key)));
}

/** For each document, its position in the present call's list, plus one. All zeros between calls. */
let positions = new Int32Array();

/** For each word, the positions in `docIds` of those that have it. Postings are far quicker to read than documents. */
function findBearers({ docs, postings }: SearchIndex, docIds: readonly number[], keys: readonly string[]): number[][] {
  if (positions.length < docs.length) positions = new Int32Array(docs.length);
  docIds.forEach((docId, position) => (positions[docId] = position + 1));
  const bearers = keys.map((key) => {
    const found: number[] = [];
    for (const posting of postings.get(key) ?? []) {
      const position = positions[docIdOf(posting)];
      if (position) found.push(position - 1);
    }
    return found;
  });
  for (const docId of docIds) positions[docId] = 0;
  return bearers;
}

/** How like the model each of these documents is, from 0 to 1. */
export function likenessTo(
  index: SearchIndex,
  model: Described,
  docIds: readonly number[],
  brandWeight: number = LIKENESS.brand,
): number[] {
  const weights = docIds.map(() => 0);
  const sharedWords = docIds.map(() => 0);
  const { brand, size } = model.product;
  let whole = brandWeight + LIKENESS.category + LIKENESS.size;

  const keys = varietyOf(model);
  findBearers(index, docIds, keys).forEach((bearers, place) => {
    const split = splitting(bearers.length / docIds.length);
    const weight = split > 0 && NEEDS.has(keys[place] ?? '') ? LIKENESS.need : split;
    whole += weight;
    for (const position of bearers) {
      weights[position] = (weights[position] ?? 0) + weight;
      sharedWords[position] = (sharedWords[position] ?? 0) + 1;
    }
  });

  return docIds.map((docId, position) => {
    const { product, category, details } = docAt(index, docId);
    const shared =
      (weights[position] ?? 0) +
      (brand && product.brand === brand ? brandWeight : 0) +
      (category === model.category ? LIKENESS.category : 0) +
      (size && product.size === size ? LIKENESS.size : 0);
    // The noun is a shared word too.
    const otherWords = Math.max(0, 1 + details.length - (sharedWords[position] ?? 0));
    return shared / (whole + LIKENESS.otherWord * otherWords);
  });
}
