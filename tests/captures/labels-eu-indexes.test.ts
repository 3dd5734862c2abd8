import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import difference from 'lodash/difference';

import { getProductKey } from '@release/labels/refile-eu-labels';
import { readEmaMedicines } from '@release/sources/eu/ema-medicines';
import { readDocumentsIndex } from '@release/sources/labels/documents-index';
import { readAnnexIndex, readPageAnnexes } from '@release/sources/labels/register-annexes';

import { CAPTURES_DIRECTORY } from './support';

const readCapture = (file: string) => readFileSync(path.join(CAPTURES_DIRECTORY, file));

let medicines;
beforeAll(async () => {
  const file = 'eu/ema-medicines/2026-07-06/medicines-output-medicines-report_en.xlsx';
  medicines = (await readEmaMedicines(readCapture(file))).rows;
});

describe("EMA's whole documents index", () => {
  // The rows linked by `url_slug` are the corrections of the file's author, and are not input.
  const rows = JSON.parse(
    gunzipSync(readCapture('formats/ema-documents.converted.json.gz')).toString(),
  ).filter((row) => row.document_type === 'product-information');
  const entries = rows
    .filter((row) => row.link_method === 'product_number')
    .map((row) => ({
      name: row.title,
      type: row.document_type,
      ema_product_number: row.ema_product_number,
      first_published_date: `${row.first_published_date}T00:00:00Z`,
      last_updated_date: row.last_updated_date ? `${row.last_updated_date}T00:00:00Z` : '',
      document_url: row.url,
    }));
  const readDocuments = () =>
    readDocumentsIndex(Buffer.from(JSON.stringify({ data: entries })), medicines).documents;

  test('the 27 misfiled labels move, and otherwise only two of ended authorisations', () => {
    const filedNumbers = new Map(
      entries.map((entry) => [entry.document_url, entry.ema_product_number]),
    );
    const moves = readDocuments()
      .filter(({ sourceUrl, productNumber }) => filedNumbers.get(sourceUrl) !== productNumber)
      .map((document) => `${document.sourceUrl} ${getProductKey(document)}`);
    const corrections = rows
      .filter((row) => row.link_method === 'url_slug')
      .map((row) => `${row.url} ${getProductKey({ productNumber: row.ema_product_number })}`);
    expect(corrections).toHaveLength(27);
    expect(difference(corrections, moves)).toEqual([]);
    expect(difference(moves, corrections).sort()).toEqual([
      expect.stringContaining('docetaxel-mylan'),
      expect.stringContaining('vibativ'),
    ]);
  });

  test('every authorised medicine has a label', () => {
    const labelKeys = new Set(readDocuments().map(getProductKey));
    const authorised = medicines.filter(({ status }) => status === 'authorised');
    expect(authorised.filter((medicine) => !labelKeys.has(getProductKey(medicine)))).toEqual([]);
  });
});

test("the Register's product file gives each active human product its English annex", () => {
  const { documents, rejections } = readAnnexIndex(
    readCapture('labels/eu/ods_products.trimmed.json'),
    medicines,
  );
  expect(rejections).toEqual([]);
  expect(documents).toHaveLength(9);
  expect(documents.find(({ euNumber }) => euNumber === 'EU/1/23/1728')).toMatchObject({
    productNumber: medicines.find(
      ({ name, status }) => name === 'Tibsovo' && status === 'authorised',
    ).productNumber,
    sourceUrl: expect.stringMatching(/^https:.*\/2024\/20241212164768\/anx_164768_en\.pdf$/),
  });
});

test("a product's page lists its annexes, newest first", () => {
  const annexes = readPageAnnexes(readCapture('events/eu/union-register/h1251.htm').toString());
  expect([annexes[0].updatedAt, annexes.at(-1).updatedAt]).toEqual(['2026-10-12', '2018-02-08']);
});
