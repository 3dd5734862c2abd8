import { isCounterpartIn, type Counterparts } from '../counterparts';
import { getPrimaryRecord, type Medicine } from '../medicine';
import type { MedicineDetail, RegionalDetail } from '../medicine-detail';
import type { Region } from '../region';

export const MAX_COMPARED_MEDICINES = 3;

/** Why a column shows no label. */
type Absence =
  | { kind: 'labelMissing' }
  | { kind: 'notAuthorised' }
  // Something in the region has the same ingredients, or the data cannot rule that out.
  | { kind: 'noMatch'; counterparts: Counterparts };

export interface ComparisonColumn {
  medicine: Medicine;
  region: Region;
  regional: RegionalDetail | null;
  absence: Absence | null;
}

/** `coveredRegions` are those for which the release has data. */
export function buildRegionColumns(
  { medicine, regions }: MedicineDetail,
  counterparts: Counterparts,
  coveredRegions: Region[],
): ComparisonColumn[] {
  return (['EU', 'US'] as const).map((region) => {
    const regional = regions.find((candidate) => candidate.region === region) ?? null;
    if (isCounterpartIn(medicine, region)) return buildLabelColumn(medicine, region, regional);

    const medicines = counterparts.medicines.filter((counterpart) =>
      isCounterpartIn(counterpart, region),
    );
    const hasUsGenerics = region === 'US' && counterparts.hasUsGenerics;
    const wasSearched =
      coveredRegions.includes(region) && getPrimaryRecord(medicine).ingredient !== '';
    const absence: Absence =
      wasSearched && medicines.length === 0 && !hasUsGenerics
        ? { kind: 'notAuthorised' }
        : { kind: 'noMatch', counterparts: { medicines, hasUsGenerics } };
    return { medicine, region, regional, absence };
  });
}

/** Uses the label of `preferredRegion`, or the other region's where only that is held. */
export function buildMedicineColumn(
  { medicine, regions }: MedicineDetail,
  preferredRegion: Region,
): ComparisonColumn {
  const labelled = regions.filter((regional) => regional.label !== null);
  const regional =
    labelled.find(({ region }) => region === preferredRegion) ?? labelled[0] ?? regions[0] ?? null;
  return buildLabelColumn(medicine, regional?.region ?? preferredRegion, regional);
}

function buildLabelColumn(
  medicine: Medicine,
  region: Region,
  regional: RegionalDetail | null,
): ComparisonColumn {
  return { medicine, region, regional, absence: regional?.label ? null : { kind: 'labelMissing' } };
}
