import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import set from 'lodash/set';
import type { z } from 'zod';

/**
 * Parses JSON that a newer builder may have written. A list item that holds an unknown enum value
 * is left out, and outside a list such a value becomes null. Throws on any other mismatch.
 */
export function parsePublishedValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues.find(
    ({ code, path }) =>
      (code === 'invalid_value' || code === 'invalid_union') &&
      typeof get(value, path) === 'string',
  );
  if (!issue) throw result.error;
  return parsePublishedValue(schema, omitUnknownValue(value as object, issue.path));
}

function omitUnknownValue(value: object, path: PropertyKey[]): object {
  const copy = cloneDeep(value);
  const itemDepth = path.findLastIndex((key) => typeof key === 'number');
  if (itemDepth === -1) return set(copy, path, null);
  const list: unknown[] = itemDepth === 0 ? copy : get(copy, path.slice(0, itemDepth));
  list.splice(Number(path[itemDepth]), 1);
  return copy;
}
