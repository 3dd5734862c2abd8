import { chooseRegion } from '@/models/compare/comparison';
import { findComparison } from '@/storage/release/comparison-repository';
import { saveMedicines } from '@/storage/release/medicine-repository';
import { insertReleaseMetadata } from '@/storage/release/metadata-repository';

import { buildEuMedicine, buildUsMedicine, writeRelease } from '../../support/counterpart-release';

const TODAY = '2027-01-09';
const EU_ONLY = buildEuMedicine('eu-1');
const US_ONLY = buildUsMedicine('us-1');

async function createDatabase(medicines, reportOverrides = {}, applications = []) {
  const database = await writeRelease(medicines, applications);
  await insertReleaseMetadata(database, {
    version: '1',
    publishedAt: `${TODAY}T05:00:00.000Z`,
    formatVersion: 2,
    decisionWindow: null,
    sources: ['ema-medicines', 'union-register', 'drugs-fda', 'purple-book'].map((id) => ({
      id,
      dataDate: TODAY,
      readCount: 1,
      keptCount: 1,
      rejectedCount: 0,
      fetchError: null,
      ...reportOverrides[id],
    })),
  });
  return database;
}

/** The absence in the region that the medicine's id does not name. */
async function readAbsence(database, id) {
  const { columns } = await findComparison(database, [id], 'EU', TODAY);
  return columns[id.startsWith('eu-') ? 1 : 0].absence;
}

async function findAbsence(medicines, ...options) {
  return readAbsence(await createDatabase(medicines, ...options), medicines[0].id);
}

describe('the US column of an EU medicine', () => {
  test.each([
    ['nothing of the same ingredients', [], 'notAuthorised'],
    ['a pending product', [buildUsMedicine('us-1', { status: 'pending' })], 'notAuthorised'],
    ['an approved product', [US_ONLY], 'noMatch'],
    ['a discontinued product', [buildUsMedicine('us-1', { status: 'discontinued' })], 'noMatch'],
  ])('with %s', async (_description, others, expectedKind) => {
    expect((await findAbsence([EU_ONLY, ...others])).kind).toBe(expectedKind);
  });

  test('with a US generic', async () => {
    const generic = {
      applicationNumber: 'ANDA900002',
      approvalDate: '2025-02-03',
      products: [{ name: 'VELMORANIB', ingredient: 'VELMORANIB' }],
    };
    expect((await findAbsence([EU_ONLY], {}, [generic])).kind).toBe('noMatch');
  });
});

describe('the EU column of a US medicine', () => {
  test.each([
    ['2006-01-01', 'notAuthorised'],
    ['2005-12-31', 'noCentralAuthorisation'],
    [null, 'noCentralAuthorisation'],
  ])('first approved on %s is %s', async (approvalDate, expectedKind) => {
    expect((await findAbsence([buildUsMedicine('us-1', { approvalDate })])).kind).toBe(
      expectedKind,
    );
  });

  test("goes by the substance's first approval, also within a combination", async () => {
    const older = buildUsMedicine('us-2', {
      ingredient: 'velmoranib; tessaprine',
      approvalDate: '1996-12-17',
    });
    expect((await findAbsence([US_ONLY, older])).kind).toBe('noCentralAuthorisation');
  });

  test('is not authorised for a new substance that a refresh added', async () => {
    const database = await createDatabase([buildEuMedicine('eu-1', { ingredient: 'tessaprine' })]);
    await saveMedicines(database, [US_ONLY]);
    expect((await readAbsence(database, 'us-1')).kind).toBe('notAuthorised');
  });

  test("offers a combination's authorised parts", async () => {
    const { counterparts } = await findAbsence([
      buildUsMedicine('us-1', { ingredient: 'tessaprine; velmoranib' }),
      EU_ONLY,
      buildEuMedicine('eu-2', { ingredient: 'tessaprine sodium' }),
      buildEuMedicine('eu-3', { ingredient: 'tessaprine', status: 'withdrawn' }),
    ]);
    expect(counterparts.parts.map(({ id }) => id)).toEqual(['eu-2', 'eu-1']);
  });
});

test('an ended EU authorisation without a US approval leaves national ones open', async () => {
  const database = await createDatabase([buildEuMedicine('eu-1', { status: 'withdrawn' })]);
  const { columns } = await findComparison(database, ['eu-1'], 'EU', TODAY);
  expect(columns[0].absence.kind).toBe('noCentralAuthorisation');
});

describe.each([
  ['drugs-fda', [EU_ONLY]],
  ['purple-book', [EU_ONLY]],
  ['ema-medicines', [US_ONLY]],
  ['union-register', [US_ONLY, buildEuMedicine('eu-1', { status: 'positiveOpinion' })]],
])('the source %s', (sourceId, medicines) => {
  test.each([
    ['is stale', { dataDate: '2026-07-06' }],
    ['failed', { fetchError: 'HTTP 503' }],
    ['is missing', { dataDate: null }],
    ['rejected a row', { rejectedCount: 1 }],
  ])('rules nothing out when it %s', async (_description, report) => {
    expect(await findAbsence(medicines, { [sourceId]: report })).toMatchObject({
      kind: 'noneFound',
      doubtfulSources: [{ id: sourceId }],
    });
  });
});

test('an approved medicine without label text says that the label is missing', async () => {
  const { columns } = await findComparison(await createDatabase([US_ONLY]), ['us-1'], 'EU', TODAY);
  expect(columns[1].absence).toEqual({ kind: 'labelMissing' });
});

test.each(['approved', 'discontinued'])(
  'among several medicines, a US product that is %s outranks its withdrawn EU application',
  (status) => {
    const medicine = {
      ...buildUsMedicine('us-1', { status }),
      eu: { status: 'applicationWithdrawn' },
    };
    const regions = ['EU', 'US'].map((region) => ({ region, label: {} }));
    expect(chooseRegion({ medicine, regions }, 'EU')).toBe('US');
  },
);
