import mapValues from 'lodash/mapValues';

import type { AuthorisationType } from '@/models/eu/authorisation-type';
import { euStatusSchema } from '@/models/eu/eu-record';
import { EVENT_KINDS } from '@/models/events/event-kinds';
import type { EuFlag, UsFlag } from '@/models/list-filters';
import type { UsStatus } from '@/models/us/us-record';

import type { Tone } from '../tokens';

export const EU_STATUS_LABELS = mapValues(
  euStatusSchema.enum,
  (status) => EVENT_KINDS[status].title,
);

export const US_STATUS_LABELS: Record<UsStatus, string> = {
  approved: 'Approved',
  announced: 'Announced',
  pending: 'Pending',
  completeResponse: 'Complete response',
  applicationWithdrawn: 'Application withdrawn',
  outcomeUnknown: 'Outcome unknown',
  discontinued: 'Discontinued',
  revoked: 'Licence revoked',
};

export const EU_STATUS_TONES = mapValues(euStatusSchema.enum, (status): Tone => {
  const { tone } = EVENT_KINDS[status];
  return tone === 'region' ? 'EU' : tone;
});

export const US_STATUS_TONES: Record<UsStatus, Tone> = {
  approved: 'US',
  announced: 'brand',
  pending: 'notice',
  completeResponse: 'danger',
  applicationWithdrawn: 'neutral',
  outcomeUnknown: 'neutral',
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
