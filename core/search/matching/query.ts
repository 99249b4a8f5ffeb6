import { docAt, perWord, postingsOf, postingsOfEach, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { docIdOf, shortestOf, type PostingList } from '@/core/search/indexing/postings';
import { CONTAINERS, FOODS } from '@/core/search/language/families';
import { relatives } from '@/core/search/language/speller';
import { otherGender } from '@/core/search/language/stem';
import { BRAND_STAND_INS, SYNONYMS, withoutDiminutive, type Phrase } from '@/core/search/language/synonyms';
import { isNumber, tokenize, setOf, type Token } from '@/core/search/language/tokens';
import { COOKING, PREFERENCES, TASTE } from '@/core/search/lexicon/grammar';
import { BUNCH, TELLING_PACKAGING } from '@/core/search/lexicon/packaging';
import { halvesOf } from '@/core/search/matching/joined';
import { mishearings, respell, type Correction } from '@/core/search/matching/respell';
import { marksOf, takeSizes } from '@/core/size';

/** One way to match a clause: its own tokens, another form of them, or a synonym. */
export interface Alternative {
  keys: readonly string[];
  /** Those of each key. */
  postings: readonly PostingList[];
  /** Those of the rarest key. */
  candidates: PostingList;
  /** Those of each word that a product must not have. */
  barred: readonly PostingList[] | undefined;
  isSynonym: boolean;
}

/** One thing that a term asks of a product. */
export interface Clause extends Token {
  /** A product that fails a size or an optional clause is still offered. */
  type: 'required' | 'optional' | 'size';
  alternatives: readonly Alternative[];
  /** Some brand has this word after the one before it, as "doce" is in "arroz pingo doce". */
  continuesBrand: boolean;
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
export const isSize = ({ type }: Clause): boolean => type === 'size';

const TELLING = setOf(TELLING_PACKAGING);
const WRAPPING = new Set([...CONTAINERS].filter((key) => !TELLING.has(key)));
const PREFERRED = new Set([...setOf(PREFERENCES), ...TELLING, ...WRAPPING]);
const BUNCHED = setOf(BUNCH.of);
const USES = new Set([...setOf(COOKING), ...FOODS]);
/** In words that count: "pastilhas para a máquina de lavar loiça". */
const LONGEST_PHRASE = 4;

const alone = (key: string): Phrase => ({ keys: [key] });

/** Those of the phrases that some product may have: first the shopper's own, then what stands for them. */
function alternativesOf(index: SearchIndex, own: readonly Phrase[], synonyms: readonly Phrase[] = []): Alternative[] {
  const alternatives: Alternative[] = [];
  [...own, ...synonyms].forEach(({ keys, unless }, position) => {
    const postings = postingsOfEach(index, keys);
    const candidates = shortestOf(postings);
    const barred = unless?.length ? postingsOfEach(index, unless) : undefined;
    if (candidates.length > 0)
      alternatives.push({ keys, postings, candidates, barred, isSynonym: position >= own.length });
  });
  return alternatives;
}

function synonymsOf({ postings }: SearchIndex, keys: readonly string[]): Phrase[] {
  const joined = keys.join('');
  const standIns = BRAND_STAND_INS.get(joined);
  if (standIns && !postings.has(joined) && !keys.every((key) => postings.has(key))) return standIns;
  return SYNONYMS.get(joined) ?? [];
}

/** The other ways in which a name may write the same word. */
function otherForms(key: string, mayBeAdjective: boolean): string[] {
  // A bare number may be a size that lacks its unit: "ovos 12", "água 1,5".
  if (isNumber(key))
    return [{ count: Number(key), amount: Number(key) }, { amount: 1000 * Number(key) }].flatMap(marksOf);
  // Only an adjective changes gender, to agree with a noun for which the name may have another word.
  const other = mayBeAdjective ? otherGender(key) : key;
  return other === key ? [] : [other];
}

/** What else the shopper may mean by a real word: eggs by "ovinhos", or the brand by "dolce gosto". */
function otherMeanings(index: SearchIndex, key: string, isFirst: boolean): string[] {
  if (!isFirst) return mishearings(index, key);
  const base = withoutDiminutive(key);
  return base === key ? [] : [base];
}

type Place = 'first' | 'adjective' | 'complement';

function alternativesOfWord(index: SearchIndex, key: string, place: Place): readonly Alternative[] {
  const halves = halvesOf(index, key);
  const own = [key, ...otherForms(key, place === 'adjective')].map(alone);
  if (halves) own.push({ keys: halves });
  const synonyms = [...synonymsOf(index, halves ?? [key]), ...otherMeanings(index, key, place === 'first').map(alone)];
  const alternatives = alternativesOf(index, own, synonyms);
  // What a brand is known for goes before the brand itself: "nutella" is the spread, and not the biscuits.
  return place === 'first' && index.brands.has(key) ? alternatives.reverse() : alternatives;
}

const asFirst = perWord((index, key) => alternativesOfWord(index, key, 'first'));
const asAdjective = perWord((index, key) => alternativesOfWord(index, key, 'adjective'));
const asComplement = perWord((index, key) => alternativesOfWord(index, key, 'complement'));

function clauseForToken(index: SearchIndex, { key, connective }: Token, before: string | undefined): Clause {
  const isFirst = before === undefined;
  const isPreference = PREFERRED.has(key) || (!isFirst && isNumber(key)) || (connective === 'para' && USES.has(key));
  const asLater = connective === 'none' ? asAdjective : asComplement;
  const alternatives = isFirst ? asFirst(index, key) : asLater(index, key);
  const continuesBrand = !isFirst && index.brandPairs.has(`${before} ${key}`);
  return { key, connective, type: isPreference ? 'optional' : 'required', alternatives, continuesBrand };
}

/** The keys of the longest phrase at `start`: one that has synonyms, or one word that was split ("anti caspa"). */
function phraseAt(index: SearchIndex, keys: readonly string[], start: number): string[] | undefined {
  let longest;
  let joined = keys[start] ?? '';
  for (let end = start + 1; end < Math.min(start + LONGEST_PHRASE, keys.length); end++) {
    joined += keys[end];
    const isWord = index.postings.has(joined);
    if (!isWord && !SYNONYMS.has(joined) && !BRAND_STAND_INS.has(joined)) continue;
    const phrase = keys.slice(start, end + 1);
    if (synonymsOf(index, phrase).length > 0 || (isWord && !phrase.some(isNumber))) longest = phrase;
  }
  return longest;
}

function clauseForPhrase(index: SearchIndex, { connective }: Token, keys: readonly string[]): Clause {
  const alternatives = alternativesOf(index, [{ keys }, alone(keys.join(''))], synonymsOf(index, keys));
  return { key: keys.join(' '), connective, type: 'required', alternatives, continuesBrand: false };
}

const asSize = perWord((index, key) => alternativesOf(index, [alone(key)]));

function clauseForSize(index: SearchIndex, key: string): Clause {
  return { key, connective: 'none', type: 'size', alternatives: asSize(index, key), continuesBrand: false };
}

function clausesFor(index: SearchIndex, tokens: readonly Token[]): Clause[] {
  const keys = tokens.map(({ key }) => key);
  const clauses: Clause[] = [];
  for (let start = 0; start < tokens.length;) {
    const token = tokens[start] as Token;
    const phrase = phraseAt(index, keys, start);
    const before = start > 0 ? keys[start - 1] : undefined;
    clauses.push(phrase ? clauseForPhrase(index, token, phrase) : clauseForToken(index, token, before));
    start += phrase?.length ?? 1;
  }
  return clauses;
}

const asRelatives = perWord((index, key) => {
  const words = relatives(index.speller, key).filter((word) => !index.brands.has(word));
  return alternativesOf(index, [], words.map(alone));
});

/** The clause, matched also by the relatives of its word. */
export function loosen(index: SearchIndex, clause: Clause): Clause {
  const { key, connective, type, alternatives, continuesBrand } = clause;
  if (type === 'size') return clause;
  return { key, connective, type, alternatives: [...alternatives, ...asRelatives(index, key)], continuesBrand };
}

/** Whether the clause can say what a product is. */
export function namesKind({ heads }: SearchIndex, { alternatives }: Clause): boolean {
  return alternatives.some(({ keys: [first = ''] }) => heads.has(first));
}

/** Whether an opening word such as "saco" is what is wanted, as in "saco do lixo", and not what "batatas" come in. */
function isTheGoods(index: SearchIndex, first: Clause, next: Clause | undefined): boolean {
  if (!next || next.connective === 'para' || !(namesKind(index, next) || index.brands.has(next.key))) return true;
  if (!WRAPPING.has(first.key)) return false;
  return postingsOf(index, first.key).some((posting) => {
    const { noun, details, roles } = docAt(index, docIdOf(posting));
    return noun === first.key && details[0] === next.key && roles.get(next.key) === 'detail';
  });
}

function isTelling({ key }: Token, position: number, tokens: readonly Token[]): boolean {
  const next = tokens[position + 1];
  return !next || (key !== TASTE && !(key === BUNCH.key && position === 0 && BUNCHED.has(next.key)));
}

export function parseQuery(index: SearchIndex, text: string): Query {
  const { sizes, rest } = takeSizes(text);
  const { tokens, corrections } = respell(index, tokenize(rest).filter(isTelling));
  const clauses = clausesFor(index, tokens);

  const [first] = clauses;
  if (first?.type === 'optional' && isTheGoods(index, first, clauses.find(isRequired))) first.type = 'required';
  else if (first && WRAPPING.has(first.key)) clauses.shift();

  for (const size of sizes) for (const key of marksOf(size)) clauses.push(clauseForSize(index, key));
  return { clauses, corrections, isCorrected: corrections.length > 0 };
}
