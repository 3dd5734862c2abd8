import path from 'node:path';

import compact from 'lodash/compact';

import { SnapshotSet } from '../sources/snapshot-set';
import type { Source } from '../sources/source';
import {
  createArchivedSource,
  createArchivedSourceSchema,
  type ArchivedSource,
} from './archived-source';
import { getDocumentsDirectory, removeDocumentsExcept } from './document-store';
import { readJsonFile, writeJsonFile } from './json-file';
import { getLastGoodSnapshot } from './last-good-rows';

export const DAMAGED_SOURCE_REMEDY = 'Restore the file, or delete it to fetch the source again.';

export async function loadSource<Row>(
  directory: string,
  source: Source<Row>,
): Promise<ArchivedSource<Row>> {
  const schema = createArchivedSourceSchema(source.rowSchema);
  for (const filePath of listSourcePaths(directory, source)) {
    const archived = await readJsonFile(filePath, schema, DAMAGED_SOURCE_REMEDY);
    if (archived) return archived;
  }
  return createArchivedSource(source);
}

export async function saveSource<Row>(
  directory: string,
  source: Source<Row>,
  archived: ArchivedSource<Row>,
): Promise<void> {
  for (const filePath of listSourcePaths(directory, source)) {
    await writeJsonFile(filePath, archived);
  }
}

/** No download can replace the older rows of a source that is not cumulative, so it has a backup. */
function listSourcePaths<Row>(directory: string, { id, isCumulative }: Source<Row>): string[] {
  const filePath = getSourcePath(directory, id);
  return isCumulative ? [filePath] : [filePath, path.join(directory, `${id}.backup.json`)];
}

/** Call it after `saveSource`, so that the saved file never lists a deleted document. */
export function pruneDocuments<Row>(
  directory: string,
  source: Source<Row>,
  { snapshot, recordings, refusedRecording }: ArchivedSource<Row>,
): Promise<void> {
  return removeDocumentsExcept(getDocumentsDirectory(directory, source.id), [
    ...compact([...recordings, refusedRecording]).flatMap(({ hashesByUrl }) =>
      Object.values(hashesByUrl),
    ),
    ...(snapshot?.rows ?? []).flatMap((row) => source.rowDocuments?.listHashes(row) ?? []),
  ]);
}

export async function loadSnapshots(
  directory: string,
  sources: Source<unknown>[],
): Promise<SnapshotSet> {
  const snapshots = new SnapshotSet();
  for (const source of sources) addSource(snapshots, source, await loadSource(directory, source));
  return snapshots;
}

export function addSource<Row>(
  snapshots: SnapshotSet,
  source: Source<Row>,
  archived: ArchivedSource<Row>,
): void {
  const snapshot = getLastGoodSnapshot(source, archived);
  if (snapshot) snapshots.setSnapshot(source, snapshot);
  if (archived.fetchError) snapshots.setFetchError(source.id, archived.fetchError);
}

export function getSourcePath(directory: string, sourceId: string): string {
  return path.join(directory, `${sourceId}.json`);
}
