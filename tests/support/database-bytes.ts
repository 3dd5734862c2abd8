import { openSqlJsConnection } from '@release/publish/sql-js-driver';

const PAGE_BYTE_COUNT = 4096;

/** With `corruptObjectName`, the root page of that table or index is overwritten. */
export async function buildDatabaseBytes(contentsSql: string, corruptObjectName = '') {
  const connection = await openSqlJsConnection();
  connection.exec(contentsSql);
  const [result] = connection.exec('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    corruptObjectName,
  ]);
  const bytes = connection.export();
  if (corruptObjectName === '') return bytes;
  const endOffset = Number(result!.values[0]![0]) * PAGE_BYTE_COUNT;
  return bytes.fill(0xab, endOffset - PAGE_BYTE_COUNT, endOffset);
}
