import max from 'lodash/max';
import uniq from 'lodash/uniq';

import type { CalendarDate } from '@/models/calendar-date';
import type { EuRecord } from '@/models/eu/eu-record';
import type { RecordEvent } from '@/models/events/event';
import { EVENT_KINDS } from '@/models/events/event-kinds';
import type { LinkedMedicine } from '@/models/medicine';
import type { UsRecord } from '@/models/us/us-record';
import { areUsesDistinct, splitUses } from '@/models/us/use-names';
import { summariseUses, type UseSummary } from '@/models/use-summary';

import type { TextReading } from './label-summary';
import type { RecordLabel } from './record-label';

/** Gives each record the use that its rows show, and each US record its accelerated state. */
export function addUses(
  medicines: LinkedMedicine[],
  labels: Map<string, RecordLabel>,
  readText: (text: string) => TextReading,
): LinkedMedicine[] {
  const readLabel = (recordKey: string): TextReading[] =>
    labels.get(recordKey)?.presentations.map(({ indicationText }) => readText(indicationText)) ??
    [];
  const findLabelDate = (recordKey: string): CalendarDate | undefined =>
    max(labels.get(recordKey)?.presentations.map(({ retrievedDate }) => retrievedDate));
  return medicines.map(({ us, eu, ...medicine }) => ({
    ...medicine,
    us: us && {
      ...us,
      useSummary: findUseSummary(us, readLabel(us.key)),
      ...findAcceleratedState(us, readLabel(us.key), findLabelDate(us.key)),
    },
    eu: eu && { ...eu, useSummary: findUseSummary(eu, readLabel(eu.key)) },
  }));
}

/** A held text decides alone, since a use that was approved once may have been withdrawn. */
function findUseSummary(
  record: UsRecord | EuRecord,
  readings: TextReading[],
): UseSummary | undefined {
  if (readings.length > 0) return summariseUses(uniq(readings.flatMap(({ uses }) => uses)));
  const approvals = record.events.filter(({ kind }) => EVENT_KINDS[kind].section === 'authorised');
  // A record that its source no longer lists keeps the summary of the previous release.
  return (
    summariseUses(splitUses(approvals.find(({ use, isDuplicate }) => use && !isDuplicate)?.use)) ??
    record.useSummary
  );
}

/** A label decides, except on an accelerated approval that came after `labelDate`. */
function findAcceleratedState(
  { events }: UsRecord,
  readings: TextReading[],
  labelDate = '',
): Pick<UsRecord, 'isAccelerated' | 'acceleratedDate'> {
  const indications = readings.flatMap(({ statedIndications }) => statedIndications);
  if (indications.some((indication) => indication?.isAccelerated)) {
    return { isAccelerated: true, acceleratedDate: undefined };
  }
  const acceleratedDate = listUnconvertedApprovalDates(events).findLast((date) => date > labelDate);
  return { isAccelerated: acceleratedDate ? true : undefined, acceleratedDate };
}

/** Oldest first. A conversion that names no use is taken for every earlier one. */
function listUnconvertedApprovalDates(events: RecordEvent[]): CalendarDate[] {
  const decisions = events.filter(({ isDuplicate }) => !isDuplicate);
  return decisions.flatMap(({ isAccelerated, date, use }, index) => {
    if (!isAccelerated || !date) return [];
    const isConverted = decisions
      .slice(index + 1)
      .filter(({ kind }) => kind === 'traditionalApproval')
      .some((conversion) => !areUsesDistinct(conversion.use, use));
    return isConverted ? [] : date;
  });
}
