/** One item of a command, and where it starts. */
export interface Piece {
  words: string;
  start: number;
}

/** A full stop after one of these ends no sentence. */
const ABBREVIATIONS = '[Ee]mb|[Dd]et|[Dd]eterg|[Cc]hoc|[Ii]og|[Mm][áa]q|[Pp]ct|[Uu]nid|[QqSs]t[ao]|Sra';

const SEPARATOR = new RegExp(
  [
    // The time and sender that a chat app puts before each copied message.
    String.raw`^\[[\d/.:, ]{8,22}\] [^:\n]{1,40}:`,
    String.raw`(?<![\p{L}\p{M}\d])[Mm][Aa][Ii][Ss](?![\p{L}\p{M}\d])`,
    String.raw`[\n\r\v\f\u0085\u2028\u2029•|]`,
    // Not the comma of "1,5 l", nor what parts a product from its quantity in "leite; 2".
    String.raw`(?:;|(?<!\d),|,(?!\d))(?<!^\d{1,3}.)(?! ?\d{1,3} ?$)`,
    // Not the plus of "FPS 50+" or "+6 meses".
    String.raw`(?<!\S)\+(?!\S)|(?<!\d)\+(?=\s?\p{L})`,
    // A recogniser ends a sentence at each pause.
    String.raw`[.!?](?<=\p{L}{3}.)(?<!\b(?:${ABBREVIATIONS}).)\s(?=\p{Lu}\p{Ll})`,
  ].join('|'),
  'gmu',
);

/** Cuts a command at "mais", and at whatever parts the items of a written list. "e" never cuts: "água e sal". */
export function splitCommand(command: string): Piece[] {
  const pieces: Piece[] = [];
  let start = 0;
  for (const { 0: separator, index } of command.matchAll(SEPARATOR)) {
    pieces.push({ words: command.slice(start, index), start });
    start = index + separator.length;
  }
  return [...pieces, { words: command.slice(start), start }];
}
