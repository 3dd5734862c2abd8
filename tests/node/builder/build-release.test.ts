import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { computeSha256 } from '@release/publish/release-directory';
import { SOURCES } from '@release/sources';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';

import { setRows } from '../../support/eu-builders';

const TODAY = '2026-09-01';
let firstRelease;
let previousRelease = null;

function buildNextRelease(snapshots) {
  return buildRelease({ snapshots, previousRelease, publishedAt: new Date(TODAY) });
}

beforeAll(async () => {
  firstRelease = await buildNextRelease(createSampleSnapshots(TODAY));
  previousRelease = firstRelease.history;
});

test('a repeated build is byte-identical', async () => {
  const { bytes } = await buildNextRelease(createSampleSnapshots(TODAY));
  expect(computeSha256(bytes)).toBe(computeSha256(firstRelease.bytes));
});

function createSnapshotsWithout(sourceId) {
  const sampleSnapshots = createSampleSnapshots(TODAY);
  const snapshots = new SnapshotSet();
  for (const source of SOURCES.filter(({ id }) => id !== sourceId)) {
    snapshots.setSnapshot(source, sampleSnapshots.getSnapshot(source));
  }
  return snapshots;
}

test.each([
  ['ema-medicines', 'EMA medicines table'],
  ['drugs-fda', 'Drugs@FDA'],
])('a first release without %s is refused', async (sourceId, title) => {
  await expect(
    buildRelease({
      snapshots: createSnapshotsWithout(sourceId),
      previousRelease: null,
      publishedAt: new Date(TODAY),
    }),
  ).rejects.toThrow(`A first release needs sources of which there is no copy: ${title}`);
});

test('a build without a source of the previous release is refused', async () => {
  await expect(buildNextRelease(createSnapshotsWithout('purple-book'))).rejects.toThrow(
    'has no copy: Purple Book',
  );
});

test.each([emaMedicinesSource, drugsFdaSource])(
  'a build is refused when $id is older than in the previous release',
  async (source) => {
    const snapshots = createSampleSnapshots(TODAY);
    setRows(snapshots, source, snapshots.getRows(source), '2026-01-29');
    await expect(buildNextRelease(snapshots)).rejects.toThrow(
      "of 2026-01-29 is older than the previous release's",
    );
  },
);

test('the release reports a failed fetch beside the date of the last good copy', async () => {
  const snapshots = createSampleSnapshots(TODAY);
  snapshots.setFetchError('ema-medicines', 'The host is down');
  const { metadata } = await buildNextRelease(snapshots);
  expect(metadata.sources).toContainEqual(
    expect.objectContaining({
      id: 'ema-medicines',
      dataDate: TODAY,
      fetchError: 'The host is down',
    }),
  );
});
