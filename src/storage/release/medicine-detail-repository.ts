import { eq } from 'drizzle-orm';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { sortEvents } from '@/models/events/event-order';
import type { MedicineDetail, RegionalDetail } from '@/models/medicine-detail';

import type { Database } from '../database';
import { selectNestedRows } from '../nested-rows';
import { parseEventRows } from './event-repository';
import { parseLabelDetail, selectLabelRows } from './label-detail';
import { MEDICINE_COLUMNS, parseMedicineRow } from './medicine-rows';
import { criticalProducts } from './schema/critical';
import { events } from './schema/events';
import { aliases, euRecords, medicines, usRecords } from './schema/tracking';

const DETAIL_COLUMNS = {
  ...MEDICINE_COLUMNS,
  events: selectNestedRows(events, eq(events.medicineId, medicines.id)),
  criticalProducts: selectNestedRows(
    criticalProducts,
    eq(criticalProducts.euRecordKey, euRecords.key),
  ),
  euLabel: selectLabelRows(euRecords.key),
  usLabel: selectLabelRows(usRecords.key),
};

/** One statement reads the whole page, because round trips to SQLite cost more than its rows. */
export async function findMedicineDetail(
  database: Database,
  alias: string,
): Promise<MedicineDetail | null> {
  const [row] = await database
    .select(DETAIL_COLUMNS)
    .from(aliases)
    .innerJoin(medicines, eq(medicines.id, aliases.medicineId))
    .leftJoin(usRecords, eq(usRecords.medicineId, medicines.id))
    .leftJoin(euRecords, eq(euRecords.medicineId, medicines.id))
    .where(eq(aliases.alias, alias));
  if (!row) return null;
  const medicine = parseMedicineRow(row);
  return {
    medicine,
    regions: compact<RegionalDetail>([
      medicine.eu && { region: 'EU', record: medicine.eu, ...parseLabelDetail(row.euLabel) },
      medicine.us && { region: 'US', record: medicine.us, ...parseLabelDetail(row.usLabel) },
    ]),
    events: sortEvents(parseEventRows(sortBy(row.events, 'id'))),
    isCritical: row.criticalProducts.length > 0,
  };
}
