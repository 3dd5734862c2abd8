import range from 'lodash/range';

import { DAILYMED_SERVICE_URL } from '@release/sources/labels/dailymed';
import { usLabelsSource } from '@release/sources/labels/us-labels';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';
import { purpleBookSource } from '@release/sources/us/purple-book';

import { buildDailyMedRoutes } from '../../support/dailymed-stand-in';
import { setRows } from '../../support/eu-builders';
import { buildUsLabelRow } from '../../support/label-builders';
import { buildIndications, buildSpl, SET_ID } from '../../support/spl-builders';
import { buildApplication, buildProduct, buildPurpleBookRow } from '../../support/us-builders';
import { sendRateLimit, setUpLabelFetch } from './label-fetch-harness';

const getSetId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const getXmlUrl = (index: number) => `${DAILYMED_SERVICE_URL}/spls/${getSetId(index)}.xml`;
const buildCopy = (index: number, overrides = {}) => ({
  setId: getSetId(index),
  labeler: 'Harbor Repack',
  isRepackaged: true,
  ...overrides,
});
const SECOND_VERSION = {
  versionNumber: 2,
  publishedDate: '2026-09-01',
  sections: buildIndications('VELTRANA is indicated for gout in adults and children.'),
};

const harness = setUpLabelFetch(usLabelsSource);
const setApplications = (...overrides) =>
  setRows(harness.snapshots, drugsFdaSource, overrides.map(buildApplication));
beforeEach(() => setApplications({}));

/** Resolves to the URLs of the documents requested. */
async function fetchLabels(labels, today = '2026-09-01', routes = {}) {
  const urls = await harness.runFetch({ ...buildDailyMedRoutes(labels), ...routes }, { today });
  return urls.filter((url) => url.endsWith('.xml'));
}

describe('first fill', () => {
  test('reads a label with both its dates, and records no change', async () => {
    await fetchLabels([{}]);
    expect(harness.getRows()).toMatchObject([
      { setId: SET_ID, effectiveDate: '2026-01-15', retrievedDate: '2026-09-01', changes: [] },
    ]);
  });

  test('fetches a vaccine that only the Purple Book lists', async () => {
    const vaccine = buildPurpleBookRow();
    setRows(harness.snapshots, purpleBookSource, [vaccine]);
    expect(await fetchLabels([{ applicationNumber: vaccine.applicationNumber }])).toHaveLength(1);
  });

  test.each([
    ['a generic', { applicationNumber: 'ANDA900002' }],
    [
      'a discontinued product',
      { applicationNumber: 'NDA900002', products: [buildProduct('A', 'B', true)] },
    ],
  ])('skips %s', async (_, application) => {
    setApplications({}, application);
    expect(await fetchLabels([{ applicationNumber: application.applicationNumber }])).toEqual([]);
  });

  test("downloads only the holder's label, from behind a page of repackagers", async () => {
    const copies = range(2, 112).map((index) => buildCopy(index));
    expect(await fetchLabels([...copies, {}])).toEqual([getXmlUrl(1)]);
  });

  test("downloads a repackager's label when there is no other", async () => {
    expect(await fetchLabels([buildCopy(2)])).toEqual([getXmlUrl(2)]);
  });

  test('looks past a known repackager for a holder with a trading name', async () => {
    const rows = [8, 9].map((index) =>
      buildUsLabelRow(buildCopy(index, { applicationNumbers: [] })),
    );
    setRows(harness.snapshots, usLabelsSource, rows);
    expect(await fetchLabels([buildCopy(2), { labeler: 'Dexa Products' }])).toEqual([getXmlUrl(1)]);
  });

  test("downloads a second brand's label from another labeler", async () => {
    setApplications({ products: [buildProduct(), buildProduct('ORVEXA')] });
    const secondBrand = { setId: getSetId(2), name: 'ORVEXA', labeler: 'Aldane' };
    expect(await fetchLabels([{}, secondBrand])).toEqual([getXmlUrl(1), getXmlUrl(2)]);
  });

  test('resumes after it was throttled', async () => {
    setApplications({}, { applicationNumber: 'NDA900002', approvalDate: '2001-01-01' });
    const labels = [{}, { setId: getSetId(2), applicationNumber: 'NDA900002' }];
    const throttledRun = fetchLabels(labels, '2026-09-01', { [getXmlUrl(2)]: sendRateLimit });
    await expect(throttledRun).rejects.toMatchObject({ failure: 'rateLimited' });
    expect(await fetchLabels(labels)).toEqual([getXmlUrl(2)]);
  });
});

describe('later runs', () => {
  beforeEach(() => fetchLabels([{}]));

  test('leave an unchanged label and its retrieval date alone', async () => {
    expect(await fetchLabels([{}], '2026-09-20')).toEqual([]);
    expect(harness.getRows()[0].retrievedDate).toBe('2026-09-01');
  });

  test.each(['2026-09-02', '2026-10-30'])(
    'record what a new version changed, on %s',
    async (today) => {
      await fetchLabels([SECOND_VERSION], today);
      expect(harness.getRows()[0].changes).toMatchObject([
        { section: 'indications', date: '2026-09-01', previousDate: '2026-01-20' },
      ]);
    },
  );

  test('compare the documents, not what an earlier reader made of them', async () => {
    harness.getRows()[0].indicationText = 'Another reading.';
    await fetchLabels([{ versionNumber: 2, publishedDate: '2026-09-01' }]);
    expect(harness.getRows()).toMatchObject([{ versionNumber: 2, changes: [] }]);
  });

  test('re-read a row from the archived document', async () => {
    const [row] = harness.getRows();
    const staleRow = { ...row, indicationText: 'Another reading.' };
    expect(await usLabelsSource.rowDocuments.rereadRow(staleRow, harness.documents)).toEqual(row);
  });

  test.each([
    ['is cut off', buildSpl(SECOND_VERSION).subarray(0, -40), 'Not a complete SPL'],
    ['has no indications', buildSpl({ versionNumber: 2, sections: '' }), 'no indications'],
    ['is still the old one', buildSpl(), 'is version 1'],
  ])('keep the earlier version when the new one %s', async (_, xml, message) => {
    await fetchLabels([SECOND_VERSION], '2026-09-08', { [getXmlUrl(1)]: xml });
    expect(harness.getSnapshot()).toMatchObject({
      rows: [{ versionNumber: 1 }],
      rejections: [expect.stringContaining(message)],
    });
  });

  test('find a replaced set within a week, and keep the retired text', async () => {
    await fetchLabels([{ setId: getSetId(2) }], '2026-09-08');
    expect(harness.getRows().map(({ setId, isRetired }) => [setId, isRetired])).toEqual([
      [SET_ID, true],
      [getSetId(2), undefined],
    ]);
  });

  test('fail on an error page, and keep the date to resume from', async () => {
    const routes = { [`${DAILYMED_SERVICE_URL}/spls.json`]: (_, response) => response.send('<p>') };
    await expect(fetchLabels([{}], '2026-09-03', routes)).rejects.toThrow('is an error page');
    expect(harness.getSnapshot().dataDate).toBe('2026-09-01');
  });
});

describe("a stored text of openFDA's", () => {
  const row = buildUsLabelRow({ setId: SET_ID, source: 'openFda' });
  beforeEach(() => setRows(harness.snapshots, usLabelsSource, [row]));

  test('is replaced without a change', async () => {
    await fetchLabels([{}]);
    expect(harness.getRows()).toMatchObject([{ source: 'dailyMed', changes: [] }]);
  });

  test('stays while its document cannot be read', async () => {
    await fetchLabels([{}], '2026-09-01', { [getXmlUrl(1)]: '<html/>' });
    expect(harness.getRows()).toEqual([row]);
  });
});
