import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { convertExtractedText } from '@dev/captures/labels/extracted-text';
import { convertProduct, readEarlierSmpcs, readProducts } from '@dev/captures/labels/smpc-text';
import { readTextDosing } from '@dev/captures/labels/text-dosing';
import { writeLabels } from '@release/labels/write-labels';
import { getProductKey } from '@release/labels/refile-eu-labels';
import { readDocumentsIndex } from '@release/sources/labels/documents-index';
import { readPresentation } from '@release/labels/documents/pdf/presentation';
import { isPdf, readProductInformation } from '@release/labels/documents/pdf/product-information';
import type { LabelSections } from '@release/sources/labels/label-rows';

import { buildPresentation, buildRecordLabel, joinDosingText } from '../support/label-builders';
import { createReleaseDatabase } from '../support/release-database';
import { CAPTURES_DIRECTORY } from './support';
import { findLabel } from '../support/label-detail';

const FILE_SUFFIX = '-epar-product-information_en.pdf';
const PDF_NAMES = readdirSync(path.join(CAPTURES_DIRECTORY, 'eu/smpc/pdf')).map((fileName) =>
  fileName.replace(FILE_SUFFIX, ''),
);

const readCapture = (file: string) => readFileSync(path.join(CAPTURES_DIRECTORY, 'eu', file));
const pdfLabels: Record<string, LabelSections[]> = {};
const textLabels: Record<string, LabelSections[]> = {};

beforeAll(async () => {
  for (const name of PDF_NAMES) {
    pdfLabels[name] = await readProductInformation(readCapture(`smpc/pdf/${name}${FILE_SUFFIX}`));
  }
  for (const [fileName, smpcs] of await readEarlierSmpcs(CAPTURES_DIRECTORY)) {
    textLabels[fileName.replace(FILE_SUFFIX, '')] = smpcs.map((smpc) =>
      readPresentation((section) => convertExtractedText(smpc[section]), readTextDosing),
    );
  }
});

describe('the 25 PDFs', () => {
  test('give one presentation for each SmPC', () => {
    const counts = PDF_NAMES.map((name) => [name, pdfLabels[name].length]);
    expect(counts).toHaveLength(25);
    expect(Object.fromEntries(counts.filter(([, count]) => count !== 1))).toEqual({
      eliquis: 2,
      herceptin: 2,
      humira: 5,
      kalydeco: 2,
      trimbow: 3,
      vitrakvi: 3,
    });
  });

  test.each(PDF_NAMES)('%s has a form, dosing and a mechanism in each SmPC', (name) => {
    for (const { form, dosing, mechanismText } of pdfLabels[name]) {
      expect(form.toLowerCase()).toContain(name.replace('-', ' '));
      expect(joinDosingText(dosing)).toMatch(/^Method of administration$/m);
      expect(mechanismText).toMatch(/^Pharmacotherapeutic group/);
    }
  });

  test.each(PDF_NAMES.filter((name) => name !== 'humira'))(
    '%s has the same indication words and signs as an independent extraction',
    (name) => {
      const listCharacters = (presentations: LabelSections[]) =>
        presentations.map(({ indicationText }) =>
          indicationText.normalize('NFKC').replace(/\s/g, ''),
        );
      expect(listCharacters(pdfLabels[name])).toEqual(listCharacters(textLabels[name]));
    },
  );

  test.each([
    ['kalydeco', 3],
    ['eliquis', 1],
    ['humira', 5],
    ['piqray', 5],
    ['ozempic', 0],
  ])('%s has %i dosing tables', (name, tableCount) => {
    const [{ dosing }] = pdfLabels[name];
    expect(dosing.filter(({ kind }) => kind === 'table')).toHaveLength(tableCount);
  });

  test('leave no table undrawn', () => {
    const blocks = Object.values(pdfLabels)
      .flat()
      .flatMap(({ dosing }) => dosing);
    expect(blocks.filter((block) => block.kind === 'omittedTable' && !block.isFigure)).toEqual([]);
  });

  test('keep the exponent of a cell dose', () => {
    expect(joinDosingText(pdfLabels.kymriah[0].dosing)).toContain('5 × 10⁶');
  });
});

describe('the 1,262 products of the 2023 text', () => {
  test('keep all their presentations in a release', async () => {
    const database = await createReleaseDatabase();
    const labels = Object.entries(textLabels).map(
      ([name, sections]) =>
        [name, buildRecordLabel({ presentations: sections.map(buildPresentation) })] as const,
    );
    await writeLabels(database, new Map(labels));
    const storedLabels = await Promise.all(labels.map(([name]) => findLabel(database, name)));
    expect(countBy(storedLabels, ({ presentations }) => Math.min(presentations.length, 6))).toEqual(
      {
        1: 971,
        2: 193,
        3: 50,
        4: 21,
        5: 14,
        6: 13,
      },
    );
  });

  test('have equal indications where only the line wraps differ', () => {
    expect(uniq(textLabels.vitrakvi.map(({ indicationText }) => indicationText))).toHaveLength(1);
  });

  test('have no page number or private-use character in an indication', () => {
    const texts = Object.values(textLabels)
      .flat()
      .map(({ indicationText }) => indicationText);
    // Page 1 is the cover, so a lone 1 is a footnote mark.
    expect(texts.filter((text) => /^(?!1$)\d+$|[\f\ue000-\uf8ff\ufffd]/m.test(text))).toEqual([]);
  });
});

test.each(['afstyla_anx_152550', 'ervebo_anx_154536'])('reads the annex %s', async (name) => {
  const bytes = gunzipSync(readCapture(`../labels/eu/annex/${name}_en.pdf.gz`));
  const [{ form, dosing }] = await readProductInformation(bytes);
  expect(form.toLowerCase()).toContain(name.split('_')[0]);
  expect(dosing).toContainEqual({
    kind: 'text',
    text: 'Method of administration',
    role: 'heading',
  });
});

describe('the 2026 text', () => {
  let countMatches: (name: string, pattern: RegExp) => number;
  beforeAll(async () => {
    const products = await readProducts(CAPTURES_DIRECTORY);
    const earlierSmpcs = await readEarlierSmpcs(CAPTURES_DIRECTORY);
    countMatches = (name, pattern) => {
      const product = products.find((candidate) => candidate.name === name);
      const row = convertProduct(product, earlierSmpcs.get(path.basename(product.url)) ?? []);
      return joinDosingText(row.presentations[0].dosing).match(pattern)?.length ?? 0;
    };
  });

  test("keeps all of Revlimid's starting doses", () => {
    expect(countMatches('Revlimid', /recommended starting dose/g)).toBe(9);
  });

  test.each([
    ['Blenrep', 2],
    ['Calquence', 3],
    ['Enhertu', 2],
    ['Gazyvaro', 6],
    ['Venclyxto', 5],
  ])("keeps %s's %i mentions of a missed dose", (name, expectedCount) => {
    expect(countMatches(name, /\bmisse[ds]\b/gi)).toBe(expectedCount);
  });
});

test('the watermarked 2026 text of Stocrin is rejected', async () => {
  const product = (await readProducts(CAPTURES_DIRECTORY)).find(({ name }) => name === 'Stocrin');
  expect(() => convertProduct(product, [])).toThrow('runs on into section 4.2');
});

test('the documents index gives only the adopted labels of human medicines', () => {
  const { documents } = readDocumentsIndex(
    readCapture(
      'ema-documents/sample-2026-10-01/documents-output-epar_documents_json-report_en.json',
    ),
    [],
  );
  expect(documents.map(getProductKey).sort()).toEqual([
    'eu-000796',
    'eu-002633',
    'eu-004006',
    'eu-005675',
  ]);
});

test("EMA's 429 page is no PDF", () => {
  expect(isPdf(readCapture('ema-errors/429-body.html'))).toBe(false);
});
