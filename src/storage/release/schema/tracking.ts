import { desc, sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { buildKnownStatusSql } from '../status-conditions';

// JSON columns are untyped on purpose: repositories parse them with the models' zod schemas.

export const releaseMetadata = sqliteTable('release_metadata', {
  id: integer('id').primaryKey(),
  metadata: text('metadata', { mode: 'json' }).notNull(),
});

export const medicines = sqliteTable('medicines', {
  id: text('id').primaryKey(),
  sortName: text('sort_name').notNull(),
});

export const aliases = sqliteTable(
  'aliases',
  {
    alias: text('alias').primaryKey(),
    medicineId: text('medicine_id').notNull(),
  },
  (table) => [index('aliases_medicine').on(table.medicineId)],
);

const recordColumns = {
  key: text('key').primaryKey(),
  medicineId: text('medicine_id').notNull(),
  status: text('status').notNull(),
  statusDate: text('status_date'),
  sortName: text('sort_name').notNull(),
  nameKey: text('name_key').notNull(),
  substanceKey: text('substance_key').notNull(),
  companyKey: text('company_key').notNull(),
  searchText: text('search_text').notNull(),
  fingerprint: text('fingerprint').notNull(),
  isBiosimilar: integer('is_biosimilar', { mode: 'boolean' }).notNull(),
};

/** An index with this condition lets a count of authorised records skip their JSON. */
const HAS_KNOWN_STATUS = sql.raw(buildKnownStatusSql());

export const usRecords = sqliteTable(
  'us_records',
  {
    ...recordColumns,
    isNovel: integer('is_novel', { mode: 'boolean' }).notNull(),
    novelDate: text('novel_date'),
    isCellGeneTherapy: integer('is_cell_gene_therapy', { mode: 'boolean' }).notNull(),
    isAccelerated: integer('is_accelerated', { mode: 'boolean' }).notNull(),
    hasOpenActionDate: integer('has_open_action_date', { mode: 'boolean' }).notNull(),
    record: text('record', { mode: 'json' }).notNull(),
  },
  (table) => [
    // Covers the list's order, filters and search, so only the rows of a page are read.
    index('us_records_list').on(
      desc(table.statusDate),
      table.sortName,
      table.key,
      table.status,
      table.isNovel,
      table.novelDate,
      table.isCellGeneTherapy,
      table.isBiosimilar,
      table.isAccelerated,
      table.searchText,
    ),
    index('us_records_medicine').on(table.medicineId, table.fingerprint),
    index('us_records_known').on(table.status, table.key).where(HAS_KNOWN_STATUS),
    index('us_records_upcoming').on(table.hasOpenActionDate),
  ],
);

export const euRecords = sqliteTable(
  'eu_records',
  {
    ...recordColumns,
    isOrphan: integer('is_orphan', { mode: 'boolean' }).notNull(),
    isPrime: integer('is_prime', { mode: 'boolean' }).notNull(),
    isAtmp: integer('is_atmp', { mode: 'boolean' }).notNull(),
    isGeneric: integer('is_generic', { mode: 'boolean' }).notNull(),
    isConditional: integer('is_conditional', { mode: 'boolean' }).notNull(),
    isDrugDevice: integer('is_drug_device', { mode: 'boolean' }),
    isConfirmedInRegister: integer('is_confirmed_in_register', { mode: 'boolean' }),
    record: text('record', { mode: 'json' }).notNull(),
  },
  (table) => [
    index('eu_records_medicine').on(table.medicineId, table.fingerprint),
    index('eu_records_known').on(table.status, table.key).where(HAS_KNOWN_STATUS),
    index('eu_records_list').on(
      desc(table.statusDate),
      table.sortName,
      table.key,
      table.status,
      table.isOrphan,
      table.isPrime,
      table.isAtmp,
      table.isGeneric,
      table.isBiosimilar,
      table.isConditional,
      table.isDrugDevice,
      table.isConfirmedInRegister,
      table.searchText,
    ),
  ],
);
