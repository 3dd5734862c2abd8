import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { historyEventBaseSchema } from '../history-event';
import { actionDateSchema } from './action-date';

export const usStatusSchema = z.enum([
  'approved',
  'announced',
  'pending',
  'completeResponse',
  'applicationWithdrawn',
  'discontinued',
  'revoked',
]);
export type UsStatus = z.infer<typeof usStatusSchema>;

const usEventSchema = historyEventBaseSchema.extend({
  kind: z.enum([
    'announced',
    'approved',
    'newUseAnnounced',
    'efficacySupplement',
    'completeResponse',
    'applicationWithdrawn',
  ]),
});
export type UsEvent = z.infer<typeof usEventSchema>;

/** What FDA says of one brand, with all of its applications. */
export const usRecordSchema = z.object({
  /** URL-safe, prefixed `us-`. */
  key: z.string(),
  /** Other keys that identify this record, such as those it had before a merge. */
  aliasKeys: z.array(z.string()),
  name: z.string(),
  ingredient: z.string(),
  company: z.string().nullable(),
  /** Such as `NDA220848`; the first approved application comes first. */
  applicationNumbers: z.array(z.string()),
  status: usStatusSchema,
  /** The day that the list shows, sorts and filters by. */
  statusDate: calendarDateSchema.nullable(),
  /** The first approval; a new use never changes it. */
  approvalDate: calendarDateSchema.nullable(),
  /** True when `statusDate` is the announcement of a new use. */
  isNewUse: z.boolean(),
  isNovel: z.boolean(),
  isBiosimilar: z.boolean(),
  isCellGeneTherapy: z.boolean(),
  /** Action dates that no approval or outcome has resolved. */
  openActionDates: z.array(actionDateSchema),
  sourceUrl: z.string(),
  events: z.array(usEventSchema),
});
export type UsRecord = z.infer<typeof usRecordSchema>;
