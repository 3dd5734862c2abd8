import { getUtcDate } from '@/models/calendar-date';
import { sourceIdSchema } from '@/models/data-source';
import { computeDecisionWindow } from '@/models/eu/decision-window';
import { RELEASE_FORMAT_VERSION, type ReleaseMetadata } from '@/models/release';
import { createDatabase } from '@/storage/database';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { insertReleaseMetadata } from '@/storage/release/metadata-repository';

import type { BuildInput } from './build-input';
import { createReleaseTables } from './publish/create-tables';
import { createSqlJsDriver, openSqlJsConnection } from './publish/sql-js-driver';
import { buildEuRecords } from './records/eu/build-eu-records';
import { writeCriticalEntries } from './records/eu/write-critical-entries';
import { markDrugDevices } from './labels/mark-drug-devices';
import { matchLabels } from './labels/match-labels';
import { writeLabels } from './labels/write-labels';
import { linkMedicines } from './records/linking/link-medicines';
import { writeCounterparts } from './records/linking/write-counterparts';
import { writeMolecularData } from './labels/targets/write-molecular-data';
import { checkAgainstPreviousRelease } from './archive/source-checks';
import { buildUsRecords } from './records/us/build-us-records';

// Label text fills large pages better than SQLite's default of 4,096 bytes.
const PAGE_SIZE_BYTES = 16_384;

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

export async function buildRelease(options: BuildOptions): Promise<BuiltRelease> {
  const { snapshots, previousRelease, publishedAt, reportProgress } = options;
  const input: BuildInput = { snapshots, previousRelease, today: getUtcDate(publishedAt) };
  if (previousRelease) checkAgainstPreviousRelease(snapshots, previousRelease.metadata);

  reportProgress?.('Reconciling records');
  const usRecords = buildUsRecords(input);
  const euRecords = buildEuRecords(input);
  if (usRecords.length + euRecords.length === 0)
    throw new Error('No source supplied a record, so there is nothing to publish');
  const labels = matchLabels(usRecords, euRecords, input);
  const medicines = linkMedicines(usRecords, markDrugDevices(euRecords, labels), input);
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
    await driver.executeScript(`PRAGMA page_size = ${PAGE_SIZE_BYTES}; BEGIN`);
    await createReleaseTables(driver);
    await insertReleaseMetadata(database, metadata);
    await insertMedicines(database, medicines);
    await writeLabels(database, labels);
    await writeMolecularData(database, medicines, labels, input);
    await writeCounterparts(database, medicines, input);
    await writeCriticalEntries(database, medicines, input);
    await driver.executeScript('COMMIT; VACUUM');
    return { metadata, bytes: connection.export() };
  } finally {
    connection.close();
  }
}
