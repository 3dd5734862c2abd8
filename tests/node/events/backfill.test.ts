import { isBackfill, READER_VERSIONS } from '@release/records/events/backfill';

import { buildEvent } from '../../support/event-builders';

const PREVIOUS_RELEASE = {
  metadata: {
    publishedAt: '2026-09-01T06:00:00.000Z',
    sources: ['drugs-fda', 'union-register-pages'].map((id) => ({ id, dataDate: '2026-08-28' })),
  },
  readerVersions: READER_VERSIONS,
};
const OLD_READER_RELEASE = { ...PREVIOUS_RELEASE, readerVersions: undefined };

test.each([
  ['of a first release', '2026-09-01', 'drugs-fda', null, true],
  ['reported five months late', '2026-04-01', 'drugs-fda', PREVIOUS_RELEASE, false],
  ['without a date', null, 'drugs-fda', PREVIOUS_RELEASE, false],
  ['that a provider adds after years', '2019-04-01', 'drugs-fda', PREVIOUS_RELEASE, true],
  ['from the past of a new source', '2026-08-20', 'purple-book', PREVIOUS_RELEASE, true],
  ['of today from a new source', '2026-09-02', 'purple-book', PREVIOUS_RELEASE, false],
  ['that the old reader missed', '2026-08-20', 'drugs-fda', OLD_READER_RELEASE, true],
  ['after the last file of the old reader', '2026-08-30', 'drugs-fda', OLD_READER_RELEASE, false],
  ['from the first read of a page', '2026-04-01', 'union-register-pages', PREVIOUS_RELEASE, true],
])('isBackfill for an event %s', (_description, date, sourceId, previousRelease, expected) => {
  expect(isBackfill(buildEvent('approved', date, { sourceId }), previousRelease)).toBe(expected);
});
