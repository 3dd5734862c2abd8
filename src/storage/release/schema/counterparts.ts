import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const recordSubstances = sqliteTable(
  'record_substances',
  {
    counterpartKey: text('counterpart_key').notNull(),
    recordKey: text('record_key').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.counterpartKey, table.recordKey] }),
    index('record_substances_record').on(table.recordKey),
  ],
);

/** The ingredients of approved generics (ANDAs), which have no record of their own. */
export const usGenericSubstances = sqliteTable('us_generic_substances', {
  counterpartKey: text('counterpart_key').primaryKey(),
});

/** The active moieties of US products, generics included, that are undated or predate 2006. */
export const usEstablishedMoieties = sqliteTable('us_established_moieties', {
  moietyKey: text('moiety_key').primaryKey(),
});
