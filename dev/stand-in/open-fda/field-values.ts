import get from 'lodash/get';

/**
 * Every string at a dotted `path`. Arrays on the way are flattened, as a search index flattens
 * them, so two conditions can match in different elements.
 */
export function getFieldValues(record: object, path: string): string[] {
  let values: unknown[] = [record];
  for (const key of path.split('.')) values = values.flatMap((value) => get(value, key));
  return values.filter((value) => typeof value === 'string');
}
