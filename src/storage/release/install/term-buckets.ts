import { queryValue, type SqlDriver } from '../../database';
import { joinColumns } from '../release-tables';
import { TERM_INDEXES, type TermIndex } from '../search/term-triggers';

// The terms of one part fall on nearly every page of a term index, so inserting them part by part
// makes the disk writes quadratic. This bucket sort appends them to a bucket for each first
// character, and then fills the index one key range at a time.

/** Collects the terms of each row that is inserted into a table named with `tablePrefix`. */
export function buildTermBucketScript(tablePrefix: string): string {
  return TERM_INDEXES.flatMap((termIndex) => {
    const bucketTable = getBucketTableName(termIndex, tablePrefix);
    const columns = `bucket, source_rowid, ${joinColumns(termIndex.columns)}`;
    return [
      `CREATE TABLE ${bucketTable} (${columns}, PRIMARY KEY (${columns})) WITHOUT ROWID`,
      ...termIndex.sourceNames.map(
        (sourceName) => `CREATE TRIGGER ${getTriggerName(sourceName)}
          AFTER INSERT ON "${tablePrefix}${sourceName}" BEGIN
            INSERT OR IGNORE INTO ${bucketTable}
            SELECT unicode(term), new.rowid, * FROM (${termIndex.selectTerms('new')});
          END`,
      ),
    ];
  }).join(';\n');
}

/** Moves one bucket into its term index. Resolves to false when none was left. */
export async function indexNextBucket(driver: SqlDriver, tablePrefix: string): Promise<boolean> {
  for (const termIndex of TERM_INDEXES) {
    const bucketTable = getBucketTableName(termIndex, tablePrefix);
    const bucket = await queryValue(driver, `SELECT min(bucket) FROM ${bucketTable}`);
    if (bucket === null) continue;
    const bucketClause = `FROM ${bucketTable} WHERE bucket = ${Number(bucket)}`;
    await driver.executeScript(`
      INSERT OR IGNORE INTO "${tablePrefix}${termIndex.name}"
      SELECT ${joinColumns(termIndex.columns)} ${bucketClause};
      DELETE ${bucketClause}`);
    return true;
  }
  return false;
}

export async function dropTermBuckets(driver: SqlDriver, tablePrefix: string): Promise<void> {
  await driver.executeScript(
    TERM_INDEXES.flatMap((termIndex) => [
      ...termIndex.sourceNames.map((sourceName) => `DROP TRIGGER ${getTriggerName(sourceName)}`),
      `DROP TABLE ${getBucketTableName(termIndex, tablePrefix)}`,
    ]).join(';\n'),
  );
}

function getBucketTableName({ name }: TermIndex, tablePrefix: string): string {
  return `"${tablePrefix}${name}_buckets"`;
}

function getTriggerName(sourceName: string): string {
  return `"collect_terms_${sourceName}"`;
}
