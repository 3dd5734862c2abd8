import { parsePublishedValue } from '@/models/published-value';
import { releaseMetadataSchema, type ReleaseMetadata } from '@/models/release';

import type { Database } from '../database';
import { releaseMetadata } from './schema/tracking';

export async function insertReleaseMetadata(
  database: Database,
  metadata: ReleaseMetadata,
): Promise<void> {
  await database
    .insert(releaseMetadata)
    .values({ metadata: releaseMetadataSchema.parse(metadata) });
}

/** Rejects when `database` is not a release. */
export async function getReleaseMetadata(database: Database): Promise<ReleaseMetadata> {
  const [row] = await database.select().from(releaseMetadata);
  return parsePublishedValue(releaseMetadataSchema, row?.metadata);
}
