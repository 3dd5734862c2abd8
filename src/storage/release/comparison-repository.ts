import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';

import {
  buildMedicineColumn,
  buildRegionColumns,
  MAX_COMPARED_MEDICINES,
  type ComparisonColumn,
} from '@/models/compare/comparison';
import type { SourceId } from '@/models/data-source';
import { regionSchema, type Region } from '@/models/region';
import { getSourceReport } from '@/models/release';

import type { Database } from '../database';
import { findCounterparts } from './counterpart-repository';
import { findMedicineDetail } from './medicine-detail-repository';
import { getReleaseMetadata } from './metadata-repository';

/** Drugs@FDA has no vaccines or cell and gene therapies, so alone it cannot rule one out. */
const AUTHORISATION_SOURCE_IDS: Record<Region, SourceId[]> = {
  US: ['drugs-fda', 'purple-book'],
  EU: ['ema-medicines'],
};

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
  const coveredRegions = regionSchema.options.filter((region) =>
    AUTHORISATION_SOURCE_IDS[region].every((id) => getSourceReport(metadata, id).dataDate !== null),
  );
  return buildRegionColumns(
    firstDetail,
    await findCounterparts(database, firstDetail.medicine.id),
    coveredRegions,
  );
}
