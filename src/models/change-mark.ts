import type { StoredEuRecord } from './eu/eu-record';
import { isOpinionStatus } from './eu/eu-status';
import type { ListedRecord } from './medicine';
import { listRecordKeys, type StoredUsRecord } from './us/us-record';

export type ChangeMark = 'New' | 'Changed';

/** The fingerprint of each record of one region, by medicine id. */
export type Fingerprints = Record<string, string>;

const FINGERPRINT_DATE = /\d{4}-\d\d-\d\d/;

/** Covers the regulatory state only, so a corrected spelling marks nothing. */
export function getFingerprint(record: StoredEuRecord | StoredUsRecord): string {
  const authorisationType = 'authorisationType' in record ? record.authorisationType : null;
  return [record.status, record.statusDate, authorisationType, record.delisting && 'delisted']
    .filter(Boolean)
    .join(' ');
}

/** `viewedFingerprints` is null until it has loaded, and when nothing has changed. */
export function getChangeMark(
  listed: ListedRecord,
  viewedFingerprints: Fingerprints | null,
): ChangeMark | null {
  if (viewedFingerprints === null) return null;
  // Before a merge, the medicine's id was one of the record's keys.
  const keys = listed.region === 'US' ? listRecordKeys(listed.record) : [listed.record.key];
  const viewedFingerprint = [listed.medicineId, ...keys]
    .map((id) => viewedFingerprints[id])
    .find(Boolean);
  if (viewedFingerprint === undefined) return 'New';
  return hasChanged(listed, viewedFingerprint) ? 'Changed' : null;
}

/** Under one status, only a later US decision or EU opinion is a change. Any other date is a correction. */
function hasChanged({ region, record }: ListedRecord, viewedFingerprint: string): boolean {
  const viewedDate = FINGERPRINT_DATE.exec(viewedFingerprint)?.[0] ?? null;
  if (viewedFingerprint !== getFingerprint({ ...record, statusDate: viewedDate })) return true;
  const canRecur = region === 'US' || isOpinionStatus(record.status);
  return canRecur && (record.statusDate ?? '') > (viewedDate ?? '');
}
