import { majority, memoize } from '@/core/search/collections';
import type { Category } from '@/core/search/document';
import type { BareName } from '@/core/search/indexing/brands';
import { FORM } from '@/core/search/indexing/name';
import { firstWord, isCommonNoun, opensOften, type Usage } from '@/core/search/indexing/usage';
import { CONTAINERS, familyOf, FLAVOURS, FOODS, THINGS } from '@/core/search/language/families';
import { BRAND_STAND_INS, LEXICON_WORDS } from '@/core/search/language/synonyms';
import type { Token } from '@/core/search/language/tokens';
import { IMPLIED } from '@/core/search/lexicon/grammar';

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
  /** The word that opens most of its names, or most of those that open with one brand. */
  mainstay: (brand: string) => string | undefined;
}

const ANY_BRAND = '';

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
function isFlavour({ category, inCategory }: Evidence, { opening }: BareName, first: string): boolean {
  return (
    !!opening &&
    FLAVOURS.has(first) &&
    !category.keys.has(first) &&
    !category.keys.has(familyOf(first) ?? '') &&
    !isCommonNoun(inCategory, first)
  );
}

/** The noun behind a product line or an adjective: "Ristorante Pizza", "Dry Gin". */
function laterNoun({ category, inCatalogue, inCategory }: Evidence, name: BareName, first: string): string | undefined {
  const mayBeNoun = opensOften(inCatalogue, first) && !FLAVOURS.has(first);
  if (mayBeNoun && LEXICON_WORDS.has(first)) return undefined;
  // Some retailers drop the "de", so the next word may only say what the first is for: "FILTRO CAFE".
  const candidates = name.tokens.slice(mayBeNoun && !name.opening ? 2 : 1);
  return candidates.find(({ key, connective }) => {
    const isExpected = category.keys.has(key)
      ? name.opening || inCategory.get(key)?.opens
      : name.opening && opensOften(inCategory, key);
    return (
      connective === 'none' &&
      key !== first &&
      isExpected &&
      isNoun(inCatalogue, key) &&
      !FLAVOURS.has(key) &&
      !CONTAINERS.has(key)
    );
  })?.key;
}

/** The noun of a name that has none, going by its neighbours: "Pringles Original". */
function impliedNoun({ inCatalogue, mainstay }: Evidence, { opening }: BareName, first: string): string | undefined {
  return (
    opening &&
    [opening[0] ?? ANY_BRAND, ANY_BRAND].map(mainstay).find((key) => key && key !== first && isNoun(inCatalogue, key))
  );
}

function putNounFirst(evidence: Evidence, name: BareName): NounFirst {
  const { category, inCatalogue, inCategory } = evidence;
  const { tokens, opening = [] } = name;
  const first = firstWord(tokens);
  if (!name.opening && isNoun(inCatalogue, first)) return { name, tokens };
  const isMereFlavour = isFlavour(evidence, name, first);

  // "Água das Pedras" is a brand, and still water.
  const [brandWord = ''] = opening;
  const brandSaysIt = opensOften(inCatalogue, brandWord) && inCategory.get(brandWord)?.opens;
  if (brandSaysIt && !inCategory.get(first)?.isShared) return withNoun(name, brandWord);
  if (!isMereFlavour && isNoun(inCatalogue, first)) return { name, tokens };

  const later = laterNoun(evidence, name, first);
  if (later) return withNoun(name, later);
  const isRareNoun = !isMereFlavour && opensOften(inCatalogue, first);
  const [standIn] = BRAND_STAND_INS.get(opening.join('')) ?? BRAND_STAND_INS.get(brandWord || first) ?? [];
  if (standIn && !(name.opening && isRareNoun && LEXICON_WORDS.has(first))) return withNoun(name, ...standIn.keys);
  const implied = isRareNoun ? undefined : impliedNoun(evidence, name, first);
  if (implied) return withNoun(name, implied);

  if (isMereFlavour && name.fields.sizes.some(({ isLiquid }) => isLiquid)) return withNoun(name, IMPLIED.drink);

  // A "Filtro de Café" under "Café" is no coffee.
  const kind = category.headings.find((key) => FOODS.has(key) || (name.opening && isCommonNoun(inCatalogue, key)));
  return { name, tokens, kind: tokens.some(({ key }) => key === kind) ? undefined : kind };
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
  const mainstay = memoize((brand) => {
    const ofBrand = names.filter(({ opening }) => brand === ANY_BRAND || opening?.[0] === brand);
    return majority(ofBrand.map(({ tokens }) => firstWord(tokens)));
  });
  const evidence = { category, inCatalogue, inCategory, mainstay };
  const trailing = trailingNoun(evidence, names);
  return names.map((name) =>
    trailing && (name.opening || says(name, trailing)) ? withNoun(name, trailing) : putNounFirst(evidence, name),
  );
}
