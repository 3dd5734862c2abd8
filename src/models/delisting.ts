import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import { sourceIdSchema } from './data-source';

/** Marks a record that its source no longer lists. The record holds its last known values. */
export const delistingSchema = z.object({
  /** Null for a source that this version of the app does not know. */
  sourceId: sourceIdSchema.nullable().catch(null),
  lastListedDate: calendarDateSchema,
});
export type Delisting = z.infer<typeof delistingSchema>;
