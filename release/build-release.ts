import { getUtcDate } from '@/models/calendar-date';
import { sourceIdSchema } from '@/models/data-source';
import { computeDecisionWindow } from '@/models/eu/decision-window';
import { RELEASE_FORMAT_VERSION, type ReleaseMetadata } from '@/models/release';
import { createDatabase } from '@/storage/database';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { insertReleaseMetadata } from '@/storage/release/metadata-repository';

import type { BuildInput, PreviousRelease } from './build-input';
import { buildMedicines } from './build-medicines';
import { createReleaseTables } from './publish/create-tables';
import { createSqlJsDriver, openSqlJsConnection } from './publish/sql-js-driver';
import { writeCriticalEntries } from './records/eu/write-critical-entries';
import { READER_VERSIONS } from './records/events/backfill';
import { writeLabels } from './labels/write-labels';
import { writeCounterparts } from './records/linking/write-counterparts';
import { writeMolecularData } from './labels/targets/write-molecular-data';
import { writeConditionSearch } from './search/write-condition-search';

export interface BuildOptions extends Omit<BuildInput, 'today'> {
  /** The build's only clock. */
  publishedAt: Date;
  /** Defaults to the day of `publishedAt`, as `2027.01.08`. */
  version?: string;
  reportProgress?: (message: string) => void;
}

export interface BuiltRelease {
  metadata: ReleaseMetadata;
  bytes: Uint8Array;
}

export async function buildRelease(
  options: BuildOptions,
): Promise<BuiltRelease & { history: PreviousRelease }> {
  const { snapshots, previousRelease, publishedAt, reportProgress } = options;
  const input: BuildInput = { snapshots, previousRelease, today: getUtcDate(publishedAt) };

  reportProgress?.('Reconciling records');
  const { medicines, labels, absences, readText } = buildMedicines(input);
  const euRecords = medicines.flatMap(({ eu }) => eu ?? []);
  const metadata: ReleaseMetadata = {
    version: options.version ?? input.today.replaceAll('-', '.'),
    publishedAt: publishedAt.toISOString(),
    formatVersion: RELEASE_FORMAT_VERSION,
    sources: sourceIdSchema.options.map((sourceId) => snapshots.getReport(sourceId)),
    decisionWindow: computeDecisionWindow(euRecords, input.today),
  };

  reportProgress?.(`Writing ${medicines.length} medicines and ${labels.size} labels`);
  const connection = await openSqlJsConnection();
  try {
    const driver = createSqlJsDriver(connection);
    const database = createDatabase(driver);
    await driver.executeScript('BEGIN');
    await createReleaseTables(driver);
    await insertReleaseMetadata(database, metadata);
    await insertMedicines(database, medicines);
    await writeLabels(database, labels, readText);
    await writeConditionSearch(database, medicines, labels, readText);
    await writeMolecularData(database, medicines, labels, input);
    await writeCounterparts(database, medicines, input);
    await writeCriticalEntries(database, medicines, input);
    await driver.executeScript('COMMIT');
    const history = { metadata, medicines, absences, readerVersions: READER_VERSIONS };
    return { metadata, bytes: connection.export(), history };
  } finally {
    connection.close();
  }
}
