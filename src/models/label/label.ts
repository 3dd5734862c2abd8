import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import type { LabelProvenance } from './label-source';
import { passageSchema } from './passage';
import { regionSchema } from '../region';

/** Stands for a table inside running text. */
export const OMITTED_TABLE_TEXT = '[Table: open the label]';

export const indicationSchema = z.object({
  text: z.string(),
  passages: z.array(passageSchema),
  /** The ages that the whole text covers, normalised, such as `≥12 years`. */
  ageLimit: z.string().nullable(),
});
export type Indication = z.infer<typeof indicationSchema>;

export interface Presentation {
  /** Strengths and dose form as the label names them; null when unknown. */
  form: string | null;
  indication: Indication;
  /** Dosing is long and starts folded, so it is loaded separately by this id. */
  dosingId: number | null;
  /** Null when no boxed warning is held, which does not prove that the label has none. */
  boxedWarningId: number | null;
  retrievedDate: string;
  sourceUrl: string;
  provenance: LabelProvenance;
}

const datedWordingSchema = z.object({ wording: z.string(), date: calendarDateSchema });

export const labelSummarySchema = z.object({
  region: regionSchema,
  /** `table` when no label is held and the text is that of EMA's medicines table. */
  origin: z.enum(['label', 'table']),
  mayHaveOtherPresentations: z.boolean(),
  /** The ages that all presentations cover together. */
  ageLimit: z.string().nullable(),
  /** The same for the text of EMA's medicines table; null for a US label. */
  tableAgeLimit: z.string().nullable(),
  ageMismatch: z
    .object({
      condition: z.string().optional(),
      table: datedWordingSchema,
      label: datedWordingSchema,
    })
    .nullable(),
});
export type LabelSummary = z.infer<typeof labelSummarySchema>;

/** The label of one regional record. */
export interface Label extends LabelSummary {
  presentations: Presentation[];
}
