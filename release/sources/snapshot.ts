import type { z } from 'zod';

import type { CalendarDate } from '@/models/calendar-date';
import type { SourceId } from '@/models/data-source';

import type { FailedDownload } from './download-failures';

/** The rows that a reader kept from one source. The fetch step stores it as the last good copy. */
export interface Snapshot<Row> {
  /** The provider's own date for the data, or the day of the download where it gives none. */
  dataDate: CalendarDate;
  rows: Row[];
  /** All input rows, including those out of scope and those rejected. */
  readCount: number;
  /** One message for each malformed row, naming the row and the cause. */
  rejections: string[];
  /** Lines for the publisher's report, such as the size of a backlog. */
  notes?: string[];
  /** The pages that wait for a retry. */
  failedDownloads?: FailedDownload[];
  /** Set by the archive: the last good rows that the latest download rejected or omitted. */
  missingRows?: MissingRow<Row>[];
}

export interface MissingRow<Row> {
  row: Row;
  /** The `dataDate` of the last download that had the row. */
  lastListedDate: CalendarDate;
  /** The day of the first download without it. */
  missingSinceDate: CalendarDate;
  /** True once downloads have lacked the row for 30 days. */
  isDelisted: boolean;
  /** True when the latest download has the row, but malformed. */
  isRejected?: boolean;
}

/** Ties a source id to the type of its rows. */
export interface SourceDefinition<Row> {
  id: SourceId;
  rowSchema: z.ZodType<Row>;
}
