import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Medicine } from '@/models/medicine';
import { listCounterpartKeys } from '@/models/substances/counterpart-keys';
import { isGenericApplication } from '@/models/us/drugs-fda-application';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { recordSubstances, usGenericSubstances } from '@/storage/release/schema/counterparts';

import type { BuildInput } from '../../build-input';
import { drugsFdaSource } from '../../sources/us/drugs-fda';

export async function writeCounterparts(
  database: Database,
  medicines: Medicine[],
  input: BuildInput,
): Promise<void> {
  const recordRows = medicines
    .flatMap((medicine) => compact([medicine.eu, medicine.us]))
    .flatMap((record) =>
      listCounterpartKeys(record).map((counterpartKey) => ({
        counterpartKey,
        recordKey: record.key,
      })),
    );
  await insertRows(database, recordSubstances, recordRows);

  const genericProducts = input.snapshots
    .getRows(drugsFdaSource)
    .filter(isGenericApplication)
    .flatMap((application) => application.products);
  const genericKeys = uniqBy(
    genericProducts,
    (product) => product.ingredient || product.name,
  ).flatMap(listCounterpartKeys);
  await insertRows(
    database,
    usGenericSubstances,
    uniq(genericKeys)
      .sort()
      .map((counterpartKey) => ({ counterpartKey })),
  );
}
