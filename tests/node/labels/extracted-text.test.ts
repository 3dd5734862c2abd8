import { restoreExponents } from '@dev/captures/labels/exponents';
import { convertExtractedText } from '@dev/captures/labels/extracted-text';
import { readEarlierLayouts } from '@dev/captures/labels/table-evidence';
import { readDosing } from '@release/sources/labels/eu/dosing';
import { unwrapLines } from '@release/sources/labels/eu/paragraphs';

const ROWS = ' Weight          Dose\n Under 30 kg     20 mg';
const SENTENCE = 'Treatment should be resumed at the next lower dose once the rash has cleared.';

test.each([
  ['3 × 106 cells', '3 × 10⁶ cells'],
  ['2 x 1013 vg/kg', '2 x 10¹³ vg/kg'],
  ['75 mg/m2', '75 mg/m²'],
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
])('repairs %s', (_, text, expected) => {
  expect(unwrapLines(convertExtractedText(text))).toBe(expected);
});

test('ends a table at a full sentence', () => {
  expect(readDosing(convertExtractedText(`${ROWS}\n\n${SENTENCE}`))).toEqual([
    { kind: 'omittedTable', caption: null },
    { kind: 'text', text: SENTENCE },
  ]);
});

test('omits a sentence that the earlier text shows inside a cell', () => {
  const earlierLayouts = readEarlierLayouts(`${ROWS}\n\n${' '.repeat(20)}${SENTENCE}`);
  expect(readDosing(convertExtractedText(`${ROWS}\n\n${SENTENCE}`, earlierLayouts))).toEqual([
    { kind: 'omittedTable', caption: null },
  ]);
});
