import { readFile, stat } from 'node:fs/promises';

import type { SourceId } from '@/models/data-source';
import { describeError } from '@/models/error-description';

import { fetchSources } from '../archive/fetch-sources';
import { SOURCES } from '../sources';
import type { DownloadBytes } from '../sources/http/download-client';
import { SAVED_FILE_RULES } from '../sources/http/saved-files';
import { checkByteCount, MAX_DOWNLOAD_BYTE_COUNT } from '../sources/size-limits';
import type { FetchEnvironment, Source } from '../sources/source';

export type SourceFilePaths = Partial<Record<SourceId, string[]>>;

/**
 * Archives saved files as if they had been downloaded, and returns the sources that had none.
 * Throws when a file is refused, which leaves its source's last good copy.
 */
export async function importSourceFiles(
  archiveDirectory: string,
  filePathsById: SourceFilePaths,
  environment: FetchEnvironment,
): Promise<Source<unknown>[]> {
  for (const source of SOURCES) {
    const filePaths = filePathsById[source.id];
    if (!filePaths) continue;
    await importFiles(archiveDirectory, source, filePaths, environment).catch((error: unknown) => {
      throw new Error(
        `--source-file ${source.id}=${filePaths.join(', ')}: ${describeError(error)}`,
      );
    });
  }
  return SOURCES.filter(({ id }) => !filePathsById[id]);
}

async function importFiles(
  archiveDirectory: string,
  source: Source<unknown>,
  filePaths: string[],
  environment: FetchEnvironment,
): Promise<void> {
  const unreadFiles = await loadFilesByUrlSuffix(source.id, filePaths);
  const answerOtherUrl = SAVED_FILE_RULES[source.id]?.answerOtherUrl;
  let hasDownloadFailed = false;
  const downloadBytes: DownloadBytes = async (url, options) => {
    for (const [urlSuffix, bytes] of unreadFiles) {
      if (!url.endsWith(urlSuffix)) continue;
      unreadFiles.delete(urlSuffix);
      return bytes;
    }
    if (answerOtherUrl) return answerOtherUrl(url);
    return environment.downloadBytes(url, options).catch((error: unknown) => {
      hasDownloadFailed = true;
      throw error;
    });
  };

  const snapshots = await fetchSources(archiveDirectory, [source], {
    ...environment,
    downloadBytes,
  });
  const [unreadUrlSuffix] = unreadFiles.keys();
  if (unreadUrlSuffix) {
    throw new Error(`The file is the edition …${unreadUrlSuffix}, which is not a current one`);
  }
  // Another page that cannot be downloaded is no fault of the file. The report names it.
  const { fetchError } = snapshots.getReport(source.id);
  if (fetchError && !hasDownloadFailed) throw new Error(fetchError);
}

async function loadFilesByUrlSuffix(
  sourceId: SourceId,
  filePaths: string[],
): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (const filePath of filePaths) {
    checkByteCount((await stat(filePath)).size, MAX_DOWNLOAD_BYTE_COUNT, 'The file');
    const bytes = await readFile(filePath);
    const urlSuffix = SAVED_FILE_RULES[sourceId]?.readUrlSuffix?.(bytes) ?? '';
    if (files.has(urlSuffix)) throw new Error('Two files were given for the same download');
    files.set(urlSuffix, bytes);
  }
  return files;
}
