import { type ListItem, MAX_ITEM_ID, MAX_LIST_NAME } from '@/core/lists/schema';
import { fold } from '@/core/text';

/** Typed or pasted text as it is kept: one Unicode form, single spaces, none at the ends. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** Counts code points, so that no emoji is cut in half. */
export function cut(text: string, most: number): string {
  return Array.from(text).slice(0, most).join('').trimEnd();
}

function endingIn(text: string, suffix: string, most: number): string {
  return cut(text, most - suffix.length) + suffix;
}

export function isNameTaken(name: string, names: readonly string[]): boolean {
  const comparable = (text: string): string => tidy(text.normalize('NFKC')).toLowerCase();
  return names.map(comparable).includes(comparable(name));
}

/** The name itself if it is free, and otherwise the first free one of "Semana (2)", "Semana (3)"… */
export function freeName(name: string, names: readonly string[]): string {
  let candidate = name;
  for (let number = 2; isNameTaken(candidate, names); number++) {
    candidate = endingIn(name, ` (${number})`, MAX_LIST_NAME);
  }
  return candidate;
}

/** An item's id says what it is, so two phones that add the same thing edit one row. */
export function itemIdOf({ sku, name }: Pick<ListItem, 'sku' | 'name'>): string {
  if (sku !== null) return `sku:${sku}`;
  const id = `text:${fold(name)}`;
  return id.length <= MAX_ITEM_ID ? id : endingIn(id, `#${checksum(id)}`, MAX_ITEM_ID);
}

function checksum(text: string): number {
  return text.split('').reduce((sum, unit) => (sum * 31 + unit.charCodeAt(0)) >>> 0, 0);
}
