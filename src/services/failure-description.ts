import { describeError } from '@/models/error-description';

import { RequestError } from './request-error';

const STORAGE_FAILURE_PATTERN = /disk is full|disk I\/O error|QuotaExceeded/i;

export const STORAGE_FULL_MESSAGE =
  'This phone has too little free storage. Free some and try again.';

/** The cause of a failed request or write, in words for the user. */
export function describeFailure(error: unknown): string {
  const message = describeError(error);
  const isStorageFailure =
    !(error instanceof RequestError) && STORAGE_FAILURE_PATTERN.test(message);
  return isStorageFailure ? STORAGE_FULL_MESSAGE : message;
}
