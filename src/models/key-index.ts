/** Like lodash's `groupBy`, for items with any number of keys. An empty key indexes nothing. */
export function indexByKeys<Item>(
  items: Item[],
  getKeys: (item: Item) => string[],
): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(getKeys(item).filter(Boolean))) {
      const group = index.get(key);
      if (group) group.push(item);
      else index.set(key, [item]);
    }
  }
  return index;
}
