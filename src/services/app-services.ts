import { CacheStore } from '@/storage/cache/cache-store';
import { SqliteStore } from '@/storage/sqlite-store';
import { prepareUserDatabase } from '@/storage/user/prepare-user-database';

import type { AppDependencies, DataContext } from './app-dependencies';
import { RefreshService } from './refresh/refresh-service';

export interface AppServices extends DataContext {
  refreshService: RefreshService;
}

/** Synchronous and free of React: a background launch uses the services with no view mounted. */
export function createAppServices(dependencies: AppDependencies): AppServices {
  const cacheStore = new CacheStore(() => dependencies.openSqliteFile('cache.db'));
  const context: DataContext = {
    ...dependencies,
    cacheStore,
    releaseStore: new SqliteStore(() => dependencies.openSqliteFile('release.db')),
    userStore: new SqliteStore(async () => {
      const file = await dependencies.openSqliteFile('user.db');
      await prepareUserDatabase(file, cacheStore);
      return file;
    }),
  };
  return { ...context, refreshService: new RefreshService(context) };
}
