import uniq from 'lodash/uniq';

import { liveListSchema } from '@/models/live/live-query';
import type { Settings } from '@/models/user/settings';
import { findInstalledRelease } from '@/storage/release/release-file';
import { updateSettings } from '@/storage/user/settings-repository';

import type { DataContext } from '../app-dependencies';
import { searchAndCache } from '../cached-live-search';
import { describeFailure } from '../failure-description';
import { ReleaseRefusal } from '../release-refusal';
import { RequestError } from '../request-error';
import type { RefreshProgress } from './refresh-state';
import { runConfirmation } from './run-confirmations';
import { syncWatchlist } from './sync-watchlist';
import { updateRelease } from './update-release';

interface RefreshObserver {
  reportProgress(progress: RefreshProgress): void;
  reportDataChange(): void;
}

type StepResult = PromiseSettledResult<unknown>;

/** Runs every step even if one fails, then rejects with the causes of those that did. */
export async function runRefresh(context: DataContext, observer: RefreshObserver): Promise<void> {
  await saveSettings(context, { isRefreshUnfinished: true });

  const [releaseResult] = await Promise.allSettled([
    updateRelease(context, observer.reportProgress),
  ]);
  await saveSettings(context, getReleaseOutcome(releaseResult));
  observer.reportDataChange();

  observer.reportProgress({ step: 'confirming' });
  const results = [releaseResult, ...(await runProviderSteps(context))];
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  const refreshFailure = uniq(errors.map(describeFailure)).join(' ') || null;
  // A refresh that reached no host does not use up the day's attempt.
  const hasReachedHost = errors.filter(isConnectionError).length < results.length;
  await saveSettings(context, {
    refreshFailure,
    isRefreshUnfinished: false,
    ...(hasReachedHost && { lastAttemptAt: new Date().toISOString() }),
  });
  if (refreshFailure) throw new Error(refreshFailure);
  observer.reportDataChange();
}

async function runProviderSteps(context: DataContext): Promise<StepResult[]> {
  const release = await context.releaseStore.runExclusive(findInstalledRelease);
  if (!release) return [];
  const results = await Promise.allSettled([
    ...context.confirmations.map((confirmation) => runConfirmation(context, confirmation, release)),
    // The first page of each list is then readable offline without an earlier visit.
    ...liveListSchema.options.map((list) =>
      searchAndCache(context, { list, term: '', status: null }, null),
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

function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && ['timeout', 'unreachable'].includes(error.failure);
}

function saveSettings(context: DataContext, changes: Partial<Settings>): Promise<void> {
  return context.userStore.runTransaction((database) => updateSettings(database, changes));
}
