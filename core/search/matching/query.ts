import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { docIdOf, type Posting } from '@/core/search/indexing/postings';
import { CONTAINERS, FOODS } from '@/core/search/language/families';
import { relatives } from '@/core/search/language/speller';
import { diminutiveBases, otherGender } from '@/core/search/language/stem';
import { BRAND_STAND_INS, LEXICON_WORDS, SYNONYMS, type Phrase } from '@/core/search/language/synonyms';
import { isNumber, tokenize, setOf, type Token } from '@/core/search/language/tokens';
import { COOKING, PREFERENCES, TASTE } from '@/core/search/lexicon/grammar';
import { BUNCH, TELLING_PACKAGING } from '@/core/search/lexicon/packaging';
import { halvesOf } from '@/core/search/matching/joined';
import { mishearings, respell, type Correction } from '@/core/search/matching/respell';
import { marksOf, takeSizes } from '@/core/size';

/** One way to match a clause: its own tokens, another form of them, or a synonym. */
export interface Alternative extends Required<Phrase> {
  /** The postings of its rarest token. */
  candidates: readonly Posting[];
  isSynonym: boolean;
}

/** One thing that a term asks of a product. */
export interface Clause extends Token {
  /** A product that fails a size or an optional clause is still offered. */
  type: 'required' | 'optional' | 'size';
  alternatives: Alternative[];
  /** Some brand has this word after the one before it, as "doce" is in "arroz pingo doce". */
  continuesBrand?: boolean;
}

/** A term's text, as the search reads it. */
export interface Query {
  /** In the order of the text, with the sizes last. */
  clauses: Clause[];
  /** The tokens that were taken for a typo or a mishearing. */
  corrections: Correction[];
  isCorrected: boolean;
}

export const isRequired = ({ type }: Clause): boolean => type === 'required';

const TELLING = setOf(TELLING_PACKAGING);
const WRAPPING = new Set([...CONTAINERS].filter((key) => !TELLING.has(key)));
const PREFERRED = new Set([...setOf(PREFERENCES), ...TELLING, ...WRAPPING]);
const BUNCHED = setOf(BUNCH.of);
const USES = new Set([...setOf(COOKING), ...FOODS]);
/** In words that count: "pastilhas para a máquina de lavar loiça". */
const LONGEST_PHRASE = 4;

const alone = (key: string): Phrase => ({ keys: [key] });

/** Those of the phrases that some product may have: first the shopper's own, then what stands for them. */
function alternativesOf(
  { postings }: SearchIndex,
  own: readonly Phrase[],
  synonyms: readonly Phrase[] = [],
): Alternative[] {
  const alternatives = own.concat(synonyms).map(({ keys, unless = [] }, position) => ({
    keys,
    unless,
    candidates: keys.map((key) => postings.get(key) ?? []).reduce((a, b) => (b.length < a.length ? b : a)),
    isSynonym: position >= own.length,
  }));
  return alternatives.filter(({ candidates }) => candidates.length > 0);
}

function synonymsOf({ postings }: SearchIndex, keys: readonly string[]): Phrase[] {
  const joined = keys.join('');
  const isSold = postings.has(joined) || keys.every((key) => postings.has(key));
  return (isSold ? undefined : BRAND_STAND_INS.get(joined)) ?? SYNONYMS.get(joined) ?? [];
}

function otherForms({ key, connective }: Token, isFirst: boolean): string[] {
  const number = Number(key);
  // A bare number may be a size that lacks its unit: "ovos 12", "água 1,5".
  if (isNumber(key)) return [...marksOf({ count: number, amount: number }), ...marksOf({ amount: 1000 * number })];
  // Only an adjective changes gender, to agree with a noun for which the label may have another word.
  return isFirst || connective !== 'none' || otherGender(key) === key ? [] : [otherGender(key)];
}

function clauseForToken(index: SearchIndex, word: Token, isFirst: boolean): Clause {
  const { key, connective } = word;
  const halves = halvesOf(index, key);
  const own = [...[key, ...otherForms(word, isFirst)].map(alone), ...(halves ? [{ keys: halves }] : [])];
  // "ovinhos" are eggs, although some sweets are called that.
  const bases = LEXICON_WORDS.has(key) ? [] : diminutiveBases(key).filter((base) => FOODS.has(base));
  const synonyms = [...synonymsOf(index, halves ?? [key]), ...(isFirst ? bases : mishearings(index, key)).map(alone)];
  const isPreference = PREFERRED.has(key) || (isNumber(key) && !isFirst) || (connective === 'para' && USES.has(key));
  const alternatives = alternativesOf(index, own, synonyms);
  // What a brand is known for goes before the brand itself: "nutella" is the spread, and not the biscuits.
  if (isFirst && index.brands.has(key)) alternatives.reverse();
  return { key, connective, type: isPreference ? 'optional' : 'required', alternatives };
}

/** The clause that several words make together, as a phrase with synonyms or as one word that was split: "anti caspa". */
function clauseForPhrase(index: SearchIndex, words: readonly Token[]): Clause | undefined {
  const keys = words.map(({ key }) => key);
  const joined = keys.join('');
  const synonyms = synonymsOf(index, keys);
  if (synonyms.length === 0 && (!index.postings.has(joined) || keys.some(isNumber))) return undefined;
  return {
    key: keys.join(' '),
    connective: words[0]?.connective ?? 'none',
    type: 'required',
    alternatives: alternativesOf(index, [{ keys }, alone(joined)], synonyms),
  };
}

function clausesFor(index: SearchIndex, words: readonly Token[], isFirst = true): Clause[] {
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 1; length--) {
    const clause = clauseForPhrase(index, words.slice(0, length));
    if (clause) return [clause, ...clausesFor(index, words.slice(length), false)];
  }
  const [word, ...others] = words;
  return word ? [clauseForToken(index, word, isFirst), ...clausesFor(index, others, false)] : [];
}

/** The clause, matched also by the relatives of its word. */
export function loosen(index: SearchIndex, clause: Clause): Clause {
  const phrases =
    clause.type === 'size'
      ? []
      : relatives(index.speller, clause.key)
          .filter((word) => !index.brands.has(word))
          .map(alone);
  return { ...clause, alternatives: [...clause.alternatives, ...alternativesOf(index, [], phrases)] };
}

/** Whether the clause can say what a product is. */
export function namesKind({ heads }: SearchIndex, { alternatives }: Clause): boolean {
  return alternatives.some(({ keys: [first = ''] }) => heads.has(first));
}

/** Whether an opening word such as "saco" is what is wanted, as in "saco do lixo", and not what "batatas" come in. */
function isTheGoods(index: SearchIndex, first: Clause, next: Clause | undefined): boolean {
  if (!next || next.connective === 'para' || !(namesKind(index, next) || index.brands.has(next.key))) return true;
  const bearers = (WRAPPING.has(first.key) && index.postings.get(first.key)) || [];
  return bearers
    .map((posting) => docAt(index, docIdOf(posting)))
    .some(
      ({ noun, details, roles }) => noun === first.key && details[0] === next.key && roles.get(next.key) === 'detail',
    );
}

function isTelling({ key }: Token, position: number, tokens: readonly Token[]): boolean {
  const next = tokens[position + 1];
  return !next || (key !== TASTE && !(key === BUNCH.key && position === 0 && BUNCHED.has(next.key)));
}

export function parseQuery(index: SearchIndex, text: string): Query {
  const { sizes, rest } = takeSizes(text);
  const { tokens, corrections } = respell(index, tokenize(rest).filter(isTelling));
  const clauses = clausesFor(index, tokens);

  clauses.forEach((clause, position) => {
    clause.continuesBrand = index.brandPairs.has(`${clauses[position - 1]?.key} ${clause.key}`);
  });
  const [first] = clauses;
  if (first?.type === 'optional' && isTheGoods(index, first, clauses.find(isRequired))) first.type = 'required';
  else if (first && WRAPPING.has(first.key)) clauses.shift();

  for (const key of sizes.flatMap(marksOf)) {
    clauses.push({ key, connective: 'none', type: 'size', alternatives: alternativesOf(index, [alone(key)]) });
  }
  return { clauses, corrections, isCorrected: corrections.length > 0 };
}
