import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';

/** An original PMA approval, a 510(k) clearance or a De Novo grant. */
export const deviceSchema = z.object({
  type: z.literal('device'),
  /** The submission number, such as P250008, K251234 or DEN250057. */
  id: z.string(),
  kind: z.enum(['pma', '510k', 'deNovo']),
  name: z.string(),
  applicant: z.string().nullable(),
  productCode: z.string().nullable(),
  decisionCode: z.string(),
  decisionDate: calendarDateSchema,
  receivedDate: calendarDateSchema.nullable(),
  genericName: z.string().nullable(),
  reviewPanel: z.string().nullable(),
  /** The regulatory class of the device type, which is unrelated to a recall's class. */
  deviceClass: z.enum(['I', 'II', 'III']).nullable(),
  regulationNumber: z.string().nullable(),
  /** Traditional, Special, Abbreviated or Direct; null for a PMA. */
  clearanceType: z.string().nullable(),
  /** The approval order's text. openFDA has none for a 510(k) or a De Novo. */
  approvalStatement: z.string().nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const DEVICE_KIND_LABELS: Record<Device['kind'], string> = {
  pma: 'PMA',
  '510k': '510(k)',
  deNovo: 'De Novo',
};

// openFDA's own `decision_description` reads "Unknown" for most of these codes.
const DECISION_DESCRIPTIONS = new Map([
  ['APPR', 'Approved'],
  ['APCB', 'Approved'],
  ['APWD', 'Approved, later withdrawn'],
  ['APRL', 'Approved, later reclassified'],
  ['APCV', 'Approved, later converted'],
  ['DENY', 'Denied'],
  ['WTDR', 'Withdrawn'],
  ['DENG', 'De Novo granted'],
  ['SESR', 'Potential recall'],
  ['SE', 'Substantially equivalent'],
  ['SD', 'Substantially equivalent, with a drug'],
  ['SK', 'Substantially equivalent kit'],
  ['KD', 'Substantially equivalent kit, with drugs'],
  ['SP', 'Substantially equivalent, with postmarket surveillance'],
  ['SU', 'Substantially equivalent, with limitations'],
  ['SN', 'Substantially equivalent for some indications'],
  ['ST', 'Substantially equivalent, subject to tracking'],
  ['PT', 'Substantially equivalent, with tracking and surveillance'],
  ['SA', 'Substantially equivalent, awaiting device approval'],
  ['SW', 'Substantially equivalent, awaiting drug approval'],
  ['SF', 'Substantially equivalent, awaiting future policies'],
  ['SI', 'Substantially equivalent, to market after inspection'],
  ['PR', 'Substantially equivalent, rescission proposed'],
  ['RN', 'Substantially equivalent, earlier refusal rescinded'],
  ['NE', 'Not substantially equivalent'],
  ['RE', 'Substantial equivalence rescinded'],
]);

export function describeDecision(decisionCode: string): string {
  // FDA writes a two-letter 510(k) code with or without the prefix SE.
  const description =
    DECISION_DESCRIPTIONS.get(decisionCode) ??
    DECISION_DESCRIPTIONS.get(decisionCode.replace(/^SE/, ''));
  return description ? `${description} (${decisionCode})` : `FDA decision code ${decisionCode}`;
}
