import type { EmaMedicine } from '@/models/eu/ema-medicine';

import { readProductInformation } from '../../labels/documents/pdf/product-information';
import { getProductKey, refileEuLabels } from '../../labels/refile-eu-labels';
import { isRetryDue } from '../download-failures';
import { emaMedicinesSource } from '../eu/ema-medicines';
import type { Snapshot } from '../snapshot';
import type { DocumentStore, FetchContext, Source } from '../source';
import { DOCUMENTS_INDEX_URL, readDocumentsIndex } from './documents-index';
import { updateEuLabel } from './eu-label-download';
import { listBacklog } from './eu-label-queue';
import { listDocumentHashes } from './label-history';
import type { LabelIndex } from './label-index';
import { euLabelRowSchema, type EuLabelRow } from './label-rows';
import { LabelRun } from './label-run';
import { readAnnexIndex, REGISTER_PRODUCTS_URL } from './register-annexes';

interface LabelProvider {
  title: string;
  indexUrl: string;
  readIndex(bytes: Uint8Array, medicines: EmaMedicine[]): LabelIndex;
  getBudget(labelBudget: number): number;
}

/** The Register allows a complete fill in one run. EMA throttles, so it only replaces annexes. */
const PROVIDERS: LabelProvider[] = [
  {
    title: 'Union Register annexes',
    indexUrl: REGISTER_PRODUCTS_URL,
    readIndex: readAnnexIndex,
    getBudget: (labelBudget) => (labelBudget === 0 ? 0 : Infinity),
  },
  {
    title: 'EMA PDFs',
    indexUrl: DOCUMENTS_INDEX_URL,
    readIndex: readDocumentsIndex,
    getBudget: (labelBudget) => labelBudget,
  },
];

export const euLabelsSource: Source<EuLabelRow> = {
  id: 'eu-labels',
  rowSchema: euLabelRowSchema,
  isCumulative: true,
  dependsOn: ['ema-medicines'],
  readerVersion: 1,
  rowDocuments: { listHashes: listDocumentHashes, rereadRow },
  fetchSnapshot: fetchEuLabels,
};

async function rereadRow(row: EuLabelRow, documents: DocumentStore): Promise<EuLabelRow> {
  const version = row.versions?.at(-1);
  if (!version) return row;
  const bytes = await documents.loadDocument(version.documentHash);
  return { ...row, presentations: await readProductInformation(bytes) };
}

async function fetchEuLabels(context: FetchContext): Promise<Snapshot<EuLabelRow>> {
  const medicines = context.snapshots.getRows(emaMedicinesSource);
  if (medicines.length === 0) throw new Error("Labels cannot be assigned without EMA's table");
  const rows = refileEuLabels(context.snapshots.getRows(euLabelsSource), medicines);
  const rowsByKey = new Map(rows.map((row) => [getProductKey(row), row]));
  const run = new LabelRun(euLabelsSource, rowsByKey, context);

  const errors: unknown[] = [];
  for (const provider of PROVIDERS) {
    try {
      await fetchFromProvider(provider, medicines, run);
    } catch (error) {
      run.addRejection(provider.title, error);
      errors.push(error);
    }
  }
  run.notes.push(describeCoverage(medicines, run.rows));
  // Being throttled after some downloads is routine. A run that got nothing has failed.
  if (errors.length > 0 && run.downloadCount === 0) {
    await run.saveCheckpoint();
    throw errors[0];
  }
  return run.createSnapshot();
}

async function fetchFromProvider(
  provider: LabelProvider,
  medicines: EmaMedicine[],
  run: LabelRun<EuLabelRow>,
): Promise<void> {
  const { downloadBytes, labelBudget, today } = run.context;
  const { documents, rejections } = provider.readIndex(
    await downloadBytes(provider.indexUrl),
    medicines,
  );
  run.rejections.push(...rejections);
  const queue = listBacklog(documents, medicines, run.rows)
    .filter((document) =>
      isRetryDue(run.rows.get(getProductKey(document))?.failedDownloads, document.sourceUrl, today),
    )
    .slice(0, provider.getBudget(labelBudget));
  try {
    await run.processQueue(
      queue,
      (document) => document.sourceUrl,
      (document) => updateEuLabel(document, run),
    );
  } finally {
    const backlogCount = listBacklog(documents, medicines, run.rows).length;
    run.notes.push(`backlog of ${provider.title}: ${backlogCount}`);
  }
}

function describeCoverage(medicines: EmaMedicine[], rows: Map<string, EuLabelRow>): string {
  const authorised = medicines.filter(({ status }) => status === 'authorised');
  const uncovered = authorised.filter(
    (medicine) => !rows.get(getProductKey(medicine))?.presentations.length,
  );
  return `${uncovered.length} of ${authorised.length} authorised medicines have no label`;
}
