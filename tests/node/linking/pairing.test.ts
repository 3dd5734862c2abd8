import { linkMedicines } from '@release/records/linking/link-medicines';

import { buildEuInput, buildEuRecord } from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';

const OTHER_BRAND = { name: 'Velmira' };
const FIRST_PAIR = ['us-0 eu-0'];

/** Unless overridden, every record is Velmora (velmoranib), first approved in March 2024. */
function listPairs(usOverrides, euOverrides) {
  const usRecords = usOverrides.map((overrides, index) =>
    buildUsRecord({ key: `us-${index}`, name: 'Velmora', ingredient: 'velmoranib', ...overrides }),
  );
  const euRecords = euOverrides.map((overrides, index) =>
    buildEuRecord({ key: `eu-${index}`, ...overrides }),
  );
  return linkMedicines(usRecords, euRecords, buildEuInput())
    .filter(({ us, eu }) => us && eu)
    .map(({ us, eu }) => `${us.key} ${eu.key}`);
}

describe('the same brand', () => {
  test.each([
    ['case and spacing', { name: 'VELMORA PLUS' }, { name: 'VelmoraPlus' }],
    ['a former EU name', {}, { name: 'Tessaprin (previously Velmora)' }],
    ['another US name', { name: 'Tessaprin', otherNames: ['Velmora'] }, {}],
    ['a misspelt ingredient', {}, { ingredient: 'velmornib' }],
    ['a described substance', {}, { ingredient: 'autologous cultured skin cells' }],
    [
      'a substance family',
      { ingredient: 'coagulation factor IX' },
      { ingredient: 'velnonacog alfa' },
    ],
    ['an unknown ingredient', { ingredient: '' }, {}],
  ])('pairs two biosimilars despite %s', (_description, us, eu) => {
    expect(listPairs([{ ...us, isBiosimilar: true }], [{ ...eu, isBiosimilar: true }])).toEqual(
      FIRST_PAIR,
    );
  });

  test.each(['tessaprine', 'dostoranib'])(
    'does not pair velmoranib with the unrelated %s',
    (ingredient) => {
      expect(listPairs([{ ingredient }], [{}])).toEqual([]);
    },
  );

  test.each(['expired', 'refused'])(
    'pairs the authorised record, not its %s namesake',
    (status) => {
      expect(listPairs([{}], [{}, { status }])).toEqual(FIRST_PAIR);
    },
  );

  test('pairs a new opinion, not its expired namesake', () => {
    expect(listPairs([{}], [{ status: 'positiveOpinion' }, { status: 'expired' }])).toEqual(
      FIRST_PAIR,
    );
  });

  test('leaves a namesake unpaired when another US brand has the substance', () => {
    expect(listPairs([{}, OTHER_BRAND], [{}, { status: 'expired' }])).toEqual(FIRST_PAIR);
  });
});

describe('different brands', () => {
  test.each([
    ['velmoranib mesylate', 'velmoranib'],
    ['velmorumab-abcd', 'velmorumab'],
    ['tessaprine; velmoranib', 'velmoranib / tessaprine'],
  ])('pair %s with %s', (usIngredient, euIngredient) => {
    expect(
      listPairs([{ ...OTHER_BRAND, ingredient: usIngredient }], [{ ingredient: euIngredient }]),
    ).toEqual(FIRST_PAIR);
  });

  test.each([
    ['a conjugate', { ingredient: 'velmorumab vedotin' }, { ingredient: 'velmorumab' }],
    ['a combination', { ingredient: 'velmoranib; tessaprine' }, {}],
    ['an EU generic', {}, { isGeneric: true }],
    ['an EU biosimilar', {}, { isBiosimilar: true }],
    ['a US biosimilar', { isBiosimilar: true }, {}],
    ['dates over ten years apart', { approvalDate: '2014-03-01' }, {}],
    ['an unknown US date', { approvalDate: null }, {}],
    ['two unknown ingredients', { ingredient: '' }, { ingredient: '' }],
    ['only a first word in common', { name: 'Velmora Duo', ingredient: 'tessaprine' }, {}],
  ])('do not pair given %s', (_description, us, eu) => {
    expect(listPairs([{ ...OTHER_BRAND, ...us }], [eu])).toEqual([]);
  });

  test.each(['authorised', 'withdrawn', 'refused'])(
    'do not pair beside an EU rival that is %s',
    (status) => {
      expect(listPairs([OTHER_BRAND], [{}, { name: 'Tessaprin', status }])).toEqual([]);
    },
  );

  test('pair beside a generic, which is no rival', () => {
    expect(listPairs([OTHER_BRAND], [{}, { name: 'Velmoranib Nordic', isGeneric: true }])).toEqual(
      FIRST_PAIR,
    );
  });

  test('pair the first approval among US brands that share a first word', () => {
    expect(
      listPairs([OTHER_BRAND, { name: 'Velmira XR', approvalDate: '2025-01-10' }], [{}]),
    ).toEqual(FIRST_PAIR);
  });

  test('treat names that begin with the substance as rivals', () => {
    expect(
      listPairs([OTHER_BRAND], [{ name: 'Velmoranib Nordic' }, { name: 'Velmoranib Alpine' }]),
    ).toEqual([]);
  });

  test('do not pair a later US product of the substance', () => {
    expect(
      listPairs([{}, { ...OTHER_BRAND, approvalDate: '2025-01-10' }], [{}, { name: 'Tessaprin' }]),
    ).toEqual(FIRST_PAIR);
  });
});

describe('the table of exceptions', () => {
  test('removes a pair', () => {
    expect(listPairs([{ name: 'Kombiglyze XR' }], [{ name: 'Komboglyze' }])).toEqual([]);
  });

  test('adds a pair beside a rival', () => {
    expect(listPairs([{ name: 'Gleevec' }, OTHER_BRAND], [{ name: 'Glivec' }])).toEqual(FIRST_PAIR);
  });
});
