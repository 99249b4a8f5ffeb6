import { majority } from '@/core/search/collections';
import type { Category } from '@/core/search/document';
import type { BareName } from '@/core/search/indexing/brands';
import { FORM } from '@/core/search/indexing/name';
import { firstWord, isCommonNoun, opensOften, type Usage } from '@/core/search/indexing/usage';
import { CONTAINERS, familyOf, FLAVOURS, FOODS, THINGS } from '@/core/search/language/families';
import { markersOf, sensesOf } from '@/core/search/language/senses';
import { BRAND_STAND_INS, LEXICON_WORDS } from '@/core/search/language/synonyms';
import type { Token } from '@/core/search/language/tokens';

/** A name as most are written: what the product is comes first. */
export interface NounFirst {
  name: BareName;
  tokens: readonly Token[];
  /** What else its category shows it to be: "Canudinhos" under "Biscoitos". */
  kind?: string;
}

/** What the names of one category are read against. */
interface Evidence {
  category: Category;
  inCatalogue: Usage;
  inCategory: Usage;
}

const isListedNoun = (key: string): boolean => FOODS.has(key) || THINGS.has(key) || FORM.has(key);
const isNoun = (usage: Usage, key: string): boolean => isListedNoun(key) || isCommonNoun(usage, key);
const says = ({ tokens }: BareName, noun: string): boolean =>
  tokens.some(({ key, connective }) => key === noun && connective === 'none');

function withNoun(name: BareName, ...keys: string[]): NounFirst {
  // The words after the noun go with it, since "Peito de Peru" must stay together.
  const at = Math.max(
    0,
    name.tokens.findIndex(({ key }) => key === keys[0]),
  );
  const others = [...name.tokens.slice(at), ...name.tokens.slice(0, at)].filter(({ key }) => !keys.includes(key));
  return { name, tokens: [...keys.map((key): Token => ({ key, connective: 'none' })), ...others] };
}

/** After a brand may come a mere flavour: "Sumol Laranja" is no orange. */
function isFlavour({ category, inCategory }: Evidence, first: string): boolean {
  const isAtHome = [first, familyOf(first)].some((key) => key && category.keys.has(key));
  return FLAVOURS.has(first) && !isAtHome && !isCommonNoun(inCategory, first);
}

/** The noun behind a product line or an adjective: "Ristorante Pizza", "Dry Gin". */
function laterNoun(
  { category, inCatalogue, inCategory }: Evidence,
  { tokens, opening }: BareName,
  first: string,
): string | undefined {
  const isExpected = (key: string): boolean =>
    opening
      ? category.keys.has(key) || opensOften(inCategory, key)
      : category.keys.has(key) && !!inCategory.get(key)?.opens;
  const isKind = (key: string): boolean => isNoun(inCatalogue, key) && !FLAVOURS.has(key) && !CONTAINERS.has(key);
  // Some retailers drop the "de", so the next word may only say what the first is for: "FILTRO CAFE".
  const candidates = tokens.slice(!opening && opensOften(inCatalogue, first) ? 2 : 1);
  return candidates.find(({ key, connective }) => connective === 'none' && isKind(key) && isExpected(key))?.key;
}

/** The kind that the category names. A "Filtro de Café" is no coffee, nor is all under "Leite Aromatizado" milk. */
function kindOfCategory({ category, inCatalogue }: Evidence, { tokens, opening }: BareName): string | undefined {
  const kind = category.headings.find((key) => FOODS.has(key) || (opening && isCommonNoun(inCatalogue, key)));
  const isPlain = kind && !sensesOf(markersOf(kind), category.implied);
  return isPlain && !tokens.some(({ key }) => key === kind) ? kind : undefined;
}

function putNounFirst(evidence: Evidence, name: BareName): NounFirst {
  const { inCatalogue, inCategory } = evidence;
  const { tokens, opening = [] } = name;
  const [brandWord] = opening;
  const first = firstWord(tokens);

  // "Água das Pedras" is a brand, and still water.
  const isBrandNoun = brandWord && opensOften(inCatalogue, brandWord) && inCategory.get(brandWord)?.opens;
  if (isBrandNoun && !inCategory.get(first)?.isShared) return withNoun(name, brandWord);

  const isMereFlavour = brandWord && isFlavour(evidence, first);
  const opensWithNoun =
    isNoun(inCatalogue, first) ||
    (LEXICON_WORDS.has(first) && opensOften(inCatalogue, first) && !BRAND_STAND_INS.has(first));
  if (opensWithNoun && !isMereFlavour) return { name, tokens };

  const later = laterNoun(evidence, name, first);
  if (later) return withNoun(name, later);
  const [standIn] = BRAND_STAND_INS.get(opening.join('')) ?? BRAND_STAND_INS.get(brandWord ?? first) ?? [];
  if (standIn) return withNoun(name, ...standIn.keys);

  // Where every name opens with its brand, a fruit after one is more often a tin of it than a flavour.
  const nounFirst = isMereFlavour && !name.fields.capitals ? withNoun(name, brandWord) : { name, tokens };
  return { ...nounFirst, kind: kindOfCategory(evidence, name) };
}

/** The noun that most of a category's names have, but further on, as wines do: "Pera Doce Reserva Vinho Tinto". */
function trailingNoun({ category, inCatalogue }: Evidence, names: readonly BareName[]): string | undefined {
  if (!majority(names.map(({ opening }) => !!opening))) return undefined;
  const trails = (key: string): boolean[] => names.map((name) => says(name, key) && firstWord(name.tokens) !== key);
  return category.headings.find((key) => isNoun(inCatalogue, key) && majority(trails(key)));
}

/** Reads the names of one category in the light of each other. */
export function putNounsFirst(
  names: readonly BareName[],
  category: Category,
  inCategory: Usage,
  inCatalogue: Usage,
): NounFirst[] {
  const evidence = { category, inCatalogue, inCategory };
  const trailing = trailingNoun(evidence, names);
  return names.map((name) =>
    trailing && (name.opening || says(name, trailing)) ? withNoun(name, trailing) : putNounFirst(evidence, name),
  );
}
