import { z } from 'zod';

/** Every field has a default, so a field added later needs no migration. */
export const settingsSchema = z.object({
  backgroundRefresh: z.boolean().default(true),
  disclaimerAccepted: z.boolean().default(false),
  /** When the installed release was last found to be the current one. */
  lastRefreshAt: z.iso.datetime().nullable().default(null),
  /** When a refresh last reached the release host. The 24-hour limit counts from here. */
  lastAttemptAt: z.iso.datetime().nullable().default(null),
  /** Why the latest download was refused; null once a release is verified again. */
  releaseRefusal: z.string().nullable().default(null),
  /** Why the latest refresh failed, in whole or in part. */
  refreshFailure: z.string().nullable().default(null),
  /** Still true at the next start if the process ended during a refresh. */
  isRefreshUnfinished: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;
