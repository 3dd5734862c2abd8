import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';

/** `openFda` is a text that an earlier builder stored, until DailyMed's replaces it. */
export const labelSourceSchema = z.enum(['ema', 'unionRegister', 'dailyMed', 'openFda']);
export type LabelSource = z.infer<typeof labelSourceSchema>;

export const labelProvenanceSchema = z.object({
  /** Null for a source that only a later version of the app knows. */
  source: labelSourceSchema.nullable().catch(null),
  /** The label's own date: EMA's update, the Commission's decision, or the SPL's effective date. */
  date: calendarDateSchema.nullable(),
  /** US only: the company that submitted the label. */
  labeler: z.string().nullish(),
  /** US only: a repackager's copy, shown because no other label is held. */
  isRepackaged: z.boolean().optional(),
  /** US only: DailyMed no longer lists this label. */
  isRetired: z.boolean().optional(),
});
export type LabelProvenance = z.infer<typeof labelProvenanceSchema>;
