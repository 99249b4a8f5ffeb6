import { tagWords } from '@/core/command/grammar/tagger';
import { isConnective, isContent, isTalk } from '@/core/command/grammar/tags';
import { FIRST_NAMES } from '@/core/command/lexicon/common';
import { DEPARTMENTS, HEADINGS, VARIED_GOODS } from '@/core/command/lexicon/written';
import { bareWords, entriesOf, isAnyOf } from '@/core/command/pattern';
import { splitAmount } from '@/core/command/quantity';
import { stem } from '@/core/search/language/stem';

const isDepartment = isAnyOf(DEPARTMENTS);
const isHeading = isAnyOf(DEPARTMENTS, HEADINGS);
const isFirstName = isAnyOf(FIRST_NAMES);
const LABELLED = /^([^:,]{1,60}?) ?: ?(.*)$/;

const kindOf = (words: string): string => stem(bareWords(words).split(' ')[0] ?? '');
const VARIED = new Set(entriesOf(VARIED_GOODS).map(kindOf));
const isVaried = (label: string): boolean => VARIED.has(kindOf(label)) && !label.includes(' e ');

/** "2 morango" under "iogurtes" is "2 iogurtes: morango". Only the catalogue can tell if the two go together. */
function underLabel(label: string, item: string): string {
  const { goods } = splitAmount(item);
  if (!goods || kindOf(goods) === kindOf(label)) return item;
  const amount = item.slice(0, -goods.length).replace(/^(\S+ )de $/, '$1');
  return `${amount}${label}: ${goods}`;
}

function readLabelled(label: string, items: string): string {
  const words = tagWords(label);
  // "já temos:" and "preciso de:" say what the items are.
  if (isTalk(words.findLast((word) => !isConnective(word)))) return `${label} ${items}`;
  if (words.some(isTalk)) return `${label} , ${items}`;
  if (!items || isHeading(label) || isFirstName(label) || !isContent(tagWords(splitAmount(label).goods)[0]))
    return items;
  const labelled = items.split(' , ').map((item, at) => (at === 0 || isVaried(label) ? underLabel(label, item) : item));
  return labelled.join(' , ');
}

/** Takes the headings out of a list, but for those that name the product: "Iogurtes: morango". */
export function withoutHeadings(lines: readonly string[]): string[] {
  let product = '';
  const opensGroup = (line: string, at: number): boolean => !lines[at - 1] && !!lines[at + 1] && isHeading(line);
  const isGrouped = lines.filter(opensGroup).length > 1;
  return lines.map((line, at) => {
    const [, label, items = ''] = LABELLED.exec(line) ?? [];
    const isBareHeading = (lines.length > 1 && isDepartment(line)) || (isGrouped && opensGroup(line, at));
    if (label || isBareHeading || !line) product = label && !items && isVaried(label) ? label : '';
    if (label) return readLabelled(label, items);
    if (isBareHeading) return '';
    return product ? underLabel(product, line) : line;
  });
}
