import { strToU8, zipSync } from 'fflate';

import { parseDrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';

import {
  buildOpenFdaApplication,
  buildOpenFdaProduct,
  buildProduct,
  buildSubmission,
} from '../../support/us-builders';
import { fetchFromReplies } from '../../support/us-sources';

const parseWith = (overrides: object) =>
  parseDrugsFdaApplication(buildOpenFdaApplication(overrides));

describe('parseDrugsFdaApplication', () => {
  test('takes the earliest submission that is both original and approved', () => {
    const submissions = [
      buildSubmission('2021-05-04'),
      buildSubmission('2018-01-09', 'ORIG', 'TA'),
      buildSubmission('2019-02-11', 'SUPPL'),
      buildSubmission('2020-07-21'),
    ];
    expect(parseWith({ submissions })?.approvalDate).toBe('2020-07-21');
  });

  test('leaves out an application with only tentative approvals', () => {
    expect(parseWith({ submissions: [buildSubmission('2018-01-09', 'ORIG', 'TA')] })).toBeNull();
  });

  test('gives no date to an application without an original', () => {
    expect(parseWith({ submissions: undefined })).toMatchObject({ approvalDate: null });
  });

  test('keeps only approved efficacy supplements', () => {
    const submissions = [
      buildSubmission('2025-01-06', 'SUPPL', 'AP', 'EFFICACY'),
      buildSubmission('2025-02-06', 'SUPPL', 'TA', 'EFFICACY'),
      buildSubmission('2025-03-06', 'SUPPL', 'AP', 'LABELING'),
    ];
    expect(parseWith({ submissions })?.efficacySupplementDates).toEqual(['2025-01-06']);
  });

  test('keeps a product marketed while one strength is', () => {
    const products = [
      buildOpenFdaProduct({ marketing_status: 'Discontinued' }),
      buildOpenFdaProduct({ product_number: '002' }),
    ];
    expect(parseWith({ products })?.products).toEqual([buildProduct()]);
  });

  test('orders products by their number', () => {
    const products = [
      buildOpenFdaProduct({ product_number: '002', brand_name: 'TEMBRIO' }),
      buildOpenFdaProduct(),
    ];
    expect(parseWith({ products })?.products).toEqual([buildProduct(), buildProduct('TEMBRIO')]);
  });
});

describe('drugsFdaSource', () => {
  const zipResults = (...results: object[]) =>
    zipSync({
      'part.json': strToU8(JSON.stringify({ meta: { last_updated: '2026-08-28' }, results })),
    });

  function fetchPartitions(...files: (Uint8Array | string)[]) {
    const replies = Object.fromEntries(
      files.map((file, index) => [`https://example.org/${index}.zip`, file]),
    );
    const partitions = Object.keys(replies).map((file) => ({ file }));
    const index = JSON.stringify({ results: { drug: { drugsfda: { partitions } } } });
    return fetchFromReplies(drugsFdaSource, { ...replies, 'download.json': index });
  }

  test('reads every partition, ANDAs included', async () => {
    const generic = buildOpenFdaApplication({ application_number: 'ANDA900009' });
    expect(
      await fetchPartitions(zipResults(buildOpenFdaApplication()), zipResults(generic)),
    ).toMatchObject({
      dataDate: '2026-08-28',
      rows: [{ applicationNumber: 'NDA900001' }, { applicationNumber: 'ANDA900009' }],
    });
  });

  test('reports a malformed application and keeps the others', async () => {
    const malformed = buildOpenFdaApplication({
      application_number: 'NDA900003',
      submissions: [buildSubmission('2024-13-45')],
    });
    expect(await fetchPartitions(zipResults(malformed, buildOpenFdaApplication()))).toMatchObject({
      rows: [{ applicationNumber: 'NDA900001' }],
      rejections: [expect.stringContaining('NDA900003: approvalDate')],
    });
  });

  test('refuses an error page sent as the zip', async () => {
    await expect(fetchPartitions('<html>Unavailable</html>')).rejects.toThrow(
      'Drugs@FDA is an error page',
    );
  });
});
