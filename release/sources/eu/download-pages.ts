import compact from 'lodash/compact';
import intersectionBy from 'lodash/intersectionBy';

import { describeError } from '@/models/error-description';
import { RequestError } from '@/services/request-error';

import { addFailedDownload, isHostFailure, isRetryDue } from '../download-failures';
import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';

const PAGES_PER_CHECKPOINT = 25;

interface PageDownload<Page> {
  url: string;
  readPage(html: string): Page;
}

interface PageQueue<Page> {
  /** Every page that needs reading, most urgent first. */
  downloads: PageDownload<Page>[];
  maxDownloadCount: number;
  source: Source<Page>;
  getPageKey(page: Page): string;
}

/**
 * Downloads and archives pages, each of which replaces the stored one with its key. A missing or
 * unreadable page is retried with a backoff. Throws when the host fails every request.
 */
export async function downloadPages<Page extends { documentHash?: string }>(
  { downloads, maxDownloadCount, source, getPageKey }: PageQueue<Page>,
  context: FetchContext,
): Promise<Snapshot<Page>> {
  const { today } = context;
  const stored = context.snapshots.getSnapshot(source);
  let failedDownloads = intersectionBy(stored?.failedDownloads ?? [], downloads, 'url');
  const dueDownloads = downloads.filter(({ url }) => isRetryDue(failedDownloads, url, today));
  const queue = dueDownloads.slice(0, maxDownloadCount);
  const pages = new Map(stored?.rows.map((page) => [getPageKey(page), page]));
  const rejections: string[] = [];
  const createSnapshot = (): Snapshot<Page> => ({
    dataDate: today,
    rows: [...pages.values()],
    readCount: pages.size + rejections.length,
    rejections,
    failedDownloads,
  });
  let hasHostAnswered = false;
  for (const [index, { url, readPage }] of queue.entries()) {
    context.reportProgress(`Page ${index + 1} of ${queue.length}: ${url}`);
    try {
      const bytes = await context.downloadBytes(url);
      const page = readPage(new TextDecoder().decode(bytes));
      const documentHash = await context.documents.saveDocument(bytes);
      pages.set(getPageKey(page), { ...page, documentHash });
      failedDownloads = failedDownloads.filter((failure) => failure.url !== url);
    } catch (error) {
      rejections.push(`${url}: ${describeError(error)}`);
      if (isHostUnavailable(error)) break;
      if (isHostFailure(error)) continue;
      failedDownloads = addFailedDownload(failedDownloads, url, today);
    }
    hasHostAnswered = true;
    if ((index + 1) % PAGES_PER_CHECKPOINT === 0) {
      await context.saveCheckpoint(source, createSnapshot());
    }
  }
  if (queue.length > 0 && !hasHostAnswered) throw new Error(rejections[0]);

  const backlogCount = dueDownloads.length - queue.length;
  return {
    ...createSnapshot(),
    notes: compact([
      backlogCount && `${backlogCount} left for later runs`,
      failedDownloads.length && `${failedDownloads.length} missing or unreadable, to be retried`,
    ]),
  };
}

/** A host that throttles or does not answer would fail the remaining pages too. */
function isHostUnavailable(error: unknown): boolean {
  return error instanceof RequestError && error.failure !== 'httpStatus' && isHostFailure(error);
}

/** Lets the archive keep the downloaded pages, and re-read them with `readPage`. */
export function createPageDocuments<Page extends { documentHash?: string }>(
  readPage: (html: string) => Partial<Page>,
): Source<Page>['rowDocuments'] {
  return {
    listHashes: (page) => compact([page.documentHash]),
    async rereadRow(page, documents) {
      if (!page.documentHash) return page;
      const bytes = await documents.loadDocument(page.documentHash);
      return { ...page, ...readPage(new TextDecoder().decode(bytes)) };
    },
  };
}
