import compact from 'lodash/compact';

import { describeError } from '@/models/error-description';
import { RequestError } from '@/services/request-error';

import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';

interface PageDownload<Page> {
  url: string;
  readPage(html: string): Page;
}

/**
 * Downloads and archives pages, each of which replaces the stored one with its key. Throws when
 * every download fails.
 */
export async function downloadPages<Page extends { documentHash?: string }>(
  downloads: PageDownload<Page>[],
  storedPages: Page[],
  getPageKey: (page: Page) => string,
  context: FetchContext,
): Promise<Snapshot<Page>> {
  const newPages: Page[] = [];
  const rejections: string[] = [];
  for (const [index, { url, readPage }] of downloads.entries()) {
    context.reportProgress(`Page ${index + 1} of ${downloads.length}: ${url}`);
    try {
      const bytes = await context.downloadBytes(url);
      const page = readPage(new TextDecoder().decode(bytes));
      newPages.push({ ...page, documentHash: await context.documents.saveDocument(bytes) });
    } catch (error) {
      rejections.push(`${url}: ${describeError(error)}`);
      // A host that throttles or does not answer would fail the remaining pages too.
      if (error instanceof RequestError && error.failure !== 'httpStatus') break;
    }
  }
  if (newPages.length === 0 && rejections.length > 0) throw new Error(rejections[0]);

  const pages = new Map([...storedPages, ...newPages].map((page) => [getPageKey(page), page]));
  return {
    dataDate: context.today,
    rows: [...pages.values()],
    readCount: pages.size + rejections.length,
    rejections,
  };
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
