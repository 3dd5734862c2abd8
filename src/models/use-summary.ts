import { z } from 'zod';

const MAX_NAME_COUNT = 2;

/** What a record is for, in the words of badges: its first uses, and how many it has in all. */
export const useSummarySchema = z.object({
  names: z.array(z.string()),
  count: z.int(),
  /** The use that dates a US record whose `isNewUse` is true, if its source states one. */
  newUse: z.string().optional(),
});
export type UseSummary = z.infer<typeof useSummarySchema>;

export function summariseUses(uses: string[]): UseSummary | undefined {
  if (uses.length === 0) return undefined;
  return { names: uses.slice(0, MAX_NAME_COUNT), count: uses.length };
}

/** "Asthma and 3 more", or with a `nameCount` of 2, "Asthma, Pruritus and 2 more". */
export function describeUses(summary: UseSummary | undefined, nameCount = 1): string | null {
  if (!summary) return null;
  const names = summary.names.slice(0, nameCount);
  const hiddenCount = summary.count - names.length;
  return names.join(', ') + (hiddenCount > 0 ? ` and ${hiddenCount} more` : '');
}
