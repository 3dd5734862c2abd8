import { readUsDosing } from '@release/labels/documents/open-fda/dosing';
import { readTableMarkup } from '@release/labels/documents/open-fda/table-markup';

const TABLE =
  '<table><caption>Table 1: Dose by Weight</caption><thead><tr><th>Weight</th><th>Dose</th></tr></thead>' +
  '<tbody><tr><td>&lt; 30 kg</td><td>20 mg</td></tr></tbody></table>';
const RUN_ON_TABLE = 'Table 1: Dose by Weight Weight Dose < 30 kg 20 mg';
const SUBSECTION = '2.1 Recommended Dosage The dosage is 40 mg once daily with food.';

const readDosing = (text: string, tables: string[] = []) =>
  readUsDosing(text, tables, ['VELTRANA']);
const readText = (text: string) => readDosing(text)[0].text;
const readBlocks = (rows: string) =>
  readTableMarkup(`<table><tbody>${rows}</tbody></table>`).blocks;
const readCellTexts = (rows: string) =>
  readBlocks(rows)[0].rows.map((row) => row.map(({ text }) => text));

describe('Highlights', () => {
  test('drops Highlights that are all of the text above the subsections', () => {
    expect(readText(`Take 40 mg once daily with food. ( 2.1 ) ${SUBSECTION}`)).toBe(
      '2.1 Recommended Dosage\nThe dosage is 40 mg once daily with food.',
    );
  });

  test('keeps an instruction that stands only above the subsections', () => {
    const instruction = 'Never substitute other veltranib products.';
    expect(
      readText(`${instruction} Take 40 mg once daily with food. ( 2.1 ) ${SUBSECTION}`),
    ).toContain(instruction);
  });

  test.each([
    ['a prohibition', 'Do not crush the tablets.'],
    ['a dose', 'The dosage with food is 80 mg.'],
  ])('keeps Highlights with %s that the subsections lack', (_, statement) => {
    expect(
      readText(`Take 40 mg once daily with food. ( 2.1 ) ${statement} ( 2.1 ) ${SUBSECTION}`).split(
        '\n',
      ),
    ).toContain(`${statement} (2.1)`);
  });
});

describe('line breaks', () => {
  test('puts an unnumbered heading on its own line', () => {
    expect(readText('Take it with food. Patients with Gout The dosage is 20 mg.')).toBe(
      'Take it with food.\nPatients with Gout\nThe dosage is 20 mg.',
    );
  });

  test('does not break a heading before "Prior to"', () => {
    expect(readText('2.1 Testing Prior to Treatment Confirm the diagnosis.')).toBe(
      '2.1 Testing Prior to Treatment\nConfirm the diagnosis.',
    );
  });
});

describe('exponents', () => {
  test.each([
    ['Give 2 × 10 6 cells/kg.', 'Give 2 × 10⁶ cells/kg.'],
    ['Give 75 mg/m 2 weekly.', 'Give 75 mg/m² weekly.'],
    ['Give 2 x 10 mg tablets.', 'Give 2 x 10 mg tablets.'],
    ['Give on Day 10 5 mg.', 'Give on Day 10 5 mg.'],
  ])('reads "%s" as "%s"', (text, expected) => {
    expect(readText(text)).toBe(expected);
  });
});

describe('tables in the text', () => {
  test('puts the cells in place of the run-on copy', () => {
    const buildRow = (texts: string[], isHeader: boolean) =>
      texts.map((text) => ({ text, columnSpan: 1, isHeader }));
    expect(readDosing(`See Table 1. ${RUN_ON_TABLE} Take with food.`, [TABLE])).toEqual([
      { kind: 'text', text: 'See Table 1.' },
      {
        kind: 'table',
        caption: 'Table 1: Dose by Weight',
        rows: [buildRow(['Weight', 'Dose'], true), buildRow(['< 30 kg', '20 mg'], false)],
      },
      { kind: 'text', text: 'Take with food.' },
    ]);
  });

  test('draws once a table that openFDA lists twice', () => {
    expect(readDosing(RUN_ON_TABLE, [TABLE, TABLE])).toMatchObject([{ kind: 'table' }]);
  });

  test.each([
    ['a sentence', '2.1 Dosage The dose depends on weight.'],
    ['a heading', '2.1 Recommended Dosage'],
    ['nothing', ''],
  ])('omits a table without markup that follows %s', (_, textBefore) => {
    const blocks = readDosing(`${textBefore} ${RUN_ON_TABLE} 2.2 Food Take with food.`);
    expect(blocks.slice(-2)).toEqual([
      { kind: 'omittedTable', caption: null },
      { kind: 'text', text: '2.2 Food\nTake with food.' },
    ]);
  });

  test('links to a table that the text refers to and the markup lacks', () => {
    expect(readDosing('Table 1 gives the dosage.').at(-1).kind).toBe('omittedTable');
  });

  test("does not link to another section's table", () => {
    expect(readDosing('Test first [see Microbiology (12.4), Table 9].')).toHaveLength(1);
  });

  test('shows no text when a table cannot be found in it', () => {
    expect(readDosing('Weight Dose under 30 kg 20 mg', [TABLE])).toEqual([
      { kind: 'omittedTable', caption: null },
    ]);
  });
});

describe('table markup', () => {
  test('repeats a cell in each row that it spans', () => {
    const rows =
      '<tr><td>Rash</td><td rowspan="2">Withhold</td><td>a</td></tr><tr><td>Fever</td><td>b</td></tr>';
    expect(readCellTexts(rows)).toEqual([
      ['Rash', 'Withhold', 'a'],
      ['Fever', 'Withhold', 'b'],
    ]);
  });

  test("pads a short row to the table's width", () => {
    expect(readCellTexts('<tr><td colspan="2">Adults</td></tr><tr><td>40 mg</td></tr>')).toEqual([
      ['Adults'],
      ['40 mg', ''],
    ]);
  });

  test.each([
    ['50 × 10<sup>9</sup>/L', '50 × 10⁹/L'],
    ['5 m<sup>g</sup>', '5 m [g]'],
    ['<paragraph>Day 1</paragraph><paragraph>20 mg</paragraph>', 'Day 1\n20 mg'],
    [
      '<list><item>Withhold</item><item><caption>-</caption>Resume</item></list>',
      '• Withhold\n- Resume',
    ],
  ])('reads the cell %s', (markup, expected) => {
    expect(readCellTexts(`<tr><td>${markup}</td></tr>`)).toEqual([[expected]]);
  });

  test('moves a footnote below the table and marks each cell that refers to it', () => {
    const rows =
      '<tr><td>20 mg<footnote ID="f1">With food.</footnote></td><td>40 mg<footnoteRef IDREF="f1"/></td></tr>';
    expect(readBlocks(rows)).toMatchObject([
      { rows: [[{ text: '20 mg*' }, { text: '40 mg*' }]] },
      { kind: 'text', text: '* With food.' },
    ]);
  });

  test('omits a table that is only a picture', () => {
    expect(readBlocks('<tr><td><renderMultiMedia/></td></tr>')).toEqual([
      { kind: 'omittedTable', caption: null },
    ]);
  });
});
