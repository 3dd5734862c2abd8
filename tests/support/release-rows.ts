import { joinColumns, RELEASE_TABLES } from '@/storage/release/release-tables';
import { TERM_INDEXES } from '@/storage/release/search/term-triggers';
import { queryRelease } from '@release/publish/query-release';

/** Every row of every release table and of the search index, in key order. */
export async function listReleaseRows(database) {
  const rowsByTable = {};
  for (const { name, keyColumns } of RELEASE_TABLES) {
    const rows = await database.values(
      `SELECT * FROM "${name}" ORDER BY ${joinColumns(keyColumns)}`,
    );
    rowsByTable[name] = rows.map((row) => JSON.stringify(row));
  }
  for (const { name } of TERM_INDEXES)
    rowsByTable[name] = (await database.values(`SELECT * FROM "${name}"`)).map(String);
  return rowsByTable;
}

export const listPublishedRows = (release) => queryRelease(release, listReleaseRows);
