import range from 'lodash/range';

import { insertMedicines } from '@/storage/release/medicine-repository';
import { matchStoredProducts } from '@/storage/release/register-check-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { createReleaseDatabase } from '../../support/release-database';

const RECORD = buildEuRecord({ events: [], isConfirmedInRegister: true });
const FULL_BATCH = range(100).map((index) => ({ name: `Filler${index}` }));

const getProductNumber = (index) => `EMEA/H/C/${100_000 + index}`;

async function matchProducts(recordOverrides, listedNames) {
  const database = await createReleaseDatabase();
  await insertMedicines(
    database,
    recordOverrides.map((overrides, index) => {
      const key = `eu-${100_000 + index}`;
      const eu = { ...RECORD, key, productNumber: getProductNumber(index), ...overrides };
      return { id: key, aliases: [], us: null, eu };
    }),
  );
  return matchStoredProducts(
    database,
    listedNames.map((name, index) => ({ name, euNumber: `EU/1/24/${1000 + index}` })),
  );
}

test('the products of every batch are matched', async () => {
  const products = [...FULL_BATCH, { name: 'Velmora' }];
  const { entriesByProduct } = await matchProducts(
    products,
    products.map(({ name }) => name),
  );
  expect(entriesByProduct.size).toBe(101);
});

test.each([
  ['a withdrawn namesake', { status: 'withdrawn' }, 0],
  ['a product with that former name', { name: 'Nuvelmo (previously Velmora)' }, 0],
  ['a newer authorised namesake', {}, 101],
])(
  'with %s in a later batch (%j), the entry goes to product %i',
  async (_description, laterProduct, expectedIndex) => {
    const { entriesByProduct } = await matchProducts(
      [{}, ...FULL_BATCH, laterProduct],
      ['Velmora'],
    );
    expect([...entriesByProduct.keys()]).toEqual([getProductNumber(expectedIndex)]);
  },
);

test('only the products that the Register can change are kept', async () => {
  const { unconfirmedProducts } = await matchProducts(
    [
      { name: 'Unlisted' },
      { name: 'Relisted', isConfirmedInRegister: false },
      { name: 'Unchecked', isConfirmedInRegister: null },
      { name: 'Undated', firstSeenInRegisterDate: '2026-08-01' },
      { name: 'Pending', status: 'positiveOpinion' },
      { name: 'Confirmed' },
      { name: 'Tagged', isConfirmedInRegister: false },
      { name: 'Ended', status: 'withdrawn' },
    ],
    ['Relisted', 'Unchecked', 'Undated', 'Confirmed'],
  );
  expect(unconfirmedProducts.map(({ productNumber }) => productNumber)).toEqual(
    range(5).map(getProductNumber),
  );
});
