import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import set from 'lodash/set';
import { z } from 'zod';

/**
 * Parses JSON that a newer builder may have written. An unknown enum value removes the list item
 * that holds it, or else the nearest nullable or optional field. Throws on any other mismatch.
 */
export function parsePublishedValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues.find(
    ({ code, path }) =>
      (code === 'invalid_value' || code === 'invalid_union') &&
      typeof get(value, path) === 'string',
  );
  const remainder =
    issue &&
    (omitListItem(value as object, issue.path) ?? omitField(schema, value as object, issue.path));
  if (!remainder) throw result.error;
  return parsePublishedValue(schema, remainder);
}

/** Whether `error` says that a stored value is not JSON, or not of its schema. */
export function isMalformedValueError(error: unknown): boolean {
  return error instanceof SyntaxError || error instanceof z.ZodError;
}

function omitListItem(value: object, path: PropertyKey[]): object | null {
  const itemDepth = path.findLastIndex((key) => typeof key === 'number');
  if (itemDepth === -1) return null;
  const copy = cloneDeep(value);
  const list: unknown[] = itemDepth === 0 ? copy : get(copy, path.slice(0, itemDepth));
  list.splice(Number(path[itemDepth]), 1);
  return copy;
}

function omitField(schema: z.ZodType, value: object, path: PropertyKey[]): object | null {
  if (path.length === 0) return null;
  const acceptedCopy = [null, undefined]
    .map((emptyValue) => set(cloneDeep(value), path, emptyValue))
    .find(
      (copy) => !schema.safeParse(copy).error?.issues.some((issue) => isEqual(issue.path, path)),
    );
  return acceptedCopy ?? omitField(schema, value, path.slice(0, -1));
}
