import { renderRouter } from 'expo-router/testing-library';
import uniqueId from 'lodash/uniqueId';

import { AppProviders } from '@/providers/app-providers';
import type { AppDependencies } from '@/services/app-dependencies';
import { createAppServices, type AppServices } from '@/services/app-services';
import { createHttpClient } from '@/services/http-client';
import { createProviderClients } from '@/services/provider-clients';
import { parseReleaseUrl } from '@/services/release-source';
import { updateSettings } from '@/storage/user/settings-repository';
import { getStandInEndpoints } from '@dev/stand-in/stand-in-endpoints';
import { computeSha256, type PublishedRelease } from '@release/publish/release-directory';

import { openSqlJsFile } from '../support/sql-js-file';

interface RenderOptions {
  initialUrl?: string;
  /** Without one, the app is a build that has no release address. */
  release?: PublishedRelease;
  overrides?: Record<string, () => null>;
  dependencies?: Partial<AppDependencies>;
  /** Runs after the first refresh and before the first render. */
  prepare?: (services: AppServices) => unknown;
}

/** Renders the real routes with every provider unreachable. */
export async function renderApp({
  initialUrl = '/',
  release,
  overrides = {},
  dependencies,
  prepare,
}: RenderOptions = {}) {
  const httpClient = createHttpClient(() => Promise.reject(new Error('Network request failed')));
  const endpoints = {
    ...getStandInEndpoints('https://provider.example'),
    getReleaseUrl: () => parseReleaseUrl(undefined),
  };
  const services = createAppServices({
    ...createProviderClients(httpClient, endpoints),
    ...(release && {
      releaseSource: {
        fetchManifest: async () => release.manifest,
        downloadFile: async ({ file }) => release.files.get(file),
      },
    }),
    openSqliteFile: openSqlJsFile,
    computeSha256: async (bytes) => computeSha256(bytes),
    createId: uniqueId,
    ...dependencies,
  });
  await services.userStore.runTransaction((database) =>
    updateSettings(database, { disclaimerAccepted: true }),
  );
  await services.refreshService.refreshNow();
  await prepare?.(services);
  renderRouter(
    { appDir: './src/app', overrides },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    },
  );
  return services;
}
