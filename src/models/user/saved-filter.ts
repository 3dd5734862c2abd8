import { z } from 'zod';

import type { FilterScreen } from '../list-filters';
import { collapseWhitespace } from '../text-folding';
import { countCharacters } from './watch-item';

export const MAX_FILTER_NAME_LENGTH = 40;

export interface SavedFilter {
  id: string;
  screen: FilterScreen;
  name: string;
  /** Parsed by the screen's schema in `list-filters.ts` when the filter is opened. */
  params: unknown;
  createdAt: string;
}

/** Names that differ only in case or spacing count as the same. */
export function createFilterNameSchema(existingNames: string[]): z.ZodType<string, string> {
  const takenNames = existingNames.map((name) => name.toLowerCase());
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, 'Give the filter a name.')
    .refine(
      (name) => countCharacters(name) <= MAX_FILTER_NAME_LENGTH,
      'A name can have at most 40 characters.',
    )
    .refine(
      (name) => !takenNames.includes(name.toLowerCase()),
      'This list already has a filter with that name.',
    );
}

/** `name`, or the first of "name (2)", "name (3)" and so on that is free. */
export function getUniqueName(name: string, existingNames: string[]): string {
  const nameSchema = createFilterNameSchema(existingNames);
  let candidate = name;
  for (let number = 2; !nameSchema.safeParse(candidate).success; number += 1) {
    const suffix = ` (${number})`;
    candidate = [...name].slice(0, MAX_FILTER_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return candidate;
}
