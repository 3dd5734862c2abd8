import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { delistingSchema } from '../delisting';
import { recordEventSchema } from '../events/event';
import { useSummarySchema } from '../use-summary';
import { actionDateSchema } from './action-date';

const usStatusSchema = z.enum([
  'approved',
  'announced',
  'pending',
  'completeResponse',
  'applicationWithdrawn',
  'outcomeUnknown',
  'discontinued',
  'revoked',
]);
export type UsStatus = z.infer<typeof usStatusSchema>;

/** What FDA says of one brand, with all of its applications. */
export const usRecordSchema = z.object({
  /** URL-safe, prefixed `us-`. */
  key: z.string(),
  /** Other keys that identify this record, such as those it had before a merge. */
  aliasKeys: z.array(z.string()),
  name: z.string(),
  /** Former brands, presentations such as a pen, and development codes. */
  otherNames: z.array(z.string()),
  /** Empty for a pending record: the table of action dates does not say which name it is. */
  ingredient: z.string(),
  company: z.string().nullable(),
  useSummary: useSummarySchema.optional(),
  /** Such as `NDA220848`; the first approved application comes first. */
  applicationNumbers: z.array(z.string()),
  /** Those of `applicationNumbers` whose licence is revoked. */
  revokedApplicationNumbers: z.array(z.string()).optional(),
  /** The six digits that an announcement links to, until a dataset confirms the approval. */
  announcedApplicationDigits: z.string().nullable(),
  status: usStatusSchema,
  /** False when no source says whether the medicine is still marketed. */
  hasMarketingStatus: z.boolean(),
  /** The latest original approval or announced new use. The list shows, sorts and filters by it. */
  statusDate: calendarDateSchema.nullable(),
  /** The first approval; a new use never changes it. */
  approvalDate: calendarDateSchema.nullable(),
  /** True when `statusDate` is that of a new use. */
  isNewUse: z.boolean(),
  /** True when `statusDate` is the approval of a later application. */
  isNewApplication: z.boolean().optional(),
  isNovel: z.boolean(),
  /** The approval at which the medicine was novel. */
  novelDate: calendarDateSchema.optional(),
  isBiosimilar: z.boolean(),
  /** The brands to which a biosimilar is similar. */
  referenceProducts: z.array(z.string()).optional(),
  /** How many of a biosimilar's presentations are interchangeable. Absent when unknown. */
  interchangeability: z.enum(['all', 'some', 'none']).optional(),
  isCellGeneTherapy: z.boolean(),
  /** True when the label puts a use under accelerated approval, or when `acceleratedDate` is set. */
  isAccelerated: z.boolean().optional(),
  /** The day of an accelerated approval that has no known conversion and no later label. */
  acceleratedDate: calendarDateSchema.optional(),
  /** One entry for each review, from the filings and the publisher's table. */
  actionDates: z.array(actionDateSchema),
  /** Action dates that no approval or outcome has resolved. */
  openActionDates: z.array(actionDateSchema),
  sourceUrl: z.string(),
  events: z.array(recordEventSchema),
  delisting: delistingSchema.optional(),
});
export type UsRecord = z.infer<typeof usRecordSchema>;

/** The release stores a record's events in the event table. */
export const storedUsRecordSchema = usRecordSchema.omit({ events: true });
export type StoredUsRecord = z.infer<typeof storedUsRecordSchema>;

export function createUsRecord(
  fields: Pick<UsRecord, 'key' | 'name' | 'ingredient' | 'status' | 'sourceUrl'> &
    Partial<UsRecord>,
): UsRecord {
  return {
    aliasKeys: [],
    otherNames: [],
    company: null,
    applicationNumbers: [],
    announcedApplicationDigits: null,
    hasMarketingStatus: false,
    statusDate: null,
    approvalDate: null,
    isNewUse: false,
    isNovel: false,
    isBiosimilar: false,
    isCellGeneTherapy: false,
    actionDates: [],
    openActionDates: [],
    events: [],
    ...fields,
  };
}

export function listRecordKeys(record: StoredUsRecord): string[] {
  return [record.key, ...record.aliasKeys];
}
