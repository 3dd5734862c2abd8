import { createCriticalProductFinder } from '@/models/eu/critical-products';
import type { Medicine } from '@/models/medicine';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { criticalEntries, criticalProducts } from '@/storage/release/schema/critical';

import type { BuildInput } from '../build-input';
import { criticalMedicinesSource } from '../sources/eu/critical-medicines';

export async function writeCriticalEntries(
  database: Database,
  medicines: Medicine[],
  input: BuildInput,
): Promise<void> {
  const entries = input.snapshots
    .getRows(criticalMedicinesSource)
    .map((substance, entryIndex) => ({ ...substance, entryIndex }));
  const findProducts = createCriticalProductFinder(
    medicines.flatMap((medicine) => medicine.eu ?? []),
  );
  const productRows = entries.flatMap((entry) =>
    findProducts(entry).map((record) => ({
      entryIndex: entry.entryIndex,
      euRecordKey: record.key,
    })),
  );
  await insertRows(database, criticalEntries, entries);
  await insertRows(database, criticalProducts, productRows);
}
