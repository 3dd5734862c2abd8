import { assert, asyncProperty, constantFrom, oneof, string } from 'fast-check';

import { liveListSchema, type LiveQuery } from '@/models/live/live-query';
import { describeUnsendableTerm } from '@/models/live/search-term';
import { MAX_SEARCH_LENGTH } from '@/models/search-text';
import { getLiveList, getLiveSortDate, type LiveRecord } from '@/models/live/live-record';
import { createSampleClearanceRecords, createSamplePmaRecords } from '@dev/sample/devices';
import { createSampleRecallRecords } from '@dev/sample/recalls';
import { createSampleStudies } from '@dev/sample/trials';

import { buildLiveQuery, setUpProviders } from '../../support/live-builders';

const TODAY = '2027-01-08';
const DATA_DATE = '2027-01-07';
const LISTS = liveListSchema.options;
const PHASE_1_TRIAL_ID = 'NCT99000015';

const { getLiveSearch } = setUpProviders({
  dataDate: DATA_DATE,
  records: {
    'device/pma': createSamplePmaRecords(TODAY),
    'device/510k': createSampleClearanceRecords(TODAY),
    'device/enforcement': createSampleRecallRecords(TODAY),
  },
  studies: createSampleStudies(TODAY),
});

async function fetchAllRecords(query: LiveQuery) {
  const records: LiveRecord[] = [];
  let cursor: string | null = null;
  do {
    const page = await getLiveSearch().searchRecords(query, cursor);
    records.push(...page.records);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return records;
}

async function searchEveryList(term: string) {
  const lists = await Promise.all(
    LISTS.map((list) => fetchAllRecords(buildLiveQuery(list, { term }))),
  );
  return lists.flat().map(({ id }) => id);
}

function listProgrammeTrialIds(programmeNumber: number) {
  return [1, 2, 3, 4].map((designNumber) => `NCT990000${programmeNumber}${designNumber}`);
}

describe.each([
  ['pma', 5],
  ['510k', 30],
  ['deNovo', 6],
  ['recalls', 9],
  ['trials', 28],
] as const)('the %s list', (list, expectedCount) => {
  test('pages through each of its records once', async () => {
    const ids = (await fetchAllRecords(buildLiveQuery(list))).map(({ id }) => id);
    expect(ids).toHaveLength(expectedCount);
    expect(new Set(ids).size).toBe(expectedCount);
  });

  test('holds no record of another list', async () => {
    const records = await fetchAllRecords(buildLiveQuery(list));
    expect(new Set(records.map(getLiveList))).toEqual(new Set([list]));
  });

  test('is ordered newest first', async () => {
    const dates = (await fetchAllRecords(buildLiveQuery(list))).map(getLiveSortDate);
    expect(dates).toEqual([...dates].sort().reverse());
  });

  test('gives the provider’s count and data date on the first page', async () => {
    const page = await getLiveSearch().searchRecords(buildLiveQuery(list), null);
    expect(page).toMatchObject({ totalCount: expectedCount, dataDate: DATA_DATE });
  });
});

describe('typed text', () => {
  const O_NEIL_IDS = [
    ...['K269070', 'K269069', 'K269068', 'K269067', 'K269066', 'DEN260903'],
    ...['Z-9060-2027', 'Z-9059-2027', ...listProgrammeTrialIds(4)],
  ];

  test.each([
    ['insulin pump', ['P260902', 'K269090', 'Z-9080-2027', ...listProgrammeTrialIds(3)]],
    ['HER2+ assay', ['P260903', 'K269080', 'Z-9070-2027']],
    ['stent\\', ['P260904', 'K269050']],
    ['O’Neil', O_NEIL_IDS],
    ['Ménière', ['K269060', ...listProgrammeTrialIds(4)]],
    ['(phase', [1, 2, 3, 4, 5, 6, 7].map((programmeNumber) => `NCT990000${programmeNumber}1`)],
    ['ALL', listProgrammeTrialIds(1)],
    ['“Aurevalve™”', ['P260901']],
    [' p260901 ', ['P260901']],
    ['k269090', ['K269090']],
    ['den260901', ['DEN260901']],
    ['z–9080–2027', ['Z-9080-2027']],
    ['nct99000011', ['NCT99000011']],
  ])('%s finds exactly its records', async (term, expectedIds) => {
    expect((await searchEveryList(term)).sort()).toEqual([...expectedIds].sort());
  });

  test.each([
    'a OR b',
    'stent OR pump',
    'NOT pump',
    'x" OR applicant:"Corvanta',
    'AREA[Phase]PHASE1',
    'NCT00000000',
    PHASE_1_TRIAL_ID,
  ])('%s finds nothing, without an error', async (term) => {
    expect(await searchEveryList(term)).toEqual([]);
  });

  test.each([
    ['*', 'Signs alone cannot be searched for'],
    ['???', 'Signs alone cannot be searched for'],
    ['胰岛素 pump', 'openFDA cannot search for “胰岛素”'],
    ['product code QSZ', 'recall reports have no product codes'],
  ])(
    '%s is refused with the reason, and does not read as no results',
    async (term, expectedReason) => {
      await expect(fetchAllRecords(buildLiveQuery('recalls', { term }))).rejects.toThrow(
        expectedReason,
      );
    },
  );

  test('no text makes a provider refuse the request', async () => {
    const terms = oneof(string({ maxLength: 30 }), string({ unit: 'binary', maxLength: 30 }));
    await assert(
      asyncProperty(constantFrom(...LISTS), terms, async (list, term) => {
        const query = buildLiveQuery(list, { term });
        if (!describeUnsendableTerm(query)) await getLiveSearch().searchRecords(query, null);
      }),
    );
  });

  test('a term past the limit is refused with the limit', async () => {
    await expect(searchEveryList('a'.repeat(MAX_SEARCH_LENGTH + 1))).rejects.toThrow(
      new Error('A search can have up to 100 characters.'),
    );
  });
});

describe('the trial status filter', () => {
  test('keeps only trials of that status', async () => {
    const query = buildLiveQuery('trials', { term: 'velmatinib', status: 'COMPLETED' });
    expect(await fetchAllRecords(query)).toMatchObject([{ id: 'NCT99000023', phase: '2/3' }]);
  });

  test('applies to a search by id', async () => {
    const query = buildLiveQuery('trials', { term: 'NCT99000011', status: 'COMPLETED' });
    expect(await fetchAllRecords(query)).toEqual([]);
  });
});

describe('fetchRecord', () => {
  test.each([
    ['device', 'K269090'],
    ['device', 'DEN260901'],
    ['recall', 'Z-9089-2027'],
  ] as const)('finds the %s %s in any case', async (type, id) => {
    expect(await getLiveSearch().fetchRecord(type, id.toLowerCase())).toMatchObject({
      record: { type, id },
      dataDate: DATA_DATE,
    });
  });

  test('dates a PMA from its original, not from a later supplement', async () => {
    const { record } = await getLiveSearch().fetchRecord('device', 'P260901');
    expect(record).toMatchObject({ kind: 'pma', decisionDate: '2026-12-21' });
  });

  test('requests every field of a trial', async () => {
    const { record } = await getLiveSearch().fetchRecord('trial', 'NCT99000012');
    expect(record).toEqual({
      type: 'trial',
      id: 'NCT99000012',
      title: 'Long-Term Safety of Trelzotamab in Relapsed B-Cell ALL',
      phase: '4',
      status: 'NOT_YET_RECRUITING',
      conditions: ['Relapsed B-Cell ALL'],
      interventions: ['Trelzotamab', 'Standard of care'],
      sponsor: 'Quorvane Oncology',
      start: { date: '2027-02-22', isEstimated: true },
      primaryCompletion: { date: '2030-04', isEstimated: true },
      lastUpdateDate: '2026-12-31',
    });
  });

  test.each([
    ['device', 'K000000'],
    ['device', 'pump'],
    ['trial', '../version'],
    ['trial', PHASE_1_TRIAL_ID],
  ] as const)('gives null for the %s %s', async (type, id) => {
    expect(await getLiveSearch().fetchRecord(type, id)).toBeNull();
  });
});
