import { PACKAGING } from '@/core/command/containers';
import * as words from '@/core/command/lexicon/followUps';
import { NUMBER_IN_WORDS, valueOf } from '@/core/command/numbers';
import { anyOf } from '@/core/command/pattern';
import { clampQuantity } from '@/core/model';

/** A follow-up that names no product. */
export type FollowUp =
  | { intent: 'undo' }
  | { intent: 'set-quantity'; quantity: number }
  | { intent: 'raise-quantity'; quantity: number }
  /** `position` counts from 1. */
  | { intent: 'pick'; position: number }
  | { intent: 'usuals' }
  | { intent: 'done' };

const FILLER = anyOf(
  'ah, hum, olha, ok, pronto, então, e, por favor, se faz favor, obrigado, obrigada, por hoje, afinal',
);
const LEAD = `(?:(?:${FILLER}|${anyOf(words.CHOOSING)}) ){0,6}`;
const whole = (pattern: string): RegExp => new RegExp(`^${LEAD}(?:${pattern})(?: ${FILLER}){0,4}$`);

const NUMBER = `(\\d{1,3}|${NUMBER_IN_WORDS})`;
const CARD = anyOf(words.CARDS);
const THAT = `${anyOf(words.PRONOUNS)}(?: ${CARD})?`;
const OF_THEM = `(?: (?:unidades?|${PACKAGING}))?(?: ${THAT})?`;

const UNDO = whole(
  `${anyOf(words.CANCELLING, words.MISTAKES)}(?: la)?|${anyOf(words.CANCELLING, words.REMOVING, 'não quero')}(?: la)? ${THAT}`,
);
const SET_QUANTITY = whole(`${NUMBER}${OF_THEM}`);
const RAISE_QUANTITY = whole(`(?:mais ${NUMBER}|(?:mais )?outr[oa])${OF_THEM}`);
const PICK = whole(`(?:[oa] )?(?:(${words.ORDINALS.join('|')})[oa](?: ${CARD})?|${CARD} ${NUMBER})|[oa] (\\d\\d?)`);
const USUALS = whole(`(?:tod[oa]s )?(?:[oa]s? )?(?:meus? )?(?:produtos )?${anyOf(words.USUALS)}(?: todos)?`);
const DONE = whole(anyOf(words.ENDINGS));

/** The follow-up that these `bareWords` are as a whole, if any. */
export function readFollowUp(phrase: string): FollowUp | undefined {
  if (UNDO.test(phrase)) return { intent: 'undo' };
  if (DONE.test(phrase)) return { intent: 'done' };
  if (USUALS.test(phrase)) return { intent: 'usuals' };

  const [isPick, ordinal, ...numerals] = PICK.exec(phrase) ?? [];
  if (isPick) {
    return { intent: 'pick', position: ordinal ? words.ORDINALS.indexOf(ordinal) + 1 : valueOf(numerals.join('')) };
  }
  const [isRaise, more = '1'] = RAISE_QUANTITY.exec(phrase) ?? [];
  if (isRaise) return { intent: 'raise-quantity', quantity: clampQuantity(valueOf(more)) };
  const [, numeral] = SET_QUANTITY.exec(phrase) ?? [];
  return numeral ? { intent: 'set-quantity', quantity: clampQuantity(valueOf(numeral)) } : undefined;
}
