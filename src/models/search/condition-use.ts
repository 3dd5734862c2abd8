import { z } from 'zod';

import { recordIndicationSchema } from '../label/stated-indication';
import type { Filters } from '../list-filters';

/** One condition of one indication, with what that indication requires. */
export const conditionUseSchema = recordIndicationSchema
  .pick({ biomarkers: true, qualifiers: true, isAccelerated: true, isUnderstood: true })
  .extend({
    condition: z.string(),
    purpose: z.string().nullable(),
    isContext: z.boolean(),
    ageLabel: z.string().nullable(),
    includesChildren: z.boolean(),
  });
export type ConditionUse = z.infer<typeof conditionUseSchema>;

export type ConditionFilters = Filters['condition'];

/** Positive results share their gene's chip. A negative one has its own, such as `HER2-negative`. */
export function listBiomarkerChoices({ biomarkers }: ConditionUse): string[] {
  return biomarkers.map(({ name, label, sign }) => (sign === 'positive' ? name : label));
}

export function matchesFilters(use: ConditionUse, filters: ConditionFilters): boolean {
  return !failsAgeFilter(use, filters) && !failsBiomarkerFilter(use, filters);
}

/** True also when `use` fails a filter only by what its text does not state or was not read from it. */
export function mayMatchFilters(use: ConditionUse, filters: ConditionFilters): boolean {
  return (
    (use.ageLabel === null || !failsAgeFilter(use, filters)) &&
    (!use.isUnderstood || !failsBiomarkerFilter(use, filters))
  );
}

function failsAgeFilter(use: ConditionUse, { includesChildren }: ConditionFilters): boolean {
  return includesChildren && !use.includesChildren;
}

function failsBiomarkerFilter(use: ConditionUse, { biomarker }: ConditionFilters): boolean {
  return biomarker !== null && !listBiomarkerChoices(use).includes(biomarker);
}
