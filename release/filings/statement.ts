import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';

export const NAME_TYPES = ['brand', 'ingredient', 'code'] as const;
export type NameType = (typeof NAME_TYPES)[number];

const medicineNameSchema = z.object({ text: z.string(), type: z.enum(NAME_TYPES) });
export type MedicineName = z.infer<typeof medicineNameSchema>;

const statementSchema = z.object({
  /** The name in the sentence comes first, and its synonyms follow. */
  names: z.tuple([medicineNameSchema], medicineNameSchema),
  quote: z.string(),
  applicationType: z.enum(['original', 'supplement']).nullable().default(null),
});
export type Statement = z.infer<typeof statementSchema>;

/** A filing's statement that FDA is due to act on `date`. */
const dateStatementSchema = statementSchema.extend({
  date: calendarDateSchema,
  /** The first date of "extended from … to …". */
  previousDate: calendarDateSchema.nullable(),
  /** What the sentence reports besides the date. */
  news: z.enum(['acceptance', 'extension']).nullable(),
  /** True when the applicant may be the filer's partner. */
  isPartnered: z.boolean(),
});
export type DateStatement = z.infer<typeof dateStatementSchema>;

/** An extension that names no medicine. Only an earlier filing's date can tell which one it moves. */
const unnamedExtensionSchema = dateStatementSchema.pick({
  quote: true,
  date: true,
  previousDate: true,
});

/** A filing's statement that a review ended on or before `latestDate`. */
const outcomeStatementSchema = statementSchema.extend({ latestDate: calendarDateSchema });
export type OutcomeStatement = z.infer<typeof outcomeStatementSchema>;
export type ReportedOutcome = 'completeResponse' | 'withdrawn';

export const filingStatementsSchema = z.object({
  dates: z.array(dateStatementSchema),
  unnamedExtensions: z.array(unnamedExtensionSchema),
  completeResponses: z.array(outcomeStatementSchema),
  withdrawals: z.array(outcomeStatementSchema).default([]),
});
export type FilingStatements = z.infer<typeof filingStatementsSchema>;

export function createEmptyStatements(): FilingStatements {
  return { dates: [], unnamedExtensions: [], completeResponses: [], withdrawals: [] };
}
