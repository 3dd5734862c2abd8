import path from 'node:path';

import { describeError } from '@/models/error-description';

import type { ReleaseDirectories } from '../archive/with-archive';
import { packageRelease, type ReleaseDatabase } from './package-release';
import {
  addGzipCopies,
  hasRelease,
  readPublishedRelease,
  writeRelease,
  type PublishedRelease,
} from './release-directory';

interface PublishOptions extends ReleaseDirectories {
  reportProgress?: (message: string) => void;
}

/** The archive keeps the release with its change files, and `outputDirectory` receives a copy. */
export async function publishRelease(
  database: ReleaseDatabase,
  { archiveDirectory, outputDirectory, reportProgress }: PublishOptions,
): Promise<PublishedRelease> {
  const publishedDirectory = path.join(archiveDirectory, 'published');
  const previous = await findPreviousRelease(publishedDirectory, reportProgress);
  const release = await packageRelease(database, previous);
  await writeRelease(publishedDirectory, release);
  await writeRelease(outputDirectory, await addGzipCopies(release));
  return release;
}

async function findPreviousRelease(
  directory: string,
  reportProgress: PublishOptions['reportProgress'],
): Promise<PublishedRelease | null> {
  if (!hasRelease(directory)) return null;
  try {
    return await readPublishedRelease(directory);
  } catch (error) {
    reportProgress?.(
      `${describeError(error)}. This release has no change files, so phones download it whole.`,
    );
    return null;
  }
}
