import '@expo/metro-runtime';

import { REGISTER_URL } from '@/models/eu/register-list';
import { createDeviceDependencies } from '@/services/device-dependencies';
import { OPEN_FDA_URL } from '@/services/open-fda';
import { parseReleaseUrl } from '@/services/release-source';
import { startApp } from '@/start-app';

startApp(
  createDeviceDependencies({
    getReleaseUrl: () => parseReleaseUrl(process.env.EXPO_PUBLIC_RELEASE_URL),
    openFdaUrl: OPEN_FDA_URL,
    trialRegistryUrl: 'https://clinicaltrials.gov/api/v2',
    unionRegisterUrl: REGISTER_URL,
  }),
);
