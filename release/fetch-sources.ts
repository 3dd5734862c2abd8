import { DATA_SOURCES } from '@/models/data-source';
import { describeError } from '@/models/error-description';
import { hasLostTooManyRows } from '@/models/row-loss';

import type { SnapshotSet } from './sources/snapshot-set';
import { loadSnapshots, saveSource } from './sources/snapshot-store';
import type { FetchContext, Snapshot, Source } from './sources/source';

/** Updates `directory` source by source. A source that fails keeps its last good copy. */
export async function fetchSources(
  directory: string,
  sources: Source<unknown>[],
  environment: Omit<FetchContext, 'snapshots' | 'saveCheckpoint'>,
): Promise<SnapshotSet> {
  const snapshots = await loadSnapshots(directory, sources);
  const saveCheckpoint: FetchContext['saveCheckpoint'] = (source, snapshot) => {
    snapshots.setSnapshot(source, snapshot);
    return saveSource(directory, source, snapshots);
  };

  for (const [index, source] of sources.entries()) {
    environment.reportProgress(
      `Fetching ${index + 1} of ${sources.length}: ${DATA_SOURCES[source.id].title}`,
    );
    try {
      const snapshot = await source.fetchSnapshot({ ...environment, snapshots, saveCheckpoint });
      if (source.isCumulative) checkRowLoss(snapshots.getSnapshot(source), snapshot);
      await saveCheckpoint(source, snapshot);
    } catch (error) {
      snapshots.setFetchError(source.id, describeError(error));
      await saveSource(directory, source, snapshots);
    }
  }
  return snapshots;
}

function checkRowLoss(lastGoodCopy: Snapshot<unknown> | null, snapshot: Snapshot<unknown>): void {
  const previousRowCount = lastGoodCopy?.rows.length ?? 0;
  const rowCount = snapshot.rows.length;
  if (rowCount === 0)
    throw new Error(`None of the ${snapshot.readCount} downloaded rows is usable`);
  if (hasLostTooManyRows(previousRowCount, rowCount)) {
    throw new Error(
      `The download has ${rowCount} rows, at least a tenth fewer than the last good copy's ${previousRowCount}`,
    );
  }
}
