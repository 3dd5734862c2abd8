import keyBy from 'lodash/keyBy';

import type { CalendarDate } from '@/models/calendar-date';
import { getRecentRange } from '@/models/date-range';
import { isVariationPending, MAX_PENDING_DAYS } from '@/models/eu/pending-variations';
import { listUpcomingDates, type UpcomingDate } from '@/models/upcoming-dates';

import type { Database } from '../database';
import { listEvents } from './event-repository';
import { listMedicines } from './medicine-repository';
import { listRecordsAcrossRegions } from './record-list-repository';
import { UPCOMING_QUERIES } from './record-queries';

/** Every date that is still to be decided, earliest first. */
export async function findUpcomingDates(
  database: Database,
  today: CalendarDate,
): Promise<UpcomingDate[]> {
  const [records, variationDates] = await Promise.all([
    listRecordsAcrossRegions(database, UPCOMING_QUERIES),
    listVariationDates(database, today),
  ]);
  return listUpcomingDates(records, variationDates);
}

async function listVariationDates(
  database: Database,
  today: CalendarDate,
): Promise<UpcomingDate[]> {
  const opinions = await listEvents(database, {
    kinds: ['newUseRecommended', 'variationRecommended'],
    dateRange: getRecentRange(today, MAX_PENDING_DAYS + 1),
  });
  const variations = opinions.filter((opinion) => isVariationPending(opinion, today));
  const medicineIds = variations.map(({ medicineId }) => medicineId);
  const medicinesById = keyBy(await listMedicines(database, medicineIds), 'id');
  return variations.flatMap((variation): UpcomingDate[] => {
    const { medicineId, estimatedDecisionDate: date } = variation;
    const record = medicinesById[medicineId]?.eu;
    return record ? [{ region: 'EU', medicineId, record, date, actionDate: null, variation }] : [];
  });
}
