import noop from 'lodash/noop';

import { createDeviceDependencies } from '@/services/device-dependencies';
import type { Endpoints } from '@/services/provider-clients';
import { startApp } from '@/start-app';

import { installServedRelease } from '../install-served-release';
import { createReleasePoller } from './release-poller';

const POLL_INTERVAL_MILLISECONDS = 10_000;

export async function startLiveApp(endpoints: Endpoints): Promise<void> {
  const dependencies = createDeviceDependencies(endpoints);
  const { releaseSource } = dependencies;
  const services = startApp(dependencies);
  await installServedRelease(services, (await releaseSource.fetchManifest()).sha256);

  const pollRelease = createReleasePoller(services, releaseSource);
  // The host is unreachable once `npm run dev` has ended.
  setInterval(() => pollRelease().catch(noop), POLL_INTERVAL_MILLISECONDS);
}
