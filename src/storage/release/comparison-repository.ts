import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';

import {
  buildMedicineColumn,
  buildRegionColumns,
  MAX_COMPARED_MEDICINES,
  type ComparisonColumn,
} from '@/models/compare/comparison';
import { MAIN_SOURCE_IDS } from '@/models/data-source';
import { regionSchema, type Region } from '@/models/region';
import { getSourceReport } from '@/models/release';

import type { Database } from '../database';
import { findCounterparts } from './counterpart-repository';
import { findMedicineDetail } from './medicine-detail-repository';
import { getReleaseMetadata } from './metadata-repository';

/** One medicine gives a column for each region; several give a column each. */
export async function listComparisonColumns(
  database: Database,
  ids: string[],
  preferredRegion: Region,
): Promise<ComparisonColumn[]> {
  const foundDetails = await Promise.all(
    ids.slice(0, MAX_COMPARED_MEDICINES).map((id) => findMedicineDetail(database, id)),
  );
  const details = uniqBy(compact(foundDetails), 'medicine.id');
  const [firstDetail] = details;
  if (!firstDetail || details.length > 1)
    return details.map((detail) => buildMedicineColumn(detail, preferredRegion));

  const metadata = await getReleaseMetadata(database);
  const coveredRegions = regionSchema.options.filter(
    (region) => getSourceReport(metadata, MAIN_SOURCE_IDS[region]).dataDate !== null,
  );
  return buildRegionColumns(
    firstDetail,
    await findCounterparts(database, firstDetail.medicine.id),
    coveredRegions,
  );
}
