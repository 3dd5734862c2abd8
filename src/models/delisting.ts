import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import { historyEventBaseSchema } from './history-event';

/** Marks a record that its source no longer lists. The record holds its last known values. */
export const delistingSchema = z.object({
  sourceId: historyEventBaseSchema.shape.sourceId,
  lastListedDate: calendarDateSchema,
});
export type Delisting = z.infer<typeof delistingSchema>;
