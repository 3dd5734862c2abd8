import range from 'lodash/range';

import { fetchSources } from '@release/archive/fetch-sources';
import { OFFLINE_ENVIRONMENT } from '@release/archive/offline-environment';
import { joinVariations } from '@release/records/eu/variations/join-variations';
import { opinionPagesSource } from '@release/sources/eu/opinion-pages';
import { postAuthorisationSource } from '@release/sources/eu/post-authorisation';

import { buildEmaReport } from '../../support/provider-files';
import { startProviderStandIn } from '../../support/provider-stand-in';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import {
  buildOpinionPage,
  buildWithdrawalPage,
  VARIATION_REPORT_URL,
  VARIATION_ROW,
} from '../../support/variation-builders';

const PAGE_URL = VARIATION_ROW.medicine_url;
const WITHDRAWN_ROW = {
  ...VARIATION_ROW,
  ema_product_number: 'EMEA/H/C/009002',
  post_authorisation_procedure_status: 'Application withdrawn',
  medicine_url: `${PAGE_URL}-0`,
};

const createDirectory = setUpTemporaryDirectories();
let archiveDirectory;
let standIn;

beforeEach(async () => {
  archiveDirectory = createDirectory();
  standIn = await startProviderStandIn({ [PAGE_URL]: buildOpinionPage() });
});

afterEach(() => standIn.close());

function fetchDay(today, rows) {
  standIn.routes[VARIATION_REPORT_URL] = buildEmaReport(rows, today);
  return fetchSources(archiveDirectory, [postAuthorisationSource, opinionPagesSource], {
    ...OFFLINE_ENVIRONMENT,
    today,
    downloadBytes: standIn.downloadBytes,
  });
}

const listPageRequests = () =>
  standIn.requests.map(({ url }) => url).filter((url) => url !== VARIATION_REPORT_URL);

test("each page is downloaded once, an opinion's before a withdrawal's", async () => {
  standIn.routes[WITHDRAWN_ROW.medicine_url] = buildWithdrawalPage();
  await fetchDay('2026-07-11', [WITHDRAWN_ROW, VARIATION_ROW]);
  await fetchDay('2026-07-12', [WITHDRAWN_ROW, VARIATION_ROW]);
  expect(listPageRequests()).toEqual([PAGE_URL, WITHDRAWN_ROW.medicine_url]);
});

test('an opinion outlives its row in the report', async () => {
  await fetchDay('2026-07-01', [VARIATION_ROW]);
  await fetchDay('2026-08-01', [WITHDRAWN_ROW]);
  const snapshots = await fetchDay('2026-10-01', [WITHDRAWN_ROW]);
  expect(snapshots.getRows(postAuthorisationSource)).toContainEqual(
    expect.objectContaining({ date: '2026-06-25' }),
  );
});

test('a reused address keeps both opinions with their own pages', async () => {
  await fetchDay('2026-07-01', [VARIATION_ROW]);
  standIn.routes[PAGE_URL] = buildOpinionPage({ date: '17/09/2026' });
  const snapshots = await fetchDay('2026-09-20', [
    {
      ...VARIATION_ROW,
      post_authorisation_opinion_date: '17/09/2026',
      last_updated_date: '18/09/2026',
    },
  ]);
  expect(joinVariations(snapshots)['eu-009001']).toMatchObject([
    { date: '2026-06-25', page: { date: '2026-06-25' } },
    { date: '2026-09-17', page: { date: '2026-09-17' } },
  ]);
});

test('a corrected date makes no second opinion', async () => {
  await fetchDay('2026-07-01', [VARIATION_ROW]);
  const snapshots = await fetchDay('2026-07-02', [
    { ...VARIATION_ROW, post_authorisation_opinion_date: '24/06/2026' },
  ]);
  expect(joinVariations(snapshots)['eu-009001']).toMatchObject([{ date: '2026-06-24' }]);
});

test('a date corrected into another month makes no second opinion', async () => {
  await fetchDay('2026-07-03', [
    { ...VARIATION_ROW, post_authorisation_opinion_date: '02/07/2026' },
  ]);
  const snapshots = await fetchDay('2026-07-04', [VARIATION_ROW]);
  expect(joinVariations(snapshots)['eu-009001']).toMatchObject([{ date: '2026-06-25' }]);
});

test('a missing page is reported and does not stop the others', async () => {
  const snapshots = await fetchDay('2026-07-01', [
    { ...VARIATION_ROW, medicine_url: `${PAGE_URL}-1` },
    VARIATION_ROW,
  ]);
  expect(snapshots.getReport('ema-opinion-pages')).toMatchObject({
    keptCount: 1,
    rejectedCount: 1,
  });
});

test('an unreadable page does not fail the source', async () => {
  standIn.routes[PAGE_URL] = '<html>Sorry</html>';
  const snapshots = await fetchDay('2026-07-01', [VARIATION_ROW]);
  expect(snapshots.getReport('ema-opinion-pages')).toMatchObject({
    fetchError: null,
    rejectedCount: 1,
  });
});

test('an unreadable page is requested again after one day, and then after two', async () => {
  standIn.routes[PAGE_URL] = '<html>Sorry</html>';
  const requestCounts = [];
  for (const day of range(1, 6)) {
    await fetchDay(`2026-07-0${day}`, [VARIATION_ROW]);
    requestCounts.push(listPageRequests().length);
  }
  expect(requestCounts).toEqual([1, 2, 2, 3, 3]);
});

test('twenty missing pages do not block an older one', async () => {
  const rows = [
    ...range(20).map((index) => ({
      ...VARIATION_ROW,
      medicine_url: `${PAGE_URL}-${index}`,
      last_updated_date: '30/06/2026',
    })),
    VARIATION_ROW,
  ];
  await fetchDay('2026-07-01', rows);
  await fetchDay('2026-07-02', rows);
  const snapshots = await fetchDay('2026-07-03', rows);
  expect(snapshots.getRows(opinionPagesSource)).toMatchObject([{ url: PAGE_URL }]);
});

test('a run requests at most 20 pages', async () => {
  await fetchDay(
    '2026-07-01',
    range(25).map((index) => ({ ...VARIATION_ROW, medicine_url: `${PAGE_URL}-${index}` })),
  );
  expect(listPageRequests()).toHaveLength(20);
});

test.each([
  [{ post_authorisation_procedure_status: 'Paused' }, 'unknown status "Paused"'],
  [{ post_authorisation_opinion_date: '31/06/2026' }, '"31/06/2026" is not a date'],
  [{ ema_product_number: '' }, 'is not an EMA product number'],
])('only the row with %j is rejected', async (overrides, expectedCause) => {
  const snapshots = await fetchDay('2026-07-01', [
    WITHDRAWN_ROW,
    { ...VARIATION_ROW, ...overrides },
  ]);
  expect(snapshots.getSnapshot(postAuthorisationSource)).toMatchObject({
    rows: { length: 1 },
    rejections: [expect.stringContaining(expectedCause)],
  });
});
