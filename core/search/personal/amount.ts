import { containerOf, type Container } from '@/core/command/containers';
import { NUMBER_IN_WORDS } from '@/core/command/numbers';
import { numeralOf, type Term } from '@/core/command/term';
import { FORM } from '@/core/search/indexing/name';
import { PERISHABLES, PLANTS } from '@/core/search/language/families';
import { keysOf } from '@/core/search/language/tokens';
import { SIZE_UNIT, takeSizes, type Size } from '@/core/size';

/** How much a term asks for, before any product is known. */
export interface Amount {
  /** As it was said, so it may be more than a cart line holds. Absent where no count was said. */
  count?: number;
  container?: Container;
  /** So much of whichever product: "2 kg de maçãs". */
  weight?: Size;
  /** A product of this size, or else so much of another: "arroz 2 kg". */
  sizeOrWeight?: Size;
}

type Weighed = Pick<Amount, 'weight' | 'sizeOrWeight'> & { goods: string };

/** In words: "um quarto de quilo", "duzentos e cinquenta e cinco gramas". */
const LONGEST_WEIGHT = 6;
/** More words are a label's name, and then the weight after them is the label's too. */
const LONGEST_LIST_LINE = 5;
const OF = /^d[eoa]s?$/;
const HAS_UNIT = new RegExp(`(?<![a-z])${SIZE_UNIT}\\b`);
const MAY_OPEN_WEIGHT = new RegExp(`^(?:\\d|meio |quarto |${NUMBER_IN_WORDS}|${SIZE_UNIT} )`);
const OPENS_WITH_WORD = /^[a-z]+ /;
/** What a recipe counts. One unit of any product holds enough of them. */
const RECIPE_PIECES = /^(?:dente|folha|raminho|talo|pé|pau|rodela|gomo)s? de /;

/** The longest of the runs of words that is one weight or volume, and nothing else. */
function findWeight(wordCount: number, run: (length: number) => string[]): { weight?: Size; length: number } {
  for (let length = Math.min(LONGEST_WEIGHT, wordCount - 1); length > 0; length--) {
    const text = run(length).join(' ');
    if (OPENS_WITH_WORD.test(text) && !MAY_OPEN_WEIGHT.test(text)) continue;
    const { sizes, rest } = takeSizes(text);
    const [weight, other] = sizes;
    if (weight?.amount && !weight.count && !other && !/\w/.test(rest)) return { weight, length };
  }
  return { length: 0 };
}

function takeOpeningWeight(words: readonly string[]): Weighed {
  const { weight, length } = findWeight(words.length, (end) => words.slice(0, end));
  return { goods: words.slice(OF.test(words[length] ?? '') ? length + 1 : length).join(' '), weight };
}

/** Fresh food is bought by weight, so "sardinhas 1 kg" is an amount. "água de 6 l" is only ever a size. */
function takeClosingWeight(words: readonly string[]): Weighed {
  const { weight, length } = findWeight(words.length, (last) => words.slice(-last));
  const name = words.slice(0, -length);
  if (!weight || OF.test(name.at(-1) ?? '')) return { goods: words.join(' ') };
  const [noun = ''] = keysOf(name.join(' ')).filter((key) => PERISHABLES.has(key) || !FORM.has(key));
  const isFreshFood = !weight.isLiquid && PERISHABLES.has(noun);
  return isFreshFood ? { goods: name.join(' '), weight } : { goods: words.join(' '), sizeOrWeight: weight };
}

function takeWeight(text: string): Weighed {
  if (!HAS_UNIT.test(text)) return { goods: text };
  const words = text.split(' ');
  if (MAY_OPEN_WEIGHT.test(text)) return takeOpeningWeight(words);
  return words.length <= LONGEST_LIST_LINE ? takeClosingWeight(words) : { goods: text };
}

/** The words to search for. An amount is left out, since it is no reason to prefer one product to another. */
export function goodsOf(text: string): string {
  const whole = text.replace(RECIPE_PIECES, '');
  // "paus de canela" and "folhas de gelatina" are sold as such.
  return whole !== text && PLANTS.has(keysOf(whole)[0] ?? '') ? whole : takeWeight(text).goods;
}

export function readAmount(term: Term): Amount {
  const { weight, sizeOrWeight } = takeWeight(term.text);
  const numeral = numeralOf(term);
  if (!numeral) return { weight, sizeOrWeight };
  if (RECIPE_PIECES.test(term.text)) return { count: 1 };
  const count = Math.max(term.quantity, Number(numeral) || 0);
  return { count, container: containerOf(term.text), weight, sizeOrWeight };
}
