import type { AppServices } from '@/services/app-services';
import { findInstalledRelease } from '@/storage/release/release-file';

/** Otherwise the app would keep the release and the confirmations of an earlier `npm run dev`. */
export async function installServedRelease(
  { releaseStore, refreshService }: AppServices,
  servedSha256: string,
): Promise<void> {
  const installedRelease = await releaseStore.runExclusive(findInstalledRelease).catch(() => null);
  if (!installedRelease || installedRelease.sha256 === servedSha256) return;
  await refreshService.clearCache();
  await refreshService.refreshIfDue();
}
