import { DEFAULT_FILTERS } from '@/models/list-filters';
import { buildConditionView } from '@/models/search/condition-listing';
import { findConditionListing } from '@/storage/release/search/condition-repository';

import { createSearchDatabase, TODAY } from './search-database';

const NSCLC = 'Non-small cell lung cancer';
const ADULT_USE = 'the treatment of adults with non-small cell lung cancer';
const ACTION_DATE = {
  product: 'Duevia',
  otherNames: [],
  company: 'Norvane',
  use: 'ALK-positive non-small cell lung cancer',
  kind: 'firstApproval',
  date: '2027-03-18',
  sourceUrl: 'https://example.org/report',
  asOfDate: '2026-11-02',
  outcome: null,
};
const NEW_USE_OPINION = {
  kind: 'newUseRecommended',
  id: 'opinion',
  date: '2026-11-12',
  estimatedDecisionDate: '2026-12-18',
  use: 'Asthma: ≥6 years',
  detail: null,
  sourceId: 'ema-medicines',
  sourceUrl: 'https://example.org/opinion',
};
const PRODUCTS = [
  {
    us: { name: 'Egfira', use: 'the treatment of adults with pancreatic cancer' },
    eu: {
      name: 'Egfira',
      authorisationDate: '2020-01-10',
      use: 'the treatment of adults with EGFR-mutated non-small cell lung cancer.\nEgfira is indicated for the treatment of children aged 6 years and older with ALK-positive non-small cell lung cancer',
    },
  },
  {
    us: { name: 'Immuna', approvalDate: '2022-04-05', use: `${ADULT_USE} with no EGFR mutations` },
    eu: { name: 'Immuna', authorisationDate: '2022-09-06', use: ADULT_USE },
  },
  {
    us: {
      name: 'Ageless',
      approvalDate: '1999-02-03',
      use: 'the treatment of non-small cell lung cancer',
    },
  },
  {
    eu: {
      name: 'Solidex',
      use: 'the treatment of solid tumours, excluding non-small cell lung cancer',
    },
  },
  { eu: { name: 'Endora', status: 'withdrawn', use: ADULT_USE } },
  {
    eu: {
      name: 'Opinia',
      status: 'positiveOpinion',
      estimatedDecisionDate: '2027-01-20',
      use: ADULT_USE,
    },
  },
  {
    us: {
      name: 'Duevia',
      status: 'pending',
      openActionDates: [ACTION_DATE, { ...ACTION_DATE, use: 'Narcolepsy' }],
    },
  },
  {
    eu: { name: 'Prurex', use: 'the treatment of pruritus in adults with chronic kidney disease' },
  },
  { eu: { name: 'Renova', use: 'the treatment of chronic kidney disease in adults' } },
  { eu: { name: 'Octavel', use: 'the treatment of bleeding in patients with haemophilia A' } },
  { eu: { name: 'Extenda', use: 'the treatment of gout', events: [NEW_USE_OPINION] } },
  { us: { name: 'Unlabelled' } },
];

let database;

beforeAll(async () => {
  database = await createSearchDatabase(PRODUCTS);
});

async function buildView(name: string, filters = {}) {
  const listing = await findConditionListing(database, name, TODAY);
  return buildConditionView(listing, { ...DEFAULT_FILTERS.condition, ...filters });
}

const listNames = (medicines) => medicines.map(({ titleRecord }) => titleRecord.record.name);

it('lists authorised medicines newest first, with the regions whose label says so', async () => {
  const { medicines } = await buildView(NSCLC);
  expect(
    medicines.map(({ records }) => [
      records[0].record.name,
      ...records.map(({ region }) => region),
    ]),
  ).toEqual([
    ['Immuna', 'US', 'EU'],
    ['Egfira', 'EU'],
    ['Ageless', 'US'],
  ]);
});

it('includes narrower conditions', async () => {
  expect(listNames((await buildView('Lung cancer')).medicines)).toContain('Egfira');
});

it.each([
  [{ region: 'US' }, ['Immuna', 'Ageless']],
  [{ includesChildren: true }, ['Egfira']],
  [{ includesChildren: true, biomarker: 'ALK' }, ['Egfira']],
])('the filters %j leave %j', async (filters, expected) => {
  expect(listNames((await buildView(NSCLC, filters)).medicines)).toEqual(expected);
});

it('does not list a biomarker that the label rules out', async () => {
  expect(listNames((await buildView(NSCLC, { biomarker: 'EGFR' })).medicines)).toEqual(['Egfira']);
});

it('requires all filters to hold within one indication', async () => {
  const { medicines } = await buildView(NSCLC, { includesChildren: true, biomarker: 'EGFR' });
  expect(medicines).toEqual([]);
});

it('counts a label without an age as undetermined under the children filter', async () => {
  expect((await buildView(NSCLC, { includesChildren: true })).undeterminedCount).toBe(1);
});

it('counts each biomarker under the other filters', async () => {
  expect((await buildView(NSCLC, { includesChildren: true })).biomarkerChoices).toEqual([
    { biomarker: 'ALK', medicineCount: 1 },
    { biomarker: 'EGFR', medicineCount: 0 },
  ]);
});

it('separates medicines that name the condition only as context', async () => {
  const { medicines, contextMedicines } = await buildView('Chronic kidney disease');
  expect([listNames(medicines), listNames(contextMedicines)]).toEqual([['Renova'], ['Prurex']]);
});

it('lists a label for the defining sign of a disease under that disease', async () => {
  expect(listNames((await buildView('Haemophilia')).medicines)).toEqual(['Octavel']);
});

it('lists a recommended new use under the condition and age that it names', async () => {
  expect((await buildView('Asthma', { includesChildren: true })).upcomingDates).toHaveLength(1);
});

it("does not list a recommended new use under the label's present condition", async () => {
  expect((await buildView('Gout')).upcomingDates).toEqual([]);
});

it('separates recommended and due medicines', async () => {
  const { upcomingDates } = await buildView(NSCLC);
  expect(upcomingDates.map(({ record }) => record.name)).toEqual(['Opinia', 'Duevia']);
});

it('has a screen for a condition that only an action date names', async () => {
  expect((await buildView('Narcolepsy')).upcomingDates).toHaveLength(1);
});

it('counts the authorised records without a label', async () => {
  expect((await buildView(NSCLC)).missingLabelCount).toBe(1);
});

it('opens a condition by its abbreviation', async () => {
  expect(await findConditionListing(database, 'nsclc', TODAY)).toMatchObject({ name: NSCLC });
});

it('opens no condition for a part of a name', async () => {
  expect(await findConditionListing(database, 'small cell lung cancer', TODAY)).toBeNull();
});
