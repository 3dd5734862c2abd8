import { listRecordKeys } from '@/models/us/us-record';

import {
  buildActionDate,
  buildAnnouncement,
  buildApplication,
  buildProduct,
} from '../../support/us-builders';
import { buildRecords, type UsRows } from '../../support/us-sources';

/** The names that the last record of the first release resolves to in the second. */
function listSuccessorNames(firstRows: UsRows, secondRows: UsRows) {
  const previousRecords = buildRecords(firstRows);
  const key = previousRecords.at(-1)!.key;
  return buildRecords(secondRows, previousRecords)
    .filter((record) => listRecordKeys(record).includes(key))
    .map((record) => record.name);
}

test('a pending key follows the approval after its row is deleted', () => {
  const actionDates = [buildActionDate({ product: 'veltranib' })];
  expect(listSuccessorNames({ actionDates }, { applications: [buildApplication()] })).toEqual([
    'Veltrana',
  ]);
});

test('a pending key follows its row when the product gets a brand', () => {
  expect(
    listSuccessorNames(
      { actionDates: [buildActionDate({ product: 'NV-204' })] },
      { actionDates: [buildActionDate({ otherNames: ['NV-204'] })] },
    ),
  ).toEqual(['Veltrana']);
});

test('an announced key follows a corrected spelling', () => {
  expect(
    listSuccessorNames(
      { novel: [buildAnnouncement({ name: 'Veltrna' })] },
      { novel: [buildAnnouncement()] },
    ),
  ).toEqual(['Veltrana']);
});

test.each([
  [['VELTRANIB'], ['VELTRANA'], 'Veltrana'],
  [['VELTRANA', 'TEMBRIO'], ['VELTRANA', 'QUORZEL'], 'Quorzel'],
])('a key follows the renaming of %j to %j', (oldNames, newNames, expectedName) => {
  const buildRows = (names: string[]) => ({
    applications: [buildApplication({ products: names.map((name) => buildProduct(name)) })],
  });
  expect(listSuccessorNames(buildRows(oldNames), buildRows(newNames))).toEqual([expectedName]);
});

test('the key of a removed application does not pass to another with its ingredient', () => {
  const competitor = buildApplication({
    applicationNumber: 'NDA900005',
    products: [buildProduct('TEMBRIO')],
  });
  expect(
    listSuccessorNames({ applications: [buildApplication()] }, { applications: [competitor] }),
  ).toEqual([]);
});
