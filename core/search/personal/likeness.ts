import { memoizeWeakly } from '@/core/search/collections';
import { perWord, postingsOf, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { DocSet, DocTable } from '@/core/search/indexing/docTable';
import { docIdOf } from '@/core/search/indexing/postings';
import { DIETS, isNeed } from '@/core/search/personal/needs';
import type { Described } from '@/core/search/personal/range';
import { LIKENESS } from '@/core/search/personal/weights';

/** A word by which a product can be like the model, or unlike it. */
interface Feature {
  key: string;
  type: 'need' | 'brand' | 'variety' | 'otherDiet';
}

function featuresOf({ brands }: SearchIndex, { roles, product }: Described): Feature[] {
  const features: Feature[] = [];
  roles.forEach((role, key) => {
    if (isNeed(key, product.name)) features.push({ key, type: 'need' });
    else if (role === 'brand' || brands.has(key)) features.push({ key, type: 'brand' });
    else if (role !== 'implied' && role !== 'brandPart') features.push({ key, type: 'variety' });
  });
  for (const { key } of DIETS) if (!roles.has(key)) features.push({ key, type: 'otherDiet' });
  return features;
}

/** 1 for a word that half the products have, and 0 for one that all or none have. */
const splitting = (share: number): number => 4 * share * (1 - share);

/** For each document, its position among those being compared, plus one. */
const positionsFor = memoizeWeakly(({ docs }: SearchIndex) => new DocTable(docs.length));

/** A word that this share of the products have gets a set of them. Only a few hundred do. */
const COMMON_SHARE = 1 / 256;

const docSetOf = perWord((index, key) => {
  const docSet = new DocSet(index.docs.length);
  for (const posting of postingsOf(index, key)) docSet.add(docIdOf(posting));
  return docSet;
});

/** The documents being compared. */
interface Compared {
  docIds: readonly number[];
  positions: DocTable;
  /** The positions of those that have one word. */
  bearers: number[];
}

/** Fills `bearers` and counts them. It reads no document, since that is far slower. */
function findBearers(index: SearchIndex, key: string, { docIds, positions, bearers }: Compared): number {
  const postings = postingsOf(index, key);
  let count = 0;
  if (postings.length > Math.max(docIds.length, COMMON_SHARE * index.docs.length)) {
    const docSet = docSetOf(index, key);
    for (let at = 0; at < docIds.length; at++) if (docSet.has(docIds[at] as number)) bearers[count++] = at;
  } else {
    for (const posting of postings) {
      const position = positions.get(docIdOf(posting));
      if (position) bearers[count++] = position - 1;
    }
  }
  return count;
}

/** How like the model each of these documents is, from 0 to 1. */
export function likenessTo(
  index: SearchIndex,
  model: Described,
  docIds: readonly number[],
  brandWeight: number = LIKENESS.brand,
): Float64Array {
  const positions = positionsFor(index);
  positions.clear();
  const shared = new Float64Array(docIds.length);
  docIds.forEach((docId, position) => {
    positions.set(docId, position + 1);
    if (model.amount && index.amounts[docId] === model.amount) shared[position] = LIKENESS.size;
  });

  const features = featuresOf(index, model);
  const brand = brandWeight / features.filter(({ type }) => type === 'brand').length;
  const weights = { need: LIKENESS.need, brand, otherDiet: -LIKENESS.otherDiet };
  let lead = LIKENESS.firstWord;
  let whole = LIKENESS.size;
  const bearers = new Array<number>(docIds.length);
  for (const { key, type } of features) {
    const count = findBearers(index, key, { docIds, positions, bearers });
    const split = splitting(count / docIds.length);
    if (!split) continue;
    const weight = type === 'variety' ? split + lead : weights[type];
    if (type !== 'brand') lead = 0;
    whole += Math.max(0, weight);
    for (let nth = 0; nth < count; nth++) (shared[bearers[nth] as number] as number) += weight;
  }

  for (let at = 0; at < shared.length; at++) shared[at] = Math.max(0, (shared[at] as number) / whole);
  return shared;
}
