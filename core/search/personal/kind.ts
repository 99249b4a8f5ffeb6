import { membersOf } from '@/core/search/language/families';
import { isRequired, type Clause } from '@/core/search/matching/query';
import type { ScoredHit, TextRelevance } from '@/core/search/matching/relevance';
import type { Regular, Shopper } from '@/core/search/personal/shopper';

/** The products that answer a term best, whoever asks, and the shopper's regulars among them. */
export interface Kind {
  hits: readonly ScoredHit[];
  /** Those of all the hits, in their order. */
  docIds: readonly number[];
  /** With those that the shop has dropped. */
  regulars: readonly Regular[];
  /** The regulars of another variety: size 4, where the term asks for "fraldas tamanho 5". */
  relatives: readonly Regular[];
}

const grants = ({ doc }: Regular, { alternatives }: Clause): boolean =>
  alternatives.some(({ keys }) => keys.every((key) => doc.roles.has(key)));

export function readKind({ query, hits: all }: TextRelevance, shopper: Shopper): Kind {
  const hits = all.filter(({ relevance }) => relevance === all[0]?.relevance);
  const docIds = ([] as number[]).concat(...hits.map(({ hit }) => hit.docIds));

  const required = query.clauses.filter(isRequired);
  const lead = required[0]?.key ?? '';
  const nouns = new Set([lead, ...hits.map(({ hit }) => hit.doc.noun), ...membersOf(lead)]);
  const senses = new Set(hits.map(({ hit }) => hit.doc.senses));
  const kin = [...nouns].flatMap((noun) => shopper.regulars.get(noun) ?? []);

  const isOfKind = (regular: Regular): boolean =>
    regular.docId === undefined
      ? senses.has(regular.doc.senses) && required.every((clause) => grants(regular, clause))
      : docIds.includes(regular.docId);
  const isRelative = ({ doc }: Regular): boolean =>
    (doc.roles.get(lead) === 'head' || doc.noun === hits[0]?.hit.doc.noun) &&
    (doc.senses === 0 || senses.has(doc.senses));
  return { hits, docIds, regulars: kin.filter(isOfKind), relatives: kin.filter(isRelative) };
}
