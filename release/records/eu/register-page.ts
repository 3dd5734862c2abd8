import { z } from 'zod';

import { calendarDateSchema, formatDate, type CalendarDate } from '@/models/calendar-date';
import { addEvents, removeEvents } from '@/models/eu/eu-events';
import type { EuRecord } from '@/models/eu/eu-record';
import { wasEverAuthorised } from '@/models/eu/eu-status';
import { getRegisterPageUrl } from '@/models/eu/register-list';

/** What the procedure list on a product's Union Register page says. */
export const registerPageSchema = z.object({
  /** The last part of the EU number, which names the page. */
  serialNumber: z.string(),
  /** From the procedures' EMA number; it identifies a product that has left the active list. */
  recordKey: z.string().nullable(),
  authorisationDate: calendarDateSchema.nullable(),
  /** The decision that turned a conditional authorisation into a standard one. */
  switchDate: calendarDateSchema.nullable(),
  /** The days of all of the Commission's decisions, oldest first. */
  decisionDates: z.array(calendarDateSchema).optional(),
  readDate: calendarDateSchema,
  /** True if EMA's table called the product conditional at this or an earlier read. */
  wasConditional: z.boolean(),
  /** The page in the archive's document store. */
  documentHash: z.string().optional(),
});
export type RegisterPage = z.infer<typeof registerPageSchema>;

const PAGE_EVENT_FIELDS = { detail: null, sourceId: 'union-register-pages' } as const;

export function applyRegisterPage(record: EuRecord, page: RegisterPage): EuRecord {
  const isNamesakePage = page.recordKey !== null && page.recordKey !== record.key;
  if (isNamesakePage || !wasEverAuthorised(record.status)) return record;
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

/** The Commission's decision date replaces the first-seen date and the undated events before it. */
export function setAuthorisationDate(
  record: EuRecord,
  date: CalendarDate,
  pageUrl: string,
): EuRecord {
  return addEvents(
    {
      ...removeEvents(
        record,
        (event) => event.date === null || event.kind === 'firstSeenInRegister',
      ),
      status: 'authorised',
      statusDate: date,
      authorisationDate: date,
      firstSeenInRegisterDate: null,
      estimatedDecisionDate: null,
    },
    [{ ...PAGE_EVENT_FIELDS, kind: 'authorised', date, sourceUrl: pageUrl }],
  );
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
        ...PAGE_EVENT_FIELDS,
        kind: 'typeChange',
        fromType: 'conditional',
        toType: 'standard',
        earliestDate: null,
        date,
        sourceUrl: pageUrl,
      },
    ],
  );
}
