import countBy from 'lodash/countBy';
import uniqBy from 'lodash/uniqBy';

import { addDays, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import type { PurpleBookRow } from '@/models/us/source-rows';

const FULL_YEAR_FORMATS = ['MMMM D, YYYY', 'MMMM DD, YYYY'];
const TWO_DIGIT_YEAR_FORMATS = ['D-MMM-YY', 'DD-MMM-YY'];

/** The numbers that FDA gave in about 2000 to the licences and applications that it then had. */
const LEGACY_NUMBER = /^BLA10/;
/** The last original approval under a legacy number was in 2004. */
const LATEST_LEGACY_ORIGINAL_DATE = '2009-12-31';
/** An edition is published after its month, and may hold approvals of the weeks between. */
const PUBLICATION_DELAY_DAYS = 90;

/** Applies for as long as the Purple Book gives the wrong date. */
const CORRECTIONS = [
  // Abecma: the date of FDA's approval letter.
  { applicationNumber: 'BLA125736', wrongDate: '2021-03-03', approvalDate: '2021-03-26' },
];

/** The dates of reissued licences: these products were sold in the US before. */
const REISSUE_DATES = new Map([
  ['BLA103649', '1996-04-02'], // WinRho
  ['BLA103676', '1996-12-04'], // Atgam
  ['BLA103738', '1997-08-15'], // T.R.U.E. Test
  ['BLA103777', '1998-04-23'], // RhoGAM
  ['BLA103782', '1998-04-20'], // Aplisol
  ['BLA103837', '1998-11-03'], // Fluvirin
  ['BLA103869', '1999-05-19'], // Thymoglobulin
  ['BLA103945', '2001-10-23'], // Nabi-HB
  ['BLA103960', '2000-04-11'], // Humate-P
]);

/** A two-digit year takes the latest century that the edition and the licence number allow. */
export function parsePurpleBookDate(
  text: string,
  row: Pick<PurpleBookRow, 'applicationNumber' | 'isOriginal'>,
  editionDate: CalendarDate,
): CalendarDate | null {
  if (text === '') return null;
  const fullDate = parseCalendarDate(text, FULL_YEAR_FORMATS);
  if (fullDate !== null) return fullDate;

  const dateInCentury = parseCalendarDate(text, TWO_DIGIT_YEAR_FORMATS)?.slice(2);
  if (!dateInCentury) throw new Error(`approval date "${text}" is not a date`);
  const latestDate = isLegacyOriginal(row)
    ? LATEST_LEGACY_ORIGINAL_DATE
    : addDays(editionDate, PUBLICATION_DELAY_DAYS);
  return `20${dateInCentury}` <= latestDate ? `20${dateInCentury}` : `19${dateInCentury}`;
}

/**
 * Where several legacy licences of one company share a date, it is the day that the company was
 * licensed or its licences were reissued, not the day that each product was approved.
 */
export function removePlaceholderDates(rows: PurpleBookRow[]): PurpleBookRow[] {
  const getCompanyDate = (row: PurpleBookRow): string => `${row.company}|${row.approvalDate}`;
  const legacyLicences = uniqBy(
    rows.filter(isLegacyOriginal),
    (row) => `${row.applicationNumber}|${row.approvalDate}`,
  );
  const licenceCounts = countBy(legacyLicences, getCompanyDate);
  return rows.map((row) => {
    const isShared = isLegacyOriginal(row) && licenceCounts[getCompanyDate(row)] !== 1;
    const isReissued = REISSUE_DATES.get(row.applicationNumber) === row.approvalDate;
    return isShared || isReissued ? { ...row, approvalDate: null } : row;
  });
}

export function correctApprovalDate(row: PurpleBookRow): PurpleBookRow {
  const correction = CORRECTIONS.find(
    ({ applicationNumber, wrongDate }) =>
      applicationNumber === row.applicationNumber && wrongDate === row.approvalDate,
  );
  return correction
    ? { ...row, approvalDate: correction.approvalDate, misprintedDate: correction.wrongDate }
    : row;
}

function isLegacyOriginal(row: Pick<PurpleBookRow, 'applicationNumber' | 'isOriginal'>): boolean {
  return row.isOriginal && LEGACY_NUMBER.test(row.applicationNumber);
}
