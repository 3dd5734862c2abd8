import noop from 'lodash/noop';

import { isMalformedValueError } from '@/models/published-value';
import type { FileEntry, Manifest } from '@/models/release';
import { isMalformedFileError } from '@/storage/release/install/import-data-file';
import {
  findInstallation,
  needsReinstall,
  prepareReleaseFile,
  recordInstallation,
} from '@/storage/release/install/installation';
import {
  applyStagedFiles,
  fillStagingTables,
  stageFile,
  startStaging,
  type Download,
} from '@/storage/release/install/staging';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { hasUnknownStatus } from '@/storage/release/record-list-repository';
import { runWithImportCache, shrinkReleaseFile } from '@/storage/release/release-file';

import type { DataContext } from '../app-dependencies';
import { DownloadBuffer } from '../download-buffer';
import { ReleaseRefusal } from '../release-refusal';
import { runUntilAborted } from './abort';
import { checkManifest, planDownload, type DownloadPlan } from './plan-download';
import type { RefreshProgress } from './refresh-state';
import { reapplyConfirmations } from './run-confirmations';

// Each new percentage renders and lays out the screen again, so both limit their number.
const PROGRESS_STEP_PERCENT = 10;
const PROGRESS_INTERVAL_MILLISECONDS = 1_000;

export interface UpdateOptions {
  reportProgress(progress: RefreshProgress): void;
  /** Aborted when the system ends a background run. */
  signal?: AbortSignal;
}

/**
 * Installs the published release unless it is installed. On any failure the old one stays, and the
 * next call continues after the last verified file.
 */
export async function updateRelease(context: DataContext, options: UpdateOptions): Promise<void> {
  const { releaseSource, releaseStore } = context;
  const { reportProgress, signal } = options;

  const manifest = await runUntilAborted(signal, () => releaseSource.fetchManifest());
  const installation = await releaseStore.runExclusive(findInstallation);
  if (installation?.sha256 === manifest.sha256 && !needsReinstall(installation)) return;
  checkManifest(manifest, installation);
  const indexBytes = await runUntilAborted(signal, () => downloadVerifiedFile(context, manifest));
  const download = planDownload(manifest, indexBytes, installation);

  await releaseStore.runExclusive(prepareReleaseFile);
  await stageMissingFiles(context, download, options);

  reportProgress({ step: 'installing' });
  await runWithImportCache(releaseStore, async () => {
    await importDownload(context, download, signal);
    await installDownload(context, download, manifest);
  }).catch(refuseMalformedData);
  // Free pages are reused, so a failure here costs only storage.
  await shrinkReleaseFile(releaseStore, signal).catch(noop);
}

/** Only stores the files, so that the download and the import never need their memory at once. */
async function stageMissingFiles(
  context: DataContext,
  download: DownloadPlan,
  { reportProgress, signal }: UpdateOptions,
): Promise<void> {
  const { releaseStore } = context;
  const { files } = download;
  const buffer = new DownloadBuffer();
  let nextReportTime = 0;
  let stagedCount = await releaseStore.runTransaction((_database, driver) =>
    startStaging(driver, download),
  );
  for (const entry of files.slice(stagedCount)) {
    if (Date.now() >= nextReportTime) {
      reportProgress({ step: 'downloading', percent: computePercent(stagedCount, files.length) });
      nextReportTime = Date.now() + PROGRESS_INTERVAL_MILLISECONDS;
    }
    const bytes = await runUntilAborted(signal, () => downloadVerifiedFile(context, entry, buffer));
    await releaseStore.runTransaction((_database, driver) => stageFile(driver, download, bytes));
    stagedCount += 1;
  }
}

function computePercent(stagedCount: number, fileCount: number): number {
  return (
    PROGRESS_STEP_PERCENT * Math.floor((100 * stagedCount) / fileCount / PROGRESS_STEP_PERCENT)
  );
}

async function downloadVerifiedFile(
  context: DataContext,
  entry: FileEntry,
  buffer?: DownloadBuffer,
): Promise<Uint8Array> {
  const bytes = await context.releaseSource.downloadFile(entry, buffer);
  if (bytes.length < entry.bytes) throw new ReleaseRefusal('truncated');
  if ((await context.computeSha256(bytes)) !== entry.sha256)
    throw new ReleaseRefusal('hashMismatch');
  return bytes;
}

/** In short transactions, between which screens can read and a background run can expire. */
async function importDownload(
  { releaseStore }: DataContext,
  download: Download,
  signal: AbortSignal | undefined,
): Promise<void> {
  let hasMoreWork = true;
  while (hasMoreWork) {
    hasMoreWork = await runUntilAborted(signal, () =>
      releaseStore.runTransaction((_database, driver) => fillStagingTables(driver, download)),
    );
  }
}

function installDownload(
  context: DataContext,
  download: Download,
  manifest: Manifest,
): Promise<void> {
  return context.releaseStore.runTransaction(async (database, driver) => {
    await applyStagedFiles(driver, download);
    const metadata = await getReleaseMetadata(database);
    if (metadata.version !== manifest.version) throw new ReleaseRefusal('notARelease');
    // Skipping such a record would make its medicine read as not authorised.
    if (await hasUnknownStatus(database)) throw new ReleaseRefusal('newerFormat');
    await reapplyConfirmations(driver, context.confirmations);
    await recordInstallation(driver, manifest);
  });
}

function refuseMalformedData(error: unknown): never {
  throw isMalformedValueError(error) || isMalformedFileError(error)
    ? new ReleaseRefusal('notARelease')
    : error;
}
