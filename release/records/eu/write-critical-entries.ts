import { matchCriticalProducts } from './critical-products';
import type { Medicine } from '@/models/medicine';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { criticalEntries, criticalProducts } from '@/storage/release/schema/critical';

import type { BuildInput } from '../../build-input';
import { criticalMedicinesSource } from '../../sources/eu/critical-medicines';

export async function writeCriticalEntries(
  database: Database,
  medicines: Medicine[],
  input: BuildInput,
): Promise<void> {
  const substances = input.snapshots.getRows(criticalMedicinesSource);
  const euRecords = medicines.flatMap((medicine) => medicine.eu ?? []);
  const entryRows = substances.map((substance, entryIndex) => ({ ...substance, entryIndex }));
  const productRows = matchCriticalProducts(substances, euRecords).flatMap((records, entryIndex) =>
    records.map((record) => ({ entryIndex, euRecordKey: record.key })),
  );
  await insertRows(database, criticalEntries, entryRows);
  await insertRows(database, criticalProducts, productRows);
}
