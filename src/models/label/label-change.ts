import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';

/** In reading order, with their own white space. Without `removed` they are the new wording. */
export const wordingParagraphSchema = z.array(
  z.object({ kind: z.enum(['unchanged', 'added', 'removed']), text: z.string() }),
);
export type WordingParagraph = z.infer<typeof wordingParagraphSchema>;

const changedPassageSchema = z.object({
  /** The presentation's dose form, when the change is not common to all of them. */
  form: z.string().nullable(),
  /** The heading above the passage; null when there is none or the passage has its own. */
  heading: z.string().nullable(),
  segments: wordingParagraphSchema,
});
export type ChangedPassage = z.infer<typeof changedPassageSchema>;

/** How the words of one section differ between two successive versions of a label. */
export const labelChangeSchema = z.object({
  section: z.enum(['indications', 'boxedWarning', 'dosing']),
  /** The day that the provider gives the new version. It is no approval date. */
  date: calendarDateSchema,
  /** The same for the earlier version. The wording changed between the two days. */
  previousDate: calendarDateSchema,
  /** The day on which the builder downloaded the new version. */
  retrievedDate: calendarDateSchema,
  sourceUrl: z.string(),
  passages: z.array(changedPassageSchema).min(1),
});
export type LabelChange = z.infer<typeof labelChangeSchema>;
