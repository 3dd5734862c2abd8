import { getRegisterPageUrl } from '@/models/eu/register-list';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { DOCUMENTS_INDEX_URL } from '@release/sources/labels/documents-index';
import { euLabelsSource } from '@release/sources/labels/eu-labels';
import { REGISTER_PRODUCTS_URL } from '@release/sources/labels/register-annexes';
import { MAX_PDF_BYTE_COUNT } from '@release/sources/size-limits';

import { buildEmaMedicine, setRows } from '../../support/eu-builders';
import {
  buildDocumentEntry,
  buildEuLabelRow,
  buildPdf,
  buildSmpcLines,
} from '../../support/label-builders';
import { buildRegisterProduct, getAnnexUrl } from '../../support/register-annexes';
import { sendRateLimit, setUpLabelFetch } from './label-fetch-harness';

const PRODUCTS = ['Velmora', 'Orbexa', 'Nuvexa'].map((name, index) => ({
  name,
  serialNumber: 9001 + index,
  productNumber: `EMEA/H/C/00${9001 + index}`,
}));
const ANNEX_DATE = '2026-03-02';
const ANNEX_URLS = PRODUCTS.map(({ serialNumber }) => getAnnexUrl(ANNEX_DATE, serialNumber));
const EMA_URLS = PRODUCTS.map(({ name }) => `https://www.ema.europa.eu/${name}.pdf`);
const TRUNCATED_PDF = '%PDF-1.7 truncated';

const harness = setUpLabelFetch(euLabelsSource);
const listSources = () => harness.getRows().map(({ source }) => source);
function setMedicines(firstStatus = 'authorised') {
  const medicines = PRODUCTS.map(buildEmaMedicine);
  medicines[0].status = firstStatus;
  setRows(harness.snapshots, emaMedicinesSource, medicines);
}
beforeEach(() => setMedicines());

/** Resolves to the URLs of the PDFs requested. */
async function fetchLabels({
  annexDate = ANNEX_DATE,
  emaDate = '2026-02-01',
  indications = undefined,
  routes = {},
  ...overrides
} = {}) {
  const pdf = await buildPdf([buildSmpcLines({ indications })]);
  const annexUrls = PRODUCTS.map(({ serialNumber }) => getAnnexUrl(annexDate, serialNumber));
  const products = PRODUCTS.map((product) => buildRegisterProduct({ ...product, date: annexDate }));
  const entries = PRODUCTS.map(({ productNumber }, index) =>
    buildDocumentEntry({
      ema_product_number: productNumber,
      document_url: EMA_URLS[index],
      last_updated_date: `${emaDate}T09:00:00Z`,
    }),
  );
  const allRoutes = {
    ...Object.fromEntries([...annexUrls, ...EMA_URLS].map((url) => [url, pdf])),
    [REGISTER_PRODUCTS_URL]: JSON.stringify({ data: products }),
    [DOCUMENTS_INDEX_URL]: JSON.stringify({ data: entries }),
    ...routes,
  };
  const urls = await harness.runFetch(allRoutes, { labelBudget: 1, ...overrides });
  return [...new Set(urls.filter((url) => url.endsWith('.pdf')))];
}

describe('queue', () => {
  test('fills every label from the annexes, whatever the budget', async () => {
    expect(await fetchLabels()).toEqual(ANNEX_URLS);
  });

  test('downloads nothing with a budget of 0', async () => {
    expect(await fetchLabels({ labelBudget: 0 })).toEqual([]);
  });

  test('downloads nothing twice', async () => {
    await fetchLabels();
    expect(await fetchLabels()).toEqual([]);
  });

  test("replaces annexes with EMA's newer PDFs within the budget, and reports the rest", async () => {
    await fetchLabels({ emaDate: '2026-05-01' });
    expect(listSources()).toEqual(['ema', 'unionRegister', 'unionRegister']);
    expect(harness.getSnapshot().notes).toContain('backlog of EMA PDFs: 2');
  });

  test("replaces EMA's PDF with a newer annex", async () => {
    await fetchLabels({ emaDate: '2026-05-01' });
    await fetchLabels({ emaDate: '2026-05-01', annexDate: '2026-08-01' });
    expect(listSources()[0]).toBe('unionRegister');
  });

  test('spends the budget on authorised medicines first', async () => {
    setMedicines('withdrawn');
    expect((await fetchLabels({ emaDate: '2026-05-01' })).at(-1)).toBe(EMA_URLS[1]);
  });

  test('skips a medicine without a product number', async () => {
    harness.snapshots.getRows(emaMedicinesSource)[0].productNumber = 'R/0023';
    expect(await fetchLabels()).toEqual(ANNEX_URLS.slice(1));
  });

  test('downloads nothing for a refused medicine', async () => {
    setMedicines('refused');
    expect(await fetchLabels()).toEqual(ANNEX_URLS.slice(1));
  });
});

describe('failures', () => {
  test('steps back from an annex without an SmPC', async () => {
    const procedures = [
      ['9001', ANNEX_DATE, 'en'],
      ['8002', '2026-02-20', 'fr'],
      ['8001', '2026-02-10', 'en'],
    ].map(([id, date, code]) => ({ id, decision: { date }, files_anx: [{ code }] }));
    const routes = {
      [ANNEX_URLS[0]]: await buildPdf([['ANNEX II', 'Conditions of supply']]),
      [getRegisterPageUrl('9001')]: `var dataSet_proc = ${JSON.stringify(procedures)};\n`,
      [getAnnexUrl('2026-02-10', 8001)]: await buildPdf([buildSmpcLines()]),
    };
    await fetchLabels({ routes });
    expect(harness.getRows()[0]).toMatchObject({
      source: 'unionRegister',
      updatedAt: '2026-02-10',
    });
  });

  test("uses EMA's PDFs while the Register is down", async () => {
    expect(await fetchLabels({ routes: { [REGISTER_PRODUCTS_URL]: '<html/>' } })).toEqual([
      EMA_URLS[0],
    ]);
  });

  test('stops asking a host that throttles, and keeps what it got', async () => {
    await fetchLabels({
      emaDate: '2026-05-01',
      labelBudget: 3,
      routes: { [EMA_URLS[1]]: sendRateLimit },
    });
    expect(listSources()).toEqual(['ema', 'unionRegister', 'unionRegister']);
  });

  test('continues after oversized PDFs, and reports each', async () => {
    const sendOversizedPdf = (_request, response) =>
      response.set('Content-Length', String(MAX_PDF_BYTE_COUNT + 1)).write('%PDF');
    await fetchLabels({
      routes: Object.fromEntries(ANNEX_URLS.map((url) => [url, sendOversizedPdf])),
    });
    expect(harness.getSnapshot().rejections).toEqual(
      ANNEX_URLS.map((url) => expect.stringContaining(url)),
    );
  });

  test('fails when it is throttled before any download', async () => {
    await fetchLabels();
    const run = fetchLabels({ emaDate: '2026-05-01', routes: { [EMA_URLS[0]]: sendRateLimit } });
    await expect(run).rejects.toMatchObject({ failure: 'rateLimited' });
  });

  test.each([TRUNCATED_PDF, '<html>Error</html>'])(
    'keeps the earlier text and reports the reply %s',
    async (reply) => {
      await fetchLabels({ today: '2026-08-01' });
      await fetchLabels({ emaDate: '2026-08-20', routes: { [EMA_URLS[0]]: reply } });
      expect(harness.getRows()[0]).toMatchObject({
        retrievedDate: '2026-08-01',
        presentations: [{}],
      });
      expect(harness.getSnapshot().rejections).toEqual([expect.stringContaining(EMA_URLS[0])]);
    },
  );

  test('doubles the delay before each retry of an unreadable PDF', async () => {
    const fetchOn = async (today: string) =>
      (
        await fetchLabels({
          today,
          emaDate: '2026-05-01',
          routes: { [EMA_URLS[0]]: TRUNCATED_PDF },
        })
      ).at(-1);
    expect(await fetchOn('2026-09-01')).toBe(EMA_URLS[0]);
    expect(await fetchOn('2026-09-02')).toBe(EMA_URLS[0]);
    expect(await fetchOn('2026-09-03')).toBe(EMA_URLS[1]);
    expect(await fetchOn('2026-09-04')).toBe(EMA_URLS[0]);
  });
});

test('records what a new PDF changed', async () => {
  await fetchLabels({ today: '2026-08-01' });
  await fetchLabels({ emaDate: '2026-08-20', indications: ['Treatment of gout in children.'] });
  expect(harness.getRows()[0].changes).toMatchObject([
    { section: 'indications', date: '2026-08-20', previousDate: ANNEX_DATE },
  ]);
});

describe('a stored text whose PDF was not kept', () => {
  const row = buildEuLabelRow({ updatedAt: '2026-05-01T09:00:00Z', sourceUrl: EMA_URLS[0] });
  beforeEach(() => setRows(harness.snapshots, euLabelsSource, [row]));

  test('is not replaced by an older annex', async () => {
    await fetchLabels();
    expect(harness.getRows()[0]).toEqual(row);
  });

  test('is replaced by its PDF without a change', async () => {
    await fetchLabels({ emaDate: '2026-05-01' });
    expect(harness.getRows()[0]).toMatchObject({ retrievedDate: '2026-09-01', changes: [] });
  });

  test("precedes the replacement of other medicines' annexes", async () => {
    const lastRow = { ...row, productNumber: PRODUCTS[2].productNumber, sourceUrl: EMA_URLS[2] };
    setRows(harness.snapshots, euLabelsSource, [lastRow]);
    expect((await fetchLabels({ emaDate: '2026-05-01' })).at(-1)).toBe(EMA_URLS[2]);
  });
});
