import { readUsDosing } from '@dev/captures/labels/open-fda/dosing';

const TABLE =
  '<table><caption>Table 1: Dose by Weight</caption><thead><tr><th>Weight</th><th>Dose</th></tr></thead>' +
  '<tbody><tr><td>&lt; 30 kg</td><td>20 mg</td></tr></tbody></table>';
const RUN_ON_TABLE = 'Table 1: Dose by Weight Weight Dose < 30 kg 20 mg';
const SUBSECTION = '2.1 Recommended Dosage The dosage is 40 mg once daily with food.';

const readDosing = (text: string, tables: string[] = []) =>
  readUsDosing(text, tables, ['VELTRANA']);
const readText = (text: string) => readDosing(text)[0].text;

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
