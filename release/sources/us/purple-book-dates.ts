import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';

import { addDays, parseCalendarDate, type CalendarDate } from '@/models/calendar-date';
import { isLegacyLicence } from '@/models/us/application-number';
import type { PurpleBookRow } from '@/models/us/source-rows';

const FULL_YEAR_FORMATS = ['MMMM D, YYYY', 'MMMM DD, YYYY'];
const TWO_DIGIT_YEAR_FORMATS = ['D-MMM-YY', 'DD-MMM-YY'];

/** The last original approval under a legacy number was in 2004. */
const LATEST_LEGACY_ORIGINAL_DATE = '2009-12-31';
/** An edition is published after its month, and may hold approvals of the weeks between. */
const PUBLICATION_DELAY_DAYS = 90;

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
 * licensed or its licences were reissued, not the day that each product was approved. Nor is an
 * "original" date that follows another date of the same licence.
 */
export function removePlaceholderDates(rows: PurpleBookRow[]): PurpleBookRow[] {
  const getCompanyDate = (row: PurpleBookRow): string => `${row.company}|${row.approvalDate}`;
  const legacyLicences = uniqBy(
    rows.filter(isLegacyOriginal),
    (row) => `${row.applicationNumber}|${row.approvalDate}`,
  );
  const licenceCounts = countBy(legacyLicences, getCompanyDate);
  const firstDates = mapValues(groupBy(rows, 'applicationNumber'), (licenceRows) =>
    min(licenceRows.map((row) => row.approvalDate)),
  );
  const isPlaceholder = (row: PurpleBookRow): boolean =>
    licenceCounts[getCompanyDate(row)] !== 1 ||
    row.approvalDate !== firstDates[row.applicationNumber];
  return rows.map((row) =>
    isLegacyOriginal(row) && isPlaceholder(row) ? { ...row, approvalDate: null } : row,
  );
}

function isLegacyOriginal(row: Pick<PurpleBookRow, 'applicationNumber' | 'isOriginal'>): boolean {
  return row.isOriginal && isLegacyLicence(row.applicationNumber);
}
