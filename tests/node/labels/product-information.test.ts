import { readProductInformation } from '@release/labels/documents/pdf/product-information';
import { decodeSymbolFont } from '@release/labels/documents/pdf/symbol-font';

import { buildPdf, buildSmpcLines } from '../../support/label-builders';

const WRAPPED_LINE =
  'Velmora is indicated for the treatment of adults whose gout has not responded to allopurinol or to other';
const BODY_LINE =
  'The tablets should be taken at a fixed hour of the morning, before or after food.';

async function readSmpc(sections: Parameters<typeof buildSmpcLines>[0]) {
  const [presentation] = await readProductInformation(await buildPdf([buildSmpcLines(sections)]));
  return presentation;
}

describe('sections', () => {
  test('reads sections 1, 4.1, 4.2 and 5.1', async () => {
    expect(await readSmpc({})).toEqual({
      form: 'Velmora 40 mg film-coated tablets',
      indicationText: 'Treatment of gout in adults.',
      dosing: [{ kind: 'text', text: 'The dose is 40 mg once daily.' }],
      mechanismText: 'Velmoranib inhibits xanthine oxidase.',
    });
  });

  test('makes a presentation of each SmPC', async () => {
    const pdf = await buildPdf([
      buildSmpcLines(),
      buildSmpcLines({ name: ['Velmora 5 mg granules'] }),
    ]);
    const presentations = await readProductInformation(pdf);
    expect(presentations.map(({ form }) => form)).toEqual([
      'Velmora 40 mg film-coated tablets',
      'Velmora 5 mg granules',
    ]);
  });

  test('stops at Annex II', async () => {
    const pdf = await buildPdf([buildSmpcLines(), ['ANNEX II'], buildSmpcLines()]);
    expect(await readProductInformation(pdf)).toHaveLength(1);
  });

  test('leaves out a diagonal watermark', async () => {
    const pdf = await buildPdf([buildSmpcLines()], 'No longer authorised');
    expect(await readProductInformation(pdf)).toEqual([await readSmpc({})]);
  });

  test('leaves out a running footer', async () => {
    const lines = buildSmpcLines();
    const breakIndex = lines.indexOf('Treatment of gout in adults.');
    const firstPage = [
      ...lines.slice(0, breakIndex),
      ...Array(58 - breakIndex).fill(''),
      'Version 3',
    ];
    const pdf = await buildPdf([firstPage, lines.slice(breakIndex)]);
    expect(await readProductInformation(pdf)).toEqual([await readSmpc({})]);
  });

  test('rejects a PDF without section 4.1', async () => {
    await expect(readProductInformation(await buildPdf([['Minutes']]))).rejects.toThrow(
      'holds no SmPC',
    );
  });
});

describe('verbatim text', () => {
  test('joins a wrapped line and keeps headings and bullets on their own lines', async () => {
    const { indicationText } = await readSmpc({
      indications: [
        'Gout',
        WRAPPED_LINE,
        'XO inhibitors:',
        '• as monotherapy',
        '• with colchicine',
      ],
    });
    expect(indicationText).toBe(
      `Gout\n${WRAPPED_LINE} XO inhibitors:\n• as monotherapy\n• with colchicine`,
    );
  });

  test('joins a sentence across a page break without the page number', async () => {
    const lines = buildSmpcLines({ indications: [WRAPPED_LINE, 'medicines.'] });
    const breakIndex = lines.indexOf('medicines.');
    const pdf = await buildPdf([lines.slice(0, breakIndex), lines.slice(breakIndex)]);
    const [{ indicationText }] = await readProductInformation(pdf);
    expect(indicationText).toBe(`${WRAPPED_LINE} medicines.`);
  });

  test.each([
    ['B-', 'cell therapies.', 'B-cell therapies.'],
    ['low-', 'or high-dose therapies.', 'low- or high-dose therapies.'],
  ])('joins a line that ends in "%s"', async (lineEnd, nextLine, expected) => {
    const { indicationText } = await readSmpc({
      indications: [`${WRAPPED_LINE} ${lineEnd}`, nextLine],
    });
    expect(indicationText).toBe(`${WRAPPED_LINE} ${expected}`);
  });

  test('keeps an exponent raised', async () => {
    const { dosing } = await readSmpc({ dosing: ['The dose is 3 × 10^6^ cells/m^2^.'] });
    expect(dosing).toEqual([{ kind: 'text', text: 'The dose is 3 × 10⁶ cells/m².' }]);
  });

  test.each([
    ['\uf0b7 aged \uf0b3 6 years', '• aged ≥ 6 years'],
    ['\uf0a3 5 \uf06dg', '≤ 5 μg'],
    ['\uf03e 3 \uf0b4 ULN', '> 3 × ULN'],
    ['\uf8ee', '\ufffd'],
  ])('decodes the Symbol font in %j', (text, expected) => {
    expect(decodeSymbolFont(text)).toBe(expected);
  });
});

describe('tables', () => {
  const ROWS = ['Weight\tDose', 'Under 30 kg\t20 mg', 'From 30 kg\t40 mg'];

  test('replaces a table and keeps its caption and the text around it', async () => {
    const { dosing } = await readSmpc({
      dosing: [
        'See Table 1.',
        '',
        'Table 1: Dose by weight',
        ...ROWS,
        '',
        'Missed dose',
        '',
        BODY_LINE,
      ],
    });
    expect(dosing).toEqual([
      { kind: 'text', text: 'See Table 1.' },
      { kind: 'omittedTable', caption: 'Table 1: Dose by weight' },
      { kind: 'text', text: `Missed dose\n${BODY_LINE}` },
    ]);
  });

  test('finds a table without a caption by its columns', async () => {
    const { dosing } = await readSmpc({ dosing: ['The dose depends on weight:', ...ROWS] });
    expect(dosing).toEqual([
      { kind: 'text', text: 'The dose depends on weight:' },
      { kind: 'omittedTable', caption: null },
    ]);
  });

  test.each([
    ['the last paragraph of a tall cell', ['\tNo evening dose.']],
    ['a footnote', [`* ${BODY_LINE}`]],
    ['a full-width row between other rows', [BODY_LINE, '', ...ROWS]],
    ['a full-width row that refers to another table', [`${BODY_LINE} See Table 5.`, '', ...ROWS]],
    ["a flow chart's last boxes", ['Haemoglobin rises by 1 g/dL', '', 'Stop treatment']],
  ])('omits %s with the table', async (_, lines) => {
    const { dosing } = await readSmpc({ dosing: [...ROWS, '', ...lines] });
    expect(dosing).toEqual([{ kind: 'omittedTable', caption: null }]);
  });

  test("omits a flow chart's first box", async () => {
    const { dosing } = await readSmpc({
      dosing: ['Titrate thus:', '', '20 mg for 2 weeks', '', ...ROWS],
    });
    expect(dosing).toEqual([
      { kind: 'text', text: 'Titrate thus:' },
      { kind: 'omittedTable', caption: null },
    ]);
  });

  test('links once to a table that repeats its caption', async () => {
    const table = ['Table 1: Dose by weight', ...ROWS];
    const { dosing } = await readSmpc({ dosing: [...table, '', 'Severe gout', '', ...table] });
    expect(dosing).toEqual([{ kind: 'omittedTable', caption: 'Table 1: Dose by weight' }]);
  });

  test('puts a note in place of a table among the indications', async () => {
    const { indicationText } = await readSmpc({
      indications: ['For adults.', '', 'Table 1: Weight limits', '', ...ROWS, '', 'For children.'],
    });
    expect(indicationText).toBe(
      'For adults.\nTable 1: Weight limits\n[Table: open the label]\nFor children.',
    );
  });

  test('omits a fraction, which one line would turn into a product', async () => {
    const { dosing } = await readSmpc({ dosing: ['weight × 3', '------------', 'strength'] });
    expect(dosing).toEqual([{ kind: 'omittedTable', caption: null }]);
  });

  test('does not take a wrapped reference for a caption', async () => {
    const { dosing } = await readSmpc({
      dosing: [`${WRAPPED_LINE} in`, 'Table 4. The dose is 40 mg.'],
    });
    expect(dosing.map(({ kind }) => kind)).toEqual(['text']);
  });
});
