import { updateSettings } from '@/storage/user/settings-repository';

import { installFormat1Release } from '../../support/format-1-release-file';
import { listPublishedRows, listReleaseRows } from '../../support/release-rows';
import { startRefreshHarness, type RefreshHarness } from './refresh-harness';

let harness: RefreshHarness;

beforeEach(async () => {
  harness = await startRefreshHarness();
});
afterEach(() => harness.close());

const executeScript = (sql) => harness.releaseStore.runExclusive((file) => file.executeScript(sql));

/** The host is unreachable, so erased data stays erased. */
async function refreshWithQuickCheck(runQuickCheck) {
  await harness.releaseStore.runExclusive(async (file) => {
    const { queryRows } = file;
    file.queryRows = (sql, parameters) =>
      sql.includes('quick_check') ? runQuickCheck() : queryRows(sql, parameters);
  });
  harness.state.fault = 'unreachable';
  await harness.refreshService.refreshNow();
}

describe('the daily check', () => {
  test.each(['database is locked', 'disk I/O error', 'memory access out of bounds'])(
    'keeps the data after the error "%s"',
    async (message) => {
      await refreshWithQuickCheck(() => Promise.reject(new Error(message)));
      expect(await harness.getRelease()).not.toBeNull();
    },
  );

  test('keeps the data when a page could not be read', async () => {
    await refreshWithQuickCheck(async () => [['Page 7: unable to get the page. error code=266']]);
    expect(await harness.getRelease()).not.toBeNull();
  });

  test.each([
    ['an error', () => Promise.reject(new Error('database disk image is malformed'))],
    ['a row', async () => [['Tree 4 page 4: btreeInitPage() returns error code 11']]],
  ])(
    'erases the data when SQLite reports corruption in %s',
    async (_description, runQuickCheck) => {
      await refreshWithQuickCheck(runQuickCheck);
      expect(await harness.getRelease()).toBeNull();
    },
  );
});

describe('after a failed read', () => {
  test('an intact release is not downloaded again', async () => {
    await harness.refreshService.repairRelease(new Error('database is locked'));
    expect(harness.state.requestUrls).toEqual([]);
  });

  test('a release that a refresh has replaced meanwhile is not erased', async () => {
    await executeScript("UPDATE release_metadata SET metadata = '{'");
    await Promise.all([
      harness.refreshService.refreshNow(),
      harness.refreshService.repairRelease(new Error('database disk image is malformed')),
    ]);
    expect(harness.countRequests(/parts/)).toBe(harness.state.release.index.parts.length);
  });

  test('a release with a malformed value is downloaded again, but only once', async () => {
    await harness.refreshService.repairRelease(new SyntaxError('Unexpected token'));
    await harness.refreshService.repairRelease(new SyntaxError('Unexpected token'));
    expect(harness.countRequests(/parts/)).toBe(harness.state.release.index.parts.length);
  });

  test('a release with a malformed value is kept until it can be replaced', async () => {
    harness.state.fault = 'unreachable';
    await harness.refreshService.repairRelease(new SyntaxError('Unexpected token'));
    expect(await harness.findMedicine('Quorvex')).toBeDefined();
  });
});

describe.each([
  ['whose metadata is malformed', "UPDATE release_metadata SET metadata = '{'"],
  [
    'that an app without one table installed',
    `DROP TABLE critical_entries;
     UPDATE local_installation SET schema_signature = 'older', layout = json_remove(layout, '$.critical_entries')`,
  ],
  [
    'that an app without one column installed',
    `ALTER TABLE critical_entries DROP COLUMN inclusion_date;
     UPDATE local_installation SET schema_signature = 'older', layout = replace(layout, ',"inclusion_date"', '')`,
  ],
  [
    'that an app without one enum value installed',
    `DELETE FROM molecular_matches WHERE kind = 'biomarker';
     UPDATE local_installation SET schema_signature = replace(schema_signature, ',"biomarker"', '')`,
  ],
])('a release %s', (_description, script) => {
  test('is replaced at the next start, despite its unchanged hash', async () => {
    await executeScript(script);
    await harness.refreshService.refreshIfDue();
    expect(await harness.releaseStore.runQuery(listReleaseRows)).toEqual(
      await listPublishedRows(harness.state.release),
    );
  });
});

test.each([
  ['damaged', () => executeScript("UPDATE release_metadata SET metadata = '{'")],
  [
    'interrupted',
    () =>
      harness.userStore.runQuery((database) =>
        updateSettings(database, { isRefreshUnfinished: true }),
      ),
  ],
])('the "%s" notice is withdrawn when the refresh succeeds', async (word, causeFault) => {
  await causeFault();
  const { store } = harness.refreshService;
  const messages: unknown[] = [];
  store.subscribe(({ notice }, previousState) => {
    if (notice !== previousState.notice) messages.push(notice?.message ?? null);
  });
  await harness.refreshService.refreshIfDue();
  expect(messages).toEqual([expect.stringContaining(word), null]);
});

test('a confirmation that the app can no longer read does not block an install', async () => {
  await executeScript(
    "UPDATE local_confirmations SET payload = '7'; UPDATE local_installation SET schema_signature = 'older'",
  );
  expect(await harness.refreshService.refreshNow()).toBe(true);
});

describe('a release.db of format 1', () => {
  beforeEach(() => installFormat1Release(harness.releaseStore));

  test('reads as no release, and not as damage', async () => {
    expect(await harness.getRelease()).toBeNull();
  });

  test('is replaced at the next start without a notice', async () => {
    await harness.refreshService.refreshIfDue();
    expect((await harness.getRelease()).sha256).toBe(harness.state.release.manifest.sha256);
    expect(harness.refreshService.store.getState().notice).toBeNull();
  });
});
