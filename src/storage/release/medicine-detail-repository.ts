import compact from 'lodash/compact';

import { sortEvents } from '@/models/events/event-order';
import { buildConditionIndex } from '@/models/label/condition-index';
import { getRegionalRecord, type Medicine } from '@/models/medicine';
import type { MedicineDetail, RegionalDetail } from '@/models/medicine-detail';
import type { Region } from '@/models/region';

import type { Database } from '../database';
import { isCriticalMedicine } from './critical-repository';
import { listEvents } from './event-repository';
import { listIndications, readHierarchy } from './indication-repository';
import { findLabel, listLabelChanges } from './label-repository';
import { findMedicine } from './medicine-repository';
import { findMolecularProfile } from './molecular-repository';

export async function findMedicineDetail(
  database: Database,
  alias: string,
): Promise<MedicineDetail | null> {
  const medicine = await findMedicine(database, alias);
  if (!medicine) return null;
  const [events, isCritical, ...regions] = await Promise.all([
    listEvents(database, { medicineIds: [medicine.id] }),
    isCriticalMedicine(database, medicine.id),
    findRegionalDetail(database, medicine, 'EU'),
    findRegionalDetail(database, medicine, 'US'),
  ]);
  return { medicine, regions: compact(regions), events: sortEvents(events), isCritical };
}

async function findRegionalDetail(
  database: Database,
  medicine: Medicine,
  region: Region,
): Promise<RegionalDetail | null> {
  const record = getRegionalRecord(medicine, region);
  if (!record) return null;
  const [label, indexedIndications, changes, profile] = await Promise.all([
    findLabel(database, record.key),
    readIndexedIndications(database, record.key),
    listLabelChanges(database, record.key),
    findMolecularProfile(database, record.key),
  ]);
  return { region, record, label, ...indexedIndications, changes, profile };
}

async function readIndexedIndications(
  database: Database,
  recordKey: string,
): Promise<Pick<RegionalDetail, 'indications' | 'conditionIndex'>> {
  const indications = (await listIndications(database, [recordKey])).get(recordKey) ?? [];
  const isNarrower = await readHierarchy(database, indications);
  return { indications, conditionIndex: buildConditionIndex(indications, isNarrower) };
}
