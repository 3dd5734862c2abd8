import type { SqlDriver } from './database';

export interface SqliteFile extends SqlDriver {
  /** Replaces the file with an empty database, also when it is corrupt. */
  erase(): Promise<void>;
}
