import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { THINGS } from '@/core/search/language/families';
import { looksForeign } from '@/core/search/language/loanwords';
import { LEXICON_WORDS } from '@/core/search/language/synonyms';
import { isDenial } from '@/core/search/language/tokens';
import { countNouns, isOfKind, type Hit } from '@/core/search/matching/hits';
import { namesKind, type Clause } from '@/core/search/matching/query';
import { LEARNING } from '@/core/search/weights';

interface Opening {
  /** The query's first required clause. */
  lead: Clause;
  isOneWord: boolean;
}

/** One way to take a query: it tells which of the products that have all its words are what was asked for. */
export interface Reading {
  name: string;
  accepts: (hit: Hit) => boolean;
}

const AS_KIND: Reading[] = [
  { name: 'a kind', accepts: (hit) => isOfKind(hit) && (!hit.doc.isOutlier || hit.detailsMatched > 0) },
  // "leite nivea" and "batatas lays" leave the compound to the brand.
  { name: "a brand's kind", accepts: ({ isBrand, opening }) => isBrand && opening === 'head' },
  { name: 'an outlier of a kind', accepts: isOfKind },
  // "ervas de provence" need not add what only the category says: that they are dried.
  {
    name: 'a whole name',
    accepts: ({ opening, detailsMatched, doc }) =>
      opening === 'head' && detailsMatched > 0 && detailsMatched >= doc.details.length,
  },
];
const AS_BRAND: Reading = { name: 'a brand', accepts: ({ isBrand }) => isBrand };
const AS_BRAND_ALONE: Reading = { name: 'a brand alone', accepts: ({ isBrand, opening }) => isBrand && !opening };
/** Some retailers leave the brand's field empty, and write the brand anywhere in the name. */
const AS_UNMARKED_BRAND: Reading = { name: 'a brand inside names', accepts: ({ opening }) => opening === 'detail' };

function asBrand({ lead, isOneWord }: Opening, hits: readonly Hit[]): Reading | undefined {
  const isThing = THINGS.has(lead.key);
  // "vaca que ri" is a brand, but a shop with no duck must not take "pato" for the toilet cleaner.
  if (isThing && isOneWord) return undefined;
  const reading = isThing ? AS_BRAND_ALONE : AS_BRAND;
  return hits.some(reading.accepts) ? reading : undefined;
}

function asImpliedKind(index: SearchIndex, { lead }: Opening, hits: readonly Hit[]): Reading | undefined {
  if (THINGS.has(lead.key) || namesKind(index, lead)) return undefined;
  const nouns = countNouns(hits.filter(({ opening }) => opening === 'detail'));
  const enough = Math.max(index.fewestCommon, LEARNING.implyingShare * nouns.total);
  const implied = [...nouns.counts].find(([, count]) => count >= enough);
  if (implied) return { name: `a variety of "${implied[0]}"`, accepts: ({ doc }) => doc.noun === implied[0] };
  return looksForeign(lead.key) && !LEXICON_WORDS.has(lead.key) && hits.some(AS_UNMARKED_BRAND.accepts)
    ? AS_UNMARKED_BRAND
    : undefined;
}

/** The surest reading that some product meets: as a kind, else as a brand, else as a word that implies a kind. */
export function chooseReading(index: SearchIndex, opening: Opening, hits: readonly Hit[]): Reading | undefined {
  if (hits.length === 0) return undefined;
  return (
    AS_KIND.find(({ accepts }) => hits.some(accepts)) ?? asBrand(opening, hits) ?? asImpliedKind(index, opening, hits)
  );
}

/** Where nothing is what was asked for, whether a product with all the words is still better than no answer. */
export function isWorthShowing({ lead, isOneWord }: Opening, { opening, isBrand, doc }: Hit): boolean {
  if (opening === 'head') return true;
  if (THINGS.has(lead.key)) return isBrand && !isOneWord;
  const isBrowsing = opening === 'implied' || isDenial(lead.key);
  return !isOneWord || isBrowsing || (opening === 'detail' && doc.details[0] === lead.key);
}
