import { z } from 'zod';

import type { CalendarDate } from '../calendar-date';
import { foldText } from '../text-folding';
import { deviceSchema, type Device } from './device';
import type { LiveList } from './live-query';
import { parseUnnumberedRecallId, recallSchema } from './recall';
import { spellGreekLetters } from './search-words';
import { trialSchema } from './trial';

const FDA_DATABASES_URL = 'https://www.accessdata.fda.gov/scripts';
const ENFORCEMENT_REPORTS_URL = `${FDA_DATABASES_URL}/ires/index.cfm`;
const DEVICE_URL_PREFIXES: Record<Device['kind'], string> = {
  pma: `${FDA_DATABASES_URL}/cdrh/cfdocs/cfpma/pma.cfm?id=`,
  '510k': `${FDA_DATABASES_URL}/cdrh/cfdocs/cfpmn/pmn.cfm?ID=`,
  deNovo: `${FDA_DATABASES_URL}/cdrh/cfdocs/cfpmn/denovo.cfm?ID=`,
};
const TRIAL_URL_PREFIX = 'https://clinicaltrials.gov/study/';

export const liveRecordSchema = z.discriminatedUnion('type', [
  deviceSchema,
  recallSchema,
  trialSchema,
]);
export type LiveRecord = z.infer<typeof liveRecordSchema>;

export function getLiveList(record: LiveRecord): LiveList {
  if (record.type === 'device') return record.kind;
  return record.type === 'recall' ? 'recalls' : 'trials';
}

export function getLiveTitle(record: LiveRecord): string {
  if (record.type === 'device') return record.name;
  return record.type === 'recall' ? record.deviceName : record.title;
}

/** The provider's number for the record. Null for a recall that FDA has not numbered. */
export function getLiveNumber(record: LiveRecord): string | null {
  return record.type === 'recall' && parseUnnumberedRecallId(record.id) ? null : record.id;
}

/** The date by which the provider orders the record's list. */
export function getLiveSortDate(record: LiveRecord): CalendarDate | null {
  if (record.type === 'device') return record.decisionDate;
  return record.type === 'recall' ? record.reportDate : record.lastUpdateDate;
}

/** Whether both are products of one recall event that differ in nothing that a row states. */
export function haveSameRecallDetails(
  record: LiveRecord,
  otherRecord: LiveRecord | undefined,
): boolean {
  if (record.type !== 'recall' || otherRecord?.type !== 'recall' || !record.eventId) return false;
  const fields = ['eventId', 'recallClass', 'reportDate', 'firm', 'reason'] as const;
  return fields.every((field) => record[field] === otherRecord[field]);
}

/** The folded text that an offline search matches. */
export function getLiveSearchText(record: LiveRecord): string {
  const fields = [getLiveNumber(record), getLiveTitle(record), ...listSearchedDetails(record)];
  return foldText(spellGreekLetters(fields.join(' ')));
}

function listSearchedDetails(record: LiveRecord): (string | null)[] {
  if (record.type === 'device') return [record.applicant, record.genericName, record.productCode];
  if (record.type === 'recall') return [record.firm, record.reason];
  return [record.sponsor, ...record.conditions, ...record.interventions];
}

/** The provider's own page for the record. */
export function getLiveSourceUrl(record: LiveRecord): string {
  const encodedId = encodeURIComponent(record.id);
  if (record.type === 'device') return DEVICE_URL_PREFIXES[record.kind] + encodedId;
  if (record.type === 'trial') return TRIAL_URL_PREFIX + encodedId;
  return record.eventId
    ? `${ENFORCEMENT_REPORTS_URL}?Event=${encodeURIComponent(record.eventId)}`
    : ENFORCEMENT_REPORTS_URL;
}
