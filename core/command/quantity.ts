import { PACKAGING } from '@/core/command/containers';
import { PARTS, PINCHES, SPOON_SIZES, SPOONS } from '@/core/command/lexicon/written';
import { NUMBER_IN_WORDS, NUMBER_WORD, valueOf } from '@/core/command/numbers';
import { anyOf } from '@/core/command/pattern';
import { SIZE_UNIT } from '@/core/size';

interface Counted {
  count: number;
  /** The count as it was written. */
  numeral: string;
  /** What is counted. */
  text: string;
}

const NUMERAL = `(?:\\d+|${NUMBER_IN_WORDS})`;
const FRACTION = `(?:\\d+[.,/]\\d+|mei[oa]|${NUMERAL})`;
const FEW = '(?:\\d[\\d.,/]{0,4}|mei[oa]|uma?|dois|duas|tr[êe]s|quatro|cinco|seis|sete|oito|nove|dez)';
const TIMES = '[x×*]';
const OF = '(?:d[eoa]s? )?';
const PIECES = '(?:un|und|unid|unidades?)\\.?';

/** "meia dúzia de", "duas dúzias de", "dúzia e meia de". */
const DOZENS = new RegExp(
  `^((?:(meia|1/2|0,5)|(${NUMERAL}))? ?(?:(d[úu]zia|dz)|dezena)s?( e meia)?(?: d[eoa]s?)?) (.+)`,
);
/** With a sign that it counts: "2x leite", "2 un. de leite". */
const MARKED = new RegExp(`^(${NUMERAL}) ?(?:${TIMES} |${TIMES}(?=\\p{L})(?<=\\d.)|vezes |${PIECES} )${OF}(.+)`, 'u');
/** With none: "2 leites", "2leites", "2 ou 3 bananas". */
const BARE = new RegExp(`^${TIMES}?(${NUMERAL})(?:(?:(?: ou | a |-)${NUMERAL})? |(?<=\\d)(?=\\p{L}{3}))${OF}(.+)`, 'u');
/** "3 colheres de sopa de", "uma pitada de", "2 copos de". Without a number, "copos de" is the product. */
const KITCHEN_MEASURE = new RegExp(
  `^((?:${FEW}(?:(?: ou | a | e |-)${FEW})? ?|(?=pitada))` +
    `(?:${anyOf(SPOONS)}\\.?(?: e meia)?(?: (?:de )?${anyOf(SPOON_SIZES)}(?= \\S))?|${anyOf(PINCHES)}(?= de ))` +
    `(?: (?:bem |mal )?(?:chei|ras|pequen|generos)[oa]s?| grandes?)?(?: de)?) (.+)`,
);
/** "raspa e sumo de 1 limão" asks for the lemon. */
const PART_OF = new RegExp(`^${anyOf(PARTS)}(?: e ${anyOf(PARTS)})? de (?=${FEW} (?!${SIZE_UNIT}\\b))`);

/** Spares most terms the patterns above. */
const MAY_COUNT = new RegExp(`\\d|(?:^|de )(?:mei|d[úu]zia|dezena|dz|pitada|${NUMBER_WORD})`);

/** After a number, these make it a size, a strength, an age or a name: "500 g", "70 %", "6 meses", "2 em 1". */
const MEASURED = new RegExp(
  `^(?:%|(?:${SIZE_UNIT}|cm|por ?cento|meses|anos|em (?:1|um)|v[íi]rgula|e meio)\\.?(?: |$))`,
);
/** "6 pack" and "6 x 33 cl" are one pack of six. */
const PACK_SIZE = new RegExp(`^(?:[4-9]|\\d\\d) (?:pack|${TIMES} [\\d.,]+ ?${SIZE_UNIT}) `);

const CONTAINER = `(?:${PACKAGING}|rolos?|fatias?|cabe[çc]as?)`;
const COUNT_UNIT = `(?:d[úu]zias?(?: e meia)?|${CONTAINER}|${PIECES}|${TIMES})`;
const UNIT = `(?:${COUNT_UNIT}|${SIZE_UNIT}(?: e meio)?)`;
const AMOUNT = new RegExp(`^(?:${FRACTION} ?${UNIT}|\\d{1,3}|${NUMBER_IN_WORDS})$`);
const BARE_COUNT = new RegExp(`^${NUMERAL}$`);
const OPENING_AMOUNT = new RegExp(`^(?:${FRACTION} ?(?:${PIECES}|${TIMES}|(${UNIT}))? ${OF})?(.*)$`);
/** A bare number at the end is no count: "fraldas 4". */
const CLOSING_COUNT = new RegExp(
  `^(.+?)(?<! d[eoa]| com| em) ((?:meia|${NUMERAL}) (?!pack\\b|rolos|fatias|un\\b)${COUNT_UNIT})$`,
);

function takeKitchenMeasure(words: string): Counted | undefined {
  const [, numeral, text] = KITCHEN_MEASURE.exec(words) ?? [];
  return numeral && text ? { count: 1, numeral, text } : undefined;
}

function takeDozens(words: string): Counted | undefined {
  const [, numeral, half, times = '1', dozen, andAHalf, text] = DOZENS.exec(words) ?? [];
  if (!numeral || !text) return undefined;
  const groups = (half ? 0.5 : valueOf(times)) + (andAHalf ? 0.5 : 0);
  return { count: groups * (dozen ? 12 : 10), numeral, text };
}

function takeNumber(words: string): Counted | undefined {
  const marked = MARKED.exec(words);
  const [, numeral, text] = marked ?? BARE.exec(words) ?? [];
  if (!numeral || !text || (!marked && MEASURED.test(text)) || PACK_SIZE.test(words)) return undefined;
  return { count: valueOf(numeral), numeral, text };
}

/** Finds how many are wanted in lower-case words that open with it: "2 leites", "meia dúzia de ovos". */
export function takeQuantity(words: string): Counted | undefined {
  if (!MAY_COUNT.test(words)) return undefined;
  const whole = words.replace(PART_OF, '');
  return takeKitchenMeasure(whole) ?? takeDozens(whole) ?? takeNumber(whole);
}

/** Whether the words are an amount and nothing else: "3", "6 pacotes", "meio quilo". */
export const isAmount = (words: string): boolean => AMOUNT.test(words);

/** Parts "duas latas de atum" into what is counted, "latas", and the goods. */
export function splitAmount(words: string): { unit: string; goods: string } {
  const [, unit = '', goods = words] = OPENING_AMOUNT.exec(words) ?? [];
  return { unit, goods };
}

/** The words with this amount at their head, in place of the one that they had. A bare number keeps their container. */
export function withAmount(words: string, amount: string): string {
  const { goods } = splitAmount(words);
  if (BARE_COUNT.test(amount)) return `${amount} x ${takeQuantity(words)?.text ?? words}`;
  // "2 águas, 1,5 l"
  const isSize = takeQuantity(words) && !takeQuantity(`${amount} de ${goods}`);
  return isSize ? `${words} ${amount}` : `${amount} de ${goods}`;
}

/** Writes "atum 3 latas" as "3 latas de atum". Only for words that are one product. */
export function withCountFirst(words: string): string {
  const [, goods, count] = CLOSING_COUNT.exec(words) ?? [];
  return goods && count && !takeQuantity(goods) ? withAmount(goods, count) : words;
}
