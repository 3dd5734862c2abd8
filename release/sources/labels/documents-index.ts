import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { findEuRecordKey, type EmaMedicine } from '@/models/eu/ema-medicine';

import { getProductKey, refileEuLabels } from '../../labels/refile-eu-labels';
import { readIndexRows, type LabelDocument, type LabelIndex } from './label-index';

export const DOCUMENTS_INDEX_URL =
  'https://www.ema.europa.eu/en/documents/report/documents-output-epar_documents_json-report_en.json';

/** The type `product-information` also covers drafts from before a decision, and spreadsheets. */
const LABEL_TITLE = /\bproduct\W+information\b/i;
const DRAFT_TITLE = /\b(?:pending|draft|CHMP|track(?:ed)?\W+changes)\b/i;
const PDF_URL = /\.pdf(?:-\d+)?$/;

const entrySchema = z.object({
  name: z.string(),
  ema_product_number: z.string(),
  first_published_date: z.string(),
  last_updated_date: z.string(),
  document_url: z.url({ protocol: /^https$/, hostname: /(?:^|\.)ema\.europa\.eu$/ }),
});

function parseDocument(input: Record<string, unknown>): LabelDocument | null {
  if (input.type !== 'product-information') return null;
  const entry = entrySchema.parse(input);
  const url = entry.document_url;
  const title = `${entry.name} ${url.slice(url.lastIndexOf('/'))}`;
  const isLabel = PDF_URL.test(url) && LABEL_TITLE.test(title) && !DRAFT_TITLE.test(title);
  if (!isLabel || !findEuRecordKey(entry.ema_product_number)) return null;
  return {
    source: 'ema',
    productNumber: entry.ema_product_number,
    sourceUrl: url,
    updatedAt: z.iso
      .datetime({ offset: true })
      .parse(entry.last_updated_date || entry.first_published_date),
  };
}

/** The latest product information of each human medicine. */
export function readDocumentsIndex(bytes: Uint8Array, medicines: EmaMedicine[]): LabelIndex {
  const { rows, rejections } = readIndexRows(bytes, "EMA's documents index", parseDocument, 'id');
  const documents = orderBy(refileEuLabels(rows, medicines), 'updatedAt', 'desc');
  return { documents: uniqBy(documents, getProductKey), rejections };
}
