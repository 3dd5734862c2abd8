import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';

/** One row of the publisher's table of company-reported action (PDUFA) dates. */
export const actionDateSchema = z.object({
  product: z.string(),
  otherNames: z.array(z.string()),
  company: z.string(),
  use: z.string(),
  kind: z.enum(['firstApproval', 'newUse']),
  date: calendarDateSchema,
  sourceUrl: z.string(),
  asOfDate: calendarDateSchema,
  outcome: z.enum(['completeResponse', 'withdrawn', 'approved']).nullable(),
});
export type ActionDate = z.infer<typeof actionDateSchema>;
