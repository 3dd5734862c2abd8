import { describeError } from '@/models/error-description';
import { getStorageFailure, type StorageFailure } from '@/storage/storage-failure';

import { UserFacingError } from './user-facing-error';

export const STORAGE_FULL_MESSAGE =
  'This phone has too little free storage. Free some and try again.';

const STORAGE_MESSAGES: Record<StorageFailure, string> = {
  full: STORAGE_FULL_MESSAGE,
  corrupt: 'Some data stored on this phone is damaged. Close Twindocket, reopen it and try again.',
  locked: 'Twindocket is open in another tab. Close that tab, then reload this one.',
};

/** The cause of a failure and what to do, in words for the user. */
export function describeFailure(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const storageFailure = getStorageFailure(error);
  return storageFailure ? STORAGE_MESSAGES[storageFailure] : describeError(error);
}
