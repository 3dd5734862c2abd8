// These are plain SQL, because triggers and indexes use them too. `row` names a record table or a
// trigger's row. An index leaves it out, since its table is renamed.

export function buildDelistedSql(row?: string): string {
  return `(json_extract(${qualifyColumn('record', row)}, '$.delisting') IS NOT NULL)`;
}

/** Excludes the records of unknown status, as `isRecordAuthorised` does. It is never NULL. */
export function buildKnownStatusSql(row?: string): string {
  const record = qualifyColumn('record', row);
  const isMarketingUnknown = `${qualifyColumn('status', row)} = 'approved'
    AND NOT json_extract(${record}, '$.hasMarketingStatus')
    AND json_array_length(${record}, '$.applicationNumbers') > 0`;
  return `(NOT ${buildDelistedSql(row)} AND (${isMarketingUnknown}) IS NOT TRUE)`;
}

function qualifyColumn(columnName: string, row: string | undefined): string {
  return row ? `${row}.${columnName}` : columnName;
}
