import { formatDate } from '@/models/calendar-date';
import { describeDecision, DEVICE_KIND_LABELS, type Device } from '@/models/live/device';
import type { LiveRecord } from '@/models/live/live-record';
import type { Recall } from '@/models/live/recall';
import { formatTrialDate, type Trial } from '@/models/live/trial';

/** Values by their on-screen names, in display order. */
type Facts = Record<string, string | null>;

export function getLiveFacts(record: LiveRecord): Facts {
  if (record.type === 'device') return getDeviceFacts(record);
  return record.type === 'recall' ? getRecallFacts(record) : getTrialFacts(record);
}

function getDeviceFacts(device: Device): Facts {
  return {
    [`${DEVICE_KIND_LABELS[device.kind]} number`]: device.id,
    Applicant: device.applicant,
    Decision: describeDecision(device.decisionCode),
    'Decision date': formatDate(device.decisionDate),
    'Received by FDA': device.receivedDate && formatDate(device.receivedDate),
    'Product code': device.productCode,
    'Device type': device.genericName,
    'Device class': device.deviceClass,
    Regulation: device.regulationNumber,
    'Review panel': device.reviewPanel,
    'Submission type': device.clearanceType,
    'Approval statement': device.approvalStatement,
  };
}

function getRecallFacts(recall: Recall): Facts {
  return {
    'Reason for the recall': recall.reason,
    'Recalling firm': recall.firm,
    'Recall number': recall.id,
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
