import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';

/** One review's company-reported action (PDUFA) date, from an SEC filing or the publisher's table. */
export const actionDateSchema = z.object({
  product: z.string(),
  otherNames: z.array(z.string()),
  company: z.string(),
  use: z.string(),
  kind: z.enum(['firstApproval', 'newUse']),
  date: calendarDateSchema,
  sourceUrl: z.string(),
  asOfDate: calendarDateSchema,
  outcome: z.enum(['completeResponse', 'withdrawn', 'approved', 'unknown']).nullable(),
  /** The filing at `sourceUrl`, filed on `asOfDate`. Absent for a row of the publisher's table. */
  filing: z.object({ form: z.string(), quote: z.string() }).optional(),
});
export type ActionDate = z.infer<typeof actionDateSchema>;
