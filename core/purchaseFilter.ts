import type { Purchase } from '@/core/purchases';
import { stem } from '@/core/search/language/stem';
import { fold } from '@/core/text';

/** Labels often leave these out: "sumo de laranja" is sold as "Sumo Laranja". */
const SMALL_INNER_WORD = / [a-z]{1,2}(?= \S)/gi;

const wordsOf = (text: string): string[] => fold(text).match(/[a-z\d]+/g) ?? [];

/** Its words, and then each one's stem between spaces. Kept, since every key that is typed looks at all of them. */
const texts = new WeakMap<Purchase, string>();

function textOf(purchase: Purchase): string {
  let text = texts.get(purchase);
  if (text === undefined) {
    const words = wordsOf([purchase.name, purchase.product?.brand, purchase.product?.size].join(' '));
    texts.set(purchase, (text = ` ${[...words, ...words.map(stem)].join(' ')} `));
  }
  return text;
}

/**
 * The purchases whose name, brand or size holds every word of the filter, whatever its accents and case. A word may be
 * half typed, or whole and in the other number: "maçãs" finds "Maçã", and no "Macarrão".
 */
export function filterPurchases(purchases: Purchase[], filter: string): Purchase[] {
  return wordsOf(filter.replace(SMALL_INNER_WORD, '')).reduce((found, word) => {
    const whole = ` ${stem(word)} `;
    return found.filter((purchase) => [word, whole].some((part) => textOf(purchase).includes(part)));
  }, purchases);
}
