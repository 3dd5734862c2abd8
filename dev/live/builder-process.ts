import throttle from 'lodash/throttle';

import { describeError } from '@/models/error-description';
import type { ReleaseDirectories } from '@release/archive/with-archive';
import { printProgress } from '@release/commands/command-line';
import { createFetchEnvironment, type FetchOptions } from '@release/commands/fetch-options';
import { createDownloadClient } from '@release/sources/http/download-client';

import { getStandInDownloadSettings } from '../stand-in/provider-url';
import { publishInStages } from './publish-in-stages';

const PUBLISH_INTERVAL_MILLISECONDS = 3 * 60_000;
const COUNTER_MESSAGE = /^[A-Za-z ]+ \d+ of \d+/;
const COUNTER_INTERVAL_MILLISECONDS = 30_000;

export interface LiveOptions extends FetchOptions {
  /** The URL of a server that stands in for every provider. */
  providerStandIn?: string;
}

export interface BuilderRequest {
  directories: ReleaseDirectories;
  options: LiveOptions;
}

const printCounter = throttle(printProgress, COUNTER_INTERVAL_MILLISECONDS, { trailing: false });

/** A line for each of thousands of labels would scroll Expo's address and QR code out of view. */
function reportProgress(message: string): void {
  if (COUNTER_MESSAGE.test(message)) printCounter(message);
  else printProgress(message);
}

function runBuilder({ directories, options }: BuilderRequest): Promise<void> {
  const downloadBytes = createDownloadClient({
    contact: options.contact,
    reportProgress,
    ...(options.providerStandIn && getStandInDownloadSettings(options.providerStandIn)),
  });
  return publishInStages({
    directories,
    environment: { ...createFetchEnvironment(options, downloadBytes), reportProgress },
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
