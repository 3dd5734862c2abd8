import type { EuRecord, StoredEuRecord } from './eu/eu-record';
import { regionSchema, type Region } from './region';
import { foldText } from './text-folding';
import type { StoredUsRecord, UsRecord } from './us/us-record';

/** At most one record of each region, and at least one in all, under an id that never changes. */
export interface Medicine {
  id: string;
  us: StoredUsRecord | null;
  eu: StoredEuRecord | null;
}

/** A medicine with its events, and every id and record key that resolves to it, its own id included. */
export interface LinkedMedicine extends Medicine {
  us: UsRecord | null;
  eu: EuRecord | null;
  aliases: string[];
}

/** A regional record as a list shows it. */
export type ListedRecord =
  | { region: 'US'; medicineId: string; record: StoredUsRecord }
  | { region: 'EU'; medicineId: string; record: StoredEuRecord };

export function getRegionalRecord(
  medicine: Medicine,
  region: Region,
): StoredEuRecord | StoredUsRecord | null {
  return region === 'US' ? medicine.us : medicine.eu;
}

export function getListedRecord({ id, us, eu }: Medicine, region: Region): ListedRecord | null {
  if (region === 'US') return us && { region, medicineId: id, record: us };
  return eu && { region, medicineId: id, record: eu };
}

/** The record that names the medicine. By default the EU's, unless only the US product is active. */
export function getPrimaryRecord(
  medicine: Medicine,
  preferredRegion = getDefaultRegion(medicine),
): StoredEuRecord | StoredUsRecord {
  const record = getRegionalRecord(medicine, preferredRegion) ?? medicine.eu ?? medicine.us;
  if (!record) throw new Error(`Medicine ${medicine.id} has no regional record`);
  return record;
}

/** Each regional brand that differs from `name`, as "Brand in the US". */
export function listOtherBrands(medicine: Medicine, name: string): string[] {
  return regionSchema.options.flatMap((region) => {
    const record = getRegionalRecord(medicine, region);
    return record && foldText(record.name) !== foldText(name)
      ? `${record.name} in the ${region}`
      : [];
  });
}

function getDefaultRegion({ us, eu }: Medicine): Region {
  const isActiveInEu = eu?.status === 'authorised' || eu?.status === 'positiveOpinion';
  return us?.status === 'approved' && !isActiveInEu ? 'US' : 'EU';
}
