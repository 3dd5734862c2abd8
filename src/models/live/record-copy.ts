import { z } from 'zod';

import { calendarDateSchema, getLocalDate, type CalendarDate } from '../calendar-date';
import { indexByKeys } from '../key-index';
import { liveRecordSchema } from './live-record';

/** A record as one reply of its provider gave it. */
const recordCopySchema = z.object({
  record: liveRecordSchema,
  /** The day that the provider had last updated its data, where it said so. */
  dataDate: calendarDateSchema.nullable(),
  /** Null for a copy that user.db format 1 stored. */
  retrievedAt: z.string().nullable(),
});
export type RecordCopy = z.infer<typeof recordCopySchema>;

export function parseRecordCopy(storedValue: unknown): RecordCopy | null {
  return recordCopySchema.safeParse(storedValue).data ?? null;
}

/** The day that `copy` reflects: the provider's data date, or else the day of its retrieval. */
export function getCopyDate({ dataDate, retrievedAt }: RecordCopy): CalendarDate | null {
  return dataDate ?? (retrievedAt === null ? null : getLocalDate(new Date(retrievedAt)));
}

/** The provider's dates decide where they can, because the phone's clock may have been changed. */
export function isOlderCopy(copy: RecordCopy, otherCopy: RecordCopy): boolean {
  if (copy.dataDate && otherCopy.dataDate && copy.dataDate !== otherCopy.dataDate) {
    return copy.dataDate < otherCopy.dataDate;
  }
  return (copy.retrievedAt ?? '') < (otherCopy.retrievedAt ?? '');
}

/** Makes the products of each recall event adjacent, at the index of its first product. */
export function sortByRecallEvent(copies: RecordCopy[]): RecordCopy[] {
  const groups = indexByKeys(copies, ({ record }) => [
    (record.type === 'recall' && record.eventId) || record.id,
  ]);
  return [...groups.values()].flat();
}
