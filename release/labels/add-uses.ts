import max from 'lodash/max';
import uniq from 'lodash/uniq';

import type { CalendarDate } from '@/models/calendar-date';
import type { EuRecord } from '@/models/eu/eu-record';
import type { RecordEvent } from '@/models/events/event';
import { EVENT_KINDS, type BriefSection } from '@/models/events/event-kinds';
import type { LinkedMedicine } from '@/models/medicine';
import type { UsRecord } from '@/models/us/us-record';
import { areUsesDistinct, splitUses } from '@/models/us/use-names';
import { summariseUses, type UseSummary } from '@/models/use-summary';

import type { TextReading } from './label-summary';
import type { RecordLabel } from './record-label';

const APPROVAL_SECTIONS: (BriefSection | null)[] = ['authorised', 'newUses', 'conversions'];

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
      useSummary: findUsUses(us, readLabel(us.key)),
      ...findAcceleratedState(us, readLabel(us.key), findLabelDate(us.key)),
    },
    eu: eu && { ...eu, useSummary: findEuUses(eu, readLabel(eu.key)) },
  }));
}

function summariseReadings(readings: TextReading[]): UseSummary | undefined {
  return summariseUses(uniq(readings.flatMap(({ uses }) => uses)));
}

/** A record that its source no longer lists has no text, and keeps its previous summary. */
function findEuUses(record: EuRecord, readings: TextReading[]): UseSummary | undefined {
  return readings.length > 0 ? summariseReadings(readings) : record.useSummary;
}

/** A label decides alone, since a use that was approved once may have been withdrawn. */
function findUsUses(record: UsRecord, readings: TextReading[]): UseSummary | undefined {
  const approvals = record.events.filter(
    ({ kind, use, isDuplicate }) =>
      use && !isDuplicate && APPROVAL_SECTIONS.includes(EVENT_KINDS[kind].section),
  );
  const summary =
    readings.length > 0
      ? summariseReadings(readings)
      : summariseUses(uniq(approvals.flatMap(({ use }) => splitUses(use))));
  const newUse = record.isNewUse && approvals.find(({ date }) => date === record.statusDate)?.use;
  return summary && newUse ? { ...summary, newUse } : summary;
}

/** A label decides, except on an accelerated approval that came after `labelDate`. */
function findAcceleratedState(
  { events, revokedApplicationNumbers = [] }: UsRecord,
  readings: TextReading[],
  labelDate = '',
): Pick<UsRecord, 'isAccelerated' | 'acceleratedDate'> {
  const indications = readings.flatMap(({ statedIndications }) => statedIndications);
  if (indications.some((indication) => indication?.isAccelerated)) {
    return { isAccelerated: true, acceleratedDate: undefined };
  }
  const currentEvents = events.filter(
    ({ applicationNumber }) => !revokedApplicationNumbers.includes(applicationNumber ?? ''),
  );
  const acceleratedDate = listUnconvertedApprovalDates(currentEvents).findLast(
    (date) => date > labelDate,
  );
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
