import keyBy from 'lodash/keyBy';
import min from 'lodash/min';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import {
  registerEntrySchema,
  registerListSchema,
  type RegisterList,
} from '@/models/eu/register-list';
import { procedureSummarySchema } from '@/models/eu/register-procedures';

const checkedEntrySchema = registerEntrySchema.extend({
  /** The date of the first list in which this phone saw the entry. */
  firstSeenDate: calendarDateSchema,
  /** The date of the list before that one, which lacked it. */
  lastAbsentDate: calendarDateSchema.optional(),
  /** Set once the product's page has given an authorisation date. */
  page: procedureSummarySchema.optional(),
});
export type CheckedEntry = z.infer<typeof checkedEntrySchema>;

export const registerPayloadSchema = registerListSchema.extend({
  entries: z.array(checkedEntrySchema),
});
export type RegisterPayload = z.infer<typeof registerPayloadSchema>;

export function buildRegisterPayload(
  { date, entries }: RegisterList,
  storedPayload: RegisterPayload | undefined,
  today: CalendarDate,
): RegisterPayload {
  // An older list would turn an authorisation back into an opinion.
  if (storedPayload && date < storedPayload.date && storedPayload.date <= today)
    return storedPayload;
  const storedEntries = keyBy(storedPayload?.entries, 'euNumber');
  return {
    date,
    entries: entries.map((entry) => {
      const stored = storedEntries[entry.euNumber];
      return stored
        ? { ...stored, ...entry, firstSeenDate: min([stored.firstSeenDate, date]) ?? date }
        : { ...entry, firstSeenDate: date, lastAbsentDate: storedPayload?.date };
    }),
  };
}
