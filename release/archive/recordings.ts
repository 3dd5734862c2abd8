import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';

import { createNotFoundError } from '../sources/http/response-errors';
import type { DocumentStore, FetchEnvironment } from '../sources/source';
import type { Recording } from './archived-source';

type DownloadBytes = FetchEnvironment['downloadBytes'];

/** A `downloadBytes` that also stores each reply, and lists it in `recording`. */
export function recordDownloads(
  downloadBytes: DownloadBytes,
  recording: Recording,
  documents: DocumentStore,
): DownloadBytes {
  return async (url, options) => {
    const bytes = await downloadBytes(url, options);
    recording.hashesByUrl[url] = await documents.saveDocument(bytes);
    return bytes;
  };
}

/** A `downloadBytes` that answers from `recording`, and with 404 for any other URL. */
export function replayDownloads(recording: Recording, documents: DocumentStore): DownloadBytes {
  return async (url) => {
    const hash = recording.hashesByUrl[url];
    if (hash) return documents.loadDocument(hash);
    throw createNotFoundError(`The archive has no copy of ${url}.`);
  };
}

/** Rows that came without a download supersede every recording. */
export function appendRecording(
  recordings: Recording[],
  recording: Recording,
  maxRecordingCount = 1,
): Recording[] {
  if (isEmpty(recording.hashesByUrl)) return [];
  const others = recordings.filter(
    ({ hashesByUrl }) => !isEqual(hashesByUrl, recording.hashesByUrl),
  );
  return [...others, recording].slice(-maxRecordingCount);
}
