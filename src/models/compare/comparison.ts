import sortBy from 'lodash/sortBy';

import { isAuthorisedIn, isCounterpartIn } from '../counterparts';
import { wasEverAuthorised } from '../eu/eu-status';
import type { RecordIndication } from '../label/stated-indication';
import type { Medicine } from '../medicine';
import type { MedicineDetail, RegionalDetail } from '../medicine-detail';
import type { Region } from '../region';
import { US_DATASET_STATUSES } from '../us/us-status';
import type { RegionalAbsence } from './absence';
import type { ConditionRow } from './condition-rows';
import { combineVerdicts, type Verdict } from './verdict';

export const MAX_COMPARED_MEDICINES = 3;

export interface ComparisonColumn {
  medicine: Medicine;
  region: Region;
  regional: RegionalDetail | null;
  /** Why the column shows no label. */
  absence: RegionalAbsence | { kind: 'labelMissing' } | null;
  /** Empty when the column shows no label. */
  indications: RecordIndication[];
}

export interface Comparison {
  columns: ComparisonColumn[];
  /** Each has one cell for each of `listLabelledColumns(columns)`. */
  conditionRows: ConditionRow[];
  /** How many of the requested ids the release does not have. */
  unknownIdCount: number;
}

export function listLabelledColumns(columns: ComparisonColumn[]): ComparisonColumn[] {
  return columns.filter(({ absence }) => absence === null);
}

/** A current authorisation outranks a past one, then a held label, then `preferredRegion`. */
export function chooseRegion(
  { medicine, regions }: MedicineDetail,
  preferredRegion: Region,
): Region {
  const [chosen] = sortBy(regions, [
    ({ region }) => !isAuthorisedIn(medicine, region),
    ({ region }) => !isCounterpartIn(medicine, region),
    ({ region }) => !wasAuthorisedIn(medicine, region),
    ({ label }) => label === null,
    ({ region }) => region !== preferredRegion,
  ]);
  return chosen?.region ?? preferredRegion;
}

function wasAuthorisedIn({ us, eu }: Medicine, region: Region): boolean {
  if (region === 'EU') return eu !== null && wasEverAuthorised(eu.status);
  return us !== null && US_DATASET_STATUSES.includes(us.status);
}

/** `same` only when every label gives every condition the same ages. */
export function getAgeVerdict({ columns, conditionRows }: Comparison): Verdict {
  const verdict = combineVerdicts(conditionRows.map(({ ageVerdict }) => ageVerdict));
  const isDoubtful = columns.some(
    ({ absence, regional }) => absence ?? regional?.label?.ageMismatch,
  );
  return verdict === 'same' && isDoubtful ? 'unknown' : verdict;
}

/** False when a label may require a biomarker that was not read. */
export function areIndicationsUnderstood(columns: ComparisonColumn[]): boolean {
  return listLabelledColumns(columns).every(
    ({ indications }) =>
      indications.length > 0 && indications.every(({ isUnderstood }) => isUnderstood),
  );
}
