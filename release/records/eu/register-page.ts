import { z } from 'zod';

import { calendarDateSchema, formatDate, type CalendarDate } from '@/models/calendar-date';
import { addEvents, removeEvents } from '@/models/eu/eu-events';
import type { EuRecord } from '@/models/eu/eu-record';
import { wasEverAuthorised } from '@/models/eu/eu-status';
import { setAuthorisationDate } from '@/models/eu/register-check';
import { getRegisterPageUrl } from '@/models/eu/register-list';
import { isNamesakePage, procedureSummarySchema } from '@/models/eu/register-procedures';

export const registerPageSchema = procedureSummarySchema.extend({
  /** The last part of the EU number, which names the page. */
  serialNumber: z.string(),
  readDate: calendarDateSchema,
  /** True if EMA's table called the product conditional at this or an earlier read. */
  wasConditional: z.boolean(),
  /** The page in the archive's document store. */
  documentHash: z.string().optional(),
});
export type RegisterPage = z.infer<typeof registerPageSchema>;

export function applyRegisterPage(record: EuRecord, page: RegisterPage): EuRecord {
  if (isNamesakePage(page, record.key) || !wasEverAuthorised(record.status)) return record;
  const pageUrl = getRegisterPageUrl(page.serialNumber);
  const datedRecord = page.authorisationDate
    ? applyAuthorisationDate(record, page.authorisationDate, pageUrl)
    : record;
  return page.switchDate ? applySwitch(datedRecord, page.switchDate, pageUrl) : datedRecord;
}

/** The table's date stands, and the history gives the Register's where it differs. */
function applyAuthorisationDate(record: EuRecord, date: CalendarDate, pageUrl: string): EuRecord {
  const isUndated = record.status === 'authorised' && record.authorisationDate === null;
  if (isUndated) return setAuthorisationDate(record, date, pageUrl);
  if (record.authorisationDate === date) return record;
  const detail = `The Union Register gives ${formatDate(date)}`;
  const events = record.events.map((event) =>
    event.kind === 'authorised' ? { ...event, detail } : event,
  );
  return { ...record, events };
}

/** A dated switch to a standard authorisation outranks EMA's flag, and any range inferred from it. */
export function applySwitch(record: EuRecord, date: CalendarDate, pageUrl: string): EuRecord {
  return addEvents(
    {
      ...removeEvents(record, (event) => event.kind === 'typeChange'),
      authorisationType: 'standard',
    },
    [
      {
        kind: 'typeChange',
        fromType: 'conditional',
        toType: 'standard',
        earliestDate: null,
        date,
        detail: null,
        sourceId: 'union-register-pages',
        sourceUrl: pageUrl,
      },
    ],
  );
}
