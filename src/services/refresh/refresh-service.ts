import { Mutex } from 'async-mutex';
import identity from 'lodash/identity';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';

import { isRefreshDue } from '@/models/refresh-schedule';
import type { Settings } from '@/models/user/settings';
import { isFileCorrupt } from '@/storage/corruption';
import {
  findInstallation,
  needsReinstall,
  requestReinstall,
} from '@/storage/release/install/installation';
import { findInstalledRelease } from '@/storage/release/release-file';
import { getStorageFailure } from '@/storage/storage-failure';
import { getSettings, updateSettings } from '@/storage/user/settings-repository';

import type { DataContext } from '../app-dependencies';
import { describeFailure } from '../failure-description';
import type { RefreshProgress, RefreshState } from './refresh-state';
import { runRefresh } from './run-refresh';

const CORRUPT_RELEASE_MESSAGE =
  'The medicines data on this phone was damaged, so a new download was started. Your watchlist is safe.';
const INTERRUPTED_MESSAGE =
  'The last refresh was interrupted, so it was started again. Your watchlist is safe.';

/** Runs refreshes and cache changes one at a time, and publishes their state. */
export class RefreshService {
  readonly store = createStore<RefreshState>(() => ({
    progress: null,
    dataRevision: 0,
    notice: null,
  }));
  private readonly mutex = new Mutex();
  private hasRepairedRelease = false;

  constructor(private readonly context: DataContext) {}

  /** Resolves to whether every step succeeded. A failure becomes a notice. */
  refreshNow(): Promise<boolean> {
    return this.runReported(async () => {
      await this.checkForDamage();
      await this.runSteps();
    });
  }

  /** As `refreshNow`, but at most once in 24 hours while a release is installed. */
  refreshIfDue(signal?: AbortSignal): Promise<boolean> {
    return this.runReported(async () => {
      const settings = await this.context.userStore.runQuery(getSettings);
      if (signal?.aborted || !(await this.isDue(settings).catch(() => true))) return;
      if (settings.isRefreshUnfinished) this.postNotice(INTERRUPTED_MESSAGE);
      await this.checkForDamage();
      await this.runSteps(signal);
    });
  }

  /** After a failed read, downloads a damaged release again: once, since storage may be faulty. */
  repairRelease(readError: unknown): Promise<boolean> {
    const { dataRevision } = this.store.getState();
    return this.runReported(async () => {
      // `readError` may concern a file that has been replaced since. Each change repeats the read.
      if (dataRevision !== this.store.getState().dataRevision) return;
      if (this.hasRepairedRelease || !(await this.checkForDamage(readError))) return;
      this.hasRepairedRelease = true;
      await this.runSteps();
    });
  }

  /** Removes the release, confirmations and live results, and lifts the 24-hour limit. */
  clearCache(): Promise<boolean> {
    const { cacheStore, releaseStore, userStore } = this.context;
    return this.runReported(
      async () => {
        try {
          // The files go first, because a full disk needs their space before it can save a setting.
          await cacheStore.erase();
          await releaseStore.runExclusive((file) => file.erase());
          await userStore.runTransaction((database) =>
            updateSettings(database, {
              lastRefreshAt: null,
              lastAttemptAt: null,
              releaseRefusal: null,
              refreshFailure: null,
            }),
          );
          this.clearNotice();
        } finally {
          this.reportDataChange();
        }
      },
      () => this.clearCache(),
    );
  }

  private runReported(
    operation: () => Promise<void>,
    retry = (): Promise<boolean> => this.refreshNow(),
  ): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      try {
        await operation();
        return true;
      } catch (error) {
        this.postNotice(describeFailure(error), retry);
        return false;
      } finally {
        this.reportProgress(null);
      }
    });
  }

  /** A notice without `retry` says why the refresh runs, so it stays until the refresh ends. */
  private async runSteps(signal?: AbortSignal): Promise<void> {
    if (this.store.getState().notice?.retry) this.clearNotice();
    await runRefresh(this.context, {
      signal,
      reportProgress: (progress) => this.reportProgress(progress),
      reportDataChange: () => this.reportDataChange(),
    }).finally(() => this.reportDataChange());
    this.clearNotice();
  }

  private isDue({
    lastAttemptAt,
    isRefreshUnfinished,
    refreshFailure,
  }: Settings): Promise<boolean> {
    return this.context.releaseStore.runExclusive(async (file) => {
      const installation = await findInstallation(file);
      if (!installation || !(await findInstalledRelease(file))) return true;
      // A reinstall starts at once, but after a failure it waits like any other refresh.
      if (needsReinstall(installation) && refreshFailure === null) return true;
      return isRefreshUnfinished || isRefreshDue(lastAttemptAt, new Date());
    });
  }

  /** Erases the release only when SQLite reports corruption. Resolves to whether it is damaged. */
  private async checkForDamage(readError?: unknown): Promise<boolean> {
    const { releaseStore } = this.context;
    this.reportProgress({ step: 'checking' });
    const error =
      readError ?? (await releaseStore.runExclusive(findInstalledRelease).then(noop, identity));
    if (getStorageFailure(error) === 'corrupt' || (await releaseStore.runExclusive(isFileCorrupt)))
      await releaseStore.runExclusive((file) => file.erase());
    // SQLite cannot see damage inside a JSON value. The other rows stay readable meanwhile.
    else if (error instanceof SyntaxError) await releaseStore.runExclusive(requestReinstall);
    else return false;
    this.postNotice(CORRUPT_RELEASE_MESSAGE);
    this.reportDataChange();
    return true;
  }

  private reportProgress(progress: RefreshProgress | null): void {
    if (!isEqual(progress, this.store.getState().progress)) this.store.setState({ progress });
  }

  private reportDataChange(): void {
    this.store.setState(({ dataRevision }) => ({ dataRevision: dataRevision + 1 }));
  }

  private postNotice(message: string, retry?: () => Promise<boolean>): void {
    this.store.setState({ notice: { message, retry } });
  }

  private clearNotice(): void {
    this.store.setState({ notice: null });
  }
}
