import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';
import { dosingBlockSchema } from '@/models/label/label';

const labelSectionsSchema = z.object({
  /** Strengths and dose form as the label names them; null when unknown. */
  form: z.string().nullable(),
  /** Each paragraph, heading and list item is one line. */
  indicationText: z.string().min(1),
  dosing: z.array(dosingBlockSchema),
  /** The start of EU section 5.1, or US section 12.1. */
  mechanismText: z.string().nullable(),
});
export type LabelSections = z.infer<typeof labelSectionsSchema>;

/** The product information of one EMA product number. */
export const euLabelRowSchema = z.object({
  productNumber: z.string(),
  sourceUrl: z.string(),
  retrievedDate: calendarDateSchema,
  mayHaveOtherPresentations: z.boolean(),
  /** One for each SmPC. Empty while no version of the PDF could be read. */
  presentations: z.array(labelSectionsSchema),
  /** The dose forms of presentations whose text is not held. */
  otherForms: z.array(z.string()).optional(),
  /** The documents index's `last_updated_date` for the version that was read. */
  updatedAt: z.string().optional(),
  /** The failed attempts, since the last success, to read a newer version. */
  failures: z.object({ count: z.int(), lastDate: calendarDateSchema }).optional(),
});
export type EuLabelRow = z.infer<typeof euLabelRowSchema>;

/** One openFDA label. */
export const usLabelRowSchema = labelSectionsSchema.extend({
  /** Stable across a label's revisions. */
  setId: z.string(),
  /** Such as `NDA220848`. */
  applicationNumbers: z.array(z.string()),
  brandNames: z.array(z.string()),
  /** The company that submitted the label. */
  labeler: z.string().nullable(),
  isRepackaged: z.boolean(),
  pharmacologicClasses: z.array(z.string()),
  effectiveDate: calendarDateSchema,
  retrievedDate: calendarDateSchema,
});
export type UsLabelRow = z.infer<typeof usLabelRowSchema>;
