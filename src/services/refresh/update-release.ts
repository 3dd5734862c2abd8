import type { InstalledRelease, Manifest, ReleaseMetadata } from '@/models/release';
import { createDatabase, type SqlDriver } from '@/storage/database';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import {
  checkFileStructure,
  findInstalledRelease,
  recordVerifiedHash,
} from '@/storage/release/release-file';

import type { DataContext } from '../app-dependencies';
import { STORAGE_FULL_MESSAGE } from '../failure-description';
import { ReleaseRefusal } from '../release-refusal';
import { applyCachedConfirmations } from './run-confirmations';
import type { RefreshProgress } from './refresh-state';

const MAX_RELEASE_BYTES = 200_000_000;

/** Installs the published release unless it is installed. On any failure the old one stays. */
export async function updateRelease(
  context: DataContext,
  reportProgress: (progress: RefreshProgress) => void,
): Promise<void> {
  const manifest = await context.releaseSource.fetchManifest();
  const installedRelease = await context.releaseStore.runExclusive(findInstalledRelease);
  if (installedRelease?.sha256 === manifest.sha256) return;
  checkManifest(manifest, installedRelease);

  const bytes = await context.releaseSource.downloadFile(manifest, (receivedByteCount) =>
    reportProgress({
      step: 'downloading',
      percent: Math.floor((100 * receivedByteCount) / manifest.bytes),
    }),
  );
  reportProgress({ step: 'installing' });
  if (bytes.length < manifest.bytes) throw new ReleaseRefusal('truncated');
  if ((await context.computeSha256(bytes)) !== manifest.sha256)
    throw new ReleaseRefusal('hashMismatch');
  await installRelease(context, manifest, bytes);
}

function checkManifest(manifest: Manifest, installedRelease: InstalledRelease | null): void {
  if (manifest.bytes > MAX_RELEASE_BYTES) throw new ReleaseRefusal('tooLarge');
  if (
    installedRelease &&
    Date.parse(manifest.publishedAt) < Date.parse(installedRelease.publishedAt)
  ) {
    throw new ReleaseRefusal('olderRelease');
  }
}

async function installRelease(
  context: DataContext,
  manifest: Manifest,
  bytes: Uint8Array,
): Promise<void> {
  const { releaseStore } = context;
  const staged = await releaseStore.runExclusive((file) => file.stageReplacement(bytes));
  try {
    // These steps run outside the store's lock, so the lists stay readable.
    const metadata = await validateStagedRelease(staged, manifest);
    await applyCachedConfirmations(context, staged, metadata);
    await recordVerifiedHash(staged, manifest.sha256);
    await releaseStore.runExclusive(staged.replaceFile);
  } finally {
    await staged.close();
  }
  // expo-sqlite ignores the result of sqlite3_backup_step, so a full disk can fail silently.
  const installedRelease = await releaseStore.runExclusive(findInstalledRelease);
  if (installedRelease?.sha256 !== manifest.sha256) throw new Error(STORAGE_FULL_MESSAGE);
}

async function validateStagedRelease(
  staged: SqlDriver,
  manifest: Manifest,
): Promise<ReleaseMetadata> {
  const metadata = await checkFileStructure(staged)
    .then(() => getReleaseMetadata(createDatabase(staged)))
    .catch(() => null);
  const matchesManifest =
    metadata?.version === manifest.version &&
    metadata.formatVersion === manifest.formatVersion &&
    metadata.publishedAt === manifest.publishedAt;
  if (!matchesManifest) throw new ReleaseRefusal('notARelease');
  return metadata;
}
