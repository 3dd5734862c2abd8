import { extractFilingText } from '@release/filings/filing-text';
import { readFiling } from '@release/filings/read-filing';

const ACCEPTED = 'The FDA accepted the NDA for veltranib and set a PDUFA date of March 18, 2027.';

const readText = (text) => readFiling({ company: 'Norvane Inc.', filedDate: '2026-09-01', text });
const readDates = (text) =>
  readText(text).dates.map(({ names, date }) => `${names[0].text} ${date}`);

test.each([
  ['a plain statement', ACCEPTED],
  ['a dateline', `BOSTON, September 1, 2026 -- ${ACCEPTED}`],
  ['entities', 'Our NDA for veltranib has a &#8220;PDUFA&#8221; date of March &nbsp;18, 2027.'],
  ['a day-first date', 'The target action date for veltranib is 18 March 2027.'],
  ['a leading date', 'The veltranib NDA was accepted, with a March 18, 2027 PDUFA date.'],
  ['a name after the date', 'The FDA set a PDUFA goal date of Mar. 18, 2027 for veltranib.'],
  ['the previous sentence', 'We filed an NDA for veltranib. The PDUFA date is March 18, 2027.'],
  [
    'an extension',
    'The FDA extended the PDUFA date for veltranib from December 18, 2026 to March 18, 2027.',
  ],
  [
    'a companion',
    'Our NDA for veltranib in combination with quorzelimab has a PDUFA date of March 18, 2027.',
  ],
  [
    'another medicine',
    'Quorzelimab has entered Phase 3, joining veltranib, which has a PDUFA date of March 18, 2027.',
  ],
  [
    'a partner',
    'Our partner Aldane announced that the NDA for veltranib has a PDUFA date of March 18, 2027.',
  ],
  [
    'another kind of date',
    'Our cash will last past the March 18, 2027 PDUFA date for the veltranib NDA and to the maturity date of May 3, 2027.',
  ],
])('reads the date despite or through %s', (_, text) => {
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test('gives each of two medicines its own date', () => {
  expect(
    readDates(
      'The PDUFA date for veltranib is March 18, 2027, and the PDUFA date for quorzelimab is May 3, 2027.',
    ),
  ).toEqual(['veltranib 2027-03-18', 'quorzelimab 2027-05-03']);
});

test.each([
  ['a quarter', 'The PDUFA date for veltranib is in the first quarter of 2027.'],
  ['a month before a dateline', 'Veltranib PDUFA date in March\nBOSTON, September 2, 2026'],
  ['a past date', 'The NDA for veltranib had a PDUFA date of March 18, 2026.'],
  ['an impossible date', 'The PDUFA date for veltranib is February 30, 2027.'],
  ['a mistyped year', 'The PDUFA date for veltranib is March 18, 2072.'],
  [
    'a former date',
    'The NDA for veltranib was accepted with an original PDUFA date of March 18, 2027.',
  ],
  [
    'a date that is extended later',
    `${ACCEPTED}\nSales rose.\nThe FDA extended the PDUFA date to June 18, 2027.`,
  ],
  ['an expected date', 'We filed an NDA for veltranib and expect a PDUFA date of March 18, 2027.'],
  [
    'a conditional date',
    'If accepted, our NDA for veltranib will carry a PDUFA date of March 18, 2027.',
  ],
  ['an early approval', 'The FDA approved veltranib ahead of its PDUFA date of March 18, 2027.'],
  ['no medicine', 'The FDA set a PDUFA date of March 18, 2027.'],
  ['a medicine in another bullet', '• NDA for veltranib filed • PDUFA date of March 18, 2027'],
  [
    'either of two medicines',
    'Veltranib and quorzelimab advance, with a PDUFA date of March 18, 2027.',
  ],
  ['a condition', 'Our sNDA for Psoriasis has a PDUFA date of March 18, 2027.'],
  ['a dosage form', 'Veltrana QuickPen™ Autoinjector PDUFA date March 18, 2027'],
  ['a trial', 'Approval in gout (NV-301) PDUFA date March 18, 2027'],
  [
    'a meeting',
    'Before the PDUFA date for veltranib, the advisory committee meeting is March 1, 2027.',
  ],
  ['a user fee', 'Under PDUFA, the fee for the veltranib NDA applies through September 30, 2026.'],
  ['a section on competitors', `We face competition from larger companies.\n${ACCEPTED}`],
  ["another company's medicine", 'Aldane’s quorzelimab has a PDUFA date of March 18, 2027.'],
  ['another company nearby', `${ACCEPTED} In June, Aldane initiated another trial of it.`],
  [
    'an unnamed speaker',
    'That firm filed an NDA for quorzelimab and has announced a PDUFA date of March 18, 2027.',
  ],
  [
    "another product's exclusivity",
    'Approval awaits the end of the exclusivity for Quorzel®, with a PDUFA date of March 18, 2027.',
  ],
  ['a medicine that a long report names once', `${'Sales rose.\n'.repeat(9000)}${ACCEPTED}`],
])('takes no date from %s', (_, text) => {
  expect(readDates(text)).toEqual([]);
});

test('quotes the sentence that names the medicine too', () => {
  const quote = 'The U.S. FDA accepted our NDA for veltranib. The PDUFA date is March 18, 2027.';
  expect(readText(`Sales rose. ${quote} Costs fell.`).dates).toMatchObject([{ quote }]);
});

test('adds the synonyms that the filing defines elsewhere', () => {
  const text = 'We develop NV-204 (veltranib).\nThe PDUFA date for NV-204 is March 18, 2027.';
  expect(readText(text).dates).toMatchObject([
    { names: [{ text: 'NV-204' }, { text: 'veltranib' }] },
  ]);
});

test('does not take a brand of the same ingredient for a synonym', () => {
  expect(readText(`Oldvel® (veltranib) is a tablet.\n${ACCEPTED}`).dates).toMatchObject([
    { names: [{ text: 'veltranib' }] },
  ]);
});

test('reads across inline tags and line breaks, but not across blocks', () => {
  const html =
    '<p>NDA for quorzelimab filed</p><p>The <b>PDU</b>FA date for\nveltranib is March 18, 2027.</p>';
  expect(readText(extractFilingText(html)).dates).toMatchObject([
    { quote: 'The PDUFA date for veltranib is March 18, 2027.' },
  ]);
});

test.each([
  [
    'Norvane today announced that the FDA has issued a Complete Response Letter (CRL) for its NDA for veltranib.',
    '2026-09-01',
  ],
  [
    'On August 28, 2026, we received a complete response letter from the FDA regarding the veltranib NDA.',
    '2026-08-28',
  ],
  ['In May 2025, we received a complete response letter for veltranib.', '2025-05-31'],
])('dates the complete response in "%s"', (text, latestDate) => {
  expect(readText(text).completeResponses).toMatchObject([
    { names: [{ text: 'veltranib' }], latestDate },
  ]);
});

test.each([
  'We received a complete response letter for the veltranib NDA.',
  'As of today, we have not received a complete response letter for the veltranib NDA.',
  'Today we resubmitted the NDA for veltranib, having received a complete response letter.',
])('takes no complete response from "%s"', (text) => {
  expect(readText(text).completeResponses).toEqual([]);
});
