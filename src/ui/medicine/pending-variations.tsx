import type { ReactNode } from 'react';

import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/models/calendar-date';
import { isVariationPending } from '@/models/eu/pending-variations';
import type { MedicineEvent } from '@/models/events/event';

import { Disclosure } from '../components/disclosure';
import { ExternalLink } from '../components/external-link';
import { joinDetails } from '../formatting';
import { getEventTitle, getEventTone } from '../tracking/event-facts';
import { Estimate } from './due-dates';
import { RecommendedWording } from './recommended-wording';

/**
 * Folded, since a proposed wording can fill the screen above the label in force. These have no
 * usual window, which is computed from first authorisations.
 */
export function PendingVariations({ events }: { events: MedicineEvent[] }): ReactNode {
  const today = useToday();
  return events
    .filter((event) => isVariationPending(event, today))
    .map((event) => (
      <Disclosure
        key={event.id}
        title={getEventTitle(event)}
        caption={joinDetails(
          event.use,
          `EC decision estimated ${formatDate(event.estimatedDecisionDate)}`,
        )}
        tone={getEventTone(event)}
      >
        <RecommendedWording event={event} />
        <Estimate opinionDate={event.date} estimatedDate={event.estimatedDecisionDate} />
        <ExternalLink label={`EMA’s opinion of ${formatDate(event.date)}`} url={event.sourceUrl} />
      </Disclosure>
    ));
}
