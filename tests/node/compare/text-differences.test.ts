import { compareLines, compareTexts } from '@/models/compare/text-differences';

function listDifferences(texts: (string | null)[], compare = compareTexts) {
  return compare(texts).differences.map((spans, index) =>
    spans.map(({ start, end }) => texts[index]!.slice(start, end)),
  );
}

test.each([
  ['case', 'ZEROLYN is indicated in adults', 'Zerolyn is indicated in adults'],
  ['spacing', 'Give 10mg\nonce  daily', 'Give 10 mg once daily'],
  [
    'regional spelling',
    'paediatric tumour with oedema after immunisation',
    'pediatric tumor with edema after immunization',
  ],
  ['doubled consonants', 'as labelled in the programme', 'as labeled in the program'],
  ['numerals', 'after three or twenty-four doses', 'after 3 or 24 doses'],
  ['heading numbers', '1.1 Asthma\nFor adults', 'Asthma\nFor adults'],
  [
    'references',
    'For adults (see sections 4.4 and 5.1).',
    'For adults [see Clinical Studies (14.1)]. (1.1)',
  ],
  ['thousands separators', 'up to 1 200 mg a day', 'up to 1,200 mg a day'],
])('a difference of %s is not highlighted', (_description, first, second) => {
  expect(compareTexts([first, second])).toEqual({ verdict: 'same', differences: [[], []] });
});

test.each([
  [
    'dose',
    'The dose is 200 mg every 3 weeks',
    'The dose is 400 mg every 3 weeks',
    [['200'], ['400']],
  ],
  [
    'decimal point',
    'The dose is 2.5 mg once daily',
    'The dose is 25 mg once daily',
    [['2.5'], ['25']],
  ],
  ['dose at the start of a line', '1.5 IU for each kg', '2.5 IU for each kg', [['1.5'], ['2.5']]],
  ['unit', 'aged at least 6 years', 'aged at least 6 months', [['6 years'], ['6 months']]],
  [
    'sign',
    'for patients aged ≥ 12 years only',
    'for patients aged < 12 years only',
    [['≥'], ['<']],
  ],
  [
    'negation',
    'It is not indicated in children',
    'It is indicated in children',
    [['not'], ['is indicated']],
  ],
])('a different %s is highlighted', (_description, first, second, expectedDifferences) => {
  expect(listDifferences([first, second])).toEqual(expectedDifferences);
});

test('doses swapped between two populations are highlighted', () => {
  const describeDoses = (adultDose: number, childDose: number) =>
    `In adults the recommended starting dose is ${adultDose} mg once daily. In children the recommended starting dose is ${childDose} mg once daily.`;
  const [firstDifferences] = listDifferences([describeDoses(20, 10), describeDoses(10, 20)]);
  expect(firstDifferences!.join(' ')).toMatch(/20.*10/);
});

test('a paragraph that only moved is not highlighted', () => {
  const [first, second] = [
    'Zerolyn treats asthma in adults.',
    'Zerolyn prevents migraine in children.',
  ];
  expect(listDifferences([`${first}\n${second}`, `${second}\n${first}`])).toEqual([[], []]);
});

test('a column without text makes no difference in the others', () => {
  expect(listDifferences(['Treatment of asthma', null])).toEqual([[], []]);
});

test('names are compared whole and in any order', () => {
  expect(listDifferences(['KRAS G12C\nEGFR', 'EGFR\nKRAS G12D'], compareLines)).toEqual([
    ['KRAS G12C'],
    ['KRAS G12D'],
  ]);
});

test('a list item that another text has within a sentence is not highlighted', () => {
  expect(
    listDifferences(['• severe plaque psoriasis', 'For severe plaque psoriasis only']),
  ).toEqual([[], ['For', 'only']]);
});

test('brand names are not highlighted', () => {
  const texts = ['Olbrexa is indicated in adults.', 'IBTRAVA XR is indicated in adults.'];
  expect(compareTexts(texts, ['Olbrexa', 'Ibtrava', 'Ibtrava XR']).verdict).toBe('same');
});

test('a highlight does not run across a brand name', () => {
  expect(
    listDifferences(['Never give Olbrexa twice', 'Swallow whole'], (texts) =>
      compareTexts(texts, ['Olbrexa']),
    )[0],
  ).toEqual(['Never give', 'twice']);
});

test.each([
  [['Give 10 mg', null]],
  [['Give 10 mg', '']],
  [['Give 10 mg\n[Table: open the label]', 'Give 10 mg']],
])('the verdict on the texts %j is unknown', (texts) => {
  expect(compareTexts(texts).verdict).toBe('unknown');
});

test.each([
  [['EGFR', 'EGFR'], 'same'],
  [['EGFR', 'ALK'], 'differs'],
  [['EGFR', 'ALK', ''], 'differs'],
  [['EGFR', 'EGFR', ''], 'unknown'],
  [['EGFR', 'EGFR\nALK'], 'unknown'],
  [['EGFR', null], 'unknown'],
  [['', ''], 'unknown'],
])('the verdict on the names %j is %s', (texts, expectedVerdict) => {
  expect(compareLines(texts).verdict).toBe(expectedVerdict);
});

test('a label in which no name was found highlights none in the others', () => {
  expect(listDifferences(['KRAS G12C', ''], compareLines)).toEqual([[], []]);
});
