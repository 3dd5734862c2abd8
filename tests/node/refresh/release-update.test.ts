import type { Manifest } from '@/models/release';
import type { PublishedRelease } from '@release/publish/release-directory';

import { replaceReleaseBytes, reviseRelease } from '@dev/stand-in/release-variants';
import { startRefreshHarness, type RefreshHarness } from './refresh-harness';

let harness: RefreshHarness;
let nextRelease: PublishedRelease;

beforeEach(async () => {
  harness = await startRefreshHarness();
  nextRelease = await reviseRelease(harness.state.release, { version: 'next' });
});
afterEach(() => harness.close());

const changeManifest = (changes: Partial<Manifest>) => ({
  ...nextRelease,
  manifest: { ...nextRelease.manifest, ...changes },
});

async function refreshWith(release: PublishedRelease) {
  harness.state.release = release;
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

test('the download reports its progress up to 100%', async () => {
  const listener = jest.fn();
  harness.refreshService.store.subscribe(({ progress }) => listener(progress));
  await refreshWith(nextRelease);
  expect(listener).toHaveBeenCalledWith({ step: 'downloading', percent: 100 });
});

test.each([
  [
    'a wrong hash',
    () => changeManifest({ sha256: 'f'.repeat(64) }),
    'does not match its published SHA-256',
  ],
  [
    'a truncated file',
    () => ({ ...nextRelease, bytes: nextRelease.bytes.slice(0, 5000) }),
    'cut off',
  ],
  [
    'a file longer than its manifest says',
    () => changeManifest({ bytes: 5000 }),
    'does not match its published SHA-256',
  ],
  [
    'a file that is no database',
    () => replaceReleaseBytes(nextRelease, Buffer.from('<html>Maintenance</html>')),
    'not the Twindocket release',
  ],
  [
    'a file of another version',
    () => changeManifest({ version: 'other' }),
    'not the Twindocket release',
  ],
  [
    'a newer format version',
    () => changeManifest({ formatVersion: 2, sha256: 'other format' }),
    'Update the app',
  ],
  ['a release over 200 MB', () => changeManifest({ bytes: 200_000_001 }), 'limit of 200 MB'],
  [
    'an older release',
    () => changeManifest({ publishedAt: '2020-01-01T00:00:00.000Z' }),
    'older than the one on this phone',
  ],
  [
    'a file name that leaves the release directory',
    () => changeManifest({ file: '../other.db' }),
    'valid release manifest',
  ],
])(
  '%s is refused and the installed release is kept',
  async (_description, createRelease, expectedCause) => {
    const installedRelease = await harness.getRelease();
    await refreshWith(createRelease());
    expect((await harness.getSettings()).releaseRefusal).toContain(expectedCause);
    expect(await harness.getRelease()).toEqual(installedRelease);
  },
);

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

test('a release that no longer opens is downloaded again despite its unchanged hash', async () => {
  await harness.releaseStore.runExclusive((file) =>
    file.executeScript("UPDATE release_metadata SET metadata = '{'"),
  );
  await harness.refreshService.refreshIfDue();
  expect((await harness.getRelease())?.sha256).toBe(harness.state.release.manifest.sha256);
});
