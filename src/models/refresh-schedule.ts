import moment from 'moment';

import type { InstalledRelease } from './release';
import type { Settings } from './user/settings';

const REFRESH_INTERVAL_HOURS = 24;

export type IntegrityState = 'verified' | 'failed' | 'pending';

export function isRefreshDue(lastAttemptAt: string | null, now: Date): boolean {
  if (lastAttemptAt === null) return true;
  const elapsedHours = moment(now).diff(lastAttemptAt, 'hours', true);
  // A negative interval means the clock was set back, which must not postpone the refresh.
  return elapsedHours < 0 || elapsedHours >= REFRESH_INTERVAL_HOURS;
}

export function getIntegrityState(
  release: InstalledRelease | null,
  settings: Settings,
): IntegrityState {
  if (settings.releaseRefusal !== null) return 'failed';
  return release ? 'verified' : 'pending';
}
