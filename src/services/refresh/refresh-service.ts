import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';

import { isRefreshDue } from '@/models/refresh-schedule';
import type { SqliteFile } from '@/storage/sqlite-file';
import { checkFileStructure, findInstalledRelease } from '@/storage/release/release-file';
import { cachedConfirmations } from '@/storage/user/schema';
import { getSettings, updateSettings } from '@/storage/user/settings-repository';

import type { DataContext } from '../app-dependencies';
import { describeFailure } from '../failure-description';
import type { RefreshProgress, RefreshState } from './refresh-state';
import { runRefresh } from './run-refresh';

const CORRUPT_RELEASE_MESSAGE =
  'The medicines data on this phone was damaged and must be downloaded again. Your watchlist is safe.';
const INTERRUPTED_MESSAGE =
  'The last refresh was interrupted, so it is running again. Your watchlist is safe.';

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
      await this.eraseCorruptRelease();
      await this.runSteps();
    });
  }

  /** As `refreshNow`, but at most once in 24 hours while a release is installed. */
  refreshIfDue(): Promise<boolean> {
    return this.runReported(async () => {
      const { lastAttemptAt, isRefreshUnfinished } =
        await this.context.userStore.runQuery(getSettings);
      const release = await this.context.releaseStore
        .runExclusive(findInstalledRelease)
        .catch(() => null);
      if (release && !isRefreshUnfinished && !isRefreshDue(lastAttemptAt, new Date())) return;
      if (isRefreshUnfinished) this.postNotice(INTERRUPTED_MESSAGE);
      await this.eraseCorruptRelease();
      await this.runSteps();
    });
  }

  /** After a failed read, downloads a corrupt release again: once, since storage may be faulty. */
  repairRelease(readError: unknown): Promise<boolean> {
    // SQLite's structure check cannot see damage inside a JSON value.
    const isKnownCorrupt = readError instanceof SyntaxError;
    return this.runReported(async () => {
      if (this.hasRepairedRelease || !(await this.eraseCorruptRelease(isKnownCorrupt))) return;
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
          await userStore.runTransaction(async (database) => {
            await database.delete(cachedConfirmations);
            await updateSettings(database, {
              lastRefreshAt: null,
              lastAttemptAt: null,
              releaseRefusal: null,
              refreshFailure: null,
            });
          });
          this.clearFailureNotice();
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

  private runSteps(): Promise<void> {
    this.clearFailureNotice();
    return runRefresh(this.context, {
      reportProgress: (progress) => this.reportProgress(progress),
      reportDataChange: () => this.reportDataChange(),
    }).finally(() => this.reportDataChange());
  }

  private async eraseCorruptRelease(isKnownCorrupt = false): Promise<boolean> {
    this.reportProgress({ step: 'checking' });
    if (!isKnownCorrupt && (await this.context.releaseStore.runExclusive(isReadable))) return false;
    await this.context.releaseStore.runExclusive((file) => file.erase());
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

  private clearFailureNotice(): void {
    if (this.store.getState().notice?.retry) this.store.setState({ notice: null });
  }
}

async function isReadable(file: SqliteFile): Promise<boolean> {
  try {
    await checkFileStructure(file);
    await findInstalledRelease(file);
    return true;
  } catch {
    return false;
  }
}
