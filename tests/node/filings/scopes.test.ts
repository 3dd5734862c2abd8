import { FILLER, readDates, readRelease } from './read-dates';

const DATED = 'The FDA set a PDUFA date of March 18, 2027.';
const FILED = 'We filed an NDA for veltranib.';
const OTHER_REVIEW = 'We filed a BLA for quorzelimab.';
const ON_VELTRANIB = 'Doctors like veltranib.\n'.repeat(9);
const ITEMS = '–A site opened\n'.repeat(9);
const UNLINKED = 'We are hiring quickly as we near the March 18, 2027 PDUFA date.';

test.each([
  ['a sentence on a trial', `${FILED} In it, veltranib did well and quorzelimab did not. ${DATED}`],
  ['the rest of the sentence', 'The PDUFA date is March 18, 2027, and we will launch veltranib.'],
  ['a heading several lines above', `Oral veltranib\n• Trial done\n• Plant inspected\n• ${DATED}`],
  [
    'a sentence on the evidence',
    `${FILED} The NDA is based on a trial against quorzelimab. ${DATED}`,
  ],
  ['the title of a list', `Next steps for veltranib\n• ${DATED}`],
  ["a paragraph's label", `veltranib: NV-301 showed a benefit.\n${DATED}`],
  [
    'a use in place of the name',
    `${FILED} The NDA for relapsed multiple myeloma was accepted. ${DATED}`,
  ],
  ['the title of a long list', `veltranib\nKinase inhibitor\n${ITEMS}–${DATED}\n${OTHER_REVIEW}`],
  [
    'a title above a subtitle',
    `veltranib\n• It works.\nRegulatory Update\n• ${DATED}\n${OTHER_REVIEW}`,
  ],
  [
    'a title in lower case',
    `• Quorzelimab is a medicine that we have studied for many years\n\nveltranib\n\n• ${DATED}`,
  ],
  [
    'a sentence on a companion',
    `We filed an NDA for veltranib plus quorzelimab. Quorzelimab is injected. ${DATED}`,
  ],
  ['a description with unknown words', `veltranib is a blocker for myoquorin.\n• ${DATED}`],
  [
    'an abbreviation of a condition',
    `We study late-onset psychosis (LOP). ${FILED} The NDA for LOP was accepted. ${DATED}`,
  ],
  ['a dateline', `${FILED}\nRALEIGH, NC, September 1, 2026\n${DATED}`],
  ["the document's main topic", `${FILED}\n${ON_VELTRANIB}${DATED}`],
  [
    'a passing mention of the only application',
    `${FILED}\n${FILLER}We like veltranib. ${UNLINKED}`,
  ],
  ["the document's only application", `${FILED}\n${FILLER}${DATED}`],
])('finds the medicine through %s', (_, text) => {
  expect(readRelease(text)).toEqual(['veltranib 2027-03-18']);
});

test.each([
  ['two applications', `${FILED}\nWe filed a BLA for quorzelimab.\n${FILLER}${DATED}`],
  [
    'an example beside the date',
    `${FILED} Others, including quorzelimab, have a PDUFA date of March 18, 2027.`,
  ],
  [
    'a second medicine after "with"',
    'We like veltranib and did well with quorzelimab, and the PDUFA date is March 18, 2027.',
  ],
  ['a main topic and another review', `Quorzelimab is under review.\n${ON_VELTRANIB}${DATED}`],
  ['other news in the same list', `• NV-310 data are due in May\n• ${DATED}\n${FILED}`],
  ['a general title in between', `${FILED}\nNV-310\n• It works.\nUpcoming Milestones\n• ${DATED}`],
  ['an unknown title in between', `veltranib\n• It works.\nOverture\n• ${DATED}`],
  ["a described product's label", `${FILED}\nFlu vaccine: ${DATED}`],
  [
    'a described product in the same sentence',
    'Quorzel® sold well, and our nasal spray has a PDUFA date of March 18, 2027.',
  ],
  [
    'a planned application in between',
    `${FILED} We plan to submit a BLA for quorzelimab. ${DATED}`,
  ],
  [
    'a sentence that starts with a comparator',
    'Veltranib did well. Quorzelimab is the usual care. The PDUFA date is March 18, 2027.',
  ],
  [
    'an approval in the next paragraph',
    `${FILED} ${DATED}\nIn August, the FDA approved veltranib.`,
  ],
  ['a footnote below a table', `quorzelimab(1)\nveltranib\n(1) ${DATED}`],
  ['a described therapy', `${FILED} The NDA for light-assisted therapy was accepted. ${DATED}`],
  ['a described treatment', `${FILED} The NDA for our gout treatment was accepted. ${DATED}`],
  ['only a foreign application', `We filed an NDA for veltranib in Japan.\n${FILLER}${DATED}`],
  [
    'a passing mention',
    'We like veltranib. He said that the new tablets will ship after the March 18, 2027 PDUFA date.',
  ],
  [
    'an unrecognised ingredient',
    `${FILED} The NDA for aspirin has a PDUFA date of March 18, 2027.`,
  ],
  [
    'a decision before the date',
    'The FDA has approved veltranib. The PDUFA date was set for March 18, 2027.',
  ],
])('takes no date from a release with %s', (_, text) => {
  expect(readRelease(text)).toEqual([]);
});

test("an excerpt's only application does not stand for the whole document's", () => {
  expect(readDates(`${DATED}\n• The FDA accepted our NDA for veltranib.`)).toEqual([]);
});

test('a sentence that names the medicine overrules an inference', () => {
  const text = `${FILED} ${DATED}\nOur PDUFA date for quorzelimab is March 18, 2027.`;
  expect(readRelease(text)).toEqual(['quorzelimab 2027-03-18']);
});

test('a name that may head the next section does not take the date before it', () => {
  expect(readDates(`It went well. ${DATED} Veltranib is under review.`)).toEqual([]);
});

test("a medicine's title covers two reviews", () => {
  const text = `veltranib\n• ${DATED}\n• The sNDA in gout has a PDUFA date of May 3, 2027.`;
  expect(readRelease(text)).toEqual(['veltranib 2027-03-18', 'veltranib 2027-05-03']);
});

test("an application's subject overrules a title", () => {
  expect(readRelease(`NV-310\n• ${DATED}\n${FILED} ${DATED}`)).toEqual(['veltranib 2027-03-18']);
});

test('takes no date from the announcement of an early approval', () => {
  const text = `Norvane today announced that the FDA has approved veltranib.\n${FILLER}${FILED} ${DATED}`;
  expect(readDates(text)).toEqual([]);
});

test.each([
  'If approved, veltranib would be the first morvastatin product.',
  '"We are one step closer to bringing veltranib to patients."',
  'The approval of veltranib would meet a need.',
])('takes the name from the next sentence "%s"', (text) => {
  expect(readDates(`The FDA set a PDUFA date of March 18, 2027. ${text}`)).toEqual([
    'veltranib 2027-03-18',
  ]);
});

test('a title that ends the item above it heads a list without line breaks', () => {
  const text = '• Filing planned in 2027 Veltranib • Review extended; PDUFA date March 18, 2027';
  expect(readDates(text)).toEqual(['Veltranib 2027-03-18']);
});

test('a comparator that ends an item heads no list', () => {
  const text = 'Veltranib\n• Lower Dose Than IV Quorzelimab\n• PDUFA date March 18, 2027';
  expect(readDates(text)).not.toContain('Quorzelimab 2027-03-18');
});

test("a headline's companions do not hide its medicine", () => {
  const text =
    'Veltranib With or Without Quorzelimab Cut Relapses Versus Zorbafenib; FDA Set PDUFA Date of March 18, 2027';
  expect(readDates(text)).toEqual(['Veltranib 2027-03-18']);
});
