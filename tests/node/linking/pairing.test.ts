import { readIndicationText } from '@release/labels/label-summary';
import { linkMedicines } from '@release/records/linking/link-medicines';
import { createConditionComparer } from '@release/records/linking/pair-conditions';

import { buildEuInput, buildEuRecord } from '../../support/eu-builders';
import { buildUsRecord } from '../../support/us-builders';

const OTHER_BRAND = { name: 'Quandrex' };
const FIRST_PAIR = ['us-0 eu-0'];

/** Unless overridden, every record is Velmora (velmoranib), first approved in March 2024, of no known company. */
function listPairs(usOverrides, euOverrides, conditionsByKey = {}) {
  const usRecords = usOverrides.map((overrides, index) =>
    buildUsRecord({
      key: `us-${index}`,
      name: 'Velmora',
      ingredient: 'velmoranib',
      company: null,
      ...overrides,
    }),
  );
  const euRecords = euOverrides.map((overrides, index) =>
    buildEuRecord({ key: `eu-${index}`, company: null, ...overrides }),
  );
  const labels = new Map(
    Object.entries(conditionsByKey).map(([key, condition]) => [
      key,
      { presentations: [{ indicationText: `It is indicated for the treatment of ${condition}.` }] },
    ]),
  );
  const compareConditions = createConditionComparer(labels, readIndicationText);
  return linkMedicines(usRecords, euRecords, buildEuInput(), compareConditions)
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
    ['a similar brand of another substance', { name: 'Velmira', ingredient: 'tessaprine' }, {}],
    ['a release form in one name', { name: 'Quandrex XR' }, {}],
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
      listPairs([OTHER_BRAND, { name: 'Quandrex XR', approvalDate: '2025-01-10' }], [{}]),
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

describe('similar brands beside a rival', () => {
  const NORVANE = { company: 'Norvane' };

  test.each([
    ['another spelling', { name: 'Velmira' }, {}],
    [
      'biosimilars one letter apart',
      { name: 'Velmira', isBiosimilar: true },
      { isBiosimilar: true },
    ],
    ['another inhaler', { name: 'Velmora Neohaler' }, { name: 'Velmora Breezhaler' }],
    [
      'three letters and one company',
      { name: 'Velmique', ...NORVANE },
      { name: 'Velminta', ...NORVANE, status: 'refused' },
    ],
  ])('pair given %s', (_description, us, eu) => {
    expect(listPairs([us, OTHER_BRAND], [eu])).toEqual(FIRST_PAIR);
  });

  test.each([
    ['a release form', { name: 'Velmira XR' }, {}],
    ['another number', { name: 'Velmora 15' }, { name: 'Velmora 13' }],
    [
      'biosimilars two letters apart',
      { name: 'Dalmora', isBiosimilar: true },
      { isBiosimilar: true },
    ],
    [
      'two extensions of one brand',
      { name: 'Velmora Depot', ...NORVANE, approvalDate: '2018-01-10' },
      { name: 'Velmora Tab', ...NORVANE },
    ],
    [
      "only the company's name in common",
      { name: 'Norvanelog', ...NORVANE, approvalDate: '2018-01-10' },
      { name: 'Norvanemix', ...NORVANE },
    ],
  ])('do not pair given %s', (_description, us, eu) => {
    expect(listPairs([us, OTHER_BRAND], [eu])).toEqual([]);
  });

  test('do not pair when two brands are similar', () => {
    expect(listPairs([{ name: 'Velmira' }, { name: 'Velmura' }], [{}])).toEqual([]);
  });
});

describe("one company's brands beside a rival", () => {
  const US_PRODUCT = { name: 'Tessaprin', company: 'NORVANE PHARMS' };
  const EU_PRODUCT = { company: 'Norvane Europe B.V.' };

  test.each([false, true])('pair when isBiosimilar is %s for both', (isBiosimilar) => {
    expect(
      listPairs([{ ...US_PRODUCT, isBiosimilar }, OTHER_BRAND], [{ ...EU_PRODUCT, isBiosimilar }]),
    ).toEqual(FIRST_PAIR);
  });

  test('pair the first EU product, not its later duplicate', () => {
    const duplicate = { ...EU_PRODUCT, name: 'Dorvicta', authorisationDate: '2025-06-02' };
    expect(listPairs([US_PRODUCT, OTHER_BRAND], [EU_PRODUCT, duplicate])).toEqual(FIRST_PAIR);
  });

  test.each([
    ['five years between them', [{ ...US_PRODUCT, approvalDate: '2019-01-10' }], [EU_PRODUCT]],
    ['two US products', [US_PRODUCT, { ...US_PRODUCT, name: 'Dorvicta' }], [EU_PRODUCT]],
    ['two EU products of one day', [US_PRODUCT], [EU_PRODUCT, { ...EU_PRODUCT, name: 'Dorvicta' }]],
    [
      'two EU products a day apart',
      [US_PRODUCT],
      [EU_PRODUCT, { ...EU_PRODUCT, name: 'Dorvicta', authorisationDate: '2024-03-22' }],
    ],
    ['a refused application', [US_PRODUCT], [{ ...EU_PRODUCT, status: 'refused' }]],
  ])('do not pair given %s', (_description, usRecords, euRecords) => {
    expect(listPairs([...usRecords, OTHER_BRAND], euRecords)).toEqual([]);
  });

  test('do not pair a line extension of a paired brand', () => {
    expect(
      listPairs(
        [{}, { ...US_PRODUCT, name: 'Velmora Ped' }, OTHER_BRAND],
        [{}, { ...EU_PRODUCT, name: 'Dorvicta' }],
      ),
    ).toEqual(FIRST_PAIR);
  });

  test('do not pair labels for unrelated conditions', () => {
    expect(
      listPairs([US_PRODUCT, OTHER_BRAND], [EU_PRODUCT], { 'us-0': 'asthma', 'eu-0': 'gout' }),
    ).toEqual([]);
  });
});

describe("the labels' conditions", () => {
  const LATER_RIVAL = { name: 'Tessaprin', authorisationDate: '2025-06-02' };

  test.each(['lung cancer', 'non-small cell lung cancer'])(
    'pair the first products for lung cancer and %s beside a rival',
    (condition) => {
      expect(
        listPairs([OTHER_BRAND], [{}, LATER_RIVAL], { 'us-0': 'lung cancer', 'eu-0': condition }),
      ).toEqual(FIRST_PAIR);
    },
  );

  test('are no evidence while one label is missing', () => {
    expect(listPairs([OTHER_BRAND], [{}, LATER_RIVAL], { 'eu-0': 'asthma' })).toEqual([]);
  });

  test('keep apart the only products when they are unrelated', () => {
    expect(listPairs([OTHER_BRAND], [{}], { 'us-0': 'asthma', 'eu-0': 'gout' })).toEqual([]);
  });
});

describe('the table of exceptions', () => {
  test('removes a pair', () => {
    expect(listPairs([{ name: 'Inpefa' }], [{ name: 'Zynquista' }])).toEqual([]);
  });

  test('adds a pair beside a rival', () => {
    expect(listPairs([{ name: 'Rituxan' }, OTHER_BRAND], [{ name: 'MabThera' }])).toEqual(
      FIRST_PAIR,
    );
  });
});
