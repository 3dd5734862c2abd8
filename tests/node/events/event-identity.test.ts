import { identifyEvents } from '@/models/events/event-identity';

import { buildEvent } from '../../support/event-builders';
import { buildUsRecord } from '../../support/us-builders';

const NDA = { applicationNumber: 'NDA900001' };
const OTHER_NDA = { applicationNumber: 'NDA900002' };

function buildMedicine(events, overrides = {}) {
  const us = buildUsRecord({ events, ...overrides });
  return { id: us.key, aliases: [us.key], us, eu: null };
}

/** The events of two successive releases, published on 1 and 2 September. */
function identifyTwice(firstMedicines, secondMedicine) {
  const first = identifyEvents(firstMedicines, [], () => '2026-09-01');
  const second = identifyEvents([secondMedicine], first, () => '2026-09-02');
  return [first, second].map((medicines) => medicines.flatMap(({ us }) => us.events));
}

test.each([
  ['gains a use', buildEvent('efficacySupplement', '2026-08-03', NDA), { use: 'Gout' }],
  ['has its date corrected', buildEvent('positiveOpinion', '2026-07-23'), { date: '2026-07-24' }],
  ['gains a date', buildEvent('suspended', null), { date: '2026-07-24' }],
  [
    'gains a day within its bounds',
    buildEvent('typeChange', '2026-08-30', { earliestDate: '2026-01-05' }),
    { date: '2026-03-02', earliestDate: null },
  ],
  [
    'turns from an announcement into an approval',
    buildEvent('announced', '2026-08-03'),
    { kind: 'approved', date: '2026-08-02', ...NDA },
  ],
  [
    'turns from an announcement into a supplement',
    buildEvent('newUseAnnounced', '2026-08-03'),
    { kind: 'efficacySupplement', date: '2026-08-02', ...NDA },
  ],
  [
    'turns from a sighting into an authorisation',
    buildEvent('firstSeenInRegister', '2026-08-30'),
    { kind: 'authorised', date: '2026-05-02' },
  ],
])('an event that %s keeps its id and reported date', (_description, event, changes) => {
  const [[{ id }], second] = identifyTwice(
    [buildMedicine([event])],
    buildMedicine([{ ...event, ...changes }]),
  );
  expect(second).toMatchObject([{ id, reportedDate: '2026-09-01' }]);
});

test.each([
  ['another application', OTHER_NDA],
  ['the next month', { date: '2026-08-31' }],
])('a supplement of %s does not succeed one that disappeared', (_description, changes) => {
  const event = buildEvent('efficacySupplement', '2026-08-03', NDA);
  const [[first], [second]] = identifyTwice(
    [buildMedicine([event])],
    buildMedicine([{ ...event, ...changes }]),
  );
  expect(second.id).not.toBe(first.id);
  expect(second.reportedDate).toBe('2026-09-02');
});

test('an approval takes over the id of its announcement, which stays as an unreported duplicate', () => {
  const announcement = buildEvent('announced', '2026-08-03');
  const [[{ id }], second] = identifyTwice(
    [buildMedicine([announcement], { key: 'us-name-veltrana' })],
    buildMedicine(
      [{ ...announcement, isDuplicate: true }, buildEvent('approved', '2026-08-02', NDA)],
      {
        aliasKeys: ['us-name-veltrana'],
      },
    ),
  );
  expect(second).toMatchObject([
    { kind: 'approved', id, reportedDate: '2026-09-01' },
    { kind: 'announced', isDuplicate: true, reportedDate: undefined },
  ]);
});

test('the events of two merged records have distinct ids, and none is reported again', () => {
  const events = [
    buildEvent('approved', '2020-01-06', NDA),
    buildEvent('approved', '2026-08-03', OTHER_NDA),
  ];
  const [, second] = identifyTwice(
    [buildMedicine([events[0]]), buildMedicine([events[1]], { key: 'us-900002' })],
    buildMedicine(events, { aliasKeys: ['us-900002'] }),
  );
  expect(second).toMatchObject([
    { id: 'US:approval', reportedDate: '2026-09-01' },
    { id: 'US:approval:900002', reportedDate: '2026-09-01' },
  ]);
});

test('a second opinion of the same day leaves the id of the first unchanged', () => {
  const [known, added] = ['b', 'a'].map((sourceUrl) =>
    buildEvent('newUseRecommended', '2026-07-23', { sourceUrl }),
  );
  const [[{ id }], second] = identifyTwice([buildMedicine([known])], buildMedicine([added, known]));
  expect(second).toMatchObject([
    { sourceUrl: 'a', id: `${id}:2` },
    { sourceUrl: 'b', id },
  ]);
});
