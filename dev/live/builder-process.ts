import { describeError } from '@/models/error-description';
import type { ReleaseDirectories } from '@release/archive/with-archive';
import { printProgress } from '@release/commands/command-line';
import { createFetchEnvironment, type FetchOptions } from '@release/commands/fetch-options';
import { createDownloadClient } from '@release/sources/http/download-client';

import { getStandInDownloadSettings } from '../stand-in/provider-url';
import { publishInStages } from './publish-in-stages';

const PUBLISH_INTERVAL_MILLISECONDS = 3 * 60_000;

export interface LiveOptions extends FetchOptions {
  /** The URL of a server that stands in for every provider. */
  providerStandIn?: string;
}

export interface BuilderRequest {
  directories: ReleaseDirectories;
  options: LiveOptions;
}

function runBuilder({ directories, options }: BuilderRequest): Promise<void> {
  const downloadBytes = createDownloadClient({
    contact: options.contact,
    reportProgress: printProgress,
    ...(options.providerStandIn && getStandInDownloadSettings(options.providerStandIn)),
  });
  return publishInStages({
    directories,
    environment: createFetchEnvironment(options, downloadBytes),
    sourceFilePaths: options.sourceFile ?? {},
    publishIntervalMilliseconds: PUBLISH_INTERVAL_MILLISECONDS,
    onPublished: () => process.send?.('published'),
  });
}

process.once('disconnect', () => process.exit());
process.once('message', (request: BuilderRequest) => {
  runBuilder(request).then(
    () => process.exit(),
    (error: unknown) => {
      console.error(`error: ${describeError(error)}`);
      process.exit(1);
    },
  );
});
