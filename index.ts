import '@expo/metro-runtime';

import { createDeviceDependencies } from '@/services/device-dependencies';
import { PROVIDER_URLS } from '@/services/provider-urls';
import { parseReleaseUrl } from '@/services/release-source';
import { startApp } from '@/start-app';

startApp(
  createDeviceDependencies({
    getReleaseUrl: () => parseReleaseUrl(process.env.EXPO_PUBLIC_RELEASE_URL),
    ...PROVIDER_URLS,
  }),
);
