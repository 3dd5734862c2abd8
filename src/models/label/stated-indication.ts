import { z } from 'zod';

import { badgeCategorySchema } from './passage';

const indicationAgeSchema = z.object({
  /** The badge's text, such as `Adults` or `≥12 years`. */
  label: z.string(),
  /** Null when the wording states no start, as "children" does. */
  minimumDays: z.number().nullable(),
  /** Exclusive. Null when there is no upper limit. */
  maximumDays: z.number().nullable(),
});
export type IndicationAge = z.infer<typeof indicationAgeSchema>;

/** What one passage of a label says that the medicine is for. */
const statedIndicationSchema = z.object({
  /** What is treated, prevented or diagnosed. `purpose` is null for plain treatment. */
  conditions: z.array(z.object({ name: z.string(), purpose: z.string().nullable() })),
  /** The conditions that only describe the patients: a cause or a setting. */
  contexts: z.array(z.string()),
  age: indicationAgeSchema.nullable(),
  /** Every result that the indication requires, or offers as one of its alternatives. */
  biomarkers: z.array(
    z.object({ name: z.string(), label: z.string(), sign: z.enum(['positive', 'negative']) }),
  ),
  /** The badges after the conditions, other than the age: contexts, biomarkers, stage and so on. */
  qualifiers: z.array(z.object({ label: z.string(), category: badgeCategorySchema })),
  /** The statement's own words for whom it leaves out. These are never badges. */
  exclusions: z.array(z.string()),
  isAccelerated: z.boolean(),
  /** False when only the conditions are certain, so that an absent age or qualifier means nothing. */
  isUnderstood: z.boolean(),
});
export type StatedIndication = z.infer<typeof statedIndicationSchema>;

export const recordIndicationSchema = statedIndicationSchema.extend({
  /** Every passage of the record's label that states it, as presentation position and passage index. */
  passages: z.array(z.tuple([z.int(), z.int()])),
});
export type RecordIndication = z.infer<typeof recordIndicationSchema>;

/** "Gout", or "Stroke (risk reduction)" where the purpose is not plain treatment. */
export function formatCondition({ name, purpose }: StatedIndication['conditions'][number]): string {
  return purpose ? `${name} (${purpose.toLowerCase()})` : name;
}
