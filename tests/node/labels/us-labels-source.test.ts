import range from 'lodash/range';

import { createHttpClient } from '@/services/http-client';
import { OPEN_FDA_URL } from '@/services/open-fda';
import { usLabelsSource } from '@release/sources/labels/us-labels';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';
import { purpleBookSource } from '@release/sources/us/purple-book';

import { buildEuFetchContext, setRows } from '../../support/eu-builders';
import { buildLabelResult, buildUsLabelRow } from '../../support/label-builders';
import { setUpProviders } from '../../support/live-builders';
import { buildApplication, buildProduct, buildPurpleBookRow } from '../../support/us-builders';

const httpClient = createHttpClient(fetch);
const REPACKAGED_RESULT = buildLabelResult(
  { set_id: 'set-2' },
  { is_original_packager: undefined },
);

const records = { 'drug/label': [] as object[] };
const providers = setUpProviders({ records });
let snapshots: SnapshotSet;
let requestCount: number;

beforeEach(() => {
  records['drug/label'] = [buildLabelResult()];
  requestCount = 0;
  snapshots = new SnapshotSet();
  setRows(snapshots, drugsFdaSource, [buildApplication()]);
});

function setApplicationCount(count: number) {
  const numbers = range(count).map((index) => `NDA${900_001 + index}`);
  setRows(
    snapshots,
    drugsFdaSource,
    numbers.map((applicationNumber) => buildApplication({ applicationNumber })),
  );
}

async function fetchRows() {
  const context = buildEuFetchContext({
    snapshots,
    saveCheckpoint: async (source, snapshot) => snapshots.setSnapshot(source, snapshot),
    downloadBytes: (url) => {
      requestCount++;
      return httpClient.getBytes(url.replace(OPEN_FDA_URL, providers.getUrl()));
    },
  });
  return (await usLabelsSource.fetchSnapshot(context)).rows;
}

test('reads a label with the day of its retrieval', async () => {
  expect(await fetchRows()).toMatchObject([
    { setId: 'set-1', effectiveDate: '2026-01-15', retrievedDate: '2026-09-01' },
  ]);
});

test('asks for a biologic that only the Purple Book lists', async () => {
  setRows(snapshots, purpleBookSource, [buildPurpleBookRow()]);
  records['drug/label'] = [buildLabelResult({}, { application_number: ['BLA900002'] })];
  expect(await fetchRows()).toHaveLength(1);
});

test.each([
  ['a generic', { applicationNumber: 'ANDA900003' }],
  [
    'a discontinued product',
    { applicationNumber: 'NDA900003', products: [buildProduct('A', 'B', true)] },
  ],
])('does not ask for %s', async (_, overrides) => {
  setRows(snapshots, drugsFdaSource, [buildApplication(), buildApplication(overrides)]);
  records['drug/label'] = [
    buildLabelResult({}, { application_number: [overrides.applicationNumber] }),
  ];
  expect(await fetchRows()).toEqual([]);
});

test("leaves out a repackager's label where the holder has one", async () => {
  records['drug/label'].push(REPACKAGED_RESULT);
  expect(await fetchRows()).toMatchObject([{ isRepackaged: false }]);
});

test("takes a repackager's label where there is no other", async () => {
  records['drug/label'] = [REPACKAGED_RESULT];
  expect(await fetchRows()).toMatchObject([{ isRepackaged: true }]);
});

test('reads every page of a search', async () => {
  records['drug/label'] = range(101).map((index) => buildLabelResult({ set_id: `set-${index}` }));
  expect(await fetchRows()).toHaveLength(101);
});

test('reports a malformed label and keeps the others', async () => {
  records['drug/label'].push(buildLabelResult({ set_id: 'set-2', effective_time: 'soon' }));
  await fetchRows();
  expect(snapshots.getSnapshot(usLabelsSource)).toMatchObject({
    rows: [{ setId: 'set-1' }],
    rejections: [expect.stringContaining('Label set-2: effectiveDate')],
  });
});

test('does not download an unchanged label again', async () => {
  setRows(snapshots, usLabelsSource, [buildUsLabelRow()], '2026-08-31');
  expect(await fetchRows()).toEqual([buildUsLabelRow()]);
});

test('replaces a label that was revised', async () => {
  setRows(snapshots, usLabelsSource, [buildUsLabelRow()], '2026-08-31');
  records['drug/label'] = [buildLabelResult({ effective_time: '20260810' })];
  expect(await fetchRows()).toMatchObject([{ effectiveDate: '2026-08-10' }]);
});

test('downloads a label again after 90 days', async () => {
  setRows(
    snapshots,
    usLabelsSource,
    [buildUsLabelRow({ retrievedDate: '2026-06-01' })],
    '2026-08-31',
  );
  expect(await fetchRows()).toMatchObject([{ retrievedDate: '2026-09-01' }]);
});

test('asks for 50 applications in one request', async () => {
  setApplicationCount(50);
  await fetchRows();
  // One for the holders' labels, and one for the repackagers' of those still missing.
  expect(requestCount).toBe(2);
});

test('stops under the daily limit, keeping what it got and the date of the last full run', async () => {
  setRows(snapshots, usLabelsSource, [], '2026-08-01');
  setApplicationCount(12_000);
  await expect(fetchRows()).rejects.toThrow('Stopped after 450 openFDA requests');
  expect(snapshots.getSnapshot(usLabelsSource)).toMatchObject({
    dataDate: '2026-08-01',
    rows: [{ setId: 'set-1' }],
  });
});

test('fails when no source has supplied application numbers', async () => {
  snapshots = new SnapshotSet();
  await expect(fetchRows()).rejects.toThrow('application numbers');
});
