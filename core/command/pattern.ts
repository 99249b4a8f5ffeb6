import { fold } from '@/core/text';

/** The entries of the lexicon's lists. */
export const entriesOf = (...lists: string[]): string[] => lists.flatMap((list) => list.trim().split(/,\s*/));

/** The words of a text, folded, with single spaces between them and no punctuation. */
export const bareWords = (text: string): string => (fold(text).match(/[a-z]+|\d+(?:[.,/]\d+)?/g) ?? []).join(' ');

/** The source of a pattern for any entry of these lists, with or without its accents and hyphens, the longest first. */
export function anyOf(...lists: string[]): string {
  const entries = entriesOf(...lists).sort((a, b) => b.length - a.length);
  const source = entries.join('|').replace(/[-.]/g, '[-. ]');
  return `(?:${source.replace(/[à-ú]/g, (letter) => `[${letter}${fold(letter)}]`)})`;
}

/** Makes a test for the entries of these lists, with or without their accents. */
export function isAnyOf(...lists: string[]): (text: string) => boolean {
  const entries = new Set(entriesOf(...lists).flatMap((entry) => [entry, fold(entry)]));
  return (text) => entries.has(text);
}
