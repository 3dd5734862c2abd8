import * as fc from 'fast-check';

import { readPassages } from '@release/labels/indications/read-passages';

import { readBadgeLabels, readPassageTexts } from '../../support/glance-readers';

// "|" marks each expected cut.
test.each([
  ['paragraphs', 'Treatment of gout.\n\n|Treatment of asthma.'],
  ['statements', 'Zorvex is indicated for gout. |It is also indicated for asthma.'],
  ['headings', 'Gout\n\nZorvex is indicated for gout.\n\n|Asthma\nZorvex is indicated for asthma.'],
  ['bullets', 'Zorvex is indicated for:\n- gout\n|- asthma'],
  ['bullets on one line', 'ZORVEX is indicated for: • gout |• asthma'],
  ['numbered items', 'Zorvex is indicated for:\n1. gout\n|2. asthma'],
  ['section references', 'ZORVEX is indicated for: gout ( 1.1 ) |asthma. ( 1.2 ) |acne. ( 1.3 )'],
  [
    'numbered headings',
    '1 INDICATIONS AND USAGE 1.1 Gout ZORVEX is indicated for gout. |1.2 Acne ZORVEX is indicated for acne.',
  ],
  ['a lost bullet', 'ZORVEX is indicated for: Treatment of gout |Prevention of asthma'],
  ['a paragraph of guidance', 'Treatment of gout.\n\n|Official guidance should be followed.'],
  [
    'the lines of an unwrapped text',
    `Zorvex is indicated for ${'very '.repeat(25)}mild:\n• gout\n|Guidance should be followed.`,
  ],
  [
    'a lost bullet after a line break',
    'ZORVEX is indicated for:\nGout in adults |Treatment of asthma',
  ],
  ['a full stop that lost its space', 'Treatment of gout.|Treatment of asthma.'],
  ['bullets that lost their line break', 'Zorvex is indicated for:- gout;|- asthma'],
  [
    'a cross-reference',
    'ZORVEX is indicated for: Gout [see Studies (14.1)] |Acne [see Studies (14.2)]',
  ],
  [
    'a bullet after an inline list',
    'Zorvex is indicated for:\n• gout with these variants: A12B, C34D.\n|• asthma',
  ],
  [
    'a bullet after an unfinished supplement',
    'Zorvex is indicated for:\n• gout. It can be given alone\n|• asthma',
  ],
  ['no line wrap', 'Zorvex is indicated for active\nCrohn’s disease in\n\nadults.'],
  [
    'no abbreviated word',
    'Zorvex is indicated for infections, e.g. Lyme disease or E. coli sepsis.',
  ],
  [
    'no criterion',
    'Zorvex is indicated for tumours that: • are metastatic, and • have a RET fusion.',
  ],
])('cuts at %s', (_, markedText) => {
  expect(readPassageTexts(markedText.replaceAll('|', ''))).toEqual(
    markedText.split('|').map((part) => part.trim()),
  );
});

describe('inheritance', () => {
  test('an item takes the badges of its stem', () => {
    expect(readBadgeLabels('Zorvex is indicated in adults for:\n• gout\n• asthma')).toEqual([
      ['Gout', 'Adults'],
      ['Asthma', 'Adults'],
    ]);
  });

  test('an inner stem reaches only its own items', () => {
    expect(
      readBadgeLabels('Zorvex is indicated for:\n• gout in:\n- men\n- women\n• asthma'),
    ).toEqual([['Gout', 'Men'], ['Gout', 'Women'], ['Asthma']]);
  });

  test('a second list takes nothing from the first', () => {
    const text =
      'Zorvex can be used in adults for: Gout. Zorvex can be used in children for: Asthma.';
    expect(readBadgeLabels(text)[1]).toEqual(['Asthma', 'Children']);
  });

  test('an item after a list of guidance returns to the outer stem', () => {
    const text =
      'ZORVEX is indicated in adults for: gout. Patients should have: fever. ( 1.1 ) asthma. ( 1.2 )';
    expect(readBadgeLabels(text)).toEqual([
      ['Gout', 'Adults'],
      ['Asthma', 'Adults'],
    ]);
  });

  test('a heading supplies the condition that a passage leaves unsaid', () => {
    expect(readBadgeLabels('Gout\n\nZorvex is indicated in men.')).toEqual([['Gout', 'Men']]);
  });

  test('a heading adds no condition to a passage that names one', () => {
    expect(readBadgeLabels('Gout and asthma\n\nZorvex is indicated for gout.')).toEqual([['Gout']]);
  });

  test('a regimen on a line of its own replaces the regimen above it', () => {
    const text =
      'Zorvex is indicated for gout:\nas monotherapy\n- in men\n\nas add-on therapy with\n- colchicine';
    expect(readBadgeLabels(text)).toEqual([
      ['Gout', 'Men', 'Monotherapy'],
      ['Gout', 'Add-on'],
    ]);
  });

  test('an item takes no biomarker from a heading that runs into its stem', () => {
    const text =
      'RET-mutant and ALK-positive tumours Zorvex is indicated for:\n• ALK-positive glioma';
    expect(readBadgeLabels(text)).toEqual([['Glioma', 'ALK-positive']]);
  });

  test('a sentence that only widens an indication takes nothing from a distant heading', () => {
    const text =
      'Gout\n\nZorvex is indicated for gout.\n\nAcne Zorvex is indicated for acne.\n\nIt can be given as monotherapy.';
    expect(readBadgeLabels(text).at(-1)).toEqual([]);
  });

  test('a sentence that widens its own heading takes the condition from it', () => {
    expect(readBadgeLabels('Gout\n\nZorvex is intended for men.')).toEqual([['Gout', 'Men']]);
  });

  test('criteria add their badges to the one indication', () => {
    const text = 'ZORVEX is indicated for solid tumors that: have a RET fusion, are metastatic.';
    expect(readBadgeLabels(text)).toEqual([['Solid tumours', 'RET fusion', 'Metastatic']]);
  });
});

describe('the multi-indication notice', () => {
  test.each([
    'indicated for the treatment of colorectal cancer and prevention of its recurrence',
    'Treatment of gout; prevention of asthma.',
    'ZORVEX is indicated for melanoma: in combination with A in untreated patients as monotherapy in relapsed patients.',
    'Treatment of gout with colchicine for patients with tophi, or as monotherapy in children.',
    'Zorvex is indicated for gout in men and is also indicated for asthma.',
  ])('replaces the badges of %j', (text) => {
    expect(readPassages(text)).toMatchObject([{ multiIndication: true, badges: [] }]);
  });

  test.each([
    'Treatment and prevention of gout.',
    'Treatment of pain; including migraine.',
    'Treatment of gout in adults and in paediatric patients with tophi.',
    'Zorvex is indicated for the treatment of gout and not for the prevention of flares.',
    'Treatment of gout, alone or with other medicines for the treatment of gout.',
    'Treatment of gout and tophi\n\nZorvex is indicated for the treatment of gout.',
  ])('is not shown for %j', (text) => {
    expect(readPassages(text)).toMatchObject([{ multiIndication: false }]);
  });
});

test.each([
  ['Zorvex is indicated for gout, and for the reduction of acne.', ['Gout', 'Acne']],
  ['Zorvex is indicated in: severe gout; relapsed melanoma.', ['Gout', 'Melanoma']],
  ['Zorvex is indicated for untreated melanoma and for patients who have relapsed.', ['Melanoma']],
  [
    'Zorvex is indicated for relapsed melanoma, or in first-line treatment of frail adults.',
    ['Melanoma'],
  ],
  [
    'Zorvex is indicated for gout in new patients who are frail and in patients with relapses.',
    ['Gout'],
  ],
  ['Zorvex is indicated in mild gout, and as adjunctive therapy in severe gout.', ['Gout']],
  ['Zorvex is indicated in patients at risk of gout; patients with acne.', []],
  ['For relief of gout and for topical treatment of acne.', ['Gout', 'Acne']],
  ['ZORVEX is indicated for: Gout as monotherapy Severe pain with acne', ['Gout']],
  [
    'ZORVEX is indicated for: Chronic gout Severe asthma Plaque psoriasis.',
    ['Gout', 'Asthma', 'Plaque psoriasis'],
  ],
  [
    'Zorvex is indicated in adults with gout, and in paediatric patients with acne.',
    ['Gout', 'Acne'],
  ],
  ['Zorvex is indicated for mild gout in men, or severe acne in women.', ['Gout', 'Acne']],
])('only the conditions are shown for %j', (text, labels) => {
  expect(readBadgeLabels(text)).toEqual([labels]);
});

test('blank text has no passage', () => {
  expect(readPassages(' \n')).toEqual([]);
});

test('the passages of any text add up to it', () => {
  const piece = fc.constantFrom(
    ...['Zorvex is indicated for', 'gout', 'Asthma', 'no', 'Limitations of Use', '( 1.1 )', '1.2'],
    ...['.', ':', ';', '(', ')', '•', '-', ' ', ' ', '\n', '\r\n\r\n', '😀'],
  );
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 40, size: 'max' }), (text) => {
      expect(removeWhitespace(readPassageTexts(text).join(''))).toBe(removeWhitespace(text));
    }),
    { seed: 41, numRuns: 2000 },
  );
});

test('a sentence after a section number is no heading, and supplies no age', () => {
  const text = '1.3 Benefit was shown in adults. ( ) 14.1 As tablets for the: Treatment of gout.';
  expect(readBadgeLabels(text).flat()).not.toContain('Adults');
});
