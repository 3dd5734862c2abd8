import { createVariationEventBuilder } from '@release/records/eu/variations/variation-events';
import { readOpinionPage } from '@release/sources/eu/opinion-page';
import { opinionPagesSource } from '@release/sources/eu/opinion-pages';
import {
  postAuthorisationSource,
  readPostAuthorisation,
} from '@release/sources/eu/post-authorisation';

import {
  buildEmaMedicine,
  buildEuInput,
  buildEuRecord,
  buildRegisterPage,
  setRows,
} from '../../support/eu-builders';
import { buildEmaReport } from '../../support/provider-files';
import {
  buildOpinionPage,
  buildWithdrawalPage,
  NEW_INDICATION,
  VARIATION_ROW,
} from '../../support/variation-builders';

const PAGE = { ...readOpinionPage(buildOpinionPage()), url: VARIATION_ROW.medicine_url };
const DECIDED = { latestDecisionDate: '2026-07-27' };
const WITHDRAWN_ROW = {
  ...VARIATION_ROW,
  post_authorisation_procedure_status: 'Application withdrawn',
  withdrawal_of_application_date: '10/07/2026',
};

function buildLabel({
  indicationText = NEW_INDICATION,
  date = '2026-07-30',
  origin = 'label',
} = {}) {
  return {
    origin,
    presentations: [{ indicationText, sourceUrl: 'label', provenance: { source: 'ema', date } }],
  };
}

function listEvents({
  rows = [VARIATION_ROW],
  opinionPages = [PAGE],
  today = '2026-08-01',
  latestDecisionDate = null,
  decisionDates,
  label,
  previousEvents = [],
  delisting,
} = {}) {
  const input = buildEuInput({
    date: today,
    medicines: [buildEmaMedicine({ latestDecisionDate })],
    pages: decisionDates && [buildRegisterPage({ decisionDates })],
  });
  input.snapshots.setSnapshot(postAuthorisationSource, readPostAuthorisation(buildEmaReport(rows)));
  setRows(input.snapshots, opinionPagesSource, opinionPages);
  return createVariationEventBuilder(input)(
    buildEuRecord({ events: [], delisting }),
    label,
    previousEvents,
  ).events;
}

test('a positive opinion is a recommended new use, estimated at 67 days', () => {
  expect(listEvents()).toMatchObject([
    {
      kind: 'newUseRecommended',
      date: '2026-06-25',
      use: 'Gout',
      estimatedDecisionDate: '2026-08-31',
    },
  ]);
});

test('the opinion on a delisted medicine is not pending', () => {
  const events = listEvents({
    delisting: { sourceId: 'ema-medicines', lastListedDate: '2026-06-30' },
  });
  expect(events.map((event) => event.estimatedDecisionDate)).toEqual([undefined]);
});

test('an opinion whose page is unread is not called a new use', () => {
  expect(listEvents({ opinionPages: [] })).toMatchObject([
    { kind: 'variationRecommended', use: undefined },
  ]);
});

test('a page of a later meeting does not lend its wording to the row with the same address', () => {
  expect(listEvents({ opinionPages: [{ ...PAGE, date: '2026-07-23' }] })).toMatchObject([
    { date: '2026-06-25', use: undefined },
    { date: '2026-07-23', use: 'Gout' },
  ]);
});

test('an undated row takes the date of its page', () => {
  const rows = [{ ...VARIATION_ROW, post_authorisation_opinion_date: '' }];
  expect(listEvents({ rows })).toMatchObject([{ date: '2026-06-25' }]);
});

test('a withdrawn application is an event on the day of its withdrawal', () => {
  expect(listEvents({ rows: [WITHDRAWN_ROW], opinionPages: [] })).toMatchObject([
    { kind: 'variationWithdrawn', date: '2026-07-10' },
  ]);
});

test.each([
  ['a decision before it', { latestDecisionDate: '2026-06-24' }, true],
  ['180 days', { today: '2026-12-22' }, true],
  ['181 days', { today: '2026-12-23' }, false],
  ["a later decision in EMA's table", DECIDED, false],
  ['a later decision on the Register page', { decisionDates: ['2026-07-27'] }, false],
  ['its withdrawal', { rows: [VARIATION_ROW, WITHDRAWN_ROW] }, false],
  [
    'a negative outcome',
    { rows: [{ ...VARIATION_ROW, post_authorisation_opinion_status: 'Negative' }] },
    false,
  ],
])('whether an opinion has an estimate after %s', (_description, sources, expected) => {
  expect('estimatedDecisionDate' in listEvents(sources)[0]).toBe(expected);
});

test.each([
  [
    'a label without the wording',
    { ...DECIDED, label: buildLabel({ indicationText: 'For melanoma.' }) },
  ],
  ["the wording only in EMA's table", { ...DECIDED, label: buildLabel({ origin: 'table' }) }],
  ['a label from before the opinion', { ...DECIDED, label: buildLabel({ date: '2026-06-01' }) }],
  ['no known decision', { label: buildLabel() }],
])('a new use is not authorised with %s', (_description, sources) => {
  expect(listEvents(sources)).toHaveLength(1);
});

test.each([
  ['the opinion and the label', undefined, '2026-06-25', '2026-07-30'],
  ['the only decision between them', ['2026-05-04', '2026-07-27'], null, '2026-07-27'],
  ['the first and last of two decisions', ['2026-07-06', '2026-07-27'], '2026-07-06', '2026-07-27'],
])('an authorised new use is dated by %s', (_description, decisionDates, earliestDate, date) => {
  expect(listEvents({ ...DECIDED, decisionDates, label: buildLabel() })[1]).toMatchObject({
    kind: 'newUseAuthorised',
    use: 'Gout',
    earliestDate,
    date,
  });
});

test('a new use stays authorised when the label is reworded', () => {
  const previousEvents = listEvents({ ...DECIDED, label: buildLabel() });
  const label = buildLabel({ indicationText: 'For gout.', date: '2026-08-01' });
  expect(listEvents({ ...DECIDED, label, previousEvents })).toEqual(previousEvents);
});

describe("a withdrawal's page", () => {
  const readPages = (request) => [{ ...PAGE, ...readOpinionPage(buildWithdrawalPage(request)) }];

  test.each([
    ['for the use of Velmora in the treatment of asthma', 'Asthma'],
    ['to use Velmora to treat adults with asthma', 'Asthma'],
    ['for a new indication for Velmora, for the treatment of children with asthma', 'Asthma'],
    ['to extend the use of Velmora in melanoma to include treatment of asthma', 'Asthma'],
    ['for the use of Velmora to treat asthma, except in patients with gout', 'Asthma'],
    ['for the use of Velmora to treat glioma, a type of cancer of the brain', 'Glioma'],
    ['for a new strength of Velmora', undefined],
  ])('on an application "%s" gives the use %p', (request, use) => {
    expect(listEvents({ rows: [WITHDRAWN_ROW], opinionPages: readPages(request) })).toMatchObject([
      { kind: 'variationWithdrawn', date: '2026-07-10', use },
    ]);
  });

  test('makes no event while the report still lists an opinion at its address', () => {
    expect(listEvents({ opinionPages: readPages() })).toMatchObject([
      { kind: 'variationRecommended', date: '2026-06-25' },
    ]);
  });
});
