import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';

import type { ListedRecord } from '../medicine';
import type { Region } from '../region';
import type { UpcomingDate } from '../upcoming-dates';
import {
  listBiomarkerChoices,
  matchesFilters,
  mayMatchFilters,
  type ConditionFilters,
  type ConditionUse,
} from './condition-use';

export type ConditionRecord = ListedRecord & { uses: ConditionUse[] };

/** All that the release says of a condition and its narrower ones. */
export interface ConditionListing {
  name: string;
  broaderNames: string[];
  /** Authorised today, US first. */
  records: ConditionRecord[];
  upcomingDates: (UpcomingDate & { uses: ConditionUse[] })[];
  /** Authorised records of any condition that have no indication text. */
  missingLabelCounts: Record<Region, number>;
}

export interface ConditionMedicine {
  id: string;
  /** The record that names the row: the EU's, if it is among `records`. */
  titleRecord: ConditionRecord;
  /** Each with only the uses that pass the filters. */
  records: ConditionRecord[];
}

export interface ConditionView {
  medicines: ConditionMedicine[];
  /** Their labels name the condition only to describe the patients. */
  contextMedicines: ConditionMedicine[];
  upcomingDates: UpcomingDate[];
  /** The length of `medicines` without any filter. */
  totalCount: number;
  /** Medicines that a filter hides although their labels may fit it. */
  undeterminedCount: number;
  missingLabelCount: number;
  /** In the same order under any filters. */
  biomarkerChoices: { biomarker: string; medicineCount: number }[];
}

export function buildConditionView(
  { records, upcomingDates, missingLabelCounts }: ConditionListing,
  filters: ConditionFilters,
): ConditionView {
  const isInRegion = ({ region }: ListedRecord): boolean => region === (filters.region ?? region);
  const isMatch = (use: ConditionUse): boolean => !use.isContext && matchesFilters(use, filters);
  const treatingRecords = selectUses(records, (use) => !use.isContext);
  const regionRecords = treatingRecords.filter(isInRegion);
  const listedIds = getMedicineIds(regionRecords);
  const medicines = groupMedicines(selectUses(regionRecords, isMatch));
  const possibleRecords = selectUses(regionRecords, (use) => mayMatchFilters(use, filters));
  const anyBiomarkerFilters = { ...filters, biomarker: null };
  const anyBiomarkerRecords = selectUses(regionRecords, (use) =>
    matchesFilters(use, anyBiomarkerFilters),
  );
  const otherRecords = records.filter(
    (listed) => isInRegion(listed) && !listedIds.has(listed.medicineId),
  );
  return {
    medicines,
    contextMedicines: groupMedicines(
      selectUses(otherRecords, (use) => matchesFilters(use, filters)),
    ),
    upcomingDates: upcomingDates.filter((item) => isInRegion(item) && item.uses.some(isMatch)),
    totalCount: getMedicineIds(treatingRecords).size,
    undeterminedCount: getMedicineIds(possibleRecords).size - medicines.length,
    missingLabelCount: filters.region
      ? missingLabelCounts[filters.region]
      : missingLabelCounts.US + missingLabelCounts.EU,
    biomarkerChoices: buildBiomarkerChoices(treatingRecords, anyBiomarkerRecords, filters),
  };
}

/** The records with a use that passes `isSelected`, each with only those uses. */
function selectUses(
  records: ConditionRecord[],
  isSelected: (use: ConditionUse) => boolean,
): ConditionRecord[] {
  return records
    .map((listed) => ({ ...listed, uses: listed.uses.filter(isSelected) }))
    .filter(({ uses }) => uses.length > 0);
}

function getMedicineIds(records: ConditionRecord[]): Set<string> {
  return new Set(records.map(({ medicineId }) => medicineId));
}

/** The most recently authorised first. */
function groupMedicines(records: ConditionRecord[]): ConditionMedicine[] {
  const medicines = Object.entries(groupBy(records, 'medicineId')).flatMap(
    ([id, medicineRecords]) =>
      medicineRecords
        .slice(-1)
        .map((titleRecord) => ({ id, titleRecord, records: medicineRecords })),
  );
  return orderBy(
    medicines,
    [(medicine) => max(medicine.records.map(getAuthorisationDate)), 'titleRecord.record.name'],
    ['desc', 'asc'],
  );
}

function getAuthorisationDate({ region, record }: ListedRecord): string {
  if (region === 'US') return record.approvalDate ?? '';
  return record.authorisationDate ?? record.firstSeenInRegisterDate ?? '';
}

function buildBiomarkerChoices(
  allRecords: ConditionRecord[],
  filteredRecords: ConditionRecord[],
  filters: ConditionFilters,
): ConditionView['biomarkerChoices'] {
  const totalCounts = countBiomarkers(allRecords);
  const counts = countBiomarkers(filteredRecords);
  // A saved filter's biomarker keeps its chip after the last label has dropped it.
  const biomarkers = uniq([...Object.keys(totalCounts), filters.biomarker ?? []].flat());
  return orderBy(biomarkers.sort(), (biomarker) => totalCounts[biomarker] ?? 0, 'desc').map(
    (biomarker) => ({ biomarker, medicineCount: counts[biomarker] ?? 0 }),
  );
}

function countBiomarkers(records: ConditionRecord[]): Record<string, number> {
  return countBy(
    Object.values(groupBy(records, 'medicineId')).flatMap((medicineRecords) =>
      uniq(medicineRecords.flatMap(({ uses }) => uses.flatMap(listBiomarkerChoices))),
    ),
  );
}
