import { and, ne, or, sql, type SQL } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import type { Reading, SearchQuery } from '@/models/search/search-query';
import { createMedicineMatch, type MedicineMatch } from '@/models/search/search-result';

import type { Database, Page } from '../../database';
import { listMedicines } from '../medicine-repository';
import { euRecords, usRecords } from '../schema/tracking';
import { buildReadingsCondition } from './readings-condition';
import { getLookupWord, searchTerms, TERM_UPPER_BOUND, type TermField } from './term-index';

type TermRange = [field: TermField, isActive: boolean, firstTerm: string, lastTerm: string];

/** Exact names and substances, then word beginnings; active products before ended ones. */
export async function listMedicineMatches(
  database: Database,
  query: SearchQuery,
  page: Page,
): Promise<MedicineMatch[]> {
  if (query.readings.length === 0) return [];
  const { field, isActive, term, medicineId } = searchTerms;
  // SQLite never reorders a CROSS JOIN, so it reads the ranges in turn and stops when the page is
  // full. An ORDER BY would read every match first.
  const rows = await database
    .selectDistinct({ medicineId })
    .from(sql`json_each(${JSON.stringify(listTermRanges(query))})`)
    .crossJoin(searchTerms)
    .where(
      and(
        sql`${field} = value->>0 and ${isActive} = value->>1`,
        sql`${term} between value->>2 and value->>3`,
        buildRemainingTermsCondition(query.readings),
      ),
    )
    .limit(page.limit)
    .offset(page.offset);
  const medicines = await listMedicines(
    database,
    rows.map((row) => row.medicineId),
  );
  return medicines.map((medicine) => createMedicineMatch(medicine, query));
}

function listTermRanges({ nameKey, substanceKey, readings }: SearchQuery): TermRange[] {
  const listPrefixRanges = (isActive: boolean): TermRange[] => [
    ['name', isActive, nameKey, nameKey + TERM_UPPER_BOUND],
    ...uniq(readings.map(getLookupWord)).map((word): TermRange => [
      'word',
      isActive,
      word,
      word + TERM_UPPER_BOUND,
    ]),
  ];
  return [
    ['name', true, nameKey, nameKey],
    ['substance', true, substanceKey, substanceKey],
    ['name', false, nameKey, nameKey],
    ...listPrefixRanges(true),
    ['substance', false, substanceKey, substanceKey],
    ...listPrefixRanges(false),
  ];
}

/** The index finds one word of a reading. The record's text must hold the others. */
function buildRemainingTermsCondition(readings: Reading[]): SQL | undefined {
  if (readings.every((reading) => reading.join(' ') === getLookupWord(reading))) return undefined;
  const recordConditions = [usRecords, euRecords].map(
    (table) => sql`exists (select 1 from ${table} where ${table.key} = ${searchTerms.recordKey}
      and ${buildReadingsCondition(table.searchText, readings)})`,
  );
  return or(ne(searchTerms.field, 'word'), ...recordConditions);
}
