import type { EuRecord, EuStatus } from '@/models/eu/eu-record';
import { isOpinionStatus, wasEverAuthorised } from '@/models/eu/eu-status';
import type { UsRecord } from '@/models/us/us-record';

export interface RecordPair {
  us: UsRecord;
  eu: EuRecord;
}

export interface RegionalRecords {
  us: UsRecord[];
  eu: EuRecord[];
}

export function listUnpairedRecords(
  records: RegionalRecords,
  pairs: RecordPair[],
): RegionalRecords {
  const pairedKeys = new Set(pairs.flatMap(({ us, eu }) => [us.key, eu.key]));
  return {
    us: records.us.filter((record) => !pairedKeys.has(record.key)),
    eu: records.eu.filter((record) => !pairedKeys.has(record.key)),
  };
}

/** Among namesakes, the record with the lowest rank stands for the product today. */
export function getEuStatusRank(status: EuStatus): number {
  if (status === 'authorised') return 0;
  if (isOpinionStatus(status)) return 1;
  return wasEverAuthorised(status) ? 2 : 3;
}
