import type { ReactNode } from 'react';

import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/models/calendar-date';
import { isVariationPending } from '@/models/eu/pending-variations';
import type { MedicineEvent } from '@/models/events/event';

import { AppText } from '../components/app-text';
import { ExternalLink } from '../components/external-link';
import { joinDetails } from '../formatting';
import { getEventTitle } from '../tracking/event-facts';
import { EstimateCard } from './due-dates';
import { RecommendedWording } from './recommended-wording';

/** These have no usual window, which is computed from first authorisations. */
export function PendingVariations({ events }: { events: MedicineEvent[] }): ReactNode {
  const today = useToday();
  return events
    .filter((event) => isVariationPending(event, today))
    .map((event) => (
      <EstimateCard
        key={event.id}
        opinionDate={event.date}
        estimatedDate={event.estimatedDecisionDate}
      >
        <AppText variant="control">{joinDetails(getEventTitle(event), event.use)}</AppText>
        <RecommendedWording event={event} />
        <ExternalLink label={`EMA’s opinion of ${formatDate(event.date)}`} url={event.sourceUrl} />
      </EstimateCard>
    ));
}
