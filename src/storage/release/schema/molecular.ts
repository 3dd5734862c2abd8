import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MATCH_KINDS } from '@/models/molecular/molecular-search';

export const molecularProfiles = sqliteTable('molecular_profiles', {
  recordKey: text('record_key').primaryKey(),
  profile: text('profile', { mode: 'json' }).notNull(),
});

/** Maps the key of each name and synonym to the label that it finds. */
export const molecularNames = sqliteTable(
  'molecular_names',
  {
    searchKey: text('search_key').notNull(),
    label: text('label').notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchKey, table.label] })],
);

/** The targets and biomarkers of authorised medicines. */
export const molecularMatches = sqliteTable(
  'molecular_matches',
  {
    label: text('label').notNull(),
    kind: text('kind', { enum: MATCH_KINDS }).notNull(),
    medicineId: text('medicine_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.label, table.kind, table.medicineId] })],
);
