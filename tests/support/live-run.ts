import { randomUUID } from 'node:crypto';

import { createAppServices } from '@/services/app-services';
import { createHttpClient } from '@/services/http-client';
import { createProviderClients } from '@/services/provider-clients';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { searchMedicines } from '@/storage/release/search/search-repository';
import { getLiveEndpoints } from '@dev/live/live-endpoints';
import { publishInStages } from '@dev/live/publish-in-stages';
import { startReleaseHost } from '@dev/live/release-host';
import { createReleasePoller } from '@dev/live/release-poller';
import { createFetchEnvironment } from '@release/commands/fetch-options';
import { computeSha256 } from '@release/publish/release-directory';
import { createDownloadClient } from '@release/sources/http/download-client';

import { startProviderStandIn, type ProviderRoutes } from './provider-stand-in';
import { openSqlJsFile } from './sql-js-file';
import { findLabel } from './label-detail';

/** The parts of `npm run dev -- --live`, from the providers' stand-in to the app's database. */
export async function startLiveRun(routes: ProviderRoutes, today: string, createDirectory) {
  for (const method of ['log', 'error', 'table']) jest.spyOn(console, method).mockImplementation();
  const directories = { archiveDirectory: createDirectory(), outputDirectory: createDirectory() };
  const standIn = await startProviderStandIn(routes);
  const releaseHost = await startReleaseHost(directories.outputDirectory, '127.0.0.1');
  const clients = createProviderClients(
    createHttpClient(fetch),
    getLiveEndpoints(`http://127.0.0.1:${releaseHost.port}`, standIn.url),
  );
  const services = createAppServices({
    ...clients,
    openSqliteFile: openSqlJsFile,
    computeSha256: async (bytes) => computeSha256(bytes),
    createId: randomUUID,
  });
  const runQuery = (query) => services.releaseStore.runQuery(query);

  return {
    standIn,
    runQuery,
    fetchAndPublish: (overrides = {}) =>
      publishInStages({
        directories,
        environment: {
          ...createFetchEnvironment(
            {
              labelBudget: 8,
              registerPageBudget: Infinity,
              contact: standIn.downloadSettings.contact,
            },
            createDownloadClient(standIn.downloadSettings),
          ),
          today,
        },
        sourceFilePaths: {},
        publishIntervalMilliseconds: 3_600_000,
        onPublished: () => {},
        ...overrides,
      }),
    installRelease: createReleasePoller(services, clients.releaseSource),
    getReport: async (sourceId: string) =>
      (await runQuery(getReleaseMetadata)).sources.find(({ id }) => id === sourceId),
    findMedicine: async (name: string) =>
      (await runQuery((database) => searchMedicines(database, name, { limit: 1, offset: 0 })))[0]
        ?.medicine,
    findLabel: (record) => runQuery((database) => findLabel(database, record.key)),
    close() {
      standIn.close();
      releaseHost.close();
    },
  };
}
