import compact from 'lodash/compact';

import { formatDate, getYear } from '@/models/calendar-date';
import type { Delisting } from '@/models/delisting';
import type { StoredEuRecord } from '@/models/eu/eu-record';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { euFlagSchema } from '@/models/list-filters';
import type { ListedRecord, Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';
import type { StoredUsRecord } from '@/models/us/us-record';
import { isMarketingUnknown } from '@/models/us/us-status';

import type { RowDate } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { formatShortDate, joinDetails } from '../formatting';
import type { Tone } from '../tokens';
import {
  AUTHORISATION_TYPE_LABELS,
  EU_FLAG_LABELS,
  EU_STATUS_LABELS,
  EU_STATUS_TONES,
  US_STATUS_LABELS,
  US_STATUS_TONES,
} from './status-labels';

/** For a row that shows `getStatusTag`: the caption is omitted where that tag already says it. */
export function getRecordDate(listed: ListedRecord): RowDate {
  const date = listed.region === 'US' ? getUsDate(listed.record) : getEuDate(listed.record);
  const isNamedByTag = getStatusTag(listed).label.toLowerCase().includes(date.caption);
  return isNamedByTag ? { value: date.value } : date;
}

/** The estimated decision of an opinion, or the opinion that preceded a decision. */
export function describeRelatedDate(record: StoredEuRecord): string | null {
  const { estimatedDecisionDate, opinionDate } = record;
  if (estimatedDecisionDate) return `estimated ${formatDate(estimatedDecisionDate)}`;
  const rowDate = getEuDate(record).value;
  if (!opinionDate || opinionDate === rowDate) return null;
  return `opinion ${rowDate ? formatShortDate(opinionDate, rowDate) : formatDate(opinionDate)}`;
}

function getUsDate(record: StoredUsRecord): Required<RowDate> {
  if (record.isNewUse) return { value: record.statusDate, caption: 'new use' };
  if (record.isNewApplication) return { value: record.statusDate, caption: 'latest approval' };
  return {
    value: record.statusDate,
    caption: record.status === 'announced' ? 'announced' : 'approved',
  };
}

export function getEuDate(record: StoredEuRecord): Required<RowDate> {
  const { status, statusDate } = record;
  if (isOpinionStatus(status)) return { value: record.opinionDate, caption: 'opinion' };
  if (status === 'authorised' && !record.authorisationDate && record.firstSeenInRegisterDate) {
    return { value: record.firstSeenInRegisterDate, caption: 'first seen in Register' };
  }
  const isWithdrawal = status === 'applicationWithdrawn' || status === 'rollingReviewWithdrawn';
  return {
    value: statusDate,
    caption: isWithdrawal ? 'withdrawn' : EU_STATUS_LABELS[status].toLowerCase(),
  };
}

export function getStatusTag({ region, record }: ListedRecord): TagProps {
  if (region === 'EU') return getEuStatusTag(record);
  const tag = getUsStatusTag(record);
  return record.isNewUse && tag.tone === 'US' ? { ...tag, label: 'New use' } : tag;
}

function getDelistingTag({ isRejected }: Delisting): TagProps {
  return { label: isRejected ? 'Status unknown' : 'No longer listed', tone: 'neutral' };
}

function getEuStatusTag({ status, delisting }: StoredEuRecord): TagProps {
  return delisting
    ? getDelistingTag(delisting)
    : { label: EU_STATUS_LABELS[status], tone: EU_STATUS_TONES[status] };
}

function getUsStatusTag(record: StoredUsRecord): TagProps {
  if (record.delisting) return getDelistingTag(record.delisting);
  if (isMarketingUnknown(record)) return { label: 'Marketing status unknown', tone: 'neutral' };
  return { label: US_STATUS_LABELS[record.status], tone: US_STATUS_TONES[record.status] };
}

function getRegionalTag({ us, eu }: Medicine, region: Region): TagProps | null {
  return region === 'US' ? us && getUsStatusTag(us) : eu && getEuStatusTag(eu);
}

/** Neutral where the medicine has no record in `region`. */
export function getRegionalTone(medicine: Medicine, region: Region): Tone {
  return getRegionalTag(medicine, region)?.tone ?? 'neutral';
}

export function listUsTags(record: StoredUsRecord): TagProps[] {
  // A bare "Novel" would read as a new molecule, decades later too.
  const novelLabel = record.novelDate
    ? `Novel ${getYear(record.novelDate)}`
    : 'Novel when first approved';
  return compact<TagProps>([
    record.isNovel && { label: novelLabel, tone: 'US' },
    record.isAccelerated && {
      label: record.acceleratedDate
        ? `Accelerated ${getYear(record.acceleratedDate)}`
        : 'Accelerated use',
    },
    record.isBiosimilar && { label: 'Biosimilar' },
    record.interchangeability === 'all' && { label: 'Interchangeable', tone: 'US' },
  ]);
}

export function listEuTags(record: StoredEuRecord): TagProps[] {
  const { authorisationType } = record;
  return compact<TagProps>([
    record.isConfirmedInRegister === false && {
      label: 'Not confirmed in Union Register',
      tone: 'notice',
    },
    authorisationType &&
      authorisationType !== 'standard' && {
        label: AUTHORISATION_TYPE_LABELS[authorisationType],
        tone: 'EU',
      },
    ...euFlagSchema.options.map(
      (flag) => flag !== 'isConditional' && record[flag] && { label: EU_FLAG_LABELS[flag] },
    ),
  ]);
}

/** Such as "US · Approved"; the region alone where the medicine has no record. */
export function describeRegionalStatus(medicine: Medicine, region: Region): string {
  return joinDetails(region, getRegionalTag(medicine, region)?.label);
}

export function formatApplicationNumbers(
  applicationNumbers: string[],
  maxCount = Infinity,
): string {
  const shownNumbers = applicationNumbers
    .slice(0, maxCount)
    .map((number) => number.replace(/^[A-Z]+/, '$&\u00a0'));
  const hiddenCount = applicationNumbers.length - shownNumbers.length;
  return shownNumbers.join(', ') + (hiddenCount > 0 ? ` +${hiddenCount}` : '');
}
