import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/models/calendar-date';
import { dosingBlockSchema } from '@/models/label/dosing';
import { labelChangeSchema } from '@/models/label/label-change';
import { labelSourceSchema } from '@/models/label/label-source';

import { failedDownloadSchema } from '../download-failures';

const labelSectionsSchema = z.object({
  /** Strengths and dose form as the label names them; null when unknown. */
  form: z.string().nullable(),
  /** Each paragraph, heading and list item is one line. */
  indicationText: z.string().min(1),
  dosing: z.array(dosingBlockSchema),
  /** The start of EU section 5.1, or US section 12.1. */
  mechanismText: z.string().nullable(),
  /** US only: the start of section 12.4, where an anti-infective's label states its mechanism. */
  microbiologyText: z.string().optional(),
  /** US only: the title and text of the box. */
  boxedWarning: z.string().optional(),
});
export type LabelSections = z.infer<typeof labelSectionsSchema>;

/** A document in the archive. */
const labelVersionSchema = z.object({
  source: labelSourceSchema,
  sourceUrl: z.string(),
  /** The day of EMA's update, of the Commission's decision, or of publication on DailyMed. */
  date: calendarDateSchema,
  retrievedDate: calendarDateSchema,
  documentHash: z.string(),
});
export type LabelVersion = z.infer<typeof labelVersionSchema>;

const labelHistorySchema = z.object({
  /** Oldest first; the last is the row's text. Absent for a text whose document was not kept. */
  versions: z.array(labelVersionSchema).optional(),
  changes: z.array(labelChangeSchema).optional(),
});
export type LabelHistory = z.infer<typeof labelHistorySchema>;

/** The product information of one EMA product number. */
export const euLabelRowSchema = labelHistorySchema.extend({
  productNumber: z.string(),
  source: labelSourceSchema.default('ema'),
  sourceUrl: z.string(),
  retrievedDate: calendarDateSchema,
  mayHaveOtherPresentations: z.boolean(),
  /** One for each SmPC. Empty while no version of the PDF could be read. */
  presentations: z.array(labelSectionsSchema),
  /** The dose forms of presentations whose text is not held. */
  otherForms: z.array(z.string()).optional(),
  /** EMA's `last_updated_date`, or the annex's decision date, for the version that was read. */
  updatedAt: z.string().optional(),
  failedDownloads: z.array(failedDownloadSchema).optional(),
});
export type EuLabelRow = z.infer<typeof euLabelRowSchema>;

export function getUpdateDate(updatedAt: string): CalendarDate {
  return updatedAt.slice(0, 'YYYY-MM-DD'.length);
}

/** The current version of one SPL set. */
export const usLabelRowSchema = labelSectionsSchema.extend({
  ...labelHistorySchema.shape,
  source: labelSourceSchema.default('openFda'),
  /** Stable across a label's versions. */
  setId: z.string(),
  versionNumber: z.int().optional(),
  /** Empty for a document without prescribing text, whose row prevents another download. */
  indicationText: z.string(),
  /** Such as `NDA220848`. */
  applicationNumbers: z.array(z.string()),
  brandNames: z.array(z.string()),
  /** The company that submitted the label. */
  labeler: z.string().nullable(),
  /** The company behind a labeler's trading name, where the document names one. */
  registrant: z.string().optional(),
  /** Whether the document has a repackager's mark. Some repackagers set none. */
  isRepackaged: z.boolean(),
  /** Set once DailyMed no longer lists the set. */
  isRetired: z.boolean().optional(),
  pharmacologicClasses: z.array(z.string()),
  effectiveDate: calendarDateSchema,
  retrievedDate: calendarDateSchema,
});
export type UsLabelRow = z.infer<typeof usLabelRowSchema>;
