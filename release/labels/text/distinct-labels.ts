/** The first item with each label. lodash's `uniqBy` would add its many modules to start-up. */
export function listDistinct<Item extends { label: string }>(items: Item[]): Item[] {
  const labels = items.map(({ label }) => label);
  return items.filter(({ label }, index) => labels.indexOf(label) === index);
}
