import { getRegionalRecord } from '@/models/medicine';
import type { MedicineDetail, RegionalDetail } from '@/models/medicine-detail';

import type { Database } from '../database';
import { isCriticalMedicine } from './critical-repository';
import { findLabel } from './label-repository';
import { findMedicine } from './medicine-repository';
import { findMolecularProfile } from './molecular-repository';

export async function findMedicineDetail(
  database: Database,
  alias: string,
): Promise<MedicineDetail | null> {
  const medicine = await findMedicine(database, alias);
  if (!medicine) return null;
  const regions: RegionalDetail[] = [];
  for (const region of ['EU', 'US'] as const) {
    const record = getRegionalRecord(medicine, region);
    if (!record) continue;
    const [label, profile] = await Promise.all([
      findLabel(database, record.key),
      findMolecularProfile(database, record.key),
    ]);
    regions.push({ region, record, label, profile });
  }
  return { medicine, regions, isCritical: await isCriticalMedicine(database, medicine.id) };
}
