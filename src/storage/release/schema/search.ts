import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TOPIC_TYPES } from '@/models/search/topic';

export const searchTopics = sqliteTable(
  'search_topics',
  {
    type: text('type', { enum: TOPIC_TYPES }).notNull(),
    id: text('id').notNull(),
    name: text('name').notNull(),
    searchText: text('search_text').notNull(),
    recordCount: integer('record_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** The uses that a condition's screen lists beside those in `indication_conditions`. */
export const derivedUses = sqliteTable(
  'derived_uses',
  {
    /** A record's key, or the `use` text of an action date or of a recommended new use. */
    source: text('source').notNull(),
    position: integer('position').notNull(),
    condition: text('condition').notNull(),
    use: text('use', { mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.source, table.position] })],
);
