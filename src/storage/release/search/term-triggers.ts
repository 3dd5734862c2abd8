import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { EuStatus } from '@/models/eu/eu-record';
import type { UsStatus } from '@/models/us/us-record';

import { joinColumns } from '../release-tables';
import { searchTopics } from '../schema/search';
import { euRecords, usRecords } from '../schema/tracking';
import { buildKnownStatusSql } from '../status-conditions';
import { searchTerms, topicTerms } from './term-index';

const ACTIVE_STATUSES: (UsStatus | EuStatus)[] = [
  'approved',
  'announced',
  'pending',
  'authorised',
  'positiveOpinion',
];

type TriggerRow = 'old' | 'new';

interface TermIndex {
  table: SQLiteTable;
  sourceTables: SQLiteTable[];
  selectTerms: (row: TriggerRow) => string;
}

const TERM_INDEXES: TermIndex[] = [
  { table: searchTerms, sourceTables: [usRecords, euRecords], selectTerms: selectRecordTerms },
  { table: topicTerms, sourceTables: [searchTopics], selectTerms: selectTopicTerms },
];

export const TERM_INDEX_NAMES = TERM_INDEXES.map(({ table }) => getTableName(table));

/** Creates the indexes of the release tables named with `tablePrefix`, while those are empty. */
export function buildTermIndexScript(tablePrefix = '', triggerNameSuffix = ''): string {
  return TERM_INDEXES.flatMap(({ table, sourceTables, selectTerms }) => {
    const indexName = tablePrefix + getTableName(table);
    const columns = Object.values(getTableColumns(table));
    const definitions = columns.map((column) => `"${column.name}" ${column.getSQLType()}`);
    const key = `(${joinColumns(columns)})`;
    const insertTerms = `INSERT OR IGNORE INTO "${indexName}" ${selectTerms('new')};`;
    const deleteTerms = `DELETE FROM "${indexName}" WHERE ${key} IN (${selectTerms('old')});`;
    const bodies = { INSERT: insertTerms, UPDATE: deleteTerms + insertTerms, DELETE: deleteTerms };
    return [
      `CREATE TABLE "${indexName}" (${definitions.join(', ')}, PRIMARY KEY ${key}) WITHOUT ROWID`,
      ...sourceTables.map(getTableName).flatMap((sourceName) =>
        Object.entries(bodies).map(
          ([event, body]) => `CREATE TRIGGER "index_${event}_${sourceName}${triggerNameSuffix}"
            AFTER ${event} ON "${tablePrefix}${sourceName}" BEGIN ${body} END`,
        ),
      ),
    ];
  }).join(';\n');
}

function selectRecordTerms(row: TriggerRow): string {
  const isActive = `${row}.status IN ('${ACTIVE_STATUSES.join(`', '`)}') AND ${buildKnownStatusSql(row)}`;
  return `SELECT field, ${isActive}, term, ${row}.name_key, ${row}.key, ${row}.medicine_id FROM (
      SELECT 'name' AS field, ${row}.name_key AS term
      UNION ALL SELECT 'substance', ${row}.substance_key
      UNION ALL SELECT 'company', ${row}.company_key
      UNION ALL SELECT 'word', value ${buildWordsClause(row)}
    ) WHERE term <> ''`;
}

function selectTopicTerms(row: TriggerRow): string {
  return `SELECT value, ${row}.type, ${row}.id ${buildWordsClause(row)}`;
}

/** Each `value` is a word of the row's search text. SQLite splits a text only as a JSON array. */
function buildWordsClause(row: TriggerRow): string {
  const wordsJson = `'[' || replace(json_quote(${row}.search_text), ' ', '","') || ']'`;
  return `FROM json_each(${wordsJson}) WHERE length(value) > 1`;
}
