import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { docIdOf } from '@/core/search/indexing/postings';
import { keysOf } from '@/core/search/language/tokens';
import { DIETS, needsOf } from '@/core/search/personal/needs';
import type { Described } from '@/core/search/personal/range';
import { LIKENESS } from '@/core/search/personal/weights';

/** 1 for a word that half the products have, and 0 for one that all or none have. */
const splitting = (share: number): number => 4 * share * (1 - share);

/** For each document, its position in the present call's list, plus one. All zeros between calls. */
let positions = new Int32Array();

/** For each word, the positions in `docIds` of those that have it. Postings are far quicker to read than documents. */
function findBearers(
  { docs, postings }: SearchIndex,
  docIds: readonly number[],
  keys: readonly string[],
): Map<string, number[]> {
  if (positions.length < docs.length) positions = new Int32Array(docs.length);
  docIds.forEach((docId, position) => (positions[docId] = position + 1));
  const bearers = new Map<string, number[]>();
  for (const key of keys) {
    const found: number[] = [];
    for (const posting of postings.get(key) ?? []) {
      const position = positions[docIdOf(posting)];
      if (position) found.push(position - 1);
    }
    bearers.set(key, found);
  }
  for (const docId of docIds) positions[docId] = 0;
  return bearers;
}

/** Parts the words of the model's name into those of its brand and those that say which variety it is. */
function wordsOf({ brands }: SearchIndex, { roles, product }: Described): { brand: string[]; variety: string[] } {
  const named = keysOf(product.brand);
  const keys = [...roles.keys()].filter((key) => roles.get(key) !== 'implied');
  const brand = keys.filter((key) => named.includes(key) || roles.get(key) === 'brand' || brands.has(key));
  return { brand, variety: keys.filter((key) => !brand.includes(key)) };
}

/** How like the model each of these documents is, from 0 to 1. */
export function likenessTo(
  index: SearchIndex,
  model: Described,
  docIds: readonly number[],
  brandWeight: number = LIKENESS.brand,
): number[] {
  const { brand, variety } = wordsOf(index, model);
  const needs = needsOf(model.product.name, model.roles);
  const otherDiets = DIETS.map(({ key }) => key).filter((key) => !model.roles.has(key));
  const telling = [...findBearers(index, docIds, [...variety, ...brand, ...needs, ...otherDiets])].filter(
    ([, { length }]) => length > 0 && length < docIds.length,
  );
  const weightOf = (key: string, share: number): number => {
    if (needs.includes(key)) return LIKENESS.need;
    if (otherDiets.includes(key)) return -LIKENESS.otherDiet;
    if (brand.includes(key)) return brandWeight / brand.length;
    return splitting(share) + (key === telling[0]?.[0] ? LIKENESS.firstWord : 0);
  };

  const shared = docIds.map((id) => (model.amount && docAt(index, id).amount === model.amount ? LIKENESS.size : 0));
  let whole = LIKENESS.size;
  for (const [key, bearers] of telling) {
    const weight = weightOf(key, bearers.length / docIds.length);
    whole += Math.max(0, weight);
    for (const position of bearers) shared[position] = (shared[position] ?? 0) + weight;
  }
  return shared.map((weight) => Math.max(0, weight / whole));
}
