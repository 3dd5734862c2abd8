import partition from 'lodash/partition';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import { addEvents, removeEvents } from '@/models/eu/eu-events';
import type { EuRecord } from '@/models/eu/eu-record';
import { wasEverAuthorised } from '@/models/eu/eu-status';
import { createAuthorisationEvent, setAuthorisationDate } from '@/models/eu/register-check';
import { getRegisterPageUrl } from '@/models/eu/register-list';
import { isNamesakePage, procedureSummarySchema } from '@/models/eu/register-procedures';

const DIFFERENT_DATE_REMARK = 'EMA’s date differs from that of the Commission’s decision';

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

/** The Commission's date outranks the table's, which stays in the history as a second report. */
function applyAuthorisationDate(record: EuRecord, date: CalendarDate, pageUrl: string): EuRecord {
  const isAuthorised = record.status === 'authorised';
  if (isAuthorised && record.authorisationDate === null) {
    return setAuthorisationDate(record, date, pageUrl);
  }
  const [authorisations, events] = partition(record.events, { kind: 'authorised' });
  const statusDate = isAuthorised ? date : record.statusDate;
  const datedRecord = { ...record, authorisationDate: date, statusDate, events };
  if (record.authorisationDate === date) {
    return addEvents(
      datedRecord,
      authorisations.map((event) => ({ ...event, detail: null })),
    );
  }
  const tableReports = authorisations
    .filter((event) => event.sourceId === 'ema-medicines' && event.date !== null)
    .map((event) => ({ ...event, isDuplicate: true, detail: DIFFERENT_DATE_REMARK }));
  return addEvents(datedRecord, [createAuthorisationEvent(date, pageUrl), ...tableReports]);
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
