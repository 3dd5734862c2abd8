import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { RequestError } from '@/services/request-error';

import type { FetchContext } from '../source';
import type { EuLabelRow } from './label-rows';
import type { LabelDocument } from './documents-index';
import { isPdf, readProductInformation } from '../../labels/documents/pdf/product-information';

const MAX_RETRY_DELAY_DAYS = 64;
const MISSING_FILE_STATUSES = [404, 410];

interface DownloadResult {
  /** Undefined when nothing is known about the document yet. */
  row: EuLabelRow | undefined;
  error?: unknown;
}

/** The delay after a failure doubles each time, so that unreadable files leave the budget alone. */
export function isDownloadDue(
  document: LabelDocument,
  row: EuLabelRow | undefined,
  today: CalendarDate,
): boolean {
  if (row?.updatedAt === document.updatedAt && row.sourceUrl === document.url) return false;
  if (!row?.failures) return true;
  const delayDays = Math.min(2 ** (row.failures.count - 1), MAX_RETRY_DELAY_DAYS);
  return countDaysBetween(row.failures.lastDate, today) >= delayDays;
}

/** After a failure the text of `previousRow` stays, under its own retrieval date. */
export async function downloadLabel(
  document: LabelDocument,
  previousRow: EuLabelRow | undefined,
  { downloadBytes, today }: FetchContext,
): Promise<DownloadResult> {
  const emptyRow: EuLabelRow = {
    productNumber: document.productNumber,
    sourceUrl: document.url,
    retrievedDate: today,
    mayHaveOtherPresentations: false,
    presentations: [],
  };
  try {
    const bytes = await downloadBytes(document.url);
    if (!isPdf(bytes)) {
      throw new RequestError('invalidBody', 'EMA sent an error page in place of a PDF.');
    }
    const presentations = await readProductInformation(bytes);
    return { row: { ...emptyRow, presentations, updatedAt: document.updatedAt } };
  } catch (error) {
    // A 429 says nothing about this document, so it keeps its turn.
    if (error instanceof RequestError && error.failure === 'rateLimited') {
      return { row: previousRow, error };
    }
    const failures = { count: (previousRow?.failures?.count ?? 0) + 1, lastDate: today };
    return { row: { ...(previousRow ?? emptyRow), failures }, error };
  }
}

/** Whether the next download would fail too, as it would not after a missing or unreadable PDF. */
export function isHostFailure(error: unknown): boolean {
  return (
    error instanceof RequestError && !MISSING_FILE_STATUSES.includes(error.response?.status ?? 0)
  );
}
