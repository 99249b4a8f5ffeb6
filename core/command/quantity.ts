import { PACKAGING } from '@/core/command/containers';
import { NUMBER_IN_WORDS, valueOf } from '@/core/command/numbers';
import { SIZE_UNIT } from '@/core/size';

export interface Counted {
  count: number;
  /** The count as it was written. */
  numeral: string;
  /** What is counted. */
  text: string;
}

const NUMERAL = `(?:\\d+|${NUMBER_IN_WORDS})`;
const TIMES = '[x×*]';
const OF = '(?:d[eoa]s? )?';

/** "meia dúzia de", "duas dúzias de", "dúzia e meia de". */
const DOZENS = new RegExp(`^((?:(meia|1/2)|(${NUMERAL}))? ?(?:(d[úu]zia)|dezena)s?( e meia)?(?: d[eoa]s?)?) (.+)`);
/** With a sign that it counts: "2x leite", "2 un. de leite". */
const MARKED = new RegExp(
  `^(${NUMERAL}) ?(?:${TIMES} |${TIMES}(?=\\p{L})(?<=\\d.)|vezes |(?:un|unid|unidades?)\\.? )${OF}(.+)`,
  'u',
);
/** With none: "2 leites", "2leites", "2 ou 3 bananas". */
const BARE = new RegExp(`^${TIMES}?(${NUMERAL})(?:(?: ou ${NUMERAL})? |(?<=\\d)(?=\\p{L}{3}))${OF}(.+)`, 'u');
/** "leite x2", "leite 2x", "leite (2)", "leite: 2". A bare number at the end is no count: "fraldas 4". */
const TRAILING = new RegExp(
  `^(.*\\D)(?: ${TIMES} ?(\\d+)| \\(?(\\d+) ?${TIMES}\\)?| ?\\(${TIMES}?(\\d+)\\)|(?: [-–—=]|:) ?(\\d+))$`,
);
/** "atum 3 latas". */
const TRAILING_PACKAGING = new RegExp(`^(.+?)[ :(–—-]+(${NUMERAL}) (?!pack\\b)(${PACKAGING})\\)?$`);

/** After a number, these make it a size, a strength, an age or a name: "500 g", "70 %", "6 meses", "2 em 1". */
const MEASURED = new RegExp(`^(?:%|(?:${SIZE_UNIT}|cm|por ?cento|meses|anos|em (?:1|um)|v[íi]rgula|e meio)(?: |$))`);
/** "6 pack" and "6 x 33 cl" are one pack of six. */
const PACK_SIZE = new RegExp(`^(?:[4-9]|\\d\\d) (?:pack|${TIMES} [\\d.,]+ ?${SIZE_UNIT}) `);

function takeDozens(words: string): Counted | undefined {
  const [, numeral, half, times = '1', dozen, andAHalf, text] = DOZENS.exec(words) ?? [];
  if (!numeral || !text) return undefined;
  const groups = (half ? 0.5 : valueOf(times)) + (andAHalf ? 0.5 : 0);
  return { count: groups * (dozen ? 12 : 10), numeral, text };
}

function takeLeading(words: string): Counted | undefined {
  const marked = MARKED.exec(words);
  const [, numeral, text] = marked ?? BARE.exec(words) ?? [];
  if (!numeral || !text || (!marked && MEASURED.test(text)) || PACK_SIZE.test(words)) return undefined;
  return { count: valueOf(numeral), numeral, text };
}

function takeTrailing(words: string): Counted | undefined {
  const [, text, ...numerals] = TRAILING.exec(words) ?? [];
  const numeral = numerals.find(Boolean);
  return numeral && text ? { count: valueOf(numeral), numeral, text } : undefined;
}

function takeTrailingPackaging(words: string): Counted | undefined {
  const [, text, numeral, packaging] = TRAILING_PACKAGING.exec(words) ?? [];
  return numeral ? { count: valueOf(numeral), numeral, text: `${packaging} de ${text}` } : undefined;
}

/** Finds how many are wanted in lower-case words: "2 leites", "meia dúzia de ovos", "leite x2", "atum 3 latas". */
export function takeQuantity(words: string): Counted | undefined {
  return takeDozens(words) ?? takeLeading(words) ?? takeTrailing(words) ?? takeTrailingPackaging(words);
}
