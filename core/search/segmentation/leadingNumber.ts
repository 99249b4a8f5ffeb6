import { MAX_TERM_LENGTH, numeralOf, type Term } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { keysOf } from '@/core/search/language/tokens';

/**
 * Gives a leading number back to the name that it is part of: "7 up", "duas quintas". Before a kind of product it stays
 * a quantity, so "4 queijos" are four cheeses although a pizza is called that.
 */
export function restoreLeadingNumber(index: SearchIndex, term: Term): Term {
  const numeral = numeralOf(term);
  if (!numeral) return term;

  const text = `${numeral} ${term.text}`;
  const [number, word = ''] = keysOf(text);
  const isName = index.numberedNames.has(`${number} ${word}`) && !index.heads.has(word);
  return isName && text.length <= MAX_TERM_LENGTH ? { text, quantity: 1, promoOnly: term.promoOnly } : term;
}
