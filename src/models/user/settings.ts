import { z } from 'zod';

/** A missing or invalid field takes its default, so a field added later needs no migration. */
export const settingsSchema = z.object({
  backgroundRefresh: z.boolean().catch(true),
  disclaimerAccepted: z.boolean().catch(false),
  /** When the installed release was last found to be the current one. */
  lastRefreshAt: z.iso.datetime().nullable().catch(null),
  /** When a refresh last reached the release host. The 24-hour limit counts from here. */
  lastAttemptAt: z.iso.datetime().nullable().catch(null),
  /** Why the latest download was refused; null once a release is verified again. */
  releaseRefusal: z.string().nullable().catch(null),
  /** Why the latest refresh failed, in whole or in part. */
  refreshFailure: z.string().nullable().catch(null),
  /** Still true at the next start if the process ended during a refresh. */
  isRefreshUnfinished: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;
