import { getUtcDate } from '@/models/calendar-date';
import { isMalformedValueError } from '@/models/published-value';
import type { ReleaseMetadata } from '@/models/release';
import { createDatabase, type SqlDriver } from '@/storage/database';
import {
  deleteConfirmations,
  findConfirmationPayload,
  saveConfirmation,
} from '@/storage/release/confirmation-repository';
import { restorePublishedRows, runWithUndoLog } from '@/storage/release/install/undo-log';

import type { DataContext } from '../app-dependencies';
import type { Confirmation } from '../confirmations/confirmation';
import { runUntilAborted } from './abort';

export async function runConfirmation(
  { releaseStore, confirmations }: DataContext,
  confirmation: Confirmation,
  metadata: ReleaseMetadata,
  signal?: AbortSignal,
): Promise<void> {
  const { sourceId } = confirmation;
  const now = new Date();
  const storedPayload = await releaseStore.runQuery((database) =>
    findConfirmationPayload(database, sourceId),
  );
  const payload = await runUntilAborted(signal, () =>
    confirmation.fetchPayload(metadata, getUtcDate(now), storedPayload, (operation) =>
      releaseStore.runQuery(operation),
    ),
  );
  await releaseStore.runTransaction(async (database, driver) => {
    await saveConfirmation(database, { sourceId, checkedAt: now.toISOString(), payload });
    await applyConfirmations(driver, confirmations);
  });
}

/**
 * Derives the rows from the published ones and the stored payloads alone, so that they do not depend
 * on earlier releases. The caller holds the transaction.
 */
async function applyConfirmations(driver: SqlDriver, confirmations: Confirmation[]): Promise<void> {
  const database = createDatabase(driver);
  await restorePublishedRows(driver);
  await runWithUndoLog(driver, async () => {
    for (const confirmation of confirmations) {
      const payload = await findConfirmationPayload(database, confirmation.sourceId);
      if (payload !== undefined) await confirmation.applyPayload(database, payload);
    }
  });
}

/** Runs in an install's transaction, so that "approved" never turns back into "announced". */
export async function reapplyConfirmations(
  driver: SqlDriver,
  confirmations: Confirmation[],
): Promise<void> {
  await driver.executeScript('SAVEPOINT confirmations');
  try {
    await applyConfirmations(driver, confirmations);
  } catch (error) {
    if (!isMalformedValueError(error)) throw error;
    // A payload of an earlier app version must not block the install; this refresh fetches new ones.
    await driver.executeScript('ROLLBACK TO confirmations');
    await deleteConfirmations(createDatabase(driver));
  }
}
