import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { delistingSchema } from '../delisting';
import { historyEventBaseSchema } from '../history-event';

export const euStatusSchema = z.enum([
  'authorised',
  'positiveOpinion',
  'negativeOpinion',
  // EMA's table does not state the outcome of this opinion.
  'opinion',
  'reexamination',
  'refused',
  'applicationWithdrawn',
  'rollingReviewWithdrawn',
  'withdrawn',
  'suspended',
  'expired',
  'lapsed',
  'revoked',
]);
export type EuStatus = z.infer<typeof euStatusSchema>;

const authorisationTypeSchema = z.enum(['standard', 'conditional', 'exceptional']);
export type AuthorisationType = z.infer<typeof authorisationTypeSchema>;

const euEventSchema = z.discriminatedUnion('kind', [
  historyEventBaseSchema.extend({
    kind: z.enum([...euStatusSchema.options, 'firstSeenInRegister']),
  }),
  historyEventBaseSchema.extend({
    kind: z.literal('typeChange'),
    fromType: authorisationTypeSchema,
    toType: authorisationTypeSchema,
    /** Set when the exact day is unknown: EMA's table changed between this day and `date`. */
    earliestDate: calendarDateSchema.nullable(),
  }),
]);
export type EuEvent = z.infer<typeof euEventSchema>;

/** What EMA and the Union Register say of one EMA product number. */
export const euRecordSchema = z.object({
  /** URL-safe, prefixed `eu-`. */
  key: z.string(),
  productNumber: z.string(),
  name: z.string(),
  ingredient: z.string(),
  company: z.string().nullable(),
  status: euStatusSchema,
  /** The day the record reached `status`. Lists sort and filter by it. */
  statusDate: calendarDateSchema.nullable(),
  opinionDate: calendarDateSchema.nullable(),
  authorisationDate: calendarDateSchema.nullable(),
  estimatedDecisionDate: calendarDateSchema.nullable(),
  /** Stands in for `authorisationDate` until the product's Register page is read. */
  firstSeenInRegisterDate: calendarDateSchema.nullable(),
  authorisationType: authorisationTypeSchema.nullable(),
  /** False is a mismatch. Null when no check applies to the status or none has run. */
  isConfirmedInRegister: z.boolean().nullable(),
  isOrphan: z.boolean(),
  isPrime: z.boolean(),
  isAtmp: z.boolean(),
  isGeneric: z.boolean(),
  isBiosimilar: z.boolean(),
  /** Null when the dose form is unknown. */
  isDrugDevice: z.boolean().nullable(),
  atcCodes: z.array(z.string()),
  sourceUrl: z.string(),
  events: z.array(euEventSchema),
  delisting: delistingSchema.optional(),
});
export type EuRecord = z.infer<typeof euRecordSchema>;
