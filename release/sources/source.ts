import type { CalendarDate } from '@/models/calendar-date';

import type { Snapshot, SourceDefinition } from './snapshot';
import type { SnapshotSet } from './snapshot-set';

interface FetchOptions {
  actionDatesFile: string;
  /** Maximum number of EU label PDFs to download in one run. */
  labelBudget: number;
  /** Maximum number of Union Register product pages to download in one run. */
  registerPageBudget: number;
}

export interface FetchContext extends FetchOptions {
  today: CalendarDate;
  /** The last good copy of every source, updated as each fetch succeeds. */
  snapshots: SnapshotSet;
  /** Follows the app's request policy, and rejects with its `RequestError`. */
  downloadBytes(url: string): Promise<Uint8Array>;
  sleep(milliseconds: number): Promise<void>;
  reportProgress(message: string): void;
  /** Stores a partial result, so that an interrupted long fetch resumes from it. */
  saveCheckpoint<Row>(source: Source<Row>, snapshot: Snapshot<Row>): Promise<void>;
}

export interface Source<Row> extends SourceDefinition<Row> {
  /** A cumulative source is refused when it loses a tenth of its rows, or its date goes back. */
  isCumulative: boolean;
  /** Rejects on an unknown layout or an error page, which keeps the last good copy. */
  fetchSnapshot(context: FetchContext): Promise<Snapshot<Row>>;
}
