/** Gives the map's value for `key`, making and keeping one if there is none. */
export function getOrMake<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  make: (key: Key) => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make(key)));
  return value;
}

/** Computes once for each object, and forgets with it. */
export function memoize<Subject extends object, Value>(
  compute: (subject: Subject) => Value,
): (subject: Subject) => Value {
  const known = new WeakMap<Subject, Value>();
  return (subject) => getOrMake(known, subject, compute);
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function* inBatches<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Returns a copy of `items` with `item` added if it was absent, or removed if it was present. */
export function toggleItem<Item>(items: ReadonlySet<Item>, item: Item): Set<Item> {
  const copy = new Set(items);
  if (!copy.delete(item)) copy.add(item);
  return copy;
}

export function totalSize(items: readonly { size: number | null }[]): number {
  return items.reduce((sum, item) => sum + (item.size ?? 0), 0);
}
