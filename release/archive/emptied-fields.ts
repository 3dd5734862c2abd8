import countBy from 'lodash/countBy';
import isPlainObject from 'lodash/isPlainObject';
import uniq from 'lodash/uniq';

// In a smaller table, a few ordinary changes move a field's share too far.
const MIN_ROW_COUNT = 10;
// A field that few rows fill, such as an opinion's outcome, comes and goes.
const MIN_SPARSE_FIELD_COUNT = 50;
const MIN_SPARSE_FIELD_RATIO = 0.1;

/** Describes a field that a provider has renamed or cleared, or returns null. */
export function describeEmptiedField(
  rows: unknown[],
  previousRows: unknown[],
  usuallyFilledFields: string[],
): string | null {
  if (rows.length < MIN_ROW_COUNT) return null;
  const counts = countFilledFields(rows);
  const describeField = (field: string): string =>
    `"${field}" is filled in ${counts[field] ?? 0} of ${rows.length} rows`;

  for (const [field, previousCount] of Object.entries(countFilledFields(previousRows))) {
    const ratio = (counts[field] ?? 0) / previousCount;
    const hasEmptied =
      previousCount > previousRows.length / 2
        ? ratio < 1 / 2
        : previousCount >= MIN_SPARSE_FIELD_COUNT && ratio < MIN_SPARSE_FIELD_RATIO;
    if (hasEmptied) return `${describeField(field)}, and in ${previousCount} of the last good copy`;
  }
  const emptyField = usuallyFilledFields.find((field) => (counts[field] ?? 0) < rows.length / 2);
  return emptyField ? describeField(emptyField) : null;
}

function countFilledFields(rows: unknown[]): Record<string, number> {
  return countBy(rows.flatMap((row) => uniq(listFilledFields(row, []))));
}

/** Paths such as `products.name`. A false flag counts as empty, since a lost field reads as false. */
function listFilledFields(value: unknown, fieldPath: string[]): string[] {
  if (Array.isArray(value)) return value.flatMap((item) => listFilledFields(item, fieldPath));
  if (!isPlainObject(value)) return value ? [fieldPath.join('.')] : [];
  return Object.entries(value as object).flatMap(([field, item]) =>
    listFilledFields(item, [...fieldPath, field]),
  );
}
