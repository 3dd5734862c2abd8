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
  ['SESE', 'Substantially equivalent'],
  ['SESD', 'Substantially equivalent, with a drug'],
  ['SESK', 'Substantially equivalent kit'],
  ['SEKD', 'Substantially equivalent kit, with drugs'],
  ['SESP', 'Substantially equivalent, with postmarket surveillance'],
  ['SESU', 'Substantially equivalent, with limitations'],
  ['SESR', 'Potential recall'],
  ['SN', 'Substantially equivalent for some indications'],
  ['ST', 'Substantially equivalent, subject to tracking'],
]);

export function describeDecision(decisionCode: string): string {
  return DECISION_DESCRIPTIONS.get(decisionCode) ?? `FDA decision code ${decisionCode}`;
}
