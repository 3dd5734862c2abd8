import type { CacheStore } from '@/storage/cache/cache-store';
import type { SqliteFile } from '@/storage/sqlite-file';
import type { SqliteStore } from '@/storage/sqlite-store';

import type { Confirmation } from './confirmations/confirmation';
import type { LiveSearch } from './live/live-search';
import type { ReleaseSource } from './release-source';

/** What an entry point hands to `startApp`. */
export interface AppDependencies {
  releaseSource: ReleaseSource;
  liveSearch: LiveSearch;
  confirmations: Confirmation[];
  openSqliteFile(fileName: string): Promise<SqliteFile>;
  /** Resolves to lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  createId(): string;
}

export interface DataContext extends AppDependencies {
  userStore: SqliteStore;
  releaseStore: SqliteStore;
  cacheStore: CacheStore;
}
