import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { liveRecordSchema } from './live-record';

export const livePageSchema = z.object({
  records: z.array(liveRecordSchema),
  /** Null on the last page. A page can be empty without being the last. */
  nextCursor: z.string().nullable(),
  /** True on the last page that the provider allows, when more records match. */
  isAtPagingLimit: z.boolean(),
  /** Null on later pages of trials, for which the registry sends no count. */
  totalCount: z.number().nullable(),
  /** The day that the provider last updated its data. Read it from the first page. */
  dataDate: calendarDateSchema.nullable(),
});
export type LivePage = z.infer<typeof livePageSchema>;

export const LIVE_PAGE_SIZE = 25;
