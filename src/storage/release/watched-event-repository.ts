import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import { getUtcDate } from '@/models/calendar-date';
import type { MedicineEvent } from '@/models/events/event';
import { parsePublishedValue } from '@/models/published-value';
import type { SeenMark } from '@/models/user/seen-mark';

import type { Database } from '../database';
import { buildValueList } from '../value-list';
import { eventListSchema } from './event-repository';
import { getReleaseMetadata } from './metadata-repository';
import { events } from './schema/events';
import { aliases, medicines } from './schema/tracking';

/** For each of `medicineIds` that the release holds, a mark of all of its events. */
export async function buildSeenMarks(
  database: Database,
  medicineIds: string[],
): Promise<SeenMark[]> {
  const releaseDate = getUtcDate(new Date((await getReleaseMetadata(database)).publishedAt));
  const rows = await database
    .select({
      medicineId: medicines.id,
      idsJson: sql<string>`json_group_array(${events.id}) filter (where ${events.id} is not null)`,
    })
    .from(medicines)
    .leftJoin(events, eq(events.medicineId, medicines.id))
    .where(inArray(medicines.id, buildValueList(medicineIds)))
    .groupBy(medicines.id);
  return rows.map(({ medicineId, idsJson }) => ({
    medicineId,
    releaseDate,
    eventIds: JSON.parse(idsJson),
  }));
}

/**
 * The events reported on or after the day that `startDatesJson` gives for their medicine's id. The
 * day of a backfilled event stands in for its report, as after the publisher began a new archive.
 */
export async function listEventsReportedSince(
  database: Database,
  startDatesJson: string,
): Promise<MedicineEvent[]> {
  const [row] = await database
    .select({ json: sql<string>`json_group_array(${buildEventJson()})` })
    .from(sql`json_each(${startDatesJson}) as start_dates`)
    // A cross join fixes the order, so that each medicine is one search of the covering index.
    .crossJoin(events)
    .where(
      and(
        eq(events.medicineId, sql`start_dates.key`),
        sql`coalesce(${events.reportedDate}, ${events.date}) >= start_dates.value`,
      ),
    );
  return parsePublishedValue(eventListSchema, JSON.parse(row?.json ?? '[]'));
}

/** An event without its long `wording`. Thousands then cross from SQLite as one short value. */
function buildEventJson(): SQL {
  const { otherFields, ...columns } = getTableColumns(events);
  const pairs = Object.entries(columns).map(([field, column]) => sql`${field}, ${column}`);
  return sql`json_patch(json_object(${sql.join(pairs, sql`, `)}), json_remove(coalesce(${otherFields}, '{}'), '$.wording'))`;
}

/** The current id for each of `formerIds` that the release knows. */
export async function resolveMedicineIds(
  database: Database,
  formerIds: string[],
): Promise<Map<string, string>> {
  const rows = await database
    .select()
    .from(aliases)
    .where(inArray(aliases.alias, buildValueList(formerIds)));
  return new Map(rows.map(({ alias, medicineId }) => [alias, medicineId]));
}
