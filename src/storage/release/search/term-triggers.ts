import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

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

export interface TermIndex {
  name: string;
  columns: SQLiteColumn[];
  sourceNames: string[];
  /** A SELECT of `columns` for one source row, which names its term `term`. */
  selectTerms: (row: TriggerRow) => string;
}

export const TERM_INDEXES = [
  describeTermIndex(searchTerms, [usRecords, euRecords], selectRecordTerms),
  describeTermIndex(topicTerms, [searchTopics], selectTopicTerms),
];

/** Creates the term indexes and their triggers, while the release tables are empty. */
export function buildTermIndexScript(): string {
  return `${buildTermTableScript()};\n${buildTermTriggerScript()}`;
}

export function buildTermTableScript(tablePrefix = ''): string {
  return TERM_INDEXES.map(({ name, columns }) => {
    const definitions = columns.map((column) => `"${column.name}" ${column.getSQLType()}`);
    return `CREATE TABLE "${tablePrefix}${name}"
      (${definitions.join(', ')}, PRIMARY KEY (${joinColumns(columns)})) WITHOUT ROWID`;
  }).join(';\n');
}

export function buildTermTriggerScript(): string {
  return TERM_INDEXES.flatMap(({ name, columns, sourceNames, selectTerms }) => {
    const insertTerms = `INSERT OR IGNORE INTO "${name}" ${selectTerms('new')};`;
    const deleteTerms = `DELETE FROM "${name}" WHERE (${joinColumns(columns)}) IN (${selectTerms('old')});`;
    const bodies = { INSERT: insertTerms, UPDATE: deleteTerms + insertTerms, DELETE: deleteTerms };
    return sourceNames.flatMap((sourceName) =>
      Object.entries(bodies).map(
        ([event, body]) => `CREATE TRIGGER "index_${event}_${sourceName}"
          AFTER ${event} ON "${sourceName}" BEGIN ${body} END`,
      ),
    );
  }).join(';\n');
}

function describeTermIndex(
  table: SQLiteTable,
  sourceTables: SQLiteTable[],
  selectTerms: TermIndex['selectTerms'],
): TermIndex {
  return {
    name: getTableName(table),
    columns: Object.values(getTableColumns(table)),
    sourceNames: sourceTables.map(getTableName),
    selectTerms,
  };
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
  return `SELECT value AS term, ${row}.type, ${row}.id ${buildWordsClause(row)}`;
}

/** Each `value` is a word of the row's search text. SQLite splits a text only as a JSON array. */
function buildWordsClause(row: TriggerRow): string {
  const wordsJson = `'[' || replace(json_quote(${row}.search_text), ' ', '","') || ']'`;
  return `FROM json_each(${wordsJson}) WHERE length(value) > 1`;
}
