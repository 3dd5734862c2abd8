import { str as computeCrc32 } from 'crc-32';
import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';

const UNNUMBERED_ID = /^UNNUMBERED-(.*)-\d+$/;

export const recallClassSchema = z.enum(['I', 'II', 'III']);
export type RecallClass = z.infer<typeof recallClassSchema>;

/** One recalled product in FDA's enforcement reports. */
export const recallSchema = z.object({
  type: z.literal('recall'),
  /** The recall number, such as Z-0232-2027, or else the result of `buildUnnumberedRecallId`. */
  id: z.string(),
  /** Shared by the products that were recalled together. */
  eventId: z.string().nullable(),
  deviceName: z.string(),
  firm: z.string().nullable(),
  /** Null until FDA has classified the recall. */
  recallClass: recallClassSchema.nullable(),
  reason: z.string().nullable(),
  /** The day of the weekly enforcement report that listed the recall. */
  reportDate: calendarDateSchema,
  initiationDate: calendarDateSchema.nullable(),
  quantity: z.string().nullable(),
  distribution: z.string().nullable(),
});
export type Recall = z.infer<typeof recallSchema>;

/** FDA lists some recalls before it numbers them. `productText` tells an event's products apart. */
export function buildUnnumberedRecallId(eventId: string | null, productText: string): string {
  return `UNNUMBERED-${eventId ?? ''}-${Math.abs(computeCrc32(productText))}`;
}

/** Null for a recall number. */
export function parseUnnumberedRecallId(id: string): Pick<Recall, 'eventId'> | null {
  const match = UNNUMBERED_ID.exec(id);
  return match && { eventId: match[1] || null };
}

export function formatRecallClass(recallClass: Recall['recallClass']): string {
  return recallClass ? `Class ${recallClass}` : 'Class not stated';
}
