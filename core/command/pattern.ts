import { fold } from '@/core/text';

/** The words of a text, folded, with single spaces between them and no punctuation. */
export const bareWords = (text: string): string => (fold(text).match(/[a-z]+|\d+(?:[.,/]\d+)?/g) ?? []).join(' ');

/** The source of a pattern for any entry of these lists, in `bareWords`, the longest first. */
export function anyOf(...lists: string[]): string {
  const entries = lists.join(',').split(',').map(bareWords);
  return `(?:${entries.sort((a, b) => b.length - a.length).join('|')})`;
}
