import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/use-connection';
import { useInstalledRelease } from '@/hooks/use-release-query';
import { useToday } from '@/hooks/use-today';
import { countDaysBetween, formatDate, getUtcDate } from '@/models/calendar-date';

import { Banner } from '../components/banner';
import { formatCount } from '../formatting';

// West of UTC, the phone's date can be one day behind the release's.
const MIN_PLAUSIBLE_AGE_DAYS = -1;

/** Gives the data's age while offline, and warns of a clock that is behind the data. */
export function DataAgeBanner(): ReactNode {
  const release = useInstalledRelease();
  const isOffline = useIsOffline();
  const today = useToday();
  if (!release) return null;

  const releaseDate = getUtcDate(new Date(release.publishedAt));
  const ageInDays = countDaysBetween(releaseDate, today);
  if (ageInDays < MIN_PLAUSIBLE_AGE_DAYS) {
    return (
      <Banner
        message={`This phone’s date is earlier than its data of ${formatDate(releaseDate)}. Check the clock: date ranges and due dates follow it.`}
      />
    );
  }
  if (!isOffline) return null;
  const age = ageInDays > 0 ? `${formatCount(ageInDays, 'day')} old` : 'less than a day old';
  return (
    <Banner
      icon="offline"
      message={`Offline — data published ${formatDate(releaseDate)}, ${age}`}
    />
  );
}
