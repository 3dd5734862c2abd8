import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { delistingSchema } from '../delisting';
import { recordEventSchema } from '../events/event';
import { useSummarySchema } from '../use-summary';
import { authorisationTypeSchema } from './authorisation-type';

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

const euNamesakeSchema = z.object({
  key: z.string(),
  productNumber: z.string(),
  status: euStatusSchema,
  statusDate: calendarDateSchema.nullable(),
});
export type EuNamesake = z.infer<typeof euNamesakeSchema>;

/** What EMA and the Union Register say of one EMA product number. */
export const euRecordSchema = z.object({
  /** URL-safe, prefixed `eu-`. */
  key: z.string(),
  productNumber: z.string(),
  /** The Union Register's number, such as `EU/1/16/1086`. */
  euNumber: z.string().optional(),
  name: z.string(),
  ingredient: z.string(),
  company: z.string().nullable(),
  useSummary: useSummarySchema.optional(),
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
  /** The same medicine under other product numbers. */
  namesakes: z.array(euNamesakeSchema).optional(),
  sourceUrl: z.string(),
  events: z.array(recordEventSchema),
  delisting: delistingSchema.optional(),
});
export type EuRecord = z.infer<typeof euRecordSchema>;

/** The release stores a record's events in the event table. */
export const storedEuRecordSchema = euRecordSchema.omit({ events: true });
export type StoredEuRecord = z.infer<typeof storedEuRecordSchema>;
