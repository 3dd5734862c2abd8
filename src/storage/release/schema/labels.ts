import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const labels = sqliteTable('labels', {
  recordKey: text('record_key').primaryKey(),
  summary: text('summary', { mode: 'json' }).notNull(),
});

export const presentations = sqliteTable(
  'presentations',
  {
    recordKey: text('record_key').notNull(),
    position: integer('position').notNull(),
    form: text('form'),
    indicationId: integer('indication_id').notNull(),
    dosingId: integer('dosing_id'),
    retrievedDate: text('retrieved_date').notNull(),
    sourceUrl: text('source_url').notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordKey, table.position] })],
);

// Presentations that have the same text share one row of `indications` or `dosings`.

export const indications = sqliteTable('indications', {
  id: integer('id').primaryKey(),
  indication: text('indication', { mode: 'json' }).notNull(),
});

export const dosings = sqliteTable('dosings', {
  id: integer('id').primaryKey(),
  blocks: text('blocks', { mode: 'json' }).notNull(),
});
