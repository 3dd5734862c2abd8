import sortBy from 'lodash/sortBy';

/** The connected components of `items` under the symmetric relation `areConnected`. */
export function groupConnected<Item>(
  items: Item[],
  areConnected: (first: Item, second: Item) => boolean,
): Item[][] {
  const ungroupedItems = new Set(items);
  const groups: Item[][] = [];
  for (const firstItem of ungroupedItems) {
    const group = [firstItem];
    ungroupedItems.delete(firstItem);
    for (const member of group) {
      for (const item of ungroupedItems) {
        if (!areConnected(member, item)) continue;
        ungroupedItems.delete(item);
        group.push(item);
      }
    }
    groups.push(group);
  }
  return groups;
}

/** Splits `items` before each item for which `startsGroup` holds. */
export function groupConsecutive<Item>(
  items: Item[],
  startsGroup: (item: Item, previousItem: Item) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previousItem = group?.at(-1);
    if (previousItem === undefined || startsGroup(item, previousItem)) groups.push([item]);
    else group?.push(item);
  }
  return groups;
}

/** One ascending coordinate for each run of `coordinates` that lie within `tolerance` of the next. */
export function clusterCoordinates(coordinates: number[], tolerance: number): number[] {
  return groupConsecutive(
    sortBy(coordinates),
    (value, previous) => value - previous > tolerance,
  ).map((cluster) => (Math.min(...cluster) + Math.max(...cluster)) / 2);
}

/** Each item with the next one. */
export function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
