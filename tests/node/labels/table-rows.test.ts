import { buildTableRows } from '@release/labels/documents/table-rows';

function placeCell(text: string, rowIndex: number, columnIndex: number, spans = {}) {
  return { text, isHeader: false, rowIndex, columnIndex, rowSpan: 1, columnSpan: 1, ...spans };
}

test('repeats a cell in each row that it spans', () => {
  const rows = buildTableRows([
    placeCell('Rash', 0, 0, { rowSpan: 2 }),
    placeCell('Grade 2', 0, 1),
    placeCell('Grade 3', 1, 1),
  ]);
  expect(rows[1]).toEqual([
    { text: 'Rash', columnSpan: 1, isHeader: false, continuesRowSpan: true },
    { text: 'Grade 3', columnSpan: 1, isHeader: false },
  ]);
});

test('pads a short row to the width of the table', () => {
  const rows = buildTableRows([
    placeCell('Dose', 0, 0, { columnSpan: 2 }),
    placeCell('5 mg', 1, 1),
  ]);
  expect(rows[1].map(({ text }) => text)).toEqual(['', '5 mg']);
});

test('drops the rows by which a span passes the end of the table', () => {
  expect(buildTableRows([placeCell('Rash', 0, 0, { rowSpan: 3 })])).toHaveLength(1);
});

test('rejects overlapping cells', () => {
  expect(
    buildTableRows([placeCell('Dose', 0, 0, { columnSpan: 2 }), placeCell('5 mg', 0, 1)]),
  ).toBeNull();
});
