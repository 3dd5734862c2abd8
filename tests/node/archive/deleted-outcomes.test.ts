import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { runDay } from './publisher';

const OPEN_LINE = 'Velmora,,Norvane,gout,new use,2026-06-10,https://example.org/1,2026-06-15,';
const OUTCOME_LINE = `${OPEN_LINE}complete response`;
const EXPIRED_LINE = OPEN_LINE.replace('2026-06-10', '2026-01-10');

const createDirectory = setUpTemporaryDirectories();

async function listNamesWithOutcome(
  directory,
  day,
  actionDateLines,
  eventKind = 'completeResponse',
) {
  const { medicines } = await runDay(directory, day, { actionDateLines });
  return medicines.flatMap(({ us }) =>
    us.events.filter(({ kind }) => kind === eventKind).map(() => us.name),
  );
}

test.each([
  ['stays when its line is deleted', [], ['Velmora']],
  [
    'stays when a resubmission replaces its line',
    [OPEN_LINE.replace('2026-06-10', '2027-01-10').replace('org/1', 'org/2')],
    ['Velmora'],
  ],
  ['is not repeated by a corrected date', [OUTCOME_LINE.replace('06-10', '06-11')], ['Velmora']],
  ['follows a corrected product', [OUTCOME_LINE.replace('Velmora', 'Quorzel')], ['Quorzel']],
  ['is removed by clearing its cell', [OPEN_LINE], []],
  ['is removed by hiding its line', [`${OPEN_LINE}hidden`], []],
])("an action date's outcome %s", async (_, lines, expectedNames) => {
  const directory = createDirectory();
  await runDay(directory, 0, { actionDateLines: [OUTCOME_LINE] });
  await runDay(directory, 1, { actionDateLines: lines });
  expect(await listNamesWithOutcome(directory, 2, lines)).toEqual(expectedNames);
});

test.each([
  ['stays when its line is deleted', [], ['Velmora']],
  ['is removed by moving its date', [OPEN_LINE.replace('org/1', 'org/2')], []],
  ['is removed by hiding its line', [`${EXPIRED_LINE}hidden`], []],
])('an unknown outcome %s', async (_, lines, expectedNames) => {
  const directory = createDirectory();
  await runDay(directory, 0, { actionDateLines: [EXPIRED_LINE] });
  expect(await listNamesWithOutcome(directory, 1, lines, 'outcomeUnknown')).toEqual(expectedNames);
});
