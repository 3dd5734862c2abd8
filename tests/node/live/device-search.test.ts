import range from 'lodash/range';

import { getStaleFeedDate } from '@/models/live/feed-age';
import type { LiveQuery } from '@/models/live/live-query';
import { getLiveNumber, getLiveTitle } from '@/models/live/live-record';
import { getListForNumber } from '@/models/live/search-term';

import {
  buildOpenFdaReply,
  buildWireClearance,
  buildWireRecall,
  createLiveSearchWithReply,
  setUpProviders,
} from '../../support/live-builders';
import { buildTrialCopy } from '../../support/user-builders';

const CLEARANCES = [
  { device_name: 'Wearable Defibrillator', applicant: 'Medtrava Inc.', product_code: 'LAP' },
  { device_name: 'Laparoscope', product_code: 'QSZ' },
  { device_name: 'Graft A', applicant: 'W.L. Gorse & Associates' },
  { device_name: 'Graft B', applicant: 'W. L. Gorse and Associates' },
  { device_name: 'Graft C', applicant: 'WL GORSE' },
  { device_name: 'Graft D', applicant: 'Gorse Hill Ltd' },
  { device_name: 'Beta hCG Assay' },
  { device_name: 'Total B-HCG' },
  { device_name: 'BhCG Reagent' },
  { device_name: 'X-Ray Detector 35' },
];

const { getLiveSearch } = setUpProviders({
  records: {
    'device/510k': CLEARANCES.map((fields, index) =>
      buildWireClearance({ ...fields, k_number: `K${269099 - index}` }),
    ),
    'device/enforcement': [
      buildWireRecall({
        event_id: '990002',
        product_description: 'Pump',
        classification: 'Class I',
      }),
      ...range(30).map((index) => buildWireRecall({ recall_number: `Z-${9100 + index}-2027` })),
      buildWireRecall({ recall_number: '', product_description: 'Cradle A' }),
      buildWireRecall({ recall_number: 'N/A', product_description: 'Cradle B' }),
    ],
  },
});

const searchRecords = (query: LiveQuery) => getLiveSearch().searchRecords(query, null);

test.each([
  ['defib', ['Wearable Defibrillator']],
  ['medtr', ['Wearable Defibrillator']],
  ['fibrillator', []],
  ['x-ra', ['X-Ray Detector 35']],
  ['detector 3', []],
  ['W.L. Gorse', ['Graft A', 'Graft B', 'Graft C']],
  ['w. l. gorse', ['Graft A', 'Graft B', 'Graft C']],
  ['W.L.Gorse', ['Graft A', 'Graft B', 'Graft C']],
  ['β-hCG', ['Beta hCG Assay', 'Total B-HCG', 'BhCG Reagent']],
  ['qsz', ['Laparoscope']],
  ['LAP', ['Wearable Defibrillator', 'Laparoscope']],
  ['product code lap', ['Wearable Defibrillator']],
])('%s finds %p', async (term, expectedNames) => {
  const { records } = await searchRecords({ list: '510k', term });
  expect(records.map(getLiveTitle)).toEqual(expectedNames);
});

test.each([
  [' k251567 ', '510k'],
  ['P250008', 'pma'],
  ['DEN250057', 'deNovo'],
  ['Z–0232–2027', 'recalls'],
  ['event 990001', 'recalls'],
  ['NCT06382129', 'trials'],
  ['K25', null],
])('the term %p belongs to the list %p', (term, expectedList) => {
  expect(getListForNumber(term)).toBe(expectedList);
});

test('Class I does not match Class II', async () => {
  const { records } = await searchRecords({ list: 'recalls', term: '', recallClass: 'I' });
  expect(records.map(getLiveTitle)).toEqual(['Pump']);
});

test('an event term finds every product of the event', async () => {
  expect(await searchRecords({ list: 'recalls', term: 'event 990001' })).toMatchObject({
    totalCount: 32,
  });
});

describe('recalls without a number', () => {
  test('are listed, each under its own id', async () => {
    const { records } = await searchRecords({ list: 'recalls', term: 'cradle' });
    expect(records.map(getLiveNumber)).toEqual([null, null]);
    expect(records[0].id).not.toBe(records[1].id);
  });

  test('can be fetched by that id, also from a later page of their event', async () => {
    const [record] = (await searchRecords({ list: 'recalls', term: 'cradle' })).records;
    expect(await getLiveSearch().fetchRecord('recall', record.id)).toMatchObject({ record });
  });
});

test.each([
  [40_000, true],
  [25_010, false],
])(
  'with %i matches, the page at 25,000 reports the paging limit: %p',
  async (totalCount, isAtPagingLimit) => {
    const liveSearch = createLiveSearchWithReply(
      buildOpenFdaReply([buildWireRecall()], totalCount),
    );
    expect(await liveSearch.searchRecords({ list: 'recalls', term: '' }, '25000')).toMatchObject({
      nextCursor: null,
      isAtPagingLimit,
    });
  },
);

test.each([
  ['2026-09-01', '2026-09-01'],
  ['2027-01-01', null],
])('a feed whose newest record is of %s is stale since %p', (lastUpdateDate, expectedDate) => {
  expect(getStaleFeedDate(buildTrialCopy({ lastUpdateDate }, '2027-01-04'))).toBe(expectedDate);
});
