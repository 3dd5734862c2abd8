import { checkCoverage } from '@release/labels/documents/pdf/coverage';
import { readProductInformation } from '@release/labels/documents/pdf/product-information';

import { buildDosingPdf } from '../../support/dosing-pdf';

const SENTENCE = 'The usual first dose for kidney stones is 15 mg daily.';
const BORDER = '===========================';
const HEADER = [BORDER, '| **Weight**  | **Dose**  |', BORDER];
const TABLE = [...HEADER, '| Under 30 kg | 20 mg     |', BORDER];

async function readDosing(...pages: string[][]) {
  const [{ dosing }] = await readProductInformation(await buildDosingPdf(...pages));
  return dosing;
}

/** Each row of the only block, with a spanning cell in each position that it covers. */
async function readGrid(...pages: string[][]) {
  const [block, ...otherBlocks] = await readDosing(...pages);
  expect(otherBlocks).toEqual([]);
  if (block.kind !== 'table') return block.kind;
  return block.rows.map((row) =>
    row.flatMap((cell) => Array(cell.columnSpan).fill(cell.text)).join(' | '),
  );
}

describe('prose', () => {
  test('is kept between two tables', async () => {
    expect(await readDosing([...TABLE, '', SENTENCE, '', ...TABLE])).toMatchObject([
      { kind: 'table' },
      { kind: 'text', text: SENTENCE },
      { kind: 'table' },
    ]);
  });

  test.each(['_Missed dose_', '**Missed dose**'])('has %s as a heading', async (heading) => {
    expect(await readDosing([heading, SENTENCE])).toEqual([
      { kind: 'text', text: 'Missed dose', role: 'heading' },
      { kind: 'text', text: SENTENCE },
    ]);
  });

  test('includes a framed warning', async () => {
    expect(await readDosing([BORDER, '| For oral use only.      |', BORDER])).toEqual([
      { kind: 'text', text: 'For oral use only.' },
    ]);
  });

  test('has ≥ for an underlined >', async () => {
    expect(await readDosing(['Give it if _>_ 30 kg.'])).toEqual([
      { kind: 'text', text: 'Give it if ≥ 30 kg.' },
    ]);
  });
});

describe('a ruled table', () => {
  test('has its caption, page and header cells', async () => {
    const [, table] = await readDosing([SENTENCE], ['Table 1:   Dose by weight', ...TABLE]);
    expect(table).toMatchObject({
      caption: 'Table 1: Dose by weight',
      page: 2,
      rows: [
        [
          { text: 'Weight', isHeader: true },
          { text: 'Dose', isHeader: true },
        ],
        [
          { text: 'Under 30 kg', isHeader: false },
          { text: '20 mg', isHeader: false },
        ],
      ],
    });
  });

  test('has its row and column spans', async () => {
    expect(
      await readGrid([
        '==============================',
        '| Reaction       | Action    |',
        '==============================',
        '| Rash | Grade 2 | Withhold  |',
        '|      =======================',
        '|      | Grade 3 | Stop      |',
        '==============================',
      ]),
    ).toEqual([
      'Reaction | Reaction | Action',
      'Rash | Grade 2 | Withhold',
      'Rash | Grade 3 | Stop',
    ]);
  });

  test.each([
    ['below it', ['* With food.']],
    ['in its last row', ['| * With food.            |', BORDER]],
  ])('is followed by the footnote %s', async (_, lines) => {
    expect((await readDosing([...TABLE, ...lines, '', SENTENCE])).slice(1)).toEqual([
      { kind: 'text', text: '* With food.', role: 'footnote' },
      { kind: 'text', text: SENTENCE },
    ]);
  });

  test('has no column for an uneven border', async () => {
    expect(await readGrid([...HEADER, '| Under 30 kg   | 20 mg   |', BORDER])).toEqual([
      'Weight | Dose',
      'Under 30 kg | 20 mg',
    ]);
  });

  test('gives a row to each pair that is aligned inside a ruled row', async () => {
    expect(
      await readGrid([
        ...HEADER,
        '| 10 kg       | 5 mg      |',
        '| 20 kg       | 9 mg      |',
        BORDER,
      ]),
    ).toEqual(['Weight | Dose', '10 kg | 5 mg', '20 kg | 9 mg']);
  });

  test('keeps alternative conditions in one row with all their actions', async () => {
    expect(
      await readGrid([
        ...HEADER,
        '| Grade 2 or  | Pause.    |',
        '|             |           |',
        '| Grade 3     | Resume.   |',
        BORDER,
      ]),
    ).toEqual(['Weight | Dose', 'Grade 2 or\nGrade 3 | Pause.\nResume.']);
  });
});

describe('a table that continues on the next page', () => {
  test('has its repeated header once', async () => {
    expect(await readGrid(TABLE, [...HEADER, '| From 30 kg  | 40 mg     |', BORDER])).toEqual([
      'Weight | Dose',
      'Under 30 kg | 20 mg',
      'From 30 kg | 40 mg',
    ]);
  });

  test('keeps a row span across the break', async () => {
    expect(await readGrid(TABLE, [BORDER, '|             | 10 mg     |', BORDER])).toContain(
      'Under 30 kg | 10 mg',
    );
  });

  test('joins a sentence across the break', async () => {
    expect(await readGrid(TABLE, [BORDER, '|             | at night  |', BORDER])).toEqual([
      'Weight | Dose',
      'Under 30 kg | 20 mg at night',
    ]);
  });

  test('joins a sentence that goes on with a number beside a new row', async () => {
    const firstPage = [...HEADER, '| Under 30 kg | Wait some |', BORDER];
    expect(await readGrid(firstPage, [BORDER, '| From 30 kg  | 28 days.  |', BORDER])).toContain(
      'Under 30 kg | Wait some 28 days.',
    );
  });

  test('leaves a blank beside a new row title blank', async () => {
    expect(await readGrid(TABLE, [BORDER, '| Infants     |           |', BORDER])).toContain(
      'Infants | ',
    );
  });

  test('ends at another caption', async () => {
    expect(
      await readDosing(['Table 1: Gout', ...TABLE], ['Table 2: Stones', ...TABLE]),
    ).toHaveLength(2);
  });

  test('is linked when its columns change without a header', async () => {
    expect(await readGrid(TABLE, [BORDER, '| 40 kg | 30 mg   | 1 h   |', BORDER])).toBe(
      'omittedTable',
    );
  });
});

describe('a table without a grid', () => {
  test('is read from its horizontal rulings and aligned lines', async () => {
    expect(
      await readGrid([
        '=========================================',
        ' Urate               Action',
        '=========================================',
        ' Rises               Double the dose and',
        '                     test again',
        ' Falls               Continue',
        '=========================================',
      ]),
    ).toEqual(['Urate | Action', 'Rises | Double the dose and test again', 'Falls | Continue']);
  });

  test('is read from its tags', async () => {
    expect(await readGrid(['{morning}  {two}', '{evening}  {one}'])).toEqual([
      'morning | two',
      'evening | one',
    ]);
  });

  test('keeps apart values that start in lower case', async () => {
    expect(await readGrid(['Women:   one tablet', 'Men:     two tablets'])).toEqual([
      'Women: | one tablet',
      'Men: | two tablets',
    ]);
  });

  test('is read from its tab stops', async () => {
    expect(await readGrid(['Week 1      5 mg', 'Week 2      10 mg'])).toEqual([
      'Week 1 | 5 mg',
      'Week 2 | 10 mg',
    ]);
  });
});

describe('a link to the page stands for', () => {
  test('a table with a cell that is no rectangle', async () => {
    expect(
      await readDosing([
        'Table 1: Doses',
        ...HEADER,
        '| Under 30 kg | 20 mg     |',
        '|             =============',
        '| and any child with gout |',
        BORDER,
      ]),
    ).toEqual([{ kind: 'omittedTable', caption: 'Table 1: Doses', page: 1 }]);
  });

  test.each([
    [
      'a flow chart',
      [
        BORDER,
        '| 20 mg for 2 weeks       |',
        BORDER,
        '            ▼',
        BORDER,
        '| 40 mg                   |',
        BORDER,
      ],
    ],
    ['a fraction with a drawn bar', ['    weight x 3', '   ============', '     strength']],
    ['a fraction with a typed bar', ['    weight x 3', '   ------------', '     strength']],
    ['a fraction with an underlined numerator', ['    _weight x 3_', '     strength']],
  ])('%s', async (_, lines) => {
    expect(await readDosing([SENTENCE, '', ...lines, '', SENTENCE])).toEqual([
      { kind: 'text', text: SENTENCE },
      { kind: 'omittedTable', caption: null, page: 1, isFigure: true },
      { kind: 'text', text: SENTENCE },
    ]);
  });
});

describe('checkCoverage', () => {
  const blocks = [{ kind: 'text' as const, text: 'Take 5 mg.' }];

  test('throws for a word that is neither shown nor linked', () => {
    expect(() => checkCoverage(['Take 5 mg daily.'], blocks, [])).toThrow('5 letters and digits');
  });

  test('accepts a word of a linked region', () => {
    expect(() => checkCoverage(['Take 5 mg daily.'], blocks, ['daily'])).not.toThrow();
  });
});
