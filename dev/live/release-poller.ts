import type { AppServices } from '@/services/app-services';
import type { ReleaseSource } from '@/services/release-source';
import { findInstalledRelease } from '@/storage/release/release-file';

/** Returns a function that installs a newly published release, despite the app's 24-hour limit. */
export function createReleasePoller(
  { releaseStore, refreshService }: AppServices,
  releaseSource: ReleaseSource,
): () => Promise<void> {
  let attemptedSha256: string | undefined;
  return async () => {
    if (refreshService.store.getState().progress) return;
    const { sha256 } = await releaseSource.fetchManifest();
    const installedRelease = await releaseStore.runExclusive(findInstalledRelease);
    // A refresh also asks the providers, so a release that fails to install is tried only once.
    if (sha256 === installedRelease?.sha256 || sha256 === attemptedSha256) return;
    attemptedSha256 = sha256;
    await refreshService.refreshNow();
  };
}
