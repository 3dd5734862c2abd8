import { PDFDocument } from 'pdf-lib';

import {
  NoSmpcError,
  readProductInformation,
} from '@release/labels/documents/pdf/product-information';
import { decodeSymbolFont } from '@release/labels/documents/pdf/symbol-font';
import { MAX_PDF_BYTE_COUNT, MAX_PDF_PAGE_COUNT } from '@release/sources/size-limits';

import { buildPdf, buildSmpcLines } from '../../support/label-builders';

const WRAPPED_LINE =
  'Velmora is indicated for the treatment of adults whose gout has not responded to allopurinol or to other';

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

  test('rejects an annex that holds only the leaflet', async () => {
    const pdf = await buildPdf([['ANNEX III'], ['1. NAME OF THE MEDICINAL PRODUCT', 'Velmora']]);
    await expect(readProductInformation(pdf)).rejects.toThrow(NoSmpcError);
  });

  test('rejects an SmPC whose section 4.1 is empty', async () => {
    await expect(readSmpc({ indications: [] })).rejects.toThrow('unknown layout');
  });

  test('rejects a file above the size limit', async () => {
    const bytes = new Uint8Array(MAX_PDF_BYTE_COUNT + 1);
    await expect(readProductInformation(bytes)).rejects.toThrow(/The PDF .*limit/);
  });

  test('rejects a PDF above the page limit', async () => {
    const document = await PDFDocument.create();
    for (let count = 0; count <= MAX_PDF_PAGE_COUNT; count++) document.addPage();
    await expect(readProductInformation(await document.save())).rejects.toThrow('2001 pages');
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

  test('keeps a footnote letter apart from the unit before it', async () => {
    const { dosing } = await readSmpc({ dosing: ['Walk 5 m^g^ daily.'] });
    expect(dosing).toEqual([{ kind: 'text', text: 'Walk 5 mᵍ daily.' }]);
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

test('puts a note in place of a table among the indications', async () => {
  const rows = ['Weight\tDose', 'Under 30 kg\t20 mg', 'From 30 kg\t40 mg'];
  const { indicationText } = await readSmpc({
    indications: ['For adults.', '', 'Table 1: Weight limits', '', ...rows, '', 'For children.'],
  });
  expect(indicationText).toBe(
    'For adults.\nTable 1: Weight limits\n[Table: open the label]\nFor children.',
  );
});

test('does not take a wrapped reference for a caption', async () => {
  const { dosing } = await readSmpc({
    dosing: [`${WRAPPED_LINE} in`, 'Table 4. The dose is 40 mg.'],
  });
  expect(dosing).toEqual([
    { kind: 'text', text: `${WRAPPED_LINE} in Table 4. The dose is 40 mg.` },
  ]);
});
