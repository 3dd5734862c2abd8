import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { Command } from 'commander';
import pick from 'lodash/pick';

import { describeError } from '@/models/error-description';

import { isPdf, readProductInformation } from '../labels/documents/pdf/product-information';
import { readSpl } from '../labels/documents/spl/read-spl';
import type { LabelSections } from '../sources/labels/label-rows';
import { MAX_PDF_BYTE_COUNT } from '../sources/size-limits';
import { runCommand } from './command-line';

async function readPresentations(file: string): Promise<LabelSections[]> {
  const content = await readFile(file);
  const bytes = file.endsWith('.gz')
    ? gunzipSync(content, { maxOutputLength: MAX_PDF_BYTE_COUNT })
    : content;
  if (isPdf(bytes)) return readProductInformation(bytes);
  const label = readSpl(bytes);
  return label.indicationText ? [label] : [];
}

async function printLabels(files: string[]): Promise<void> {
  for (const file of files) {
    try {
      const sections = await readPresentations(file);
      const boxedWarning = sections[0]?.boxedWarning ?? null;
      const presentations = sections.map((entry) =>
        pick(entry, 'form', 'indicationText', 'dosing'),
      );
      console.log(JSON.stringify({ file, boxedWarning, presentations }));
    } catch (error) {
      console.error(`error: ${file}: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
}

runCommand(
  new Command('npm run --silent label --')
    .description(
      'Prints one JSON line {file, boxedWarning, presentations} for each label, as the builder reads it.',
    )
    .argument('<files...>', 'EU product information PDFs or US SPL XML files, plain or as .gz')
    .action(printLabels),
);
