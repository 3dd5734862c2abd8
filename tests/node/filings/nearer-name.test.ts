import { readDates } from './read-dates';

const DATED = 'The FDA set a PDUFA date of March 18, 2027';
const NEXT_SECTION = 'NV-310 – We hold an option.';

test.each([
  `If approved, Veltrempic would be sold in the U.S. ${NEXT_SECTION}`,
  'If approved, VLT would reach patients in the U.S. NV-310 We hold an option.',
  'If approved, we will ship Veltrana across the U.S. NV-310 We hold an option.',
  'If approved, Duo would complement veltranib.',
  'If approved, it would join Quorzel® in our range.',
  'If approved, the implant would be sold beside Quorzel®.',
  'Duo is a weekly patch. The launch of Quorzel® taught us much.',
  'The extension will not affect quorzelimab.',
  'Revenue reflects the ongoing launch of Quorzel®.',
])('borrows no later name from "%s"', (text) => {
  expect(readDates(`${DATED}. ${text}`)).toEqual([]);
});

test("a heading that follows the date's own object does not take the date", () => {
  expect(readDates(`${DATED} for Veltricity in the U.S. NV-310 We hold an option.`)).toEqual([]);
});

test("an application's subject does not take the date of a nearer subject", () => {
  const text =
    'We filed an NDA for veltranib, and Quorzelsus was given a PDUFA date of March 18, 2027.';
  expect(readDates(text)).toEqual([]);
});

test('a footnote after "U.S." ends the sentence that names the medicine', () => {
  const text = `${DATED}. If approved, VELTRESS would be the first such tablet in the U.S. 2 ${NEXT_SECTION}`;
  expect(readDates(text)).toEqual(['VELTRESS 2027-03-18']);
});

test.each([
  'If veltranib is approved, we will hire.',
  'The extension is unrelated to the safety of veltranib.',
  'An inspection of the plant that makes veltranib has ended.',
  'We think that veltranib would be the only such tablet.',
  'We will ship veltranib soon following its approval.',
])('borrows the later name from "%s"', (text) => {
  expect(readDates(`${DATED}. ${text}`)).toEqual(['veltranib 2027-03-18']);
});

test.each(['will run our launch', 'will distribute it', 'will pay us a fee'])(
  'a name that "%s" is a company',
  (predicate) => {
    expect(readDates(`ALDANOVA ${predicate} after the PDUFA date of March 18, 2027.`)).toEqual([]);
  },
);

test.each(['succeeds', 'replaces', 'is the successor to'])(
  'a medicine that another "%s" does not take the date',
  (verb) => {
    const text = `Veltrana ${verb} Quorzel®, our first product candidate. ${DATED}.`;
    expect(readDates(text)).not.toContain('Quorzel 2027-03-18');
  },
);
