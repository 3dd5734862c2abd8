import { and, between, eq, inArray } from 'drizzle-orm';
import isEmpty from 'lodash/isEmpty';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { z } from 'zod';

import type { DateRange } from '@/models/date-range';
import { medicineEventSchema, type MedicineEvent } from '@/models/events/event';
import type { EventKind } from '@/models/events/event-kinds';
import { parsePublishedValue } from '@/models/published-value';
import type { Region } from '@/models/region';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { buildValueList } from '../value-list';
import { events } from './schema/events';

export const eventListSchema = z.array(medicineEventSchema);

/** All conditions combine with AND. */
interface EventQuery {
  medicineIds?: string[];
  /** Tests `date`, which is the later bound of an event without an exact day. */
  dateRange?: DateRange;
  region?: Region;
  kinds?: EventKind[];
}

export async function insertEvents(database: Database, items: MedicineEvent[]): Promise<void> {
  const rows = eventListSchema.parse(items).map((event) => {
    const otherFields = omitBy(event, (value, field) => isNil(value) || field in events);
    return { ...event, otherFields: isEmpty(otherFields) ? null : otherFields };
  });
  await insertRows(database, events, rows);
}

/** In the order of the primary key; `sortEvents` orders a history. */
export async function listEvents(
  database: Database,
  { medicineIds, dateRange, region, kinds }: EventQuery,
): Promise<MedicineEvent[]> {
  const rows = await database
    .select()
    .from(events)
    .where(
      and(
        medicineIds && inArray(events.medicineId, buildValueList(medicineIds)),
        dateRange && between(events.date, dateRange.startDate, dateRange.endDate),
        region && eq(events.region, region),
        kinds && inArray(events.kind, kinds),
      ),
    )
    .orderBy(events.medicineId, events.id);
  return parseEventRows(rows);
}

export function parseEventRows(rows: (typeof events.$inferSelect)[]): MedicineEvent[] {
  return parsePublishedValue(
    eventListSchema,
    rows.map(({ otherFields, date, ...columns }) => ({
      ...(otherFields as object | null),
      ...omitBy(columns, isNil),
      date,
    })),
  );
}
