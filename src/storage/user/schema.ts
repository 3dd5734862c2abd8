import { integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import type { FilterScreen } from '@/models/list-filters';
import type { Region } from '@/models/region';
import type { RemovedEntry } from '@/models/user/removed-entry';
import type { WatchTarget } from '@/models/user/watch-item';

import { lenientJson } from '../json-column';

// After a change here, run `npm run migration:generate`. Released migrations are never edited.

export const settings = sqliteTable('settings', {
  name: text('name').primaryKey(),
  value: lenientJson('value'),
});

export const watchItems = sqliteTable('watch_items', {
  id: text('id').primaryKey(),
  targetType: text('target_type').$type<WatchTarget['targetType']>().notNull(),
  targetId: text('target_id').notNull(),
  name: text('name').notNull(),
  description: text('description').notNull(),
  region: text('region').$type<Region>(),
  liveRecord: lenientJson('live_record'),
  liveDataDate: text('live_data_date'),
  liveRetrievedAt: text('live_retrieved_at'),
  note: text('note').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

/** Kept apart from `watchItems`, which can hold several items of one medicine. */
export const seenMarks = sqliteTable('seen_marks', {
  medicineId: text('medicine_id').primaryKey(),
  releaseDate: text('release_date').notNull(),
  eventIds: text('event_ids', { mode: 'json' }).$type<string[]>().notNull(),
});

export const savedFilters = sqliteTable(
  'saved_filters',
  {
    id: text('id').primaryKey(),
    screen: text('screen').$type<FilterScreen>().notNull(),
    name: text('name').notNull(),
    params: lenientJson('params').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [unique().on(table.screen, table.name)],
);

/** What the user removed, kept restorable for `RETENTION_DAYS`. */
export const removedEntries = sqliteTable('removed_entries', {
  // Ids are never reused, so an old Undo cannot restore another entry.
  id: integer('id').primaryKey({ autoIncrement: true }),
  kind: text('kind').$type<RemovedEntry['kind']>().notNull(),
  /** The removed row. A column added to its table later therefore needs a default, or to allow null. */
  content: lenientJson('content').notNull(),
  removedAt: text('removed_at').notNull(),
});
