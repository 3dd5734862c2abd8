import type { StoredEuRecord } from './eu/eu-record';
import type { ListedRecord } from './medicine';
import type { StoredUsRecord } from './us/us-record';

export type ChangeMark = 'New' | 'Changed';

/** The fingerprint of each record of one region, by medicine id. */
export type Fingerprints = Record<string, string>;

/** Covers the regulatory state only, so a corrected spelling marks nothing. */
export function getFingerprint(record: StoredEuRecord | StoredUsRecord): string {
  const authorisationType = 'authorisationType' in record ? record.authorisationType : null;
  return [record.status, record.statusDate, authorisationType].filter(Boolean).join(' ');
}

/** `viewedFingerprints` is null until it has loaded, and when nothing has changed. */
export function getChangeMark(
  { medicineId, record }: ListedRecord,
  viewedFingerprints: Fingerprints | null,
): ChangeMark | null {
  if (viewedFingerprints === null) return null;
  const viewedFingerprint = viewedFingerprints[medicineId];
  if (viewedFingerprint === undefined) return 'New';
  return viewedFingerprint === getFingerprint(record) ? null : 'Changed';
}
