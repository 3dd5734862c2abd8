import compact from 'lodash/compact';

import type { EuRecord } from '@/models/eu/eu-record';
import { isOpinionStatus } from '@/models/eu/eu-status';
import { euFlagSchema } from '@/models/list-filters';
import type { ListedRecord, Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';
import type { UsRecord } from '@/models/us/us-record';

import type { RowDate } from '../components/list-row';
import type { TagProps } from '../components/tag';
import { joinDetails } from '../formatting';
import {
  AUTHORISATION_TYPE_LABELS,
  EU_FLAG_LABELS,
  EU_STATUS_LABELS,
  US_STATUS_LABELS,
} from './status-labels';

export function getRecordDate(listed: ListedRecord): RowDate {
  return listed.region === 'US' ? getUsDate(listed.record) : getEuDate(listed.record);
}

function getUsDate(record: UsRecord): RowDate {
  if (record.isNewUse) return { value: record.statusDate, caption: 'new use announced' };
  return {
    value: record.statusDate,
    caption: record.status === 'announced' ? 'announced' : 'approved',
  };
}

export function getEuDate(record: EuRecord): RowDate {
  const { status, statusDate, estimatedDecisionDate } = record;
  if (estimatedDecisionDate) return { value: estimatedDecisionDate, caption: 'estimated decision' };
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

/** Null for a plain approval or authorisation, which the date's caption already states. */
export function getStatusTag({ region, record }: ListedRecord): TagProps | null {
  if (region === 'US') {
    if (record.isNewUse) return { label: 'New use', tone: 'US' };
    if (record.status === 'approved') return null;
    return {
      label: US_STATUS_LABELS[record.status],
      tone: record.status === 'announced' ? 'US' : 'notice',
    };
  }
  if (record.status === 'authorised' && record.authorisationDate) return null;
  const isFavourable = record.status === 'positiveOpinion' || record.status === 'authorised';
  return { label: EU_STATUS_LABELS[record.status], tone: isFavourable ? 'EU' : 'notice' };
}

export function listUsTags(record: UsRecord): TagProps[] {
  // Beside the date of a new use, a bare "Novel" would read as a new molecule.
  const novelLabel = record.isNewUse ? 'Novel when first approved' : 'Novel';
  return compact<TagProps>([
    record.isNovel && { label: novelLabel, tone: 'US' },
    record.isBiosimilar && { label: 'Biosimilar' },
  ]);
}

export function listEuTags(record: EuRecord): TagProps[] {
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
    ...euFlagSchema.options.map((flag) => record[flag] && { label: EU_FLAG_LABELS[flag] }),
    record.isBiosimilar && { label: 'Biosimilar' },
  ]);
}

/** Such as "US · Approved"; the region alone where the medicine has no record. */
export function describeRegionalStatus({ us, eu }: Medicine, region: Region): string {
  return joinDetails(
    region,
    region === 'US' ? us && US_STATUS_LABELS[us.status] : eu && EU_STATUS_LABELS[eu.status],
  );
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
