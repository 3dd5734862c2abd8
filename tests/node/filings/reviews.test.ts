import { listRecordKeys } from '@/models/us/us-record';
import { createFiling } from '@dev/create-filing';

import { buildActionDate, buildAnnouncement, buildApplication } from '../../support/us-builders';
import { buildRecords } from '../../support/us-sources';

const PARTNER = { cik: 2, company: 'Aldane Biologics' };

function buildFiling(filedDate, text, filer = { cik: 1, company: 'NORVANE INC' }) {
  const url = `https://example.org/${filer.cik}/${filedDate}`;
  return createFiling({ ...filer, url, form: '8-K', filedDate }, text);
}

const ACCEPTANCE_TEXT =
  'The FDA accepted our NDA for NV-204 (veltranib) for the treatment of gout and set a PDUFA date of June 20, 2024.';
const ACCEPTANCE = buildFiling('2023-10-20', ACCEPTANCE_TEXT);
const EXTENSION = buildFiling(
  '2024-02-01',
  'The FDA extended the PDUFA date for veltranib to September 20, 2024.',
);
const RESPONSE = buildFiling(
  '2024-03-01',
  'Today we received a complete response letter for the veltranib NDA.',
);
const SUPPLEMENT = buildFiling(
  '2023-10-20',
  'The FDA accepted our sNDA for Veltrana for the treatment of asthma and set a PDUFA date of June 20, 2024.',
);
const OLD_APPLICATION = buildApplication({ approvalDate: '2020-01-10' });
const ROW = buildActionDate({ otherNames: ['veltranib'], date: '2024-06-20' });

const listDueDates = (rows) =>
  buildRecords(rows).flatMap(({ openActionDates }) => openActionDates.map(({ date }) => date));

test('a filing makes a pending entry with its sentence and link', () => {
  expect(buildRecords({ filings: [ACCEPTANCE] })).toMatchObject([
    {
      name: 'NV-204',
      company: 'Norvane',
      status: 'pending',
      openActionDates: [
        {
          date: '2024-06-20',
          kind: 'firstApproval',
          use: 'Gout',
          sourceUrl: ACCEPTANCE.url,
          filing: { form: '8-K', quote: ACCEPTANCE_TEXT },
        },
      ],
    },
  ]);
});

test('a name of two words and its first word with the same date make one entry', () => {
  const text =
    'Veltranib PDUFA date: June 20, 2024\nOur NDA for veltranib quorenod has a PDUFA date of June 20, 2024.';
  expect(listDueDates({ filings: [buildFiling('2023-10-20', text)] })).toEqual(['2024-06-20']);
});

describe('moves', () => {
  test.each([
    'The FDA extended the PDUFA date for veltranib from June 20, 2024 to September 20, 2024.',
    'The PDUFA date for NV-204 is September 20, 2024.',
    'The new PDUFA date is September 20, 2024.',
  ])('"%s" moves the date, and the history says so', (text) => {
    expect(buildRecords({ filings: [buildFiling('2024-02-01', text), ACCEPTANCE] })).toMatchObject([
      {
        openActionDates: [{ date: '2024-09-20' }],
        events: [
          {
            kind: 'actionDateMoved',
            date: '2024-02-01',
            detail: expect.stringContaining('from 20 Jun 2024 to 20 Sep 2024'),
          },
        ],
      },
    ]);
  });

  test("a partner's repeat of the former date does not move it back", () => {
    const repeat = buildFiling(
      '2024-02-10',
      'The PDUFA date for veltranib is June 20, 2024.',
      PARTNER,
    );
    expect(listDueDates({ filings: [ACCEPTANCE, EXTENSION, repeat] })).toEqual(['2024-09-20']);
  });

  test("the filer's own account of the former date does not move it back", () => {
    const filings = [
      buildFiling(
        '2024-02-01',
        'The FDA extended the PDUFA date for veltranib from June 20, 2024 to September 20, 2024.',
      ),
      buildFiling('2024-02-10', 'The FDA set a PDUFA date of June 20, 2024 for veltranib.'),
    ];
    expect(listDueDates({ filings })).toEqual(['2024-09-20']);
  });

  test('a date restated by a day is one review that has not moved', () => {
    const restatement = buildFiling('2024-02-01', 'The PDUFA date for veltranib is June 21, 2024.');
    expect(buildRecords({ filings: [ACCEPTANCE, restatement] })).toMatchObject([
      { openActionDates: [{ date: '2024-06-21' }], events: [] },
    ]);
  });

  test.each([
    ['half a year later', 'The PDUFA date for veltranib is December 20, 2024.', '2024-12-20'],
    [
      'for another use',
      'The NDA for veltranib in asthma has a PDUFA date of September 20, 2024.',
      '2024-09-20',
    ],
  ])('a date %s is a second review', (_, text, expectedDate) => {
    expect(listDueDates({ filings: [ACCEPTANCE, buildFiling('2024-02-01', text)] })).toEqual([
      '2024-06-20',
      expectedDate,
    ]);
  });

  test('a second supplement is a second review', () => {
    const second = buildFiling(
      '2024-02-01',
      'The PDUFA date for the Veltrana sNDA is November 5, 2024.',
    );
    expect(
      listDueDates({ applications: [OLD_APPLICATION], filings: [SUPPLEMENT, second] }),
    ).toEqual(['2024-06-20', '2024-11-05']);
  });
});

describe('merges', () => {
  const byCode = buildFiling('2023-10-20', 'The PDUFA date for NV-204 is June 20, 2024.');
  const byPartner = buildFiling(
    '2023-11-01',
    'Our partner has a PDUFA date of June 20, 2024 for veltranib.',
    PARTNER,
  );
  const byBrand = buildFiling(
    '2024-01-05',
    'The PDUFA date for VELTRANA™ (veltranib) is June 20, 2024.',
  );

  test("a code, a partner's ingredient and a brand are one entry", () => {
    expect(buildRecords({ filings: [byCode, byPartner, byBrand] })).toMatchObject([
      {
        name: 'Veltrana',
        company: 'Norvane',
        openActionDates: [{ otherNames: ['veltranib', 'NV-204'] }],
      },
    ]);
  });

  test('a merged record has the keys of both its predecessors', () => {
    const previousRecords = buildRecords({ filings: [byCode, byPartner] });
    const records = buildRecords({ filings: [byCode, byPartner, byBrand] }, previousRecords);
    expect(previousRecords).toHaveLength(2);
    expect(records.flatMap(listRecordKeys)).toEqual(
      expect.arrayContaining(previousRecords.flatMap(listRecordKeys)),
    );
  });

  test('a partner is not shown as the applicant', () => {
    expect(buildRecords({ filings: [byPartner] })).toMatchObject([{ company: null }]);
  });

  test("one filer's two ingredients with one date stay apart", () => {
    const other = buildFiling('2023-11-01', 'The PDUFA date for quorzelimab is June 20, 2024.');
    expect(buildRecords({ filings: [ACCEPTANCE, other] })).toHaveLength(2);
  });
});

describe('resolution', () => {
  test('a first approval resolves it months early, and keeps its key', () => {
    expect(
      buildRecords({ applications: [buildApplication()], filings: [ACCEPTANCE] }),
    ).toMatchObject([
      {
        status: 'approved',
        openActionDates: [],
        aliasKeys: expect.arrayContaining(['us-action-norvane-nv-204']),
      },
    ]);
  });

  test('a supplement resolves a new use months early', () => {
    const applications = [{ ...OLD_APPLICATION, efficacySupplementDates: ['2024-02-14'] }];
    expect(listDueDates({ applications, filings: [SUPPLEMENT] })).toEqual([]);
  });

  test.each([
    ['asthma', []],
    ['gout', ['2024-06-20']],
  ])('an early approval for %s leaves %j of a review for asthma', (use, expectedDates) => {
    const press = [buildAnnouncement({ indication: `for the treatment of ${use}`, summary: '' })];
    expect(listDueDates({ applications: [OLD_APPLICATION], press, filings: [SUPPLEMENT] })).toEqual(
      expectedDates,
    );
  });

  test('a reported complete response resolves it', () => {
    expect(buildRecords({ filings: [ACCEPTANCE, RESPONSE] })).toMatchObject([
      {
        status: 'completeResponse',
        openActionDates: [],
        events: [{ kind: 'completeResponse', date: '2024-03-01', sourceUrl: RESPONSE.url }],
      },
    ]);
  });

  test('a reported withdrawal resolves it', () => {
    const withdrawal = buildFiling(
      '2024-03-01',
      'Today we withdrew our NDA for veltranib from FDA review.',
    );
    expect(buildRecords({ filings: [ACCEPTANCE, withdrawal] })).toMatchObject([
      {
        status: 'applicationWithdrawn',
        openActionDates: [],
        events: [{ kind: 'applicationWithdrawn', date: '2024-03-01', sourceUrl: withdrawal.url }],
      },
    ]);
  });

  test.each([
    ['a supplement', ACCEPTANCE, 'the veltranib sNDA'],
    ['another use', SUPPLEMENT, 'the sNDA for Veltrana for the treatment of gout'],
  ])('a complete response for %s leaves it open', (_, acceptance, application) => {
    const response = buildFiling(
      '2024-03-01',
      `Today we received a complete response letter for ${application}.`,
    );
    expect(listDueDates({ filings: [acceptance, response] })).toEqual(['2024-06-20']);
  });

  test('a recalled complete response does not resolve the resubmission', () => {
    const resubmission = buildFiling(
      '2024-05-02',
      'The FDA accepted the resubmitted NDA for veltranib and set a new PDUFA date of October 30, 2024.',
    );
    const recollection = buildFiling(
      '2024-08-01',
      'In March 2024, we received a complete response letter for the veltranib NDA.',
    );
    expect(
      buildRecords({ filings: [ACCEPTANCE, RESPONSE, resubmission, recollection] }),
    ).toMatchObject([
      {
        status: 'pending',
        openActionDates: [{ date: '2024-10-30' }],
        events: [{ kind: 'completeResponse' }],
      },
    ]);
  });

  test('it is still due 89 days after its date', () => {
    expect(listDueDates({ filings: [ACCEPTANCE], today: '2024-09-17' })).toEqual(['2024-06-20']);
  });

  test.each([
    ['a filing', { filings: [ACCEPTANCE] }],
    ['the table', { actionDates: [ROW] }],
  ])('an entry of %s has an unknown outcome after 90 days', (_, rows) => {
    expect(buildRecords({ ...rows, today: '2024-09-18' })).toMatchObject([
      {
        status: 'outcomeUnknown',
        openActionDates: [],
        events: [{ kind: 'outcomeUnknown', date: '2024-09-18' }],
      },
    ]);
  });
});

describe("the publisher's table", () => {
  test.each([
    [
      'adds an entry',
      { product: 'Quorzel', otherNames: [], date: '2024-05-01' },
      ['2024-06-20', '2024-05-01'],
    ],
    ['does not repeat an entry', {}, ['2024-06-20']],
    ['does not repeat an entry that it names differently', { otherNames: [] }, ['2024-06-20']],
    ['overrides a date', { date: '2024-06-21' }, ['2024-06-21']],
    ['hides an entry', { isHidden: true }, []],
    ['hides no other date', { isHidden: true, date: '2024-06-21' }, ['2024-06-20']],
    ['resolves an entry', { outcome: 'withdrawn' }, []],
  ])('%s', (_, fields, expectedDates) => {
    expect(listDueDates({ filings: [ACCEPTANCE], actionDates: [{ ...ROW, ...fields }] })).toEqual(
      expectedDates,
    );
  });

  test.each([
    ['before', '2024-01-15', '2024-09-20'],
    ['after', '2024-02-15', '2024-06-20'],
  ])('a row checked %s a move, on %s, gives %s', (_, asOfDate, expectedDate) => {
    expect(
      listDueDates({ filings: [ACCEPTANCE, EXTENSION], actionDates: [{ ...ROW, asOfDate }] }),
    ).toEqual([expectedDate]);
  });

  test('hiding a wrong move restores the former date', () => {
    const actionDates = [{ ...ROW, date: '2024-09-20', isHidden: true }];
    expect(listDueDates({ filings: [ACCEPTANCE, EXTENSION], actionDates })).toEqual(['2024-06-20']);
  });
});
