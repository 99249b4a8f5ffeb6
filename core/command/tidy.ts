/** What keyboards, notes apps and spreadsheets put in and around the words, and what it becomes. In this order. */
const MARKS: [RegExp, string][] = [
  // Invisible characters, and the emoji digits that number a list.
  [/\p{Cf}|\d\ufe0f?\u20e3/gu, ''],
  // A spreadsheet's column of quantities, after the product or before it.
  [/(?:\t|;|(?<!\d),) ?(\d+)\s*$/, ' x$1'],
  [/^\s*(\d+),(?!\d)/, '$1 '],
  [/½/g, '1/2'],
  [/[‘’`´]/g, "'"],
  // Tick boxes and a price at the end, then emoji, bullets, quotes and all else that no product's name has.
  [/\[[ xv]?\]|\d[\d.,]{0,7} ?€|€ ?[\d.,]+|\*(?!\d| \d)(?<!\d ?\*)|[^\p{L}\p{N}%+&'.,:()/×*=–—-]/gu, ' '],
  [/ +/g, ' '],
  // The number of a numbered list.
  [/^[ (–—-]*\d{1,3}(?:\.?[ºª]|\)|\.(?!\d)| ?[–—-](?= |\p{L}{3}))/u, ''],
  // A heading: "Frutas:".
  [/^[^\d:]*:(?! ?\d+(?: ?\p{L}+)? ?$)/u, ''],
];

/** Lower-case words with single spaces, and no list marks or emoji. */
export function tidy(words: string): string {
  const plain = words.normalize('NFC').toLowerCase();
  return MARKS.reduce((text, [mark, replacement]) => text.replace(mark, replacement), plain);
}

/** Takes punctuation off both ends, but for what belongs to a word: "70%", "50+", "leite (magro)". */
export function trimPunctuation(text: string): string {
  const [words = ''] = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?[%+]?\)?/u.exec(text) ?? [];
  return words.includes('(') ? words : words.replace(/\)/g, '');
}
