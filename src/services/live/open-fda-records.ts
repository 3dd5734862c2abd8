import { z } from 'zod';

import type { Device } from '@/models/live/device';
import { buildUnnumberedRecallId, type Recall } from '@/models/live/recall';

import {
  optionalDateSchema,
  optionalTextSchema,
  requiredDateSchema,
  requiredTextSchema,
} from './wire-format';

const DEVICE_CLASSES = new Map<string | null, Device['deviceClass']>([
  ['1', 'I'],
  ['2', 'II'],
  ['3', 'III'],
]);

const RECALL_CLASSES = new Map<string | null, Recall['recallClass']>([
  ['Class I', 'I'],
  ['Class II', 'II'],
  ['Class III', 'III'],
]);

/** The prefix B marks a submission to the biologics centre; N, a PMA that began as a drug. */
export function getDeviceKind(submissionNumber: string): Device['kind'] {
  if (submissionNumber.startsWith('DEN')) return 'deNovo';
  return /^B?K/.test(submissionNumber) ? '510k' : 'pma';
}

const decisionSchema = z.object({
  applicant: optionalTextSchema,
  product_code: optionalTextSchema,
  decision_code: requiredTextSchema,
  decision_date: requiredDateSchema,
  date_received: optionalDateSchema,
  advisory_committee_description: optionalTextSchema,
  openfda: z
    .object({
      device_name: optionalTextSchema,
      device_class: optionalTextSchema,
      regulation_number: optionalTextSchema,
    })
    .catch({ device_name: null, device_class: null, regulation_number: null }),
});

function createDevice(id: string, name: string, decision: z.infer<typeof decisionSchema>): Device {
  return {
    type: 'device',
    id,
    kind: getDeviceKind(id),
    name,
    applicant: decision.applicant,
    productCode: decision.product_code,
    decisionCode: decision.decision_code,
    decisionDate: decision.decision_date,
    receivedDate: decision.date_received,
    genericName: decision.openfda.device_name,
    reviewPanel: decision.advisory_committee_description,
    deviceClass: DEVICE_CLASSES.get(decision.openfda.device_class) ?? null,
    regulationNumber: decision.openfda.regulation_number,
    clearanceType: null,
    approvalStatement: null,
  };
}

/** A record of `device/510k`, which also holds the De Novo grants. */
export const clearanceWireSchema = decisionSchema
  .extend({
    k_number: requiredTextSchema,
    device_name: requiredTextSchema,
    clearance_type: optionalTextSchema,
  })
  .transform((record): Device => ({
    ...createDevice(record.k_number, record.device_name, record),
    clearanceType: record.clearance_type,
  }));

/** A record of `device/pma`; null for a supplement. */
export const pmaWireSchema = decisionSchema
  .extend({
    pma_number: requiredTextSchema,
    supplement_number: z.string(),
    trade_name: requiredTextSchema,
    generic_name: optionalTextSchema,
    ao_statement: optionalTextSchema,
  })
  .transform((record): Device | null => {
    if (record.supplement_number !== '') return null;
    return {
      ...createDevice(record.pma_number, record.trade_name, record),
      genericName: record.generic_name,
      approvalStatement: record.ao_statement,
    };
  });

/** A record of `device/enforcement`, the only endpoint that states a recall's class. */
export const recallWireSchema = z
  .object({
    recall_number: optionalTextSchema,
    event_id: optionalTextSchema,
    product_description: requiredTextSchema,
    code_info: optionalTextSchema,
    recalling_firm: optionalTextSchema,
    classification: optionalTextSchema,
    reason_for_recall: optionalTextSchema,
    report_date: requiredDateSchema,
    recall_initiation_date: optionalDateSchema,
    product_quantity: optionalTextSchema,
    distribution_pattern: optionalTextSchema,
  })
  .transform((record): Recall => ({
    type: 'recall',
    id:
      record.recall_number ??
      buildUnnumberedRecallId(
        record.event_id,
        [record.product_description, record.code_info].join(),
      ),
    eventId: record.event_id,
    deviceName: record.product_description,
    firm: record.recalling_firm,
    recallClass: RECALL_CLASSES.get(record.classification) ?? null,
    reason: record.reason_for_recall,
    reportDate: record.report_date,
    initiationDate: record.recall_initiation_date,
    quantity: record.product_quantity,
    distribution: record.distribution_pattern,
  }));
