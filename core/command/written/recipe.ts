import { METHOD_HEADINGS } from '@/core/command/lexicon/written';
import { bareWords, isAnyOf } from '@/core/command/pattern';

const isMethodHeading = isAnyOf(METHOD_HEADINGS);

/** Of a whole recipe, only its ingredients: not the title above them, nor the steps below. */
export function onlyIngredients(lines: readonly string[]): readonly string[] {
  const start = lines.findIndex((line) => line.startsWith('ingredientes'));
  if (start < 0) return lines;
  const hasTitle = lines.slice(0, start).filter(Boolean).length === 1;
  let isMethod = false;
  return lines.slice(hasTitle ? start : 0).filter((line) => {
    isMethod = isMethodHeading(bareWords(line)) || (isMethod && !line.startsWith('ingredientes'));
    return !isMethod;
  });
}
