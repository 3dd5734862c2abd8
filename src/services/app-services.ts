import { SqliteStore } from '@/storage/sqlite-store';
import { migrateUserDatabase } from '@/storage/user/migrate-user-database';

import type { AppDependencies, DataContext } from './app-dependencies';
import { RefreshService } from './refresh/refresh-service';

export interface AppServices extends DataContext {
  refreshService: RefreshService;
}

/** Synchronous and free of React: a background launch uses the services with no view mounted. */
export function createAppServices(dependencies: AppDependencies): AppServices {
  const context: DataContext = {
    ...dependencies,
    releaseStore: new SqliteStore(() => dependencies.openSqliteFile('release.db')),
    userStore: new SqliteStore(async () => {
      const file = await dependencies.openSqliteFile('user.db');
      await migrateUserDatabase(file);
      return file;
    }),
  };
  return { ...context, refreshService: new RefreshService(context) };
}
