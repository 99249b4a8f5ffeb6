import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { isRequired, type Clause } from '@/core/search/matching/query';
import type { ScoredHit, TextRelevance } from '@/core/search/matching/relevance';
import { regularsAmong, regularsWith, type Regular, type Shopper } from '@/core/search/personal/shopper';

/** The products that answer a term best, whoever asks, and what the shopper buys of them. */
export interface Kind {
  hits: readonly ScoredHit[];
  /** Those of all the hits, in their order. */
  docIds: readonly number[];
  /** The shopper's regulars of the kind that the shop no longer sells. */
  dropped: readonly Regular[];
  /** Their latest regular of the kind, or else of another variety: size 4, for "fraldas tamanho 5". */
  model?: Regular;
  isOtherVariety: boolean;
}

const grants = ({ doc }: Regular, { alternatives }: Clause): boolean =>
  alternatives.some(({ keys }) => keys.every((key) => doc.roles.has(key)));

const isLater = ({ stat: a }: Regular, { stat: b }: Regular): boolean =>
  a.lastPurchased === b.lastPurchased ? a.count > b.count : a.lastPurchased > b.lastPurchased;

function latestOf(regulars: readonly Regular[]): Regular | undefined {
  return regulars[0] && regulars.reduce((latest, regular) => (isLater(regular, latest) ? regular : latest));
}

export function readKind(index: SearchIndex, shopper: Shopper, { query, hits: all }: TextRelevance): Kind {
  const hits = all.filter(({ relevance }) => relevance === all[0]?.relevance);
  const docIds = ([] as number[]).concat(...hits.map(({ hit }) => hit.docIds));
  // A name alone seldom gives a size, and never what its category implies.
  const named = hits[0]?.hit.matched.filter(({ clause, role }) => isRequired(clause) || role !== 'implied') ?? [];
  const nouns = new Set(hits.map(({ hit }) => hit.doc.noun));
  const hasSense = ({ doc }: Regular): boolean => hits.some(({ hit }) => hit.doc.senses === doc.senses);

  const dropped = shopper.dropped.filter(
    (gone) => nouns.has(gone.doc.noun) && hasSense(gone) && named.every(({ clause }) => grants(gone, clause)),
  );
  const ofKind = latestOf(regularsAmong(index, shopper, docIds).concat(dropped));
  if (ofKind) return { hits, docIds, dropped, model: ofKind, isOtherVariety: false };

  // "Doce de Leite" and "Leite de Coco" are no varieties of milk.
  const varieties = [...new Set([query.clauses.find(isRequired)?.key ?? '', hits[0]?.hit.doc.noun ?? ''])].flatMap(
    (head) =>
      regularsWith(index, shopper, head).filter(
        (regular) => regular.doc.roles.get(head) === 'head' && (regular.doc.senses === 0 || hasSense(regular)),
      ),
  );
  return { hits, docIds, dropped, model: latestOf(varieties), isOtherVariety: true };
}
