import { describeError } from '@/models/error-description';

export type StorageFailure = 'full' | 'corrupt' | 'locked';

// expo-sqlite passes on SQLite's messages, but not its result codes.
const FAILURE_PATTERNS: [StorageFailure, RegExp][] = [
  ['full', /disk is full|disk I\/O error|QuotaExceeded/i],
  ['corrupt', /disk image is malformed|malformed database schema|file is not a database/i],
  // In a browser, only one tab at a time can hold the database files.
  ['locked', /NoModificationAllowedError|createSyncAccessHandle|Invalid VFS state/],
];

/** Null when `error` is not a known failure of SQLite or the file system. */
export function getStorageFailure(error: unknown): StorageFailure | null {
  // Drizzle wraps the driver's error in one whose message holds the query and the user's text.
  if (error instanceof Error && error.cause) return getStorageFailure(error.cause);
  const message = describeError(error);
  return FAILURE_PATTERNS.find(([, pattern]) => pattern.test(message))?.[0] ?? null;
}
