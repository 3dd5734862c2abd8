import type { EuRecord } from '@/models/eu/eu-record';
import { detectDrugDevice } from './drug-device';

import type { RecordLabel } from './record-label';

export function markDrugDevices(
  euRecords: EuRecord[],
  labels: Map<string, RecordLabel>,
): EuRecord[] {
  return euRecords.map((record) => {
    const { presentations = [], otherForms = [] } = labels.get(record.key) ?? {};
    const forms = [...presentations.map((presentation) => presentation.form), ...otherForms];
    return { ...record, isDrugDevice: detectDrugDevice(forms) };
  });
}
