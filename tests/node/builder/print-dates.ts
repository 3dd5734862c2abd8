// Run as a child process, since Jest cannot change its own time zone: prints the date rules' results.
import {
  addDays,
  countDaysBetween,
  formatDate,
  formatMonth,
  getLocalDate,
  getUtcDate,
  parseCalendarDate,
} from '@/models/calendar-date';
import { getRecentRange } from '@/models/date-range';
import { isDecisionPending } from '@/models/upcoming-dates';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { computeSha256 } from '@release/publish/release-directory';
import { readWorkbookText } from '@release/sources/workbook';

import { buildWorkbook } from '../../support/workbook';

// Still 28 February at UTC-11, and already 2 March at UTC+14.
const INSTANT = new Date('2027-03-01T10:30:00Z');
const DATE = '2027-03-01';

async function printDates() {
  const localDate = getLocalDate(INSTANT);
  const [[workbookDate]] = await readWorkbookText(
    await buildWorkbook([[new Date(DATE)]]),
    'Workbook',
  );
  const { bytes } = await buildRelease({
    snapshots: createSampleSnapshots(DATE),
    previousRelease: null,
    publishedAt: INSTANT,
  });
  const results = {
    calendarDates: {
      parsedDate: parseCalendarDate('01/03/2027', 'DD/MM/YYYY'),
      workbookDate,
      utcDate: getUtcDate(INSTANT),
      dateAfter67Days: addDays(DATE, 67),
      dayCount: countDaysBetween('2027-02-01', DATE),
      formattedDate: formatDate(DATE),
      formattedMonth: formatMonth(DATE),
    },
    localDate,
    week: getRecentRange(localDate, 7),
    pendingDates: ['2027-02-27', '2027-02-28', DATE].filter((date) =>
      isDecisionPending(date, localDate),
    ),
    releaseSha256: computeSha256(bytes),
  };
  console.log(JSON.stringify(results));
}

void printDates();
