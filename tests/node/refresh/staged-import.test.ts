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

async function expireDuringStatement(sqlFragment) {
  const controller = new AbortController();
  const file = await harness.releaseStore.runExclusive(async (openFile) => openFile);
  const { executeScript } = file;
  jest.spyOn(file, 'executeScript').mockImplementation((sql) => {
    if (sql.includes(sqlFragment)) controller.abort();
    return executeScript(sql);
  });
  await expect(
    updateRelease(harness, { reportProgress: jest.fn(), signal: controller.signal }),
  ).rejects.toThrow('aborted');
}

describe.each([
  ['imports a part', 'INSERT OR REPLACE INTO "staging_'],
  ['indexes the terms', 'WHERE bucket ='],
])('a run that expires while it %s', (_description, sqlFragment) => {
  test('leaves the old rows', async () => {
    const expectedRows = await listInstalledRows();
    await expireDuringStatement(sqlFragment);
    expect(await listInstalledRows()).toEqual(expectedRows);
  });

  test('is completed by the next without downloading a part again', async () => {
    await expireDuringStatement(sqlFragment);
    harness.state.requestUrls = [];
    await harness.refreshService.refreshNow();
    expect(harness.countRequests(/parts/)).toBe(0);
    expect(await listInstalledRows()).toEqual(await listPublishedRows(harness.state.release));
  });
});

test('a run that expires restores the size of the page cache', async () => {
  await harness.releaseStore.runExclusive((file) => file.executeScript('PRAGMA cache_size = 77'));
  await expireDuringStatement('WHERE bucket =');
  expect(
    await harness.releaseStore.runExclusive((file) => queryValue(file, 'PRAGMA cache_size')),
  ).toBe(77);
});

test('an install leaves no bucket table, and no trigger that fills one', async () => {
  await harness.refreshService.refreshNow();
  const objectCount = await harness.releaseStore.runExclusive((file) =>
    queryValue(file, "SELECT count(*) FROM sqlite_schema WHERE sql LIKE '%buckets%'"),
  );
  expect(objectCount).toBe(0);
});
