import max from 'lodash/max';

import { DATA_SOURCES } from '@/models/data-source';
import { describeError } from '@/models/error-description';

import type { SnapshotSet } from '../sources/snapshot-set';
import type { Source } from '../sources/source';
import { getReaderVersion, type ArchivedSource, type Recording } from './archived-source';
import { createDocumentStore, getDocumentsDirectory } from './document-store';
import { mergeDownload } from './last-good-rows';
import { OFFLINE_ENVIRONMENT } from './offline-environment';
import { appendRecording, replayDownloads } from './recordings';
import { addSource, loadSnapshots, loadSource, saveSource } from './snapshot-store';
import { checkDownload } from './source-checks';

const ROWS_PER_CHECKPOINT = 100;

/** Re-reads the archived documents of each source whose `readerVersion` has changed. */
export async function rereadSources(
  directory: string,
  sources: Source<unknown>[],
  reportProgress: (message: string) => void,
): Promise<void> {
  for (const source of sources) {
    const stored = await loadSource(directory, source);
    const archived = { ...stored, readerVersion: getReaderVersion(source) };
    const hasNewReader = archived.readerVersion !== stored.readerVersion;
    if (source.rowDocuments) {
      if (hasNewReader) archived.outdatedRowCount = archived.snapshot?.rows.length ?? 0;
      await rereadRows(directory, source, archived, reportProgress);
    } else if (hasNewReader) {
      reportProgress(`Re-reading ${DATA_SOURCES[source.id].title}`);
      const snapshots = await loadSnapshots(directory, sources);
      await saveSource(
        directory,
        source,
        await replayFetches(directory, source, archived, snapshots),
      );
    }
  }
}

/** A row whose document the new reader rejects keeps its reading. */
async function rereadRows(
  directory: string,
  source: Source<unknown>,
  archived: ArchivedSource<unknown>,
  reportProgress: (message: string) => void,
): Promise<void> {
  const { title } = DATA_SOURCES[source.id];
  const documents = createDocumentStore(getDocumentsDirectory(directory, source.id));
  const rows = archived.snapshot?.rows ?? [];
  for (let index = rows.length - archived.outdatedRowCount; index < rows.length; index += 1) {
    try {
      rows[index] = await source.rowDocuments?.rereadRow(rows[index], documents);
    } catch (error) {
      reportProgress(`${title} keeps its reading of row ${index + 1}: ${describeError(error)}`);
    }
    const outdatedRowCount = rows.length - index - 1;
    if (outdatedRowCount % ROWS_PER_CHECKPOINT === 0) {
      await saveSource(directory, source, { ...archived, outdatedRowCount });
      reportProgress(`Re-read ${index + 1} of ${rows.length} rows of ${title}`);
    }
  }
}

async function replayFetches(
  directory: string,
  source: Source<unknown>,
  stored: ArchivedSource<unknown>,
  snapshots: SnapshotSet,
): Promise<ArchivedSource<unknown>> {
  const documents = createDocumentStore(getDocumentsDirectory(directory, source.id));
  const { recordings, refusedRecording, fetchError } = stored;
  let archived = stored;
  const replayFetch = async (
    recording: Recording,
    stateAfterSuccess: Partial<ArchivedSource<unknown>>,
  ): Promise<void> => {
    const today = recording.date;
    try {
      const download = await source.fetchSnapshot({
        ...OFFLINE_ENVIRONMENT,
        today,
        snapshots,
        documents,
        downloadBytes: replayDownloads(recording, documents),
        saveCheckpoint: async () => {},
      });
      // A feed's download includes the stored rows of later recordings, which are not future-dated.
      const latestDate = max([today, recordings.at(-1)?.date]) ?? today;
      const snapshot = checkDownload(source, download, archived.snapshot, latestDate);
      const isRereading = recording !== refusedRecording;
      archived = {
        ...mergeDownload(source, archived, snapshot, { today, isRereading }),
        ...stateAfterSuccess,
      };
      addSource(snapshots, source, archived);
    } catch (error) {
      archived = { ...archived, fetchError: describeError(error) };
    }
  };

  for (const recording of recordings) await replayFetch(recording, { fetchError });
  if (refusedRecording) {
    await replayFetch(refusedRecording, {
      recordings: appendRecording(recordings, refusedRecording, source.maxRecordingCount),
      refusedRecording: null,
    });
  }
  return archived;
}
