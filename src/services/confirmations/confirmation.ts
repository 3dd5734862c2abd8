import type { CalendarDate } from '@/models/calendar-date';
import type { ReleaseMetadata } from '@/models/release';
import type { Database } from '@/storage/database';

/** A provider check that each refresh runs on top of the installed release. */
export interface Confirmation {
  sourceId: 'drugs-fda' | 'union-register';
  /** Resolves to JSON, which the refresh caches and re-applies to any older release. */
  fetchPayload(metadata: ReleaseMetadata, today: CalendarDate): Promise<unknown>;
  /** Validates `payload` and updates the records. Idempotent; the caller holds the transaction. */
  applyPayload(database: Database, payload: unknown): Promise<void>;
}
