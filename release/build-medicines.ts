import type { LinkedMedicine } from '@/models/medicine';

import { checkBuildInput } from './archive/source-checks';
import type { Absence, BuildInput } from './build-input';
import { markDrugDevices } from './labels/mark-drug-devices';
import { matchLabels } from './labels/match-labels';
import { buildRecords } from './records/build-records';
import { followRenumberedProducts } from './records/eu/renumbered-products';
import { buildEvents } from './records/events/build-events';
import { linkMedicines } from './records/linking/link-medicines';

interface BuiltMedicines {
  medicines: LinkedMedicine[];
  labels: ReturnType<typeof matchLabels>;
  absences: Record<string, Absence>;
}

export function buildMedicines(archiveInput: BuildInput): BuiltMedicines {
  checkBuildInput(archiveInput);
  const input = followRenumberedProducts(archiveInput);
  const { usRecords, euRecords, absences } = buildRecords(input);
  const labels = matchLabels(usRecords, euRecords, input);
  const medicines = linkMedicines(usRecords, markDrugDevices(euRecords, labels), input);
  return { medicines: buildEvents(medicines, labels, input), labels, absences };
}
