import { findAuthorisationGap } from '@/models/authorisation-gap';

import { buildEuRecord } from '../../support/eu-builders';

function findGap({ us = {}, eu = {}, events = [] }) {
  return findAuthorisationGap({
    medicine: {
      id: 'eu-009001',
      us: { status: 'approved', approvalDate: '2024-01-24', ...us },
      eu: buildEuRecord({ status: 'authorised', authorisationDate: '2024-02-03', ...eu }),
    },
    events,
  });
}

test.each([
  ['2024-02-03', { laterRegion: 'EU', dayCount: 10 }],
  ['2024-01-04', { laterRegion: 'US', dayCount: 20 }],
])('the gap belongs to the later region, with an EU date of %s', (authorisationDate, expected) => {
  expect(findGap({ eu: { authorisationDate } })).toEqual(expected);
});

test('an earlier EU application that failed leaves the gap', () => {
  expect(findGap({ eu: { namesakes: [{ key: 'eu-000001', status: 'refused' }] } })).not.toBeNull();
});

test.each([
  ['a first sighting', { eu: { authorisationDate: null, firstSeenInRegisterDate: '2024-02-03' } }],
  ['a refused EU application', { eu: { status: 'refused' } }],
  ['an EU generic', { eu: { isGeneric: true } }],
  ['a second EU authorisation', { eu: { namesakes: [{ key: 'eu-000001', status: 'expired' }] } }],
  ['an undated US record', { us: { approvalDate: null } }],
  ['an undated US application', { events: [{ kind: 'approved', date: null }] }],
  ['a US approval older than the central procedure', { us: { approvalDate: '1990-05-01' } }],
])('%s gives no gap', (_, overrides) => {
  expect(findGap(overrides)).toBeNull();
});
