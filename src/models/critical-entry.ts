import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import type { UseSummary } from './use-summary';

export const CRITICAL_LIST_URL =
  'https://www.ema.europa.eu/en/documents/other/union-list-critical-medicines-en.xlsx';

/** A line of the Union list of critical medicines, which names substances and not products. */
export const criticalSubstanceSchema = z.object({
  atcCode: z.string().regex(/^[A-Z]\d{2}[A-Z]{2}\d{2}$/),
  substance: z.string().min(1),
  route: z.string().nullable(),
  /** The nearest ATC heading above the line, such as "A03F - Propulsives". */
  groupHeading: z.string().nullable(),
  inclusionDate: calendarDateSchema.nullable(),
});
export type CriticalSubstance = z.infer<typeof criticalSubstanceSchema>;

export interface CriticalEntry extends CriticalSubstance {
  /** Centrally authorised products only, so most entries have none. */
  products: { medicineId: string; name: string; company: string | null; useSummary?: UseSummary }[];
}
