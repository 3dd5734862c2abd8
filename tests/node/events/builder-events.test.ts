import { getBriefSection } from '@/models/events/brief-section';
import { buildTableRecord } from '@release/records/eu/table-record';
import { addApplicationUse } from '@release/records/events/application-uses';
import { READER_VERSIONS } from '@release/records/events/backfill';
import { buildEvents } from '@release/records/events/build-events';
import { addLabelEvents } from '@release/records/events/label-events';

import {
  buildEmaMedicine,
  buildEuInput,
  buildEuRecord,
  buildEuRelease,
  buildRegisterPage,
} from '../../support/eu-builders';
import { buildEvent } from '../../support/event-builders';

describe('label events', () => {
  const CHANGE = { section: 'boxedWarning', date: '2026-08-03', sourceUrl: 'label' };

  test('two labels of a record that change on one day make one event', () => {
    const label = { region: 'US', changes: [CHANGE, { ...CHANGE, sourceUrl: 'other' }] };
    expect(addLabelEvents({ events: [] }, label, []).events).toMatchObject([
      { kind: 'boxedWarningChanged', date: '2026-08-03', sourceId: 'us-labels' },
    ]);
  });

  test('an event stays after its change has left the label', () => {
    const previousEvents = [buildEvent('dosingChanged', '2024-08-03')];
    expect(addLabelEvents({ events: [] }, { changes: [] }, previousEvents).events).toEqual(
      previousEvents,
    );
  });
});

test.each([
  ['is taken from the table while the authorisation is new', '2024-04-01', [], 'Gout'],
  ['is unknown for an old authorisation', '2026-04-01', [], undefined],
  [
    'stays when the indications grow',
    '2026-04-01',
    [buildEvent('authorised', '2024-03-21', { use: 'Asthma' })],
    'Asthma',
  ],
])('the use of a first authorisation %s', (_description, today, previousEvents, expected) => {
  const label = { tableIndication: { text: 'Treatment of gout.' } };
  expect(addApplicationUse(buildEuRecord(), label, previousEvents, today).events[1].use).toBe(
    expected,
  );
});

test.each([
  ['2026-09-01', 'authorised'],
  ['2026-08-31', 'newlyConfirmed'],
  [undefined, 'newlyConfirmed'],
])('a first sighting after a check of %s is in the section %s', (earliestDate, expected) => {
  const event = buildEvent('firstSeenInRegister', '2026-09-04', { earliestDate });
  expect(getBriefSection(event, { startDate: '2026-09-01', endDate: '2026-09-07' })).toBe(expected);
});

test('an uncertain opinion does not take the use of the first authorisation', () => {
  const record = buildTableRecord(buildEmaMedicine({ opinionDate: '2024-03-28' }));
  const label = { tableIndication: { text: 'Treatment of gout.' } };
  const { events } = addApplicationUse(record, label, [], '2024-04-01');
  expect(events.map(({ use }) => use)).toEqual(['Gout', undefined]);
});

describe('a corrected date keeps its id and is no news', () => {
  function buildRelease(sources) {
    const input = buildEuInput({ date: '2024-04-01', ...sources });
    const release = buildEuRelease(input);
    const medicines = buildEvents(release.medicines, new Map(), input);
    return { ...release, medicines, readerVersions: READER_VERSIONS };
  }

  function listIdentities({ medicines }) {
    return medicines[0].eu.events
      .filter(({ isDuplicate }) => !isDuplicate)
      .map(({ id, reportedDate }) => ({ id, reportedDate }));
  }

  test.each([
    ['of an authorisation', {}, [buildRegisterPage({ authorisationDate: '2024-03-22' })]],
    ['of an uncertain opinion', { opinionDate: '2023-01-25' }, []],
  ])('%s', (_description, firstOverrides, pages) => {
    const previousRelease = buildRelease({
      medicines: [buildEmaMedicine(firstOverrides)],
      pages: [],
    });
    const release = buildRelease({ medicines: [buildEmaMedicine()], pages, previousRelease });
    expect(listIdentities(release)).toEqual(listIdentities(previousRelease));
  });
});
