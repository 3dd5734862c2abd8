import noop from 'lodash/noop';

import { getUtcDate } from '@/models/calendar-date';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';
import type { SqlDriver } from '@/storage/database';
import { runTransaction } from '@/storage/sqlite-store';
import { findCachedConfirmation, saveConfirmation } from '@/storage/user/confirmation-repository';

import type { DataContext } from '../app-dependencies';
import type { Confirmation } from '../confirmations/confirmation';

export async function runConfirmation(
  context: DataContext,
  confirmation: Confirmation,
  metadata: ReleaseMetadata,
): Promise<void> {
  const now = new Date();
  const payload = await confirmation.fetchPayload(metadata, getUtcDate(now));
  await context.releaseStore.runTransaction((database) =>
    confirmation.applyPayload(database, payload),
  );
  await context.userStore.runTransaction((database) =>
    saveConfirmation(database, {
      sourceId: confirmation.sourceId,
      checkedAt: now.toISOString(),
      payload,
    }),
  );
}

/** Runs before the swap, so that a new release never turns "approved" back into "announced". */
export async function applyCachedConfirmations(
  context: DataContext,
  staged: SqlDriver,
  metadata: ReleaseMetadata,
): Promise<void> {
  for (const confirmation of context.confirmations) {
    const cached = await context.userStore.runQuery((database) =>
      findCachedConfirmation(database, confirmation.sourceId),
    );
    if (!cached) continue;
    const checkDate = getUtcDate(new Date(cached.checkedAt));
    const { dataDate } = getSourceReport(metadata, confirmation.sourceId);
    // A release published after the check can still hold an older copy of the source.
    const isNewerThanRelease =
      cached.checkedAt > metadata.publishedAt || dataDate === null || checkDate > dataDate;
    if (!isNewerThanRelease) continue;
    // An invalid cached payload must not block the install; this refresh fetches a new one.
    await runTransaction(staged, (database) =>
      confirmation.applyPayload(database, cached.payload),
    ).catch(noop);
  }
}
