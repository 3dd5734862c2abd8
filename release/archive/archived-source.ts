import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';

import { failedDownloadSchema } from '../sources/download-failures';
import type { MissingRow, Snapshot } from '../sources/snapshot';
import type { Source } from '../sources/source';

export const ARCHIVE_FORMAT_VERSION = 2;

/** The raw documents that one fetch downloaded. */
const recordingSchema = z.object({
  date: calendarDateSchema,
  hashesByUrl: z.record(z.string(), z.string()),
});
export type Recording = z.infer<typeof recordingSchema>;

export const absenceSchema = z.object({
  lastListedDate: calendarDateSchema,
  missingSinceDate: calendarDateSchema,
  isDelisted: z.boolean(),
  isRejected: z.boolean().optional(),
});

const sourceStateSchema = z.object({
  formatVersion: z.literal(ARCHIVE_FORMAT_VERSION),
  fetchError: z.string().nullable(),
  readerVersion: z.int(),
  /** The rows at the end of the snapshot that an interrupted re-reading has not reached. */
  outdatedRowCount: z.int(),
  /** The rows of the snapshot that hold a value from their last good row. */
  filledRowIndexes: z.array(z.int()),
  /** Oldest first. */
  recordings: z.array(recordingSchema),
  /** The latest fetch, if it failed: a corrected reader may accept its documents. */
  refusedRecording: recordingSchema.nullable(),
});
type SourceState = z.infer<typeof sourceStateSchema>;

/** The content of `<source id>.json`. */
export interface ArchivedSource<Row> extends SourceState {
  /** The latest accepted download. */
  snapshot: Snapshot<Row> | null;
  missingRows: MissingRow<Row>[];
}

export function createArchivedSourceSchema<Row>(
  rowSchema: z.ZodType<Row>,
): z.ZodType<ArchivedSource<Row>> {
  return sourceStateSchema.extend({
    snapshot: z
      .object({
        dataDate: calendarDateSchema,
        rows: z.array(rowSchema),
        readCount: z.int(),
        rejections: z.array(z.string()),
        notes: z.array(z.string()).optional(),
        failedDownloads: z.array(failedDownloadSchema).optional(),
      })
      .nullable(),
    missingRows: z.array(absenceSchema.extend({ row: rowSchema })),
  });
}

export function createArchivedSource<Row>(source: Source<Row>): ArchivedSource<Row> {
  return {
    formatVersion: ARCHIVE_FORMAT_VERSION,
    fetchError: null,
    readerVersion: getReaderVersion(source),
    outdatedRowCount: 0,
    filledRowIndexes: [],
    recordings: [],
    refusedRecording: null,
    snapshot: null,
    missingRows: [],
  };
}

export function getReaderVersion<Row>(source: Source<Row>): number {
  return source.readerVersion ?? 1;
}
