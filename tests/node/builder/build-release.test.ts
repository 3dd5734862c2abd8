import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { computeSha256, readReleaseContents } from '@release/publish/release-directory';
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
  previousRelease = await readReleaseContents(firstRelease.bytes);
});

test('a repeated build is byte-identical', async () => {
  const { bytes } = await buildNextRelease(createSampleSnapshots(TODAY));
  expect(computeSha256(bytes)).toBe(computeSha256(firstRelease.bytes));
});

test('a build without any record is refused', async () => {
  await expect(
    buildRelease({
      snapshots: new SnapshotSet(),
      previousRelease: null,
      publishedAt: new Date(TODAY),
    }),
  ).rejects.toThrow('nothing to publish');
});

test('a build without a source of the previous release is refused', async () => {
  const sampleSnapshots = createSampleSnapshots(TODAY);
  const snapshots = new SnapshotSet();
  for (const source of SOURCES.filter(({ id }) => id !== 'purple-book')) {
    snapshots.setSnapshot(source, sampleSnapshots.getSnapshot(source));
  }
  await expect(buildNextRelease(snapshots)).rejects.toThrow('has no copy: Purple Book');
});

describe.each([emaMedicinesSource, drugsFdaSource])('a build is refused when $id', (source) => {
  test('is older than in the previous release', async () => {
    const snapshots = createSampleSnapshots(TODAY);
    setRows(snapshots, source, snapshots.getRows(source), '2026-01-29');
    await expect(buildNextRelease(snapshots)).rejects.toThrow(
      "of 2026-01-29 is older than the previous release's",
    );
  });

  test('has lost most of its rows', async () => {
    const snapshots = createSampleSnapshots(TODAY);
    setRows(snapshots, source, snapshots.getRows(source).slice(0, 5), TODAY);
    await expect(buildNextRelease(snapshots)).rejects.toThrow('has 5 rows, at least a tenth fewer');
  });
});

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
