import { extractFilingText } from '@release/filings/filing-text';

import { ACCEPTED, readDates, readText } from './read-dates';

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
  [
    'an application after the date',
    'The FDA set a PDUFA date of March 18, 2027 for the supplemental New Drug Application for veltranib.',
  ],
  [
    'the next sentence',
    'The PDUFA date is March 18, 2027. If approved, veltranib will launch in May.',
  ],
  [
    'a flattened headline',
    'FDA Accepts NDA for veltranib in Gout PDUFA Date Set for March 18, 2027',
  ],
  [
    'a goal date under the Act',
    'We filed an NDA for veltranib. Under PDUFA, the FDA has set a goal date of March 18, 2027.',
  ],
  [
    'the month of May',
    'The FDA accepted the NDA for veltranib in May 2026 and set a PDUFA date of March 18, 2027.',
  ],
  ['another company in the next bullet', `• ${ACCEPTED} • Aldane announced a new supply deal.`],
  ['a subheading', 'FDA accepts the NDA for veltranib\nFDA sets a PDUFA date of March 18, 2027'],
  ['an abbreviated condition', 'Milestones: veltranib COPD PDUFA date March 18, 2027'],
  [
    'words between the application and its subject',
    'We sent an NDA to the FDA for veltranib. The PDUFA date is March 18, 2027.',
  ],
  [
    "a supplement's purpose",
    'The FDA accepted an sNDA to update the dosing of veltranib. The PDUFA date is March 18, 2027.',
  ],
  [
    'a sentence between that repeats the medicine',
    'We filed an NDA for veltranib. It rests on two trials of veltranib. The PDUFA date is March 18, 2027.',
  ],
  ['a heading', 'Oral veltranib in gout\n• NDA accepted with a PDUFA date of March 18, 2027'],
  ['a bullet that starts with the name', '• veltranib nasal spray PDUFA date March 18, 2027'],
  [
    'a combination with other therapies',
    'The NDA for veltranib with other gout therapies has a PDUFA date of March 18, 2027.',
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
  ['an expected date', 'We filed an NDA for veltranib and expect a PDUFA date of March 18, 2027.'],
  [
    'a conditional date',
    'If accepted, our NDA for veltranib will carry a PDUFA date of March 18, 2027.',
  ],
  ['an early approval', 'The FDA approved veltranib ahead of its PDUFA date of March 18, 2027.'],
  ['no medicine', 'The FDA set a PDUFA date of March 18, 2027.'],
  ['a medicine in another bullet', '• Began a trial of veltranib • PDUFA date of March 18, 2027'],
  ['a planned application above', '• NDA for veltranib planned • PDUFA date of March 18, 2027'],
  [
    'a bullet on something else',
    '• Veltranib in gout • The weekly patch was accepted with a PDUFA date of March 18, 2027',
  ],
  ["another cell's label", 'Veltranib: under FDA review in gout QZ: PDUFA March 18, 2027'],
  [
    'an application that is only described',
    'We filed an NDA for veltranib. The NDA for our patch has a PDUFA date of March 18, 2027.',
  ],
  [
    'an application that is only abbreviated',
    'We filed an NDA for veltranib. The QZL NDA has a PDUFA date of March 18, 2027.',
  ],
  [
    'a sentence between that names another medicine',
    'We filed an NDA for veltranib. We also filed one on quorzelimab. The PDUFA date is March 18, 2027.',
  ],
  [
    'the end of a name that an excerpt has cut',
    ' quortemcel) for Gout PDUFA target action date is March 18, 2027.',
  ],
  [
    'an approval in the previous sentence',
    'The FDA approved the NDA for veltranib. That approval arrived ahead of the PDUFA date of March 18, 2027.',
  ],
  [
    'a date that the next sentence brings forward',
    `${ACCEPTED} The FDA then set an updated PDUFA date of January 18, 2027.`,
  ],
  ['an extension without a date', `${ACCEPTED} In August, the FDA extended the review.`],
  [
    'an expected extension',
    'We expect the assigned PDUFA date of March 18, 2027 for our NDA for veltranib to be extended.',
  ],
  [
    "a lawsuit's account",
    'The complaint says that we promised a decision on our NDA for veltranib by the March 18, 2027 PDUFA date.',
  ],
  [
    'either of two medicines',
    'Veltranib and quorzelimab advance, with a PDUFA date of March 18, 2027.',
  ],
  ['a condition', 'Our sNDA for Psoriasis has a PDUFA date of March 18, 2027.'],
  ['a dosage form', 'QuickPen™ Autoinjector PDUFA date March 18, 2027'],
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
  ['a company after an adverb', `Recently, Aldane announced a delay. ${ACCEPTED}`],
  [
    'a defendant',
    'We filed suit against Aldane, whose NDA for quorzelimab has a PDUFA date of March 18, 2027.',
  ],
  [
    '"the company" among competitors',
    'Aldane competes with us. The company’s NDA for quorzelimab has a PDUFA date of March 18, 2027.',
  ],
  [
    "a loan's extension",
    'Given the PDUFA date for veltranib, the lender extended the interest-only period to March 18, 2027.',
  ],
  ['a word with the ending of an ingredient', 'The Registrant has a PDUFA date of March 18, 2027.'],
  [
    'a compound with such an ending',
    'The proof-of-concept led to an NDA, with a PDUFA date of March 18, 2027.',
  ],
  ["a vaccine's disease", 'The BLA for the Marlburg vaccine has a PDUFA date of March 18, 2027.'],
  [
    'a slide whose bullets are question marks',
    'Veltranib?Would be the first therapy for gout (PDUFA date: March 18, 2027)?Trial done.',
  ],
  [
    'an unrecognised name after a known one',
    'We filed an NDA for veltranib. Quorzel was filed first, with a PDUFA date of March 18, 2027.',
  ],
  [
    'a review that then ended',
    `${ACCEPTED} In August 2026, we received a complete response letter for veltranib.`,
  ],
  [
    'a review that ended in the next sentence',
    `${ACCEPTED} In August 2026, the FDA issued a complete response letter.`,
  ],
  ['a review that FDA then approved', `${ACCEPTED} In August, the FDA approved the NDA.`],
  [
    "a device's trademark",
    'It is given using the Lumiqor® lamp, with a PDUFA date of March 18, 2027.',
  ],
  ['a medicine that patients move to', 'A starter dose onto Veltrana® PDUFA date March 18, 2027'],
  ["another company's date", 'Aldane’s PDUFA date for quorzelimab is March 18, 2027.'],
  [
    'a company after a month',
    'In July Aldane announced a PDUFA date of March 18, 2027 for quorzelimab.',
  ],
  [
    'a comparator that an excerpt has cut',
    'ared with quorzelimab in gout. The PDUFA date is March 18, 2027.',
  ],
  ['a survey of medicines', `${ACCEPTED} Quorzelimab is in Phase 3.`],
  [
    'a partnership of two other companies',
    `${ACCEPTED} With its partner, Aldane announced a launch.`,
  ],
  [
    'two companies in the possessive',
    'The BLA for Quorzai Labs and Bexar’s antibody has a PDUFA date of March 18, 2027.',
  ],
])('takes no date from %s', (_, text) => {
  expect(readDates(text)).toEqual([]);
});

test('takes only the new date of a review that a later paragraph extends', () => {
  const text = `${ACCEPTED}\nSales rose.\nThe FDA extended the PDUFA date to June 18, 2027.`;
  expect(readDates(text)).toEqual(['veltranib 2027-06-18']);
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

test('recognises a brand that only an earlier sentence marks', () => {
  const text =
    'We sell Veltrana® (veltranib).\nVeltrana is with the FDA for gout, with a PDUFA date of March 18, 2027.';
  expect(readDates(text)).toEqual(['Veltrana 2027-03-18']);
});

test('recognises an abbreviation that the filing defines as a medicine', () => {
  const text =
    'The BLA for V-TEC has a PDUFA date of March 18, 2027.\nV-TEC is an investigational gel.';
  expect(readDates(text)).toEqual(['V-TEC 2027-03-18']);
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

test('quotes the two sentences that state the date, and marks those between as omitted', () => {
  const text =
    'We filed an NDA for veltranib. It rests on two trials. The PDUFA date is March 18, 2027.';
  expect(readText(text).dates).toMatchObject([
    { quote: 'We filed an NDA for veltranib. … The PDUFA date is March 18, 2027.' },
  ]);
});

test.each([
  ['veltrafusp alfa', 'veltrafusp alfa'],
  ['Veltragene Quorparvovec', 'Veltragene Quorparvovec'],
  ['VELTRANA XR®', 'VELTRANA XR'],
  ['NV2 in combination with quorzelimab', 'NV2'],
  ['NVX 47 (veltraprost quorenod)', 'veltraprost quorenod'],
  ['veltrapedoic acid', 'veltrapedoic acid'],
  ['VELTRANATM', 'VELTRANA'],
  ['VLT for the treatment of gout', 'VLT'],
  ['N204, our investigational vaccine,', 'N204'],
])('reads the name in "the BLA for %s" as %s', (subject, expectedName) => {
  expect(readDates(`The BLA for ${subject} has a PDUFA date of March 18, 2027.`)).toEqual([
    `${expectedName} 2027-03-18`,
  ]);
});

test("a study's extension is not a review's", () => {
  const text =
    'With the open-label extension done, the PDUFA date for veltranib is March 18, 2027.';
  expect(readText(text).dates).toMatchObject([{ news: null }]);
});

test("another company's extension is not kept as an unnamed one", () => {
  const text = 'Aldane announced a delay. The FDA extended the PDUFA date to March 18, 2027.';
  expect(readText(text).unnamedExtensions).toEqual([]);
});
