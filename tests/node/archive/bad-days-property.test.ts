import * as fc from 'fast-check';
import compact from 'lodash/compact';

import { EMA_ROW } from '../../support/provider-files';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildSubmission } from '../../support/us-builders';
import { ACTION_DATE_LINE, buildApplications, buildEmaRows, getDate, runDay } from './publisher';

const SWITCH_DAY = 3;
const SUPPLEMENT_DAY = 10;

const createDirectory = setUpTemporaryDirectories();

/** What the providers would send without a fault. Velmora gains two events on the way. */
function buildSoundFiles(day) {
  const applications = buildApplications();
  if (day >= SUPPLEMENT_DAY) {
    applications[0].submissions.push(
      buildSubmission(getDate(SUPPLEMENT_DAY), 'SUPPL', 'AP', 'EFFICACY'),
    );
  }
  return {
    day,
    emaRows: buildEmaRows({ 'Conditional approval': day < SWITCH_DAY ? 'Yes' : 'No' }),
    applications,
    actionDateLines: [ACTION_DATE_LINE, ACTION_DATE_LINE.replace('Tessaprin', 'Ferrolix')],
  };
}

const FAULTS = {
  blankCell: (files, { rowIndex, column }) => (files.emaRows[rowIndex][column] = null),
  garbledCell: (files, { rowIndex, column }) => (files.emaRows[rowIndex][column] = 'R/0023'),
  futureCell: (files, { rowIndex, column }) => (files.emaRows[rowIndex][column] = '01/01/2204'),
  omittedEmaRow: (files, { rowIndex }) => files.emaRows.splice(rowIndex, 1),
  truncatedTable: (files) => files.emaRows.splice(6),
  omittedApplication: (files, { rowIndex }) => files.applications.splice(rowIndex, 1),
  omittedField: (files, { rowIndex, field }) => delete files.applications[rowIndex][field],
  omittedSubmission: (files, { rowIndex }) => files.applications[rowIndex].submissions?.pop(),
  deletedActionDate: (files) => files.actionDateLines.shift(),
  rejectedActionDate: (files) =>
    (files.actionDateLines[0] = ACTION_DATE_LINE.replace('2027', 'soon')),
  futureSources: (files) => (files.dataDate = '2031-01-01'),
  futureClock: (files) => (files.day += 2000),
  hostDown: (files) => (files.isHostDown = true),
};

const dayArbitrary = fc.record({
  elapsedDays: fc.constantFrom(1, 2, 9, 31),
  faults: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(FAULTS)),
      rowIndex: fc.nat(1),
      column: fc.constantFrom(...Object.keys(EMA_ROW)),
      field: fc.constantFrom('application_number', 'sponsor_name', 'submissions', 'products'),
    }),
    { maxLength: 4 },
  ),
});

/** An unknown outcome is derived from the clock, so a corrected clock must retract it. */
function listEvents(record) {
  return record.events
    .filter(({ kind }) => kind !== 'outcomeUnknown')
    .map(({ kind, date }) => `${kind} ${date}`);
}

test('no sequence of bad days loses an id or an event', async () => {
  const property = fc.asyncProperty(
    fc.array(dayArbitrary, { minLength: 3, maxLength: 6 }),
    async (days) => {
      const directory = createDirectory();
      let day = 0;
      let previous = await runDay(directory, day, buildSoundFiles(day));
      for (const { elapsedDays, faults } of days) {
        day += elapsedDays;
        const files = buildSoundFiles(day);
        for (const fault of faults) FAULTS[fault.name](files, fault);
        const current = await runDay(directory, files.day, files);

        for (const { aliases, us, eu } of previous.medicines) {
          expect(aliases.filter((alias) => !current.findMedicine(alias))).toEqual([]);
          for (const record of compact([us, eu])) {
            const successor = current.findMedicine(record.key)[record === us ? 'us' : 'eu'];
            expect(listEvents(successor)).toEqual(expect.arrayContaining(listEvents(record)));
          }
        }
        previous = current;
      }
    },
  );
  await fc.assert(property, { seed: 20260701, numRuns: 30 });
});
