import times from 'lodash/times';

import { getSourceState } from '@/models/data-source';
import { fetchSources } from '@release/archive/fetch-sources';
import { OFFLINE_ENVIRONMENT } from '@release/archive/offline-environment';
import { rereadSources } from '@release/archive/reread-sources';
import { loadSnapshots, loadSource, saveSource } from '@release/archive/snapshot-store';
import * as filingReader from '@release/filings/read-filing';
import { secFilingsSource } from '@release/sources/sec/sec-filings';

import {
  buildEdgarDocument,
  buildEdgarRoutes,
  EDGAR_SEARCH_URL,
  getDocumentUrl,
} from '../../support/edgar-routes';
import { startProviderStandIn } from '../../support/provider-stand-in';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';

const TODAY = '2026-07-06';
const NEWER = buildEdgarDocument();
const OLDER = buildEdgarDocument({ serialNumber: 2, filedDate: '2026-06-01' });

const createDirectory = setUpTemporaryDirectories();
let directory;
let standIn;

async function serveDocuments(...documents) {
  directory = createDirectory();
  standIn = await startProviderStandIn(buildEdgarRoutes(documents));
}

async function fetchFilings(overrides = {}) {
  standIn.requests.length = 0;
  const snapshots = await fetchSources(directory, [secFilingsSource], {
    ...OFFLINE_ENVIRONMENT,
    today: TODAY,
    contact: standIn.downloadSettings.contact,
    downloadBytes: standIn.downloadBytes,
    ...overrides,
  });
  return { ...snapshots.getSnapshot(secFilingsSource), report: snapshots.getReport('sec-filings') };
}

const listRequestedDocuments = () =>
  standIn.requests.map(({ url }) => url).filter((url) => !url.startsWith(EDGAR_SEARCH_URL));
const sendStatus = (status) => (_request, response) => response.sendStatus(status);

afterEach(() => standIn.close());

test('reads a found document', async () => {
  await serveDocuments(NEWER);
  expect((await fetchFilings()).rows).toMatchObject([
    {
      url: 'https://www.sec.gov/Archives/edgar/data/900001/000090000126000001/ex99-1.htm',
      company: 'NORVANE INC',
      statements: { dates: [{ names: [{ text: 'Veltrana' }], date: '2027-03-18' }] },
    },
  ]);
});

test('the first run goes back a year, in four forms', async () => {
  await serveDocuments(
    ...[
      ['8-K', TODAY],
      ['6-K', '2026-01-15'],
      ['S-1', '2026-01-14'],
      ['10-Q', '2025-08-06'],
      ['10-K', '2025-07-06'],
      ['8-K', '2025-07-05'],
    ].map(([form, filedDate], serialNumber) =>
      buildEdgarDocument({ serialNumber, form, filedDate }),
    ),
  );
  expect((await fetchFilings()).rows?.map(({ form }) => form)).toEqual([
    '8-K',
    '6-K',
    '10-Q',
    '10-K',
  ]);
});

test('finds a withdrawal that mentions no action date', async () => {
  const html = '<p>Today we voluntarily withdrew our NDA for veltranib from FDA review.</p>';
  await serveDocuments(buildEdgarDocument({ html }));
  expect((await fetchFilings()).rows).toMatchObject([
    { statements: { withdrawals: [{ latestDate: '2026-07-01' }] } },
  ]);
});

test('a later run downloads no document again', async () => {
  await serveDocuments(NEWER);
  await fetchFilings({ today: '2026-07-01' });
  expect((await fetchFilings()).rows).toHaveLength(1);
  expect(listRequestedDocuments()).toEqual([]);
});

test('pages through more than 100 hits', async () => {
  await serveDocuments(...times(101, (serialNumber) => buildEdgarDocument({ serialNumber })));
  expect((await fetchFilings()).rows).toHaveLength(101);
});

test('an empty reply is no failure', async () => {
  await serveDocuments();
  expect(getSourceState((await fetchFilings()).report, TODAY)).toBe('current');
});

test.each([
  ['a refusal', sendStatus(403), 'error 403'],
  ['an error page', (_request, response) => response.send('<html>Maintenance</html>'), 'JSON'],
  ['a partial reply', (_request, response) => response.json({ timed_out: true }), 'timed out'],
])('%s of the search keeps the last good copy', async (_, handler, message) => {
  await serveDocuments(NEWER);
  await fetchFilings();
  standIn.routes[EDGAR_SEARCH_URL] = handler;
  expect((await fetchFilings()).report).toMatchObject({
    keptCount: 1,
    fetchError: expect.stringContaining(message),
  });
});

test.each([403, 503])('a document that answers %i ends the run', async (status) => {
  await serveDocuments(NEWER, OLDER);
  standIn.routes[getDocumentUrl(NEWER.hit)] = sendStatus(status);
  expect((await fetchFilings()).report.fetchError).toContain(`error ${status}`);
  expect(listRequestedDocuments()).not.toContain(getDocumentUrl(OLDER.hit));
});

test.each([403, 404])('the next run requests a document that answered %i', async (status) => {
  await serveDocuments(NEWER, OLDER);
  standIn.routes[getDocumentUrl(OLDER.hit)] = sendStatus(status);
  await fetchFilings();
  await fetchFilings();
  expect(listRequestedDocuments()).toEqual([getDocumentUrl(OLDER.hit)]);
});

test('a huge document is rejected, and the others are read', async () => {
  await serveDocuments(NEWER, OLDER);
  standIn.routes[getDocumentUrl(NEWER.hit)] = Buffer.alloc(25_000_001, ' ');
  expect(await fetchFilings()).toMatchObject({
    rejections: [expect.stringContaining('larger than the limit of 25 MB')],
    rows: [{ statements: { dates: [] } }, { statements: { dates: [{ date: '2027-03-18' }] } }],
  });
});

describe('a document that makes the reader throw', () => {
  let firstRun;

  beforeEach(async () => {
    await serveDocuments(NEWER, OLDER);
    const readFiling = jest.spyOn(filingReader, 'readFiling').mockImplementationOnce(() => {
      throw new Error('Reader fault');
    });
    firstRun = await fetchFilings();
    readFiling.mockRestore();
  });

  test('is rejected, and the others are read', () => {
    expect(firstRun).toMatchObject({
      report: { fetchError: null },
      rejections: [expect.stringContaining('Reader fault')],
      rows: [{ statements: { dates: [] } }, { statements: { dates: [{ date: '2027-03-18' }] } }],
    });
  });

  test('is not downloaded again', async () => {
    await fetchFilings();
    expect(listRequestedDocuments()).toEqual([]);
  });

  test('is read from the archive by a new reader', async () => {
    await rereadSources(directory, [{ ...secFilingsSource, readerVersion: 999 }], () => {});
    const snapshots = await loadSnapshots(directory, [secFilingsSource]);
    expect(snapshots.getRows(secFilingsSource)[0]?.statements?.dates).toHaveLength(1);
  });
});

test('without a contact it sends no request, is off, and says how to turn it on', async () => {
  await serveDocuments(NEWER);
  const reportProgress = jest.fn();
  const { report } = await fetchFilings({ contact: undefined, reportProgress });
  expect(standIn.requests).toEqual([]);
  expect(getSourceState(report, TODAY)).toBe('off');
  expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining('pass --contact'));
});

test('a new reader re-reads the archived documents', async () => {
  await serveDocuments(NEWER);
  const { rows } = await fetchFilings();
  const archived = await loadSource(directory, secFilingsSource);
  archived.snapshot?.rows[0]?.statements?.dates.pop();
  await saveSource(directory, secFilingsSource, archived);
  await rereadSources(directory, [{ ...secFilingsSource, readerVersion: 999 }], () => {});
  const snapshots = await loadSnapshots(directory, [secFilingsSource]);
  expect(snapshots.getRows(secFilingsSource)).toEqual(rows);
});

test('a row that version 2.0 stored opens whole', () => {
  const storedRow = {
    url: 'https://example.org/a',
    cik: 1,
    company: 'Norvane',
    form: '8-K',
    filedDate: '2025-01-06',
    documentHash: null,
    statements: {
      dates: [],
      unnamedExtensions: [],
      completeResponses: [
        { names: [{ text: 'NV-204', type: 'code' }], quote: 'A letter.', latestDate: '2025-01-06' },
      ],
    },
  };
  expect(secFilingsSource.rowSchema.parse(storedRow)).toMatchObject(storedRow);
});

test('after a year only the statements stay', async () => {
  await serveDocuments(NEWER, { ...OLDER, html: '<p>PDUFA sets user fees.</p>' });
  await fetchFilings();
  expect((await fetchFilings({ today: '2027-07-06' })).rows).toMatchObject([
    { documentHash: null, statements: { dates: [{ date: '2027-03-18' }] } },
  ]);
});
