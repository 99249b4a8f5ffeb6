import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Reads a file with one JSON value a line. A line that does not fit `schema` stops it, with that line's number. */
export function readJsonLines<Schema extends z.ZodType>(file: string, schema: Schema): z.output<Schema>[] {
  const lines = new TextDecoder().decode(readFileSync(file)).split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [schema.parse(JSON.parse(line))];
    } catch (cause) {
      const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : 'not JSON';
      throw new Error(`${file}, line ${index + 1}: ${fault}`, { cause });
    }
  });
}
