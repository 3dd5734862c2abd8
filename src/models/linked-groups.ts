import partition from 'lodash/partition';

/** The connected components of `items`. */
export function groupLinkedItems<Item>(
  items: Item[],
  areLinked: (first: Item, second: Item) => boolean,
): Item[][] {
  let groups: Item[][] = [];
  for (const item of items) {
    const [linkedGroups, otherGroups] = partition(groups, (group) =>
      group.some((member) => areLinked(member, item)),
    );
    groups = [...otherGroups, [...linkedGroups.flat(), item]];
  }
  return groups;
}
