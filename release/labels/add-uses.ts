import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { EuRecord } from '@/models/eu/eu-record';
import { EVENT_KINDS } from '@/models/events/event-kinds';
import type { LinkedMedicine } from '@/models/medicine';
import type { UsRecord } from '@/models/us/us-record';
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
  return medicines.map(({ us, eu, ...medicine }) => ({
    ...medicine,
    us: us && {
      ...us,
      useSummary: findUseSummary(us, readLabel(us.key)),
      ...findAcceleratedState(us, readLabel(us.key)),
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
  return summariseUses(compact(approvals.map(({ use }) => use)).slice(0, 1)) ?? record.useSummary;
}

function findAcceleratedState(
  { events }: UsRecord,
  readings: TextReading[],
): Pick<UsRecord, 'isAccelerated' | 'acceleratedDate'> {
  if (readings.length > 0) {
    const indications = readings.flatMap(({ statedIndications }) => statedIndications);
    const isAccelerated = indications.some((indication) => indication?.isAccelerated);
    return { isAccelerated: isAccelerated || undefined, acceleratedDate: undefined };
  }
  const lastEvent = events.findLast(
    (event) => event.isAccelerated || EVENT_KINDS[event.kind].section === 'conversions',
  );
  const acceleratedDate = (lastEvent?.isAccelerated && lastEvent.date) || undefined;
  return { isAccelerated: acceleratedDate ? true : undefined, acceleratedDate };
}
