export function sumOf<Item>(items: readonly Item[], value: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += value(item);
  return total;
}

/** Sums km or litres in whole thousandths, so that the order of the terms cannot matter. */
export function sumDecimals<Item>(items: readonly Item[], value: (item: Item) => number): number {
  return sumOf(items, (item) => Math.round(value(item) * 1000)) / 1000;
}

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item of each key. */
export function uniqueBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return [...groupBy(items, keyOf).values()].flatMap((group) => group.slice(0, 1));
}

interface Identified {
  id: string;
}

/** Replaces items in place by id, and adds new ones at the end. */
export function putById<Item extends Identified>(items: readonly Item[], put: readonly Item[] = []): Item[] {
  return [...new Map([...items, ...put].map((item) => [item.id, item])).values()];
}

export function removeById<Item extends Identified>(
  items: readonly Item[],
  gone: readonly Identified[] = [],
): Item[] {
  const ids = new Set(gone.map(({ id }) => id));
  return items.filter(({ id }) => !ids.has(id));
}
