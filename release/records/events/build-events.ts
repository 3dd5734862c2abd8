import type { EuRecord } from '@/models/eu/eu-record';
import { identifyEvents, indexRecordEvents } from '@/models/events/event-identity';
import type { LinkedMedicine } from '@/models/medicine';
import { listRecordKeys } from '@/models/us/us-record';

import type { BuildInput } from '../../build-input';
import type { RecordLabel } from '../../labels/record-label';
import { createVariationEventBuilder } from '../eu/variations/variation-events';
import { addApplicationUse } from './application-uses';
import { isBackfill } from './backfill';
import { addLabelEvents } from './label-events';

/** Adds the events that need `labels` to `medicines`, and gives every event its identity. */
export function buildEvents(
  medicines: LinkedMedicine[],
  labels: Map<string, RecordLabel>,
  input: BuildInput,
): LinkedMedicine[] {
  const { previousRelease, today } = input;
  const previousMedicines = previousRelease?.medicines ?? [];
  const listPreviousEvents = indexRecordEvents(previousMedicines);
  const addVariationEvents = createVariationEventBuilder(input);
  const addEuEvents = (record: EuRecord): EuRecord => {
    const label = labels.get(record.key);
    const previousEvents = listPreviousEvents([record.key]);
    const withUse = addApplicationUse(record, label, previousEvents, today);
    return addLabelEvents(
      addVariationEvents(withUse, label, previousEvents),
      label,
      previousEvents,
    );
  };
  const completeMedicines = medicines.map(({ us, eu, ...medicine }) => ({
    ...medicine,
    us: us && addLabelEvents(us, labels.get(us.key), listPreviousEvents(listRecordKeys(us))),
    eu: eu && addEuEvents(eu),
  }));
  return identifyEvents(completeMedicines, previousMedicines, (event) =>
    isBackfill(event, previousRelease) ? null : today,
  );
}
