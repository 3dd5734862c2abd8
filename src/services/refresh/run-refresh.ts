import uniq from 'lodash/uniq';

import { liveListSchema } from '@/models/live/live-query';
import { isRefreshDue } from '@/models/refresh-schedule';
import type { Settings } from '@/models/user/settings';
import { findInstalledRelease } from '@/storage/release/release-file';
import { getCheckTimes } from '@/storage/user/confirmation-repository';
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
  // A refresh that loses the release host does not use up the day's attempt, so it may be repeated
  // often. The providers are then still asked only once a day.
  const hasReachedHost = !isConnectionFailure(releaseResult);
  const shouldAskProviders = hasReachedHost || (await isProviderCheckDue(context));
  const results = [releaseResult, ...(shouldAskProviders ? await runProviderSteps(context) : [])];
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  const refreshFailure = uniq(errors.map(describeFailure)).join(' ') || null;
  await saveSettings(context, {
    refreshFailure,
    isRefreshUnfinished: false,
    ...(hasReachedHost && { lastAttemptAt: new Date().toISOString() }),
  });
  if (refreshFailure) throw new Error(refreshFailure);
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

async function isProviderCheckDue(context: DataContext): Promise<boolean> {
  const checkTimes = await context.userStore.runQuery(getCheckTimes);
  return isRefreshDue(checkTimes['union-register'] ?? null, new Date());
}

function isConnectionFailure(result: StepResult): boolean {
  const error: unknown = result.status === 'rejected' && result.reason;
  return error instanceof RequestError && ['timeout', 'unreachable'].includes(error.failure);
}

function saveSettings(context: DataContext, changes: Partial<Settings>): Promise<void> {
  return context.userStore.runTransaction((database) => updateSettings(database, changes));
}
