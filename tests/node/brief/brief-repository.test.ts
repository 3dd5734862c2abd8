import { getWeek } from '@/models/brief/week';
import { findEarlierNewsDate, listBriefEntries } from '@/storage/release/brief-repository';
import { insertMedicines } from '@/storage/release/medicine-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { buildEvent } from '../../support/event-builders';
import { createReleaseDatabase } from '../../support/release-database';
import { buildUsRecord } from '../../support/us-builders';

// 2 to 8 January.
const WEEK = getWeek('2027-01-08');

async function createDatabaseWith({ usEvents = [], euEvents = [] }) {
  const database = await createReleaseDatabase();
  const [us, eu] = [buildUsRecord({ events: usEvents }), buildEuRecord({ events: euEvents })];
  await insertMedicines(database, [{ id: eu.key, aliases: [], us, eu }]);
  return database;
}

async function listSections(...euEvents) {
  const entries = await listBriefEntries(await createDatabaseWith({ euEvents }), WEEK);
  return entries.map(({ section }) => section);
}

test.each([
  ['authorised', ['authorised']],
  ['newUseAuthorised', ['newUses']],
  ['positiveOpinion', ['recommended']],
  ['negativeOpinion', ['negativeOrWithdrawn']],
  ['opinion', ['otherOpinions']],
  ['uncertainOpinion', ['otherOpinions']],
  ['variationOpinion', ['otherOpinions']],
  ['indicationsChanged', ['labelChanges']],
  ['boxedWarningChanged', ['labelChanges']],
  ['dosingChanged', []],
])('the sections of the kind %s are %j', async (kind, expectedSections) => {
  expect(await listSections(buildEvent(kind, '2027-01-05'))).toEqual(expectedSections);
});

test.each([
  ['2027-01-01', 0],
  ['2027-01-02', 1],
  ['2027-01-09', 1],
  ['2027-01-10', 0],
  [null, 0],
])('an event of %s makes %i entries in the current week', async (date, expectedCount) => {
  expect(await listSections(buildEvent('authorised', date))).toHaveLength(expectedCount);
});

test.each([
  ['2027-01-02', 'authorised'],
  ['2027-01-01', 'newlyConfirmed'],
  [undefined, 'newlyConfirmed'],
])('a first sighting whose previous check is %s is %s', async (earliestDate, expectedSection) => {
  const event = buildEvent('firstSeenInRegister', '2027-01-06', { earliestDate });
  expect(await listSections(event)).toEqual([expectedSection]);
});

test('entries are newest first, and within a day in the order of the sections', async () => {
  expect(
    await listSections(
      buildEvent('indicationsChanged', '2027-01-04'),
      buildEvent('newUseAuthorised', '2027-01-04'),
      buildEvent('suspended', '2027-01-07'),
    ),
  ).toEqual(['negativeOrWithdrawn', 'newUses', 'labelChanges']);
});

test.each([
  [{}, '2026-09-10'],
  [{ region: 'EU' }, '2026-06-25'],
  [{ medicineIds: ['eu-009999'] }, null],
])('the latest earlier news in the scope %j is of %s', async (scope, expectedDate) => {
  const database = await createDatabaseWith({
    usEvents: [
      buildEvent('approved', '2026-09-10'),
      buildEvent('announced', '2026-09-14', { isDuplicate: true }),
      buildEvent('dosingChanged', '2026-11-02'),
    ],
    euEvents: [buildEvent('positiveOpinion', '2026-06-25'), buildEvent('authorised', '2027-01-02')],
  });
  expect(await findEarlierNewsDate(database, WEEK, scope)).toBe(expectedDate);
});
