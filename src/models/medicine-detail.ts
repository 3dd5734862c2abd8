import type { EuRecord } from './eu/eu-record';
import type { Label } from './label/label';
import type { Medicine } from './medicine';
import type { MolecularProfile } from './molecular/molecular-profile';
import type { Region } from './region';
import type { UsRecord } from './us/us-record';

export interface RegionalDetail {
  region: Region;
  record: EuRecord | UsRecord;
  label: Label | null;
  profile: MolecularProfile;
}

export interface MedicineDetail {
  medicine: Medicine;
  /** One entry for each region that has a record, the EU first. */
  regions: RegionalDetail[];
  isCritical: boolean;
}
