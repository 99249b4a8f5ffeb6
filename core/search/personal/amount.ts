import { containerOf, type Container } from '@/core/command/containers';
import { numeralOf, type Term } from '@/core/command/term';
import { PERISHABLES, PLANTS } from '@/core/search/language/families';
import { keysOf } from '@/core/search/language/tokens';
import { takeSizes, type Size } from '@/core/size';

/** How much a term asks for, before any product is known. */
export interface Amount {
  /** As it was said, so it may be more than a cart line holds. Absent where no count was said. */
  count?: number;
  container?: Container;
  /** So much of whichever product: "2 kg de maçãs". */
  weight?: Size;
  /** The sizes that the product itself should have: "água de 1,5 l". */
  sizes: readonly Size[];
}

/** In words: "um quarto de quilo", "duzentos e cinquenta e cinco gramas". */
const LONGEST_WEIGHT = 6;
/** A longer name is a label's, and then the weight after it is the label's too. */
const LONGEST_FRESH_NAME = 2;
const OF = /^d[eoa]s?$/;
/** What a recipe counts. One unit of any product holds enough of them. */
const RECIPE_PIECES = /^(?:dente|folha|raminho|talo|pé|pau|rodela|gomo)s? de /;
const MAY_HAVE_SIZE = /\d|litro|ilo|kg|grama|duzia|dúzia|pack|dose/;

function weightIn(words: readonly string[]): Size | undefined {
  const { sizes, rest } = takeSizes(words.join(' '));
  const [size] = sizes;
  return sizes.length === 1 && size?.amount && !size.count && !/\w/.test(rest) ? size : undefined;
}

function isFreshFood(words: readonly string[]): boolean {
  const keys = keysOf(words.join(' '));
  return keys.length <= LONGEST_FRESH_NAME && keys.some((key) => PERISHABLES.has(key));
}

/** A weight is an amount where it opens the text, or follows fresh food as on a list: "sardinhas 1 kg". */
function takeWeight(text: string): { goods: string; weight?: Size } {
  if (!MAY_HAVE_SIZE.test(text)) return { goods: text };
  const words = text.split(' ');
  const { rest } = takeSizes(text);
  const opens = rest.startsWith(' ');
  if (!opens && !(rest.endsWith(' ') && isFreshFood([rest]))) return { goods: text };

  for (let length = Math.min(LONGEST_WEIGHT, words.length - 1); length > 0; length--) {
    const weight = weightIn(opens ? words.slice(0, length) : words.slice(-length));
    if (!weight) continue;
    const goods = opens ? words.slice(length) : words.slice(0, -length);
    if (opens) return { goods: goods.slice(OF.test(goods[0] ?? '') ? 1 : 0).join(' '), weight };
    return weight.isLiquid || OF.test(goods.at(-1) ?? '') ? { goods: text } : { goods: goods.join(' '), weight };
  }
  return { goods: text };
}

/** The words to search for. An amount is left out, since it is no reason to prefer one product to another. */
export function goodsOf(text: string): string {
  const whole = text.replace(RECIPE_PIECES, '');
  // "paus de canela" and "folhas de gelatina" are sold as such.
  return whole !== text && PLANTS.has(keysOf(whole)[0] ?? '') ? whole : takeWeight(text).goods;
}

export function readAmount(term: Term): Amount {
  if (RECIPE_PIECES.test(term.text)) return { count: 1, sizes: [] };
  const { goods, weight } = takeWeight(term.text);
  const numeral = numeralOf(term);
  return {
    count: numeral ? Math.max(term.quantity, Number(numeral) || 0) : undefined,
    container: containerOf(term.text),
    weight,
    sizes: MAY_HAVE_SIZE.test(goods) ? takeSizes(goods).sizes : [],
  };
}
