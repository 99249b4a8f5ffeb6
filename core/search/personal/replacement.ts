import type { Term } from '@/core/command/term';
import type { ProductDoc } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { familyOf } from '@/core/search/language/families';
import { likenessTo } from '@/core/search/personal/likeness';
import { docIdsOf, rangeOf } from '@/core/search/personal/range';
import { MAX_MATCHES } from '@/core/search/personal/rank';
import type { Shopper } from '@/core/search/personal/shopper';
import type { Match } from '@/core/search/section';

/**
 * What can stand in for a product that is sold out or dropped: those of its kind, and then those of its family in its
 * category, each the most alike first. No words were asked, so the score is that order and not the formula's.
 */
export function replacementsFor(index: SearchIndex, sku: string, term: Term, { stats }: Shopper): Match[] {
  const ownId = index.docIdOfSku.get(sku);
  const own = ownId === undefined ? undefined : docAt(index, ownId);
  const model = own ?? rangeOf(index).describe(term.text);

  // Tinned sardines do not stand in for fresh ones.
  const isOfKind = (doc: ProductDoc): boolean =>
    doc.noun === model.noun && doc.senses === model.senses && (!own || doc.isFresh === own.isFresh);
  const docIds = [...new Set([model.noun, familyOf(model.noun) ?? ''].flatMap((head) => docIdsOf(index, head)))].filter(
    (docId) => {
      const doc = docAt(index, docId);
      return docId !== ownId && (doc.noun === model.noun || !own || doc.category === own.category);
    },
  );

  const likeness = likenessTo(index, model, docIds);
  return docIds
    .map((docId, position) => {
      const doc = docAt(index, docId);
      return {
        product: doc.product,
        score: (Number(isOfKind(doc)) + (likeness[position] ?? 0)) / 2,
        bought: stats.get(docId)?.count ?? 0,
        units: term.quantity,
        isAmountInDoubt: false,
      };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_MATCHES);
}
