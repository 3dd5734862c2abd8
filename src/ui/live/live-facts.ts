import { formatDate } from '@/models/calendar-date';
import { describeDecision, DEVICE_KIND_LABELS, type Device } from '@/models/live/device';
import type { LiveQuery } from '@/models/live/live-query';
import { getLiveNumber, type LiveRecord } from '@/models/live/live-record';
import { formatRecallClass, type Recall } from '@/models/live/recall';
import { getCopyDate, type RecordCopy } from '@/models/live/record-copy';
import { formatFieldTerm } from '@/models/live/search-term';
import {
  formatTrialDate,
  formatTrialPhase,
  TRIAL_STATUS_LABELS,
  type Trial,
  type TrialStatus,
} from '@/models/live/trial';

import type { TagProps } from '../components/tag';
import type { Tone } from '../tokens';

export interface SearchLink {
  label: string;
  query: LiveQuery;
}

/** Values by their on-screen names, in display order. */
type Facts = Record<string, string | SearchLink | null>;

const DECISION_TONES: Partial<Record<string, Tone>> = {
  APWD: 'neutral',
  WTDR: 'neutral',
  DENY: 'danger',
  NE: 'danger',
  RE: 'danger',
  SESR: 'notice',
};

const TRIAL_STATUS_TONES: Partial<Record<TrialStatus, Tone>> = {
  RECRUITING: 'brand',
  ENROLLING_BY_INVITATION: 'brand',
  SUSPENDED: 'notice',
  TERMINATED: 'danger',
  WITHDRAWN: 'danger',
};

export function listLiveTags(record: LiveRecord): TagProps[] {
  switch (record.type) {
    case 'device':
      return [
        {
          label: describeDecision(record.decisionCode),
          tone: DECISION_TONES[record.decisionCode] ?? 'US',
        },
      ];
    case 'recall':
      return [
        {
          label: formatRecallClass(record.recallClass),
          tone: record.recallClass === 'I' ? 'danger' : 'notice',
        },
      ];
    case 'trial':
      return [
        { label: formatTrialPhase(record.phase) },
        { label: TRIAL_STATUS_LABELS[record.status], tone: TRIAL_STATUS_TONES[record.status] },
      ];
  }
}

export function describeCopyDate(copy: RecordCopy): string {
  const date = getCopyDate(copy);
  return date ? `As of ${formatDate(date)}` : 'Undated copy';
}

export function getLiveFacts(record: LiveRecord): Facts {
  if (record.type === 'device') return getDeviceFacts(record);
  return record.type === 'recall' ? getRecallFacts(record) : getTrialFacts(record);
}

function getDeviceFacts(device: Device): Facts {
  const { kind: list, applicant, productCode } = device;
  return {
    [`${DEVICE_KIND_LABELS[device.kind]} number`]: device.id,
    Applicant: applicant && { label: applicant, query: { list, term: applicant } },
    Decision: describeDecision(device.decisionCode),
    'Decision date': formatDate(device.decisionDate),
    'Received by FDA': device.receivedDate && formatDate(device.receivedDate),
    'Product code': productCode && {
      label: productCode,
      query: { list, term: formatFieldTerm({ field: 'productCode', value: productCode }) },
    },
    'Device type': device.genericName,
    'Device class': device.deviceClass,
    Regulation: device.regulationNumber,
    'Review panel': device.reviewPanel,
    'Submission type': device.clearanceType,
    'Approval statement': device.approvalStatement,
  };
}

function getRecallFacts(recall: Recall): Facts {
  const { firm, eventId } = recall;
  return {
    'Reason for the recall': recall.reason,
    'Recalling firm': firm && { label: firm, query: { list: 'recalls', term: firm } },
    'Recall number': getLiveNumber(recall) ?? 'Not stated',
    'Recall event': eventId && {
      label: `All products of event ${eventId}`,
      query: { list: 'recalls', term: formatFieldTerm({ field: 'eventId', value: eventId }) },
    },
    'Begun by the firm': recall.initiationDate && formatDate(recall.initiationDate),
    'Reported by FDA': formatDate(recall.reportDate),
    Quantity: recall.quantity,
    Distribution: recall.distribution,
  };
}

function getTrialFacts(trial: Trial): Facts {
  return {
    'Registry ID': trial.id,
    Conditions: trial.conditions.join('\n'),
    Interventions: trial.interventions.join('\n'),
    Sponsor: trial.sponsor,
    Start: trial.start && formatTrialDate(trial.start),
    'Primary completion': trial.primaryCompletion && formatTrialDate(trial.primaryCompletion),
    'Last updated in the registry': trial.lastUpdateDate && formatDate(trial.lastUpdateDate),
  };
}
