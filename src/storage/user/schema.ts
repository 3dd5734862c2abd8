import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import type { FilterScreen } from '@/models/list-filters';
import type { WatchTarget } from '@/models/user/watch-item';

// After a change here, run `npm run migration:generate`. Released migrations are never edited.

export const settings = sqliteTable('settings', {
  name: text('name').primaryKey(),
  value: text('value', { mode: 'json' }),
});

export const watchItems = sqliteTable('watch_items', {
  id: text('id').primaryKey(),
  targetType: text('target_type').$type<WatchTarget['targetType']>().notNull(),
  targetId: text('target_id').notNull(),
  name: text('name').notNull(),
  description: text('description').notNull(),
  liveRecord: text('live_record', { mode: 'json' }),
  note: text('note').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const savedFilters = sqliteTable(
  'saved_filters',
  {
    id: text('id').primaryKey(),
    screen: text('screen').$type<FilterScreen>().notNull(),
    name: text('name').notNull(),
    params: text('params', { mode: 'json' }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [unique().on(table.screen, table.name)],
);

export const viewedLists = sqliteTable('viewed_lists', {
  region: text('region').primaryKey(),
  fingerprints: text('fingerprints').notNull(),
});

export const cachedConfirmations = sqliteTable('cached_confirmations', {
  sourceId: text('source_id').primaryKey(),
  checkedAt: text('checked_at').notNull(),
  payload: text('payload', { mode: 'json' }).notNull(),
});

export const cachedLiveRecords = sqliteTable(
  'cached_live_records',
  {
    list: text('list').notNull(),
    id: text('id').notNull(),
    status: text('status'),
    sortDate: text('sort_date'),
    dataDate: text('data_date'),
    /** Rises with each stored page. Unlike a timestamp, it survives a change of the clock. */
    batchNumber: integer('batch_number').notNull(),
    searchText: text('search_text').notNull(),
    record: text('record', { mode: 'json' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.list] }),
    index('cached_live_records_order').on(table.list, table.sortDate, table.id),
  ],
);
