import range from 'lodash/range';
import { z } from 'zod';

import { createSnapshot } from '@dev/create-snapshot';
import { fetchSources } from '@release/archive/fetch-sources';
import { loadSnapshots } from '@release/archive/snapshot-store';

import { buildEuFetchContext } from '../../support/eu-builders';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';

const SOURCE = { id: 'ema-medicines', rowSchema: z.number(), isCumulative: true };
const LAST_GOOD_COPY = createSnapshot(range(100), '2026-09-01');
const NEXT_DATE = '2026-09-02';

const createDirectory = setUpTemporaryDirectories();
let directory;

const rejectFetch = () => Promise.reject(new Error('The host is down'));

/** Fetches SOURCE, and returns what the next run would load. */
async function fetchSource(fetchSnapshot, overrides = {}) {
  await fetchSources(
    directory,
    [{ ...SOURCE, fetchSnapshot, ...overrides }],
    buildEuFetchContext({}),
  );
  return loadStoredSource();
}

async function loadStoredSource() {
  const snapshots = await loadSnapshots(directory, [SOURCE]);
  return {
    snapshot: snapshots.getSnapshot(SOURCE),
    fetchError: snapshots.getReport(SOURCE.id).fetchError,
  };
}

beforeEach(async () => {
  directory = createDirectory();
  await fetchSource(async () => LAST_GOOD_COPY);
});

test('a failed fetch keeps the last good copy and names the cause', async () => {
  expect(await fetchSource(rejectFetch)).toEqual({
    snapshot: LAST_GOOD_COPY,
    fetchError: 'The host is down',
  });
});

test('a later successful fetch clears the error', async () => {
  await fetchSource(rejectFetch);
  expect(await fetchSource(async () => LAST_GOOD_COPY)).toMatchObject({ fetchError: null });
});

test('a failed source does not stop the next one', async () => {
  const nextSource = {
    ...SOURCE,
    id: 'drugs-fda',
    fetchSnapshot: async () => createSnapshot([7], NEXT_DATE),
  };
  const sources = [{ ...SOURCE, fetchSnapshot: rejectFetch }, nextSource];
  const snapshots = await fetchSources(directory, sources, buildEuFetchContext({}));
  expect(snapshots.getRows(nextSource)).toEqual([7]);
});

test('a source waits for its dependency, and for no other', async () => {
  let resolveDependency;
  const dependencyDownload = new Promise((resolve) => (resolveDependency = resolve));
  const dependency = { ...SOURCE, id: 'drugs-fda', fetchSnapshot: () => dependencyDownload };
  const dependent = {
    ...SOURCE,
    id: 'us-labels',
    dependsOn: ['drugs-fda'],
    fetchSnapshot: async ({ snapshots }) => snapshots.getSnapshot(dependency),
  };
  const independent = {
    ...SOURCE,
    async fetchSnapshot() {
      resolveDependency(createSnapshot([7], NEXT_DATE));
      return LAST_GOOD_COPY;
    },
  };
  const sources = [dependency, dependent, independent];
  const snapshots = await fetchSources(directory, sources, buildEuFetchContext({}));
  expect(snapshots.getRows(dependent)).toEqual([7]);
});

describe('a cumulative source', () => {
  test.each([
    [
      'has 90 rows, at least a tenth fewer than the last good copy, which has 100',
      createSnapshot(range(90), NEXT_DATE),
    ],
    [
      'of 2026-08-31 is older than the last good copy, of 2026-09-01',
      createSnapshot(range(100), '2026-08-31'),
    ],
    [
      'has no usable row: Row 1: no name',
      { ...createSnapshot([], NEXT_DATE), rejections: ['Row 1: no name'] },
    ],
  ])('is refused when the download %s', async (cause, download) => {
    expect(await fetchSource(async () => download)).toEqual({
      snapshot: LAST_GOOD_COPY,
      fetchError: `EMA medicines table ${cause}`,
    });
  });

  test('may lose less than a tenth of its rows', async () => {
    const snapshot = createSnapshot(range(91), NEXT_DATE);
    expect(await fetchSource(async () => snapshot)).toEqual({ snapshot, fetchError: null });
  });
});

test('a source that is not cumulative may lose every row', async () => {
  const snapshot = createSnapshot([], NEXT_DATE);
  expect(await fetchSource(async () => snapshot, { isCumulative: false })).toEqual({
    snapshot,
    fetchError: null,
  });
});

describe('a checkpoint', () => {
  const checkpoint = createSnapshot(range(105), NEXT_DATE);

  test('is on disk before the fetch ends', async () => {
    let storedDuringFetch;
    await fetchSource(async ({ saveCheckpoint }) => {
      await saveCheckpoint(SOURCE, checkpoint);
      storedDuringFetch = await loadStoredSource();
      return createSnapshot(range(110), NEXT_DATE);
    });
    expect(storedDuringFetch.snapshot).toEqual(checkpoint);
  });

  test('is kept when the fetch then fails', async () => {
    const stored = await fetchSource(({ saveCheckpoint }) =>
      saveCheckpoint(SOURCE, checkpoint).then(rejectFetch),
    );
    expect(stored).toEqual({ snapshot: checkpoint, fetchError: 'The host is down' });
  });
});
