import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { sourceIdSchema } from '../data-source';
import { authorisationTypeSchema } from '../eu/authorisation-type';
import { wordingParagraphSchema } from '../label/label-change';
import { regionSchema } from '../region';
import { EVENT_KIND_NAMES, EVENT_KINDS } from './event-kinds';

/** An event as the rules that build a record write it. A new optional field needs no new column. */
export const recordEventSchema = z.object({
  kind: z.enum(EVENT_KIND_NAMES),
  date: calendarDateSchema.nullable(),
  /** Set when the exact day is unknown: the source lacked the event on this day and had it on `date`. */
  earliestDate: calendarDateSchema.nullish(),
  /** Orders an undated event in its history. It is never shown as the event's date. */
  sortDate: calendarDateSchema.nullish(),
  /** What the event is for, in the words of badges. Absent when no source states it. */
  use: z.string().nullish(),
  applicationNumber: z.string().nullish(),
  isAccelerated: z.boolean().optional(),
  /** A user-facing remark, such as another source's date. */
  detail: z.string().nullable().default(null),
  sourceId: sourceIdSchema,
  sourceUrl: z.string(),
  /** A second source's report of another event. Only histories show it. */
  isDuplicate: z.boolean().optional(),
  fromType: authorisationTypeSchema.optional(),
  toType: authorisationTypeSchema.optional(),
  /** The indication that an opinion recommends, with EMA's marks. */
  wording: z.array(wordingParagraphSchema).optional(),
  /** Set while a recommended change to an authorisation awaits the Commission. */
  estimatedDecisionDate: calendarDateSchema.optional(),
  /** Identifies the opinion that an authorised change follows. */
  opinionKey: z.string().optional(),
  /** Set by `identifyEvents`. It is unique within the medicine, and never changes. */
  id: z.string().optional(),
  /** Set by `identifyEvents`: the day on which the event was first published. Absent for backfill. */
  reportedDate: calendarDateSchema.nullish(),
});
export type RecordEvent = z.infer<typeof recordEventSchema>;

/** A row of the event table. */
export const medicineEventSchema = recordEventSchema.extend({
  medicineId: z.string(),
  id: z.string(),
  region: regionSchema,
});
export type MedicineEvent = z.infer<typeof medicineEventSchema>;

export function getEventTopic({ kind, isDuplicate }: RecordEvent): string {
  return isDuplicate ? 'duplicate' : EVENT_KINDS[kind].topic;
}
