import { NUMBER_IN_WORDS, NUMBER_WORD, valueOf } from '@/core/command/numbers';
import type { Product } from '@/core/model';
import { memoizeWeakly } from '@/core/search/collections';
import { fold } from '@/core/text';

/** "6 x 33 cl" has both parts, "1,5 l" only an amount and "12 un" only a count. */
export interface Size {
  count?: number;
  /** Of each piece, in grams or millilitres: labels give a yoghurt or an ice cream in either. */
  amount?: number;
  isLiquid?: boolean;
  /** The count is of washes or metres, and not of things in a pack. */
  isExtent?: boolean;
}

const UNITS = [
  { names: 'kgs?|kgm|quilos?|kilos?|quilogramas?', scale: 1000, isLiquid: false },
  { names: 'g|grs?|gramas?', scale: 1, isLiquid: false },
  { names: 'l|lts?|litros?', scale: 1000, isLiquid: true },
  { names: 'dl|decilitros?', scale: 100, isLiquid: true },
  { names: 'cl|centilitros?', scale: 10, isLiquid: true },
  { names: 'ml|mililitros?', scale: 1, isLiquid: true },
].map((unit) => ({ ...unit, pattern: new RegExp(`^(?:${unit.names})$`) }));
const MEASURES = UNITS.map(({ names }) => names).join('|');
const EXTENTS = 'doses?|lavagens|m|mts?|metros?';
/** "T4 Pack Poupança" is a nappy's size, and no pack of four. */
const PIECES = String.raw`un|unds?|unids?|uni|unidades?|rolos?|pack(?<!\b(?:t|tamanho )\d pack)`;
const LITRE = 1000;

/** The source of a pattern for the words that make the number before them a size. */
export const SIZE_UNIT = `(?:${MEASURES}|${EXTENTS})`;

/** Sizes as people say them, and as a label writes them. */
const SPOKEN_SIZES: [RegExp, string][] = [
  [/\b(\d+) (litro|quilo|kilo)s? e meio\b/g, '$1.5 $2'],
  [/\b(litro|quilo|kilo) e meio\b/g, '1.5 $1'],
  [/\b(?:meio|1\/2) (litro|quilo|kilo|kg|l)\b/g, '0.5 $1'],
  [/\b(?:(?:1 )?quarto|1\/4) (?:de )?(litro|quilo|kilo|kg|l)\b/g, '0.25 $1'],
  [/(?<!\d ?)\b(litro|quilo|kilo|kg)\b/g, '1 $1'],
  [/\b(?:meia|1\/2) duzia\b/g, '6 un'],
  [/\b(?:1 )?duzia e meia\b/g, '18 un'],
  [/\b(?:1 )?duzia\b/g, '12 un'],
  [/\b(\d) duzias\b/g, '$1 x 12 un'],
];
/** What labels add to a size and nobody asks by: the drained weight of "120(84)g", and the boast of "4 rolos = 8 rolos". */
const ASIDE = /(?<=\d) ?\([\d.,]+\)(?= ?g)|= ?\d+ ?(?:rolos|r)\b/g;
const SPELLED_NUMBER = new RegExp(`\\b${NUMBER_IN_WORDS}`, 'g');
/** Spares most texts a pass for each of those patterns. */
const HAS_WORDED_NUMBER = new RegExp(`\\b(?:${NUMBER_WORD}|${SPOKEN_SIZES.map(([{ source }]) => source).join('|')})`);

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** "15+5" is how a label gives a pack with some for free. */
const SUM = `${NUMBER}(?: ?\\+ ?${NUMBER})?`;
const SIZE = new RegExp(
  [
    // A range is the weight of a baby or a dog, and no size of the product.
    `(?:${NUMBER} ?-|[<>]|(?<!\\d)\\+) ?${NUMBER} ?kg\\b`,
    // "6 x 33 cl", "40 doses" or "40d", "12 un".
    `(?:(\\d+) ?[x×] ?)?(${SUM}) ?(?:(${MEASURES})|(${EXTENTS}|(?<=\\d\\d)d)|${PIECES})\\b`,
    String.raw`\bpack (?:de )?(\d+)\b(?! ?[x×]|[.,]\d| ?(?:${MEASURES})\b)`,
  ].join('|'),
  'g',
);

/** A point before three digits marks thousands in "1.000 ml", and decimals in "0.330 l". "075 l" has lost its point. */
const sumOf = (text: string, scale: number): number =>
  (scale === 1 ? text.replace(/\.(\d{3})/, '$1') : text.replace(/^0(?=\d)/, '0.'))
    .split('+')
    .reduce((sum, part) => sum + Number(part.replace(',', '.')) * scale, 0);

function inDigits(text: string): string {
  if (!HAS_WORDED_NUMBER.test(text)) return text;
  const digits = text.replace(SPELLED_NUMBER, (words) => String(valueOf(words)));
  return SPOKEN_SIZES.reduce((written, [spoken, label]) => written.replace(spoken, label), digits);
}

/** From a match of `SIZE`. */
function toSize([, times, number, measure, extent, pack]: RegExpExecArray): Size | undefined {
  if (!number) return pack ? { count: Number(pack) } : undefined;
  const unit = UNITS.find(({ pattern }) => measure && pattern.test(measure));
  if (!unit) return { count: Number(times ?? 1) * sumOf(number, 1), isExtent: extent !== undefined };
  return { count: times ? Number(times) : undefined, amount: sumOf(number, unit.scale), isLiquid: unit.isLiquid };
}

/** Takes the sizes out of a name or a term. What is left is folded, with a space for each and numbers in digits. */
export function takeSizes(text: string): { sizes: Size[]; rest: string } {
  const sizes: Size[] = [];
  const written = inDigits(fold(text).replace(ASIDE, ''));
  let rest = '';
  let end = 0;
  for (let match = SIZE.exec(written); match; match = SIZE.exec(written)) {
    const size = toSize(match);
    if (size) sizes.push(size);
    rest += `${written.slice(end, match.index)} `;
    end = SIZE.lastIndex;
  }
  return { sizes, rest: rest + written.slice(end) };
}

/** Retailers put a size in its own field, in the name or in both. */
export const sizesOf = memoizeWeakly(
  ({ name, size }: Product): readonly Size[] => takeSizes(`${size} | ${name}`).sizes,
);

/** What a product must have to be of this size, as words: "6 x 33 cl" is `6un` and `330g`. */
export function marksOf({ count, amount }: Size): string[] {
  const marks = count ? [`${count}un`] : [];
  return amount ? [...marks, `${Math.round(10 * amount) / 10}g`] : marks;
}

/** The marks that a product of these sizes answers to. A pack also has its whole weight, but four cans are no litre. */
export function marksOffered(sizes: readonly Size[]): string[] {
  const marks: string[] = [];
  for (const { count = 0, amount = 0, isLiquid } of sizes) {
    marks.push(...marksOf({ count, amount }));
    if (!isLiquid || amount >= LITRE) marks.push(...marksOf({ amount: count * amount }));
  }
  return marks;
}

/** How many things one orderable unit holds. */
export function piecesIn(sizes: readonly Size[]): number {
  return sizes.find(({ count = 1, isExtent }) => count > 1 && !isExtent)?.count ?? 1;
}

/** The whole weight or volume of one orderable unit. Beside a count, a volume is of each piece and a weight of all. */
export function contentOf(sizes: readonly Size[]): Size | undefined {
  const { count, amount, isLiquid } = sizes.find((size) => size.amount) ?? {};
  return amount ? { amount: amount * (count ?? (isLiquid ? piecesIn(sizes) : 1)), isLiquid } : undefined;
}
