import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import { RequestError } from '@/services/request-error';

import { extractFilingText } from '../../filings/filing-text';
import { readFiling } from '../../filings/read-filing';
import { createEmptyStatements } from '../../filings/statement';
import { isHostFailure } from '../download-failures';
import { MAX_FILING_BYTE_COUNT } from '../size-limits';
import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { filingSchema, type Filing } from './filing';
import { searchFilings } from './filing-search';

/** No review that is still open was announced earlier. */
const LOOKBACK_DAYS = 365;
/** EDGAR may index a document after the day that it was filed. */
const SEARCH_OVERLAP_DAYS = 4;
const DOCUMENTS_PER_CHECKPOINT = 100;

export const secFilingsSource: Source<Filing> = {
  id: 'sec-filings',
  rowSchema: filingSchema,
  isCumulative: false,
  readerVersion: 8,
  rowDocuments: {
    listHashes: (filing) => compact([filing.documentHash]),
    async rereadRow(filing, documents) {
      if (!filing.documentHash) return filing;
      return readDocument(filing, await documents.loadDocument(filing.documentHash));
    },
  },
  listPastDates: (filing) => [filing.filedDate],
  getSkipReason: ({ contact }) =>
    contact ? null : 'to turn them on, pass --contact "YOUR COMPANY you@example.org", as SEC asks',
  fetchSnapshot: fetchFilings,
};

async function fetchFilings(context: FetchContext): Promise<Snapshot<Filing>> {
  const { today } = context;
  const stored = context.snapshots.getSnapshot(secFilingsSource);
  const oldestDate = addDays(today, -LOOKBACK_DAYS);
  const resumeDate =
    stored && addDays(min([stored.dataDate, today]) ?? today, -SEARCH_OVERLAP_DAYS);
  const { rows: hits, rejections } = await searchFilings(
    context,
    max([oldestDate, resumeDate]) ?? oldestDate,
  );
  // Newest first, so that a release built midway never has a date without its later extension.
  const rows = orderBy(
    unionBy(pruneFilings(stored?.rows ?? [], oldestDate), hits, 'url'),
    'filedDate',
    'desc',
  );
  const snapshot = { dataDate: today, rows, readCount: rows.length, rejections };

  const unreadEntries = [...rows.entries()].filter(([, filing]) => filing.statements === null);
  for (const [readCount, [index, filing]] of unreadEntries.entries()) {
    if (readCount > 0 && readCount % DOCUMENTS_PER_CHECKPOINT === 0) {
      context.reportProgress(`SEC filings: ${readCount} of ${unreadEntries.length} documents`);
      await context.saveCheckpoint(secFilingsSource, snapshot);
    }
    const addRejection = (error: unknown): void => {
      rejections.push(`${filing.url}: ${describeError(error)}`);
    };
    try {
      rows[index] = await downloadFiling(filing, context, addRejection);
    } catch (error) {
      if (!(error instanceof RequestError) || isHostFailure(error)) {
        if (readCount > 0) await context.saveCheckpoint(secFilingsSource, snapshot);
        throw error;
      }
      addRejection(error);
      // A missing document is requested again in the next run, but an oversized one will not shrink.
      if (error.failure === 'tooLarge')
        rows[index] = { ...filing, statements: createEmptyStatements() };
    }
  }
  return snapshot;
}

/** A document that the reader throws on states nothing, and stays archived for a corrected reader. */
async function downloadFiling(
  filing: Filing,
  context: FetchContext,
  onReadError: (error: unknown) => void,
): Promise<Filing> {
  const bytes = await context.downloadBytes(filing.url, { maxByteCount: MAX_FILING_BYTE_COUNT });
  const documentHash = await context.documents.saveDocument(bytes);
  try {
    return readDocument({ ...filing, documentHash }, bytes);
  } catch (error) {
    onReadError(error);
    return { ...filing, documentHash, statements: createEmptyStatements() };
  }
}

function readDocument(filing: Filing, bytes: Uint8Array): Filing {
  const text = extractFilingText(new TextDecoder().decode(bytes));
  return { ...filing, statements: readFiling({ ...filing, text }) };
}

/** Before `oldestDate`, only the statements stay, because histories are built from them. */
function pruneFilings(filings: Filing[], oldestDate: CalendarDate): Filing[] {
  return filings.flatMap((filing) => {
    if (filing.filedDate >= oldestDate) return filing;
    const hasStatements = Object.values(filing.statements ?? {}).some((list) => list.length > 0);
    return hasStatements ? { ...filing, documentHash: null } : [];
  });
}
