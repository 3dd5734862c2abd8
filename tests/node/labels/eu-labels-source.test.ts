import { RequestError } from '@/services/request-error';
import { euLabelsSource } from '@release/sources/labels/eu-labels';
import { DOCUMENTS_INDEX_URL, readDocumentsIndex } from '@release/sources/labels/documents-index';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { buildEuFetchContext } from '../../support/eu-builders';
import { buildPdf, buildSmpcLines } from '../../support/label-builders';

const RATE_LIMIT = new RequestError('rateLimited', 'Too many requests.', { status: 429, body: '' });
const NOT_FOUND = new RequestError('httpStatus', 'Error 404.', { status: 404, body: '' });
const ERROR_PAGE = Buffer.from('<html>Error 429</html>');
const TRUNCATED_PDF = Buffer.from('%PDF-1.7 truncated');

/** A higher `serialNumber` is a newer medicine. */
function buildEntry(serialNumber: number, overrides = {}) {
  return {
    id: String(serialNumber),
    name: 'Velmora : EPAR - Product Information',
    type: 'product-information',
    ema_product_number: `EMEA/H/C/00900${serialNumber}`,
    first_published_date: `202${serialNumber}-01-01T09:00:00Z`,
    last_updated_date: '2026-05-01T09:00:00Z',
    document_url: `https://www.ema.europa.eu/${serialNumber}.pdf`,
    ...overrides,
  };
}

const encodeIndex = (data: object[]) => Buffer.from(JSON.stringify({ data }));

describe('documents index', () => {
  test.each([
    ['a veterinary product', { ema_product_number: 'EMEA/V/C/009002' }],
    ['a draft', { name: 'Velmora - Product Information pending endorsement' }],
    ['a spreadsheet', { document_url: 'https://www.ema.europa.eu/2.xls' }],
    ['another type of document', { type: 'assessment-report' }],
    ['a link to another host', { document_url: 'https://example.org/2.pdf' }],
  ])('leaves out %s', (_, overrides) => {
    const { documents } = readDocumentsIndex(
      encodeIndex([buildEntry(1), buildEntry(2, overrides)]),
    );
    expect(documents.map(({ recordKey }) => recordKey)).toEqual(['eu-009001']);
  });

  test('takes the latest of two documents of one product', () => {
    const url = 'https://www.ema.europa.eu/1.pdf-0';
    const laterEntry = buildEntry(1, {
      last_updated_date: '2026-06-01T09:00:00Z',
      document_url: url,
    });
    expect(readDocumentsIndex(encodeIndex([buildEntry(1), laterEntry])).documents).toMatchObject([
      { url },
    ]);
  });

  test('rejects an error page', () => {
    expect(() => readDocumentsIndex(ERROR_PAGE)).toThrow('is an error page');
  });

  test('names a renamed field', () => {
    const bytes = encodeIndex([buildEntry(1, { document_url: undefined })]);
    expect(() => readDocumentsIndex(bytes)).toThrow(/unknown layout.*document_url/);
  });
});

describe('fetching', () => {
  let snapshots: SnapshotSet;
  beforeEach(() => {
    snapshots = new SnapshotSet();
  });

  /** Resolves to the serial numbers of the PDFs requested. Only checkpoints reach `snapshots`. */
  async function runFetch({
    entries = [buildEntry(1), buildEntry(2), buildEntry(3)],
    replies = {} as Record<number, Uint8Array | Error>,
    ...overrides
  } = {}) {
    const serialNumbers: number[] = [];
    const downloadBytes = async (url: string) => {
      if (url === DOCUMENTS_INDEX_URL) return encodeIndex(entries);
      const serialNumber = Number(url.match(/\d/));
      serialNumbers.push(serialNumber);
      const reply = replies[serialNumber] ?? (await buildPdf([buildSmpcLines()]));
      if (reply instanceof Error) throw reply;
      return reply;
    };
    await euLabelsSource.fetchSnapshot(
      buildEuFetchContext({
        snapshots,
        downloadBytes,
        labelBudget: 10,
        saveCheckpoint: async (source, snapshot) => snapshots.setSnapshot(source, snapshot),
        ...overrides,
      }),
    );
    return serialNumbers;
  }

  const countLabels = () =>
    snapshots.getRows(euLabelsSource).filter((row) => row.presentations.length > 0).length;

  test('spends the budget on the newest medicines', async () => {
    expect(await runFetch({ labelBudget: 2 })).toEqual([3, 2]);
  });

  test('resumes where the last run stopped', async () => {
    await runFetch({ labelBudget: 2 });
    expect(await runFetch()).toEqual([1]);
  });

  test('downloads again only what changed', async () => {
    await runFetch();
    const entries = [buildEntry(1), buildEntry(2, { last_updated_date: '2026-09-01T09:00:00Z' })];
    expect(await runFetch({ entries })).toEqual([2]);
  });

  test('waits 20 seconds before each PDF', async () => {
    const sleep = jest.fn();
    await runFetch({ sleep });
    expect(sleep.mock.calls).toEqual([[20_000], [20_000], [20_000]]);
  });

  test.each([
    ['a 429', RATE_LIMIT],
    ['an error page sent as a PDF', ERROR_PAGE],
  ])('ends the run at %s and keeps what it got', async (_, reply) => {
    expect(await runFetch({ replies: { 2: reply } })).toEqual([3, 2]);
    expect(countLabels()).toBe(1);
  });

  test('fails when it is throttled before any download', async () => {
    await expect(runFetch({ replies: { 3: RATE_LIMIT } })).rejects.toBe(RATE_LIMIT);
  });

  test.each([
    ['a missing PDF', NOT_FOUND],
    ['an unreadable PDF', TRUNCATED_PDF],
  ])('reports %s and goes on', async (_, reply) => {
    await runFetch({ replies: { 3: reply } });
    expect(countLabels()).toBe(2);
    expect(snapshots.getSnapshot(euLabelsSource).rejections).toEqual([
      expect.stringContaining('3.pdf'),
    ]);
  });

  test('doubles the delay before each retry of an unreadable PDF', async () => {
    const runOn = (today: string) =>
      runFetch({ today, labelBudget: 1, replies: { 3: TRUNCATED_PDF } });
    expect(await runOn('2026-09-01')).toEqual([3]);
    expect(await runOn('2026-09-02')).toEqual([3]);
    expect(await runOn('2026-09-03')).toEqual([2]);
    expect(await runOn('2026-09-04')).toEqual([3]);
  });

  test('keeps the earlier text and its date when a new version is unreadable', async () => {
    await runFetch({ today: '2026-08-01', entries: [buildEntry(1)] });
    const entries = [buildEntry(1, { last_updated_date: '2026-09-01T09:00:00Z' })];
    await runFetch({ entries, replies: { 1: TRUNCATED_PDF } });
    expect(snapshots.getRows(euLabelsSource)).toMatchObject([
      {
        retrievedDate: '2026-08-01',
        presentations: [{ indicationText: 'Treatment of gout in adults.' }],
      },
    ]);
  });
});
