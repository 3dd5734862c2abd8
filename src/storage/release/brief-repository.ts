import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import { buildBriefEntries, type BriefEntry } from '@/models/brief/brief-entry';
import { getEventRange, type Week } from '@/models/brief/week';
import type { CalendarDate } from '@/models/calendar-date';
import { EVENT_KIND_NAMES, EVENT_KINDS } from '@/models/events/event-kinds';
import type { Region } from '@/models/region';

import type { Database } from '../database';
import { buildValueList } from '../value-list';
import { listEvents } from './event-repository';
import { listMedicines } from './medicine-repository';
import { events } from './schema/events';

const BRIEF_KINDS = EVENT_KIND_NAMES.filter((kind) => EVENT_KINDS[kind].section !== null);

/** An absent field is not tested. */
export interface BriefScope {
  region?: Region;
  medicineIds?: string[];
}

export async function listBriefEntries(database: Database, week: Week): Promise<BriefEntry[]> {
  const weekEvents = await listEvents(database, {
    dateRange: getEventRange(week),
    kinds: BRIEF_KINDS,
  });
  const medicineIds = uniq(weekEvents.map(({ medicineId }) => medicineId));
  return buildBriefEntries(weekEvents, await listMedicines(database, medicineIds), week);
}

/** The day of the latest event before `week` that a brief shows. */
export async function findEarlierNewsDate(
  database: Database,
  week: Week,
  { region, medicineIds }: BriefScope,
): Promise<CalendarDate | null> {
  const [row] = await database
    .select({ date: events.date })
    .from(events)
    .where(
      and(
        lt(events.date, week.startDate),
        inArray(events.kind, BRIEF_KINDS),
        region && eq(events.region, region),
        medicineIds && inArray(events.medicineId, buildValueList(medicineIds)),
        sql`json_extract(${events.otherFields}, '$.isDuplicate') is not 1`,
      ),
    )
    .orderBy(desc(events.date))
    .limit(1);
  return row?.date ?? null;
}
