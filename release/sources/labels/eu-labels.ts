import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { getEuRecordKey } from '@/models/eu/ema-medicine';
import { RequestError } from '@/services/request-error';

import type { FetchContext, Snapshot, Source } from '../source';
import { DOCUMENTS_INDEX_URL, readDocumentsIndex, type LabelDocument } from './eu/documents-index';
import { isPdf, readProductInformation } from './eu/product-information';
import { euLabelRowSchema, type EuLabelRow } from './label-rows';

// EMA has answered 429 after as few as four requests in a minute.
const REQUEST_INTERVAL_MILLISECONDS = 20_000;
const MAX_RETRY_DELAY_DAYS = 64;
const MISSING_FILE_STATUSES = [404, 410];

export const euLabelsSource: Source<EuLabelRow> = {
  id: 'eu-labels',
  rowSchema: euLabelRowSchema,
  isCumulative: true,
  fetchSnapshot: fetchEuLabels,
};

async function fetchEuLabels(context: FetchContext): Promise<Snapshot<EuLabelRow>> {
  const { documents, rejections } = readDocumentsIndex(
    await context.downloadBytes(DOCUMENTS_INDEX_URL),
  );
  const previous = context.snapshots.getSnapshot(euLabelsSource);
  const rows = new Map(previous?.rows.map((row) => [getEuRecordKey(row.productNumber), row]));
  const createSnapshot = (dataDate: CalendarDate): Snapshot<EuLabelRow> => ({
    dataDate,
    rows: [...rows.values()],
    readCount: documents.length,
    rejections,
  });
  const queue = documents
    .filter((document) => isDue(document, rows.get(document.recordKey), context.today))
    .slice(0, context.labelBudget);

  let successCount = 0;
  for (const [index, document] of queue.entries()) {
    await context.sleep(REQUEST_INTERVAL_MILLISECONDS);
    context.reportProgress(`EU label ${index + 1} of ${queue.length}: ${document.url}`);
    try {
      rows.set(document.recordKey, await downloadLabel(document, context));
      successCount++;
      await context.saveCheckpoint(euLabelsSource, createSnapshot(context.today));
    } catch (error) {
      rejections.push(`${document.url}: ${describeError(error)}`);
      if (!isRateLimit(error)) {
        rows.set(
          document.recordKey,
          recordFailure(document, rows.get(document.recordKey), context.today),
        );
        await context.saveCheckpoint(
          euLabelsSource,
          createSnapshot(previous?.dataDate ?? context.today),
        );
      }
      if (!isHostFailure(error)) continue;
      // Being throttled after some progress is routine. A run that got nothing has failed.
      if (successCount === 0) throw error;
      break;
    }
  }
  return createSnapshot(context.today);
}

/** The delay after a failure doubles each time, so that unreadable files leave the budget alone. */
function isDue(document: LabelDocument, row: EuLabelRow | undefined, today: CalendarDate): boolean {
  if (row?.updatedAt === document.updatedAt && row.sourceUrl === document.url) return false;
  if (!row?.failures) return true;
  const delayDays = Math.min(2 ** (row.failures.count - 1), MAX_RETRY_DELAY_DAYS);
  return countDaysBetween(row.failures.lastDate, today) >= delayDays;
}

function createEmptyRow(document: LabelDocument, today: CalendarDate): EuLabelRow {
  return {
    productNumber: document.productNumber,
    sourceUrl: document.url,
    retrievedDate: today,
    mayHaveOtherPresentations: false,
    presentations: [],
  };
}

async function downloadLabel(document: LabelDocument, context: FetchContext): Promise<EuLabelRow> {
  const bytes = await context.downloadBytes(document.url);
  if (!isPdf(bytes)) {
    throw new RequestError('invalidBody', 'EMA sent an error page in place of a PDF.');
  }
  return {
    ...createEmptyRow(document, context.today),
    presentations: await readProductInformation(bytes),
    updatedAt: document.updatedAt,
  };
}

/** The text of an earlier version stays, under its own retrieval date. */
function recordFailure(
  document: LabelDocument,
  row: EuLabelRow | undefined,
  today: CalendarDate,
): EuLabelRow {
  return {
    ...(row ?? createEmptyRow(document, today)),
    failures: { count: (row?.failures?.count ?? 0) + 1, lastDate: today },
  };
}

function isRateLimit(error: unknown): boolean {
  return error instanceof RequestError && error.failure === 'rateLimited';
}

/** Whether the next file would fail too, as it would not after a missing or unreadable PDF. */
function isHostFailure(error: unknown): boolean {
  return (
    error instanceof RequestError && !MISSING_FILE_STATUSES.includes(error.response?.status ?? 0)
  );
}
