import { ACTION_DATE_KEY_PREFIX } from './record-key';
import type { UsRecord } from './us-record';

/**
 * In order of authority: an application in a dataset, a medicine that FDA has named without its
 * application, and a company's report of an action date.
 */
export const RECORD_ORIGINS = ['application', 'announcement', 'actionDate'] as const;

export function getRecordOrigin(record: UsRecord): (typeof RECORD_ORIGINS)[number] {
  if (record.applicationNumbers.length > 0) return 'application';
  return record.key.startsWith(ACTION_DATE_KEY_PREFIX) ? 'actionDate' : 'announcement';
}
