import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { formatPartialDate, partialDateSchema } from './partial-date';

/** The registry's statuses for a trial. Its expanded-access records have others, and no phase. */
export const trialStatusSchema = z.enum([
  'NOT_YET_RECRUITING',
  'RECRUITING',
  'ENROLLING_BY_INVITATION',
  'ACTIVE_NOT_RECRUITING',
  'COMPLETED',
  'SUSPENDED',
  'TERMINATED',
  'WITHDRAWN',
  'UNKNOWN',
]);
export type TrialStatus = z.infer<typeof trialStatusSchema>;

export const TRIAL_STATUS_LABELS: Record<TrialStatus, string> = {
  NOT_YET_RECRUITING: 'Not yet recruiting',
  RECRUITING: 'Recruiting',
  ENROLLING_BY_INVITATION: 'Enrolling by invitation',
  ACTIVE_NOT_RECRUITING: 'Active, not recruiting',
  COMPLETED: 'Completed',
  SUSPENDED: 'Suspended',
  TERMINATED: 'Terminated',
  WITHDRAWN: 'Withdrawn',
  UNKNOWN: 'Unknown status',
};

const trialDateSchema = z.object({ date: partialDateSchema, isEstimated: z.boolean() });

export const trialSchema = z.object({
  type: z.literal('trial'),
  /** The registry's NCT number. */
  id: z.string(),
  title: z.string(),
  phase: z.enum(['2/3', '3', '4']),
  status: trialStatusSchema,
  conditions: z.array(z.string()),
  interventions: z.array(z.string()),
  sponsor: z.string().nullable(),
  start: trialDateSchema.nullable(),
  primaryCompletion: trialDateSchema.nullable(),
  lastUpdateDate: calendarDateSchema.nullable(),
});
export type Trial = z.infer<typeof trialSchema>;

export function formatTrialPhase(phase: Trial['phase']): string {
  return `Phase ${phase}`;
}

export function formatTrialDate({ date, isEstimated }: z.infer<typeof trialDateSchema>): string {
  return isEstimated ? `${formatPartialDate(date)} (estimated)` : formatPartialDate(date);
}
