import { COLUMNS } from '@/core/command/lexicon/written';
import { bareWords, isAnyOf } from '@/core/command/pattern';

type Column = keyof typeof COLUMNS;

interface Header {
  delimiter: string;
  columns: (Column | undefined)[];
}

const DELIMITERS = ['\t', '|', ';', ','];
const COLUMN_NAMES = Object.entries(COLUMNS).map(([column, names]) => ({
  column: column as Column,
  has: isAnyOf(names),
}));

/** A delimiter inside quotes parts nothing. */
function cellsOf(line: string, delimiter: string): string[] {
  const quoted = line.replace(/"[^"]*"/g, (cell) => cell.replaceAll(delimiter, delimiter === ',' ? '.' : ' '));
  return quoted.split(delimiter).map((cell) => cell.replaceAll('"', '').trim());
}

function readHeader(line: string): Header | undefined {
  const delimiter = DELIMITERS.find((each) => line.includes(each));
  if (!delimiter) return undefined;
  const columns = cellsOf(line, delimiter).map(
    (cell) => COLUMN_NAMES.find(({ has }) => has(bareWords(cell.replace(/\(.*/, ''))))?.column,
  );
  return columns.includes('product') && columns.filter(Boolean).length > 1 ? { delimiter, columns } : undefined;
}

function readRow(line: string, { delimiter, columns }: Header): string {
  const cells = cellsOf(line, delimiter);
  const under = (...wanted: Column[]): string =>
    wanted.flatMap((column) => cells.filter((_, at) => columns[at] === column)).join(' ');
  const product = under('product', 'variety');
  return product.trim() && `${product}, ${under('quantity', 'unit').replace(/[.,]0+\b/, '')}`;
}

/** Writes each row under a table's header as "product, amount", without the columns that do not say what to buy. */
export function withoutTables(lines: readonly string[]): string[] {
  let header: Header | undefined;
  return lines.map((line) => {
    const opened = readHeader(line);
    header = opened ?? header;
    if (opened) return '';
    return header && line.includes(header.delimiter) ? readRow(line, header) : line;
  });
}
