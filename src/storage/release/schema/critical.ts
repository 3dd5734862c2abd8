import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const criticalEntries = sqliteTable('critical_entries', {
  /** The line's position in the Union list. */
  entryIndex: integer('entry_index').primaryKey(),
  atcCode: text('atc_code').notNull(),
  substance: text('substance').notNull(),
  route: text('route'),
  groupHeading: text('group_heading'),
  inclusionDate: text('inclusion_date'),
});

export const criticalProducts = sqliteTable(
  'critical_products',
  {
    entryIndex: integer('entry_index').notNull(),
    /** Not a medicine id, which the app may merge away between releases. */
    euRecordKey: text('eu_record_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.euRecordKey, table.entryIndex] })],
);
