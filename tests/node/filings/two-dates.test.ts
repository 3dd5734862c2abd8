import { readDates } from './read-dates';

const TWO_DATES = 'PDUFA dates of March 18, 2027 for veltranib and May 3, 2027 for';

test('two dates share one term', () => {
  expect(readDates(`The FDA set ${TWO_DATES} quorzelimab.`)).toEqual([
    'veltranib 2027-03-18',
    'quorzelimab 2027-05-03',
  ]);
});

test.each(['the quorzelimab meeting', 'the weekly patch'])(
  'a second date for %s is not taken',
  (object) => {
    expect(readDates(`The FDA set ${TWO_DATES} ${object}.`)).toEqual(['veltranib 2027-03-18']);
  },
);

test('two dates share the status of their term', () => {
  expect(readDates(`We expect ${TWO_DATES} quorzelimab.`)).toEqual([]);
});

const TWO_USES =
  'The FDA accepted the NDAs for veltranib and set PDUFA dates of March 18, 2027 for gout and May 3, 2027';

test.each(['asthma', 'XLT'])('gives a second date for the use "%s" to the same medicine', (use) => {
  expect(readDates(`${TWO_USES} for ${use}.`)).toEqual([
    'veltranib 2027-03-18',
    'veltranib 2027-05-03',
  ]);
});

test.each(['Duo', 'our patch', 'the oral patch'])(
  'takes no second date for the product "%s"',
  (product) => {
    expect(readDates(`${TWO_USES} for ${product}.`)).not.toContain('veltranib 2027-05-03');
  },
);

test.each([
  'The FDA accepted our NDAs for veltranib. The PDUFA dates are March 18, 2027 for the oral formulation and May 3, 2027 for the intravenous formulation.',
  'The FDA gave veltranib PDUFA dates of March 18, 2027 for QRD and May 3, 2027 for XLT.',
  'We filed an NDA for veltranib. The early gout indication has a PDUFA date of March 18, 2027, and the severe asthma indication has a goal date of May 3, 2027.',
])('gives both dates to the only medicine of "%s"', (text) => {
  expect(readDates(text)).toEqual(['veltranib 2027-03-18', 'veltranib 2027-05-03']);
});

test.each([
  'The PDUFA dates for veltranib and quorzelimab are March 18, 2027 and May 3, 2027, respectively.',
  'The FDA set PDUFA dates of March 18, 2027 and May 3, 2027 for veltranib and quorzelimab, respectively.',
  'The NDA for veltranib and the BLA for quorzelimab have PDUFA dates of March 18, 2027 and May 3, 2027, respectively.',
  'The PDUFA date for veltranib is March 18, 2027 and the date for quorzelimab is May 3, 2027.',
])('gives each medicine its date in "%s"', (text) => {
  expect(readDates(text)).toEqual(['veltranib 2027-03-18', 'quorzelimab 2027-05-03']);
});

test.each([
  'The PDUFA dates for veltranib and our patch',
  'The PDUFA dates for veltranib and quorzelimab in gout and asthma',
  'The panel and PDUFA dates for veltranib',
  'The original PDUFA dates for veltranib and quorzelimab',
])('takes neither respective date after "%s"', (subject) => {
  expect(readDates(`${subject} are March 18, 2027 and May 3, 2027, respectively.`)).toEqual([]);
});

test('a date that is paired with a vague time is not taken', () => {
  const text =
    'The panel and PDUFA dates for veltranib are March 18, 2027 and in May, respectively.';
  expect(readDates(text)).toEqual([]);
});

test('two abbreviations are no uses of a medicine that is only mentioned', () => {
  const dates = 'PDUFA dates of March 18, 2027 for QRD and May 3, 2027 for XLT';
  expect(readDates(`We sell veltranib, and the FDA set ${dates}.`)).toEqual([]);
});

test('an updated date supersedes an earlier one in its sentence', () => {
  const text =
    'The NDA for veltranib received a PDUFA date of May 3, 2027 for gout, and later an updated PDUFA date of March 18, 2027.';
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test.each([
  "veltranib's PDUFA date in gout is March 18, 2027, and its date in asthma is May 3, 2027.",
  'The FDA accepted the NDA for veltranib, with priority review in gout and a PDUFA date of March 18, 2027, and standard review in XLT with an action date of May 3, 2027.',
])('gives the dates of two uses to the medicine of "%s"', (text) => {
  expect(readDates(`Sales rose. Next: ${text}`)).toEqual([
    'veltranib 2027-03-18',
    'veltranib 2027-05-03',
  ]);
});

test.each([
  ', and its date in the United Kingdom is May 3, 2027.',
  ' in the U.S. and a target action date of May 3, 2027 in Canada.',
  ' in gout, and in asthma Duo has a PDUFA date of May 3, 2027.',
])('takes no second date from "%s"', (ending) => {
  const text = `The NDA for veltranib has a PDUFA date of March 18, 2027${ending}`;
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});
