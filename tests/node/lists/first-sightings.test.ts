import { markFirstSeen } from '@/models/eu/register-check';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { countRecords } from '@/storage/release/record-list-repository';
import { buildTableRecord } from '@release/records/eu/table-record';

import { buildEmaOpinion } from '../../support/eu-builders';
import { createReleaseDatabase } from '../../support/release-database';

test.each([
  ['omits a first sighting without an earlier check', '2026-09-01', null, 0],
  ['omits one whose last check is before the period', '2026-09-01', '2026-08-31', 0],
  ['has one whose last check is in the period', '2026-09-01', '2026-09-02', 1],
  ['has one whose opinion is in the period', '2026-06-01', null, 1],
])("the EU list's date filter %s", async (_description, startDate, earliestDate, expectedCount) => {
  const database = await createReleaseDatabase();
  const eu = markFirstSeen(buildTableRecord(buildEmaOpinion()), {
    date: '2026-09-04',
    earliestDate,
  });
  await insertMedicines(database, [{ id: eu.key, aliases: [], us: null, eu }]);
  const dateRange = { startDate, endDate: '2026-09-07' };
  expect(await countRecords(database, { region: 'EU', dateRange })).toBe(expectedCount);
});
