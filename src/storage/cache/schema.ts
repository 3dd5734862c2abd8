import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { lenientJson } from '../json-column';

// After a change here, run `npm run migration:generate`. Released migrations are never edited.

export const viewedLists = sqliteTable('viewed_lists', {
  region: text('region').primaryKey(),
  fingerprints: text('fingerprints').notNull(),
});

export const cachedLiveRecords = sqliteTable(
  'cached_live_records',
  {
    list: text('list').notNull(),
    id: text('id').notNull(),
    status: text('status'),
    recallClass: text('recall_class'),
    sortDate: text('sort_date'),
    dataDate: text('data_date'),
    retrievedAt: text('retrieved_at'),
    /** Rises with each stored search. Unlike a timestamp, it survives a change of the clock. */
    searchNumber: integer('search_number').notNull(),
    /** True for the first page of the unfiltered list, which is never evicted. */
    isPinned: integer('is_pinned', { mode: 'boolean' }).notNull(),
    searchText: text('search_text').notNull(),
    record: lenientJson('record').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.list] }),
    index('cached_live_records_order').on(table.list, table.sortDate, table.id),
  ],
);
