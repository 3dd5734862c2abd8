import { randomUUID } from 'node:crypto';

import once from 'lodash/once';

import { getLocalDate } from '@/models/calendar-date';
import { createAppServices } from '@/services/app-services';
import { createHttpClient } from '@/services/http-client';
import { createProviderClients } from '@/services/provider-clients';
import { findInstalledRelease } from '@/storage/release/release-file';
import { searchMedicines } from '@/storage/release/search/search-repository';
import { getSettings } from '@/storage/user/settings-repository';
import { buildSampleRelease } from '@dev/build-sample-release';
import { getStandInEndpoints } from '@dev/stand-in/stand-in-endpoints';
import { startStandIn } from '@dev/stand-in/stand-in-server';
import { createStandInState } from '@dev/stand-in/stand-in-state';
import { computeSha256 } from '@release/publish/release-directory';

import { openSqlJsFile } from '../../support/sql-js-file';

const getSampleRelease = once(() => buildSampleRelease(new Date()));

export type RefreshHarness = Awaited<ReturnType<typeof startRefreshHarness>>;

/** The app's services against the stand-in, with the sample release installed. */
export async function startRefreshHarness() {
  const standIn = await startStandIn(
    await createStandInState(await getSampleRelease(), getLocalDate(new Date())),
  );
  const services = createAppServices({
    ...createProviderClients(createHttpClient(fetch), getStandInEndpoints(standIn.url)),
    openSqliteFile: openSqlJsFile,
    computeSha256: async (bytes) => computeSha256(bytes),
    createId: randomUUID,
  });
  await services.refreshService.refreshNow();
  standIn.state.requestUrls = [];

  return {
    ...services,
    ...standIn,
    getRelease: () => services.releaseStore.runExclusive(findInstalledRelease),
    getSettings: () => services.userStore.runQuery(getSettings),
    countRequests: (pattern: RegExp) =>
      standIn.state.requestUrls.filter((url) => pattern.test(url)).length,
    async findMedicine(name: string) {
      const [match] = await services.releaseStore.runQuery((database) =>
        searchMedicines(database, name, { limit: 1, offset: 0 }),
      );
      return match?.medicine;
    },
  };
}
