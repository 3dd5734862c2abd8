import path from 'node:path';

import { z } from 'zod';

import { sourceIdSchema } from '@/models/data-source';
import { euRecordSchema } from '@/models/eu/eu-record';
import { releaseMetadataSchema } from '@/models/release';
import { usRecordSchema } from '@/models/us/us-record';

import type { PreviousRelease } from '../build-input';
import { absenceSchema, ARCHIVE_FORMAT_VERSION } from './archived-source';
import { readJsonFile, writeJsonFile } from './json-file';

const HISTORY_FILE_NAME = 'history.json';

/** A field that is added to a record needs a default, or stored histories no longer load. */
export const historySchema = z.object({
  metadata: releaseMetadataSchema,
  medicines: z.array(
    z.object({
      id: z.string(),
      aliases: z.array(z.string()),
      us: usRecordSchema.nullable(),
      eu: euRecordSchema.nullable(),
    }),
  ),
  absences: z.record(z.string(), absenceSchema.extend({ sourceId: sourceIdSchema })).optional(),
  readerVersions: z.record(z.string(), z.string()).optional(),
});

/** Every medicine that was ever built, with its id, aliases and events. Null before the first build. */
export function loadHistory(archiveDirectory: string): Promise<PreviousRelease | null> {
  return readJsonFile(
    path.join(archiveDirectory, HISTORY_FILE_NAME),
    historySchema.extend({ formatVersion: z.literal(ARCHIVE_FORMAT_VERSION) }),
    'Restore the file from a backup: deleting it resets ids and history.',
  );
}

/** Call it before publishing, so that no phone holds an id that the archive lacks. */
export function saveHistory(archiveDirectory: string, history: PreviousRelease): Promise<void> {
  return writeJsonFile(path.join(archiveDirectory, HISTORY_FILE_NAME), {
    formatVersion: ARCHIVE_FORMAT_VERSION,
    ...history,
  });
}
