import path from 'node:path';

import capitalize from 'lodash/capitalize';
import maxBy from 'lodash/maxBy';
import { z } from 'zod';

import { readForm, readPresentation } from '@release/labels/documents/pdf/presentation';
import type { EuLabelRow } from '@release/sources/labels/label-rows';
import { breakLinesAt, endsInConnective } from '@release/labels/documents/sentence-boundaries';

import { convertExtractedText } from './extracted-text';
import { readGzippedJsonLines } from './json-lines';
import { readEarlierLayouts } from './table-evidence';
import { readTextDosing } from './text-dosing';

// The first day of the capture, which took nine.
const TEXT_RETRIEVED_DATE = '2026-07-04';
const MECHANISM_KEY = '5.1 (first 1500 characters)';
const MIN_SHARED_WORD_RATIO = 0.8;

const sectionSchema = z.string().nullable();

const productSchema = z.object({
  name: z.string(),
  url: z.string(),
  '4.1': sectionSchema,
  '4.2': sectionSchema,
  [MECHANISM_KEY]: sectionSchema,
});
type Product = z.infer<typeof productSchema>;

const earlierSmpcSchema = z.object({
  '1': sectionSchema,
  '4.1': sectionSchema,
  '4.2': sectionSchema,
});
type EarlierSmpc = z.infer<typeof earlierSmpcSchema>;

/** The July 2026 text: one SmPC a product, without section 1. */
export function readProducts(capturesDirectory: string): Promise<Product[]> {
  const file = path.join(capturesDirectory, 'eu/smpc/text/sections-2026-07.jsonl.gz');
  return readGzippedJsonLines(file, productSchema);
}

/** The December 2023 text: every SmPC of a product, by the name of its PDF. */
export async function readEarlierSmpcs(
  capturesDirectory: string,
): Promise<Map<string, EarlierSmpc[]>> {
  const products = await readGzippedJsonLines(
    path.join(capturesDirectory, 'eu/smpc/text/sections-2023-12.jsonl.gz'),
    z.object({ file: z.string(), smpcs: z.array(earlierSmpcSchema) }),
  );
  return new Map(products.map(({ file, smpcs }) => [file, smpcs]));
}

function listWords(text: string | null): Set<string> {
  return new Set(text?.toLowerCase().match(/[a-z]{4,}/g));
}

/** The earlier SmPC whose dosing words `product` still has. The first wins a tie. */
function findSameSmpc(product: Product, earlierSmpcs: EarlierSmpc[]): EarlierSmpc | undefined {
  const words = listWords(product['4.2']);
  const candidates = earlierSmpcs.map((smpc) => {
    const earlierWords = [...listWords(smpc['4.2'])];
    return {
      smpc,
      ratio: earlierWords.filter((word) => words.has(word)).length / earlierWords.length,
    };
  });
  return maxBy(
    candidates.filter(({ ratio }) => ratio >= MIN_SHARED_WORD_RATIO),
    'ratio',
  )?.smpc;
}

/** The 2026 text joins a heading to its sentence: "Psoriasis Alpha is indicated for". */
function separateHeadings(indications: string, productName: string): string {
  const brand = productName.match(/\w+/)?.[0] ?? productName;
  const subject = `(?:${capitalize(brand)}|${brand.toUpperCase()})(?: [A-Z]\\w+)?`;
  return breakLinesAt(indications, new RegExp(` (?<=[a-z)] )(?=${subject},? (?:is|in|as) )`, 'g'));
}

export function convertProduct(
  product: Product,
  earlierSmpcs: EarlierSmpc[],
): Omit<EuLabelRow, 'productNumber' | 'source'> {
  const sameSmpc = findSameSmpc(product, earlierSmpcs);
  const earlierLayouts = readEarlierLayouts((sameSmpc ?? earlierSmpcs[0])?.['4.2'] ?? '');
  const sections = {
    '1': sameSmpc?.['1'] ?? null,
    '4.1': separateHeadings(product['4.1'] ?? '', product.name),
    // The capture cut some sections in mid-sentence, at a number that it took for a heading's.
    '4.2': endsInConnective(product['4.2'] ?? '') ? null : product['4.2'],
    '5.1': product[MECHANISM_KEY],
  };
  return {
    sourceUrl: product.url,
    retrievedDate: TEXT_RETRIEVED_DATE,
    mayHaveOtherPresentations: true,
    presentations: [
      readPresentation(
        (section) =>
          convertExtractedText(sections[section], section === '4.2' ? earlierLayouts : undefined),
        readTextDosing,
      ),
    ],
    otherForms: earlierSmpcs
      .filter((smpc) => smpc !== sameSmpc)
      .flatMap((smpc) => readForm(convertExtractedText(smpc['1'])) ?? []),
  };
}
