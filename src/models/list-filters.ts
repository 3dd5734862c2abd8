import { z } from 'zod';

import { euStatusSchema } from './eu/eu-record';
import { liveListSchema } from './live/live-query';
import { recallClassSchema } from './live/recall';
import { trialStatusSchema } from './live/trial';
import { regionSchema } from './region';

export const DAY_COUNTS = [7, 30, 90] as const;

export const usFlagSchema = z.enum(['isAccelerated', 'isBiosimilar']);
export type UsFlag = z.infer<typeof usFlagSchema>;

export const euFlagSchema = z.enum([
  'isOrphan',
  'isPrime',
  'isAtmp',
  'isConditional',
  'isBiosimilar',
  'isGeneric',
  'isDrugDevice',
]);
export type EuFlag = z.infer<typeof euFlagSchema>;

export const deviceListSchema = liveListSchema.exclude(['trials']);

const searchSchema = z.object({ search: z.string().default('') });
const dayCountSchema = z.literal(DAY_COUNTS).nullable().default(null);

// Saved filters store these fields, so a new field needs a default and none may be renamed.
const filtersSchema = z.object({
  us: searchSchema
    .extend({
      isNovelOnly: z.boolean().default(false),
      flags: z.array(usFlagSchema).default([]),
      dayCount: dayCountSchema,
    })
    .prefault({}),
  eu: searchSchema
    .extend({
      flags: z.array(euFlagSchema).default([]),
      status: euStatusSchema.nullable().default(null),
      dayCount: dayCountSchema,
    })
    .prefault({}),
  devices: searchSchema
    .extend({
      list: deviceListSchema.default('pma'),
      recallClass: recallClassSchema.nullable().default(null),
    })
    .prefault({}),
  trials: searchSchema.extend({ status: trialStatusSchema.nullable().default(null) }).prefault({}),
  targets: searchSchema.prefault({}),
  condition: z
    .object({
      name: z.string().default(''),
      region: regionSchema.nullable().default(null),
      includesChildren: z.boolean().default(false),
      biomarker: z.string().nullable().default(null),
    })
    .prefault({}),
  critical: searchSchema.prefault({}),
  'cell-gene': searchSchema.extend({ region: regionSchema.nullable().default(null) }).prefault({}),
});

/** The filters of each list, by the name of its route. */
export type Filters = z.infer<typeof filtersSchema>;
export type FilterScreen = keyof Filters;

export const DEFAULT_FILTERS: Filters = filtersSchema.parse({});

export function parseFilters<Screen extends FilterScreen>(
  screen: Screen,
  params: unknown,
): Filters[Screen] {
  return filtersSchema.parse({ [screen]: params ?? {} })[screen];
}
