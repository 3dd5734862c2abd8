import {
  and,
  between,
  count,
  desc,
  eq,
  getTableName,
  inArray,
  isNull,
  not,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import type { DateRange } from '@/models/date-range';
import { storedEuRecordSchema, type EuStatus } from '@/models/eu/eu-record';
import type { EuFlag, UsFlag } from '@/models/list-filters';
import type { ListedRecord } from '@/models/medicine';
import { parsePublishedValue } from '@/models/published-value';
import type { Region } from '@/models/region';
import { parseSearchQuery } from '@/models/search/search-query';
import { storedUsRecordSchema, type UsStatus } from '@/models/us/us-record';

import type { Database, Page } from '../database';
import { buildValueList } from '../value-list';
import { buildFirstSightingCondition } from './first-sighting-condition';
import { euRecords, usRecords } from './schema/tracking';
import { buildReadingsCondition } from './search/readings-condition';
import { buildDelistedSql } from './status-conditions';

const TABLES = { US: usRecords, EU: euRecords };

type UsFlagColumn = 'isNovel' | 'isCellGeneTherapy' | UsFlag | 'hasOpenActionDate';

/** A flag that is absent or undefined is not tested; null selects records where it is unknown. */
type FlagValues<Flag extends string> = Partial<Record<Flag, boolean | null>>;

/** All conditions combine with AND. */
export type RecordQuery = {
  keys?: string[];
  search?: string;
  dateRange?: DateRange | null;
  excludesDelisted?: boolean;
} & (
  | { region: 'US'; statuses?: UsStatus[]; flags?: FlagValues<UsFlagColumn> }
  | { region: 'EU'; statuses?: EuStatus[]; flags?: FlagValues<EuFlag | 'isConfirmedInRegister'> }
);

/** Newest first; records without a date come last. */
export async function listRecords(
  database: Database,
  query: RecordQuery,
  page?: Page,
): Promise<ListedRecord[]> {
  const table = TABLES[query.region];
  const selection = database
    .select({ medicineId: table.medicineId, record: table.record })
    .from(table)
    .where(buildCondition(query))
    .orderBy(desc(table.statusDate), table.sortName, table.key);
  const rows = await (page ? selection.limit(page.limit).offset(page.offset) : selection);
  return rows.map(({ medicineId, record }) =>
    query.region === 'US'
      ? { region: 'US', medicineId, record: parsePublishedValue(storedUsRecordSchema, record) }
      : { region: 'EU', medicineId, record: parsePublishedValue(storedEuRecordSchema, record) },
  );
}

export async function listRecordsAcrossRegions(
  database: Database,
  queries: RecordQuery[],
): Promise<ListedRecord[]> {
  const regionalLists = await Promise.all(queries.map((query) => listRecords(database, query)));
  return orderBy(regionalLists.flat(), ({ record }) => record.statusDate ?? '', 'desc');
}

export async function countRecords(database: Database, query: RecordQuery): Promise<number> {
  const [row] = await database
    .select({ recordCount: count() })
    .from(TABLES[query.region])
    .where(buildCondition(query));
  return row?.recordCount ?? 0;
}

export async function hasUnknownStatus(database: Database): Promise<boolean> {
  const unknownCounts = [
    await database.$count(
      usRecords,
      notInArray(usRecords.status, storedUsRecordSchema.shape.status.options),
    ),
    await database.$count(
      euRecords,
      notInArray(euRecords.status, storedEuRecordSchema.shape.status.options),
    ),
  ];
  return unknownCounts.some((unknownCount) => unknownCount > 0);
}

/** `Fingerprints` as JSON text, which crosses from SQLite as one value instead of thousands of rows. */
export async function getFingerprintsJson(database: Database, region: Region): Promise<string> {
  const table = TABLES[region];
  const [row] = await database
    .select({ json: sql<string>`json_group_object(${table.medicineId}, ${table.fingerprint})` })
    .from(table);
  return row?.json ?? '{}';
}

function buildCondition({
  region,
  keys,
  search = '',
  dateRange,
  statuses,
  excludesDelisted,
  flags = {},
}: RecordQuery): SQL | undefined {
  const table = TABLES[region];
  const flagConditions = Object.entries(flags).map(([flag, value]) => {
    if (value === undefined) return undefined;
    const column = region === 'US' ? usRecords[flag as UsFlagColumn] : euRecords[flag as EuFlag];
    return value === null ? isNull(column) : eq(column, value);
  });
  // A new use dates an old novel drug into the period, but is no novel approval of that period.
  const dateColumn = 'isNovel' in flags && flags.isNovel ? usRecords.novelDate : table.statusDate;
  return and(
    keys && inArray(table.key, buildValueList(keys)),
    statuses && inArray(table.status, statuses),
    excludesDelisted ? not(sql.raw(buildDelistedSql(getTableName(table)))) : undefined,
    dateRange ? between(dateColumn, dateRange.startDate, dateRange.endDate) : undefined,
    dateRange && region === 'EU' ? buildFirstSightingCondition(dateRange) : undefined,
    ...flagConditions,
    search.trim() === ''
      ? undefined
      : buildReadingsCondition(table.searchText, parseSearchQuery(search).readings),
  );
}
