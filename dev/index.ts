import '@expo/metro-runtime';

import Constants from 'expo-constants';

import type { AppServices } from '@/services/app-services';
import { createDeviceDependencies } from '@/services/device-dependencies';
import { startApp } from '@/start-app';
import { findInstalledRelease } from '@/storage/release/release-file';

import { getStandInEndpoints } from './stand-in/stand-in-endpoints';

function getStandInUrl(): string {
  // A phone reaches the stand-in on the host that serves its bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  // An exported build has no port setting, because the stand-in serves it.
  const port = process.env.EXPO_PUBLIC_STAND_IN_PORT ?? location.port;
  return `http://${hostname}:${port}`;
}

/** Otherwise the 24-hour limit would keep showing the release of an earlier `npm run dev`. */
async function installServedRelease(
  { releaseStore, refreshService }: AppServices,
  servedSha256: string,
): Promise<void> {
  const installedRelease = await releaseStore.runExclusive(findInstalledRelease).catch(() => null);
  if (!installedRelease || installedRelease.sha256 === servedSha256) return;
  await refreshService.clearCache();
  await refreshService.refreshIfDue();
}

const services = startApp(createDeviceDependencies(getStandInEndpoints(getStandInUrl())));
const servedSha256 = process.env.EXPO_PUBLIC_STAND_IN_SHA256;
if (servedSha256) void installServedRelease(services, servedSha256);
