import path from 'node:path';

import { DATA_SOURCES, type SourceReport } from '@/models/data-source';
import { describeError } from '@/models/error-description';

import { createDocumentStore } from './document-store';
import { checkNoRegression } from './source-checks';
import { requireRows } from '../sources/read-rows';
import type { SnapshotSet } from '../sources/snapshot-set';
import { loadSnapshots, saveSource } from './snapshot-store';
import type { Snapshot } from '../sources/snapshot';
import type { FetchContext, FetchEnvironment, Source } from '../sources/source';

/** Updates `directory` source by source. A source that fails keeps its last good copy. */
export async function fetchSources(
  directory: string,
  sources: Source<unknown>[],
  environment: FetchEnvironment,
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
      const documents = createDocumentStore(path.join(directory, 'documents', source.id));
      const snapshot = await source.fetchSnapshot({
        ...environment,
        snapshots,
        documents,
        saveCheckpoint,
      });
      if (source.isCumulative) checkCumulativeSnapshot(snapshots.getReport(source.id), snapshot);
      await saveCheckpoint(source, snapshot);
    } catch (error) {
      snapshots.setFetchError(source.id, describeError(error));
      await saveSource(directory, source, snapshots);
    }
  }
  return snapshots;
}

function checkCumulativeSnapshot(lastGoodCopy: SourceReport, snapshot: Snapshot<unknown>): void {
  requireRows(snapshot, DATA_SOURCES[lastGoodCopy.id].title);
  const download = { dataDate: snapshot.dataDate, keptCount: snapshot.rows.length };
  checkNoRegression(lastGoodCopy, download, 'the last good copy');
}
