import { qualified } from '@/core/command/grammar/amend';
import { tagWords } from '@/core/command/grammar/tagger';
import { textOf } from '@/core/command/grammar/tags';
import { withoutPromotion } from '@/core/command/promotion';
import { isAmount, withAmount } from '@/core/command/quantity';
import { MAX_TERM_LENGTH, readTerm, wordsOf, type Term } from '@/core/command/term';

/** The term asked again with a qualifier that came after it. "leite gordo" and then "magro" is "leite magro". */
export function refinedTerm(term: Term, qualifier: string): Term {
  if (isAmount(qualifier)) return readTerm(withAmount(wordsOf(term), qualifier)) ?? term;
  const variety = withoutPromotion(qualifier);
  const text = textOf(qualified(tagWords(term.text), tagWords(variety))).slice(0, MAX_TERM_LENGTH);
  return { ...term, text, promoOnly: term.promoOnly || variety !== qualifier };
}
