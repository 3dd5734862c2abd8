import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { buildCreateScript, describeTable, RELEASE_TABLES } from '@/storage/release/release-tables';
import { editRelease } from '@dev/stand-in/release-variants';

const UNKNOWN_TABLE = describeTable(sqliteTable('shortages', { shortage: text().primaryKey() }));

const appendItem = (table, column, path, item) =>
  `UPDATE ${table} SET ${column} = json_insert(${column}, '${path}[#]', json('${JSON.stringify(item)}'))`;

const insertEvent = (kind, sourceId) =>
  `INSERT INTO events (medicine_id, id, region, kind, source_id, source_url) VALUES ('eu-009101', '${kind}', 'US', '${kind}', '${sourceId}', '')`;

const STATEMENTS = [
  buildCreateScript([UNKNOWN_TABLE]),
  "INSERT INTO shortages VALUES ('Quorvex')",
  ...RELEASE_TABLES.map(({ name }) => `ALTER TABLE ${name} ADD COLUMN shortage DEFAULT 'none'`),
  appendItem('release_metadata', 'metadata', '$.sources', { id: 'shortage-list' }),
  insertEvent('shortage', 'drugs-fda'),
  insertEvent('applicationWithdrawn', 'shortage-list'),
  appendItem('dosings', 'blocks', '$', { kind: 'diagram' }),
  appendItem('indications', 'indication', '$.passages[#-1].badges', {
    start: 0,
    end: 1,
    label: 'Hospital',
    category: 'careSite',
  }),
  "INSERT INTO molecular_matches (label, kind, medicine_id) VALUES ('KRAS', 'pathway', 'eu-009101')",
];

/** `release` as a later builder might publish it, with additions that this app does not know. */
export function addUnknownContent(release) {
  const widenedTables = RELEASE_TABLES.map((table) => ({
    ...table,
    columns: [...UNKNOWN_TABLE.columns, ...table.columns],
  }));
  return editRelease(release, (database) => database.run(STATEMENTS.join(';')), [
    UNKNOWN_TABLE,
    ...widenedTables,
  ]);
}
