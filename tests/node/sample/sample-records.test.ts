import { getSourceState } from '@/models/data-source';
import { getIngredientKey } from '@/models/ingredient';
import { parseDrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { listCriticalEntries } from '@/storage/release/critical-repository';
import { createLumavexApplication } from '@dev/sample/late-application';

import { buildSampleRelease, type SampleRelease } from './sample-release';

// The first and last day of a year move rows between FDA's yearly tables and its compilation.
describe.each(['2027-01-01', '2027-12-31', '2028-02-29'])('the sample records on %s', (today) => {
  let sample: SampleRelease;

  beforeAll(async () => {
    sample = await buildSampleRelease(today);
  });

  test('every source is current and has rows', () => {
    const incompleteSources = sample.metadata.sources.filter(
      (report) => getSourceState(report, today) !== 'current' || report.keptCount === 0,
    );
    expect(incompleteSources).toEqual([]);
  });

  test.each([
    [0, 6],
    [7, 29],
    [30, 89],
  ])(
    'both regions have several authorisations from %i to %i days ago',
    (minimumAge, maximumAge) => {
      const isInRange = (date?: string | null) =>
        !!date && date >= sample.getDate(-maximumAge) && date <= sample.getDate(-minimumAge);
      expect(
        sample.medicines.filter(({ us }) => isInRange(us?.approvalDate)).length,
      ).toBeGreaterThanOrEqual(3);
      expect(
        sample.medicines.filter(({ eu }) => isInRange(eu?.authorisationDate)).length,
      ).toBeGreaterThanOrEqual(3);
    },
  );

  test('there are enough authorisations for a usual decision window', () => {
    expect(sample.metadata.decisionWindow).not.toBeNull();
  });

  test('exactly three medicines are both orphan and ATMP', () => {
    const names = sample.medicines.flatMap(({ eu }) => (eu?.isOrphan && eu.isAtmp ? eu.name : []));
    expect(names.sort()).toEqual(['Cellitra', 'Genvarta', 'Quorvex']);
  });

  test('Quorvex is conditionally authorised in the EU only', () => {
    expect(sample.getMedicine('Quorvex')).toMatchObject({
      us: null,
      eu: { authorisationType: 'conditional', authorisationDate: sample.getDate(-2) },
    });
  });

  test('the Register dates the change of Zerolyn from conditional to standard', () => {
    expect(sample.getMedicine('Zerolyn').eu?.events).toContainEqual(
      expect.objectContaining({
        fromType: 'conditional',
        toType: 'standard',
        date: sample.getDate(-120),
      }),
    );
  });

  test.each([
    ['Velmarya', 39],
    ['Ostrelia', 11],
    ['Halcyrin', -17],
  ])('the decision on %s is estimated at today plus %i days', (name, dayOffset) => {
    expect(sample.getMedicine(name).eu?.estimatedDecisionDate).toBe(sample.getDate(dayOffset));
  });

  test.each([
    ['Brelivo', 'authorised'],
    ['Ardelvo', 'negativeOpinion'],
    ['Dystrava', 'reexamination'],
    ['Neurquel', 'refused'],
    ['Steatrel', 'applicationWithdrawn'],
    ['Myelorin', 'expired'],
    ['Oxavelle', 'suspended'],
    ['Hepravir', 'withdrawn'],
  ])('the EU status of %s is %s', (name, expectedStatus) => {
    expect(sample.getMedicine(name).eu?.status).toBe(expectedStatus);
  });

  test('only Nystrava is missing from the Register', () => {
    const names = sample.medicines.flatMap(({ eu }) =>
      eu?.isConfirmedInRegister === false ? eu.name : [],
    );
    expect(names).toEqual(['Nystrava']);
  });

  test.each([
    ['Carvenzo', 'pending'],
    ['Rhinvela', 'completeResponse'],
    ['Oxavelle', 'discontinued'],
    ['Lymvarin', 'revoked'],
  ])('the US status of %s is %s', (name, expectedStatus) => {
    expect(sample.getMedicine(name).us?.status).toBe(expectedStatus);
  });

  test('only Lumavex is announced without an application', () => {
    const announced = sample.medicines.flatMap(({ us }) => (us?.status === 'announced' ? us : []));
    expect(announced).toMatchObject([{ name: 'Lumavex', applicationNumbers: [], isNovel: true }]);
  });

  test('the late application has the ingredient and date of the Lumavex announcement', () => {
    const application = parseDrugsFdaApplication(createLumavexApplication(today));
    expect(application?.approvalDate).toBe(sample.getMedicine('Lumavex').us?.statusDate);
    expect(application?.products.map(({ ingredient }) => getIngredientKey(ingredient))).toEqual([
      getIngredientKey('torlaxitinib'),
    ]);
  });

  test('Palvestra has an announced new use', () => {
    expect(sample.getMedicine('Palvestra').us).toMatchObject({
      isNewUse: true,
      statusDate: sample.getDate(-2),
    });
  });

  test.each([
    ['Carvenzo', 'firstApproval', 14],
    ['Tessarin', 'firstApproval', 52],
    ['Orvexia', 'firstApproval', -6],
    ['Injexa', 'newUse', 33],
  ])('%s has an open %s action date at today plus %i days', (name, kind, dayOffset) => {
    expect(sample.getMedicine(name).us?.openActionDates).toMatchObject([
      { kind, date: sample.getDate(dayOffset) },
    ]);
  });

  test('Genvarta has a US cell and gene therapy licence', () => {
    expect(sample.getMedicine('Genvarta').us).toMatchObject({
      isCellGeneTherapy: true,
      applicationNumbers: ['BLA900302'],
    });
  });

  test('Olbrexa and Ibtrava are one medicine', () => {
    expect(sample.getMedicine('Olbrexa').id).toBe(sample.getMedicine('Ibtrava').id);
  });

  test('critical entries have no, one and several products', async () => {
    const entries = await listCriticalEntries(sample.database);
    const productCounts = Object.fromEntries(
      entries.map((entry) => [entry.substance, entry.products.length]),
    );
    expect(productCounts).toMatchObject({ Dorvaparin: 0, Tolvafungin: 1, Velaroxaban: 3 });
  });
});
