/** The map's value for `key`, made and stored on first use. */
export function ensure<Key, Value>(map: Map<Key, Value>, key: Key, make: (key: Key) => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make(key)));
  return value;
}

/** Where the texts come from callers, so many are kept and no more. It is about twice a large shop's vocabulary. */
export const MOST_KEPT = 25_000;

/** Reads each text once. At the `limit` it forgets them all. */
export function memoize<Value>(read: (text: string) => Value, limit = Infinity): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    if (values.size >= limit) values.clear();
    return ensure(values, text, read);
  };
}

/** Reads each object once, and keeps the value for as long as the object lives. */
export function memoizeWeakly<Key extends object, Value>(read: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = read(key)));
    return value;
  };
}

export function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) append(groups, keyOf(item), item);
  return groups;
}

export function tally<Item>(items: Iterable<Item>): Map<Item, number> {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

/** The value that more than half of the items are, if any. */
export function majority<Item>(items: readonly Item[]): Item | undefined {
  for (const [item, count] of tally(items)) if (2 * count > items.length) return item;
  return undefined;
}
