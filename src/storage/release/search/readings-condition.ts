import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Reading } from '@/models/search/search-query';

/** The SQL form of `matchesReadings`. */
export function buildReadingsCondition(searchText: SQLWrapper, readings: Reading[]): SQL {
  const conditions = readings.map((terms) =>
    and(...terms.map((term) => sql`instr(${searchText}, ${` ${term}`}) > 0`)),
  );
  return or(...conditions) ?? sql`false`;
}
