import { getBriefSection } from '@/models/events/brief-section';

import {
  buildEmaMedicine,
  buildEmaOpinion,
  buildEuInput,
  buildEuRelease,
  buildRegisterEntry,
  buildRegisterPage,
} from '../../support/eu-builders';

const RELEASE_DATES = ['2026-09-01', '2026-10-01', '2026-11-01', '2026-12-01', '2027-01-01'];
const ENTRIES = [buildRegisterEntry()];
const CONDITIONAL = { medicines: [buildEmaMedicine({ isConditional: true })] };
const STANDARD = { medicines: [buildEmaMedicine()] };
const LISTED_OPINION = { medicines: [buildEmaOpinion()], entries: ENTRIES };
const NEGATIVE_OPINION = { medicines: [buildEmaOpinion({ opinionOutcome: 'negative' })] };

/** Builds one release from each element of `releaseSources`, and returns the last EU record. */
function buildReleases(...releaseSources) {
  let previousRelease = null;
  for (const [index, sources] of releaseSources.entries()) {
    previousRelease = buildEuRelease(
      buildEuInput({ date: RELEASE_DATES[index], previousRelease, ...sources }),
    );
  }
  return previousRelease.medicines[0].eu;
}

function listTypeChanges(record) {
  return record.events.filter((event) => event.kind === 'typeChange');
}

describe('the first-seen date', () => {
  test('stays the same in later releases', () => {
    expect(buildReleases(LISTED_OPINION, LISTED_OPINION).firstSeenInRegisterDate).toBe(
      '2026-09-01',
    );
  });

  test('stays when the table says authorised without a date', () => {
    const record = buildReleases(LISTED_OPINION, {
      medicines: [buildEmaOpinion({ status: 'authorised' })],
      entries: ENTRIES,
    });
    expect(record.statusDate).toBe('2026-09-01');
  });

  test('is replaced by the date in the table', () => {
    const medicines = [buildEmaOpinion({ status: 'authorised', authorisationDate: '2026-08-20' })];
    expect(buildReleases(LISTED_OPINION, { medicines, entries: ENTRIES })).toMatchObject({
      statusDate: '2026-08-20',
      firstSeenInRegisterDate: null,
    });
  });
});

test.each([
  ['first seen', []],
  ['dated', [buildRegisterPage({ authorisationDate: '2026-08-20' })]],
])(
  'a product %s in the Register stays authorised, as a mismatch, when it leaves the list',
  (_description, pages) => {
    const renamedInRegister = {
      ...LISTED_OPINION,
      entries: [buildRegisterEntry({ name: 'Tessaprin' })],
    };
    expect(buildReleases({ ...LISTED_OPINION, pages }, renamedInRegister)).toMatchObject({
      status: 'authorised',
      isConfirmedInRegister: false,
    });
  },
);

describe('a change of type', () => {
  test('known only from the flag lies between the two tables, in every later release', () => {
    expect(listTypeChanges(buildReleases(CONDITIONAL, STANDARD, STANDARD))).toMatchObject([
      {
        fromType: 'conditional',
        toType: 'standard',
        earliestDate: '2026-09-01',
        date: '2026-10-01',
      },
    ]);
  });

  test('takes the exact day once the product page gives it', () => {
    const dated = {
      ...STANDARD,
      entries: ENTRIES,
      pages: [buildRegisterPage({ switchDate: '2026-08-14' })],
    };
    expect(listTypeChanges(buildReleases(CONDITIONAL, STANDARD, dated))).toMatchObject([
      { earliestDate: null, date: '2026-08-14' },
    ]);
  });

  test('is removed when the flag returns', () => {
    expect(listTypeChanges(buildReleases(CONDITIONAL, STANDARD, CONDITIONAL))).toEqual([]);
  });

  test('is not inferred from a flag that is set late', () => {
    expect(listTypeChanges(buildReleases(STANDARD, CONDITIONAL))).toEqual([]);
  });

  test('is not inferred from a flag that is cleared on withdrawal', () => {
    const withdrawn = { medicines: [buildEmaMedicine({ status: 'withdrawn' })] };
    expect(listTypeChanges(buildReleases(CONDITIONAL, withdrawn))).toEqual([]);
  });
});

describe('opinions', () => {
  test('a reversed opinion stays in the history', () => {
    const reversed = { medicines: [buildEmaOpinion({ opinionDate: '2026-09-17' })] };
    expect(buildReleases(NEGATIVE_OPINION, reversed, reversed).events).toMatchObject([
      { kind: 'negativeOpinion', date: '2026-06-25' },
      { kind: 'positiveOpinion', date: '2026-09-17' },
    ]);
  });

  test('an outcome is kept after the table clears it', () => {
    const refused = { medicines: [buildEmaOpinion({ status: 'refused', opinionOutcome: null })] };
    expect(buildReleases(NEGATIVE_OPINION, refused).events[0].kind).toBe('negativeOpinion');
  });

  test('a corrected date on an authorised row makes no second opinion', () => {
    const corrected = { medicines: [buildEmaMedicine({ opinionDate: '2024-01-26' })] };
    expect(buildReleases(STANDARD, corrected).events).toMatchObject([
      { date: '2024-01-26' },
      { kind: 'authorised' },
    ]);
  });
});

test('an opinion date that moves by a day makes no second opinion', () => {
  const corrected = { medicines: [buildEmaOpinion({ opinionDate: '2026-06-26' })] };
  expect(buildReleases({ medicines: [buildEmaOpinion()] }, corrected).events).toHaveLength(1);
});

test('an opinion stays when the table overwrites its date with that of a later procedure', () => {
  const overwritten = { medicines: [buildEmaMedicine({ opinionDate: '2026-09-17' })] };
  expect(buildReleases(STANDARD, overwritten).events[0]).toMatchObject({
    kind: 'positiveOpinion',
    date: '2024-01-25',
  });
});

test('a positive opinion stays certain when the decision takes over a year', () => {
  const opinionDate = '2025-06-19';
  const record = buildReleases(
    { medicines: [buildEmaOpinion({ opinionDate })] },
    { medicines: [buildEmaMedicine({ opinionDate, authorisationDate: '2026-09-18' })] },
  );
  expect(record.events.map(({ kind }) => kind)).toEqual(['positiveOpinion', 'authorised']);
});

describe('the lower bound of a first sighting', () => {
  const UNLISTED_OPINION = { ...LISTED_OPINION, entries: [] };

  test('is the date of the previous list, in later releases too', () => {
    expect(buildReleases(UNLISTED_OPINION, LISTED_OPINION, LISTED_OPINION).events[1]).toMatchObject(
      {
        earliestDate: RELEASE_DATES[0],
        date: RELEASE_DATES[1],
      },
    );
  });

  test.each([
    ['had no Register list', { medicines: [buildEmaOpinion()] }],
    [
      'looked up another name',
      { medicines: [buildEmaOpinion({ name: 'Orbexa' })], entries: ENTRIES },
    ],
  ])('is unknown when the previous release %s', (_description, previousSources) => {
    expect(buildReleases(previousSources, LISTED_OPINION).events[1]).toMatchObject({
      kind: 'firstSeenInRegister',
      earliestDate: undefined,
    });
  });
});

describe('an undated suspension', () => {
  const SUSPENDED = { medicines: [buildEmaMedicine({ status: 'suspended' })] };

  test('is bounded by the tables between which it appeared, in later releases too', () => {
    expect(buildReleases(STANDARD, SUSPENDED, SUSPENDED).events.at(-1)).toMatchObject({
      kind: 'suspended',
      earliestDate: RELEASE_DATES[0],
      date: RELEASE_DATES[1],
    });
  });

  test('stays undated when the first table already had it', () => {
    expect(buildReleases(SUSPENDED, SUSPENDED).events.at(-1)).toMatchObject({
      kind: 'suspended',
      date: null,
    });
  });

  test('stays in the history after a revocation', () => {
    const revoked = { medicines: [buildEmaMedicine({ status: 'revoked', endDate: '2026-10-20' })] };
    expect(buildReleases(STANDARD, SUSPENDED, revoked).events.slice(-2)).toMatchObject([
      { kind: 'suspended' },
      { kind: 'revoked' },
    ]);
  });
});

describe('a lifted suspension', () => {
  const buildSuspension = (endDate = null) => ({
    medicines: [buildEmaMedicine({ status: 'suspended', endDate })],
  });
  const SUSPENDED = buildSuspension();
  const listSuspensionEvents = (...releaseSources) =>
    buildReleases(...releaseSources).events.filter(({ kind }) => kind.startsWith('suspen'));

  test('stays in later releases, with the tables between which it ended', () => {
    expect(listSuspensionEvents(STANDARD, SUSPENDED, STANDARD, STANDARD)).toMatchObject([
      { kind: 'suspended', date: RELEASE_DATES[1] },
      { kind: 'suspensionEnded', earliestDate: RELEASE_DATES[1], date: RELEASE_DATES[2] },
    ]);
  });

  test('gets no start date when the first table already had it', () => {
    expect(listSuspensionEvents(SUSPENDED, STANDARD, STANDARD)).toMatchObject([
      { kind: 'suspended', date: null, detail: expect.stringContaining('listed it as suspended') },
      { kind: 'suspensionEnded' },
    ]);
  });

  test('counts in no section of a week', () => {
    const week = { startDate: RELEASE_DATES[0], endDate: RELEASE_DATES[1] };
    const events = buildReleases(SUSPENDED, STANDARD).events.filter(
      ({ date }) => date >= week.startDate,
    );
    expect(events.map((event) => getBriefSection(event, week))).toEqual([null]);
  });

  test('stays during a second suspension', () => {
    expect(listSuspensionEvents(STANDARD, SUSPENDED, STANDARD, SUSPENDED, SUSPENDED)).toMatchObject(
      [
        { kind: 'suspended', date: RELEASE_DATES[1] },
        { kind: 'suspensionEnded', date: RELEASE_DATES[2] },
        { kind: 'suspended', date: RELEASE_DATES[3] },
      ],
    );
  });

  test('was an error when the table returns to the same dated suspension', () => {
    const dated = buildSuspension('2026-08-03');
    expect(listSuspensionEvents(dated, STANDARD, dated)).toMatchObject([
      { kind: 'suspended', date: '2026-08-03' },
    ]);
  });
});
