import { type ListItem, LONE_SURROGATES, MAX_ITEM_ID, MAX_LIST_NAME } from '@/core/lists/schema';
import { stem } from '@/core/search/language/stem';
import { fold } from '@/core/text';

/** Typed or pasted text as it is kept: whole characters in one Unicode form, single spaces, none at the ends. */
export function asName(text: string): string {
  return text
    .replace(LONE_SURROGATES, '')
    .normalize('NFC')
    .replace(/[\s\u200b\u0000-\u001f]+/g, ' ')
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
  const comparable = (text: string): string => asName(text.normalize('NFKC')).toLowerCase();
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

type Thing = Pick<ListItem, 'sku' | 'name'>;

/** The same for one product, or for the same words in any case or number. A new item takes it as its id. */
function itemKey({ sku, name }: Thing): string {
  if (sku !== null) return `sku:${sku}`;
  const key = `text:${fold(name).replace(/[a-z]+/g, stem)}`;
  return key.length <= MAX_ITEM_ID ? key : endingIn(key, `#${checksum(key)}`, MAX_ITEM_ID);
}

function checksum(text: string): number {
  return text.split('').reduce((sum, unit) => (sum * 31 + unit.charCodeAt(0)) >>> 0, 0);
}

/**
 * Returns a function that gives the id of the item that holds a thing, or else a free id for it.
 * An id alone does not say what an item holds, since an item keeps its id when its words are corrected.
 */
export function idFinder(items: ReadonlyMap<string | null, ListItem>): (thing: Thing, wantedId?: string) => string {
  const idsByKey = new Map([...items.values()].map((item) => [itemKey(item), item.id]));
  return (thing, wantedId = itemKey(thing)) => {
    const key = itemKey(thing);
    for (let number = 1; ; number++) {
      const id = number === 1 ? wantedId : endingIn(wantedId, `#${number}`, MAX_ITEM_ID);
      const holder = items.get(id);
      if (!holder) return idsByKey.get(key) ?? id;
      if (itemKey(holder) === key) return id;
    }
  };
}
