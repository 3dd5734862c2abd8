import type { StoredUsRecord, UsStatus } from './us-record';

/** Approved today, whether or not an FDA dataset lists the approval yet. */
export const US_APPROVED_STATUSES: UsStatus[] = ['approved', 'announced'];

/** An FDA dataset lists the approval, though the product may have ended since. */
export const US_DATASET_STATUSES: UsStatus[] = ['approved', 'discontinued', 'revoked'];

/** The compilation lists every novel approval since 1985, and follows no withdrawal. */
export function isMarketingUnknown(record: StoredUsRecord): boolean {
  return (
    record.status === 'approved' &&
    record.applicationNumbers.length > 0 &&
    !record.hasMarketingStatus
  );
}
