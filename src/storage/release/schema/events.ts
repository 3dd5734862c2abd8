import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sourceIdSchema, type SourceId } from '@/models/data-source';
import { EVENT_KIND_NAMES } from '@/models/events/event-kinds';

export const events = sqliteTable(
  'events',
  {
    medicineId: text('medicine_id').notNull(),
    id: text('id').notNull(),
    region: text('region', { enum: ['US', 'EU'] }).notNull(),
    kind: text('kind', { enum: EVENT_KIND_NAMES }).notNull(),
    date: text('date'),
    earliestDate: text('earliest_date'),
    reportedDate: text('reported_date'),
    use: text('use'),
    applicationNumber: text('application_number'),
    sourceId: text('source_id', {
      enum: sourceIdSchema.options as [SourceId, ...SourceId[]],
    }).notNull(),
    sourceUrl: text('source_url').notNull(),
    /** The fields of `recordEventSchema` that have no column. */
    otherFields: text('other_fields', { mode: 'json' }),
  },
  (table) => [
    primaryKey({ columns: [table.medicineId, table.id] }),
    index('events_date').on(table.date, table.kind, table.region, table.earliestDate),
    // Covers the search for the recent events of many medicines.
    index('events_medicine').on(table.medicineId, table.reportedDate, table.date, table.id),
  ],
);
