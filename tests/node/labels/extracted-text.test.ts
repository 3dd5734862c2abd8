import { restoreExponents } from '@dev/captures/labels/exponents';
import { convertExtractedText } from '@dev/captures/labels/extracted-text';
import { convertProduct } from '@dev/captures/labels/smpc-text';
import { readEarlierLayouts } from '@dev/captures/labels/table-evidence';
import { readTextDosing } from '@dev/captures/labels/text-dosing';
import { unwrapLines } from '@release/labels/documents/pdf/paragraphs';

const ROWS = ' Weight          Dose\n Under 30 kg     20 mg';
const SENTENCE = 'Treatment should be resumed at the next lower dose once the rash has cleared.';

test.each([
  ['3 × 106 cells', '3 × 10⁶ cells'],
  ['2 x 1013 vg/kg', '2 x 10¹³ vg/kg'],
  ['75 mg/m2', '75 mg/m²'],
  ['surface area (m2)', 'surface area (m²)'],
  ['2 x 105 mg', '2 x 105 mg'],
  ['2 x 100 units', '2 x 100 units'],
  ['108 hours', '108 hours'],
])('reads "%s" as "%s"', (text, expected) => {
  expect(restoreExponents(text)).toBe(expected);
});

test.each([
  [
    'a page break',
    'for adults with\n\n          2\n\fchronic gout.',
    'for adults with chronic gout.',
  ],
  [
    'a joined heading',
    'Missed dose If a dose is missed, skip it.',
    'Missed dose\nIf a dose is missed, skip it.',
  ],
  ['joined bullets', 'For: •    gout, or •    asthma', 'For:\n• gout, or\n• asthma'],
  [
    'a split compound',
    'life- threatening low- or high-grade',
    'life-threatening low- or high-grade',
  ],
  [
    'a joined standard heading',
    'Renal impairment Velmora is not advised.',
    'Renal impairment\nVelmora is not advised.',
  ],
])('repairs %s', (_, text, expected) => {
  expect(unwrapLines(convertExtractedText(text))).toBe(expected);
});

test.each(['the CD19- cells are discarded', 'Restricted to hospital use.', 'Elderly Patients'])(
  'leaves "%s" as it is',
  (text) => {
    expect(unwrapLines(convertExtractedText(text))).toBe(text);
  },
);

test.each([
  'Internal',
  'Norvale AG - Restricted',
  '© NORVALE (2026) CONFIDENTIAL',
  'eDoc-000000042 - Version 3. 0',
])('removes the page stamp "%s"', (stamp) => {
  expect(unwrapLines(convertExtractedText(`for adults with\n\n${stamp}\n\ngout.`))).toBe(
    'for adults with gout.',
  );
});

test('ends a table at a full sentence', () => {
  expect(readTextDosing(convertExtractedText(`${ROWS}\n\n${SENTENCE}`))).toEqual([
    { kind: 'omittedTable', caption: null },
    { kind: 'text', text: SENTENCE },
  ]);
});

test.each([
  ['a dose', 'The usual first dose for kidney stones is 15 mg each morning.'],
  ['missed-dose advice', 'If a tablet is missed at night, the patient should wait until morning.'],
])('keeps %s between two tables', (_, text) => {
  expect(readTextDosing(convertExtractedText(`${ROWS}\n\n${text}\n\n${ROWS}`))).toEqual([
    { kind: 'omittedTable', caption: null },
    { kind: 'text', text },
    { kind: 'omittedTable', caption: null },
  ]);
});

test('keeps an order after a table that the earlier text shows across the page', () => {
  const text =
    'Monitor the urate level two weeks after the first tablet and then every three months.';
  const lines = convertExtractedText(`${ROWS}\n\n${text}`, readEarlierLayouts(text));
  expect(readTextDosing(lines)).toContainEqual({ kind: 'text', text });
});

test('omits a sentence that the earlier text shows inside a cell', () => {
  const earlierLayouts = readEarlierLayouts(`${ROWS}\n\n${' '.repeat(20)}${SENTENCE}`);
  expect(readTextDosing(convertExtractedText(`${ROWS}\n\n${SENTENCE}`, earlierLayouts))).toEqual([
    { kind: 'omittedTable', caption: null },
  ]);
});

test('omits header cells that were joined into one line', () => {
  const earlierLayouts = readEarlierLayouts(`${' '.repeat(40)}Number of tablets each day`);
  const text = `Weight at the first visit Number of tablets each day\n\n${ROWS}`;
  expect(readTextDosing(convertExtractedText(text, earlierLayouts))).toEqual([
    { kind: 'omittedTable', caption: null },
  ]);
});

describe('a damaged section', () => {
  function readSections(sections: object) {
    const product = {
      name: 'Velmora',
      url: 'https://example.org/velmora.pdf',
      '4.1': 'Treatment of gout.',
      '4.2': 'The dose is 40 mg.',
      '5.1 (first 1500 characters)': null,
    };
    return convertProduct({ ...product, ...sections }, []).presentations[0];
  }

  test('rejects indications that run on past a heading split by watermark letters', () => {
    const text = 'Treatment of gout.\n\n4.2 lo Posology and method of administration\n\nTake one.';
    expect(() => readSections({ '4.1': text })).toThrow('runs on into section 4.2');
  });

  test('rejects indications in a font without a Unicode mapping', () => {
    expect(() => readSections({ '4.1': 'Treatment RI\u0003JRXW' })).toThrow('Unicode mapping');
  });

  test.each([
    ['is in a font without a Unicode mapping', 'The dose is 2 PJ\u0012NJ daily.'],
    ['stops in mid-sentence', 'The dose for adults is'],
  ])('leaves out dosing that %s', (_, text) => {
    expect(readSections({ '4.2': text }).dosing).toEqual([]);
  });
});
