import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';

import { filingStatementsSchema } from '../../filings/statement';

/** One document of a filing, such as an 8-K's press release. */
export const filingSchema = z.object({
  url: z.string(),
  /** SEC's number for the filer, which outlasts a change of name. */
  cik: z.int(),
  company: z.string(),
  form: z.string(),
  filedDate: calendarDateSchema,
  /** Null until the document has been downloaded. */
  statements: filingStatementsSchema.nullable(),
  /** Null while the archive does not hold the document. */
  documentHash: z.string().nullable(),
});
export type Filing = z.infer<typeof filingSchema>;
