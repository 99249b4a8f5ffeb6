import type { ProductDoc, Role } from '@/core/search/document';
import { mayBeNoun } from '@/core/search/indexing/usage';
import { familyOf, FOODS, PERISHABLES, PLANTS } from '@/core/search/language/families';
import { withoutDiminutive } from '@/core/search/language/synonyms';
import { setOf, type Token } from '@/core/search/language/tokens';
import { CUTS, FLAVOURINGS, FORMS, PLAIN } from '@/core/search/lexicon/grammar';

const CUT = setOf(CUTS);
export const FORM = new Set([...CUT, ...setOf(FORMS)]);
const UNTELLING = setOf(PLAIN);
const FLAVOUR = setOf(FLAVOURINGS);

type Nouns = Pick<ReadonlySet<string>, 'has'>;

export interface Name {
  noun: string;
  roles: Map<string, Role>;
  details: string[];
}

/** Where the noun is: first, but for "Mini" and the like, and for forms, as in "Bife do Lombo de Porco". */
function findNoun(tokens: readonly Token[], start: number, nouns: Nouns): number {
  const form = tokens[start]?.key ?? '';
  if (!FORM.has(form)) return start;
  if (CUT.has(form)) {
    // "Pá do Lixo" is a cut of nothing, and in "Filetes Primavera Limão" the lemon is a seasoning.
    const position = tokens.findIndex(({ key }, position) => position > start && PERISHABLES.has(key) && !CUT.has(key));
    const isSeasoning = position > start + 1 && PLANTS.has(tokens[position]?.key ?? '');
    return position < 0 || isSeasoning || isExtra(tokens, position) || tokens[position]?.connective === 'para'
      ? start
      : position;
  }
  const position = tokens.findIndex(({ key }, position) => position > start && !UNTELLING.has(key) && mayBeNoun(key));
  const next = tokens[position];
  // Some retailers drop the "de": "FLOCOS AVEIA".
  const isOf =
    next?.connective === 'de' || (next?.connective === 'none' && (nouns.has(next.key) || FOODS.has(next.key)));
  return isOf ? findNoun(tokens, position, nouns) : start;
}

/** What follows "com" or "sabor" is an extra, and so is the rest of such a list: "com Mel e Nozes". */
function isExtra(tokens: readonly Token[], position: number): boolean {
  const connective = tokens[position]?.connective;
  return (
    connective === 'com' ||
    FLAVOUR.has(tokens[position - 1]?.key ?? '') ||
    (connective === 'e' && isExtra(tokens, position - 1))
  );
}

/** "Massa Esparguete" is spaghetti, and "Tiras de Entrecosto de Porco" are ribs. */
function isSecondNoun(key: string, noun: string): boolean {
  const family = familyOf(key);
  if (!family) return false;
  return CUT.has(key) ? CUT.has(noun) || family === familyOf(noun) : family === noun && !PLANTS.has(key);
}

/**
 * Reads a name that is rid of its brand and its size. Portuguese names open with what the product is, and whatever
 * follows is only mentioned. `nouns` are the words that open some name in this catalogue.
 */
export function readName(tokens: readonly Token[], nouns: Nouns): Name {
  const start = tokens.findIndex(({ key }) => mayBeNoun(key));
  const nounPosition = findNoun(tokens, start, nouns);
  const written = tokens[nounPosition]?.key ?? '';
  const noun = withoutDiminutive(written);

  const roles = new Map<string, Role>();
  const details: string[] = [];
  tokens.forEach(({ key, connective }, position) => {
    if (roles.has(key)) return;
    if (position === start || position === nounPosition) roles.set(key, 'head');
    else if (isExtra(tokens, position)) roles.set(key, 'extra');
    else if (connective === 'para') roles.set(key, 'purpose');
    else roles.set(key, isSecondNoun(key, noun) ? 'head' : 'detail');
    if (key !== noun && !UNTELLING.has(key)) details.push(key);
  });
  if (noun !== written) roles.set(noun, 'head');
  return { noun, roles, details };
}

/** "Costeleta do Lombo" is a chop, and so no loin. */
export function hasFormAsHead({ details, roles }: Pick<ProductDoc, 'details' | 'roles'>): boolean {
  const first = details[0] ?? '';
  return FORM.has(first) && roles.get(first) === 'head';
}
