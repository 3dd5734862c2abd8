import isEmpty from 'lodash/isEmpty';
import unionBy from 'lodash/unionBy';

import { DATA_SOURCES, type SourceId } from '@/models/data-source';
import { describeError } from '@/models/error-description';

import { SOURCES } from '../sources';
import type { Snapshot } from '../sources/snapshot';
import type { SnapshotSet } from '../sources/snapshot-set';
import type { FetchEnvironment, Source } from '../sources/source';
import type { ArchivedSource, Recording } from './archived-source';
import { createDocumentStore, getDocumentsDirectory } from './document-store';
import { mergeDownload } from './last-good-rows';
import { appendRecording, recordDownloads } from './recordings';
import { addSource, loadSnapshots, loadSource, pruneDocuments, saveSource } from './snapshot-store';
import { checkDownload, rejectFutureDates } from './source-checks';

/**
 * Updates `sources` in the archive concurrently, each after the earlier ones that it depends on. A
 * source that fails keeps its last good copy.
 */
export async function fetchSources(
  directory: string,
  sources: Source<unknown>[],
  environment: FetchEnvironment,
): Promise<SnapshotSet> {
  const dependencyIds = sources.flatMap((source) => source.dependsOn ?? []);
  const dependencies = SOURCES.filter(({ id }) => dependencyIds.includes(id));
  const snapshots = await loadSnapshots(directory, unionBy(sources, dependencies, 'id'));
  const fetches = new Map<SourceId, Promise<void>>();
  for (const source of sources) {
    const prerequisites = Promise.all((source.dependsOn ?? []).map((id) => fetches.get(id)));
    fetches.set(
      source.id,
      prerequisites.then(() => fetchSource(directory, source, snapshots, environment)),
    );
  }
  await Promise.all(fetches.values());
  return snapshots;
}

async function fetchSource(
  directory: string,
  source: Source<unknown>,
  snapshots: SnapshotSet,
  environment: FetchEnvironment,
): Promise<void> {
  const { today, downloadBytes, reportProgress } = environment;
  const { title } = DATA_SOURCES[source.id];
  const documents = createDocumentStore(getDocumentsDirectory(directory, source.id));
  const recording: Recording = { date: today, hashesByUrl: {} };
  let archived = await loadSource(directory, source);
  const commitSource = async (next: ArchivedSource<unknown>): Promise<void> => {
    await saveSource(directory, source, next);
    archived = next;
    addSource(snapshots, source, next);
  };
  const mergeSnapshot = (snapshot: Snapshot<unknown>): ArchivedSource<unknown> =>
    mergeDownload(source, archived, snapshot, { today });

  const skipReason = source.getSkipReason?.(environment);
  if (skipReason) {
    if (archived.fetchError) await commitSource({ ...archived, fetchError: null });
    reportProgress(`Skipped ${title}: ${skipReason}`);
    return;
  }

  reportProgress(`Fetching ${title}`);
  try {
    const download = await source.fetchSnapshot({
      ...environment,
      snapshots,
      documents,
      downloadBytes: source.rowDocuments
        ? downloadBytes
        : recordDownloads(downloadBytes, recording, documents),
      saveCheckpoint: (_, checkpoint) =>
        commitSource(mergeSnapshot(rejectFutureDates(source, checkpoint, today))),
    });
    await commitSource({
      ...mergeSnapshot(checkDownload(source, download, archived.snapshot, today)),
      recordings: appendRecording(archived.recordings, recording, source.maxRecordingCount),
      refusedRecording: null,
    });
    reportProgress(`Fetched ${title}`);
  } catch (error) {
    await commitSource({
      ...archived,
      fetchError: describeError(error),
      refusedRecording: isEmpty(recording.hashesByUrl) ? archived.refusedRecording : recording,
    });
    reportProgress(`${title} failed: ${describeError(error)}`);
  }
  await pruneDocuments(directory, source, archived);
}
