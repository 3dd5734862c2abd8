import { insertMedicines } from '@/storage/release/medicine-repository';
import { readIndicationText } from '@release/labels/label-summary';
import { writeMolecularData } from '@release/labels/targets/write-molecular-data';
import { writeLabels } from '@release/labels/write-labels';
import { writeConditionSearch } from '@release/search/write-condition-search';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { buildEuRecord } from '../../support/eu-builders';
import { buildSingleLabel } from '../../support/molecular-builders';
import { createReleaseDatabase } from '../../support/release-database';
import { buildUsRecord } from '../../support/us-builders';

export const TODAY = '2026-12-01';
export const FIRST_PAGE = { limit: 30, offset: 0 };

/** Each product is `{ us?, eu? }`: record fields, with a `use` or a `target` if it has a label. */
export async function createSearchDatabase(products) {
  const labels = new Map();
  const medicines = products.map(({ us, eu }, index) => ({
    id: `medicine-${index}`,
    aliases: [],
    us: us ? buildUsRecord({ key: `us-${index}`, ...us }) : null,
    eu: eu ? buildEuRecord({ key: `eu-${index}`, ...eu }) : null,
  }));
  for (const { key, name, use, target } of medicines.flatMap(({ us, eu }) => [
    us ?? {},
    eu ?? {},
  ])) {
    if (!use && !target) continue;
    const indicationText = `${name} is indicated for ${use ?? 'the treatment of gout'}.`;
    const mechanismText = target ? `${name} inhibits ${target}.` : '';
    labels.set(key, buildSingleLabel({ indicationText, mechanismText }));
  }

  const database = await createReleaseDatabase();
  await insertMedicines(database, medicines);
  await writeLabels(database, labels, readIndicationText);
  await writeConditionSearch(database, medicines, labels, readIndicationText);
  await writeMolecularData(database, medicines, labels, {
    snapshots: new SnapshotSet(),
    previousRelease: null,
    today: TODAY,
  });
  return database;
}
