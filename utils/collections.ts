/** `Map.groupBy`, which Hermes lacks. Groups keep the order in which their keys first appear. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Runs of at most `size` items, in order. */
export function chunk<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, run) => items.slice(run * size, (run + 1) * size));
}

/** The first item with the highest rating, if that is above 0. */
export function best<Item>(items: readonly Item[], rate: (item: Item) => number): Item | undefined {
  let [found, highest]: [Item | undefined, number] = [undefined, 0];
  for (const item of items) {
    const rating = rate(item);
    if (rating > highest) [found, highest] = [item, rating];
  }
  return found;
}
