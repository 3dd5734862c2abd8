import memoize from 'lodash/memoize';

import type { LinkedMedicine } from '@/models/medicine';

import { checkBuildInput } from './archive/source-checks';
import type { Absence, BuildInput } from './build-input';
import { addUses } from './labels/add-uses';
import { readIndicationText } from './labels/label-summary';
import { markDrugDevices } from './labels/mark-drug-devices';
import { matchLabels } from './labels/match-labels';
import { buildRecords } from './records/build-records';
import { followRenumberedProducts } from './records/eu/renumbered-products';
import { buildEvents } from './records/events/build-events';
import { linkMedicines } from './records/linking/link-medicines';
import { createConditionComparer } from './records/linking/pair-conditions';

interface BuiltMedicines {
  medicines: LinkedMedicine[];
  labels: ReturnType<typeof matchLabels>;
  absences: Record<string, Absence>;
  /** Memoised, so that a build reads each text once. */
  readText: typeof readIndicationText;
}

export function buildMedicines(archiveInput: BuildInput): BuiltMedicines {
  checkBuildInput(archiveInput);
  const input = followRenumberedProducts(archiveInput);
  const { usRecords, euRecords, absences } = buildRecords(input);
  const labels = matchLabels(usRecords, euRecords, input);
  const readText = memoize(readIndicationText);
  const medicines = linkMedicines(
    usRecords,
    markDrugDevices(euRecords, labels),
    input,
    createConditionComparer(labels, readText),
  );
  return {
    medicines: addUses(buildEvents(medicines, labels, input), labels, readText),
    labels,
    absences,
    readText,
  };
}
