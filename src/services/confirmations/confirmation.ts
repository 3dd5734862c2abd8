import type { CalendarDate } from '@/models/calendar-date';
import type { ReleaseMetadata } from '@/models/release';
import type { Database } from '@/storage/database';

/** A provider check that each refresh runs on top of the installed release. */
export interface Confirmation {
  sourceId: 'drugs-fda' | 'union-register';
  /** Resolves to JSON, which replaces `storedPayload`. */
  fetchPayload(
    metadata: ReleaseMetadata,
    today: CalendarDate,
    storedPayload: unknown,
    queryRelease: <Result>(operation: (database: Database) => Promise<Result>) => Promise<Result>,
  ): Promise<unknown>;
  /**
   * Validates `payload` and writes to any release table. The caller undoes those writes before each
   * update and then calls this again, so it must ignore what the release knows better.
   */
  applyPayload(database: Database, payload: unknown): Promise<void>;
}
