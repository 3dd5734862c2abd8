import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import { sourceIdSchema } from './data-source';

/** Marks a record that has no valid row in its source. The record holds its last known values. */
export const delistingSchema = z.object({
  /** Null for a source that this version of the app does not know. */
  sourceId: sourceIdSchema.nullable().catch(null),
  lastListedDate: calendarDateSchema,
  /** True when the source still has a row, but a malformed one. */
  isRejected: z.boolean().optional(),
});
export type Delisting = z.infer<typeof delistingSchema>;
