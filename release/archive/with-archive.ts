import { mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { printProgress } from '../commands/command-line';
import { SOURCES } from '../sources';
import { importFormat1 } from './format-1/import-format-1';
import { rereadSources } from './reread-sources';

const LOCK_FILE_NAME = 'builder.lock';
// write-file-atomic appends a number to the name of the file that it is writing.
const TEMPORARY_FILE_NAME = /\.json\.\d+$/;

export interface ReleaseDirectories {
  archiveDirectory: string;
  outputDirectory: string;
}

/** Runs `task` under the archive's lock, once the archive has today's format and readings. */
export async function withArchive<Result>(
  { archiveDirectory, outputDirectory }: ReleaseDirectories,
  task: () => Promise<Result>,
): Promise<Result> {
  await mkdir(archiveDirectory, { recursive: true });
  const lockFile = await open(path.join(archiveDirectory, LOCK_FILE_NAME), 'a');
  try {
    // The operating system releases this lock with the process, so it is never stale.
    if (!tryLock(lockFile.fd)) {
      throw new Error(`Another builder is using ${archiveDirectory}. Run again when it has ended.`);
    }
    await removeTemporaryFiles(archiveDirectory);
    await importFormat1(archiveDirectory, outputDirectory, printProgress);
    await rereadSources(archiveDirectory, SOURCES, printProgress);
    return await task();
  } finally {
    await lockFile.close();
  }
}

async function removeTemporaryFiles(directory: string): Promise<void> {
  for (const fileName of await readdir(directory)) {
    if (TEMPORARY_FILE_NAME.test(fileName)) await rm(path.join(directory, fileName));
  }
}
