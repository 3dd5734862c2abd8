import moment from 'moment';

import { updateSettings } from '@/storage/user/settings-repository';
import { editRelease, removeChangeFiles, reviseRelease } from '@dev/stand-in/release-variants';
import { assembleRelease } from '@release/publish/package-release';
import { computeSha256 } from '@release/publish/release-directory';

import { listPublishedRows, listReleaseRows } from '../../support/release-rows';
import { startRefreshHarness, type RefreshHarness } from './refresh-harness';

let harness: RefreshHarness;
let nextRelease;

beforeEach(async () => {
  harness = await startRefreshHarness();
  nextRelease = await reviseRelease(harness.state.release, { version: 'next' });
});
afterEach(() => harness.close());

const changeManifest = (changes) => ({
  ...nextRelease,
  manifest: { ...nextRelease.manifest, ...changes },
});
const changeIndex = (changes) =>
  assembleRelease({ ...nextRelease.index, changes: [], ...changes }, nextRelease.files);
const replaceFile = (release, { file }, replaceBytes) => ({
  ...release,
  files: new Map(release.files).set(file, replaceBytes(release.files.get(file))),
});
const getChangeFile = (release) => release.index.changes.at(-1).files[0];
const listInstalledRows = () => harness.releaseStore.runQuery(listReleaseRows);
const listDownloadedFiles = () =>
  harness.state.requestUrls.flatMap((url) => url.match(/(?:parts|changes)\/.*/) ?? []);

function publishPart(text) {
  const bytes = Buffer.from(text);
  const part = { file: 'parts/only.json', sha256: computeSha256(bytes), bytes: bytes.length };
  return replaceFile(changeIndex({ parts: [part] }), part, () => bytes);
}

async function refreshWith(release) {
  Object.assign(harness.state, { release, requestUrls: [] });
  await harness.refreshService.refreshNow();
}

test('a new release replaces the installed one', async () => {
  await refreshWith(nextRelease);
  expect(await harness.getRelease()).toMatchObject({
    version: 'next',
    sha256: nextRelease.manifest.sha256,
  });
});

test('an unchanged hash causes no download', async () => {
  await harness.refreshService.refreshNow();
  expect(harness.state.requestUrls.filter((url) => url.startsWith('/release'))).toEqual([
    '/release/manifest.json',
  ]);
});

test('a phone that missed a release downloads only the change files since', async () => {
  const thirdRelease = await reviseRelease(nextRelease, { version: 'third' });
  await refreshWith(thirdRelease);
  expect(listDownloadedFiles()).toEqual(
    [nextRelease, thirdRelease].map((release) => getChangeFile(release).file),
  );
});

test.each([
  ['a wrong hash', () => changeManifest({ sha256: 'f'.repeat(64) }), 'published SHA-256'],
  [
    'an altered change file',
    () =>
      replaceFile(nextRelease, getChangeFile(nextRelease), (bytes) => Buffer.from(bytes).reverse()),
    'published SHA-256',
  ],
  [
    'a truncated file',
    () => replaceFile(nextRelease, getChangeFile(nextRelease), (bytes) => bytes.subarray(1)),
    'cut off',
  ],
  ['a file longer than published', () => changeManifest({ bytes: 50 }), 'published SHA-256'],
  ['a part that is not JSON', () => publishPart('<html></html>'), 'not the Twindocket release'],
  ['a release without metadata', () => publishPart('[]'), 'not the Twindocket release'],
  [
    'an index of another version',
    () => changeManifest({ version: 'other' }),
    'not the Twindocket release',
  ],
  [
    'a newer format version',
    () => changeManifest({ formatVersion: 3, sha256: 'other format' }),
    'Update the app',
  ],
  [
    'a record with an unknown status',
    () =>
      editRelease(nextRelease, (database) =>
        database.run("UPDATE eu_records SET status = 'paused'"),
      ),
    'Update the app',
  ],
  ['format 1', () => changeManifest({ formatVersion: 1 }), 'no data for this version'],
  [
    'a release that lacks a column of the app',
    () => changeIndex({ layout: { ...nextRelease.index.layout, aliases: ['alias'] } }),
    'no data for this version',
  ],
  ['a file over 2 MB', () => changeManifest({ bytes: 2_000_001 }), 'over the limit'],
  [
    'a release over 1 GB',
    () => changeIndex({ parts: Array(501).fill({ ...nextRelease.index.parts[0], bytes: 2e6 }) }),
    'over the limit',
  ],
  [
    'an older release',
    () => changeManifest({ publishedAt: '2020-01-01T00:00:00.000Z' }),
    'older than the one on this phone',
  ],
  [
    'a path that leaves the release directory',
    () => changeManifest({ file: '../index.json' }),
    'valid release manifest',
  ],
])(
  '%s is refused and the installed release is kept',
  async (_description, createRelease, expectedCause) => {
    const expectedState = [await harness.getRelease(), await listInstalledRows()];
    await refreshWith(await createRelease());
    expect((await harness.getSettings()).releaseRefusal).toContain(expectedCause);
    expect([await harness.getRelease(), await listInstalledRows()]).toEqual(expectedState);
  },
);

test('a release dated in the future does not make the next one older', async () => {
  const futureRelease = await reviseRelease(nextRelease, {
    publishedAt: moment().add(10, 'years').toISOString(),
  });
  await refreshWith(futureRelease);
  await refreshWith(
    await reviseRelease(futureRelease, { version: 'today', publishedAt: moment().toISOString() }),
  );
  expect((await harness.getRelease()).version).toBe('today');
});

test('a verified release ends the failed state', async () => {
  await refreshWith(changeManifest({ sha256: 'f'.repeat(64) }));
  await refreshWith(nextRelease);
  expect(await harness.getSettings()).toMatchObject({ releaseRefusal: null, refreshFailure: null });
});

test('an unreachable host is a failed refresh but not a failed integrity check', async () => {
  harness.state.fault = 'unreachable';
  await refreshWith(nextRelease);
  expect(await harness.getSettings()).toMatchObject({
    releaseRefusal: null,
    refreshFailure: expect.stringContaining('could not be reached'),
  });
});

describe.each([
  ['parts', removeChangeFiles, (index) => index.parts],
  ['change files', (release) => release, (index) => index.changes[0].files],
])('a download of several %s', (_description, prepareRelease, listEntries) => {
  let release;
  let entries;
  const listFilesFrom = (startIndex) => entries.slice(startIndex).map((entry) => entry.file);
  const refreshWithBadSecondFile = () =>
    refreshWith(replaceFile(release, entries[1], () => Buffer.from('<html></html>')));

  function expireDuringSecondFile() {
    const controller = new AbortController();
    const { downloadFile } = harness.releaseSource;
    const spy = jest.spyOn(harness.releaseSource, 'downloadFile').mockImplementation((entry) => {
      if (entry.file !== entries[1].file) return downloadFile(entry);
      spy.mockRestore();
      return new Promise(() => controller.abort());
    });
    harness.state.release = release;
    return harness.refreshService.refreshIfDue(controller.signal);
  }

  beforeEach(async () => {
    release = prepareRelease(
      await reviseRelease(harness.state.release, { version: 'large' }, 2.5e6),
    );
    entries = listEntries(release.index);
    await harness.userStore.runTransaction((database) =>
      updateSettings(database, { lastAttemptAt: null }),
    );
  });

  test.each([
    [1_000, [0, 30, 60]],
    [600, [0, 60]],
  ])('at %i ms a file, reports the percentages %j', async (fileMilliseconds, expected) => {
    const startTime = Date.now();
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => startTime + fileMilliseconds * listDownloadedFiles().length);
    const percentages = [];
    harness.refreshService.store.subscribe(({ progress }) => {
      if (progress?.step === 'downloading') percentages.push(progress.percent);
    });
    await refreshWith(release);
    clock.mockRestore();
    expect(percentages).toEqual(expected);
  });

  test('leaves the old rows when one file fails', async () => {
    const expectedRows = await listInstalledRows();
    await refreshWithBadSecondFile();
    expect(await listInstalledRows()).toEqual(expectedRows);
  });

  test('resumes at the file that failed', async () => {
    await refreshWithBadSecondFile();
    await refreshWith(release);
    expect(listDownloadedFiles()).toEqual(listFilesFrom(1));
    expect(await listInstalledRows()).toEqual(await listPublishedRows(release));
  });

  test('leaves no row behind when another release follows it', async () => {
    await refreshWithBadSecondFile();
    await refreshWith(prepareRelease(nextRelease));
    expect(await listInstalledRows()).toEqual(await listPublishedRows(nextRelease));
  });

  test('stops without a failure or another request when the background run expires', async () => {
    await expireDuringSecondFile();
    expect(harness.state.requestUrls.at(-1)).toBe(`/release/${entries[0].file}`);
    expect(harness.refreshService.store.getState().notice).toBeNull();
    expect(await harness.getSettings()).toMatchObject({
      refreshFailure: null,
      isRefreshUnfinished: false,
    });
  });

  test('resumes in the next background run', async () => {
    await expireDuringSecondFile();
    await harness.refreshService.refreshIfDue();
    expect(listDownloadedFiles()).toEqual(listFilesFrom(0));
    expect((await harness.getRelease()).version).toBe('large');
  });
});
