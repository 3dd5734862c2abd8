import { buildRecords } from '@release/records/build-records';
import { buildEuRecords } from '@release/records/eu/build-eu-records';

import {
  buildEmaMedicine,
  buildEmaOpinion,
  buildEuInput,
  buildEuRelease,
  buildRegisterEntry,
  buildRegisterPage,
} from '../../support/eu-builders';

const OLDER_NUMBER = 'EMEA/H/C/008001';

function checkMedicines(medicines, entryOverrides = {}, pages = []) {
  return buildEuRecords(
    buildEuInput({ medicines, entries: [buildRegisterEntry(entryOverrides)], pages }),
  );
}

describe('an authorised record', () => {
  test.each([
    ['Velmora', 'VELMORA'],
    ['Velmora (previously Tessaprin)', 'Velmora'],
    ['Velmora (previously Tessaprin)', 'Tessaprin'],
    ['Velmora (in Italy: Nuvelmo)', 'Velmora'],
    ['Velmoranib / Tessaprine Nordic d.d.', 'Velmoranib/Tessaprine Nordic dd'],
    ['Velsartan Hydrochlorothiazide Nordic', 'Velsartan HCT Nordic'],
  ])('named "%s" is confirmed by "%s"', (name, registerName) => {
    const [record] = checkMedicines([buildEmaMedicine({ name })], { name: registerName });
    expect(record.isConfirmedInRegister).toBe(true);
  });

  test('is a mismatch, and still authorised, when the Register lacks it', () => {
    const [record] = checkMedicines([buildEmaMedicine()], { name: 'Velmora Duo' });
    expect(record).toMatchObject({ status: 'authorised', isConfirmedInRegister: false });
  });

  test('is not confirmed by a former name that another product now has', () => {
    const renamed = buildEmaMedicine({
      productNumber: OLDER_NUMBER,
      name: 'Tessaprin (previously Velmora)',
    });
    const records = checkMedicines([renamed, buildEmaMedicine()]);
    expect(records.map((record) => record.isConfirmedInRegister)).toEqual([false, true]);
  });

  test('is unchecked when the Register was never supplied', () => {
    const [record] = buildEuRecords(buildEuInput({ medicines: [buildEmaMedicine()] }));
    expect(record.isConfirmedInRegister).toBeNull();
  });
});

describe('an opinion', () => {
  test.each([{}, { opinionOutcome: 'negative' }, { status: 'reexamination' }])(
    'with %j that the Register lists is authorised, with a first-seen date only',
    (overrides) => {
      expect(checkMedicines([buildEmaOpinion(overrides)])[0]).toMatchObject({
        status: 'authorised',
        statusDate: '2026-09-01',
        firstSeenInRegisterDate: '2026-09-01',
        authorisationDate: null,
        estimatedDecisionDate: null,
        events: [{ date: '2026-06-25' }, { kind: 'firstSeenInRegister', date: '2026-09-01' }],
      });
    },
  );

  test('that the Register lacks is no mismatch', () => {
    const [record] = checkMedicines([buildEmaOpinion()], { name: 'Tessaprin' });
    expect(record).toMatchObject({ status: 'positiveOpinion', isConfirmedInRegister: null });
  });

  test('takes its date from the product page', () => {
    const [record] = checkMedicines([buildEmaOpinion()], {}, [
      buildRegisterPage({ authorisationDate: '2026-08-20' }),
    ]);
    expect(record).toMatchObject({
      authorisationDate: '2026-08-20',
      statusDate: '2026-08-20',
      firstSeenInRegisterDate: null,
      events: [
        { kind: 'positiveOpinion' },
        { kind: 'authorised', sourceId: 'union-register-pages' },
      ],
    });
  });
});

describe('namesakes', () => {
  test.each(['refused', 'applicationWithdrawn', 'withdrawn', 'expired'])(
    'a lone %s record is not revived',
    (status) => {
      expect(checkMedicines([buildEmaMedicine({ status })])[0]).toMatchObject({
        status,
        isConfirmedInRegister: null,
      });
    },
  );

  test.each([
    ['refused', 'EU/1/26/9001', 'authorised'],
    ['expired', 'EU/1/26/9001', 'authorised'],
    ['expired', 'EU/1/24/8001', 'positiveOpinion'],
    ['authorised', 'EU/1/24/8001', 'positiveOpinion'],
  ])(
    'beside a product of 2024 that is %s, the entry %s leaves a new opinion %s',
    (status, euNumber, expectedStatus) => {
      const namesake = buildEmaMedicine({ productNumber: OLDER_NUMBER, status });
      const records = checkMedicines([namesake, buildEmaOpinion()], { euNumber });
      expect(records.map((record) => record.status)).toEqual([status, expectedStatus]);
    },
  );

  test('of two opinions, only the newer application is authorised', () => {
    const staleOpinion = buildEmaOpinion({
      productNumber: OLDER_NUMBER,
      opinionOutcome: 'negative',
    });
    const records = checkMedicines([staleOpinion, buildEmaOpinion()]);
    expect(records.map((record) => record.status)).toEqual(['negativeOpinion', 'authorised']);
  });
});

describe('a product page', () => {
  const SWITCH_PAGE = buildRegisterPage({ switchDate: '2026-04-24' });
  const LATER_PAGE = buildRegisterPage({ authorisationDate: '2024-03-22' });

  test('replaces the authorisation date in the table', () => {
    expect(checkMedicines([buildEmaMedicine()], {}, [LATER_PAGE])).toMatchObject([
      { authorisationDate: '2024-03-22', statusDate: '2024-03-22' },
    ]);
  });

  test("leaves the table's different date in the history as a second report", () => {
    const [record] = checkMedicines([buildEmaMedicine({ opinionDate: null })], {}, [LATER_PAGE]);
    expect(record.events).toMatchObject([
      { kind: 'authorised', date: '2024-03-21', sourceId: 'ema-medicines', isDuplicate: true },
      { kind: 'authorised', date: '2024-03-22', sourceId: 'union-register-pages' },
    ]);
  });

  test.each(['2024-03-21', null])(
    'dates an ended authorisation that the table dates %s, and keeps its end',
    (authorisationDate) => {
      const medicine = buildEmaMedicine({
        status: 'expired',
        endDate: '2026-02-01',
        authorisationDate,
      });
      expect(checkMedicines([medicine], {}, [LATER_PAGE])).toMatchObject([
        { authorisationDate: '2024-03-22', status: 'expired', statusDate: '2026-02-01' },
      ]);
    },
  );

  test('removes the remark from an old date that it confirms', () => {
    const dates = { opinionDate: null, authorisationDate: '2012-03-21' };
    const [record] = checkMedicines([buildEmaMedicine(dates)], {}, [buildRegisterPage(dates)]);
    expect(record.events).toMatchObject([{ kind: 'authorised', detail: null }]);
  });

  test('dates a switch, even while the table still says conditional', () => {
    const [record] = checkMedicines([buildEmaMedicine({ isConditional: true })], {}, [SWITCH_PAGE]);
    expect(record.authorisationType).toBe('standard');
    expect(record.events.at(-1)).toMatchObject({
      fromType: 'conditional',
      toType: 'standard',
      date: '2026-04-24',
      earliestDate: null,
    });
  });

  test('is ignored when its procedures have another EMA number', () => {
    const [record] = checkMedicines([buildEmaOpinion()], {}, [
      buildRegisterPage({ recordKey: 'eu-008001' }),
    ]);
    expect(record.authorisationDate).toBeNull();
  });

  test('still applies to a product that has left the active list', () => {
    const [record] = checkMedicines(
      [buildEmaMedicine({ status: 'withdrawn' })],
      { name: 'Tessaprin' },
      [SWITCH_PAGE],
    );
    expect(record.events.map((event) => event.kind)).toEqual([
      'positiveOpinion',
      'authorised',
      'typeChange',
      'withdrawn',
    ]);
  });
});

test('an authorised row without a date is not dated by its first check', () => {
  const [record] = checkMedicines([buildEmaMedicine({ authorisationDate: null })]);
  expect(record).toMatchObject({ statusDate: null, firstSeenInRegisterDate: null });
});

test('a delisted record is no mismatch', () => {
  const previousRelease = {
    ...buildEuRelease(buildEuInput({ medicines: [buildEmaMedicine()], entries: [] })),
    absences: {
      'eu-009001': {
        sourceId: 'ema-medicines',
        lastListedDate: '2026-09-01',
        missingSinceDate: '2026-09-02',
      },
    },
  };
  const { euRecords } = buildRecords(
    buildEuInput({ date: '2026-11-01', previousRelease, medicines: [], entries: [] }),
  );
  expect([previousRelease.medicines[0].eu, ...euRecords]).toMatchObject([
    { isConfirmedInRegister: false },
    { isConfirmedInRegister: null },
  ]);
});
