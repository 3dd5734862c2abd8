import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';

import type { CalendarDate } from '@/models/calendar-date';
import { classifyAbsence } from '@/models/compare/absence';
import {
  chooseRegion,
  listLabelledColumns,
  MAX_COMPARED_MEDICINES,
  type Comparison,
  type ComparisonColumn,
} from '@/models/compare/comparison';
import { buildConditionRows } from '@/models/compare/condition-rows';
import { isCounterpartIn } from '@/models/counterparts';
import type { MedicineDetail } from '@/models/medicine-detail';
import type { Region } from '@/models/region';

import type { Database } from '../database';
import { findCounterparts, isEstablishedSubstance } from './counterpart-repository';
import { readHierarchy } from './indication-repository';
import { findMedicineDetail } from './medicine-detail-repository';
import { getReleaseMetadata } from './metadata-repository';

const COLUMN_REGIONS: Region[] = ['EU', 'US'];

/** One medicine gives a column for each region; several give a column each. */
export async function findComparison(
  database: Database,
  ids: string[],
  preferredRegion: Region,
  today: CalendarDate,
  getCachedDetail?: (id: string) => MedicineDetail | null | undefined,
): Promise<Comparison> {
  const foundDetails = await Promise.all(
    ids
      .slice(0, MAX_COMPARED_MEDICINES)
      .map((id) => getCachedDetail?.(id) ?? findMedicineDetail(database, id)),
  );
  const details = uniqBy(compact(foundDetails), 'medicine.id');
  const [firstDetail, ...otherDetails] = details;
  const columns =
    firstDetail && otherDetails.length === 0
      ? await Promise.all(
          COLUMN_REGIONS.map((region) => readRegionColumn(database, firstDetail, region, today)),
        )
      : details.map((detail) => buildLabelColumn(detail, chooseRegion(detail, preferredRegion)));
  const labels = listLabelledColumns(columns).map(({ indications }) => indications);
  const isNarrower = await readHierarchy(database, labels.flat());
  return {
    columns,
    conditionRows: buildConditionRows(labels, isNarrower),
    unknownIdCount: foundDetails.filter((detail) => !detail).length,
  };
}

async function readRegionColumn(
  database: Database,
  detail: MedicineDetail,
  region: Region,
  today: CalendarDate,
): Promise<ComparisonColumn> {
  const { medicine } = detail;
  const column = buildLabelColumn(detail, region);
  if (isCounterpartIn(medicine, region)) return column;
  const absence = classifyAbsence(medicine, region, {
    counterparts: await findCounterparts(database, medicine, region),
    isEstablishedSubstance: await isEstablishedSubstance(database, medicine),
    metadata: await getReleaseMetadata(database),
    today,
  });
  return { ...column, absence, indications: [] };
}

function buildLabelColumn({ medicine, regions }: MedicineDetail, region: Region): ComparisonColumn {
  const regional = regions.find((candidate) => candidate.region === region) ?? null;
  const column = { medicine, region, regional };
  if (!regional?.label) return { ...column, absence: { kind: 'labelMissing' }, indications: [] };
  return { ...column, absence: null, indications: regional.indications };
}
