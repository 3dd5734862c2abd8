import { applyMigrations } from '../apply-migrations';
import type { SqliteFile } from '../sqlite-file';
import { SqliteStore } from '../sqlite-store';
import { getStorageFailure } from '../storage-failure';
import bundle from './migrations/migrations';

/** A disposable database: an operation that finds it corrupt runs again on an empty one. */
export class CacheStore extends SqliteStore {
  override runExclusive<Result>(operation: (file: SqliteFile) => Promise<Result>): Promise<Result> {
    async function runMigrated(file: SqliteFile): Promise<Result> {
      await applyMigrations(file, bundle.migrations);
      return operation(file);
    }

    return super.runExclusive(async (file) => {
      try {
        return await runMigrated(file);
      } catch (error) {
        if (getStorageFailure(error) !== 'corrupt') throw error;
        await file.erase();
        return runMigrated(file);
      }
    });
  }

  erase(): Promise<void> {
    return super.runExclusive((file) => file.erase());
  }
}
