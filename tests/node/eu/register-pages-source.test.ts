import range from 'lodash/range';

import { RequestError } from '@/services/request-error';
import { readRegisterPage } from '@/models/eu/register-procedures';
import { listPageRequests } from '@release/sources/eu/register-page-queue';
import { unionRegisterPagesSource } from '@release/sources/eu/union-register-pages';

import {
  buildEmaMedicine,
  buildEmaOpinion,
  buildEuFetchContext,
  buildEuInput,
  buildRegisterEntry,
  buildRegisterPage,
} from '../../support/eu-builders';

const PAGE_HTML = `<script>\r\nvar dataSet_proc = ${JSON.stringify(
  [
    ['Centralised - Authorisation', '2025-05-05'],
    ['Centralised - Authorisation', '2024-03-21'],
    ['Centralised - Variation', null],
    ['Centralised - Authorisation - Switch to non-conditional', '2026-04-24'],
  ].map(([type, date]) => ({ type, ema_number: 'EMEA/H/C/9001/X/2', decision: { date } })),
)};\r\n</script>`;

const THREE_PRODUCTS = {
  medicines: [
    buildEmaMedicine({ productNumber: 'EMEA/H/C/009003', name: 'Standard' }),
    buildEmaMedicine({
      productNumber: 'EMEA/H/C/009002',
      name: 'Conditional',
      isConditional: true,
    }),
    buildEmaOpinion({ name: 'Undated' }),
  ],
  entries: [
    { euNumber: 'EU/1/24/9003', name: 'Standard' },
    { euNumber: 'EU/1/24/9002', name: 'Conditional' },
    { euNumber: 'EU/1/26/9001', name: 'Undated' },
  ],
};

function createDownloadMock() {
  return jest.fn().mockResolvedValue(Buffer.from(PAGE_HTML));
}

function fetchPages(sources, contextOverrides = {}) {
  const { snapshots } = buildEuInput(sources);
  return unionRegisterPagesSource.fetchSnapshot(
    buildEuFetchContext({ snapshots, downloadBytes: createDownloadMock(), ...contextOverrides }),
  );
}

function listSerialNumbers(snapshot) {
  return snapshot.rows.map((page) => page.serialNumber);
}

test('reads the first authorisation and the switch from the procedure list', () => {
  expect(readRegisterPage(PAGE_HTML)).toEqual({
    recordKey: 'eu-009001',
    authorisationDate: '2024-03-21',
    switchDate: '2026-04-24',
    decisionDates: ['2024-03-21', '2025-05-05', '2026-04-24'],
  });
});

test('spends the budget on missing dates, then on conditional products', async () => {
  expect(listSerialNumbers(await fetchPages(THREE_PRODUCTS, { registerPageBudget: 2 }))).toEqual([
    '9001',
    '9002',
  ]);
});

function buildProducts(overridesBySerialNumber) {
  const products = Object.entries(overridesBySerialNumber);
  return {
    medicines: products.map(([name, overrides]) =>
      buildEmaMedicine({ productNumber: `EMEA/H/C/${name}`, name, ...overrides }),
    ),
    entries: products.map(([name]) => ({ euNumber: `EU/1/12/${name}`, name })),
  };
}

test('reads the page of a generic from before 2019 ahead of a newer product', async () => {
  const products = buildProducts({
    701: { isGeneric: true, authorisationDate: '2012-03-21' },
    702: {},
  });
  expect(listSerialNumbers(await fetchPages(products))).toEqual(['701', '702']);
});

test('reads the pages of the numbers that the active list skips last', async () => {
  const products = buildProducts({ '098': {}, 101: {} });
  expect(listSerialNumbers(await fetchPages(products))).toEqual(['101', '098', '099', '100']);
});

test('requests no pages for the gap before a mistyped number', async () => {
  const products = buildProducts({ 701: {}, 7002: {} });
  expect(listSerialNumbers(await fetchPages(products))).toEqual(['7002', '701']);
});

test('saves a checkpoint after 25 pages', async () => {
  const saveCheckpoint = jest.fn();
  const products = buildProducts(Object.fromEntries(range(701, 731).map((number) => [number, {}])));
  await fetchPages(products, { registerPageBudget: 30, saveCheckpoint });
  expect(saveCheckpoint.mock.calls.map(([, { rows }]) => rows.length)).toEqual([25]);
});

test('keeps the pages of earlier runs, and continues with the next', async () => {
  const snapshot = await fetchPages(
    { ...THREE_PRODUCTS, pages: [buildRegisterPage()] },
    { registerPageBudget: 1 },
  );
  expect(listSerialNumbers(snapshot)).toEqual(['9001', '9002']);
});

test.each([
  ['a standard product', {}, {}, 0],
  ['an unchanged conditional product', { isConditional: true }, {}, 0],
  ['a conditional product after 30 days', { isConditional: true }, { readDate: '2026-08-02' }, 1],
  [
    'a product whose conditional flag was cleared since',
    { lastUpdatedDate: '2026-08-25' },
    { wasConditional: true },
    1,
  ],
  [
    'a product whose switch is dated',
    { lastUpdatedDate: '2026-08-25' },
    { wasConditional: true, switchDate: '2026-04-24' },
    0,
  ],
  ['a product that is still undated', { authorisationDate: null }, { authorisationDate: null }, 1],
  [
    'an undated product on the same day',
    { authorisationDate: null },
    { authorisationDate: null, readDate: '2026-09-01' },
    0,
  ],
])(
  'rereading the page of %s',
  async (_description, medicineOverrides, pageOverrides, expectedCount) => {
    const downloadBytes = createDownloadMock();
    const pages = [buildRegisterPage({ readDate: '2026-08-20', ...pageOverrides })];
    await fetchPages(
      { medicines: [buildEmaMedicine(medicineOverrides)], entries: [buildRegisterEntry()], pages },
      { downloadBytes },
    );
    expect(downloadBytes).toHaveBeenCalledTimes(expectedCount);
  },
);

test('reports an error page and continues', async () => {
  const downloadBytes = createDownloadMock().mockResolvedValueOnce(
    Buffer.from('<html>Sorry</html>'),
  );
  const snapshot = await fetchPages(THREE_PRODUCTS, { downloadBytes });
  expect(listSerialNumbers(snapshot)).toEqual(['9002', '9003']);
  expect(snapshot.rejections).toEqual([expect.stringContaining('h9001.htm')]);
});

test('gives the turn of a page that waits for a retry to the next', async () => {
  const { snapshots } = buildEuInput(THREE_PRODUCTS);
  const downloadBytes = createDownloadMock().mockResolvedValueOnce(
    Buffer.from('<html>Sorry</html>'),
  );
  const context = buildEuFetchContext({ snapshots, downloadBytes, registerPageBudget: 1 });
  snapshots.setSnapshot(
    unionRegisterPagesSource,
    await unionRegisterPagesSource.fetchSnapshot(context),
  );
  expect(listSerialNumbers(await unionRegisterPagesSource.fetchSnapshot(context))).toEqual([
    '9002',
  ]);
});

test('stops at a rate limit and keeps what it has read', async () => {
  const downloadBytes = createDownloadMock()
    .mockResolvedValueOnce(Buffer.from(PAGE_HTML))
    .mockRejectedValueOnce(new RequestError('rateLimited', 'Too many requests'));
  expect(listSerialNumbers(await fetchPages(THREE_PRODUCTS, { downloadBytes }))).toEqual(['9001']);
});

test('fails when the host does not answer', async () => {
  const downloadBytes = jest.fn().mockRejectedValue(new RequestError('timeout', 'No answer'));
  await expect(fetchPages(THREE_PRODUCTS, { downloadBytes })).rejects.toThrow('No answer');
});

test.each([
  ['lacks a later decision', ['2026-05-04'], 1],
  ['has a later decision', ['2026-07-27'], 0],
])(
  'after a positive opinion on a change, the request count for a page that %s',
  (_description, decisionDates, expectedCount) => {
    const input = {
      medicines: [buildEmaMedicine()],
      entries: [buildRegisterEntry()],
      variations: [{ recordKey: 'eu-009001', outcome: 'positive', date: '2026-06-25' }],
      pages: [buildRegisterPage({ decisionDates })],
    };
    expect(listPageRequests(input, '2026-08-03')).toHaveLength(expectedCount);
  },
);
