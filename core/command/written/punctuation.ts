import { PACKAGING } from '@/core/command/containers';
import { isAmount } from '@/core/command/quantity';
import { SIZE_UNIT } from '@/core/size';

/** A full stop after one of these ends no sentence, nor does one after a word of one or two letters. */
const ABBREVIATIONS = 'emb|det|deterg|choc|iog|m[áa]q|pct|und|unid|[qs]t[ao]|sra|col|ch[áa]v|aprox|hig|cong|liq';

const UNIT = `(?:${SIZE_UNIT}|${PACKAGING}|un|unidades?)`;

/** What a line's marks become, in this order. */
const MARKS: [RegExp, string][] = [
  // A title in Markdown, tick boxes and prices.
  [/^\s*#+ (.*)/, '$1:'],
  [/\[[ xv]?\]|\d[\d.,]{0,7} ?(?:€|eur\b)(?:\/\w+)?|€ ?[\d.,]+/g, ' '],
  // The number or the letter that opens a list's line.
  [/^[\s(*-]*\d{1,3}(?:\.?[ºª]|\)|\.(?!\d)| ?-(?= |\p{L}{3}))(?=.*\p{L})/u, ''],
  [/^\s*[a-z]\) /, ''],
  // What parts items or cells: not the comma of "1,5 l", nor the plus of "FPS 50+" or "+6 meses".
  [/[;|]|(?<!\d),|,(?!\d)| \/ |(?<!mais *)\t(?! *mais)/gu, ' , '],
  [/(?<!\d)\+(?=\s?\p{L})/gu, ' + '],
  [/(?<=\p{L}{3})\/(?=\p{L}{3})/gu, ' '],
  [/^\s*\+ ?(?=\d+\s*$)/, 'mais '],
  [/[.!]{2,}/g, '.'],
  [/\?+/g, ' ? '],
  [new RegExp(String.raw`[.!]+(?<=\p{L}{3}[.!]+)(?<!\b(?:${ABBREVIATIONS})\.)(?=\s)|[.!]+\s*$|\.(?= ,)`, 'gu'), ' . '],
  [/\bq\. ?b\.?/g, 'qb'],
  // A count after its product: "leite x2", "leite 2x", "leite (2)".
  [
    /(?<=[\p{L})] )[x×*] ?(\d+)(?= |$)|\([x×]?(\d+) ?[x×]?\)|(?<=\p{L} )(\d+) ?[x×](?= *(?:,|\.|$|em promo))/gu,
    ' , $1$2$3 , ',
  ],
  // Emoji, bullets, quotes, brackets and all else that no product's name has.
  [/\*(?!\d| \d)(?<!\d ?\*)|[^\p{L}\p{N}%+&'.,:/×*=?-]/gu, ' '],
  [/ +/g, ' '],
  [/^[^\p{L}\p{N}]+|(?<= )[.:'*-]+(?=\p{L})|(?<=\p{L})['*-]+(?= |$)|[ ,*=-]+$/gu, ''],
  // The cells of a row with no header: a unit, a price, and a quantity that comes first.
  [new RegExp(String.raw`(?<=\d) , (?=${UNIT}(?: ,|$))`), ' '],
  [/ , \d+[.,]\d\d(?= ,|$)/g, ''],
  [/^\d{1,3} , (?=\p{L}.* , \d)/u, ''],
  [/^(\d{1,3}) , (?=\p{L})/u, '$1 x '],
  [new RegExp(String.raw`^([\d.,]{1,6} ?${UNIT}) , (?=\p{L})`, 'u'), '$1 de '],
];

/** A sign before an amount parts it from its product as a comma does: "leite: 2", "ovos - meia dúzia". */
const SIGN = /(?: [=-]|:|=) ?([^,:=-]+?)(?= [,.-]|$)/g;

/** A line with each comma, full stop and question mark as a word of its own, and no mark that means nothing. */
export function normalisePunctuation(line: string): string {
  return MARKS.reduce((text, [mark, plain]) => text.replace(mark, plain), line)
    .replace(SIGN, (whole, after: string) => (isAmount(after) ? ` , ${after}` : whole))
    .replace(/ [=*:-]*[=*-](?= )/g, '');
}
