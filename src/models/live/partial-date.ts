import { z } from 'zod';

import { formatDate, formatMonth, parseCalendarDate } from '../calendar-date';

const YEAR_FORMAT = 'YYYY';
const MONTH_FORMAT = 'YYYY-MM';
const DAY_FORMAT = 'YYYY-MM-DD';

/** A day, a month or a year: sponsors register trial dates at any of these precisions. */
export const partialDateSchema = z
  .string()
  .refine((text) => parseCalendarDate(text, [DAY_FORMAT, MONTH_FORMAT, YEAR_FORMAT]) !== null);

export function formatPartialDate(date: z.infer<typeof partialDateSchema>): string {
  if (date.length === YEAR_FORMAT.length) return date;
  if (date.length === MONTH_FORMAT.length) return formatMonth(`${date}-01`);
  return formatDate(date);
}
