import { PACKAGING } from '@/core/command/containers';
import { isRequest, tagged, textOf, type Words } from '@/core/command/grammar/tags';
import * as lexicon from '@/core/command/lexicon/followUps';
import { NUMBER_IN_WORDS, valueOf } from '@/core/command/numbers';
import { anyOf, bareWords } from '@/core/command/pattern';
import { takeQuantity } from '@/core/command/quantity';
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

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

const NUMBER = `(\\d{1,3}|(?:meia |uma )?duzia|${NUMBER_IN_WORDS})`;
const ORDINALS = lexicon.ORDINALS.map(bareWords);
const CARD = anyOf(lexicon.CARDS);
const THAT = `${anyOf(lexicon.DEMONSTRATIVES)}(?: ${CARD})?`;
const OF_THEM = `(?: (?:unidades?|${PACKAGING}))?(?: ${THAT})?`;

const APPROVED = `(?: ${anyOf(lexicon.APPROVALS)})?`;

const UNDO = whole(
  `${anyOf(lexicon.CANCELLING, lexicon.MISTAKES)}(?: la| que (?:eu )?(?:pedi|disse|queria))?|${anyOf(lexicon.CANCELLING, lexicon.REMOVING, 'não quero')}(?: la)? ${THAT}`,
);
const SET_QUANTITY = whole(
  `(?:${anyOf(lexicon.CHANGING)} (?:(?:a )?quantidade )?(?:antes )?(?:para |pra |a )?)?${NUMBER}${OF_THEM}${APPROVED}`,
);
const RAISE_QUANTITY = whole(`(?:mais ${NUMBER}|(?:mais )?outr[oa])${OF_THEM}`);
const PICK = whole(
  `(?:${anyOf(lexicon.CHOOSING)} )?(?:[oa] |ess[ea] |est[ea] )?(?:(${ORDINALS.join('|')})[oa](?: ${CARD})?|${CARD} ${NUMBER})(?: da lista| que aparece)?${APPROVED}|[oa] (\\d\\d?)`,
);
const USUALS = whole(
  `(?:tod[oa]s )?(?:[oa]s? )?(?:meus? )?(?:produtos |coisas |compras )?${anyOf(lexicon.USUALS)}(?: todos)?`,
);
const DONE = whole(`(?:por (?:hoje|agora) )?${anyOf(lexicon.ENDINGS)}(?: por (?:hoje|agora|enquanto))?`);

const quantityOf = (numeral: string): number => clampQuantity(takeQuantity(`${numeral} de algo`)?.count ?? 1);

function readPhrase(phrase: string): FollowUp | undefined {
  if (UNDO.test(phrase)) return { intent: 'undo' };
  if (DONE.test(phrase)) return { intent: 'done' };
  if (USUALS.test(phrase)) return { intent: 'usuals' };

  const [isPick, ordinal, ...numerals] = PICK.exec(phrase) ?? [];
  if (isPick) {
    return { intent: 'pick', position: ordinal ? ORDINALS.indexOf(ordinal) + 1 : valueOf(numerals.join('')) };
  }
  const [isRaise, more = '1'] = RAISE_QUANTITY.exec(phrase) ?? [];
  if (isRaise) return { intent: 'raise-quantity', quantity: quantityOf(more) };
  const [, numeral] = SET_QUANTITY.exec(phrase) ?? [];
  return numeral ? { intent: 'set-quantity', quantity: quantityOf(numeral) } : undefined;
}

const MOST_WORDS = 12;
/** The words that open a follow-up and have no class of their own. */
const MAY_OPEN = new RegExp(`^(?:\\d|d[úu]z|${anyOf(...Object.values(lexicon).map(String))})`);
const isAside = tagged(
  'comma',
  'stop',
  'line',
  'hesitation',
  'filler',
  'turn',
  'and',
  'rather',
  'pronoun',
  'vague',
  'only',
);
const leadsUp = tagged(
  'want',
  'need',
  'get',
  'auxiliary',
  'be',
  'state',
  'discourse',
  'because',
  'of',
  'also',
  'still',
  'namely',
  'except',
);

/** The follow-up that the words are as a whole, if any. Courtesies may stand around it, and a request before it. */
export function readFollowUp(words: Words): FollowUp | undefined {
  const [first] = words;
  if (words.length > MOST_WORDS || (first?.tag === 'noun' && !MAY_OPEN.test(textOf(words)))) return undefined;
  for (let start = 0; start < words.length; start++) {
    for (let end = words.length; end > start; end--) {
      const followUp = readPhrase(bareWords(textOf(words.slice(start, end))));
      if (followUp) return followUp;
      // "sete horas" is no quantity.
      if (!isAside(words[end - 1]) || (words[end - 1]?.tag === 'vague' && words[end - 2]?.tag === 'number')) break;
    }
    const isBareDenial = words[start]?.tag === 'not' && !isRequest(words[start + 1]);
    if (!isAside(words[start]) && !leadsUp(words[start]) && !isBareDenial) break;
  }
  return undefined;
}
