import type { Product } from '@/core/model';
import { ensure, memoize } from '@/core/search/collections';
import { ROLES, type ProductDoc, type Role } from '@/core/search/document';
import { assembleIndex, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { readCategory } from '@/core/search/indexing/categories';
import { markersOf } from '@/core/search/language/senses';

/** A key is stored as its position in `keys`, and a role as its position in `ROLES`. */
type StoredDoc = [
  sku: string,
  noun: number,
  keys: number[],
  roles: number[],
  details: number[],
  senses: number,
  isFresh: boolean,
  byWeight: boolean,
  amount: number | null,
  isOutlier: boolean,
  atypicality: number,
];

/** What indexing has learnt, as JSON. Only the code that made it can load it, since it depends on the lexicon. */
export interface IndexSnapshot {
  keys: string[];
  docs: StoredDoc[];
  brandPhrases: SearchIndex['brandPhrases'];
  numberedNames: string[];
}

export function saveIndex({ docs, brandPhrases, numberedNames }: SearchIndex): IndexSnapshot {
  const ids = new Map<string, number>();
  const idOf = (key: string): number => ensure(ids, key, () => ids.size);
  const stored = docs.map((doc): StoredDoc => [
    doc.product.sku,
    idOf(doc.noun),
    [...doc.roles.keys()].map(idOf),
    [...doc.roles.values()].map((role) => ROLES.indexOf(role)),
    doc.details.map(idOf),
    doc.senses,
    doc.isFresh,
    doc.byWeight,
    doc.amount ?? null,
    doc.isOutlier,
    doc.atypicality,
  ]);
  return { keys: [...ids.keys()], docs: stored, brandPhrases, numberedNames: [...numberedNames] };
}

/** Faster than building. The `products` may differ from those saved only in fields that are not indexed. */
export function loadIndex(snapshot: IndexSnapshot, products: readonly Product[]): SearchIndex {
  const bySku = new Map(products.map((product) => [product.sku, product]));
  const categoryOf = memoize(readCategory);
  const keyOf = (id: number): string => snapshot.keys[id] as string;

  const docs = snapshot.docs.map((stored): ProductDoc => {
    const [sku, nounId, keyIds, roleIds, detailIds, senses, isFresh, byWeight, amount, isOutlier, atypicality] = stored;
    const product = bySku.get(sku) as Product;
    const noun = keyOf(nounId);
    const roles = new Map<string, Role>();
    keyIds.forEach((id, position) => roles.set(keyOf(id), ROLES[roleIds[position] as number] as Role));
    return {
      product,
      category: categoryOf(product.category),
      noun,
      roles,
      details: detailIds.map(keyOf),
      markers: markersOf(noun),
      senses,
      isFresh,
      byWeight,
      amount: amount ?? undefined,
      isOutlier,
      atypicality,
    };
  });
  return assembleIndex(docs, snapshot.brandPhrases, new Set(snapshot.numberedNames));
}
