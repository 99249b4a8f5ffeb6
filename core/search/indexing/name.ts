import type { ProductDoc, Role } from '@/core/search/document';
import { familyOf, FOODS, PERISHABLES, PLANTS } from '@/core/search/language/families';
import { isDenial, isNumber, setOf, type Token } from '@/core/search/language/tokens';
import { CUTS, FLAVOURINGS, FORMS, PLAIN, PREFIXES } from '@/core/search/lexicon/grammar';

const CUT = setOf(CUTS);
export const FORM = new Set([...CUT, ...setOf(FORMS)]);
const PREFIX = setOf(PREFIXES);
const UNTELLING = setOf(PLAIN);
const FLAVOUR = setOf(FLAVOURINGS);

export interface Name {
  noun: string;
  roles: Map<string, Role>;
  details: string[];
}

const mayBeNoun = (key: string): boolean => !PREFIX.has(key) && !isNumber(key) && !isDenial(key);

/** Where the noun is: first, but for "Mini" and the like, and for forms, as in "Bife do Lombo de Porco". */
function findNoun(tokens: readonly Token[], start: number, nouns: ReadonlySet<string>): number {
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

/**
 * Reads a name that is rid of its brand and its size. Portuguese names open with what the product is, and whatever
 * follows is only mentioned. `nouns` are the words that open some name in this catalogue.
 */
export function readName(tokens: readonly Token[], nouns: ReadonlySet<string>, hasNoun = true): Name {
  const start = hasNoun ? tokens.findIndex(({ key }) => mayBeNoun(key)) : -1;
  const nounPlace = findNoun(tokens, start, nouns);
  const noun = tokens[nounPlace]?.key ?? '';

  const roles = new Map<string, Role>();
  const details: string[] = [];
  tokens.forEach(({ key, connective }, position) => {
    if (roles.has(key)) return;
    if (position === start || position === nounPlace) roles.set(key, 'head');
    else if (isExtra(tokens, position)) roles.set(key, 'extra');
    else if (connective === 'para') roles.set(key, 'purpose');
    else roles.set(key, familyOf(key) === noun && !PLANTS.has(key) ? 'head' : 'detail');
    if (key !== noun && !UNTELLING.has(key)) details.push(key);
  });
  return { noun, roles, details };
}

/** "Costeleta do Lombo" is a chop, and so no loin. */
export const hasFormAsHead = ({ details: [first = ''], roles }: Pick<ProductDoc, 'details' | 'roles'>): boolean =>
  FORM.has(first) && roles.get(first) === 'head';
