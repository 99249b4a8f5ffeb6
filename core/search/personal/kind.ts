import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { isRequired, type Clause, type Query } from '@/core/search/matching/query';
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

const matchesClause = ({ doc }: Regular, { alternatives }: Clause): boolean =>
  alternatives.some(({ keys }) => keys.every((key) => doc.roles.has(key)));

const isLater = ({ stat: a }: Regular, { stat: b }: Regular): boolean =>
  a.lastPurchased === b.lastPurchased ? a.count > b.count : a.lastPurchased > b.lastPurchased;

function latestOf(regulars: readonly Regular[]): Regular | undefined {
  return regulars[0] && regulars.reduce((latest, regular) => (isLater(regular, latest) ? regular : latest));
}

const hasSense = ({ doc }: Regular, hits: readonly ScoredHit[]): boolean =>
  hits.some(({ hit }) => hit.doc.senses === doc.senses);

function droppedOfKind({ dropped }: Shopper, hits: readonly ScoredHit[]): readonly Regular[] {
  if (dropped.length === 0) return dropped;
  // A name alone seldom gives a size, and never what its category implies.
  const named = hits[0]?.hit.matched.filter(({ clause, role }) => isRequired(clause) || role !== 'implied') ?? [];
  const nouns = new Set(hits.map(({ hit }) => hit.doc.noun));
  return dropped.filter(
    (gone) =>
      nouns.has(gone.doc.noun) && hasSense(gone, hits) && named.every(({ clause }) => matchesClause(gone, clause)),
  );
}

/** "Doce de Leite" and "Leite de Coco" are no varieties of milk. */
function otherVarieties(
  index: SearchIndex,
  shopper: Shopper,
  { clauses }: Query,
  hits: readonly ScoredHit[],
): Regular[] {
  const heads = new Set([clauses.find(isRequired)?.key ?? '', hits[0]?.hit.doc.noun ?? '']);
  return [...heads].flatMap((head) =>
    regularsWith(index, shopper, head).filter(
      (regular) => regular.doc.roles.get(head) === 'head' && (regular.doc.senses === 0 || hasSense(regular, hits)),
    ),
  );
}

export function readKind(index: SearchIndex, shopper: Shopper, { query, hits: all }: TextRelevance): Kind {
  const hits = all.filter(({ relevance }) => relevance === all[0]?.relevance);
  const docIds = ([] as number[]).concat(...hits.map(({ hit }) => hit.docIds));
  const dropped = droppedOfKind(shopper, hits);
  const ofKind = latestOf([...regularsAmong(index, shopper, docIds), ...dropped]);
  const isGuest = shopper.stats.size + shopper.dropped.length === 0;
  const model = ofKind || isGuest ? ofKind : latestOf(otherVarieties(index, shopper, query, hits));
  return { hits, docIds, dropped, model, isOtherVariety: !ofKind };
}
