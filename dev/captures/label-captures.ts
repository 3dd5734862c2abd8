import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { EmaMedicine } from '@/models/eu/ema-medicine';
import { getCurrentName } from '@/models/eu/product-names';
import { indexByKeys } from '@/models/key-index';
import { foldText } from '@/models/text-folding';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { euLabelsSource } from '@release/sources/labels/eu-labels';
import { readProductInformation } from '@release/labels/documents/pdf/product-information';
import { euLabelRowSchema, type EuLabelRow } from '@release/sources/labels/label-rows';
import { usLabelsSource } from '@release/sources/labels/us-labels';
import { readRows } from '@release/sources/read-rows';
import type { SnapshotSet } from '@release/sources/snapshot-set';
import type { Snapshot } from '@release/sources/snapshot';

import type { CaptureOptions } from './capture-options';
import { convertProduct, readEarlierSmpcs, readProducts } from './labels/smpc-text';
import { readUsLabels } from './labels/us-label-captures';

// The captures state no date of their own.
const EU_LABELS_DATE = '2026-07-12';

/** Read from their PDFs, which hold all presentations. Each has the date in its own metadata. */
const PDF_DATES = {
  'eliquis-epar-product-information_en.pdf': '2023-06-16',
  'herceptin-epar-product-information_en.pdf': '2023-02-27',
  'humira-epar-product-information_en.pdf': '2022-10-06',
};

export async function loadLabelCaptures(
  snapshots: SnapshotSet,
  { capturesDirectory }: CaptureOptions,
): Promise<void> {
  const medicines = snapshots.getRows(emaMedicinesSource);
  snapshots.setSnapshot(usLabelsSource, await readUsLabels(capturesDirectory));
  snapshots.setSnapshot(euLabelsSource, await readEuLabels(capturesDirectory, medicines));
}

async function readPdfLabels(capturesDirectory: string): Promise<Map<string, Partial<EuLabelRow>>> {
  const labels = new Map<string, Partial<EuLabelRow>>();
  for (const [fileName, retrievedDate] of Object.entries(PDF_DATES)) {
    const bytes = await readFile(path.join(capturesDirectory, 'eu/smpc/pdf', fileName));
    const presentations = await readProductInformation(bytes);
    labels.set(fileName, { retrievedDate, presentations, mayHaveOtherPresentations: false });
  }
  return labels;
}

async function readEuLabels(
  capturesDirectory: string,
  medicines: EmaMedicine[],
): Promise<Snapshot<EuLabelRow>> {
  const earlierSmpcs = await readEarlierSmpcs(capturesDirectory);
  const pdfLabels = await readPdfLabels(capturesDirectory);
  const getNameKey = ({ name }: { name: string }): string => foldText(getCurrentName(name));
  // The text has no product numbers, and a refused or expired namesake must not get its label.
  const medicinesByName = indexByKeys(
    medicines.filter(({ status }) => status === 'authorised'),
    (medicine) => [getNameKey(medicine)],
  );

  const result = readRows(
    await readProducts(capturesDirectory),
    (product) => {
      const [medicine, namesake] = medicinesByName.get(getNameKey(product)) ?? [];
      if (!medicine) return null;
      if (namesake) throw new Error('several authorised medicines have this name');
      if (!product['4.1']) throw new Error('the text has no section 4.1');
      const fileName = path.basename(product.url);
      return euLabelRowSchema.parse({
        productNumber: medicine.productNumber,
        sourceUrl: product.url,
        ...(pdfLabels.get(fileName) ?? convertProduct(product, earlierSmpcs.get(fileName) ?? [])),
      });
    },
    (product) => product.name,
  );
  return { dataDate: EU_LABELS_DATE, ...result };
}
