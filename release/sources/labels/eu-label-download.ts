import { getRegisterPageUrl, getRegisterSerialNumber } from '@/models/eu/register-list';
import { RequestError } from '@/services/request-error';

import {
  isPdf,
  NoSmpcError,
  readProductInformation,
} from '../../labels/documents/pdf/product-information';
import { getProductKey } from '../../labels/refile-eu-labels';
import { addFailedDownload, isMissingFile, isRateLimit } from '../download-failures';
import { downloadText } from '../download-text';
import { MAX_PDF_BYTE_COUNT } from '../size-limits';
import { replacesRow } from './eu-label-queue';
import { appendVersion } from './label-history';
import type { LabelDocument } from './label-index';
import { getUpdateDate, type EuLabelRow } from './label-rows';
import type { LabelRun } from './label-run';
import { readPageAnnexes } from './register-annexes';

type EuLabelRun = LabelRun<EuLabelRow>;

const MAX_EARLIER_ANNEX_COUNT = 3;

/** After a failure, the row keeps its text under its own dates. */
export async function updateEuLabel(document: LabelDocument, run: EuLabelRun): Promise<void> {
  try {
    await downloadLabel(document, run);
  } catch (error) {
    // A 429 says nothing about this document, so it keeps its turn.
    if (!isRateLimit(error)) recordFailure(document, run);
    const hasEarlierAnnex = lacksSmpc(error) && (await downloadEarlierAnnex(document, run));
    if (!hasEarlierAnnex) throw error;
  }
}

function lacksSmpc(error: unknown): boolean {
  return error instanceof NoSmpcError || isMissingFile(error);
}

/** Some decisions amend only Annex II or III. Resolves to whether the row now has the last SmPC. */
async function downloadEarlierAnnex(document: LabelDocument, run: EuLabelRun): Promise<boolean> {
  if (!document.euNumber) return false;
  const pageUrl = getRegisterPageUrl(getRegisterSerialNumber(document.euNumber));
  const annexes = readPageAnnexes(await downloadText(run.context, pageUrl))
    .filter(({ sourceUrl }) => sourceUrl !== document.sourceUrl)
    .slice(0, MAX_EARLIER_ANNEX_COUNT)
    .map((annex) => ({ ...document, ...annex }));
  for (const annex of annexes) {
    try {
      if (replacesRow(annex, run.rows.get(getProductKey(annex)))) await downloadLabel(annex, run);
      return true;
    } catch (error) {
      if (!lacksSmpc(error)) throw error;
    }
  }
  return false;
}

async function downloadLabel(document: LabelDocument, run: EuLabelRun): Promise<void> {
  const { source, sourceUrl, updatedAt } = document;
  const { documents, downloadBytes, today } = run.context;
  const bytes = await downloadBytes(sourceUrl, { maxByteCount: MAX_PDF_BYTE_COUNT });
  if (!isPdf(bytes))
    throw new RequestError('invalidBody', 'The reply is an error page, not a PDF.');
  const presentations = await readProductInformation(bytes);

  const row = getRow(document, run);
  const provenance = { source, sourceUrl, retrievedDate: today };
  const documentHash = await documents.saveDocument(bytes);
  const history = await appendVersion(
    row,
    { ...provenance, date: getUpdateDate(updatedAt), documentHash },
    presentations,
    async (earlier) => readProductInformation(await documents.loadDocument(earlier.documentHash)),
  );
  run.rows.set(getProductKey(document), {
    productNumber: document.productNumber,
    ...provenance,
    updatedAt,
    mayHaveOtherPresentations: false,
    presentations,
    ...history,
    failedDownloads: row.failedDownloads?.filter(({ url }) => url !== sourceUrl),
  });
  run.downloadCount++;
}

function recordFailure(document: LabelDocument, run: EuLabelRun): void {
  const row = getRow(document, run);
  const failedDownloads = addFailedDownload(
    row.failedDownloads,
    document.sourceUrl,
    run.context.today,
  );
  run.rows.set(getProductKey(document), { ...row, failedDownloads });
}

function getRow(document: LabelDocument, { rows, context }: EuLabelRun): EuLabelRow {
  const { productNumber, source, sourceUrl } = document;
  return (
    rows.get(getProductKey(document)) ?? {
      productNumber,
      source,
      sourceUrl,
      retrievedDate: context.today,
      mayHaveOtherPresentations: false,
      presentations: [],
    }
  );
}
