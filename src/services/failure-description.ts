import { getStorageFailure, type StorageFailure } from '@/storage/storage-failure';

import { UserFacingError } from './user-facing-error';

export const STORAGE_FULL_MESSAGE =
  'This phone has too little free storage. Free some and try again.';

const STORAGE_MESSAGES: Record<StorageFailure, string> = {
  full: STORAGE_FULL_MESSAGE,
  corrupt: 'Some data stored on this phone is damaged. Close Twindocket, reopen it and try again.',
  locked: 'Twindocket is open in another tab. Close that tab, then reload this one.',
};

const UNEXPECTED_FAILURE_MESSAGE =
  'Twindocket met data that it cannot handle. Try again, and update the app if it keeps happening.';

/** The cause of a failure and what to do, in words for the user. Never a technical message. */
export function describeFailure(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const storageFailure = getStorageFailure(error);
  return storageFailure ? STORAGE_MESSAGES[storageFailure] : UNEXPECTED_FAILURE_MESSAGE;
}
