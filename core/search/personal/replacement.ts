import type { Term } from '@/core/command/term';
import type { ProductDoc } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { familyOf } from '@/core/search/language/families';
import { likenessTo } from '@/core/search/personal/likeness';
import { describeName, docIdsOf, type Described } from '@/core/search/personal/range';
import { MAX_MATCHES } from '@/core/search/personal/rank';
import type { Shopper } from '@/core/search/personal/shopper';
import type { Match } from '@/core/search/section';

const TIERS = 3;

/** Its own kind comes first, then its family in its category, and last the tinned or frozen form of a fresh food. */
function tierOf(doc: ProductDoc, model: Described, own: ProductDoc | undefined): number | undefined {
  const isNamesake = doc.noun === model.noun && doc.senses === model.senses;
  if (isNamesake && (!own || doc.isFresh === own.isFresh)) return 2;
  if (own ? doc.category === own.category : doc.noun !== model.noun) return 1;
  return isNamesake ? 0 : undefined;
}

/**
 * What can stand in for a product that is sold out or dropped, the most alike first. No words were asked, so the score
 * is that order and not the formula's: an old habit is no better a stand-in for being bought more often.
 */
export function replacementsFor(index: SearchIndex, sku: string, term: Term, { stats }: Shopper): Match[] {
  const ownId = index.docIdOfSku.get(sku);
  const own = ownId === undefined ? undefined : docAt(index, ownId);
  const model = own ?? describeName(index, term.text);
  const related = new Set([model.noun, familyOf(model.noun) ?? ''].flatMap((head) => docIdsOf(index, head)));
  const candidates = [...related].flatMap((docId) => {
    const tier = tierOf(docAt(index, docId), model, own);
    return tier === undefined || docId === ownId ? [] : { docId, tier };
  });

  const docIds = candidates.map(({ docId }) => docId);
  const likeness = likenessTo(index, model, docIds);
  return candidates
    .map(({ docId, tier }, position) => ({
      product: docAt(index, docId).product,
      score: (tier + (likeness[position] ?? 0)) / TIERS,
      bought: stats.get(docId)?.count ?? 0,
      units: term.quantity,
      isAmountInDoubt: false,
    }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_MATCHES);
}
