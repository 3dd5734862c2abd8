import type { SqlDriver } from './database';

/** An in-memory database that can replace the contents of the file it was staged for. */
interface StagedDatabase extends SqlDriver {
  /** Atomic: after a crash the file holds either its old contents or the new ones. */
  replaceFile(): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteFile extends SqlDriver {
  stageReplacement(bytes: Uint8Array): Promise<StagedDatabase>;
  /** Replaces the file with an empty database, also when it is corrupt. */
  erase(): Promise<void>;
}
