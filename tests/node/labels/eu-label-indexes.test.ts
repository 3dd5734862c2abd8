import { readDocumentsIndex } from '@release/sources/labels/documents-index';
import { readAnnexIndex } from '@release/sources/labels/register-annexes';

import { buildEmaMedicine, buildEmaOpinion } from '../../support/eu-builders';
import { buildDocumentEntry } from '../../support/label-builders';
import { buildRegisterProduct, getAnnexUrl } from '../../support/register-annexes';

const EARLIER_NUMBER = 'EMEA/H/C/000700';
const CURRENT_NUMBER = 'EMEA/H/C/009001';
const encodeIndex = (data: object[]) => Buffer.from(JSON.stringify({ data }));

describe("EMA's documents index", () => {
  const readDocuments = (entries, medicines = []) =>
    readDocumentsIndex(encodeIndex(entries.map(buildDocumentEntry)), medicines).documents;

  test.each([
    ['a veterinary product', { ema_product_number: 'EMEA/V/C/009002' }],
    ['a draft', { name: 'Velmora - Product Information pending endorsement' }],
    ['a spreadsheet', { document_url: 'https://www.ema.europa.eu/2.xls' }],
    ['another type of document', { type: 'assessment-report' }],
    ['a link to another host', { document_url: 'https://example.org/2.pdf' }],
    ['a malformed date', { last_updated_date: '01/05/2026' }],
  ])('leaves out %s', (_, overrides) => {
    const entries = [{}, { ema_product_number: 'EMEA/H/C/009002', ...overrides }];
    expect(readDocuments(entries)).toMatchObject([{ productNumber: CURRENT_NUMBER }]);
  });

  test('takes a title without "EPAR"', () => {
    const url = 'https://www.ema.europa.eu/velmora-product-information_en.pdf';
    expect(
      readDocuments([{ name: 'Velmora : Product information', document_url: url }]),
    ).toHaveLength(1);
  });

  test('takes the latest of two documents of one product', () => {
    const updatedAt = '2026-06-01T09:00:00Z';
    expect(readDocuments([{}, { last_updated_date: updatedAt }])).toMatchObject([{ updatedAt }]);
  });

  test.each([
    ['an authorised namesake', 'refused', buildEmaMedicine(), CURRENT_NUMBER],
    [
      'a namesake with an opinion',
      'refused',
      buildEmaOpinion({ opinionDate: '2026-02-26' }),
      CURRENT_NUMBER,
    ],
    ['an authorised namesake', 'withdrawn', buildEmaMedicine(), CURRENT_NUMBER],
    [
      'a namesake authorised after its date',
      'expired',
      buildEmaMedicine({ authorisationDate: '2026-07-01' }),
      EARLIER_NUMBER,
    ],
  ])(
    'with %s, files the label of a %s application correctly',
    (_, status, namesake, productNumber) => {
      const medicines = [buildEmaMedicine({ productNumber: EARLIER_NUMBER, status }), namesake];
      expect(readDocuments([{ ema_product_number: EARLIER_NUMBER }], medicines)).toMatchObject([
        { productNumber },
      ]);
    },
  );

  test('rejects an error page', () => {
    expect(() => readDocumentsIndex(Buffer.from('<html>429</html>'), [])).toThrow('error page');
  });

  test('names a renamed field', () => {
    expect(() => readDocuments([{ document_url: undefined }])).toThrow(/layout.*document_url/);
  });
});

describe("the Register's product file", () => {
  const readDocuments = (products, medicines = [buildEmaMedicine()]) =>
    readAnnexIndex(encodeIndex(products), medicines).documents;

  test('dates an annex by its address, and asks for it over HTTPS', () => {
    expect(readDocuments([buildRegisterProduct()])).toMatchObject([
      { sourceUrl: getAnnexUrl(), updatedAt: '2026-03-02' },
    ]);
  });

  test('joins a differently named product by its link to EMA', () => {
    const product = { ...buildRegisterProduct(), Name: [{ Text: 'Velmoranib Northfield' }] };
    expect(readDocuments([product])).toHaveLength(1);
  });

  test('ignores a link to a failed application of the same name', () => {
    const medicines = [
      buildEmaMedicine({ productNumber: EARLIER_NUMBER, status: 'applicationWithdrawn' }),
      buildEmaMedicine({ url: 'https://www.ema.europa.eu/en/medicines/human/EPAR/velmora-0' }),
    ];
    expect(readDocuments([buildRegisterProduct()], medicines)).toMatchObject([
      { productNumber: CURRENT_NUMBER },
    ]);
  });

  test("does not give a withdrawn namesake's annex to the authorised medicine", () => {
    const withdrawn = { ...buildRegisterProduct(), Status: 'Withdrawn' };
    expect(readDocuments([withdrawn, buildRegisterProduct({ name: 'Orbexa' })])).toEqual([]);
  });
});
