const counting = (first: number, step: number, words: string): [string, number][] =>
  words
    .split(/\s+/)
    .flatMap((forms, place) => forms.split('/').map((word): [string, number] => [word, first + place * step]));

const UNITS = counting(1, 1, 'um/uma dois/duas três/tres quatro cinco seis sete oito nove');
const TEENS = counting(
  10,
  1,
  'dez onze doze treze catorze/quatorze quinze dezasseis/dezesseis dezassete/dezessete dezoito dezanove/dezenove',
);
const TENS = counting(20, 10, 'vinte trinta quarenta cinquenta sessenta setenta oitenta noventa');
const HUNDREDS = counting(
  100,
  100,
  `cem/cento duzentos/duzentas trezentos/trezentas quatrocentos/quatrocentas quinhentos/quinhentas seiscentos/seiscentas
  setecentos/setecentas oitocentos/oitocentas novecentos/novecentas`,
);
const VALUES = new Map([...UNITS, ...TEENS, ...TENS, ...HUNDREDS]);

const anyOf = (words: [string, number][]): string => `(?:${words.map(([word]) => word).join('|')})\\b`;
const UNDER_100 = `(?:${anyOf(TENS)}(?: e ${anyOf(UNITS)})?|${anyOf([...TEENS, ...UNITS])})`;

/** The source of a pattern for any one word of a number. */
export const NUMBER_WORD = anyOf([...VALUES]);

/** The source of a pattern for 1 to 999 in lower-case words: "vinte e quatro". */
export const NUMBER_IN_WORDS = `(?:${anyOf(HUNDREDS)}(?: e ${UNDER_100})?|${UNDER_100})`;

/** The value of a whole number in digits, or in words that match `NUMBER_IN_WORDS`. */
export function valueOf(numeral: string): number {
  return numeral.split(' e ').reduce((sum, part) => sum + (VALUES.get(part) ?? Number(part)), 0);
}
