// These are plain SQL, because triggers use them too. `row` names a record table or a trigger's row.

export function buildDelistedSql(row: string): string {
  return `(json_extract(${row}.record, '$.delisting') IS NOT NULL)`;
}

/** Excludes the records of unknown status, as `isRecordAuthorised` does. It is never NULL. */
export function buildKnownStatusSql(row: string): string {
  const isMarketingUnknown = `${row}.status = 'approved'
    AND NOT json_extract(${row}.record, '$.hasMarketingStatus')
    AND json_array_length(${row}.record, '$.applicationNumbers') > 0`;
  return `(NOT ${buildDelistedSql(row)} AND (${isMarketingUnknown}) IS NOT TRUE)`;
}
