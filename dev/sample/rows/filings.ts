import moment from 'moment';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import type { Filing } from '@release/sources/sec/filing';

import { createFiling } from '../../create-filing';
import { getSampleUrl } from './identifiers';

const WEXCOMBE = { cik: 9_000_001, company: 'Wexcombe Therapeutics, Inc.' };
const FENNICK = { cik: 9_000_002, company: 'Fennick Bay Pharma, Inc.' };

/** An entry whose date has moved, and one whose outcome is unknown. */
export function createFilings(today: CalendarDate): Filing[] {
  const formatDay = (daysAhead: number): string =>
    moment.utc(addDays(today, daysAhead)).format('MMMM D, YYYY');
  const filings = [
    {
      filer: WEXCOMBE,
      daysAgo: 200,
      text: `The FDA accepted our NDA for WX-310 (lorvatinib) for the treatment of adults with myelofibrosis and set a PDUFA target action date of ${formatDay(20)}.`,
    },
    {
      filer: WEXCOMBE,
      daysAgo: 4,
      text: `The FDA has extended the PDUFA target action date for lorvatinib from ${formatDay(20)} to ${formatDay(111)}.`,
    },
    {
      filer: FENNICK,
      daysAgo: 300,
      text: `The FDA accepted our BLA for dorvelimab for the treatment of systemic sclerosis and set a PDUFA goal date of ${formatDay(-120)}.`,
    },
  ];
  return filings.map(({ filer, daysAgo, text }) => {
    const url = getSampleUrl('filings', `${filer.company} ${daysAgo}`);
    return createFiling({ ...filer, url, form: '8-K', filedDate: addDays(today, -daysAgo) }, text);
  });
}
