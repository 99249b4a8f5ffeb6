import { tagWords } from '@/core/command/grammar/tagger';
import { isConnective, isContent, isTalk } from '@/core/command/grammar/tags';
import { DEPARTMENTS, HEADINGS, VARIED_GOODS } from '@/core/command/lexicon/written';
import { bareWords, entriesOf, isAnyOf } from '@/core/command/pattern';
import { splitAmount } from '@/core/command/quantity';
import { stem } from '@/core/search/language/stem';

const isDepartment = isAnyOf(DEPARTMENTS);
const isHeading = isAnyOf(DEPARTMENTS, HEADINGS);
const VARIED = new Set(entriesOf(VARIED_GOODS).map((word) => stem(bareWords(word))));
const LABELLED = /^([^:,]{1,60}?) ?: ?(.*)$/;

const isVaried = (label: string): boolean =>
  VARIED.has(stem(bareWords(label).split(' ')[0] ?? '')) && !label.includes(' e ');

/** "2 morango" under "iogurtes" is "2 iogurtes: morango". The colon stays, as only the catalogue can tell if they go together. */
function underLabel(label: string, item: string): string {
  const { goods } = splitAmount(item);
  return !goods ||
    (isVaried(goods) && stem(bareWords(goods).split(' ')[0] ?? '') === stem(bareWords(label).split(' ')[0] ?? ''))
    ? item
    : `${item.slice(0, -goods.length).replace(/^(\S+ )de $/, '$1')}${label}: ${goods}`;
}

function readLabelled(label: string, items: string): string {
  const words = tagWords(label);
  const last = words.at(-1);
  // "já temos:" and "falta:" say what the items are.
  if (last && words.some(isTalk))
    return isTalk(last) || isConnective(last) ? `${label} ${items}` : `${label} , ${items}`;
  if (!items || isHeading(label) || !isContent(tagWords(splitAmount(label).goods)[0])) return items;
  return items
    .split(' , ')
    .map((item, at) => (at === 0 || isVaried(label) ? underLabel(label, item) : item))
    .join(' , ');
}

/** Takes the headings out of a list, but for those that name the product: "Iogurtes: morango". */
export function withoutHeadings(lines: readonly string[]): string[] {
  let product = '';
  return lines.map((line) => {
    const [, label, items = ''] = LABELLED.exec(line) ?? [];
    const isBareHeading = lines.length > 1 && isDepartment(line);
    if (label || isBareHeading || !line) product = label && !items && isVaried(label) ? label : '';
    if (label) return readLabelled(label, items);
    return isBareHeading ? '' : product ? underLabel(product, line) : line;
  });
}
