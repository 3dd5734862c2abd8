import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { indexByKeys } from '../key-index';

/** One recalled product in FDA's enforcement reports. */
export const recallSchema = z.object({
  type: z.literal('recall'),
  /** The recall number, such as Z-0232-2027. */
  id: z.string(),
  /** Shared by the products that were recalled together. */
  eventId: z.string().nullable(),
  deviceName: z.string(),
  firm: z.string().nullable(),
  /** Null until FDA has classified the recall. */
  recallClass: z.enum(['I', 'II', 'III']).nullable(),
  reason: z.string().nullable(),
  /** The day of the weekly enforcement report that listed the recall. */
  reportDate: calendarDateSchema,
  initiationDate: calendarDateSchema.nullable(),
  quantity: z.string().nullable(),
  distribution: z.string().nullable(),
});
export type Recall = z.infer<typeof recallSchema>;

export function formatRecallClass(recallClass: Recall['recallClass']): string {
  return recallClass ? `Class ${recallClass}` : 'Class not stated';
}

/** Groups keep the order in which their first products appear. */
export function groupRecallsByEvent(recalls: Recall[]): Recall[][] {
  return [...indexByKeys(recalls, (recall) => [recall.eventId || recall.id]).values()];
}
