import { and, eq, gte, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/models/date-range';

import { events } from './schema/events';
import { euRecords } from './schema/tracking';

/**
 * Excludes the EU records that were first seen in the Union Register within `dateRange`, but may
 * have been authorised before it: neither the last check that lacked them nor their opinion is in it.
 */
export function buildFirstSightingCondition({ startDate }: DateRange): SQL {
  const isUnbounded = and(
    gte(events.date, startDate),
    eq(events.kind, 'firstSeenInRegister'),
    sql`coalesce(${events.earliestDate}, '') < ${startDate}`,
  );
  return sql`(${euRecords.medicineId} not in (select ${events.medicineId} from ${events} where ${isUnbounded})
    or json_extract(${euRecords.record}, '$.opinionDate') >= ${startDate})`;
}
