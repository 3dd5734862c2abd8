import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each distinct indication in a record's label, in the label's order. */
export const statedIndications = sqliteTable(
  'stated_indications',
  {
    recordKey: text('record_key').notNull(),
    position: integer('position').notNull(),
    /** Every passage that states it, as `[presentation position, passage index]`. */
    passages: text('passages', { mode: 'json' }).notNull(),
    ageLabel: text('age_label'),
    minimumAgeDays: real('minimum_age_days'),
    maximumAgeDays: real('maximum_age_days'),
    /** False also when the indication states no age. */
    includesChildren: integer('includes_children', { mode: 'boolean' }).notNull(),
    biomarkers: text('biomarkers', { mode: 'json' }).notNull(),
    qualifiers: text('qualifiers', { mode: 'json' }).notNull(),
    exclusions: text('exclusions', { mode: 'json' }).notNull(),
    isAccelerated: integer('is_accelerated', { mode: 'boolean' }).notNull(),
    isUnderstood: integer('is_understood', { mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordKey, table.position] })],
);

export const indicationConditions = sqliteTable(
  'indication_conditions',
  {
    recordKey: text('record_key').notNull(),
    indicationPosition: integer('indication_position').notNull(),
    position: integer('position').notNull(),
    condition: text('condition').notNull(),
    isContext: integer('is_context', { mode: 'boolean' }).notNull(),
    /** Null for plain treatment, and for a context. */
    purpose: text('purpose'),
  },
  (table) => [
    primaryKey({ columns: [table.recordKey, table.indicationPosition, table.position] }),
    index('indication_conditions_condition').on(table.condition),
  ],
);

/** The conditions that some label names, and all broader ones. */
export const conditions = sqliteTable('conditions', {
  name: text('name').primaryKey(),
  parents: text('parents', { mode: 'json' }).notNull(),
  /** Other wordings and abbreviations. */
  synonyms: text('synonyms', { mode: 'json' }).notNull(),
});

/** Pairs each condition with itself and with every broader one. */
export const conditionAncestors = sqliteTable(
  'condition_ancestors',
  { ancestor: text('ancestor').notNull(), condition: text('condition').notNull() },
  (table) => [primaryKey({ columns: [table.ancestor, table.condition] })],
);
