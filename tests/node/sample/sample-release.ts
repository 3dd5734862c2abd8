import { addDays } from '@/models/calendar-date';
import type { Medicine } from '@/models/medicine';
import { foldText } from '@/models/text-folding';
import { createDatabase } from '@/storage/database';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { createSampleHistory } from '@dev/sample/sample-history';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { createSqlJsDriver, openSqlJsConnection } from '@release/publish/sql-js-driver';

export async function buildSampleRelease(today: string) {
  const { bytes, metadata } = await buildRelease({
    snapshots: createSampleSnapshots(today),
    previousRelease: createSampleHistory(today),
    publishedAt: new Date(`${today}T06:00:00Z`),
  });
  const database = createDatabase(createSqlJsDriver(await openSqlJsConnection(bytes)));
  const medicines: Medicine[] = await listLinkedMedicines(database);

  function getMedicine(name: string) {
    const medicine = medicines.find(({ us, eu }) =>
      [us, eu].some((record) => record && foldText(record.name) === foldText(name)),
    );
    if (!medicine) throw new Error(`The sample has no medicine named "${name}"`);
    return medicine;
  }

  return {
    database,
    metadata,
    medicines,
    getMedicine,
    getDate: (dayOffset: number) => addDays(today, dayOffset),
  };
}

export type SampleRelease = Awaited<ReturnType<typeof buildSampleRelease>>;
