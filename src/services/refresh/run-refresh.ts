import noop from 'lodash/noop';
import uniq from 'lodash/uniq';

import { isRefreshDue } from '@/models/refresh-schedule';
import type { Settings } from '@/models/user/settings';
import { getCheckTimes } from '@/storage/release/confirmation-repository';
import { findInstalledRelease } from '@/storage/release/release-file';
import { updateSettings } from '@/storage/user/settings-repository';

import type { DataContext } from '../app-dependencies';
import { prefetchLiveLists } from '../cached-live-search';
import { describeFailure } from '../failure-description';
import { ReleaseRefusal } from '../release-refusal';
import { RequestError } from '../request-error';
import { markNewStars } from '../unseen-events';
import { UserFacingError } from '../user-facing-error';
import { runUntilAborted } from './abort';
import { runConfirmation } from './run-confirmations';
import { syncWatchlist } from './sync-watchlist';
import { updateRelease, type UpdateOptions } from './update-release';

interface RefreshOptions extends UpdateOptions {
  reportDataChange(): void;
}

type StepResult = PromiseSettledResult<unknown>;

/**
 * Runs every step even if one fails, then rejects with the causes of those that did. An aborted
 * refresh is no failure: it stays due, and the next one continues it.
 */
export async function runRefresh(context: DataContext, options: RefreshOptions): Promise<void> {
  const { reportProgress, reportDataChange, signal } = options;
  await saveSettings(context, { isRefreshUnfinished: true });
  // An unreadable release must not block its own replacement.
  await markNewStars(context).catch(noop);

  const [releaseResult] = await Promise.allSettled([updateRelease(context, options)]);
  await saveSettings(context, getReleaseOutcome(releaseResult));
  reportDataChange();

  reportProgress({ step: 'confirming' });
  const countsAsAttempt = !isHostFailure(releaseResult);
  const providerResults = await runProviderSteps(context, countsAsAttempt, signal).catch(
    (reason: unknown): StepResult[] => [{ status: 'rejected', reason }],
  );
  if (signal?.aborted)
    return saveSettings(context, { isRefreshUnfinished: false, lastAttemptAt: null });

  const errors = [releaseResult, ...providerResults].flatMap((result) =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  const refreshFailure = uniq(errors.map(describeFailure)).join(' ') || null;
  await saveSettings(context, {
    refreshFailure,
    isRefreshUnfinished: false,
    ...(countsAsAttempt && { lastAttemptAt: new Date().toISOString() }),
  });
  if (refreshFailure) throw new UserFacingError(refreshFailure);
}

async function runProviderSteps(
  context: DataContext,
  countsAsAttempt: boolean,
  signal: AbortSignal | undefined,
): Promise<StepResult[]> {
  const release = await context.releaseStore.runExclusive(findInstalledRelease);
  // A refresh that does not count may be repeated often. The providers are still asked once a day.
  if (!release || !(countsAsAttempt || (await isProviderCheckDue(context)))) return [];
  const results = await Promise.allSettled([
    ...context.confirmations.map((confirmation) =>
      runConfirmation(context, confirmation, release, signal),
    ),
    ...(signal?.aborted ? [] : prefetchLiveLists(context)).map((page) =>
      runUntilAborted(signal, () => page),
    ),
  ]);
  await syncWatchlist(context);
  return results;
}

function getReleaseOutcome(result: StepResult): Partial<Settings> {
  if (result.status === 'fulfilled')
    return { lastRefreshAt: new Date().toISOString(), releaseRefusal: null };
  return result.reason instanceof ReleaseRefusal ? { releaseRefusal: result.reason.message } : {};
}

async function isProviderCheckDue(context: DataContext): Promise<boolean> {
  const checkTimes = await context.releaseStore.runQuery(getCheckTimes);
  return Object.values(checkTimes).every((checkedAt) => isRefreshDue(checkedAt, new Date()));
}

/** The host was not reached, or sent something else in place of a file. */
function isHostFailure(result: StepResult): boolean {
  const error: unknown = result.status === 'rejected' && result.reason;
  return error instanceof RequestError || (error instanceof ReleaseRefusal && error.isTransient);
}

function saveSettings(context: DataContext, changes: Partial<Settings>): Promise<void> {
  return context.userStore.runTransaction((database) => updateSettings(database, changes));
}
