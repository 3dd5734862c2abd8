import type { StoredEuRecord } from './eu/eu-record';
import type { MedicineEvent } from './events/event';
import type { IndexEntry } from './label/condition-index';
import type { Label } from './label/label';
import type { LabelChange } from './label/label-change';
import type { RecordIndication } from './label/stated-indication';
import type { Medicine } from './medicine';
import type { MolecularProfile } from './molecular/molecular-profile';
import type { Region } from './region';
import type { StoredUsRecord } from './us/us-record';

export interface LabelDetail {
  label: Label | null;
  indications: RecordIndication[];
  conditionIndex: IndexEntry[];
  /** Those of the last year, newest first. */
  changes: LabelChange[];
  profile: MolecularProfile;
}

export interface RegionalDetail extends LabelDetail {
  region: Region;
  record: StoredEuRecord | StoredUsRecord;
}

export interface MedicineDetail {
  medicine: Medicine;
  /** One entry for each region that has a record, the EU first. */
  regions: RegionalDetail[];
  /** Of both regions, oldest first. */
  events: MedicineEvent[];
  isCritical: boolean;
}
