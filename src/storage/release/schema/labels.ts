import { integer, numeric, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
    boxedWarningId: integer('boxed_warning_id'),
    /** Null for the text of EMA's table, whose date would change the row every day. */
    retrievedDate: text('retrieved_date'),
    sourceUrl: text('source_url').notNull(),
    provenance: text('provenance', { mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordKey, table.position] })],
);

// Presentations that have the same text share one row in the next three tables. The id is a hash.
// As an INTEGER key it would be the rowid, and each insert would rewrite a random page of texts.

export const indications = sqliteTable('indications', {
  id: numeric('id', { mode: 'number' }).primaryKey(),
  indication: text('indication', { mode: 'json' }).notNull(),
});

export const dosings = sqliteTable('dosings', {
  id: numeric('id', { mode: 'number' }).primaryKey(),
  blocks: text('blocks', { mode: 'json' }).notNull(),
});

export const boxedWarnings = sqliteTable('boxed_warnings', {
  id: numeric('id', { mode: 'number' }).primaryKey(),
  text: text('text').notNull(),
});

export const labelChanges = sqliteTable(
  'label_changes',
  {
    recordKey: text('record_key').notNull(),
    /** A hash of the change, so it is the same in every release. */
    id: integer('id').notNull(),
    change: text('change', { mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordKey, table.id] })],
);
