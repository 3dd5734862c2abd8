import type { SourceId } from '@/models/data-source';

import type { DownloadBytes } from './download-client';
import { createNotFoundError } from './response-errors';

const DRUGS_FDA_ZIP_URL =
  'https://download.open.fda.gov/drug/drugsfda/drug-drugsfda-0001-of-0001.json.zip';
const NOVEL_PAGE_TITLE = /Novel Drug (?:Therapy )?Approvals for (\d{4})/;
const PURPLE_BOOK_TITLE = /Purple Book [^\n]*- ([A-Z][a-z]+) (\d{4})/;

/** How files that were saved in a browser answer a source's requests. */
interface SavedFileRule {
  /** The end of the URL that the file came from. Without it, the file answers the only request. */
  readUrlSuffix?(bytes: Buffer): string;
  /** Answers the source's other requests. Without it, they are downloaded. */
  answerOtherUrl?: DownloadBytes;
}

/** The sources that can be read from saved files. */
export const SAVED_FILE_RULES: Partial<Record<SourceId, SavedFileRule>> = {
  'ema-medicines': {},
  'ema-post-authorisation': {},
  'union-register': {},
  'critical-medicines': {},
  'drugs-fda': {
    readUrlSuffix: () => DRUGS_FDA_ZIP_URL,
    answerOtherUrl: async () => {
      const drugsfda = { partitions: [{ file: DRUGS_FDA_ZIP_URL }] };
      return Buffer.from(JSON.stringify({ results: { drug: { drugsfda } } }));
    },
  },
  'purple-book': {
    readUrlSuffix: (bytes) => {
      const [, month, year] = matchTitle(bytes, PURPLE_BOOK_TITLE, 'Purple Book … - MONTH YEAR');
      return `/${year}/purplebook-search-${month}-data-download.csv`;
    },
    // The source tries the later months first.
    answerOtherUrl: async (url) => {
      throw createNotFoundError(`No file was saved from ${url}.`);
    },
  },
  'novel-approvals': {
    readUrlSuffix: (bytes) => {
      const [, year] = matchTitle(bytes, NOVEL_PAGE_TITLE, 'Novel Drug Approvals for YEAR');
      return `/novel-drug-approvals-${year}`;
    },
  },
  'novel-compilation': {},
  'press-releases': {},
  'oncology-notifications': {},
  'drug-bulletins': {},
  'cell-gene-products': {},
  'companion-diagnostics': {},
};

function matchTitle(bytes: Buffer, pattern: RegExp, expectedTitle: string): RegExpExecArray {
  const match = pattern.exec(bytes.toString());
  if (!match) throw new Error(`The file has no title "${expectedTitle}"`);
  return match;
}
