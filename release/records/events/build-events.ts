import { identifyEvents, indexRecordEvents } from '@/models/events/event-identity';
import type { LinkedMedicine } from '@/models/medicine';
import { listRecordKeys } from '@/models/us/us-record';

import type { BuildInput } from '../../build-input';
import type { RecordLabel } from '../../labels/record-label';
import { isBackfill } from './backfill';
import { addLabelEvents } from './label-events';

/** Adds the events that need `labels` to `medicines`, and gives every event its identity. */
export function buildEvents(
  medicines: LinkedMedicine[],
  labels: Map<string, RecordLabel>,
  { previousRelease, today }: BuildInput,
): LinkedMedicine[] {
  const previousMedicines = previousRelease?.medicines ?? [];
  const listPreviousEvents = indexRecordEvents(previousMedicines);
  const completeMedicines = medicines.map(({ us, eu, ...medicine }) => ({
    ...medicine,
    us: us && addLabelEvents(us, labels.get(us.key), listPreviousEvents(listRecordKeys(us))),
    eu: eu && addLabelEvents(eu, labels.get(eu.key), listPreviousEvents([eu.key])),
  }));
  return identifyEvents(completeMedicines, previousMedicines, (event) =>
    isBackfill(event, previousRelease) ? null : today,
  );
}
