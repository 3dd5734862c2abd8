import type { AuthorisationType } from '@/models/eu/authorisation-type';
import type { EuStatus } from '@/models/eu/eu-record';
import type { EuFlag, UsFlag } from '@/models/list-filters';
import type { UsStatus } from '@/models/us/us-record';

import type { Tone } from '../tokens';

export const EU_STATUS_LABELS: Record<EuStatus, string> = {
  authorised: 'Authorised',
  positiveOpinion: 'Positive opinion',
  negativeOpinion: 'Negative opinion',
  opinion: 'Opinion, outcome not stated',
  reexamination: 'Under re-examination',
  refused: 'Refused',
  applicationWithdrawn: 'Application withdrawn',
  rollingReviewWithdrawn: 'Withdrawn from rolling review',
  withdrawn: 'Withdrawn',
  suspended: 'Suspended',
  expired: 'Expired',
  lapsed: 'Lapsed',
  revoked: 'Revoked',
};

export const US_STATUS_LABELS: Record<UsStatus, string> = {
  approved: 'Approved',
  announced: 'Announced',
  pending: 'Pending',
  completeResponse: 'Complete response',
  applicationWithdrawn: 'Application withdrawn',
  discontinued: 'Discontinued',
  revoked: 'Licence revoked',
};

/** A region's colour means "may be marketed there", so no other status takes it. */
export const EU_STATUS_TONES: Record<EuStatus, Tone> = {
  authorised: 'EU',
  positiveOpinion: 'brand',
  negativeOpinion: 'danger',
  opinion: 'notice',
  reexamination: 'notice',
  refused: 'danger',
  applicationWithdrawn: 'neutral',
  rollingReviewWithdrawn: 'neutral',
  withdrawn: 'neutral',
  suspended: 'danger',
  expired: 'neutral',
  lapsed: 'neutral',
  revoked: 'danger',
};

export const US_STATUS_TONES: Record<UsStatus, Tone> = {
  approved: 'US',
  announced: 'brand',
  pending: 'notice',
  completeResponse: 'danger',
  applicationWithdrawn: 'neutral',
  discontinued: 'neutral',
  revoked: 'danger',
};

export const AUTHORISATION_TYPE_LABELS: Record<AuthorisationType, string> = {
  standard: 'Standard',
  conditional: 'Conditional',
  exceptional: 'Exceptional circumstances',
};

export const US_FLAG_LABELS: Record<UsFlag, string> = {
  isAccelerated: 'Accelerated',
  isBiosimilar: 'Biosimilar',
};

export const EU_FLAG_LABELS: Record<EuFlag, string> = {
  isOrphan: 'Orphan',
  isPrime: 'PRIME',
  isAtmp: 'ATMP',
  isConditional: 'Conditional',
  isBiosimilar: 'Biosimilar',
  isGeneric: 'Generic',
  isDrugDevice: 'Drug+Device',
};
