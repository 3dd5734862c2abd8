import type { EuStatus } from './eu-record';

/** The Commission's decision is still to come. */
export const OPINION_STATUSES: EuStatus[] = [
  'positiveOpinion',
  'negativeOpinion',
  'opinion',
  'reexamination',
];

const ONCE_AUTHORISED_STATUSES: EuStatus[] = [
  'authorised',
  'suspended',
  'withdrawn',
  'expired',
  'lapsed',
  'revoked',
];

export function isOpinionStatus(status: EuStatus): boolean {
  return OPINION_STATUSES.includes(status);
}

export function wasEverAuthorised(status: EuStatus): boolean {
  return ONCE_AUTHORISED_STATUSES.includes(status);
}
