import type { Entry, Role } from '@/core/search/entry';
import { familyOf, FOODS, PERISHABLES, PLANTS } from '@/core/search/language/families';
import { isDenial, isNumber, setOf, type Word } from '@/core/search/language/words';
import { CUTS, FORMS, PLAIN, PREFIXES } from '@/core/search/lexicon/grammar';

const CUT = setOf(CUTS);
export const FORM = new Set([...CUT, ...setOf(FORMS)]);
const PREFIX = setOf(PREFIXES);
const UNTELLING = setOf(PLAIN);
const FLAVOUR = setOf('sabor, aroma, recheio');

export interface Name {
  noun: string;
  roles: Map<string, Role>;
  details: string[];
}

const mayBeNoun = (key: string): boolean => !PREFIX.has(key) && !isNumber(key) && !isDenial(key);

/** Where the noun is: first, but for "Mini" and the like, and for forms, as in "Bife do Lombo de Porco". */
function findNoun(words: readonly Word[], start: number, nouns: ReadonlySet<string>): number {
  const form = words[start]?.key ?? '';
  if (!FORM.has(form)) return start;
  if (CUT.has(form)) {
    // "Pá do Lixo" is a cut of nothing, and in "Filetes Primavera Limão" the lemon is a seasoning.
    const place = words.findIndex(({ key }, place) => place > start && PERISHABLES.has(key) && !CUT.has(key));
    const isSeasoning = place > start + 1 && PLANTS.has(words[place]?.key ?? '');
    return place < 0 || isSeasoning || isExtra(words, place) || words[place]?.link === 'para' ? start : place;
  }
  const place = words.findIndex(({ key }, place) => place > start && !UNTELLING.has(key) && mayBeNoun(key));
  const next = words[place];
  // Some retailers drop the "de": "FLOCOS AVEIA".
  const isOf = next?.link === 'de' || (next?.link === 'none' && (nouns.has(next.key) || FOODS.has(next.key)));
  return isOf ? findNoun(words, place, nouns) : start;
}

/** What follows "com" or "sabor" is an extra, and so is the rest of such a list: "com Mel e Nozes". */
function isExtra(words: readonly Word[], place: number): boolean {
  const link = words[place]?.link;
  return link === 'com' || FLAVOUR.has(words[place - 1]?.key ?? '') || (link === 'e' && isExtra(words, place - 1));
}

/**
 * Reads a name that is rid of its brand and its size. Portuguese names open with what the product is, and whatever
 * follows is only mentioned. `nouns` are the words that open some name in this catalogue.
 */
export function readName(words: readonly Word[], nouns: ReadonlySet<string>, hasNoun = true): Name {
  const start = hasNoun ? words.findIndex(({ key }) => mayBeNoun(key)) : -1;
  const nounPlace = findNoun(words, start, nouns);
  const noun = words[nounPlace]?.key ?? '';

  const roles = new Map<string, Role>();
  const details: string[] = [];
  words.forEach(({ key, link }, place) => {
    if (roles.has(key)) return;
    if (place === start || place === nounPlace) roles.set(key, 'head');
    else if (isExtra(words, place)) roles.set(key, 'extra');
    else if (link === 'para') roles.set(key, 'purpose');
    else roles.set(key, familyOf(key) === noun && !PLANTS.has(key) ? 'head' : 'detail');
    if (key !== noun && !UNTELLING.has(key)) details.push(key);
  });
  return { noun, roles, details };
}

/** "Costeleta do Lombo" is a chop, and so no loin. */
export const hasFormAsHead = ({ details: [first = ''], roles }: Pick<Entry, 'details' | 'roles'>): boolean =>
  FORM.has(first) && roles.get(first) === 'head';
