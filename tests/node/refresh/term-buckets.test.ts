import { updateRelease } from '@/services/refresh/update-release';
import { queryValue } from '@/storage/database';
import { removeChangeFiles, reviseRelease } from '@dev/stand-in/release-variants';

import { listPublishedRows, listReleaseRows } from '../../support/release-rows';
import { startRefreshHarness, type RefreshHarness } from './refresh-harness';

let harness: RefreshHarness;

beforeEach(async () => {
  harness = await startRefreshHarness();
  harness.state.release = removeChangeFiles(
    await reviseRelease(harness.state.release, { version: 'next' }),
  );
});
afterEach(() => harness.close());

const listInstalledRows = () => harness.releaseStore.runQuery(listReleaseRows);

async function expireDuringFirstBucket() {
  const controller = new AbortController();
  const file = await harness.releaseStore.runExclusive(async (openFile) => openFile);
  const { executeScript } = file;
  jest.spyOn(file, 'executeScript').mockImplementation((sql) => {
    if (sql.includes('WHERE bucket =')) controller.abort();
    return executeScript(sql);
  });
  await expect(
    updateRelease(harness, { reportProgress: jest.fn(), signal: controller.signal }),
  ).rejects.toThrow('aborted');
}

test('a run that expires while it indexes the terms leaves the old rows', async () => {
  const expectedRows = await listInstalledRows();
  await expireDuringFirstBucket();
  expect(await listInstalledRows()).toEqual(expectedRows);
});

test('the next run completes the index without downloading a part again', async () => {
  await expireDuringFirstBucket();
  harness.state.requestUrls = [];
  await harness.refreshService.refreshNow();
  expect(harness.countRequests(/parts/)).toBe(0);
  expect(await listInstalledRows()).toEqual(await listPublishedRows(harness.state.release));
});

test('an install leaves no bucket table, and no trigger that fills one', async () => {
  await harness.refreshService.refreshNow();
  const objectCount = await harness.releaseStore.runExclusive((file) =>
    queryValue(file, "SELECT count(*) FROM sqlite_schema WHERE sql LIKE '%buckets%'"),
  );
  expect(objectCount).toBe(0);
});
