import { QUALIFIERS } from '@/core/command/lexicon/followUps';
import { bareWords } from '@/core/command/pattern';
import { withoutPromotion } from '@/core/command/phrases';
import { MAX_TERM_LENGTH, type Term } from '@/core/command/term';
import { otherGender, stem } from '@/core/search/language/stem';

const ADJECTIVES = new Set(bareWords(QUALIFIERS).split(' ').map(stem));
const isAdjective = (word: string): boolean => ADJECTIVES.has(stem(word)) || ADJECTIVES.has(otherGender(stem(word)));

/** Whether these `bareWords` say only which variety: "sem lactose", "meio gordo", "da mimosa". */
export function isQualifier(phrase: string): boolean {
  return /^(?:sem|com|em|d[eoa]s?)(?: \S+){1,3}$/.test(phrase) || phrase.split(' ').every(isAdjective);
}

/** The term asked again with a qualifier that came after it. */
export function refinedTerm(term: Term, qualifier: string): Term {
  const variety = withoutPromotion(qualifier);
  const text = `${term.text} ${variety}`.slice(0, MAX_TERM_LENGTH).trim();
  return { ...term, text, promoOnly: term.promoOnly || variety !== qualifier };
}
