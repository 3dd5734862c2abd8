import { z } from 'zod';

import type { RecallClass } from './recall';
import type { TrialStatus } from './trial';

export const liveListSchema = z.enum(['pma', '510k', 'deNovo', 'recalls', 'trials']);
export type LiveList = z.infer<typeof liveListSchema>;

export interface LiveQuery {
  list: LiveList;
  term: string;
  /** Applies to trials only. */
  status?: TrialStatus | null;
  /** Applies to recalls only. */
  recallClass?: RecallClass | null;
}

export function getProviderName(list: LiveList): string {
  return list === 'trials' ? 'ClinicalTrials.gov' : 'openFDA';
}

export function isUnfiltered({ term, status, recallClass }: LiveQuery): boolean {
  return term === '' && !status && !recallClass;
}
