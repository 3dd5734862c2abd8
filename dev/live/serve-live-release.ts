import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { MANIFEST_FILE_NAME } from '@/models/release';

import type { BuilderRequest, LiveOptions } from './builder-process';
import { startReleaseHost } from './release-host';

const DIRECTORIES = {
  archiveDirectory: '.cache/live/sources',
  outputDirectory: '.cache/live/release',
};

/** Starts the fetch, and resolves to the port of the release's host once it has one to serve. */
export async function serveLiveRelease(options: LiveOptions, host: string): Promise<number> {
  const hasEarlierRelease = existsSync(path.join(DIRECTORIES.outputDirectory, MANIFEST_FILE_NAME));
  const isPublished = startBuilder({ directories: DIRECTORIES, options });
  if (!hasEarlierRelease && !(await isPublished)) {
    throw new Error('No release was built. Without --live, `npm run dev` runs on the sample.');
  }
  return (await startReleaseHost(DIRECTORIES.outputDirectory, host)).port;
}

/** Resolves to whether a release was published. In this process a build would block the server. */
function startBuilder(request: BuilderRequest): Promise<boolean> {
  const builder = fork(path.join(__dirname, 'builder-process.ts'), {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  builder.send(request);
  return Promise.race([
    once(builder, 'message').then(() => true),
    once(builder, 'exit').then(() => false),
  ]);
}
