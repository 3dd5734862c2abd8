import isEqual from 'lodash/isEqual';

import {
  isJsonColumn,
  joinColumns,
  listColumnNames,
  type ReleaseTable,
} from '@/storage/release/release-tables';

import { decodeDataFile, type Section } from './data-files';
import { openSqlJsConnection } from './sql-js-driver';

export interface TableRows {
  table: ReleaseTable;
  /** Keys and rows are the JSON text of an array of values. */
  rowsByKey: Map<string, string>;
}

export async function readTableRows(
  databaseBytes: Uint8Array,
  tables: ReleaseTable[],
): Promise<TableRows[]> {
  const connection = await openSqlJsConnection(databaseBytes);
  try {
    return tables.map((table) => {
      const { name, columns, keyColumns } = table;
      const getKey = createKeyReader(table, listColumnNames(columns));
      const rowsByKey = new Map<string, string>();
      // Ordered by text and not by a hash id, similar rows are neighbours and gzip is a fifth smaller.
      const sortColumns = [
        ...columns.filter(({ dataType }) => dataType !== 'number'),
        ...keyColumns,
      ];
      const statement = connection.prepare(
        `SELECT ${joinColumns(columns)} FROM "${name}" ORDER BY ${joinColumns(sortColumns)}`,
      );
      while (statement.step()) {
        const values = statement.get();
        const row = columns.map((column, index) =>
          isJsonColumn(column) ? JSON.parse(String(values[index])) : values[index],
        );
        rowsByKey.set(getKey(row), JSON.stringify(row));
      }
      return { table, rowsByKey };
    });
  } finally {
    connection.close();
  }
}

export function buildWriteSection({ table, rowsByKey }: TableRows): Section {
  return {
    table: table.name,
    action: 'write',
    columns: listColumnNames(table.columns),
    rows: [...rowsByKey.values()],
  };
}

/** The keys to delete and the rows to write that turn the rows of `previousParts` into `contents`. */
export function buildChangeSections(contents: TableRows[], previousParts: Buffer[]): Section[] {
  const changes = contents.map(({ table, rowsByKey }) => ({
    table,
    rowsByKey: new Map(rowsByKey),
    deletedKeys: [] as string[],
  }));
  for (const part of previousParts) {
    for (const section of decodeDataFile(part)) {
      const change = changes.find(({ table }) => table.name === section.table);
      if (!change) continue;
      const getKey = createKeyReader(change.table, section.columns);
      const hasSameColumns = isEqual(section.columns, listColumnNames(change.table.columns));
      for (const previousRow of section.rows) {
        const key = getKey(previousRow);
        const row = change.rowsByKey.get(key);
        if (row === undefined) change.deletedKeys.push(key);
        else if (hasSameColumns && row === JSON.stringify(previousRow))
          change.rowsByKey.delete(key);
      }
    }
  }
  return changes.flatMap((change): Section[] => [
    {
      table: change.table.name,
      action: 'delete',
      columns: listColumnNames(change.table.keyColumns),
      rows: change.deletedKeys,
    },
    buildWriteSection(change),
  ]);
}

function createKeyReader(table: ReleaseTable, columnNames: string[]): (row: unknown[]) => string {
  const keyIndexes = table.keyColumns.map((column) => columnNames.indexOf(column.name));
  return (row) => JSON.stringify(keyIndexes.map((index) => row[index]));
}
