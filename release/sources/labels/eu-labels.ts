import type { CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { getEuRecordKey } from '@/models/eu/ema-medicine';

import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { DOCUMENTS_INDEX_URL, readDocumentsIndex } from './documents-index';
import { downloadLabel, isDownloadDue, isHostFailure } from './label-download';
import { euLabelRowSchema, type EuLabelRow } from './label-rows';

// EMA has answered 429 after as few as four requests in a minute.
const REQUEST_INTERVAL_MILLISECONDS = 20_000;

export const euLabelsSource: Source<EuLabelRow> = {
  id: 'eu-labels',
  rowSchema: euLabelRowSchema,
  isCumulative: true,
  fetchSnapshot: fetchEuLabels,
};

async function fetchEuLabels(context: FetchContext): Promise<Snapshot<EuLabelRow>> {
  const { today, snapshots, labelBudget } = context;
  const { documents, rejections } = readDocumentsIndex(
    await context.downloadBytes(DOCUMENTS_INDEX_URL),
  );
  const previous = snapshots.getSnapshot(euLabelsSource);
  const rows = new Map(previous?.rows.map((row) => [getEuRecordKey(row.productNumber), row]));
  const createSnapshot = (dataDate: CalendarDate): Snapshot<EuLabelRow> => ({
    dataDate,
    rows: [...rows.values()],
    readCount: documents.length,
    rejections,
  });
  const queue = documents
    .filter((document) => isDownloadDue(document, rows.get(document.recordKey), today))
    .slice(0, labelBudget);

  let hasProgressed = false;
  for (const [index, document] of queue.entries()) {
    await context.sleep(REQUEST_INTERVAL_MILLISECONDS);
    context.reportProgress(`EU label ${index + 1} of ${queue.length}: ${document.url}`);
    const { row, error } = await downloadLabel(document, rows.get(document.recordKey), context);
    if (error) rejections.push(`${document.url}: ${describeError(error)}`);
    else hasProgressed = true;
    if (row) {
      rows.set(document.recordKey, row);
      const dataDate = hasProgressed || !previous ? today : previous.dataDate;
      await context.saveCheckpoint(euLabelsSource, createSnapshot(dataDate));
    }
    if (!isHostFailure(error)) continue;
    // Being throttled after some downloads is routine. A run that got nothing has failed.
    if (hasProgressed) break;
    throw error;
  }
  return createSnapshot(today);
}
