import type { CalendarDate } from '@/models/calendar-date';
import type { SourceId } from '@/models/data-source';

import type { Snapshot, SourceDefinition } from './snapshot';
import type { SnapshotSet } from './snapshot-set';

/** One source's raw documents, addressed by their SHA-256. */
export interface DocumentStore {
  saveDocument(bytes: Uint8Array): Promise<string>;
  loadDocument(hash: string): Promise<Uint8Array>;
}

/** What a command supplies to every source. */
export interface FetchEnvironment {
  today: CalendarDate;
  /** Absent unless the publisher names one. */
  actionDatesFile?: string;
  /** The publisher's e-mail address or URL. */
  contact?: string;
  /** Maximum number of EU label PDFs to download in one run. */
  labelBudget: number;
  /** Maximum number of Union Register product pages to download in one run. */
  registerPageBudget: number;
  /** Rejects with a `RequestError`. */
  downloadBytes(url: string, options?: { maxByteCount?: number }): Promise<Uint8Array>;
  reportProgress(message: string): void;
}

export interface FetchContext extends FetchEnvironment {
  /** The last good copy of every source, updated as each fetch succeeds. */
  snapshots: SnapshotSet;
  documents: DocumentStore;
  /** Stores a partial result, so that an interrupted long fetch resumes from it. */
  saveCheckpoint<Row>(source: Source<Row>, snapshot: Snapshot<Row>): Promise<void>;
}

/** For a source that collects one document for each row, over many runs. */
interface RowDocuments<Row> {
  /** The archive deletes every document that no row lists. */
  listHashes(row: Row): string[];
  /** Called once for each row after `readerVersion` changes. */
  rereadRow(row: Row, documents: DocumentStore): Promise<Row>;
}

/** How the archive keeps the last good value of a row that a download rejects or omits. */
export interface RowRetention<Row> {
  /** The row's name in the report. */
  describeRow(row: Row): string;
  /** Strictest first. The later keys recognise a row that the provider has edited. */
  listKeys(row: Row): string[];
  /** Recognises an edit that no key survives. Only rows that no key has matched are compared. */
  isCorrection?(row: Row, lastGoodRow: Row): boolean;
  /** The names and numbers by which the reader's rejection of the row would name it. */
  listIdentifiers?(row: Row): string[];
  /** Restores from `lastGoodRow` the values that a provider never removes on purpose. */
  fillGaps?(row: Row, lastGoodRow: Row): Row;
  /** Whether a row that stays missing is still built, because it holds a record's history. */
  keepsDelistedRows: boolean;
}

export interface Source<Row> extends SourceDefinition<Row> {
  /** A cumulative source is refused when it loses a tenth of its rows, or its date goes back. */
  isCumulative: boolean;
  /** The sources whose snapshots `fetchSnapshot` reads. The others are fetched concurrently. */
  dependsOn?: SourceId[];
  /**
   * Defaults to 1. Increment it when the reader's result changes, and the next run re-reads the
   * archived documents. `rowSchema` must still accept stored rows, so give a new field a default.
   */
  readerVersion?: number;
  /** Without it, the archive records the downloads of `fetchSnapshot`, and replays them to re-read. */
  rowDocuments?: RowDocuments<Row>;
  /** How many distinct fetches stay recorded. Defaults to 1; a feed needs more. */
  maxRecordingCount?: number;
  retention?: RowRetention<Row>;
  /** A download is refused when one of these fields is empty in most of its rows. */
  usuallyFilledFields?: string[];
  /** The row's dates that cannot lie in the future. */
  listPastDates?(row: Row): (CalendarDate | null)[];
  /** Why this run does not fetch the source and how to turn it on, or null to fetch it. */
  getSkipReason?(environment: FetchEnvironment): string | null;
  /** Rejects on an unknown layout or an error page, which keeps the last good copy. */
  fetchSnapshot(context: FetchContext): Promise<Snapshot<Row>>;
}
