import { findWeek } from '@/models/brief/week';
import { isOpinionEvent } from '@/models/events/event-order';
import { listBriefEntries } from '@/storage/release/brief-repository';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { listEmaTableFiles, loadEuCaptures } from '@dev/captures/eu-captures';
import { buildEuRecords } from '@release/records/eu/build-eu-records';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { createReleaseDatabase } from '../support/release-database';
import { CAPTURES_DIRECTORY } from './support';

const TABLE_DATE = '2026-07-06';

test('the brief of 25 June 2026 has the nine opinions on new medicines in EMA’s next table', async () => {
  const snapshots = new SnapshotSet();
  await loadEuCaptures(snapshots, {
    capturesDirectory: CAPTURES_DIRECTORY,
    emaTableFile: (await listEmaTableFiles(CAPTURES_DIRECTORY)).find((file) =>
      file.includes(TABLE_DATE),
    ),
  });
  const records = buildEuRecords({ snapshots, previousRelease: null, today: TABLE_DATE });
  const database = await createReleaseDatabase();
  await insertMedicines(
    database,
    records.map((eu) => ({ id: eu.key, aliases: [], us: null, eu })),
  );

  const entries = await listBriefEntries(database, findWeek(TABLE_DATE, '2026-06-25'));
  expect(entries.filter(({ event }) => isOpinionEvent(event))).toHaveLength(9);
});
