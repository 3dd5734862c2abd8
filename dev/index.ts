import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { createDeviceDependencies } from '@/services/device-dependencies';
import { startApp } from '@/start-app';

import { getStandInEndpoints } from './stand-in/stand-in-endpoints';

function getStandInUrl(): string {
  // A phone reaches the stand-in on the host that serves its bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  // An exported build has no port setting, because the stand-in serves it.
  const port = process.env.EXPO_PUBLIC_STAND_IN_PORT ?? location.port;
  return `http://${hostname}:${port}`;
}

startApp(createDeviceDependencies(getStandInEndpoints(getStandInUrl())));
