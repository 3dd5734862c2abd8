import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import { sourceIdSchema } from './data-source';

/** The fields of a history entry that both regions share; each region adds its `kind`. */
export const historyEventBaseSchema = z.object({
  date: calendarDateSchema.nullable(),
  /** User-facing specifics, such as an application number or the announced use. */
  detail: z.string().nullable(),
  sourceId: sourceIdSchema,
  sourceUrl: z.string(),
});
