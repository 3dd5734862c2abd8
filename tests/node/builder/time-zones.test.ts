import { runTypeScriptFile } from '../../support/child-processes';

function runDateRules(timeZone) {
  const { status, stdout, stderr } = runTypeScriptFile(require.resolve('./print-dates'), [], {
    TZ: timeZone,
  });
  if (status !== 0) throw new Error(stderr);
  return JSON.parse(stdout);
}

let utcResults;

beforeAll(() => {
  utcResults = runDateRules('UTC');
});

describe.each([
  {
    timeZone: 'Pacific/Pago_Pago',
    localDate: '2027-02-28',
    week: { startDate: '2027-02-22', endDate: '2027-03-01' },
    pendingDates: ['2027-02-27'],
  },
  {
    timeZone: 'Pacific/Kiritimati',
    localDate: '2027-03-02',
    week: { startDate: '2027-02-24', endDate: '2027-03-03' },
    pendingDates: ['2027-02-27', '2027-02-28', '2027-03-01'],
  },
])('in $timeZone', ({ timeZone, localDate, week, pendingDates }) => {
  let results;

  beforeAll(() => {
    results = runDateRules(timeZone);
  });

  test('a calendar date does not move', () => {
    expect(results.calendarDates).toEqual({
      parsedDate: '2027-03-01',
      workbookDate: '2027-03-01',
      utcDate: '2027-03-01',
      dateAfter67Days: '2027-05-07',
      dayCount: 28,
      formattedDate: '1 Mar 2027',
      formattedMonth: 'March 2027',
    });
  });

  test('the week is counted from the local day', () => {
    expect(results).toMatchObject({ localDate, week });
  });

  test('a decision is pending from the local day after its date', () => {
    expect(results.pendingDates).toEqual(pendingDates);
  });

  test('the sample release has the same bytes as in UTC', () => {
    expect(results.releaseSha256).toBe(utcResults.releaseSha256);
  });
});
