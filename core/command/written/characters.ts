/** What keyboards, notes apps and chats put in and around the words, and what it becomes. In this order. */
const MARKS: [RegExp, string][] = [
  // Invisible characters, the emoji digits that number a list, links, and what a chat shows as struck out.
  [/\p{Cf}|\d\ufe0f?\u20e3|[①-⑳]|https?:\/\/\S+|~+\p{L}[^~\n]{0,80}~+/gu, ''],
  // What Markdown, HTML and a spreadsheet's export leave in a copy.
  [/<\/(?:li|p|div|tr|h\d)>|<br ?\/?>/gi, '\n'],
  [/^```.*|^sep=.$|<\/?[a-z][a-z\d]{0,5}(?: [a-z-]+=[^<>]{0,200})?>|&nbsp;/gim, ' '],
  [/[‘’`´]/g, "'"],
  [/[–—]/g, '-'],
  [/\r\n?|[\v\f\u0085\u2028\u2029•☐☑☒]/g, '\n'],
  [/…|\.{2,}/g, ', '],
  [/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' '],
];
/** Ligatures, fractions, and the styled or wide letters of some keyboards. */
const COMPATIBLE = /[¼-¾⅐-⅞\ufb00-\ufb06\uff01-\uff5e\u{1d400}-\u{1d7ff}]/gu;
const MIXED_NUMBER = /(?<![\d/])(\d{1,2}) (?:e )?([1-3])\/([2-4])(?![\d/])/g;

/** Lower-case text in ordinary characters, with "1½" as "1,5". */
export function normaliseCharacters(raw: string): string {
  const text = MARKS.reduce((marked, [mark, plain]) => marked.replace(mark, plain), raw.normalize('NFC'));
  return text
    .replace(COMPATIBLE, (character) => character.normalize('NFKC').replace('⁄', '/'))
    .replace(MIXED_NUMBER, (_, whole: string, over: string, under: string) =>
      String(Math.round(100 * (Number(whole) + Number(over) / Number(under))) / 100).replace('.', ','),
    )
    .toLowerCase();
}
