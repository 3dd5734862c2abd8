import { FILLER, readDates, readRelease } from './read-dates';

const DATED = 'The FDA set a PDUFA date of March 18, 2027.';
const FILED = 'We filed an NDA for veltranib.';

test.each([
  ['a sentence on a trial', `${FILED} In it, veltranib did well and quorzelimab did not. ${DATED}`],
  ['the rest of the sentence', 'The PDUFA date is March 18, 2027, and we will launch veltranib.'],
  ['a heading several lines above', `Oral veltranib\n• Trial done\n• Plant inspected\n• ${DATED}`],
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
