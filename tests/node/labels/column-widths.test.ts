import { computeCellWidths, computeColumnWidths } from '@/ui/label/column-widths';

const SPACE = { availableWidth: 300, characterWidth: 10, cellInset: 0 };

function buildRow(...texts: string[]) {
  return texts.map((text) => ({ text, columnSpan: 1, isHeader: false }));
}

test('narrow columns fill the available width', () => {
  expect(computeColumnWidths([buildRow('Week', 'Dose')], SPACE)).toEqual([150, 150]);
});

test('columns exceed the available width to keep words whole', () => {
  const row = buildRow('Thrombocytopenia', 'Thrombocytopenia', '2.5 mg');
  expect(computeColumnWidths([row], SPACE)).toEqual([180, 180, 75]);
});

test('a cell is as wide as the columns that it spans', () => {
  const [first, second] = buildRow('Reaction', 'Action');
  expect(computeCellWidths([{ ...first, columnSpan: 2 }, second], [40, 60, 80])).toEqual([100, 80]);
});
