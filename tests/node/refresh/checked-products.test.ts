import range from 'lodash/range';

import { insertMedicines } from '@/storage/release/medicine-repository';
import { listCheckedProducts } from '@/storage/release/register-check-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { createReleaseDatabase } from '../../support/release-database';

test('the Register check reads each product once when there is more than one batch', async () => {
  const database = await createReleaseDatabase();
  const record = buildEuRecord({ events: [] });
  const keys = range(100_000, 100_501).map((number) => `eu-${number}`);
  await insertMedicines(
    database,
    keys.map((key) => ({ id: key, aliases: [], us: null, eu: { ...record, key } })),
  );
  expect((await listCheckedProducts(database)).map(({ key }) => key)).toEqual(keys);
});
