import { z } from 'zod';

/** Offsets into the whole indication text; `end` is exclusive. */
const spanSchema = z.object({ start: z.int(), end: z.int() });
export type Span = z.infer<typeof spanSchema>;

/** In the order of display. A `context` is a condition that only describes the patients. */
export const badgeCategorySchema = z.enum([
  'condition',
  'purpose',
  'context',
  'biomarker',
  'age',
  'population',
  'stage',
  'line',
  'regimen',
  'approval',
]);
export type BadgeCategory = z.infer<typeof badgeCategorySchema>;

/** The span is the badge's evidence. It may lie in a stem or heading that the passage inherits. */
const badgeSchema = spanSchema.extend({ label: z.string(), category: badgeCategorySchema });
export type Badge = z.infer<typeof badgeSchema>;

export const passageSchema = spanSchema.extend({
  multiIndication: z.boolean(),
  badges: z.array(badgeSchema),
  /** Phrases inside this passage that exclude something and therefore give no badge. */
  ruledOut: z.array(spanSchema),
  /** The headings and list stems that govern this passage from earlier ones. Absent when none do. */
  leadIns: z.array(spanSchema).optional(),
});
export type Passage = z.infer<typeof passageSchema>;
