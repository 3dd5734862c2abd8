import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { createDeviceDependencies } from '@/services/device-dependencies';
import { startApp } from '@/start-app';

import { installServedRelease } from './install-served-release';
import { getLiveEndpoints } from './live/live-endpoints';
import { startLiveApp } from './live/start-live-app';
import { getStandInEndpoints } from './stand-in/stand-in-endpoints';

function getStandInUrl(): string {
  // A phone reaches the stand-in on the host that serves its bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  // An exported build has no port setting, because the stand-in serves it.
  const port = process.env.EXPO_PUBLIC_STAND_IN_PORT ?? location.port;
  return `http://${hostname}:${port}`;
}

if (process.env.EXPO_PUBLIC_IS_LIVE) {
  void startLiveApp(
    getLiveEndpoints(getStandInUrl(), process.env.EXPO_PUBLIC_PROVIDER_STAND_IN_URL),
  );
} else {
  const services = startApp(createDeviceDependencies(getStandInEndpoints(getStandInUrl())));
  const servedSha256 = process.env.EXPO_PUBLIC_STAND_IN_SHA256;
  if (servedSha256) void installServedRelease(services, servedSha256);
}
