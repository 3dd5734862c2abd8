import compact from 'lodash/compact';
import min from 'lodash/min';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { isEstablishedApproval } from '@/models/counterparts';
import { indexByKeys } from '@/models/key-index';
import type { Medicine } from '@/models/medicine';
import { listCounterpartKeys, listMoietyKeys } from '@/models/substances/counterpart-keys';
import { isGenericApplication, type DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { US_DATASET_STATUSES } from '@/models/us/us-status';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import {
  recordSubstances,
  usEstablishedMoieties,
  usGenericSubstances,
} from '@/storage/release/schema/counterparts';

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

  const generics = input.snapshots.getRows(drugsFdaSource).filter(isGenericApplication);
  await insertRows(
    database,
    usEstablishedMoieties,
    listEstablishedMoietyKeys(medicines, generics).map((moietyKey) => ({ moietyKey })),
  );

  const genericProducts = generics.flatMap((application) => application.products);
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

/** An undated product may be the oldest, unless FDA calls a dated one the substance's first. */
function listEstablishedMoietyKeys(
  medicines: Medicine[],
  generics: DrugsFdaApplication[],
): string[] {
  const approvedRecords = medicines.flatMap(({ us }) =>
    us && US_DATASET_STATUSES.includes(us.status) ? us : [],
  );
  const brandKeys = [...indexByKeys(approvedRecords, listMoietyKeys)].flatMap(([key, records]) => {
    const dates = records.map(({ approvalDate }) => approvalDate);
    const firstDate = min(compact(dates)) ?? null;
    const isFirstDateCertain =
      !dates.includes(null) ||
      records.some(({ isNovel, approvalDate }) => isNovel && approvalDate === firstDate);
    return isEstablishedApproval(isFirstDateCertain ? firstDate : null) ? key : [];
  });
  const oldGenericProducts = generics
    .filter(({ approvalDate }) => approvalDate !== null && isEstablishedApproval(approvalDate))
    .flatMap(({ products }) => products);
  const genericKeys = uniqBy(oldGenericProducts, 'ingredient').flatMap(listMoietyKeys);
  return uniq([...brandKeys, ...genericKeys]).sort();
}
