import { getChangeMark, getFingerprint } from '@/models/change-mark';

import { buildEuRecord } from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';

const RECORDS = {
  US: buildUsRecord({ status: 'approved', statusDate: '2024-03-21' }),
  EU: buildEuRecord({ status: 'authorised', statusDate: '2024-03-21' }),
};

function getMarkAfterChange(region, viewedRecord, change) {
  return getChangeMark(
    { region, medicineId: 'id', record: { ...viewedRecord, ...change } },
    { id: getFingerprint(viewedRecord) },
  );
}

test.each(['US', 'EU'])('a delisting in the %s is a change', (region) => {
  const delisting = { sourceId: null, lastListedDate: '2026-07-01' };
  expect(getMarkAfterChange(region, RECORDS[region], { delisting })).toBe('Changed');
});

test.each([
  ['EU', '2024-03-22'],
  ['US', '2024-03-20'],
])('a date in the %s that is corrected to %s is no change', (region, statusDate) => {
  expect(getMarkAfterChange(region, RECORDS[region], { statusDate })).toBeNull();
});

test('a later US decision is a change', () => {
  expect(getMarkAfterChange('US', RECORDS.US, { statusDate: '2024-03-28' })).toBe('Changed');
});

test('a second negative opinion is a change', () => {
  const opinion = { ...RECORDS.EU, status: 'negativeOpinion' };
  expect(getMarkAfterChange('EU', opinion, { statusDate: '2024-07-25' })).toBe('Changed');
});

test.each(['us-900001', 'us-name-veltrana'])(
  'a record that was viewed under the id %s is not new after a merge',
  (viewedId) => {
    const record = { ...RECORDS.US, key: 'us-900001', aliasKeys: ['us-name-veltrana'] };
    const listed = { region: 'US', medicineId: 'eu-009001', record };
    expect(getChangeMark(listed, { [viewedId]: getFingerprint(record) })).toBeNull();
  },
);
