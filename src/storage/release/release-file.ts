import { z } from 'zod';

import type { InstalledRelease } from '@/models/release';

import { createDatabase, queryValue, type SqlDriver } from '../database';
import { getReleaseMetadata } from './metadata-repository';
import { releaseMetadata } from './schema/tracking';

/** Null for an empty file. Rejects when the file is corrupt or of another format. */
export async function findInstalledRelease(file: SqlDriver): Promise<InstalledRelease | null> {
  if ((await queryValue(file, 'SELECT count(*) FROM sqlite_schema')) === 0) return null;
  const database = createDatabase(file);
  const [row] = await database.select({ sha256: releaseMetadata.sha256 }).from(releaseMetadata);
  return { ...(await getReleaseMetadata(database)), sha256: z.string().parse(row?.sha256) };
}

export async function recordVerifiedHash(file: SqlDriver, sha256: string): Promise<void> {
  await createDatabase(file).update(releaseMetadata).set({ sha256 });
}

/** Reads every page, so it is too slow for the start-up path. */
export async function checkFileStructure(file: SqlDriver): Promise<void> {
  const result = await queryValue(file, 'PRAGMA quick_check(1)');
  if (result !== 'ok') throw new Error(`PRAGMA quick_check returned "${String(result)}"`);
}

export async function getFileByteCount(file: SqlDriver): Promise<number> {
  return Number(
    await queryValue(
      file,
      'SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()',
    ),
  );
}
