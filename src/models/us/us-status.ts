import type { UsStatus } from './us-record';

/** Approved today, whether or not an FDA dataset lists the approval yet. */
export const US_APPROVED_STATUSES: UsStatus[] = ['approved', 'announced'];

/** An FDA dataset lists the approval, though the product may have ended since. */
export const US_DATASET_STATUSES: UsStatus[] = ['approved', 'discontinued', 'revoked'];
