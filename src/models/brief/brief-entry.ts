import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';

import type { DateRange } from '../date-range';
import { getBriefSection } from '../events/brief-section';
import type { MedicineEvent } from '../events/event';
import type { BriefSection } from '../events/event-kinds';
import { getListedRecord, type ListedRecord, type Medicine } from '../medicine';

export const BRIEF_SECTIONS: BriefSection[] = [
  'authorised',
  'newUses',
  'recommended',
  'negativeOrWithdrawn',
  'otherOpinions',
  'labelChanges',
  'conversions',
  'newlyConfirmed',
];

export type ListedEvent = ListedRecord & { event: MedicineEvent };
export type BriefEntry = ListedEvent & { section: BriefSection };

/** Newest first, and within a day in the order of the sections. */
export function buildBriefEntries(
  events: MedicineEvent[],
  medicines: Medicine[],
  week: DateRange,
): BriefEntry[] {
  const medicinesById = keyBy(medicines, 'id');
  const entries = events.flatMap((event) => {
    const section = getBriefSection(event, week);
    const medicine = medicinesById[event.medicineId];
    const listed = medicine && getListedRecord(medicine, event.region);
    return section && listed ? { ...listed, event, section } : [];
  });
  return orderBy(
    entries,
    ['event.date', ({ section }) => BRIEF_SECTIONS.indexOf(section), 'record.name'],
    ['desc', 'asc', 'asc'],
  );
}
